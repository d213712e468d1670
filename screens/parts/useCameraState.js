import { useEffect, useState } from 'react';
import { t } from '../../data/i18n';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { clamp } from '../../rules/clamp';

// Android reports no error while another app holds the camera.
const START_TIMEOUT_MS = 10_000;
// As Android removes a camera view it stops every other, so the old one must go first.
const RESTART_PAUSE_MS = 200;
// Past this, a phone's camera mostly enlarges its pixels.
const MOST_ZOOM = 6;
const STEP_ZOOM = 3;

/**
 * Whether a viewfinder `isShown` and can shoot, or else its `failure`, and its `zoom`. iOS does not
 * say when a camera works again after a failure or a spell out of the app, and a shot before then
 * can crash it. So both mount a new one, though never in the middle of a shot.
 */
export const useCameraState = ({ isWanted, isShooting }) => {
  const isAppActive = useIsAppActive();
  const [isRestarting, setRestarting] = useState(false);
  const isShown = isWanted && !isRestarting && (isAppActive || isShooting);
  const [{ isReady = false, mostZoom = 1, zoom = 1, cause }, setState] = useState({});
  const isStarting = isShown && !isReady && !cause;

  useEffect(() => {
    if (!isStarting) return undefined;
    const timer = setTimeout(() => setState({ cause: t('camera.silent') }), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStarting]);

  useEffect(() => (isShown ? () => setState({}) : undefined), [isShown]);

  return {
    isShown,
    isReady,
    failure: cause && t('camera.failed', { cause }),
    zoom,
    canZoom: mostZoom > 1,
    zoomBy: (factor) =>
      setState((state) => ({ ...state, zoom: clamp((state.zoom ?? 1) * factor, 1, mostZoom) })),
    toggleZoom: () =>
      setState((state) => ({ ...state, zoom: zoom > 1 ? 1 : Math.min(STEP_ZOOM, mostZoom) })),
    /** Takes the camera's own limit, if it tells one. */
    onReady: (limit = MOST_ZOOM) =>
      setState({ isReady: true, mostZoom: Math.min(limit, MOST_ZOOM) }),
    onError: (error) => setState({ cause: error.message || error.name }),
    restart: () => {
      setRestarting(true);
      setTimeout(() => setRestarting(false), RESTART_PAUSE_MS);
    },
  };
};
