import { Problem } from '../../rules/problems.js';

// A phone sends one request at a time, so this is eight phones of one account.
const AT_ONCE = 8;

/** A hook for a route with large bodies. It refuses an account's further requests before they are read. */
export const limitAtOnce = () => {
  const underWay = new Map();
  return async (request, reply) => {
    const { userId } = request.session;
    const replies = underWay.get(userId) ?? new Set();
    if (replies.size >= AT_ONCE) throw new Problem('tooManyAtOnce', { seconds: 5 });
    // A caller who hung up while their token was being checked has already closed.
    if (reply.raw.destroyed) return;
    underWay.set(userId, replies.add(reply));
    reply.raw.once('close', () => {
      replies.delete(reply);
      if (replies.size === 0) underWay.delete(userId);
    });
  };
};
