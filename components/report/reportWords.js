import { t } from '../../data/i18n';
import { isOverDisputeLimits } from '../../rules/reports';

// Decimal megabytes, as upload limits are stated.
export const formatSize = (bytes) =>
  bytes < 999_500
    ? t('reports.kilobytes', { size: Math.round(bytes / 1e3) })
    : t('reports.megabytes', { size: (bytes / 1e6).toFixed(1) });

export const describeReport = ({ format, pageCount, byteSize }) =>
  [
    t(`reports.format.${format}`),
    pageCount && t('reports.pages', { count: pageCount }),
    byteSize && formatSize(byteSize),
    // Text is never cut, so a compact report with very much of it can still be too large.
    format === 'compact' && isOverDisputeLimits({ pageCount, byteSize }) && t('reports.overLimits'),
  ]
    .filter(Boolean)
    .join(' · ');
