import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { SetupError } from '../config.js';
import { statements } from './statements.js';
import { upgradeJobs } from './upgradeFromRelease1.js';

const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
const INSUFFICIENT_PRIVILEGE = '42501';

// What a migration needs the shared rules for. These run once all the SQL has.
const DATA_STEPS = { 6: upgradeJobs };

// Roles belong to the whole PostgreSQL server and are not in a dump, so this is no migration.
const ENSURE_ROLE = `DO $$ BEGIN
  IF to_regrole('job_photo_user') IS NULL THEN CREATE ROLE job_photo_user NOLOGIN; END IF;
  BEGIN
    SET LOCAL ROLE job_photo_user;
    RESET ROLE;
  EXCEPTION WHEN insufficient_privilege THEN GRANT job_photo_user TO CURRENT_USER;
  END;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$`;

const ensureRole = (transaction) =>
  transaction.exec(ENSURE_ROLE).catch((error) => {
    if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new SetupError(
      'The database user needs the role job_photo_user. As a superuser, run: ' +
        'CREATE ROLE job_photo_user NOLOGIN; GRANT job_photo_user TO <the database user>;',
    );
  });

/** All or nothing, and one process at a time. */
export const migrate = (driver) =>
  driver.transaction(async (transaction) => {
    await transaction.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    await ensureRole(transaction);
    const postgrator = new Postgrator({
      driver: 'pg',
      migrationPattern: `${MIGRATIONS_FOLDER.replaceAll('\\', '/').replace(/[*?[\]{}()]/g, '\\$&')}/*.sql`,
      newline: 'LF',
      execQuery: (text) => transaction.query(text),
      execSqlScript: (script) => transaction.exec(script),
    });
    if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
      throw new SetupError('This database was written by a newer release. Update the server.');
    }
    const applied = await postgrator.migrate();
    for (const { version } of applied) await DATA_STEPS[version]?.(statements(transaction));
  });
