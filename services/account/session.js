// A session is a workspace with its `server` and its `sync`. The secure store remembers whose it is.
import { claimStorage } from '../../device/claimStorage';
import { readSecret, removeSecret, writeSecret } from '../../device/secrets';
import { createSerialQueue } from '../../utils/serialQueue';
import { forgetCrewJobs } from '../company/crewJobs';
import { readSetting, writeSetting } from '../settings';
import { createSyncEngine } from '../sync/engine';
import { closeWorkspace, eraseWorkspace, openWorkspace } from '../workspace';
import { saveAccount, writeProfile } from './profile';
import { createServerClient, postAsGuest } from './serverClient';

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
  const workspace = await openWorkspace(userId);
  await forgetCopies(workspace);
  workspace.server = createServerClient(tokens, (next) => {
    workspace.sync.status.setState({ isSignInExpired: next === null });
    return remember({ userId, tokens: next });
  });
  workspace.sync = createSyncEngine(workspace);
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
  const isKnown = await workspace.db.read((sql) => readSetting(sql, 'profile'));
  if (isKnown && !saved.isErasing) return workspace;
  await eraseSession(workspace);
  return null;
};

/**
 * Signs in with `admit()`, one of the calls in credentials.js. `current` is the workspace whose
 * sign-in has expired, if any: it goes on if the user is the same, and is closed if not.
 */
export const openSession = async (admit, { current = null, isNewAccount = false } = {}) => {
  // First, so that a single-use code is not spent in a tab that cannot open the jobs.
  await claimStorage();
  const { user, accessToken, refreshToken } = await admit();
  await current?.photoQueue.idle();
  const workspace = current?.userId === user.id ? current : await connect(user.id, null);
  try {
    await workspace.db.write(async (sql) => {
      await writeProfile(sql, user);
      if (isNewAccount) await writeSetting(sql, 'isOnboarding', true);
    });
    await workspace.server.setTokens({ accessToken, refreshToken });
    // A crew member's first job on a new phone must already belong to the company.
    if (!isNewAccount) await saveAccount(workspace, await workspace.server.get('/me'));
  } catch (error) {
    await (workspace === current ? current.server.setTokens(null) : closeSession(workspace));
    throw error;
  }
  if (current && current !== workspace) {
    await disconnect(current);
    await closeWorkspace(current);
  }
  return workspace;
};
