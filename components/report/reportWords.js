import { t } from '../../data/i18n';
import { DISPUTE_LIMITS } from '../../rules/limits';

// Decimal megabytes, as upload limits are stated.
const formatSize = (bytes) =>
  bytes < 999_500
    ? t('reports.kilobytes', { size: Math.round(bytes / 1e3) })
    : t('reports.megabytes', { size: (bytes / 1e6).toFixed(1) });

// Text is never cut, so a compact report with very much of it can still be too large.
const isOverDisputeLimits = ({ pageCount, byteSize }) =>
  pageCount > DISPUTE_LIMITS.pageCount || byteSize > DISPUTE_LIMITS.byteSize;

export const describeReport = ({ format, pageCount, byteSize }) =>
  [
    t(`reports.format.${format}`),
    pageCount && t('reports.pages', { count: pageCount }),
    byteSize && formatSize(byteSize),
    format === 'compact' && isOverDisputeLimits({ pageCount, byteSize }) && t('reports.overLimits'),
  ]
    .filter(Boolean)
    .join(' · ');
