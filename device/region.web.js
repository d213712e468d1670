import { getLocales } from 'expo-localization';

export const regionCode = () => getLocales()[0]?.regionCode ?? null;

// A browser tells only what is usual for its language, and expo-localization not even that.
const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
  hour: 'numeric',
}).resolvedOptions();

export const uses24HourClock = () => !hour12;
