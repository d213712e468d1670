import { sha256Hex } from '../../device/crypto';
import { fileSize, freeBytes, moveFile, readBytes } from '../../device/files';
import { Problem } from '../../rules/problems';
import { FILE_KINDS } from '../files/fileKinds';
import { fileUri } from '../files/paths';
import { explainFullDisk, withScratchFile } from '../files/storage';
import { writeCopies } from '../photos/copies';

// These concern one file, so the job's others are still fetched.
const FAULTS_OF_ONE_FILE = ['notUploadedYet', 'fileNotFound', 'downloadDamaged', 'photoUnreadable'];

/** The record as it now is, if its file is wanted and not on the device. */
const findMissing = async (workspace, kind, id) => {
  const { table, pathOf } = FILE_KINDS[kind];
  const record = await workspace.db.read(async (sql) => {
    const row = await sql.find(table, id);
    const job = row && (await sql.find('jobs', row.jobId));
    return row && !row.deleted && !job.deleted && !job.isHandingOver ? row : null;
  });
  if (!record) return null;
  if (record.fileState === 'remote') return record;
  // 1.0.0 did not record which reports it had fetched.
  if (kind !== 'report') return null;
  return (await fileSize(fileUri(workspace, pathOf(record)))) === null ? record : null;
};

const isIntact = async (uri, { byteSize, sha256 }) =>
  (!byteSize || (await fileSize(uri)) === byteSize) &&
  (!sha256 || (await sha256Hex(await readBytes(uri))) === sha256);

// In the photo queue, like every removal, so no file lands in a folder that has just been wiped.
const keep = async (workspace, kind, record, uri) => {
  const { table, pathOf } = FILE_KINDS[kind];
  if (!(await findMissing(workspace, kind, record.id))) return;
  if (kind === 'photo') {
    await writeCopies(workspace, record, uri, ['print', 'small']).catch((cause) => {
      throw new Problem('photoUnreadable', {}, { cause });
    });
  }
  await moveFile(uri, fileUri(workspace, pathOf(record)));
  await workspace.db.write(async (sql) => {
    await sql.update(table, record.id, { fileState: 'ready' });
    await sql.update('jobs', record.jobId, { areFilesErased: false });
  });
};

const download = async (workspace, kind, id) => {
  const record = await findMissing(workspace, kind, id);
  if (!record) return;
  const key = record[FILE_KINDS[kind].keyField];
  if (!key) throw new Problem('notUploadedYet');
  if ((await freeBytes()) <= (record.byteSize ?? 0)) throw new Problem('noRoom');
  await withScratchFile(workspace, async (uri) => {
    await workspace.server.download(`/media/${key}`, uri);
    if (!(await isIntact(uri, record))) throw new Problem('downloadDamaged');
    await workspace.photoQueue.run(() => keep(workspace, kind, record, uri));
  }).catch(async (error) => {
    // A download gives no body with its status, and only our server's code says that a file is gone.
    if (error.status === 404) await workspace.server.get(`/media/${key}`);
    throw await explainFullDisk(error);
  });
};

const underWay = new Map();

const downloadOnce = (workspace, kind, id) => {
  const key = `${workspace.folderUri} ${id}`;
  if (!underWay.has(key)) {
    const finish = () => underWay.delete(key);
    underWay.set(key, download(workspace, kind, id).finally(finish));
  }
  return underWay.get(key);
};

/** Fetches a job's missing signatures and photos. It keeps all that it can get before it rejects. */
export const downloadJobFiles = async (workspace, jobId) => {
  const missing = await workspace.db.read((sql) =>
    sql.all(
      `SELECT 'signature' AS kind, id, position FROM outcomes
       WHERE jobId = ? AND type = 'signed' AND fileState = 'remote'
       UNION ALL SELECT 'photo', id, position FROM photos
       WHERE jobId = ? AND NOT deleted AND fileState = 'remote'
         AND (remoteKey IS NOT NULL OR reopenCountAtDeletion IS NULL)
       ORDER BY kind DESC, position`,
      jobId,
      jobId,
    ),
  );
  let failure = null;
  for (const { kind, id } of missing) {
    try {
      await downloadOnce(workspace, kind, id);
    } catch (error) {
      if (!FAULTS_OF_ONE_FILE.includes(error.code)) throw error;
      failure ??= error;
    }
  }
  if (failure) throw failure;
};

export const downloadReportFile = (workspace, report) =>
  downloadOnce(workspace, 'report', report.id);
