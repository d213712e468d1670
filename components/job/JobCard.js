import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { space, type } from '../../data/theme';
import Card from '../Card';
import Icon from '../Icon';
import IconLine from '../IconLine';
import OutcomePill from '../signOff/OutcomePill';
import DamagePill from './DamagePill';
import JobHeading from './JobHeading';
import { isOutcomeInStatus } from './StatusPill';
import SyncMark from './SyncMark';

const JobCard = ({ job, onPress }) => {
  const { t } = useTranslation();
  const counts = { before: job.beforeCount, after: job.afterCount };
  const isUnsigned = job.outcomeKind && job.outcomeKind !== 'signed' && !isOutcomeInStatus(job);
  return (
    <Card onPress={onPress}>
      <JobHeading job={job} lines={1} />
      <IconLine icon="person-outline" text={job.workerName} numberOfLines={1} />
      {(job.damageCount > 0 || isUnsigned) && (
        <View style={styles.row}>
          {job.damageCount > 0 && <DamagePill count={job.damageCount} />}
          {isUnsigned && <OutcomePill kind={job.outcomeKind} />}
        </View>
      )}
      <View style={styles.row}>
        <Icon name="camera-outline" size={16} />
        <Text style={styles.counts}>{t('jobs.photoCounts', counts)}</Text>
        {job.syncState && <SyncMark state={job.syncState} />}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
  counts: { ...type.label, flexGrow: 1 },
});

export default JobCard;
