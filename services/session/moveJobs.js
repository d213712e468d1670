// Each step can be repeated, and the earlier account keeps its rows until the end. So a move that
// was killed is finished by running it again.
import { fileSize, moveFile } from '../../device/files';
import { mergeRecord } from '../../rules/conflicts';
import { RECORD_SCHEMAS } from '../../rules/records';
import { readJobRows } from '../database/jobRows';
import { queueUpload, queueWholeJobs } from '../database/outbox';
import { AMONG } from '../database/statements';
import { FILE_KINDS } from '../files/fileKinds';
import { fileUri } from '../files/paths';
import { indexJobs } from '../jobs/jobIndex';

const JOBS_AT_ONCE = 50;

const asUnsent = (workspace, table, row) => {
  if (table === 'jobs')
    return { ...row, ownerId: workspace.userId, orgId: null, isHandingOver: false };
  const kind = Object.values(FILE_KINDS).find((each) => each.table === table);
  if (!kind) return row;
  // A file counts as here only once it has been moved. A shot that is not processed stays so.
  const fileState = row.fileState === 'captured' ? 'captured' : 'remote';
  return { ...row, [kind.keyField]: null, fileState };
};

// The user's other phone may have moved the same jobs already.
const copyRows = async (sql, workspace, jobIds, rowsOf) => {
  for (const table of Object.keys(RECORD_SCHEMAS)) {
    const moved = rowsOf(table).map((row) => asUnsent(workspace, table, row));
    if (moved.length === 0) continue;
    const ids = moved.map(({ id }) => id);
    const found = await sql.all(`SELECT * FROM ${table} WHERE id ${AMONG}`, ids);
    const kept = new Map(found.map((row) => [row.id, row]));
    const rows = moved.map((row) =>
      kept.has(row.id) ? mergeRecord(table, kept.get(row.id), row) : row,
    );
    await sql.saveAll(table, Object.keys(moved[0]), rows);
  }
  await queueWholeJobs(sql, `id ${AMONG}`, jobIds);
  await indexJobs(sql, workspace, jobIds);
};

// Of a photo whose space was freed, the thumbnail may now be all that is left anywhere.
const isOnPhone = ({ fileState, hasThumbnail }) => fileState !== 'remote' || hasThumbnail;

/** Gives whether the record's file is now in the workspace. */
const moveFilesOf = async (earlier, workspace, { kind, record }) => {
  const { pathOf, allPathsOf } = FILE_KINDS[kind];
  for (const path of kind === 'photo' ? allPathsOf(record) : [pathOf(record)]) {
    const fromUri = fileUri(earlier, path);
    if ((await fileSize(fromUri)) !== null) await moveFile(fromUri, fileUri(workspace, path));
  }
  return (await fileSize(fileUri(workspace, pathOf(record)))) !== null;
};

const noteArrival = async (sql, { kind, record }) => {
  const { table, keyField } = FILE_KINDS[kind];
  const row = await sql.find(table, record.id);
  if (row?.fileState !== 'remote') return;
  await sql.update(table, row.id, { fileState: 'ready' });
  if (!row[keyField] && !row.deleted) await queueUpload(sql, kind, row);
};

const moveSome = async (earlier, workspace, jobIds) => {
  const jobs = await earlier.db.read((sql) => readJobRows(sql, jobIds));
  const rowsOf = (table) => jobs.flatMap((rows) => (table === 'jobs' ? rows.job : rows[table]));
  await workspace.db.write((sql) => copyRows(sql, workspace, jobIds, rowsOf));

  const arrived = [];
  for (const [kind, { table }] of Object.entries(FILE_KINDS)) {
    for (const record of rowsOf(table).filter(isOnPhone)) {
      if (await moveFilesOf(earlier, workspace, { kind, record })) arrived.push({ kind, record });
      if (record.fileState === 'captured') workspace.photoQueue.add(record);
    }
  }
  await workspace.db.write(async (sql) => {
    for (const file of arrived) await noteArrival(sql, file);
  });
};

/** Makes every job of an earlier account, hidden ones too, a personal and unsent job of this one. */
export const moveJobs = async (earlier, workspace) => {
  const jobs = await earlier.db.read((sql) =>
    sql.all('SELECT id FROM jobs WHERE ownerId = ?', earlier.userId),
  );
  const jobIds = jobs.map(({ id }) => id);
  while (jobIds.length > 0) await moveSome(earlier, workspace, jobIds.splice(0, JOBS_AT_ONCE));
};
