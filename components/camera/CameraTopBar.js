import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../data/theme';
import IconButton from '../IconButton';
import PhaseToggle from '../photo/PhaseToggle';

const CameraTopBar = ({ phase, onPhase, isTorchOn, onTorch, counts }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton
        label={t('camera.flashlight')}
        icon={isTorchOn ? 'flash' : 'flash-off'}
        color={isTorchOn ? colors.ink : colors.onCamera}
        aria-pressed={isTorchOn}
        accessibilityState={{ selected: isTorchOn }}
        onPress={() => onTorch(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.torchOn]}
      />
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
    borderRadius: radius.control,
    backgroundColor: colors.cameraControl,
  },
  torchOn: { backgroundColor: colors.card },
  counter: { minWidth: SIDE_WIDTH, alignItems: 'center' },
  counts: { ...type.strong, color: colors.onCamera, fontVariant: ['tabular-nums'] },
});

export default CameraTopBar;
