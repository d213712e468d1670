import { newId } from '../../device/crypto';
import { freeBytes, moveFile, removePath } from '../../device/files';
import { Problem } from '../../rules/problems';
import { fileUri, SCRATCH_FOLDER } from './paths';

const NEARLY_FULL_BYTES = 25 * 1024 * 1024;

/**
 * The error to show for a failed save. No library here has a code for a full disk: the camera
 * returns nothing, an encoder half a file. So the cause is read from the space that is left.
 */
export const explainFullDisk = async (error, problemCode = 'noRoom') => {
  const isRefusal =
    error instanceof Problem && !['badShot', 'photoUnreadable'].includes(error.code);
  if (isRefusal || (await freeBytes()) >= NEARLY_FULL_BYTES) return error;
  return new Problem(problemCode, {}, { cause: error });
};

/** Runs `task` with the URI of a file to write, and removes whatever it leaves there. */
export const withScratchFile = async (workspace, task) => {
  const uri = fileUri(workspace, `${SCRATCH_FOLDER}/${newId()}`);
  try {
    return await task(uri);
  } finally {
    await removePath(uri);
  }
};

/** Lists paths for removal, in the transaction that ends their record. */
export const discard = async (sql, paths) => {
  for (const path of paths) await sql.run('INSERT OR IGNORE INTO discards VALUES (?)', path);
};

const unlist = async (sql, paths) => {
  for (const path of paths) await sql.run('DELETE FROM discards WHERE path = ?', path);
};

export const removeDiscarded = async (workspace, paths) => {
  for (const path of paths) await removePath(fileUri(workspace, path));
  // If this fails, as on a full disk, the next launch only looks for the files once more.
  await workspace.db.write((sql) => unlist(sql, paths)).catch(() => {});
};

/**
 * Moves a finished file to `path` and records it with `record(sql)`: both happen or neither, even
 * if the app is killed in between. `ownPath` is the folder to remove, if the file has its own.
 */
export const adoptFile = async (workspace, { fromUri, path, ownPath = path }, record) => {
  await workspace.db.write((sql) => discard(sql, [ownPath]));
  try {
    await moveFile(fromUri, fileUri(workspace, path));
    return await workspace.db.write(async (sql) => {
      await unlist(sql, [ownPath]);
      return record(sql);
    });
  } catch (error) {
    await removeDiscarded(workspace, [ownPath]);
    throw error;
  }
};
