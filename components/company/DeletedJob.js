import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../rules/limits';
import { formatDay, toDay } from '../../utils/time';
import Button from '../Button';
import Card from '../Card';
import { useAction } from '../form/useAction';
import IconLine from '../IconLine';
import JobHeading from '../job/JobHeading';

const DeletedJob = ({ job, onRestore }) => {
  const { t } = useTranslation();
  const restoring = useAction(onRestore);
  const dayAfter = (days) => formatDay(toDay(addDays(new Date(job.deletedAt), days)));
  const days = { deleted: dayAfter(0), last: dayAfter(LIMITS.daysToRestore) };
  return (
    <Card>
      <JobHeading job={job} lines={1} />
      <IconLine icon="person-outline" text={job.workerName} numberOfLines={1} />
      <IconLine icon="trash-outline" text={t('company.deleted.when', days)} />
      <Button
        kind="outline"
        icon="arrow-undo-outline"
        title={t('company.deleted.restore')}
        busy={restoring.isBusy}
        onPress={restoring.run}
      />
    </Card>
  );
};

export default DeletedJob;
