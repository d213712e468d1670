import { idsIn } from '../../rules/jobState';
import { readJobRows } from '../database/jobRows';
import { editRecord, hasNeverLeft } from '../database/outbox';
import { dropContents, dropFiles, startErasing } from '../files/erase';
import { requireOwnJob } from './guards';
import { indexJobs } from './jobIndex';

// Files that are still on their way go up first. Another phone may bring the job back, and an
// admin may restore it, and either must get it whole. A company's files wait for more quota too.
const FILES_TO_ERASE = `SELECT * FROM files WHERE jobId = ? AND fileState = 'ready'
  AND (remoteKey IS NOT NULL
       OR id IN (SELECT recordId FROM uploads WHERE rejected AND NOT (isOverQuota AND ?)))`;

export const deleteJob = (workspace, jobId) =>
  startErasing(workspace, async (sql) => {
    const job = await requireOwnJob(sql, workspace, jobId);
    // Nobody else knows a personal job that was never sent, so nothing can bring it back.
    const isUnknown = !job.orgId && (await hasNeverLeft(sql, 'jobs', jobId));
    const paths = isUnknown ? await dropContents(sql, jobId) : [];
    const [rows] = await readJobRows(sql, [jobId]);
    const deletionCovers = [...new Set([...(job.deletionCovers ?? []), ...idsIn(rows)])].sort();
    await editRecord(sql, 'jobs', job, { isDeleteRequested: true, deletionCovers });
    await indexJobs(sql, workspace, [jobId]);
    const files = await sql.all(FILES_TO_ERASE, jobId, Boolean(job.orgId));
    return [...paths, ...(await dropFiles(sql, files))];
  });
