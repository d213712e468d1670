/** Tests set the region here. It starts as the computer's. */
export const locale = {
  regionCode: new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale).region ?? null,
};

export const getLocales = () => [locale];

export const getCalendars = () => [
  { uses24hourClock: locale.uses24hourClock ?? locale.regionCode !== 'US' },
];
