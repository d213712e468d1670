// The files that a sync takes off the phone. Run these only after a push and a whole pull.
import { dropFiles, dropJob, erase } from '../files/erase';
import { jobFolder } from '../files/paths';
import { confirmHeld } from './heldFiles';

const none = (table, condition) => `NOT EXISTS (SELECT 1 FROM ${table} WHERE ${condition})`;

const ON_PHONE = `fileState = 'ready' AND ${none('uploads', 'recordId = file.id')}`;

// This phone's user deleted it before its upload, and no other phone had sealed it.
const DELETED_HERE = `SELECT 'photo' AS kind, id, jobId FROM photos AS file
  WHERE deleted AND remoteKey IS NULL AND ${ON_PHONE}
    AND ${none('outbox', "tableName = 'photos' AND recordId = file.id")}`;

const DELETED_AND_UPLOADED = `
  SELECT 'photo' AS kind, id, jobId FROM photos AS file
  WHERE deleted AND remoteKey IS NOT NULL AND ${ON_PHONE}
    AND (SELECT ownerId FROM jobs WHERE id = jobId) = ?
  UNION SELECT kind, id, jobId FROM files AS file
  WHERE jobId IN (SELECT id FROM jobs WHERE deleted AND NOT areFilesErased)
    AND remoteKey IS NOT NULL AND ${ON_PHONE}`;

const EMPTIED = `deleted AND NOT areFilesErased
  AND ${none('files', "jobId = jobs.id AND fileState <> 'remote'")}`;

const list = (workspace, ...query) => workspace.db.read((sql) => sql.all(...query));

/** Erases the files of deleted photos and jobs. One that is not uploaded yet goes up first. */
export const eraseDeletedFiles = async (workspace) => {
  const uploaded = [DELETED_AND_UPLOADED, workspace.userId];
  const held = await confirmHeld(workspace, await list(workspace, ...uploaded));
  const isAnyDue =
    held.size > 0 ||
    (await list(workspace, DELETED_HERE)).length > 0 ||
    (await list(workspace, `SELECT 1 FROM jobs WHERE ${EMPTIED} LIMIT 1`)).length > 0;
  if (!isAnyDue) return;
  await erase(workspace, async (sql) => {
    const confirmed = (await sql.all(...uploaded)).filter(({ id }) => held.has(id));
    const paths = await dropFiles(sql, [...confirmed, ...(await sql.all(DELETED_HERE))]);
    // The folder also holds the thumbnails of photos whose space was freed.
    for (const { id } of await sql.all(`SELECT id FROM jobs WHERE ${EMPTIED}`)) {
      await sql.update('jobs', id, { areFilesErased: true });
      await sql.run('UPDATE photos SET hasThumbnail = 0 WHERE jobId = ?', id);
      paths.push(jobFolder(id));
    }
    return paths;
  });
};

// A pull does not show a former company's jobs. Their rows are pushed at every sync instead.
const HANDED_OVER = `SELECT id FROM jobs WHERE isHandingOver
  AND ${none('outbox', 'jobId = jobs.id AND NOT isStored')}
  AND ${none('uploads', 'jobId = jobs.id')}`;

// Deleted photos that are still here go too, because a removed member's deletion is refused.
const FILES_HANDED_OVER = `SELECT * FROM files WHERE jobId IN (${HANDED_OVER}) AND fileState = 'ready'`;

/** Wipes a former company's jobs, each once the server has confirmed all its rows and files. */
export const wipeHandedOver = async (workspace) => {
  if ((await list(workspace, `${HANDED_OVER} LIMIT 1`)).length === 0) return;
  const held = await confirmHeld(workspace, await list(workspace, FILES_HANDED_OVER));
  await erase(workspace, async (sql) => {
    const unconfirmed = (await sql.all(FILES_HANDED_OVER)).filter(({ id }) => !held.has(id));
    const waiting = new Set(unconfirmed.map(({ jobId }) => jobId));
    const paths = [];
    for (const { id } of await sql.all(HANDED_OVER)) {
      if (!waiting.has(id)) paths.push(...(await dropJob(sql, id)));
    }
    return paths;
  });
  // The write-ahead log still holds the rows as they were.
  await workspace.db.eraseOldPages();
};
