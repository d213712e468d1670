import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../components/IconButton';
import JobCard from '../components/job/JobCard';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import StatusFilter from '../components/StatusFilter';
import { cardShadow, colors, radius, space } from '../data/theme';
import { onJobCreated, useJobList } from '../hooks/jobs';
import { syncNow, useFirstSync } from '../hooks/sync';
import AccountNotices from './parts/AccountNotices';
import LowStorageNotice from './parts/LowStorageNotice';

const JobsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [status, setStatus] = useState();
  const { query, jobs } = useJobList({ status });
  const { firstPull } = useFirstSync();
  const showNewJob = useEffectEvent(() => {
    // A new job is open, so the Completed filter would hide it.
    if (status === 'completed') setStatus(undefined);
    // A covered list does not reload by itself, and would come back saying that there are no jobs.
    else if (jobs.length === 0) query.refetch();
  });
  useEffect(() => onJobCreated(() => showNewJob()), []);
  const startJob = () => navigation.navigate('JobForm', {});

  return (
    <Screen title={t('jobs.title')}>
      <AccountNotices />
      <LowStorageNotice />
      <View style={styles.filter}>
        <StatusFilter value={status} onChange={setStatus} />
      </View>
      <PagedList
        key={status}
        query={query}
        items={jobs}
        onRefresh={syncNow}
        renderItem={(job) => (
          <JobCard job={job} onPress={() => navigation.navigate('JobDetail', { jobId: job.id })} />
        )}
        empty={{
          icon: 'camera-outline',
          title: t(`jobs.empty.${status ?? 'all'}`),
          hint: t(status ? 'jobs.empty.filteredHint' : 'jobs.empty.hint'),
          ...(firstPull !== 'done' && {
            title: t(`jobs.firstSync.title.${firstPull}`),
            hint: t('jobs.firstSync.hint'),
          }),
          action: { title: t('jobs.newJob'), icon: 'add', onPress: startJob },
        }}
      />
      {jobs.length > 0 && (
        <IconButton
          icon="add"
          size={30}
          color={colors.onPrimary}
          label={t('jobs.newJob')}
          onPress={startJob}
          style={styles.add}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.gutter, paddingTop: space.gap },
  add: {
    ...cardShadow,
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    width: 56,
    height: 56,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});

export default JobsScreen;
