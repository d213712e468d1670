import { useRef, useState } from 'react';
import { buzzFailure, tick } from '../device/haptics';
import { Problem } from '../rules/problems';
import { localNow } from '../utils/time';
import { withTimeout } from '../utils/withTimeout';
import { saveShot } from './photos';

const CAMERA_TIMEOUT_MS = 15_000;
// One shot under way, and one that waits for it.
const MOST_PRESSES = 2;

/** Takes one shot at a time, as the phones' cameras need, and saves it. */
export const useShutter = (viewfinder) => {
  // For each press that is not done yet, the promise of its photo, or of null if it fails.
  const presses = useRef([]);
  const lastLeave = useRef(null);
  const [pressCount, setPressCount] = useState(0);
  const [error, setError] = useState(null);

  const setPresses = (list) => {
    presses.current = list;
    setPressCount(list.length);
  };

  const shoot = async (details) => {
    const shot = { ...details, takenAt: localNow() };
    tick();
    // A camera that fails gives no file, and the save then tells a full disk from a bad shot.
    const uri = await viewfinder.current?.takeShot().catch(() => null);
    return saveShot({ ...shot, uri });
  };

  const shootAfter = async (earlier, describe) => {
    await earlier;
    try {
      // The timeout only frees the shutter. A photo that comes later is still saved.
      const timeOut = () => new Problem('cameraTimeout');
      return await withTimeout(shoot(describe()), CAMERA_TIMEOUT_MS, timeOut);
    } catch (thrown) {
      buzzFailure();
      setError(thrown);
      return null;
    } finally {
      setPresses(presses.current.slice(1));
    }
  };

  /** Resolves with the saved photo, or null. `describe()` gives the shot's details as it is taken. */
  const press = async (describe) => {
    if (presses.current.length >= MOST_PRESSES) return null;
    setError(null);
    const shot = shootAfter(presses.current.at(-1), describe);
    setPresses([...presses.current, shot]);
    return shot;
  };

  /** Runs `action` once the presses so far are done, ahead of any later one, unless the last failed. */
  const afterShots = async (action) => {
    if (await (presses.current.at(-1) ?? true)) action();
  };

  /** Unmounting the camera would cancel a shot under way. If one fails, the worker stays to see why. */
  const leave = async (go) => {
    lastLeave.current = go;
    while (presses.current.length > 0) if (!(await presses.current[0])) return;
    if (lastLeave.current !== go) return;
    setError(null);
    go();
  };

  return {
    press,
    afterShots,
    leave,
    isSaving: pressCount > 0,
    canPress: pressCount < MOST_PRESSES,
    error,
  };
};
