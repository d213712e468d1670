import { getLocales } from 'expo-localization';

/** The country that the device is set to, such as 'GB', or null. */
export const regionCode = () => getLocales()[0]?.regionCode ?? null;
