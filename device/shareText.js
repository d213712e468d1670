import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export const copyText = (text) => setStringAsync(text);

/** Most desktop browsers have no share sheet. */
export const canShareText = Platform.OS !== 'web' || Boolean(globalThis.navigator?.share);

export const shareText = (message) =>
  Share.share({ message }).catch((error) => {
    // A browser reports a closed sheet as an error.
    if (error.name !== 'AbortError') throw error;
  });
