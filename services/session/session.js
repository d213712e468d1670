// The secure store remembers whose workspace is open, and their tokens.
import { claimStorage } from '../../device/claimStorage';
import { createFolder } from '../../device/files';
import { readSecret, removeSecret, writeSecret } from '../../device/secrets';
import { createSerialQueue } from '../../utils/serialQueue';
import { readProfile, saveAccount } from '../account/profile';
import { startOnboarding } from '../account/workMode';
import { postAsGuest } from '../http/serverClient';
import { forgetCrewJobs } from '../sync/crewJobs';
import { noteFirstPullDone } from '../sync/pull';
import { closeWorkspace, eraseWorkspace, openWorkspace } from '../workspace';
import { writeSuccessor } from './earlierAccounts';
import { askAccountLoss, readAccountLoss, writeAccountLoss } from './lostAccount';

const SECRET = 'session';

// In order, so that tokens from a late refresh cannot be written back after a sign-out.
const inOrder = createSerialQueue();
const remember = (saved) => inOrder(() => writeSecret(SECRET, JSON.stringify(saved)));
const forget = () => inOrder(() => removeSecret(SECRET));
// Android's keystore can lose its key. The jobs are still there after signing in again.
const recall = () => readSecret(SECRET).then(JSON.parse, () => null);

// If this fails, the next launch tries again. The user's own jobs must open and close regardless.
const forgetCopies = (workspace) => forgetCrewJobs(workspace).catch(() => {});

const connect = async (userId, tokens) => {
  await claimStorage();
  const onTokens = (next) => remember({ userId, tokens: next });
  const workspace = await openWorkspace(userId, { tokens, onTokens });
  await forgetCopies(workspace);
  // A later sign-in finds this user's jobs by it, photos or none. A full disk must not stop a launch.
  await createFolder(workspace.folderUri).catch(() => {});
  return workspace;
};

const disconnect = async (workspace) => {
  const tokens = workspace.server.close();
  // Offline, the tokens are only forgotten, and lapse on the server in time.
  if (tokens) postAsGuest('/auth/signout', { refreshToken: tokens.refreshToken }).catch(() => {});
  await workspace.sync.stop();
};

/** Signs out. The user's jobs, unsent ones too, stay for their next sign-in. */
export const closeSession = async (workspace) => {
  await Promise.all([disconnect(workspace), forget()]);
  await forgetCopies(workspace);
  await closeWorkspace(workspace);
};

/** Signs out and removes all that the device holds of the user. A launch finishes it after a kill. */
export const eraseSession = async (workspace) => {
  const note = { userId: workspace.userId, tokens: null, isErasing: true };
  await Promise.all([disconnect(workspace), remember(note)]);
  await eraseWorkspace(workspace);
  await forget();
};

/** The last user's workspace, or null. It needs no network. */
export const resumeSession = async () => {
  const saved = await recall();
  if (!saved) return null;
  const workspace = await connect(saved.userId, saved.tokens);
  // iOS keeps the secure store when the app is uninstalled, but not the database.
  const isKnown = await workspace.db.read(readProfile);
  if (isKnown && !saved.isErasing) return workspace;
  await eraseSession(workspace);
  return null;
};

// Whoever had a lost account's jobs open on the screen may move them to the account that follows.
const passOn = async (current, userId) => {
  const loss = await askAccountLoss(current).catch(() => current.db.read(readAccountLoss));
  if (loss) await current.db.write((sql) => writeSuccessor(sql, { userId, isMoving: false }));
};

const release = async (workspace) => {
  await disconnect(workspace);
  await closeWorkspace(workspace);
};

/**
 * Signs in with `authenticate()`, one of the calls in credentials.js. `current` is the workspace that
 * is open, if any: it goes on if the user is the same or the sign-in fails, and is closed if not.
 */
export const openSession = async (authenticate, { current = null, isNewAccount = false } = {}) => {
  // First, so that a single-use code is not spent in a tab that cannot open the jobs.
  await claimStorage();
  const { accessToken, refreshToken, ...account } = await authenticate();
  const userId = account.user.id;
  const replaced = current?.userId === userId ? null : current;
  await current?.photoQueue.idle();
  if (replaced) await passOn(replaced, userId);
  const workspace = current && !replaced ? current : await connect(userId, null);
  try {
    await saveAccount(workspace, account);
    await workspace.db.write(async (sql) => {
      await writeAccountLoss(sql, null);
      await writeSuccessor(sql, null);
      if (isNewAccount) await startOnboarding(sql);
    });
    if (isNewAccount) await noteFirstPullDone(workspace);
    // Last, because from here on a launch opens this user's jobs.
    await workspace.server.setTokens({ accessToken, refreshToken });
  } catch (error) {
    if (workspace !== current) await release(workspace);
    throw error;
  }
  if (replaced) await release(replaced);
  return workspace;
};
