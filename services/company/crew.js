import { companyPath } from '../account/membership';
import { refreshAccount } from '../account/profile';

/** Members, former members and open invitations. */
export const listMembers = async (workspace) =>
  (await workspace.server.get(`${await companyPath(workspace)}/members`)).members;

export const invite = async (workspace) =>
  workspace.server.post(`${await companyPath(workspace)}/invites`);

/** Also withdraws an invitation. */
export const removeMember = async (workspace, membershipId) =>
  workspace.server.delete(`${await companyPath(workspace)}/members/${membershipId}`);

export const transferCompany = async (workspace, userId) => {
  await workspace.server.post(`${await companyPath(workspace)}/transfer`, { userId });
  await refreshAccount(workspace);
};

export const deleteCompany = async (workspace) => {
  await workspace.server.delete(await companyPath(workspace));
  await refreshAccount(workspace);
  workspace.sync.run();
};
