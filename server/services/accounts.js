import { Problem } from '../../rules/problems.js';
import { hashPassword, passwordMatches } from './secrets.js';
import { startSession } from './sessions.js';

export const readUser = async (sql, userId) => {
  const user = await sql.first(
    `SELECT id, email, nullif(display_name, '') AS "displayName", created_at AS "createdAt",
            password_hash IS NOT NULL AS "hasPassword"
     FROM users WHERE id = $1`,
    userId,
  );
  if (!user) throw new Problem('signedOut');
  return user;
};

export const startSignedIn = async (sql, userId, options) => ({
  user: await readUser(sql, userId),
  ...(await startSession(sql, userId, options)),
});

export const signUp = async (db, { email, password, displayName }) => {
  const passwordHash = await hashPassword(password);
  return db.system.transaction(async (sql) => {
    const created = await sql.first(
      `INSERT INTO users (email, display_name, password_hash) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO NOTHING RETURNING id`,
      email,
      displayName ?? '',
      passwordHash,
    );
    if (!created) throw new Problem('emailTaken');
    return startSignedIn(sql, created.id);
  });
};

export const signIn = async (db, { email, password }) => {
  const user = await db.system.first('SELECT id, password_hash FROM users WHERE email = $1', email);
  const matches = await passwordMatches(password, user?.password_hash);
  if (!matches) throw new Problem('wrongCredentials');
  return db.system.transaction(async (sql) => {
    // The password may have been changed or cleared while it was being checked.
    const unchanged = await sql.first(
      'SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
      user.id,
      user.password_hash,
    );
    if (!unchanged) throw new Problem('wrongCredentials');
    return startSignedIn(sql, user.id);
  });
};

/** Whoever has just followed a magic link may have forgotten the old password, so needs none. */
export const setPassword = async (db, session, { password, currentPassword }) => {
  const user = await db.system.first(
    'SELECT password_hash FROM users WHERE id = $1',
    session.userId,
  );
  if (user?.password_hash && !session.justProvedEmail) {
    const matches = await passwordMatches(currentPassword ?? '', user.password_hash);
    if (!matches) throw new Problem('wrongPassword');
  }
  const passwordHash = await hashPassword(password);
  await db.system.transaction(async (sql) => {
    await sql.run(
      'UPDATE users SET password_hash = $2 WHERE id = $1',
      session.userId,
      passwordHash,
    );
    const stillSignedIn = await sql.first('SELECT id FROM sessions WHERE id = $1', session.id);
    if (!stillSignedIn) throw new Problem('signedOut');
    await sql.run(
      'DELETE FROM sessions WHERE user_id = $1 AND id <> $2',
      session.userId,
      session.id,
    );
  });
};

export const rename = (sql, displayName) =>
  sql.run('UPDATE users SET display_name = $1 WHERE id = me()', displayName);

export const readAccountState = (db, userId) =>
  db.system.first(
    `SELECT $1::uuid AS "userId", CASE
       WHEN EXISTS (SELECT FROM users WHERE id = $1::uuid) THEN 'active'
       WHEN EXISTS (SELECT FROM deleted_accounts WHERE id_hash = sha256(uuid_send($1::uuid)))
         THEN 'deleted'
       ELSE 'unknown' END AS state`,
    userId,
  );

export const deleteAccount = (sql) => sql.run('SELECT delete_account()');
