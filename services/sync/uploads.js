import { fileSize } from '../../device/files';
import { Problem } from '../../rules/problems';
import { awaitPull } from '../database/outbox';
import { FILE_KINDS } from '../files/fileKinds';
import { fileUri } from '../files/paths';
import { isRefusal, requireAnswer } from '../http/answers';
import { delayAfter, LONGEST_DELAY_MS } from './backoff';

// A file follows its record, which the server takes only after its job.
const SENDABLE = `NOT rejected AND NOT EXISTS
  (SELECT 1 FROM outbox WHERE jobId = uploads.jobId AND recordId = uploads.recordId AND NOT isStored)`;

/** How long until a file's turn comes, or null if none is waiting for one. */
export const msUntilNextUpload = async (sql) => {
  const { at } = await sql.first(`SELECT min(retryAtMs) AS at FROM uploads WHERE ${SENDABLE}`);
  return at === null ? null : at - Date.now();
};

export const endBackoff = (sql) => sql.run('UPDATE uploads SET retryAtMs = 0 WHERE retryAtMs');

// A turn further off than the longest delay means that the clock has been set back.
const listDue = (sql) =>
  sql.all(
    `SELECT recordId FROM uploads WHERE ${SENDABLE} AND retryAtMs NOT BETWEEN ? AND ?
     ORDER BY attempts, rowid`,
    Date.now() + 1,
    Date.now() + LONGEST_DELAY_MS,
  );

const send = async (workspace, { kind, recordId }) => {
  const { table, keyField, pathOf } = FILE_KINDS[kind];
  const record = await workspace.db.read((sql) => sql.find(table, recordId));
  const uri = fileUri(workspace, pathOf(record));
  if ((await fileSize(uri)) === null) throw new Problem('fileGone');
  const { remoteKey } = await workspace.server.upload(uri, { kind, recordId });
  requireAnswer(remoteKey);
  await workspace.db.write(async (sql) => {
    await sql.update(table, recordId, { [keyField]: remoteKey });
    await sql.run('DELETE FROM uploads WHERE recordId = ?', recordId);
    await awaitPull(sql, table, recordId);
  });
};

const recordFailure = (sql, { recordId, attempts }, error) =>
  sql.run(
    `UPDATE uploads SET attempts = ?, retryAtMs = ?, lastError = ?, rejected = ?, isOverQuota = ?
     WHERE recordId = ?`,
    attempts + 1,
    Date.now() + delayAfter(attempts + 1),
    error.message,
    // A server that has just lost the record gets it again at the next sync.
    (isRefusal(error) && error.code !== 'recordNotFound') || error.code === 'fileGone',
    error.code === 'quotaFull',
    recordId,
  );

const failsEveryFile = ({ code, status }) =>
  ['offline', 'serverSilent', 'badAnswer'].includes(code) || status === 429;

/**
 * Uploads the files whose turn has come, one at a time, and gives the last `failure` or null.
 * It stops early once `shouldYield()`, so new rows do not wait behind a hundred photos.
 */
export const uploadFiles = async (workspace, shouldYield) => {
  const result = { sentCount: 0, failure: null };
  for (const { recordId } of await workspace.db.read(listDue)) {
    // The photo may have been deleted while the ones before it were going up.
    const upload = await workspace.db.read((sql) =>
      sql.first(`SELECT * FROM uploads WHERE recordId = ? AND ${SENDABLE}`, recordId),
    );
    if (!upload) continue;
    try {
      await send(workspace, upload);
      result.sentCount += 1;
    } catch (error) {
      if (!workspace.server.isSignedIn()) throw error;
      await workspace.db.write((sql) => recordFailure(sql, upload, error));
      result.failure = error;
      if (failsEveryFile(error)) break;
    }
    if (shouldYield()) break;
  }
  return result;
};
