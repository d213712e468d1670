import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { regionCode, uses24HourClock } from '../device/region';

/** Now by the device's clock, with the UTC offset in force: `2027-01-06T09:02:11.250+01:00`. */
export const localNow = () => format(new Date(), "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

/** An `updatedAt` for an edit: later than the version that it edits, whatever the clock says. */
export const stampAfter = (updatedAt) =>
  new Date(Math.max(Date.now(), updatedAt ? Date.parse(updatedAt) + 1 : 0)).toISOString();

export const toDay = (date) => format(date, 'yyyy-MM-dd');

// The app's words are English in every region, and `Intl` gives American order for the English of
// most. So the regions that do not put the day first are listed.
const MONTH_FIRST = ['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS', 'MP', 'MH', 'FM'];
const YEAR_FIRST = ['CN', 'JP', 'KR', 'TW', 'MN', 'HU', 'LT'];

const dayPattern = (region) => {
  if (MONTH_FIRST.includes(region)) return 'MMM d, yyyy';
  return YEAR_FIRST.includes(region) ? 'yyyy MMM d' : 'd MMM yyyy';
};

// The functions below show a time as the clock read where it was recorded, not where it is viewed.
// They write it in this phone's date order and with its 12- or 24-hour clock.

export const formatDay = (dayOrMoment) =>
  format(parseISO(dayOrMoment.slice(0, 10)), dayPattern(regionCode()));

export const formatClock = (moment, { seconds = false } = {}) => {
  const clock = moment.slice(11, seconds ? 19 : 16);
  if (uses24HourClock()) return clock;
  const hour = Number(clock.slice(0, 2));
  return `${hour % 12 || 12}${clock.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
};

export const formatMoment = (moment, options) =>
  `${formatDay(moment)}, ${formatClock(moment, options)}`;

export const formatOffset = (moment) => (moment.endsWith('Z') ? 'UTC' : `UTC${moment.slice(-6)}`);

/** A time with its UTC offset, if this phone's clock had another at that moment. */
export const formatMomentWithOffset = (moment) => {
  const isLocal = format(new Date(moment), 'xxx') === moment.replace(/Z$/, '+00:00').slice(-6);
  return isLocal ? formatMoment(moment) : `${formatMoment(moment)} ${formatOffset(moment)}`;
};
