import { mergeJob, mergePhoto } from '../../rules/conflicts';
import { RECORD_SCHEMAS, SERVER_FIELDS } from '../../rules/records';
import { indexJobs } from '../jobs/jobIndex';
import { wipeJob } from './cleanUp';
import { FILE_KINDS } from './fileKinds';

// The shutter waits in the same queue as these transactions.
const CHANGES_PER_TRANSACTION = 50;

const MERGES = { jobs: mergeJob, photos: mergePhoto };
const STARTS_REMOTE = ['photos', 'outcomes'];

const toRow = (table, record) =>
  Object.fromEntries(
    [...Object.keys(RECORD_SCHEMAS[table].shape), ...SERVER_FIELDS[table]]
      .filter((field) => record[field] !== undefined)
      .map((field) => [field, record[field]]),
  );

const isUnsent = (sql, table, id) =>
  sql.first('SELECT 1 FROM outbox WHERE tableName = ? AND recordId = ?', table, id);

const insertRow = async (sql, table, row) => {
  if (STARTS_REMOTE.includes(table)) row.fileState = 'remote';
  await sql.insert(table, row);
};

const saveRecord = async (sql, table, record) => {
  const stored = await sql.find(table, record.id);
  if (!stored) return insertRow(sql, table, toRow(table, record));
  // The server has had its say on all that was sent. Only an unsent edit can still outrank it.
  const hasEdit = MERGES[table] && (await isUnsent(sql, table, record.id));
  const { id, ...changes } = toRow(table, hasEdit ? MERGES[table](record, stored) : record);
  if (table === 'jobs' && !changes.deleted) changes.isFreed = false;
  await sql.update(table, id, changes);

  // The file arrived, though the answer to its upload did not.
  const isUploaded = Object.values(FILE_KINDS).some(({ keyField }) => record[keyField]);
  if (isUploaded) await sql.run('DELETE FROM uploads WHERE recordId = ?', id);
};

const saveChanges = async (sql, workspace, changes) => {
  const jobsToIndex = new Set();
  for (const { table, record } of changes) {
    await saveRecord(sql, table, record);
    if (table === 'jobs' || table === 'notes') jobsToIndex.add(record.jobId ?? record.id);
  }
  if (jobsToIndex.size > 0) await indexJobs(sql, workspace, [...jobsToIndex]);
};

/**
 * Stores the server's `{table, record}` pairs, each job before what is in it, without touching the
 * Outbox. It also takes another worker's job that an admin opens. The user's own jobs must come
 * through a pull only, as a copy fetched beside it may be older than what the device has sent.
 */
export const applyChanges = async (workspace, changes) => {
  const live = changes.filter(({ table, record }) => table in RECORD_SCHEMAS && !record.purged);
  while (live.length > 0) {
    const some = live.splice(0, CHANGES_PER_TRANSACTION);
    await workspace.db.write((sql) => saveChanges(sql, workspace, some));
  }
  for (const { record } of changes) if (record.purged) await wipeJob(workspace, record.id);
};
