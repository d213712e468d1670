import { create } from 'zustand';
import * as credentials from '../services/account/credentials';
import { readProfile } from '../services/account/profile';
import { isOnboarding } from '../services/account/workMode';
import * as session from '../services/session/session';
import { createSerialQueue } from '../utils/serialQueue';

export const useSession = create(() => ({
  isStarted: false,
  /** Why the last user's jobs could not be opened at launch. */
  error: null,
  /** Null when nobody is signed in. */
  workspace: null,
  /** Rises at each sign-in and sign-out, which start the screens afresh at `firstScreen`. */
  navigationKey: 0,
  firstScreen: 'SignIn',
  /** The address of the sign-in, to fill in if it expires. */
  email: '',
  offersNewPassword: false,
}));

// A workspace must have closed before the same one is opened again.
const inTurn = createSerialQueue();

const show = async (workspace, details) => {
  const home = (await workspace?.db.read(isOnboarding)) ? 'WorkMode' : 'Tabs';
  const profile = await workspace?.db.read(readProfile);
  useSession.setState(({ navigationKey }) => ({
    isStarted: true,
    error: null,
    workspace,
    navigationKey: navigationKey + 1,
    firstScreen: workspace ? home : 'SignIn',
    email: profile?.email ?? '',
    offersNewPassword: profile?.hasPassword === false,
    ...details,
  }));
  workspace?.sync.start();
};

export const startSession = () =>
  inTurn(async () => {
    if (!useSession.getState().isStarted) await show(await session.resumeSession());
  }).catch((error) => useSession.setState({ error }));

const enter = (authenticate, options, details) => (input) =>
  inTurn(async () => {
    const current = useSession.getState().workspace;
    await show(
      await session.openSession(() => authenticate(input), { current, ...options }),
      details,
    );
  });

export const signUp = enter(credentials.register, { isNewAccount: true });
export const signIn = enter(credentials.checkPassword);
// Whoever signs in by link has often forgotten their password.
export const signInWithCode = enter(credentials.redeemMagicLink, {}, { offersNewPassword: true });
export const { requestMagicLink } = credentials;

const leave = (end) => () =>
  inTurn(async () => {
    const { workspace } = useSession.getState();
    if (!workspace) return;
    await show(null);
    await end(workspace);
  });

/** The user's jobs stay on the device, out of sight, for their next sign-in. */
export const signOut = leave(session.closeSession);

/** Removes the user's database and files from the device. It asks nothing of the server. */
export const signOutAndErase = leave(session.eraseSession);
