import { Problem } from '../../rules/problems.js';
import { digest, newToken } from './secrets.js';

// Tokens are random and stored hashed. Every request looks its token up, so signing out takes
// effect at once in every process, and there is no signing secret to keep.

const issueTokens = async (sql, sessionId, parentHash) => {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  await sql.run(
    `INSERT INTO tokens (session_id, hash, kind, parent_hash, expires_at) VALUES
       ($1, $2, 'access', NULL, now() + interval '15 minutes'),
       ($1, $3, 'refresh', $4, now() + interval '180 days')`,
    sessionId,
    digest(tokens.accessToken),
    digest(tokens.refreshToken),
    parentHash,
  );
  return tokens;
};

export const startSession = async (sql, userId, { byLink = false } = {}) => {
  const { id } = await sql.first(
    'INSERT INTO sessions (user_id, by_link) VALUES ($1, $2) RETURNING id',
    userId,
    byLink,
  );
  return issueTokens(sql, id, null);
};

const requireSession = async (sql, kind, token, locking = '') => {
  const session = await sql.first(
    `SELECT id, user_id AS "userId",
            by_link AND created_at > now() - interval '1 hour' AS "justProvedEmail"
     FROM tokens JOIN sessions ON id = session_id
     WHERE hash = $1 AND kind = $2 AND expires_at > now() ${locking}`,
    digest(token),
    kind,
  );
  if (!session) throw new Problem('signedOut');
  return session;
};

export const authenticate = (db, accessToken) => requireSession(db.system, 'access', accessToken);

/** A refresh token holds until a successor is used, so a lost answer signs nobody out. */
export const refreshSession = (db, refreshToken) =>
  db.system.transaction(async (sql) => {
    const session = await requireSession(sql, 'refresh', refreshToken, 'FOR UPDATE OF sessions');
    const hash = digest(refreshToken);
    await sql.run(
      `DELETE FROM tokens WHERE session_id = $1 AND kind = 'refresh'
       AND hash <> $2 AND parent_hash IS DISTINCT FROM $2`,
      session.id,
      hash,
    );
    return issueTokens(sql, session.id, hash);
  });

/** Either token of a session ends it, expired or not. */
export const endSession = (db, tokens) =>
  db.system.run(
    'DELETE FROM sessions WHERE id IN (SELECT session_id FROM tokens WHERE hash = ANY ($1))',
    tokens.map(digest),
  );
