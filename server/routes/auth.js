import { z } from 'zod';
import { magicLinkForm, redeemLinkForm, signInForm, signUpForm } from '../../rules/accounts.js';
import { validate } from '../../rules/fields.js';
import { bearerToken } from '../http/signedIn.js';
import { signIn, signUp } from '../services/accounts.js';
import { redeemMagicLink, sendMagicLink } from '../services/magicLinks.js';
import { withinLimits } from '../services/rateLimits.js';
import { endSession, refreshSession } from '../services/sessions.js';

const refreshBody = z.object({ refreshToken: z.string() });

export const authRoutes = async (app, { context }) => {
  const { db } = context;

  const limited = (action, form, attempt) => (request) => {
    const input = validate(form, request.body);
    const caller = { address: request.ip, account: input.email };
    return withinLimits(db, action, caller, () => attempt(input));
  };

  app.post(
    '/auth/signup',
    limited('signUp', signUpForm, (input) => signUp(db, input)),
  );

  app.post(
    '/auth/signin',
    limited('signIn', signInForm, (input) => signIn(db, input)),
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
    limited('redeemLink', redeemLinkForm, (input) => redeemMagicLink(db, input)),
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
