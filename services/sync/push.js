import { inGroupsOf } from '../../rules/inGroupsOf';
import { RECORD_SCHEMAS, toRecord } from '../../rules/records';
import { AMONG } from '../database/statements';
import { isRefusal, requireAnswer } from '../http/answers';

// Well under the server's limit: a batch must get through a weak signal, and be settled in one
// short transaction.
const BATCH_SIZE = 100;
export const SYNC_REQUEST = { timeout: 60_000 };

// A photo has no size or hash until it has been processed.
const SENDABLE = `NOT rejected AND NOT EXISTS
  (SELECT 1 FROM photos WHERE id = outbox.recordId AND fileState = 'captured')`;
const UNTRIED = `${SENDABLE} AND attempts = 0 AND NOT isStored`;

const TABLES = Object.keys(RECORD_SCHEMAS);

/** Whether the Outbox holds a write that no push has tried yet. */
export const hasNewRows = async (sql) =>
  Boolean(await sql.first(`SELECT 1 FROM outbox WHERE ${UNTRIED} LIMIT 1`));

/** Counts a failed sync against every item that was waiting for it. */
export const notePushFailure = (sql, error) =>
  sql.run(
    `UPDATE outbox SET attempts = attempts + 1, lastError = ? WHERE ${SENDABLE} AND NOT isStored`,
    error.message,
  );

// The oldest job goes first, and each of its rows after those that it names. Seals go in the order
// of their arrival, so that a server which has lost them lets the same one stand. A reopening goes
// before the edits to other notes that it made possible.
const listQueued = (sql, condition) =>
  sql.all(
    `SELECT id FROM outbox WHERE ${condition}
     ORDER BY min(id) OVER (PARTITION BY jobId), instr('${TABLES}', tableName),
       (SELECT receivedAt FROM seals WHERE seals.id = recordId) NULLS LAST,
       (SELECT reopenCount FROM notes WHERE notes.id = recordId) NULLS LAST, id`,
  );

const takeBatch = async (sql, entryIds) => {
  await sql.run(`UPDATE outbox SET isNew = 0, isStored = 0 WHERE id ${AMONG}`, entryIds);
  const entries = await sql.all(
    'SELECT outbox.* FROM json_each(?) CROSS JOIN outbox ON outbox.id = value ORDER BY key',
    entryIds,
  );
  const recordIds = entries.map(({ recordId }) => recordId);
  const rows = new Map();
  for (const table of new Set(entries.map(({ tableName }) => tableName))) {
    const found = await sql.all(`SELECT * FROM ${table} WHERE id ${AMONG}`, recordIds);
    found.forEach((row) => rows.set(row.id, row));
  }
  return entries.map((entry) => {
    const { tableName: table, recordId } = entry;
    const row = rows.get(recordId);
    const op = row.deleted ? 'delete' : 'upsert';
    return { entry, item: { table, recordId, op, record: toRecord(table, row) } };
  });
};

// These wait for another row, which the next sync sends.
const TOO_EARLY = ['jobNotFound', 'rowsMissing'];

// An item that was edited while it was on its way has a new revision, and stays to be sent again.
const noteResult = (sql, { id, revision }, { status, error }) => {
  // With `notChanged` the server has the record, and its version is the one that stands.
  const isStored = status === 'ok' || error.code === 'notChanged';
  return sql.run(
    `UPDATE outbox SET isStored = ?, rejected = ?, attempts = attempts + ?, lastError = ?
     WHERE id = ? AND revision = ?`,
    isStored,
    !isStored && !TOO_EARLY.includes(error.code),
    !isStored,
    isStored ? null : error.message,
    id,
    revision,
  );
};

const requestResults = async (workspace, items) => {
  try {
    const { results } = await workspace.server.post('/sync/push', { items }, SYNC_REQUEST);
    requireAnswer(results?.length === items.length);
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

const sendBatch = async (workspace, entryIds) => {
  const batch = await workspace.db.write((sql) => takeBatch(sql, entryIds));
  const results = await requestResults(
    workspace,
    batch.map(({ item }) => item),
  );
  await workspace.db.write(async (sql) => {
    for (const [index, { entry }] of batch.entries()) await noteResult(sql, entry, results[index]);
  });
};

/** Sends what the Outbox holds now, or only its untried items. Gives whether there was any. */
export const pushRows = async (workspace, { onlyUntried = false } = {}) => {
  const queued = await workspace.db.read((sql) =>
    listQueued(sql, onlyUntried ? UNTRIED : SENDABLE),
  );
  const entryIds = queued.map(({ id }) => id);
  for (const batch of inGroupsOf(BATCH_SIZE, entryIds)) await sendBatch(workspace, batch);
  return queued.length > 0;
};
