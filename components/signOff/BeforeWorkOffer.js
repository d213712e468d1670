import { useTranslation } from 'react-i18next';
import { tones } from '../../data/theme';
import { withDamage } from '../../rules/damage';
import Button from '../Button';
import Notice from '../Notice';

/** A quiet button, which becomes a notice once damage is flagged. `action` is a Button's props. */
const BeforeWorkOffer = ({ photos, action }) => {
  const { t } = useTranslation();
  if (withDamage(photos).length === 0) return <Button kind="soft" {...action} />;
  return (
    <Notice tone={tones.waiting} icon="warning" text={t('signOff.damageOffer')} action={action} />
  );
};

export default BeforeWorkOffer;
