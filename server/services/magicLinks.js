import { formatCode } from '../../rules/accounts.js';
import { Problem } from '../../rules/problems.js';
import { startSignedIn } from './accounts.js';
import { digest, newCode } from './secrets.js';

const hashCode = (email, code) => digest(`${email} ${code}`);

const composeMail = (email, code, publicUrl) => ({
  to: email,
  subject: 'Sign in to Job Photo Evidence',
  text: [
    `Your sign-in code is ${formatCode(code)}`,
    'Type it in the app, or open this link on your phone:',
    `${publicUrl}/auth/magic-link?${new URLSearchParams({ email, code })}`,
    'It works once, for 15 minutes. If you did not ask for it, ignore this email.',
  ].join('\n\n'),
});

/** An address with no account gets the same answer, and no mail. */
export const sendMagicLink = async ({ db, sendMail }, email, publicUrl) => {
  if (!sendMail) throw new Problem('mailUnavailable');
  const code = newCode();
  const link = await db.system.first(
    `INSERT INTO magic_links (user_id, code_hash, expires_at)
     SELECT id, $2, now() + interval '15 minutes' FROM users WHERE email = $1 RETURNING user_id`,
    email,
    hashCode(email, code),
  );
  if (!link) return;
  await sendMail(composeMail(email, code, publicUrl)).catch((cause) => {
    throw new Problem('mailUnavailable', {}, { cause });
  });
};

export const redeemMagicLink = (db, { email, code }) =>
  db.system.transaction(async (sql) => {
    const user = await sql.first(
      'SELECT id, email_proved FROM users WHERE email = $1 FOR NO KEY UPDATE',
      email,
    );
    const link = await sql.first(
      'SELECT user_id FROM magic_links WHERE user_id = $1 AND code_hash = $2 AND expires_at > now()',
      user?.id ?? null,
      hashCode(email, code),
    );
    if (!link) throw new Problem('linkInvalid');
    await sql.run('DELETE FROM magic_links WHERE user_id = $1', user.id);
    if (!user.email_proved) {
      // Anyone could have signed up with this address. From now on the account is its owner's.
      await sql.run(
        'UPDATE users SET email_proved = true, password_hash = NULL WHERE id = $1',
        user.id,
      );
      await sql.run('DELETE FROM sessions WHERE user_id = $1', user.id);
    }
    return startSignedIn(sql, user.id, { byLink: true });
  });
