// The Outbox lists the rows that no pull has yet shown on the server. An answer to a push does not
// clear an item, so "Synced" always rests on what the server has, not on what it once said.
import { stampEdit } from '../../rules/conflicts';
import { RECORD_SCHEMAS } from '../../rules/records';
import { stampAfter } from '../../utils/time';

const ANEW = 'revision = revision + 1, attempts = 0, rejected = 0, lastError = NULL, isStored = 0';

const queueRow = (sql, table, record, isNew) =>
  sql.run(
    `INSERT INTO outbox (tableName, recordId, jobId, isNew) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET ${ANEW}`,
    table,
    record.id,
    record.jobId ?? record.id,
    isNew,
  );

/** Inserts a record along with its Outbox item. */
export const addRecord = async (sql, table, record) => {
  await sql.insert(table, record);
  await queueRow(sql, table, record, true);
};

/** Edits the given fields, and no others, along with the Outbox item. Gives the record as it now is. */
export const editRecord = async (sql, table, record, changes) => {
  const stamps = stampEdit(table, record, Object.keys(changes), stampAfter(record.updatedAt));
  await sql.update(table, record.id, { ...changes, ...stamps });
  await queueRow(sql, table, record, false);
  return { ...record, ...changes, ...stamps };
};

/** Queues every row of the jobs that meet `condition`, whatever the server has said of them. */
export const queueWholeJobs = async (sql, condition, ...values) => {
  for (const table of Object.keys(RECORD_SCHEMAS)) {
    const jobId = table === 'jobs' ? 'id' : 'jobId';
    await sql.run(
      `INSERT INTO outbox (tableName, recordId, jobId) SELECT '${table}', id, ${jobId} FROM ${table}
       WHERE ${jobId} IN (SELECT id FROM jobs WHERE ${condition})
       ON CONFLICT DO UPDATE SET ${ANEW}`,
      ...values,
    );
  }
};

/** Keeps a row that the server has just changed in the Outbox, until a pull shows the change. */
export const awaitPull = (sql, table, id) =>
  sql.run(
    `INSERT OR IGNORE INTO outbox (tableName, recordId, jobId, isStored)
     SELECT ?, id, jobId, 1 FROM ${table} WHERE id = ?`,
    table,
    id,
  );

/** Whether no push has carried this record, so that no other phone can know of it. */
export const hasNeverLeft = async (sql, table, id) =>
  Boolean(
    await sql.first(
      'SELECT 1 FROM outbox WHERE tableName = ? AND recordId = ? AND isNew',
      table,
      id,
    ),
  );

export const queueUpload = (sql, kind, record) =>
  sql.run(
    'INSERT OR IGNORE INTO uploads (recordId, kind, jobId) VALUES (?, ?, ?)',
    record.id,
    kind,
    record.jobId,
  );

/** The `syncState` and `syncError` columns for a query on `jobs`. They are derived, so never stale. */
export const SYNC_STATE_COLUMNS = `
  (SELECT CASE max(rejected) WHEN 1 THEN 'error' WHEN 0 THEN 'pending' ELSE 'synced' END
   FROM (SELECT rejected FROM outbox WHERE jobId = jobs.id
         UNION ALL SELECT rejected FROM uploads WHERE jobId = jobs.id
         -- Files that another phone has yet to upload.
         UNION ALL SELECT 0 FROM files WHERE jobId = jobs.id AND isAwaited)) AS syncState,
  (SELECT lastError FROM outbox WHERE jobId = jobs.id AND rejected
   UNION ALL SELECT lastError FROM uploads WHERE jobId = jobs.id AND rejected) AS syncError`;

export const FAILURES_BEFORE_BADGE = 5;

/** The `uploadState` column for a query on `photos`. */
export const UPLOAD_STATE_COLUMN = `
  CASE WHEN remoteKey IS NOT NULL THEN 'uploaded'
       WHEN EXISTS (SELECT 1 FROM uploads WHERE recordId = photos.id
                    AND (rejected OR attempts >= ${FAILURES_BEFORE_BADGE})) THEN 'failed'
       ELSE 'pending' END AS uploadState`;
