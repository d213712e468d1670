import { useTranslation } from 'react-i18next';
import { openSettings } from '../../device/cameraAccess';
import EmptyState from '../EmptyState';
import Screen from '../Screen';
import ScrollBody from '../ScrollBody';

const CameraDenied = ({ onAskAgain, onBack }) => {
  const { t } = useTranslation();
  const why = t('camera.denied.why');
  const remedy = openSettings
    ? { hint: why, action: { title: t('camera.denied.openSettings'), onPress: openSettings } }
    : {
        hint: `${why} ${t('camera.denied.inBrowser')}`,
        action: { title: t('camera.tryAgain'), onPress: onAskAgain },
      };
  return (
    <Screen title={t('camera.title')} onBack={onBack}>
      <ScrollBody>
        <EmptyState icon="camera-outline" title={t('camera.denied.title')} {...remedy} />
      </ScrollBody>
    </Screen>
  );
};

export default CameraDenied;
