import { useTranslation } from 'react-i18next';
import { formatMoment } from '../../utils/time';
import Card from '../Card';
import IconLine from '../IconLine';
import JobHeading from './JobHeading';
import SyncMark from './SyncMark';

const JobSummary = ({ job, isOwn }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <JobHeading job={job} />
      <IconLine
        icon="person-outline"
        text={job.workerName && t('company.readOnly', { name: job.workerName })}
      />
      <IconLine icon="cube-outline" text={job.itemDescription} />
      <IconLine icon="call-outline" text={job.customerPhone} selectable />
      <IconLine icon="mail-outline" text={job.customerEmail} selectable />
      <IconLine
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
