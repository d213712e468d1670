import { clearPictureCache, documentsUri, joinUri, removePath } from '../device/files';
import { deleteSqlite } from '../device/sqlite';
import { openDatabase } from './database/openDatabase';
import { removeLeftovers } from './files/removeLeftovers';
import { createServerClient } from './http/serverClient';
import { renewStaleIndex } from './jobs/jobIndex';
import { createPhotoQueue } from './photos/photoQueue';
import { createSyncEngine } from './sync/engine';

const databaseName = (userId) => `${userId}.db`;

/**
 * One user's database, folder, photo queue, server client and sync. A service is given the
 * workspace, so work still under way at a sign-out can never land in the next user's data.
 * `onTokens` gets each new pair of tokens, and null once the sign-in has expired.
 */
export const openWorkspace = async (userId, { tokens = null, onTokens } = {}) => {
  const workspace = {
    userId,
    folderUri: joinUri(documentsUri(), `users/${userId}`),
    db: await openDatabase(databaseName(userId)),
    server: createServerClient(tokens, (next) => {
      workspace.sync.status.setState({ isSignInExpired: next === null });
      return onTokens?.(next);
    }),
  };
  workspace.photoQueue = createPhotoQueue(workspace);
  workspace.sync = createSyncEngine(workspace);

  await renewStaleIndex(workspace);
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
