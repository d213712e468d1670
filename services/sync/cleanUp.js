// Another phone can outrank a deletion: by editing the job later, or by completing it first. So a
// file that exists nowhere else stays until the server has confirmed the deletion.
import { allPhotoPaths, cameraFilePath, jobFolder } from '../files/paths';
import { discard, removeDiscarded } from '../files/storage';

const none = (table, condition) => `NOT EXISTS (SELECT 1 FROM ${table} WHERE ${condition})`;

const JOB_FILES_SENT = `${none('uploads', 'jobId = jobs.id')}
  AND ${none('photos', "jobId = jobs.id AND fileState = 'captured'")}`;
const JOB_ROW_SENT = none('outbox', "tableName = 'jobs' AND recordId = jobs.id");
const PHOTO_FILE_SENT = none('uploads', 'recordId = photos.id');
const PHOTO_ROW_SENT = none('outbox', "tableName = 'photos' AND recordId = photos.id");
const HANDED_OVER = `isWithheld AND ${JOB_FILES_SENT} AND ${none('outbox', 'jobId = jobs.id')}`;

/** Runs `release(sql, row)`, which gives the paths to remove, on each row that meets `condition`. */
const sweep = async (workspace, table, condition, release, ...values) => {
  const select = `SELECT * FROM ${table} WHERE ${condition}`;
  for (const { id } of await workspace.db.read((sql) => sql.all(select, ...values))) {
    const paths = await workspace.db.write(async (sql) => {
      const row = await sql.first(`${select} AND id = ?`, ...values, id);
      const released = row ? await release(sql, row) : [];
      await discard(sql, released);
      return released;
    });
    // Behind the queue, which may be writing into the same folder.
    await workspace.photoQueue.run(() => removeDiscarded(workspace, paths));
  }
};

const dropJobFiles = async (sql, { id }) => {
  const captured = await sql.all(
    "SELECT id FROM photos WHERE jobId = ? AND fileState = 'captured'",
    id,
  );
  for (const photo of captured) {
    await sql.run('DELETE FROM photos WHERE id = ?', photo.id);
    await sql.run("DELETE FROM outbox WHERE tableName = 'photos' AND recordId = ?", photo.id);
  }
  await sql.run('DELETE FROM uploads WHERE jobId = ?', id);
  return [jobFolder(id), ...captured.map(cameraFilePath)];
};

const freeJob = async (sql, job) => {
  const paths = await dropJobFiles(sql, job);
  await sql.update('jobs', job.id, { isFreed: true });
  for (const table of ['photos', 'outcomes']) {
    await sql.run(`UPDATE ${table} SET fileState = 'remote' WHERE jobId = ?`, job.id);
  }
  return paths;
};

const freePhoto = async (sql, photo) => {
  await sql.update('photos', photo.id, { fileState: 'remote' });
  await sql.run('DELETE FROM uploads WHERE recordId = ?', photo.id);
  return allPhotoPaths(photo);
};

const eraseJob = async (sql, job) => {
  const paths = await dropJobFiles(sql, job);
  await sql.run('DELETE FROM jobs WHERE id = ?', job.id);
  return paths;
};

/** Removes every trace of a job from the device. */
export const wipeJob = (workspace, jobId) => sweep(workspace, 'jobs', 'id = ?', eraseJob, jobId);

const freeDeleted = async (workspace, jobIsSafe, photoIsSafe) => {
  await sweep(workspace, 'jobs', `deleted AND NOT isFreed AND ${jobIsSafe}`, freeJob);
  await sweep(workspace, 'photos', `deleted AND fileState = 'ready' AND ${photoIsSafe}`, freePhoto);
};

/** Frees the deleted jobs and photos whose files the server has. It needs no network. */
export const freeUploadedDeletions = (workspace) =>
  freeDeleted(workspace, JOB_FILES_SENT, PHOTO_FILE_SENT);

/** Only after a push and a whole pull, when a row that is not in the Outbox is as the server has it. */
export const freeConfirmedDeletions = (workspace) =>
  freeDeleted(workspace, JOB_ROW_SENT, PHOTO_ROW_SENT);

/** Wipes a former company's jobs, each as soon as the server has all its rows and files. */
export const wipeHandedOver = async (workspace) => {
  const { db } = workspace;
  if (!(await db.read((sql) => sql.first(`SELECT 1 FROM jobs WHERE ${HANDED_OVER}`)))) return;
  await sweep(workspace, 'jobs', HANDED_OVER, eraseJob);
  // The write-ahead log still holds the rows as they were.
  await db.read((sql) => sql.all('PRAGMA wal_checkpoint(TRUNCATE)'));
};
