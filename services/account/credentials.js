// Each way in gives the server's `{user, membership, removedOrgIds, accessToken, refreshToken}`.
import { newId } from '../../device/crypto';
import { magicLinkForm, redeemLinkForm, signInForm, signUpForm } from '../../rules/accounts';
import { validate } from '../../rules/fields';
import { postAsGuest } from '../http/serverClient';

const submit = (path, form) => async (input) => postAsGuest(path, validate(form, input));

export const register = submit('/auth/signup', signUpForm);
export const checkPassword = submit('/auth/signin', signInForm);
export const requestMagicLink = submit('/auth/magic-link', magicLinkForm);

// Kept until a code is accepted, so that the server takes the code again if its answer was lost.
let attemptId = null;

/** Through a `current` workspace that is signed in, an account's first link keeps its password. */
export const redeemMagicLink = async (input, current) => {
  const post = current?.server.isSignedIn() ? current.server.post : postAsGuest;
  attemptId ??= newId();
  const body = { ...validate(redeemLinkForm, input), attemptId };
  const signedIn = await post('/auth/magic-link/redeem', body);
  attemptId = null;
  return signedIn;
};
