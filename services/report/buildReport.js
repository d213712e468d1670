import { t } from '../../data/i18n';
import { newId } from '../../device/crypto';
import { signOffsOf } from '../../rules/arrangeJob';
import { Problem } from '../../rules/problems';
import { shortIdOf } from '../../rules/reports';
import { cutToBytes, safeFileName } from '../../rules/text';
import { localNow } from '../../utils/time';
import { addRecord, queueUpload } from '../database/outbox';
import { reportFolder, reportPath } from '../files/paths';
import { adoptFile, withScratchFile } from '../files/storage';
import { requireOwnJob } from '../jobs/guards';
import { loadJob } from '../jobs/jobView';
import { requireProcessed, retryPhotos } from '../photos/processed';
import { contentKeyOf } from './contentKey';
import { writeReportFile } from './writeReportFile';

// A file name's limit is in bytes. Cutting each name to this many leaves room for the version and id.
const NAME_BYTES = 56;

const fileNameOf = (job, report) => {
  const name = t('pdf.fileName', {
    customer: cutToBytes(job.customerName, NAME_BYTES),
    reference: cutToBytes(job.reference, NAME_BYTES),
    version: report.version,
    id: shortIdOf(report),
  });
  return `${safeFileName(`${name} ${report.draft ? t('pdf.fileNameDraft') : ''}`)}.pdf`;
};

/** The record of the job's next report, less what is known only once it is printed. */
export const planReport = async (view, format) => {
  const version = (view.reports[0]?.version ?? 0) + 1;
  const report = {
    id: newId(),
    jobId: view.job.id,
    version,
    generatedAt: localNow(),
    photoCount: view.photos.length,
    format,
    draft: view.job.status === 'open',
    contentKey: await contentKeyOf(view),
  };
  return { ...report, fileName: fileNameOf(view.job, report) };
};

/** A sync may bring a seal before the rows that it names. */
const requireSealedRows = (view) => {
  if (!view.seal) return;
  const { photos, outcomeIds } = view.seal.snapshot;
  const here = new Set([...view.photos, ...signOffsOf(view)].map(({ id }) => id));
  const named = [...photos.map(({ id }) => id), ...outcomeIds];
  if (!named.every((id) => here.has(id))) throw new Problem('jobNotWhole');
};

const loadProcessedJob = async (workspace, jobId) => {
  await workspace.db.read((sql) => requireOwnJob(sql, workspace, jobId));
  await retryPhotos(workspace, jobId);
  const view = await loadJob(workspace, jobId);
  requireSealedRows(view);
  requireProcessed(view.photos);
  return view;
};

export const buildReport = async (workspace, jobId, format, monitor) => {
  const view = await monitor.unlessCancelled(loadProcessedJob(workspace, jobId));
  const planned = await planReport(view, format);

  return withScratchFile(workspace, async (uri) => {
    const printed = await writeReportFile(uri, { workspace, view, report: planned, monitor });
    const report = { ...planned, ...printed };
    await monitor.reach('saving', 0);
    const place = { fromUri: uri, path: reportPath(report), ownPath: reportFolder(report) };
    await adoptFile(workspace, place, async (sql) => {
      await requireOwnJob(sql, workspace, jobId);
      await addRecord(sql, 'reports', report);
      await queueUpload(sql, 'report', report);
    });
    monitor.announce('saving', 1);
    return report;
  });
};
