// What an admin and an operator may do, and what the server is seen to hold.
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { backUp, restore } from '../../support/backup.js';

const ROWS = ['jobs', 'photos', 'notes', 'outcomes', 'reports', 'seals']
  .map((table) => `SELECT id, record FROM ${table}`)
  .join(' UNION ALL ');

/** `rows` by id, and the ids of the records whose `files` are in the store itself. */
export const readServer = async ({ db, dataDir }) => {
  const stored = readdirSync(join(dataDir, 'media'), { recursive: true }).map((path) =>
    basename(path),
  );
  const media = await db.system.all('SELECT key, record_id FROM media');
  return {
    rows: new Map((await db.system.all(ROWS)).map(({ id, record }) => [id, record])),
    files: new Set(media.filter(({ key }) => stored.includes(key)).map((file) => file.record_id)),
  };
};

const ID_LENGTH = 36;

export const createServerMoves = (
  { server, admin, account, phones },
  { pick },
  { evidence, seals },
) => {
  const idsOf = async (query) => (await server.db.system.all(query)).map(({ id }) => id);
  const readPlace = () =>
    server.db.system.first(
      `SELECT orgs.id AS "orgId", memberships.id, status FROM orgs
       LEFT JOIN memberships ON org_id = orgs.id AND user_id = $1 WHERE owner_id IS NOT NULL`,
      account.id,
    );
  const backups = [];

  /** Makes the worker a member, of a new company if there is none. Gives whether they were not. */
  const hire = async () => {
    const place = await readPlace();
    if (place?.status === 'active') return false;
    const orgId = place?.orgId ?? (await admin.ok('POST', '/orgs', { name: 'Sample Company' })).id;
    const { inviteCode } = await admin.ok('POST', `/orgs/${orgId}/invites`, {});
    // Not through the API, since the worker's tokens are expired on purpose.
    await server.db.asUser(account.id, (sql) => sql.run('SELECT accept_invite($1)', inviteCode));
    return true;
  };

  const removeOrHire = async () => {
    const place = await readPlace();
    if (place?.status !== 'active') return hire();
    return admin.ok('DELETE', `/orgs/${place.orgId}/members/${place.id}`);
  };

  const actOnJob = (action, condition) => async () => {
    const id = pick(
      await idsOf(
        `SELECT id FROM jobs WHERE org_id IS NOT NULL AND ${condition} ORDER BY record ->> 'reference'`,
      ),
    );
    if (id) await admin.call('POST', `/org/jobs/${id}/${action}`);
  };
  const reopen = actOnJob('reopen', "status = 'completed'");

  const notePurge = async () => seals.purge(await idsOf('SELECT id FROM tombstones'));

  const deleteCompany = async () => {
    const place = await readPlace();
    if (!place) return;
    const jobIds = new Set(await idsOf('SELECT id FROM jobs WHERE org_id IS NOT NULL'));
    evidence.deleteCompany((await readServer(server)).files, jobIds);
    await admin.ok('DELETE', `/orgs/${place.orgId}`);
    await notePurge();
  };

  const takeBackup = async () => backups.push(await backUp(server));

  const restoreBackup = async () => {
    const before = await readServer(server);
    // Sometimes the store's backup is older than the database's.
    await restore(server, { ...backups.at(-1), media: pick(backups.slice(-2)).media });
    const after = await readServer(server);
    const names = phones
      .flatMap((phone) => phone.files())
      .filter((name) => !name.includes('small'));
    const onPhones = new Set(names.map((name) => name.slice(0, ID_LENGTH)));
    evidence.restore({ before: before.files, after: after.files, onPhones });
    const remembered = new Set(after.rows.keys());
    for (const phone of phones) {
      const confirmed = await phone.rows('SELECT id FROM seals WHERE receivedAt IS NOT NULL');
      confirmed.forEach(({ id }) => remembered.add(id));
    }
    seals.restore(remembered);
  };

  const moves = [
    ...[removeOrHire, removeOrHire, hire, hire, reopen, reopen, reopen],
    ...[takeBackup, takeBackup, restoreBackup, restoreBackup],
    actOnJob('restore', 'deleted_at IS NOT NULL'),
    () => server.purgeDeleted().then(notePurge),
    () => server.expireTokens(account.id),
    () => pick([deleteCompany, reopen])(),
  ];
  return {
    hire,
    takeBackup,
    act: () => pick(moves)(),
    // A restore that undoes a purge gives the job back to its company, where only an admin reopens.
    // The worker's reopening is then refused, and the phone says so, so it would never come to rest.
    mayReopen: (job) => !job.purgedFrom || backups.at(-1).rows.tombstones?.includes(job.id),
  };
};
