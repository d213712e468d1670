import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { space, type } from '../../data/theme';
import { jobDay } from '../../rules/completion';
import { formatDay } from '../../utils/time';
import DetailRow from '../DetailRow';
import StatusPill from './StatusPill';

/** The top of a job's card. `lines` cuts long text short, for lists. */
const JobHeading = ({ job, lines }) => {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        <View style={styles.names}>
          <Text numberOfLines={lines} style={type.title}>
            {job.customerName}
          </Text>
          <Text numberOfLines={lines} style={type.hint}>
            {job.reference}
          </Text>
        </View>
        <StatusPill status={job.status} />
      </View>
      <DetailRow
        icon="calendar-outline"
        text={`${formatDay(jobDay(job))} · ${t(`common.service.${job.serviceType}`)}`}
      />
      <DetailRow
        icon="location-outline"
        text={lines ? job.siteAddress?.replaceAll('\n', ', ') : job.siteAddress}
        numberOfLines={lines}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.small },
  names: { flex: 1 },
});

export default JobHeading;
