import { getCalendars, getLocales } from 'expo-localization';

/** The country that the device is set to, such as 'GB', or null. */
export const regionCode = () => getLocales()[0]?.regionCode ?? null;

/** The phone's own 24-hour switch, whatever is usual in its region. */
export const uses24HourClock = () => getCalendars()[0].uses24hourClock;
