import { clearPictureCache, documentsUri, joinUri, removePath } from '../device/files';
import { deleteSqlite } from '../device/sqlite';
import { openDatabase } from './database/openDatabase';
import { removeLeftovers } from './files/removeLeftovers';
import { createPhotoQueue } from './photos/photoQueue';

const databaseName = (userId) => `${userId}.db`;

/**
 * One user's database, folder and photo queue. Every service takes the workspace as its first
 * argument, so work still under way at a sign-out can never land in the next user's data.
 */
export const openWorkspace = async (userId) => {
  const workspace = {
    userId,
    folderUri: joinUri(documentsUri(), `users/${userId}`),
    db: await openDatabase(databaseName(userId)),
  };
  workspace.photoQueue = createPhotoQueue(workspace);

  const unprocessed = await workspace.db.read((sql) =>
    sql.all("SELECT * FROM photos WHERE fileState = 'captured' AND NOT deleted ORDER BY position"),
  );
  await removeLeftovers(workspace, unprocessed);
  unprocessed.forEach(workspace.photoQueue.add);
  return workspace;
};

export const closeWorkspace = async (workspace) => {
  await workspace.photoQueue.idle();
  await workspace.db.close();
};

export const eraseWorkspace = async (workspace) => {
  await closeWorkspace(workspace);
  await removePath(workspace.folderUri);
  await clearPictureCache();
  await deleteSqlite(databaseName(workspace.userId));
};
