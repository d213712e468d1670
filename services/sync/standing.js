// A user's standing is their membership, and the companies that they have been removed from.
import { indexJobs } from '../jobIndex';
import { readSetting, writeSetting } from '../settings';
import { clearFailures } from './retry';

export const readStanding = async (sql) => ({
  membership: await readSetting(sql, 'membership'),
  removedOrgIds: (await readSetting(sql, 'removedOrgIds')) ?? [],
});

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const withhold = async (sql, orgId) => {
  await sql.run('UPDATE jobs SET isWithheld = 1 WHERE orgId = ?', orgId);
  await sql.run('DELETE FROM jobIndex WHERE jobId IN (SELECT id FROM jobs WHERE isWithheld)');
};

const release = async (sql, workspace, orgId) => {
  for (const { id } of await sql.all('SELECT id FROM jobs WHERE isWithheld AND orgId = ?', orgId)) {
    await sql.update('jobs', id, { isWithheld: false });
    await clearFailures(sql, id);
    await indexJobs(sql, workspace, [id]);
  }
};

/**
 * Hides the jobs of a company that removed the user, and shows them again after a new invitation.
 * `asked` is the standing when the request left: if the user has joined a company since, the answer
 * is out of date and is dropped.
 */
export const saveStanding = async (workspace, { membership, removedOrgIds }, asked) => {
  if (isSame(await workspace.db.read(readStanding), { membership, removedOrgIds })) return;
  await workspace.db.write(async (sql) => {
    if (asked && !isSame(asked, await readStanding(sql))) return;
    await writeSetting(sql, 'membership', membership);
    await writeSetting(sql, 'removedOrgIds', removedOrgIds);
    for (const orgId of removedOrgIds) await withhold(sql, orgId);
    if (membership?.status === 'active') await release(sql, workspace, membership.orgId);
  });
};
