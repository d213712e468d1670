import { useRef, useState } from 'react';
import { buzzFailure, tick } from '../device/haptics';
import { Problem } from '../rules/problems';
import { localNow } from '../utils/time';
import { withTimeout } from '../utils/withTimeout';
import { saveShot } from './photos';

const CAMERA_TIMEOUT_MS = 15_000;

/** Takes one shot at a time, as the phones' cameras need, and saves it. */
export const useShutter = (viewfinder) => {
  const shotUnderWay = useRef(null);
  const lastLeave = useRef(null);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState(null);

  const shoot = async (details) => {
    const shot = { ...details, takenAt: localNow() };
    tick();
    // A camera that fails gives no file, and the save then tells a full disk from a bad shot.
    const taking = viewfinder.current.takeShot().catch(() => null);
    // The timeout only frees the shutter. A photo that comes later is still saved.
    const saving = taking.then((uri) => saveShot({ ...shot, uri }));
    try {
      return await withTimeout(saving, CAMERA_TIMEOUT_MS, () => new Problem('cameraTimeout'));
    } catch (thrown) {
      buzzFailure();
      setError(thrown);
      return null;
    }
  };

  /** Resolves with the saved photo, or null. `details` are those in force at the press. */
  const press = async (details) => {
    if (shotUnderWay.current) return null;
    setBusy(true);
    setError(null);
    shotUnderWay.current = shoot(details);
    const photo = await shotUnderWay.current;
    shotUnderWay.current = null;
    setBusy(false);
    return photo;
  };

  /** Unmounting the camera would cancel a shot under way. If that shot fails, the worker stays to see why. */
  const afterShot = async (leave) => {
    lastLeave.current = leave;
    const isSafe = !shotUnderWay.current || (await shotUnderWay.current);
    if (isSafe && lastLeave.current === leave) leave();
  };

  return { press, afterShot, isBusy, error, clearError: () => setError(null) };
};
