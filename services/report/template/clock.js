import { t } from '../../../data/i18n';
import { formatClock, formatDay, formatOffset } from '../../../utils/time';

/**
 * Writes times as the clock read where each was recorded. The UTC offset of `usualMoment` is
 * stated once, and only a time in another offset carries its own.
 */
export const createClock = (usualMoment) => {
  const usualOffset = formatOffset(usualMoment);
  const days = new Map();

  const dayOf = (moment) => {
    const day = moment.slice(0, 10);
    if (!days.has(day)) days.set(day, formatDay(day));
    return days.get(day);
  };
  const offsetOf = (moment) =>
    formatOffset(moment) === usualOffset ? '' : ` ${formatOffset(moment)}`;
  const time = (moment, options) =>
    `${dayOf(moment)}, ${formatClock(moment, options)}${offsetOf(moment)}`;

  return {
    statement: t('pdf.clock', { offset: usualOffset }),
    time,
    exactTime: (moment) => time(moment, { seconds: true }),
    span: (moments) => {
      const ordered = [...moments].sort((a, b) => Date.parse(a) - Date.parse(b));
      const [first, last] = [ordered[0], ordered.at(-1)];
      if (time(first) === time(last)) return time(first);
      return dayOf(first) === dayOf(last) && offsetOf(first) === offsetOf(last)
        ? `${dayOf(first)}, ${formatClock(first)} – ${formatClock(last)}${offsetOf(last)}`
        : `${time(first)} – ${time(last)}`;
    },
  };
};
