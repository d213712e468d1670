import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while the phone is locked, or another app or one of the system's panels is in front. */
export const useIsAppActive = () => {
  const [isActive, setActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
};
