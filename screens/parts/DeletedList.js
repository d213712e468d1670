import { useTranslation } from 'react-i18next';
import DeletedJob from '../../components/company/DeletedJob';
import { useDialog } from '../../components/dialog/DialogProvider';
import PagedList from '../../components/PagedList';
import { restoreJob, useCompanyJobs } from '../../hooks/company';
import { LIMITS } from '../../rules/limits';

/** Company > Deleted. */
const DeletedList = () => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { query, jobs } = useCompanyJobs({ status: 'deleted' });
  return (
    <PagedList
      query={query}
      items={jobs}
      renderItem={(job) => (
        <DeletedJob
          key={job.id}
          job={job}
          onRestore={() => dialog.attempt(() => restoreJob(job.id))}
        />
      )}
      empty={{
        icon: 'trash-outline',
        title: t('company.deleted.none'),
        hint: t('company.deleted.noneHint', { days: LIMITS.daysToRestore }),
      }}
    />
  );
};

export default DeletedList;
