import { z } from 'zod';
import { id, list, moment, unlessBlank, validate } from '../../rules/fields.js';
import { LIMITS } from '../../rules/limits.js';
import { limitAtOnce } from '../http/limitAtOnce.js';
import { pull } from '../services/sync/pull.js';
import { push } from '../services/sync/push.js';

// Room for a full push of the longest notes in any script.
const PUSH_BYTES = 16 * 2 ** 20;

// Items are checked one by one, so that a bad one does not hold up the others.
const pushBody = z.object({ items: list(z.unknown(), LIMITS.pushItems) });

// PostgreSQL reads fewer years and offsets than the format allows.
const changeTime = moment.pipe(z.string().regex(/^[12].*(Z|[+-](0\d|1[0-4]):\d\d)$/));
const pullQuery = z.object({
  since: unlessBlank(changeTime),
  checkpoint: unlessBlank(id),
  limit: unlessBlank(z.coerce.number().int().min(1).max(LIMITS.pullItems)),
});

export const syncRoutes = async (app, { context }) => {
  app.post('/sync/push', { bodyLimit: PUSH_BYTES, onRequest: limitAtOnce() }, (request) => {
    const { items } = validate(pushBody, request.body);
    const caller = { userId: request.session.userId, receiptFor: context.db.receiptFor };
    return request.asUser((sql) => push(sql, caller, items));
  });

  app.get('/sync/pull', (request) => {
    const position = validate(pullQuery, request.query);
    return request.asUser((sql) => pull(sql, request.session.userId, position));
  });
};
