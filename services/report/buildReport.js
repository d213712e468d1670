import { t } from '../../data/i18n';
import { newId } from '../../device/crypto';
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

// A file name's limit is in bytes. Cutting the reference to this many leaves room for the version.
const REFERENCE_BYTES = 120;

const fileNameOf = (job, version) => {
  const reference = cutToBytes(job.reference, REFERENCE_BYTES);
  const draft = job.status === 'open' ? t('pdf.fileNameDraft') : '';
  return `${safeFileName(`${t('pdf.fileName', { reference, version })} ${draft}`)}.pdf`;
};

/** The record of the job's next report, less what is known only once it is printed. */
export const planReport = async (view, format) => {
  const version = (view.reports[0]?.version ?? 0) + 1;
  return {
    id: newId(),
    jobId: view.job.id,
    version,
    generatedAt: localNow(),
    photoCount: view.photos.length,
    format,
    draft: view.job.status === 'open',
    contentKey: await contentKeyOf(view),
    fileName: fileNameOf(view.job, version),
  };
};

const loadProcessedJob = async (workspace, jobId) => {
  await workspace.db.read((sql) => requireOwnJob(sql, workspace, jobId));
  await retryPhotos(workspace, jobId);
  const view = await loadJob(workspace, jobId);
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
