import { Problem } from '../../rules/problems';
import { saveAccount } from '../account/profile';
import { readSetting } from '../settings';

/** The user's membership with its `org`, or null if they work alone or were removed. */
export const readActiveMembership = async (sql) => {
  const membership = await readSetting(sql, 'membership');
  return membership?.status === 'active' ? membership : null;
};

export const isAdmin = (membership) => membership?.role === 'admin';

/** The server's address for the user's company. */
export const companyPath = async (workspace) => {
  const membership = await workspace.db.read(readActiveMembership);
  if (!membership) throw new Problem('adminOnly');
  return `/orgs/${membership.orgId}`;
};

export const refreshAccount = async (workspace) =>
  saveAccount(workspace, await workspace.server.get('/me'));
