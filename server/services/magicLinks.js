import { formatCode } from '../../rules/accounts.js';
import { Problem } from '../../rules/problems.js';
import { startSignedIn } from './accounts.js';
import { digest, newCode, newToken } from './secrets.js';

const hashCode = (...parts) => digest(parts.join(' '));

const FIRST_LINK_WARNING =
  'This is the first link for your account. Using it clears your password and signs your other phones out, unless you open it on a phone that is already signed in. No jobs are lost.';

const composeMail = ({ email, code, isFirst }, publicUrl) => ({
  to: email,
  subject: 'Sign in to Job Photo Evidence',
  text: [
    `Your sign-in code is ${formatCode(code)}`,
    'Type it in the app, or open this link on your phone:',
    `${publicUrl}/auth/magic-link?${new URLSearchParams({ email, code })}`,
    ...(isFirst ? [FIRST_LINK_WARNING] : []),
    'It works once, for 15 minutes. If you did not ask for it, ignore this email.',
  ].join('\n\n'),
});

/** An address with no account gets the same answer, and no mail. */
export const sendMagicLink = async ({ db, sendMail }, email, publicUrl) => {
  if (!sendMail) throw new Problem('mailUnavailable');
  const code = newCode();
  const link = await db.system.first(
    `INSERT INTO magic_links (user_id, code_hash, expires_at)
     SELECT id, $2, now() + interval '15 minutes' FROM users WHERE email = $1
     RETURNING (SELECT NOT email_proved FROM users WHERE id = user_id) AS "isFirst"`,
    email,
    hashCode(email, code),
  );
  if (!link) return;
  await sendMail(composeMail({ email, code, ...link }, publicUrl)).catch((cause) => {
    throw new Problem('mailUnavailable', {}, { cause });
  });
};

// A spent code still answers to the attempt that spent it, whose answer may have been lost.
const spendCode = async (sql, userId, { email, code, attemptId = newToken() }) => {
  const spentHash = hashCode(email, code, attemptId);
  const link = await sql.first(
    `UPDATE magic_links SET code_hash = $3
     WHERE user_id = $1 AND code_hash IN ($2, $3) AND expires_at > now() RETURNING user_id`,
    userId,
    hashCode(email, code),
    spentHash,
  );
  if (!link) throw new Problem('linkInvalid');
  await sql.run(
    'DELETE FROM magic_links WHERE user_id = $1 AND code_hash <> $2',
    userId,
    spentHash,
  );
};

/** `session` is the caller's, if they are signed in already. */
export const redeemMagicLink = (db, input, session) =>
  db.system.transaction(async (sql) => {
    const user = await sql.first(
      'SELECT id, email_proved FROM users WHERE email = $1 FOR NO KEY UPDATE',
      input.email,
    );
    await spendCode(sql, user?.id ?? null, input);
    // Anyone could have signed up with this address, unless its owner is signed in to the account.
    if (!user.email_proved && session?.userId !== user.id) {
      await sql.run('UPDATE users SET password_hash = NULL WHERE id = $1', user.id);
      await sql.run('DELETE FROM sessions WHERE user_id = $1', user.id);
    }
    await sql.run('UPDATE users SET email_proved = true WHERE id = $1', user.id);
    return startSignedIn(sql, user.id, { byLink: true });
  });
