// How evidence leaves the phone. Whoever calls these answers for the rule that the only copy of a
// file goes only because this phone's user deleted it.
import { CHILD_TABLES } from '../../rules/records';
import { FILE_KINDS } from './fileKinds';
import { cameraFilePath, jobFolder } from './paths';
import { discard, removeDiscarded } from './storage';

/** Records that these rows of the `files` view are no longer on the phone, and gives their paths. */
export const dropFiles = async (sql, files) => {
  for (const { kind, id } of files) {
    const thumbnail = kind === 'photo' && { hasThumbnail: false };
    await sql.update(FILE_KINDS[kind].table, id, { fileState: 'remote', ...thumbnail });
    await sql.run('DELETE FROM uploads WHERE recordId = ?', id);
  }
  return files.flatMap((file) => FILE_KINDS[file.kind].allPathsOf(file));
};

/** Removes all that is in a job, and gives the paths of its files. */
export const dropContents = async (sql, jobId) => {
  const captured = await sql.all(
    "SELECT id FROM photos WHERE jobId = ? AND fileState = 'captured'",
    jobId,
  );
  for (const table of [...CHILD_TABLES, 'uploads', 'drafts']) {
    await sql.run(`DELETE FROM ${table} WHERE jobId = ?`, jobId);
  }
  await sql.run('DELETE FROM outbox WHERE jobId = ? AND recordId <> jobId', jobId);
  return [jobFolder(jobId), ...captured.map(cameraFilePath)];
};

export const dropJob = async (sql, jobId) => {
  const paths = await dropContents(sql, jobId);
  await sql.run('DELETE FROM jobs WHERE id = ?', jobId);
  return paths;
};

/**
 * Runs `change(sql)` as one transaction, and gives `{removal}`, the promise of removing the paths
 * that it returns. If that fails or the app is killed, the next launch removes them.
 */
export const startErasing = async (workspace, change) => {
  const paths = await workspace.db.write(async (sql) => {
    const dropped = await change(sql);
    await discard(sql, dropped);
    return dropped;
  });
  // Behind the queue, which may be writing into the same folder.
  const removal = workspace.photoQueue.run(() => removeDiscarded(workspace, paths));
  removal.catch(() => {});
  return { removal };
};

export const erase = async (workspace, change) => (await startErasing(workspace, change)).removal;
