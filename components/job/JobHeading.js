import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { space, type } from '../../data/theme';
import { jobDay } from '../../rules/completion';
import { formatDay } from '../../utils/time';
import IconLine from '../IconLine';
import StatusPill from './StatusPill';

/** The top of a job's card. `lines` cuts long text short, for lists. */
const JobHeading = ({ job, lines, showsName = true }) => {
  const { t } = useTranslation();
  const fit = (text) => (lines ? text?.replaceAll('\n', ', ') : text);
  return (
    <>
      <View>
        <View style={styles.row}>
          <Text numberOfLines={lines} style={styles.reference}>
            {job.reference}
          </Text>
          <StatusPill job={job} />
        </View>
        {showsName && (
          <Text numberOfLines={lines} style={type.title}>
            {job.customerName}
          </Text>
        )}
      </View>
      <IconLine
        icon="calendar-outline"
        text={`${formatDay(jobDay(job))} · ${t(`common.service.${job.serviceType}`)}`}
      />
      <IconLine icon="location-outline" text={fit(job.siteAddress)} numberOfLines={lines} />
      <IconLine icon="cube-outline" text={fit(job.itemDescription)} numberOfLines={lines} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  reference: { ...type.hint, flexGrow: 1, flexShrink: 1 },
});

export default JobHeading;
