import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left alone, NetInfo tests the connection by calling a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(isConnected)` now and whenever the network changes. Returns how to stop. */
export const watchConnection = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

export const watchReturnToApp = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};
