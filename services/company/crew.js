import { companyPath } from '../account/membership';

/** Members, former members and open invitations. */
export const listMembers = async (workspace) =>
  (await workspace.server.get(`${await companyPath(workspace)}/members`)).members;

export const invite = async (workspace) =>
  workspace.server.post(`${await companyPath(workspace)}/invites`);

/** Also withdraws an invitation. */
export const removeMember = async (workspace, membershipId) =>
  workspace.server.delete(`${await companyPath(workspace)}/members/${membershipId}`);
