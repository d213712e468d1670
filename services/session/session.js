// The secure store remembers whose workspace is open, and their tokens.
import { claimStorage } from '../../device/claimStorage';
import { readSecret, removeSecret, writeSecret } from '../../device/secrets';
import { createSerialQueue } from '../../utils/serialQueue';
import { readProfile, refreshAccount, writeProfile } from '../account/profile';
import { startOnboarding } from '../account/workMode';
import { postAsGuest } from '../http/serverClient';
import { forgetCrewJobs } from '../sync/crewJobs';
import { closeWorkspace, eraseWorkspace, openWorkspace } from '../workspace';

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

/**
 * Signs in with `authenticate()`, one of the calls in credentials.js. `current` is the workspace whose
 * sign-in has expired, if any: it goes on if the user is the same, and is closed if not.
 */
export const openSession = async (authenticate, { current = null, isNewAccount = false } = {}) => {
  // First, so that a single-use code is not spent in a tab that cannot open the jobs.
  await claimStorage();
  const { user, accessToken, refreshToken } = await authenticate();
  await current?.photoQueue.idle();
  const workspace = current?.userId === user.id ? current : await connect(user.id, null);
  try {
    await workspace.db.write(async (sql) => {
      await writeProfile(sql, user);
      if (isNewAccount) await startOnboarding(sql);
    });
    await workspace.server.setTokens({ accessToken, refreshToken });
    // A crew member's first job on a new phone must already belong to the company.
    if (!isNewAccount) await refreshAccount(workspace);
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
