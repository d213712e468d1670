// The large files of completed jobs can leave the phone once the server has them. Thumbnails and
// signatures stay, and the rest is fetched again when the job is opened.
import { fileSize, freeBytes } from '../../device/files';
import { inGroupsOf } from '../../rules/inGroupsOf';
import { AMONG } from '../database/statements';
import { dropFiles, erase } from '../files/erase';
import { fileUri, photoPath, reportPath } from '../files/paths';
import { confirmHeld } from './heldFiles';

const RUNNING_LOW_BYTES = 500e6;
const FILES_AT_ONCE = 500;

const FREEABLE = `fileState = 'ready' AND remoteKey IS NOT NULL
  AND jobId IN (SELECT jobId FROM jobIndex WHERE status = 'completed')`;

const listFreeable = async (workspace) => {
  const [photos, reports] = await workspace.db.read(async (sql) => [
    await sql.all(
      `SELECT 'photo' AS kind, id, jobId, byteSize FROM photos WHERE ${FREEABLE} AND NOT deleted`,
    ),
    await sql.all(`SELECT 'report' AS kind, id, jobId, fileName FROM reports WHERE ${FREEABLE}`),
  ]);
  // 1.0.0 did not record which reports it had fetched, so each is looked for.
  for (const report of reports) {
    report.byteSize = await fileSize(fileUri(workspace, reportPath(report)));
  }
  return [...photos, ...reports.filter(({ byteSize }) => byteSize !== null)];
};

// A photo's print copy goes too, but its size is not recorded. So the true figure is a little more.
const measure = (files) => ({
  jobCount: new Set(files.map(({ jobId }) => jobId)).size,
  bytes: files.reduce((sum, { byteSize }) => sum + byteSize, 0),
});

/** How many jobs would give up at least how many `bytes`. It needs no network. */
export const previewFreeing = async (workspace) => measure(await listFreeable(workspace));

/** Whether to offer it unasked. */
export const isWorthFreeing = async (workspace) =>
  (await freeBytes()) < RUNNING_LOW_BYTES &&
  Boolean(
    await workspace.db.read((sql) => sql.first(`SELECT 1 FROM photos WHERE ${FREEABLE} LIMIT 1`)),
  );

const dropLargeFiles = async (sql, files) => {
  const photos = files.filter(({ kind }) => kind === 'photo');
  const paths = await dropFiles(sql, files);
  await sql.run(
    `UPDATE photos SET hasThumbnail = 1 WHERE id ${AMONG}`,
    photos.map(({ id }) => id),
  );
  const thumbnails = new Set(photos.map((photo) => photoPath(photo, 'small')));
  return paths.filter((path) => !thumbnails.has(path));
};

/** Erases what the server confirms now. Gives what was freed, and the `keptCount` of files that it lacks. */
export const freeUpSpace = async (workspace) => {
  await workspace.sync.run();
  const files = await listFreeable(workspace);
  const freed = [];
  for (const some of inGroupsOf(FILES_AT_ONCE, files)) {
    const held = await confirmHeld(workspace, some);
    const confirmed = some.filter(({ id }) => held.has(id));
    await erase(workspace, (sql) => dropLargeFiles(sql, confirmed));
    freed.push(...confirmed);
  }
  return { ...measure(freed), keptCount: files.length - freed.length };
};
