import { z } from 'zod';
import { magicLinkForm, redeemLinkForm, signInForm, signUpForm } from '../../rules/accounts.js';
import { id, validate } from '../../rules/fields.js';
import { Problem } from '../../rules/problems.js';
import { bearerToken } from '../http/signedIn.js';
import { readAccountState, signIn, signUp } from '../services/accounts.js';
import { redeemMagicLink, sendMagicLink } from '../services/magicLinks.js';
import { readMemberships } from '../services/orgs.js';
import { withinLimits } from '../services/rateLimits.js';
import { authenticate, endSession, refreshSession } from '../services/sessions.js';

const refreshBody = z.object({ refreshToken: z.string() });
const redeemBody = redeemLinkForm.extend({ attemptId: id.optional() });
const accountBody = z.object({ userId: id });

export const authRoutes = async (app, { context }) => {
  const { db } = context;

  const limited = (action, form, attempt) => (request) => {
    const input = validate(form, request.body);
    const caller = { address: request.ip, account: input.email };
    return withinLimits(db, action, caller, () => attempt(input, request));
  };

  // The company comes in the same answer, so a phone needs no second call to be signed in.
  const signingIn = (action, form, attempt) => async (request) => {
    const signedIn = await limited(action, form, attempt)(request);
    return { ...signedIn, ...(await db.asUser(signedIn.user.id, readMemberships)) };
  };

  app.post(
    '/auth/signup',
    signingIn('signUp', signUpForm, (input) => {
      if (!context.config.isSignUpOpen) throw new Problem('signUpClosed');
      return signUp(db, input);
    }),
  );

  app.post(
    '/auth/signin',
    signingIn('signIn', signInForm, (input) => signIn(db, input)),
  );

  app.post(
    '/auth/magic-link',
    limited('sendLink', magicLinkForm, async ({ email }) => {
      // Never the request's Host header, which its sender chooses.
      await sendMagicLink(context, email, context.config.publicUrl ?? app.listeningOrigin);
      return {};
    }),
  );

  app.post(
    '/auth/magic-link/redeem',
    signingIn('redeemLink', redeemBody, async (input, request) => {
      const token = bearerToken(request);
      return redeemMagicLink(db, input, token ? await authenticate(db, token) : null);
    }),
  );

  app.post('/auth/account-state', (request) =>
    readAccountState(db, validate(accountBody, request.body).userId),
  );

  app.post('/auth/refresh', (request) =>
    refreshSession(db, validate(refreshBody, request.body).refreshToken),
  );

  app.post('/auth/signout', async (request) => {
    const { refreshToken = '' } = validate(refreshBody.partial(), request.body ?? {});
    await endSession(db, [bearerToken(request), refreshToken]);
    return {};
  });
};
