import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Now by the device's clock, with the UTC offset in force: `2027-01-06T09:02:11.250+01:00`. */
export const localNow = () => format(new Date(), "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

/** An `updatedAt` for an edit: later than the version that it edits, whatever the clock says. */
export const stampAfter = (updatedAt) =>
  new Date(Math.max(Date.now(), updatedAt ? Date.parse(updatedAt) + 1 : 0)).toISOString();

export const toDay = (date) => format(date, 'yyyy-MM-dd');

// The functions below show a time as the clock read where it was recorded, not where it is viewed.

export const formatDay = (dayOrMoment) => format(parseISO(dayOrMoment.slice(0, 10)), 'd MMM yyyy');

export const formatClock = (moment, { seconds = false } = {}) =>
  moment.slice(11, seconds ? 19 : 16);

export const formatMoment = (moment, options) =>
  `${formatDay(moment)}, ${formatClock(moment, options)}`;

export const formatOffset = (moment) => (moment.endsWith('Z') ? 'UTC' : `UTC${moment.slice(-6)}`);
