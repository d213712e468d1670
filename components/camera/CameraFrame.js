import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, phaseTones, radius, space, type } from '../../data/theme';
import Notice from '../Notice';
import Touchable from '../Touchable';
import Ghost from './Ghost';
import PinchArea from './PinchArea';

// iOS crops the photo to the view, so the view has the sensor's shape.
const SHAPE = 3 / 4;
const RING_SIZE = 72;
const RING_MS = 900;

/**
 * The viewfinder (`children`), edged in the phase's colour, under the `ghost` photo, the `labels`
 * and the `controls` at its foot. With `onRestart`, the warning offers Try again.
 */
const CameraFrame = ({
  phase,
  ghost,
  labels,
  controls,
  warning,
  onRestart,
  onRefocus,
  onPinch,
  children,
}) => {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [ring, setRing] = useState(null);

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
        {ghost && <Ghost photo={ghost} size={size} />}
        <PinchArea onPinch={onPinch} style={StyleSheet.absoluteFill}>
          <Touchable
            label={t('camera.refocus')}
            onPress={refocus}
            style={StyleSheet.absoluteFill}
          />
        </PinchArea>
        {ring && <View testID="focus ring" style={[styles.ring, ring]} />}
        <View style={[styles.overlay, { borderColor: phaseTones[phase].strong }]}>
          {labels.filter(Boolean).map((line, index) => (
            <Text key={index} numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.label}>
              {line}
            </Text>
          ))}
        </View>
        {controls}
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
  // It stands above the controls.
  warning: { marginHorizontal: space.gap, marginBottom: 64 },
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
