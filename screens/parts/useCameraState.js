import { useEffect, useState } from 'react';
import { t } from '../../data/i18n';
import { clamp } from '../../rules/clamp';

// Android reports no error while another app holds the camera.
const START_TIMEOUT_MS = 10_000;
// Past this, a phone's camera mostly enlarges its pixels.
const MOST_ZOOM = 6;
const STEP_ZOOM = 3;

/**
 * Whether the viewfinder can shoot, or else its `failure`, and its `zoom`. A camera that has failed
 * is never ready again on iOS, so `restart` changes `key`, which mounts a new one.
 */
export const useCameraState = (isShown) => {
  const [key, setKey] = useState(0);
  const [{ isReady = false, mostZoom = 1, zoom = 1, cause }, setState] = useState({});
  const isStarting = isShown && !isReady && !cause;

  useEffect(() => {
    if (!isStarting) return undefined;
    const timer = setTimeout(() => setState({ cause: t('camera.silent') }), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStarting]);

  useEffect(() => (isShown ? () => setState({}) : undefined), [isShown]);

  return {
    key,
    isReady,
    failure: cause && t('camera.failed', { cause }),
    zoom,
    canZoom: mostZoom > 1,
    zoomBy: (factor) =>
      setState((state) => ({ ...state, zoom: clamp((state.zoom ?? 1) * factor, 1, mostZoom) })),
    toggleZoom: () =>
      setState((state) => ({ ...state, zoom: zoom > 1 ? 1 : Math.min(STEP_ZOOM, mostZoom) })),
    /** Takes the camera's own limit, if it tells one. Android's is ready again, unzoomed, after a pause. */
    onReady: (limit = MOST_ZOOM) =>
      setState({ isReady: true, mostZoom: Math.min(limit, MOST_ZOOM) }),
    onError: (error) => setState({ cause: error.message || error.name }),
    restart: () => {
      setState({});
      setKey((earlier) => earlier + 1);
    },
  };
};
