import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../data/theme';
import Icon from '../Icon';
import PhaseToggle from '../photo/PhaseToggle';
import Touchable from '../Touchable';

const CameraTopBar = ({ phase, onPhase, isTorchOn, onTorch, counts }) => {
  const { t } = useTranslation();
  const torchColor = isTorchOn ? colors.ink : colors.onCamera;
  return (
    <View style={styles.bar}>
      <Touchable
        label={t('camera.flashlight')}
        aria-pressed={isTorchOn}
        accessibilityState={{ selected: isTorchOn }}
        onPress={() => onTorch(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.torchOn]}
      >
        <Icon name={isTorchOn ? 'flashlight' : 'flashlight-outline'} color={torchColor} />
        <Text allowFontScaling={false} style={[type.small, { color: torchColor }]}>
          {t(isTorchOn ? 'camera.flashlightOn' : 'camera.flashlightOff')}
        </Text>
      </Touchable>
      <PhaseToggle isDark value={phase} onChange={onPhase} />
      <View
        accessible
        role="status"
        aria-label={t('camera.counter', counts)}
        style={styles.counter}
      >
        <Text maxFontSizeMultiplier={1.2} style={styles.counts}>
          {t('jobs.photoCounts', counts)}
        </Text>
      </View>
    </View>
  );
};

const SIDE_WIDTH = 68;

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.small, padding: space.small },
  torch: {
    width: SIDE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    borderRadius: radius.control,
    backgroundColor: colors.cameraControl,
  },
  torchOn: { backgroundColor: colors.card },
  counter: { minWidth: SIDE_WIDTH, alignItems: 'center' },
  counts: { ...type.strong, color: colors.onCamera, fontVariant: ['tabular-nums'] },
});

export default CameraTopBar;
