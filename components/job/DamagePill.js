import { useTranslation } from 'react-i18next';
import { tones } from '../../data/theme';
import Pill from '../Pill';

const DamagePill = ({ count }) => {
  const { t } = useTranslation();
  return <Pill tone={tones.danger} icon="warning" text={t('jobs.damage', { count })} />;
};

export default DamagePill;
