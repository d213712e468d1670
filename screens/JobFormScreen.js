import { useTranslation } from 'react-i18next';
import JobForm from '../components/job/JobForm';
import LoadState from '../components/LoadState';
import Screen from '../components/Screen';
import { createJob, updateJob, useJobDraft } from '../stores/jobs';

const JobFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const draft = useJobDraft(jobId);
  const header = { title: t(jobId ? 'jobs.editJob' : 'jobs.newJob'), onBack: navigation.goBack };

  if (!draft.data) {
    return (
      <Screen {...header}>
        <LoadState query={draft} />
      </Screen>
    );
  }
  return (
    <JobForm
      {...header}
      draft={draft.data}
      isNew={!jobId}
      save={(values) => (jobId ? updateJob(jobId, values) : createJob(values))}
      onSaved={(job) =>
        jobId ? navigation.goBack() : navigation.replace('JobDetail', { jobId: job.id })
      }
    />
  );
};

export default JobFormScreen;
