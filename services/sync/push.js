import { Problem } from '../../rules/problems';
import { RECORD_SCHEMAS } from '../../rules/records';
import { isRefusal } from '../http/answers';

// Well under the server's limit: a batch must get through a weak signal, and be settled in one
// short transaction.
const BATCH_SIZE = 100;
export const SYNC_REQUEST = { timeout: 60_000 };

// A photo has no size or hash until it has been processed.
const SENDABLE = `NOT rejected AND NOT EXISTS
  (SELECT 1 FROM photos WHERE id = outbox.recordId AND fileState = 'captured')`;

/** Whether the Outbox holds a write that no push has tried yet. */
export const hasNewRows = async (sql) =>
  Boolean(await sql.first(`SELECT 1 FROM outbox WHERE attempts = 0 AND ${SENDABLE} LIMIT 1`));

const toItem = ({ tableName: table, recordId, op }, row) => {
  const fields = Object.keys(RECORD_SCHEMAS[table].shape);
  const record = Object.fromEntries(fields.map((field) => [field, row[field]]));
  return { table, recordId, op, record };
};

/** One job's items, in the order to send them: its fields, what is in it, and then its status. */
const readParcels = async (sql, jobId) => {
  const entries = await sql.all(
    `SELECT * FROM outbox WHERE jobId = ? AND ${SENDABLE}
     ORDER BY tableName <> 'jobs', op <> 'delete', id`,
    jobId,
  );
  const rows = new Map();
  for (const table of new Set(entries.map(({ tableName }) => tableName))) {
    const found = await sql.all(
      `SELECT * FROM ${table} WHERE id IN (SELECT recordId FROM outbox WHERE jobId = ?)`,
      jobId,
    );
    found.forEach((row) => rows.set(row.id, row));
  }
  const parcels = entries.map((entry) => ({
    entry,
    item: toItem(entry, rows.get(entry.recordId)),
  }));

  const [first, ...children] = parcels;
  if (children.length === 0 || first.item.record.status !== 'completed') return parcels;
  const stillOpen = { ...first.item.record, status: 'open', completedAt: null };
  return [{ entry: null, item: { ...first.item, record: stillOpen } }, ...children, first];
};

// An item that was edited while it was on its way has a new revision, and stays to be sent again.
const settle = (sql, { id, revision }, { status, error }) =>
  status === 'ok'
    ? sql.run('DELETE FROM outbox WHERE id = ? AND revision = ?', id, revision)
    : sql.run(
        `UPDATE outbox SET rejected = 1, attempts = attempts + 1, lastError = ?
         WHERE id = ? AND revision = ?`,
        error.message,
        id,
        revision,
      );

const requestResults = async (workspace, items) => {
  try {
    const { results } = await workspace.server.post('/sync/push', { items }, SYNC_REQUEST);
    if (results?.length !== items.length) throw new Problem('badAnswer', { status: 200 });
    return results;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (items.length === 1) return [{ status: 'rejected', error }];
    // The whole request was refused. Halving it finds the item to blame, and lets the rest through.
    const half = items.length >> 1;
    const earlier = await requestResults(workspace, items.slice(0, half));
    return [...earlier, ...(await requestResults(workspace, items.slice(half)))];
  }
};

const sendBatch = async (workspace, parcels) => {
  const items = parcels.map(({ item }) => item);
  const results = await requestResults(workspace, items);
  await workspace.db.write(async (sql) => {
    for (const [index, { entry }] of parcels.entries()) {
      if (entry) await settle(sql, entry, results[index]);
    }
  });
};

/** Sends what the Outbox holds now, the oldest job first. */
export const pushRows = async (workspace) => {
  const jobs = await workspace.db.read((sql) =>
    sql.all(`SELECT jobId FROM outbox WHERE ${SENDABLE} GROUP BY jobId ORDER BY min(id)`),
  );
  const waiting = [];
  try {
    for (const { jobId } of jobs) {
      waiting.push(...(await workspace.db.read((sql) => readParcels(sql, jobId))));
      while (waiting.length >= BATCH_SIZE)
        await sendBatch(workspace, waiting.splice(0, BATCH_SIZE));
    }
    if (waiting.length > 0) await sendBatch(workspace, waiting);
  } catch (error) {
    await workspace.db.write((sql) =>
      sql.run(
        `UPDATE outbox SET attempts = attempts + 1, lastError = ? WHERE ${SENDABLE}`,
        error.message,
      ),
    );
    throw error;
  }
};
