import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import { memberOption } from '../../components/company/memberWords';
import { useDialog } from '../../components/dialog/DialogProvider';
import { useAction } from '../../components/form/useAction';
import ListHeader from '../../components/ListHeader';
import Notice from '../../components/Notice';
import PagedList from '../../components/PagedList';
import DateRange, { ANY_DATE } from '../../components/search/DateRange';
import FoundJob from '../../components/search/FoundJob';
import { tones } from '../../data/theme';
import { shareFile } from '../../device/viewer';
import { exportCompanyJobs, useCompanyJobs, useMembers } from '../../hooks/company';

/** Company > Evidence. */
const EvidenceList = ({ onShowDeleted }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const members = useMembers();
  const everyone = { title: t('company.everyone') };
  const [member, setMember] = useState(everyone);
  const [dates, setDates] = useState(ANY_DATE);
  const filters = { member: member.userId, ...dates };
  const isFiltered = Object.values(filters).some(Boolean);
  const { query, jobs } = useCompanyJobs(filters);
  const deletedCount = query.data?.pages[0].deletedCount;

  const chooseMember = () =>
    dialog.attempt(async () => {
      const all = members.data ?? (await members.refetch({ throwOnError: true })).data;
      const options = [everyone, ...all.filter(({ userId }) => userId).map(memberOption)];
      setMember((await dialog.choose({ title: t('company.member'), options })) ?? member);
    });

  const exporting = useAction(() =>
    dialog.attempt(async () => shareFile(await exportCompanyJobs(filters))),
  );

  return (
    <PagedList
      query={query}
      // Beside an error, jobs from an earlier visit would pass for the present state.
      items={query.isRefetchError ? [] : jobs}
      renderItem={(job) => <FoundJob job={job} onOpen={navigation.navigate} />}
      ListHeaderComponent={
        <ListHeader>
          <Notice
            tone={tones.waiting}
            icon="trash-outline"
            text={deletedCount > 0 && t('company.deleted.notice', { count: deletedCount })}
            action={{ title: t('company.deleted.show'), onPress: onShowDeleted }}
          />
          <DateRange value={dates} onChange={setDates}>
            <Chip
              icon="people-outline"
              text={member.title}
              label={t('company.memberFilter', { name: member.title })}
              onPress={chooseMember}
            />
          </DateRange>
          {jobs.length > 0 && !query.isRefetchError && (
            <Button
              kind="outline"
              icon="download-outline"
              title={t(exporting.isBusy ? 'company.exporting' : 'company.export')}
              busy={exporting.isBusy}
              onPress={exporting.run}
            />
          )}
        </ListHeader>
      }
      empty={{
        icon: 'images-outline',
        title: t(isFiltered ? 'search.nothing' : 'company.noJobs'),
        hint: t(isFiltered ? 'company.noMatchHint' : 'company.noJobsHint'),
      }}
    />
  );
};

export default EvidenceList;
