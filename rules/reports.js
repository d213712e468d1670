import { DISPUTE_LIMITS } from './limits.js';

/** Tells apart two reports of one version, which two phones can make while offline. */
export const shortIdOf = (report) => report.id.slice(0, 8).toUpperCase();

/** The highest version first. Within one version, a final report leads a draft. */
export const byNewestReport = (a, b) =>
  b.version - a.version ||
  Number(a.draft) - Number(b.draft) ||
  Date.parse(b.generatedAt) - Date.parse(a.generatedAt);

export const isOverDisputeLimits = ({ pageCount, byteSize }) =>
  pageCount > DISPUTE_LIMITS.pageCount || byteSize > DISPUTE_LIMITS.byteSize;
