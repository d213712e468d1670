import { stampAfter } from '../../utils/time';

const queueRow = (sql, table, record) =>
  sql.run(
    `INSERT INTO outbox (tableName, recordId, jobId, op) VALUES (?, ?, ?, ?)
     ON CONFLICT (tableName, recordId) DO UPDATE
     SET op = excluded.op, revision = revision + 1, attempts = 0, rejected = 0, lastError = NULL`,
    table,
    record.id,
    record.jobId ?? record.id,
    record.deleted ? 'delete' : 'upsert',
  );

/** Inserts a record along with its Outbox item. */
export const addRecord = async (sql, table, record) => {
  await sql.insert(table, record);
  await queueRow(sql, table, record);
};

/** Changes a job or a photo along with its Outbox item, and returns it as it now is. */
export const editRecord = async (sql, table, record, changes) => {
  const stamped = { ...changes, updatedAt: stampAfter(record.updatedAt) };
  const edited = { ...record, ...stamped };
  await sql.update(table, record.id, stamped);
  await queueRow(sql, table, edited);
  return edited;
};

export const queueUpload = (sql, kind, record) =>
  sql.insert('uploads', { recordId: record.id, kind, jobId: record.jobId });

/** The `syncState` and `syncError` columns for a query on `jobs`. They are derived, so never stale. */
export const SYNC_STATE_COLUMNS = `
  (SELECT CASE max(rejected) WHEN 1 THEN 'error' WHEN 0 THEN 'pending' ELSE 'synced' END
   FROM (SELECT rejected FROM outbox WHERE jobId = jobs.id
         UNION ALL SELECT rejected FROM uploads WHERE jobId = jobs.id
         -- Files that another phone has yet to upload.
         UNION ALL SELECT 0 FROM photos WHERE jobId = jobs.id AND deleted = 0 AND remoteKey IS NULL
         UNION ALL SELECT 0 FROM outcomes
                   WHERE jobId = jobs.id AND type = 'signed' AND signatureKey IS NULL
         UNION ALL SELECT 0 FROM reports WHERE jobId = jobs.id AND remoteKey IS NULL)) AS syncState,
  (SELECT lastError FROM outbox WHERE jobId = jobs.id AND rejected
   UNION ALL SELECT lastError FROM uploads WHERE jobId = jobs.id AND rejected) AS syncError`;

const FAILURES_BEFORE_BADGE = 5;

/** The `uploadState` column for a query on `photos`. */
export const UPLOAD_STATE_COLUMN = `
  CASE WHEN remoteKey IS NOT NULL THEN 'uploaded'
       WHEN EXISTS (SELECT 1 FROM uploads WHERE recordId = photos.id
                    AND (rejected OR attempts >= ${FAILURES_BEFORE_BADGE})) THEN 'failed'
       ELSE 'pending' END AS uploadState`;
