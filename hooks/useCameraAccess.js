import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { askCameraAccess, hasCameraAccess } from '../device/cameraAccess';

/** `isGranted` is null until the system answers. */
export const useCameraAccess = () => {
  const [isGranted, setGranted] = useState(null);
  const ask = () => askCameraAccess().then(setGranted, () => setGranted(false));

  useEffect(() => {
    ask();
  }, []);

  useEffect(() => {
    if (isGranted !== false) return undefined;
    // Coming back from Settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') hasCameraAccess().then(setGranted);
    });
    return () => subscription.remove();
  }, [isGranted]);

  return { isGranted, ask };
};
