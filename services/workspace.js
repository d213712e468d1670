import { clearPictureCache, documentsUri, joinUri, listNames, removePath } from '../device/files';
import { deleteSqlite } from '../device/sqlite';
import { openDrafts } from './database/drafts';
import { openDatabase } from './database/openDatabase';
import { removeLeftovers } from './files/removeLeftovers';
import { createServerClient } from './http/serverClient';
import { renewStaleIndex } from './jobs/jobIndex';
import { createPhotoQueue } from './photos/photoQueue';
import { createSyncEngine } from './sync/engine';

const databaseName = (userId) => `${userId}.db`;
const usersUri = () => joinUri(documentsUri(), 'users');

/** The users who have a folder on the device. */
export const listUserIds = () => listNames(usersUri());

/** A user's database and folder alone. Opening them starts nothing. */
export const openUserData = async (userId) => ({
  userId,
  folderUri: joinUri(usersUri(), userId),
  db: await openDatabase(databaseName(userId)),
});

/** The folder goes last, so that `listUserIds` still finds what a kill has left. */
export const eraseUserData = async (userId) => {
  await deleteSqlite(databaseName(userId));
  await removePath(joinUri(usersUri(), userId));
};

/**
 * One user's database, folder, photo queue, server client and sync. A service is given the
 * workspace, so work still under way at a sign-out can never land in the next user's data.
 * `onTokens` gets each new pair of tokens, and null once the sign-in has expired.
 */
export const openWorkspace = async (userId, { tokens = null, onTokens } = {}) => {
  const workspace = {
    ...(await openUserData(userId)),
    server: createServerClient(tokens, (next) => {
      workspace.sync.status.setState({ isSignInExpired: next === null });
      return onTokens?.(next);
    }),
  };
  workspace.drafts = await openDrafts(workspace.db);
  workspace.photoQueue = createPhotoQueue(workspace);
  workspace.sync = await createSyncEngine(workspace);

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
  await clearPictureCache();
  await eraseUserData(workspace.userId);
};
