import { useTranslation } from 'react-i18next';
import { formatMoment } from '../../utils/time';
import Card from '../Card';
import DetailRow from '../DetailRow';
import JobHeading from './JobHeading';
import SyncMark from './SyncMark';

const JobSummary = ({ job, isOwn }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <JobHeading job={job} />
      <DetailRow
        icon="person-outline"
        text={job.workerName && t('company.readOnly', { name: job.workerName })}
      />
      <DetailRow icon="alert-circle-outline" text={job.late && t('company.late')} />
      <DetailRow icon="cube-outline" text={job.itemDescription} />
      <DetailRow icon="call-outline" text={job.customerPhone} selectable />
      <DetailRow icon="mail-outline" text={job.customerEmail} selectable />
      <DetailRow
        icon="lock-closed-outline"
        text={
          job.completedAt && t('jobDetail.completedAt', { time: formatMoment(job.completedAt) })
        }
      />
      {isOwn && <SyncMark state={job.syncState} />}
    </Card>
  );
};

export default JobSummary;
