import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { space, type } from '../../data/theme';
import Card from '../Card';
import Icon from '../Icon';
import IconLine from '../IconLine';
import JobHeading from './JobHeading';
import SyncMark from './SyncMark';

const JobCard = ({ job, onPress }) => {
  const { t } = useTranslation();
  const counts = { before: job.beforeCount, after: job.afterCount };
  return (
    <Card onPress={onPress}>
      <JobHeading job={job} lines={1} />
      <IconLine icon="person-outline" text={job.workerName} numberOfLines={1} />
      <View style={styles.foot}>
        <Icon name="camera-outline" size={16} />
        <Text style={styles.counts}>{t('jobs.photoCounts', counts)}</Text>
        {job.syncState && <SyncMark state={job.syncState} />}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
  counts: { ...type.label, flexGrow: 1 },
});

export default JobCard;
