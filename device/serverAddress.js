import { Platform } from 'react-native';
import { Problem } from '../rules/problems';

// What `npm start` runs, as the iOS simulator sees it, and Android after `adb reverse`.
const DEVELOPMENT_SERVER = 'http://127.0.0.1:3000';
const SAFE_ADDRESS = /^(https:\/\/.|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;

export const serverAddress = () => {
  const named = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (process.env.NODE_ENV !== 'production') return named || DEVELOPMENT_SERVER;
  const address = Platform.OS === 'web' ? location.origin : named;
  if (!address) throw new Problem('serverNotSet');
  if (!SAFE_ADDRESS.test(address)) throw new Problem('serverNotSecure');
  return address;
};
