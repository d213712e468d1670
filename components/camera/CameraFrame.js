import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, phaseTones, radius, space, type } from '../../data/theme';
import { useSidewaysAngle } from '../../device/Viewfinder';
import Notice from '../Notice';
import StoredImage from '../StoredImage';
import Touchable from '../Touchable';

// iOS crops the photo to the view, so the view has the sensor's shape.
const SHAPE = 3 / 4;
const RING_SIZE = 72;
const RING_MS = 900;

const ghostStyle = (angle, { width, height }) =>
  angle
    ? {
        width: height,
        height: width,
        left: (width - height) / 2,
        top: (height - width) / 2,
        transform: [{ rotate: angle }],
      }
    : { width, height };

const labels = (lines) =>
  lines.filter(Boolean).map((line, index) => (
    <Text key={index} numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.label}>
      {line}
    </Text>
  ));

/**
 * The viewfinder (`children`), edged in the phase's colour, under the `ghost` photo and labels.
 * With `onRestart`, the warning offers Try again.
 */
const CameraFrame = ({
  phase,
  ghost,
  topLines,
  bottomLines,
  warning,
  onRestart,
  onRefocus,
  children,
}) => {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [ring, setRing] = useState(null);
  const ghostAngle = useSidewaysAngle(ghost?.width > ghost?.height);

  useEffect(() => {
    const timer = ring && setTimeout(() => setRing(null), RING_MS);
    return () => clearTimeout(timer);
  }, [ring]);

  const fit = ({ nativeEvent: { layout } }) => {
    const width = Math.min(layout.width, layout.height * SHAPE);
    setSize({ width, height: width / SHAPE });
  };

  const refocus = ({ nativeEvent: { offsetX, offsetY } }) => {
    const used = onRefocus({ x: offsetX / size.width, y: offsetY / size.height });
    if (used) setRing({ left: used.x * size.width, top: used.y * size.height });
  };

  return (
    <View onLayout={fit} style={styles.room}>
      <View style={[styles.frame, size]}>
        {children}
        {ghost && (
          <StoredImage
            testID="ghost"
            uri={ghost.uris?.print ?? ghost.cameraUri}
            fit="contain"
            style={[styles.ghost, ghostStyle(ghostAngle, size)]}
          />
        )}
        <Touchable label={t('camera.refocus')} onPress={refocus} style={StyleSheet.absoluteFill} />
        {ring && <View testID="focus ring" style={[styles.ring, ring]} />}
        <View style={[styles.overlay, { borderColor: phaseTones[phase].strong }]}>
          {labels(topLines)}
          <View style={styles.spacer} />
          {labels(bottomLines)}
        </View>
        <Notice
          text={warning}
          action={onRestart && { title: t('camera.tryAgain'), onPress: onRestart }}
          style={styles.warning}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', justifyContent: 'flex-end', overflow: 'hidden' },
  ghost: { position: 'absolute', opacity: 0.35 },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    marginLeft: -RING_SIZE / 2,
    marginTop: -RING_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.onCamera,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    gap: space.tight,
    padding: space.small,
    borderWidth: 4,
    pointerEvents: 'none',
  },
  spacer: { flex: 1 },
  // It stands above the bottom label.
  warning: { marginHorizontal: space.gap, marginBottom: 52 },
  label: {
    ...type.strong,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderRadius: radius.card,
    overflow: 'hidden',
    textAlign: 'center',
    color: colors.onCamera,
    backgroundColor: colors.cameraLabel,
  },
});

export default CameraFrame;
