import { addsTo, mergeRecord } from '../../rules/conflicts';
import { RECORD_SCHEMAS, SERVER_FIELDS, toRecord } from '../../rules/records';
import { queueUpload } from '../database/outbox';
import { AMONG } from '../database/statements';
import { FILE_KINDS } from '../files/fileKinds';
import { indexJobs } from '../jobs/jobIndex';
import { followPurge } from './purges';

const TABLES_WITH_FILES = Object.values(FILE_KINDS).map(({ table }) => table);

const idsOf = (rows) => rows.map(({ id }) => id);

/** Clears the Outbox items that the server's rows settle, and lays the other edits over those rows. */
const mergeOutbox = async (sql, table, pulled) => {
  const queued = await sql.all(
    `SELECT * FROM ${table}
     WHERE id IN (SELECT recordId FROM outbox WHERE tableName = '${table}' AND recordId ${AMONG})`,
    idsOf(pulled),
  );
  if (queued.length === 0) return pulled;
  const mine = new Map(queued.map((row) => [row.id, row]));
  const merged = pulled.map((row) => {
    const isAhead = mine.has(row.id) && addsTo(table, row, mine.get(row.id));
    return isAhead ? { ...mergeRecord(table, row, mine.get(row.id)), isAhead } : row;
  });
  await sql.run(
    `DELETE FROM outbox WHERE tableName = '${table}' AND recordId ${AMONG}`,
    idsOf(merged.filter((row) => !row.isAhead)),
  );
  return merged;
};

const saveRecords = async (sql, table, records) => {
  const columns = [...Object.keys(RECORD_SCHEMAS[table].shape), ...SERVER_FIELDS[table]];
  const pulled = records.map((record) => ({ ...record, ...toRecord(table, record) }));
  const rows = await mergeOutbox(sql, table, pulled);
  const fileColumns = TABLES_WITH_FILES.includes(table) ? ['fileState'] : [];
  for (const row of rows) row.fileState = 'remote';
  await sql.saveAll(table, [...columns, ...fileColumns], rows, columns);
};

// The pull says which files the server has. One that it lacks goes up from any phone that holds it.
const followFileKeys = async (sql, workspace, jobIds, uploadedBefore) => {
  const held = await sql.all(
    `SELECT * FROM files WHERE jobId ${AMONG} AND fileState = 'ready'
     AND (SELECT ownerId FROM jobs WHERE id = jobId) = ?`,
    jobIds,
    workspace.userId,
  );
  if (held.length === 0) return;
  const uploaded = held.filter((file) => file.remoteKey);
  await sql.run(`DELETE FROM uploads WHERE recordId ${AMONG}`, idsOf(uploaded));
  for (const file of held.filter(({ remoteKey }) => !remoteKey)) {
    // A deleted photo that never had a key, and is not queued, was deleted on this phone.
    if (!file.deleted || uploadedBefore.has(file.id)) await queueUpload(sql, file.kind, file);
  }
};

const saveChanges = async (sql, workspace, changes) => {
  const jobIds = [...new Set(changes.map(({ record }) => record.jobId ?? record.id))];
  const uploadedBefore = await sql.all(
    `SELECT id FROM photos WHERE jobId ${AMONG} AND fileState = 'ready' AND remoteKey IS NOT NULL`,
    jobIds,
  );
  for (const table of Object.keys(RECORD_SCHEMAS)) {
    const records = changes.filter((change) => change.table === table).map(({ record }) => record);
    if (records.length > 0) await saveRecords(sql, table, records);
  }
  await indexJobs(sql, workspace, jobIds);
  await sql.run(`UPDATE jobs SET areFilesErased = 0 WHERE id ${AMONG} AND areFilesErased`, jobIds);
  await followFileKeys(sql, workspace, jobIds, new Set(idsOf(uploadedBefore)));
};

/**
 * Stores the server's `{table, record}` pairs, each with its job, and runs `finish(sql)` in the same
 * transaction. It also takes another worker's job that an admin opens. The user's own jobs must
 * come through a pull only, which has checked that the server lost nothing.
 */
export const applyChanges = async (workspace, changes, finish) => {
  // First, because a purged job can come again as a personal one.
  for (const { record } of changes) if (record.purged) await followPurge(workspace, record);
  const live = changes.filter(({ table, record }) => table in RECORD_SCHEMAS && !record.purged);
  await workspace.db.write(async (sql) => {
    await saveChanges(sql, workspace, live);
    await finish?.(sql);
  });
  if (changes.some(({ record }) => record.editId)) await workspace.db.eraseOldPages();
};
