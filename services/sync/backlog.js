import { localNow } from '../../utils/time';
import { readSetting, writeSetting } from '../database/settings';

// The three tests of a job's own `syncState`, so that Settings and the cards agree.
const BACKLOG = `
  WITH waiting AS (SELECT jobId, rejected, lastError FROM outbox
                   UNION ALL SELECT jobId, rejected, lastError FROM uploads),
       listed AS (SELECT * FROM waiting WHERE jobId IN (SELECT jobId FROM jobIndex))
  SELECT (SELECT count(*) FROM outbox) AS waitingRows,
         (SELECT count(*) FROM uploads) AS waitingFiles,
         (SELECT count(DISTINCT jobId) FROM waiting) AS waitingJobs,
         (SELECT count(DISTINCT jobId) FROM files WHERE isAwaited
            AND EXISTS (SELECT 1 FROM jobIndex WHERE jobId = files.jobId)
            AND jobId NOT IN (SELECT jobId FROM waiting)) AS jobsAwaitingOtherPhones,
         (SELECT count(DISTINCT jobId) FROM listed WHERE rejected) AS failedJobs,
         coalesce((SELECT lastError FROM uploads WHERE isOverQuota),
                  (SELECT max(lastError) FROM listed)) AS lastError`;

/** What the server still lacks and why. Only a job that the user can open counts as failed. */
export const readBacklog = (workspace) =>
  workspace.db.read(async (sql) => ({
    ...(await sql.first(BACKLOG)),
    lastSyncedAt: await readSetting(sql, 'lastSyncedAt'),
  }));

export const noteSynced = (sql) => writeSetting(sql, 'lastSyncedAt', localNow());
