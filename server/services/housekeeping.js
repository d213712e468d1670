import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '../../rules/limits.js';
import { removeDiscardedFiles } from './media/discards.js';
import { findMissingFiles } from './media/missingFiles.js';

const HOUR_MS = 60 * 60 * 1000;
const DUE = `deleted_at < now() - interval '${LIMITS.daysToRestore} days'`;

const purgeOwner = async (sql, ownerId) => {
  await sql.run('SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE', ownerId);
  await sql.run(
    `SELECT purge_jobs(ARRAY(SELECT id FROM jobs WHERE owner_id = $1 AND ${DUE}))`,
    ownerId,
  );
  // A deleted photo's row stays as its own tombstone.
  await sql.run(
    `DELETE FROM media WHERE kind = 'photo'
     AND record_id IN (SELECT id FROM photos WHERE owner_id = $1 AND ${DUE})`,
    ownerId,
  );
};

const purgeDeleted = async (db) => {
  const owners = await db.system.all(
    `SELECT owner_id FROM jobs WHERE ${DUE} UNION
     SELECT photos.owner_id FROM photos JOIN media ON record_id = id AND kind = 'photo' WHERE ${DUE}`,
  );
  for (const { owner_id } of owners)
    await db.system.transaction((sql) => purgeOwner(sql, owner_id));
};

const EXPIRED = [
  'tokens WHERE expires_at < now()',
  'sessions WHERE NOT EXISTS (SELECT FROM tokens WHERE session_id = id)',
  'magic_links WHERE expires_at < now()',
  'rate_limits WHERE resets_at < now()',
  "memberships WHERE status = 'invited' AND invite_expires_at < now() - interval '30 days'",
  'users WHERE email IS NULL AND NOT EXISTS (SELECT FROM jobs WHERE owner_id = users.id)',
];

const removeAbandonedUploads = async (folder) => {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const file = await stat(path).catch(() => null);
    if (file && Date.now() - file.mtimeMs > HOUR_MS) await rm(path, { force: true });
  }
};

/** Safe to run in several processes at once. */
export const keepHouse = async (context) => {
  await purgeDeleted(context.db);
  for (const rows of EXPIRED) await context.db.system.run(`DELETE FROM ${rows}`);
  await removeDiscardedFiles(context);
  await removeAbandonedUploads(context.uploadsDir);
  await findMissingFiles(context);
};

/** Runs now and every hour. Returns a function that stops it, after any run that is under way. */
export const scheduleHousekeeping = (context) => {
  let running = Promise.resolve();
  const run = () => {
    running = running
      .then(() => keepHouse(context))
      .catch((err) => context.log.error({ err }, 'Housekeeping failed'));
  };
  run();
  const timer = setInterval(run, HOUR_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
};
