import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors, radius, space, tones, type } from '../../data/theme';
import { outcomeKindOf, withoutExtras } from '../../rules/arrangeJob';
import { withDamage } from '../../rules/damage';
import { countChangesSince } from '../../rules/signOff';
import { formatMomentWithOffset } from '../../utils/time';
import Card from '../Card';
import IconLine from '../IconLine';
import Pill from '../Pill';
import OutcomePill from '../signOff/OutcomePill';
import DamagePill from './DamagePill';
import JobHeading from './JobHeading';
import { isOutcomeInStatus } from './StatusPill';
import SyncMark from './SyncMark';

// The screen's title is the customer's name, and cuts one that is longer than this.
const LONGEST_IN_TITLE = 18;

const JobSummary = ({ view }) => {
  const { photos, outcome, acknowledgement, isOwn } = view;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const job = { ...view.job, outcomeKind: outcomeKindOf(outcome) };
  const damageCount = withDamage(withoutExtras(photos)).length;
  const isChanged = countChangesSince(outcome, view) > 0;
  const completed =
    job.completedAt &&
    t('jobDetail.completedAt', { time: formatMomentWithOffset(job.completedAt) });
  return (
    <Card>
      <JobHeading job={job} showsName={job.customerName.length * fontScale > LONGEST_IN_TITLE} />
      <IconLine
        icon="person-outline"
        text={job.workerName && t('company.readOnly', { name: job.workerName })}
      />
      <IconLine icon="call-outline" text={job.customerPhone} selectable />
      <IconLine icon="mail-outline" text={job.customerEmail} selectable />
      <IconLine icon="lock-closed-outline" text={completed} />
      {isOwn && <SyncMark state={job.syncState} />}
      {job.privateNote && (
        <View style={styles.privateNote}>
          <Text style={styles.privateLabel}>{t('common.field.privateNote')}</Text>
          <Text selectable style={type.body}>
            {job.privateNote}
          </Text>
        </View>
      )}
      <View style={styles.state}>
        <Text style={styles.stateLabel}>{t('signOff.section')}</Text>
        <OutcomePill kind={isOutcomeInStatus(job) ? 'refused' : (job.outcomeKind ?? 'pending')} />
        {isChanged && <Pill tone={tones.waiting} text={t('signOff.state.changedSince')} />}
      </View>
      {(damageCount > 0 || acknowledgement) && (
        <View style={styles.pills}>
          {damageCount > 0 && <DamagePill count={damageCount} />}
          {acknowledgement && <OutcomePill kind="signedBeforeWork" />}
        </View>
      )}
    </Card>
  );
};

const pills = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small };

const styles = StyleSheet.create({
  privateNote: { padding: space.gap, borderRadius: radius.thumbnail, backgroundColor: colors.well },
  privateLabel: { ...type.small, color: colors.textOnWell },
  pills,
  state: {
    ...pills,
    marginTop: space.tight,
    paddingTop: space.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  stateLabel: { ...type.label, flexGrow: 1 },
});

export default JobSummary;
