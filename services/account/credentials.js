// Each way in gives the server's `{user, accessToken, refreshToken}`.
import { magicLinkForm, redeemLinkForm, signInForm, signUpForm } from '../../rules/accounts';
import { validate } from '../../rules/fields';
import { postAsGuest } from '../http/serverClient';

const submit = (path, form) => async (input) => postAsGuest(path, validate(form, input));

export const register = submit('/auth/signup', signUpForm);
export const checkPassword = submit('/auth/signin', signInForm);
export const redeemMagicLink = submit('/auth/magic-link/redeem', redeemLinkForm);

export const requestMagicLink = submit('/auth/magic-link', magicLinkForm);
