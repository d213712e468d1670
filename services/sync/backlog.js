import { readSetting } from '../settings';

/** What the server still lacks, and when it was last reached. */
export const readBacklog = (workspace) =>
  workspace.db.read(async (sql) => ({
    ...(await sql.first(
      `SELECT (SELECT count(*) FROM outbox) AS waitingRows,
              (SELECT count(*) FROM uploads) AS waitingFiles,
              count(DISTINCT jobId) AS waitingJobs,
              count(DISTINCT CASE WHEN rejected AND jobId IN (SELECT jobId FROM jobIndex)
                                  THEN jobId END) AS failedJobs
       FROM (SELECT jobId, rejected FROM outbox UNION ALL SELECT jobId, rejected FROM uploads)`,
    )),
    lastSyncedAt: await readSetting(sql, 'lastSyncedAt'),
  }));
