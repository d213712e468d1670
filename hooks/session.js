import { create } from 'zustand';
import * as credentials from '../services/account/credentials';
import { readProfile } from '../services/account/profile';
import { isOnboarding } from '../services/account/workMode';
import { watchAccount } from '../services/session/lostAccount';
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
  /** The address of the deleted account whose data the phone has just erased. */
  deletedEmail: null,
}));

// A workspace must have closed before the same one is opened again.
const inTurn = createSerialQueue();

let unwatchAccount = null;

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
    deletedEmail: null,
    ...details,
  }));
  workspace?.sync.start();
  unwatchAccount?.();
  unwatchAccount = workspace && watchAccount(workspace, () => eraseDeletedAccount(workspace));
};

export const startSession = () =>
  inTurn(async () => {
    if (!useSession.getState().isStarted) await show(await session.resumeSession());
  }).catch((error) => useSession.setState({ error }));

const enter = (authenticate, options, details) => (input) =>
  inTurn(async () => {
    const current = useSession.getState().workspace;
    await show(
      await session.openSession(() => authenticate(input, current), { current, ...options }),
      details,
    );
  });

export const signUp = enter(credentials.register, { isNewAccount: true });
export const signIn = enter(credentials.checkPassword);
// Whoever signs in by link has often forgotten their password.
export const signInWithCode = enter(credentials.redeemMagicLink, {}, { offersNewPassword: true });
export const { requestMagicLink } = credentials;

/** Calls a service with the open workspace, if there is one, while nobody signs in or out. */
export const betweenSignIns = (service) =>
  inTurn(async () => {
    const { workspace } = useSession.getState();
    return workspace && service(workspace);
  });

const leave = (end) => () =>
  betweenSignIns(async (workspace) => {
    await show(null);
    await end(workspace);
  });

/** The user's jobs stay on the device, out of sight, for their next sign-in. */
export const signOut = leave(session.closeSession);

/** Removes the user's database and files from the device. It asks nothing of the server. */
export const signOutAndErase = leave(session.eraseSession);

/** The same once the server has said that the account is deleted, which Sign in then says too. */
export const eraseDeletedAccount = (deleted) =>
  betweenSignIns(async (workspace) => {
    if (workspace !== deleted) return;
    const { email } = useSession.getState();
    await show(null);
    await session.eraseSession(workspace);
    useSession.setState({ deletedEmail: email });
  });
