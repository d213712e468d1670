import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../data/theme';
import Button from '../Button';
import JobCard from '../job/JobCard';

/** A job's card with the way to its reports. `onOpen` gets the screen and its parameters. */
const FoundJob = ({ job, onOpen }) => {
  const { t } = useTranslation();
  const { id: jobId, reference, reportVersion: version } = job;
  // Only the server's lists name the worker.
  const params = { jobId, isFromServer: 'workerName' in job };
  return (
    <View style={styles.found}>
      <JobCard job={job} onPress={() => onOpen('JobDetail', params)} />
      {version ? (
        <Button
          kind="soft"
          icon="document-text-outline"
          title={t('search.reports', { version })}
          label={t('search.reportsOf', { reference, version })}
          onPress={() => onOpen('Report', params)}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({ found: { gap: space.tight } });

export default FoundJob;
