import { randomUUID } from 'node:crypto';
import { writeBase64 } from '../../device/files.js';
import { addRecord, queueUpload } from '../../services/database/outbox.js';
import { fileUri, reportPath } from '../../services/files/paths.js';
import { localNow } from '../../utils/time.js';

/** Saves a report as a build does, without the printer. Gives its record and its `bytes`. */
export const storeReport = async (workspace, job) => {
  const id = randomUUID();
  const bytes = Buffer.from(`%PDF-1.7 sample ${id}`);
  const report = {
    id,
    jobId: job.id,
    version: 1,
    generatedAt: localNow(),
    photoCount: 0,
    byteSize: bytes.length,
    format: 'full',
    draft: true,
    fileName: 'Sample Élodie v1.pdf',
  };
  await writeBase64(fileUri(workspace, reportPath(report)), bytes.toString('base64'));
  await workspace.db.write(async (sql) => {
    await addRecord(sql, 'reports', report);
    await queueUpload(sql, 'report', report);
  });
  return { ...report, bytes };
};
