import { clearPictureCache, listNames, removePath } from '../../device/files';
import { CAMERA_FOLDER, cameraFilePath, fileUri, SCRATCH_FOLDER } from './paths';
import { removeDiscarded } from './storage';

/** Removes what a kill left behind. It never walks the jobs' folders, so launch stays quick. */
export const removeLeftovers = async (workspace, unprocessedPhotos) => {
  await clearPictureCache();
  await removePath(fileUri(workspace, SCRATCH_FOLDER));

  const owned = new Set(unprocessedPhotos.map(cameraFilePath));
  for (const name of await listNames(fileUri(workspace, CAMERA_FOLDER))) {
    const path = `${CAMERA_FOLDER}/${name}`;
    if (!owned.has(path)) await removePath(fileUri(workspace, path));
  }

  const discards = await workspace.db.read((sql) => sql.all('SELECT path FROM discards'));
  const paths = discards.map(({ path }) => path);
  if (paths.length > 0) await removeDiscarded(workspace, paths);
};
