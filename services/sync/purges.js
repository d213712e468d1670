// The server purges a job 30 days after its deletion, or with its company.
import { queueWholeJobs } from '../database/outbox';
import { dropJob, erase } from '../files/erase';
import { FILE_KINDS } from '../files/fileKinds';
import { indexJobs } from '../jobs/jobIndex';
import { clearFailures } from './retry';

// A file that another phone has yet to send counts too, because that phone will keep the job. Of a
// deleted job only this phone's files count, since its unsent row is the deletion itself.
const hasUnsentWork = (sql, job) =>
  sql.first(
    `SELECT 1 FROM uploads WHERE jobId = ?
     UNION ALL SELECT 1 FROM files WHERE jobId = ? AND isAwaited AND (fileState <> 'remote' OR NOT ?)
     UNION ALL SELECT 1 FROM outbox WHERE jobId = ? AND NOT isStored AND NOT ?`,
    ...[job.id, job.id, job.deleted, job.id, job.deleted],
  );

const keepAsPersonal = async (sql, workspace, job) => {
  const { isDeleteRequested, ...editedAt } = job.editedAt ?? {};
  await sql.update('jobs', job.id, {
    orgId: null,
    purgedFrom: job.orgId ? 'company' : (job.purgedFrom ?? 'account'),
    isDeleteRequested: false,
    deletionCovers: null,
    editedAt,
    isHandingOver: false,
  });
  for (const { table, keyField } of Object.values(FILE_KINDS)) {
    await sql.run(`UPDATE ${table} SET ${keyField} = NULL WHERE jobId = ?`, job.id);
  }
  await queueWholeJobs(sql, 'id = ?', job.id);
  await sql.run(
    `INSERT OR IGNORE INTO uploads (recordId, kind, jobId)
     SELECT id, kind, jobId FROM files WHERE jobId = ? AND fileState = 'ready' AND NOT deleted`,
    job.id,
  );
  await clearFailures(sql, job.id);
  await indexJobs(sql, workspace, [job.id]);
  return [];
};

/**
 * Wipes a purged job, unless this phone knows of work of it that the server never had, or another
 * phone has brought it back and may lack files that this one has.
 */
export const followPurge = async (workspace, { id: jobId, isBack }) => {
  if (!(await workspace.db.read((sql) => sql.find('jobs', jobId)))) return;
  await erase(workspace, async (sql) => {
    const job = await sql.find('jobs', jobId);
    const isKept = job && (isBack || (await hasUnsentWork(sql, job)));
    return isKept ? keepAsPersonal(sql, workspace, job) : dropJob(sql, jobId);
  });
};
