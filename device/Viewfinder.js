import { CameraView } from 'expo-camera';
import { Accelerometer } from 'expo-sensors';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

const TILT_INTERVAL_MS = 200;
// In g. Nearer to upright or flat than this, the last side stands.
const SIDEWAYS_FROM = 0.6;
// With the phone's left edge down, x is negative on iOS and positive on Android.
const LEFT_EDGE_DOWN = Platform.select({ ios: -1, android: 1 });

/**
 * The screen does not turn with the phone. While `isWanted`, this gives the angle at which a
 * sideways picture looks upright to whoever holds it; otherwise null.
 */
export const useSidewaysAngle = (isWanted) => {
  const [angle, setAngle] = useState('90deg');
  useEffect(() => {
    if (!isWanted) return undefined;
    Accelerometer.setUpdateInterval(TILT_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x }) => {
      if (Math.abs(x) >= SIDEWAYS_FROM) setAngle(x * LEFT_EDGE_DOWN > 0 ? '90deg' : '-90deg');
    });
    return () => subscription.remove();
  }, [isWanted]);
  return isWanted ? angle : null;
};

// expo-camera has no focus point. "on" focuses once and locks; "off" is continuous. Android's "on"
// aims at the top left corner, so there it is only a nudge that restarts continuous focus.
const FOCUS_LOCK_MS = Platform.select({ ios: 700, default: 30 });

// expo-camera takes 0 to 1, and never tells the camera's most zoom. iOS raises that most to this
// power, and Android multiplies it by this. With a usual most, the picture follows the fingers.
const toZoomShare = Platform.select({
  ios: (factor) => Math.log(factor) / Math.log(128),
  default: (factor) => (factor > 1 ? factor / 10 : 0),
});

// The queue encodes each shot again at 0.8; a higher quality here would only slow the shutter.
const SHOT_QUALITY = 0.92;

/** `ref` gets `takeShot()`, which gives the file's URI, and `refocus(point)`, which gives the point used. */
const Viewfinder = ({ ref, isTorchOn, zoom, onReady, onError }) => {
  const camera = useRef(null);
  const focusTimer = useRef(null);
  const [autofocus, setAutofocus] = useState('off');

  useImperativeHandle(ref, () => ({
    takeShot: async () =>
      (await camera.current.takePictureAsync({ quality: SHOT_QUALITY, exif: false }))?.uri,
    refocus: () => {
      clearTimeout(focusTimer.current);
      setAutofocus('on');
      focusTimer.current = setTimeout(() => setAutofocus('off'), FOCUS_LOCK_MS);
      return { x: 0.5, y: 0.5 };
    },
  }));

  return (
    <CameraView
      ref={camera}
      facing="back"
      ratio="4:3"
      autofocus={autofocus}
      enableTorch={isTorchOn}
      zoom={toZoomShare(zoom)}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReady()}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default Viewfinder;
