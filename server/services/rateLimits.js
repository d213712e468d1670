import { Problem } from '../../rules/problems.js';
import { digest } from './secrets.js';

/**
 * Attempts in 15 minutes. An address may be a whole crew's, so it gets far more than an account.
 * A `guess` counts only if it fails.
 */
export const RATE_LIMITS = {
  signUp: { address: 300 },
  sendLink: { address: 200, account: 5 },
  signIn: { guess: true, address: 200, accountAtAddress: 10, account: 100 },
  redeemLink: { guess: true, address: 200, account: 10 },
  acceptInvite: { guess: true, address: 200, account: 10 },
  changePassword: { guess: true, account: 10 },
};

const countAttempt = (db, key) =>
  db.system.first(
    `INSERT INTO rate_limits AS old VALUES ($1, 1, now() + interval '15 minutes')
     ON CONFLICT (key_hash) DO UPDATE SET
       attempts = CASE WHEN old.resets_at > now() THEN old.attempts + 1 ELSE 1 END,
       resets_at = CASE WHEN old.resets_at > now() THEN old.resets_at ELSE excluded.resets_at END
     RETURNING attempts, ceil(extract(epoch FROM resets_at - now()))::int AS seconds`,
    key,
  );

const refund = async (db, keys) => {
  for (const key of keys) {
    await db.system.run('UPDATE rate_limits SET attempts = attempts - 1 WHERE key_hash = $1', key);
  }
};

/** Runs `attempt` within the action's limits. It is counted first, so a burst cannot slip through. */
export const withinLimits = async (db, action, { address, account }, attempt) => {
  const { guess, ...limits } = RATE_LIMITS[action];
  const subjects = { address, account, accountAtAddress: `${account} ${address}` };
  const counted = [];
  for (const [scope, limit] of Object.entries(limits)) {
    const key = digest(`${action} ${scope} ${subjects[scope]}`);
    const { attempts, seconds } = await countAttempt(db, key);
    counted.push(key);
    if (attempts > limit) {
      // One person who keeps trying must not use up what their crew's address has left.
      await refund(db, counted);
      throw new Problem('tooManyAttempts', { seconds, minutes: Math.ceil(seconds / 60) });
    }
  }
  const result = await attempt();
  if (guess) await refund(db, counted);
  return result;
};
