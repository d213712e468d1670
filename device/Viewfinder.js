import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

/** The screen stays upright when the phone is turned, so a sideways shot is framed sideways. */
export const TURNS_WITH_PHONE = true;

// expo-camera has no focus point. "on" focuses once and locks; "off" is continuous. Android's "on"
// aims at the top left corner, so there it is only a nudge that restarts continuous focus.
const FOCUS_LOCK_MS = Platform.select({ ios: 700, default: 30 });

// The queue encodes each shot again at 0.8; a higher quality here would only slow the shutter.
const SHOT_QUALITY = 0.92;

/** `ref` gets `takeShot()`, which gives the file's URI, and `refocus(point)`, which gives the point used. */
const Viewfinder = ({ ref, isTorchOn, onReady, onError }) => {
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
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default Viewfinder;
