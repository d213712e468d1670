import { useEffect, useState } from 'react';
import { t } from '../../data/i18n';

// Android reports no error while another app holds the camera.
const START_TIMEOUT_MS = 10_000;

/**
 * Whether the viewfinder can shoot, or else its `failure`. A camera that has failed is never ready
 * again on iOS, so `restart` changes `key`, which mounts a new one.
 */
export const useCameraState = (isShown) => {
  const [key, setKey] = useState(0);
  const [{ isReady = false, cause }, setState] = useState({});
  const isStarting = isShown && !isReady && !cause;

  useEffect(() => {
    if (!isStarting) return undefined;
    const timer = setTimeout(() => setState({ cause: t('camera.silent') }), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStarting]);

  useEffect(() => () => setState({}), [isShown]);

  return {
    key,
    isReady,
    failure: cause && t('camera.failed', { cause }),
    onReady: () => setState({ isReady: true }),
    onError: (error) => setState({ cause: error.message || error.name }),
    restart: () => {
      setState({});
      setKey((earlier) => earlier + 1);
    },
  };
};
