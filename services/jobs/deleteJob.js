import { idsIn } from '../../rules/jobState';
import { readJobRows } from '../database/jobRows';
import { editRecord, hasNeverLeft } from '../database/outbox';
import { dropContents, dropFiles, startErasing } from '../files/erase';
import { requireOwnJob } from './guards';
import { indexJobs } from './jobIndex';

// Files that are still on their way go up first, since another phone may bring the job back. An
// admin must be able to restore a company's job, so its files also wait for the server to confirm
// them, and for more quota.
const ERASED_AT_ONCE = {
  personal: 'remoteKey IS NOT NULL OR id IN (SELECT recordId FROM uploads WHERE rejected)',
  company: 'id IN (SELECT recordId FROM uploads WHERE rejected AND NOT isOverQuota)',
};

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
    const files = await sql.all(
      `SELECT * FROM files WHERE jobId = ? AND fileState = 'ready'
       AND (${ERASED_AT_ONCE[job.orgId ? 'company' : 'personal']})`,
      jobId,
    );
    return [...paths, ...(await dropFiles(sql, files))];
  });
