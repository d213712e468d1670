import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSignedIn } from '../../server/services/accounts.js';
import { keepHouse } from '../../server/services/housekeeping.js';
import { startServer } from '../../server/start.js';
import { CHEAP_HASH } from './cheapPasswords.js';
import { apiClient, emailOf, signedInClient, signUpAt } from './serverClient.js';
import { prepareDatabase } from './serverDatabase.js';

export { emailOf, PASSWORD } from './serverClient.js';

const addUser = async (db) => {
  const name = `Worker ${randomUUID().slice(0, 8)}`;
  const { id } = await db.system.first(
    'INSERT INTO users (email, display_name, password_hash) VALUES ($1, $2, $3) RETURNING id',
    emailOf(name),
    name,
    CHEAP_HASH,
  );
  return db.system.transaction((sql) => startSignedIn(sql, id));
};

/**
 * A real server on a free loopback port, with a folder and a database of its own: PGlite, or
 * PostgreSQL if TEST_DATABASE_URL is set. `dump` is SQL to load before the server first starts.
 */
export const startTestServer = async ({ env = {}, webRoot, dump } = {}) => {
  const dataDir = await mkdtemp(join(tmpdir(), 'job-photo-server-'));
  const database = await prepareDatabase(dataDir, dump);
  const settings = { PORT: '0', DATA_DIR: dataDir, ...database.env, ...env };
  const printed = [];
  const print = (text) => {
    printed.push(text);
    if (text.startsWith('{"level":50') && !env.LOG_LEVEL) console.error(text);
  };
  const { url, context, close } = await startServer({ env: settings, webRoot, print });

  return {
    url,
    dataDir,
    settings,
    /** The settings as the running server reads them. */
    config: context.config,
    /** Log lines and mail, as the console would show them. */
    printed,
    /** `db.system` is outside the row rules; `db.asUser(id, work)` is inside them. */
    db: context.db,
    /** A caller who is not signed in. */
    nobody: apiClient(url),
    /** A signed-in caller whose address is `emailOf(name)`; with no name, a new one each time. */
    signUp: async (name) =>
      name ? signUpAt(url, name) : signedInClient(url, await addUser(context.db)),
    /** The latest magic link mailed to an address, as `{code, link}`; else null. */
    magicLinkFor: (email) => {
      const mail = printed.findLast((text) => text.includes(`Mail to ${email}\n`));
      return mail ? { code: /code is (\S+)/.exec(mail)[1], link: /http\S+/.exec(mail)[0] } : null;
    },
    /** Ages a user's `access` tokens, which a refresh mends, or `refresh` tokens too, which it does not. */
    expireTokens: (userId, kind = 'access') =>
      context.db.system.run(
        `UPDATE tokens SET expires_at = now() - interval '1 second' WHERE kind IN ('access', $2)
         AND session_id IN (SELECT id FROM sessions WHERE user_id = $1)`,
        userId,
        kind,
      ),
    keepHouse: () => keepHouse(context),
    /** Housekeeping as it would run 31 days after the deletions so far. */
    purgeDeleted: async () => {
      for (const table of ['jobs', 'photos']) {
        await context.db.system.run(
          `UPDATE ${table} SET deleted_at = deleted_at - interval '31 days' WHERE deleted_at IS NOT NULL`,
        );
      }
      await keepHouse(context);
    },
    /** Stops the server and keeps its data. */
    stop: close,
    close: async () => {
      await close();
      await database.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
};

/** Makes `member` crew of the company that `admin` runs, and returns the membership. */
export const joinCompany = async (admin, orgId, member) => {
  const { inviteCode } = await admin.ok('POST', `/orgs/${orgId}/invites`, {});
  return member.ok('POST', '/invites/accept', { inviteCode });
};
