import { useTranslation } from 'react-i18next';
import LoadState from '../../components/LoadState';
import Screen from '../../components/Screen';
import { useCompanyJobFetch } from '../../hooks/company';
import { useJob } from '../../hooks/jobs';

/**
 * Gives a screen the `view` of its route's job, and stands in for it until that is loaded.
 * `refresh` is the query that brings a company job up to date from the server.
 */
export const withJob = (JobScreen) => {
  const ScreenWithJob = (props) => {
    const { t } = useTranslation();
    const { jobId, isFromServer = false } = props.route.params;
    const query = useJob(jobId);
    const fetching = useCompanyJobFetch(jobId, isFromServer);
    if (query.data && query.error?.code !== 'jobNotFound') {
      return <JobScreen {...props} view={query.data} refresh={fetching} />;
    }
    return (
      <Screen title={t('jobDetail.title')} onBack={props.navigation.goBack}>
        <LoadState query={isFromServer && !fetching.isSuccess ? fetching : query} />
      </Screen>
    );
  };
  return ScreenWithJob;
};
