import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../data/theme';
import IconButton from '../IconButton';
import MarkDamageChip from './MarkDamageChip';
import ZoomablePhoto from './ZoomablePhoto';

/**
 * One photo, or a before and its after, on black. `onStep` takes 1 or -1. `editor` and `ref` are
 * for a single photo that is being marked.
 */
const PhotoStage = ({ ref, photos, editor, hasPrevious, hasNext, onStep, onMark }) => {
  const { t } = useTranslation();
  const isPair = photos.length > 1;
  const areLandscape = photos.every((photo) => photo.width > photo.height);
  const arrow = (step, icon, label, side) =>
    !editor && (
      <IconButton
        icon={icon}
        label={label}
        color={colors.onCamera}
        isRepeatable
        onPress={() => onStep(step)}
        style={[styles.arrow, side]}
      />
    );
  return (
    <View style={[styles.stage, !areLandscape && styles.across]}>
      {photos.map((photo) => (
        <View key={photo.id} style={styles.half}>
          {isPair && (
            <Text maxFontSizeMultiplier={1.3} style={styles.phase}>
              {`${t(`common.phase.${photo.phase}`)} · ${photo.number}`}
            </Text>
          )}
          <View style={isPair && !areLandscape ? styles.upright : styles.filling}>
            <ZoomablePhoto ref={editor && ref} photo={photo} editor={editor} onSwipe={onStep} />
          </View>
        </View>
      ))}
      {hasPrevious && arrow(-1, 'chevron-back', t('photo.previous'), { left: space.small })}
      {onMark && !editor && !isPair && (
        <View style={styles.foot}>
          <MarkDamageChip photo={photos[0]} onPress={onMark} />
        </View>
      )}
      {hasNext && arrow(1, 'chevron-forward', t('photo.next'), { right: space.small })}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, gap: 2, backgroundColor: colors.camera },
  across: { flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  filling: { flex: 1 },
  upright: { width: '100%', aspectRatio: 3 / 4, flexShrink: 1 },
  phase: { ...type.label, padding: space.tight, textAlign: 'center', color: colors.onCamera },
  foot: {
    position: 'absolute',
    left: 64,
    right: 64,
    bottom: space.small,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  arrow: {
    position: 'absolute',
    bottom: space.small,
    borderRadius: radius.round,
    backgroundColor: colors.cameraLabel,
  },
});

export default PhotoStage;
