import { useTranslation } from 'react-i18next';
import { tones } from '../../data/theme';
import Pill from '../Pill';

const SIGNED = { tone: tones.done, icon: 'checkmark-circle' };
const REFUSED = { tone: tones.danger, icon: 'close-circle' };

const LOOKS = {
  pending: { tone: tones.waiting, icon: 'time-outline' },
  signedBeforeWork: SIGNED,
  signed: SIGNED,
  unattended: { tone: tones.neutral, icon: 'home-outline' },
  refused: REFUSED,
  deliveryRefused: REFUSED,
};

const OutcomePill = ({ kind }) => {
  const { t } = useTranslation();
  return <Pill text={t(`signOff.state.${kind}`)} {...LOOKS[kind]} />;
};

export default OutcomePill;
