import { authenticate } from '../services/sessions.js';

export const bearerToken = (request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/**
 * Closes every route of `scope` to strangers, before their body is read. A request gains `session`,
 * and `asUser(work)`, a transaction under that user's row rules.
 */
export const requireSignIn = (scope, db) => {
  scope.decorateRequest('session', null);
  scope.decorateRequest('asUser', function (work) {
    return db.asUser(this.session.userId, work);
  });
  scope.addHook('onRequest', async (request) => {
    request.session = await authenticate(db, bearerToken(request));
  });
};
