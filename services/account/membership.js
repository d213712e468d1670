import { Problem } from '../../rules/problems';
import { readSetting, writeSetting } from '../database/settings';

/** The user's latest `membership`, and the `removedOrgIds` of the companies that they have left. */
export const readMemberships = async (sql) => ({
  membership: await readSetting(sql, 'membership'),
  removedOrgIds: (await readSetting(sql, 'removedOrgIds')) ?? [],
});

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The `{company, cause}` of a membership that has ended, until the user has seen it. */
export const readDeparture = (sql) => readSetting(sql, 'departure');

export const dismissDeparture = (workspace) =>
  workspace.db.write((sql) => writeSetting(sql, 'departure', null));

const noteDeparture = async (sql, earlier, membership) => {
  if (membership?.status === 'active') {
    await writeSetting(sql, 'departure', null);
  } else if (membership && earlier?.status === 'active' && earlier.orgId === membership.orgId) {
    // A deleted company has no owner, and no name.
    const cause = membership.org.ownerId ? 'removed' : 'deleted';
    await writeSetting(sql, 'departure', { company: earlier.org.name, cause });
  }
};

/**
 * `whenAsked` is what the device held as the request left. If the user has joined a company since,
 * the answer is out of date and is dropped.
 */
export const saveMemberships = async (workspace, { membership, removedOrgIds }, whenAsked) => {
  if (isSame(await workspace.db.read(readMemberships), { membership, removedOrgIds })) return;
  await workspace.db.write(async (sql) => {
    const earlier = await readMemberships(sql);
    if (whenAsked && !isSame(whenAsked, earlier)) return;
    await noteDeparture(sql, earlier.membership, membership);
    await writeSetting(sql, 'membership', membership);
    await writeSetting(sql, 'removedOrgIds', removedOrgIds);
  });
};

/** The user's membership with its `org`, or null if they work alone or were removed. */
export const readActiveMembership = async (sql) => {
  const { membership } = await readMemberships(sql);
  return membership?.status === 'active' ? membership : null;
};

export const isAdmin = (membership) => membership?.role === 'admin';

/** The server's address for the user's company. */
export const companyPath = async (workspace) => {
  const membership = await workspace.db.read(readActiveMembership);
  if (!membership) throw new Problem('adminOnly');
  return `/orgs/${membership.orgId}`;
};
