import { useTranslation } from 'react-i18next';
import { tones } from '../../data/theme';
import Pill from '../Pill';
import OutcomePill from '../signOff/OutcomePill';

const LOOKS = {
  open: { tone: tones.waiting, icon: 'time-outline' },
  completed: { tone: tones.done, icon: 'checkmark-circle' },
};

/** A green "Completed" would say that refused goods were delivered. */
export const isOutcomeInStatus = ({ status, outcomeKind }) =>
  status === 'completed' && outcomeKind === 'deliveryRefused';

const StatusPill = ({ job }) => {
  const { t } = useTranslation();
  if (isOutcomeInStatus(job)) return <OutcomePill kind={job.outcomeKind} />;
  return <Pill text={t(`common.status.${job.status}`)} {...LOOKS[job.status]} />;
};

export default StatusPill;
