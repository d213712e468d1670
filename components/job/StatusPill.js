import { useTranslation } from 'react-i18next';
import { tones } from '../../data/theme';
import Pill from '../Pill';

const LOOKS = {
  open: { tone: tones.waiting, icon: 'time-outline' },
  completed: { tone: tones.done, icon: 'checkmark-circle' },
};

const StatusPill = ({ status }) => {
  const { t } = useTranslation();
  return <Pill text={t(`common.status.${status}`)} {...LOOKS[status]} />;
};

export default StatusPill;
