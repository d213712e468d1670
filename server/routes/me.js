import { passwordForm, profileForm } from '../../rules/accounts.js';
import { validate } from '../../rules/fields.js';
import { deleteAccount, readUser, rename, setPassword } from '../services/accounts.js';
import { startRemovingFiles } from '../services/media/discards.js';
import { readMemberships } from '../services/orgs.js';
import { withinLimits } from '../services/rateLimits.js';

export const meRoutes = async (app, { context }) => {
  const { db } = context;

  const readMe = async (request) => ({
    user: await readUser(db.system, request.session.userId),
    ...(await request.asUser(readMemberships)),
  });

  app.get('/me', readMe);

  app.patch('/me', async (request) => {
    const { displayName } = validate(profileForm, request.body);
    await request.asUser((sql) => rename(sql, displayName));
    return readMe(request);
  });

  app.put('/me/password', async (request) => {
    const { session } = request;
    const input = validate(passwordForm, request.body);
    await withinLimits(db, 'changePassword', { account: session.userId }, () =>
      setPassword(db, session, input),
    );
    return readMe(request);
  });

  app.delete('/me', async (request) => {
    await request.asUser(deleteAccount);
    await startRemovingFiles(context);
    return {};
  });
};
