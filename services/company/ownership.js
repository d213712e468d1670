import { companyPath, dismissDeparture, readMemberships } from '../account/membership';
import { refreshAccount } from '../account/profile';
import { createCompany } from '../account/workMode';
import { giveLetterheadToCompany } from '../letterhead/business';

/** After a failure it can be called again with the same name. */
export const startCompany = async (workspace, input) => {
  await createCompany(workspace, input);
  await giveLetterheadToCompany(workspace);
};

// An earlier try may have worked and its answer been lost, so the company's state has the last word.
const setOwner = async (workspace, ownerId, request) => {
  try {
    await request(await companyPath(workspace));
  } catch (error) {
    await refreshAccount(workspace).catch(() => {});
    const { membership } = await workspace.db.read(readMemberships);
    if (membership?.org.ownerId !== ownerId) throw error;
    return;
  }
  await refreshAccount(workspace);
};

export const transferCompany = (workspace, userId) =>
  setOwner(workspace, userId, (path) => workspace.server.post(`${path}/transfer`, { userId }));

export const deleteCompany = async (workspace) => {
  // A deleted company has no owner.
  await setOwner(workspace, null, (path) => workspace.server.delete(path));
  await dismissDeparture(workspace);
  workspace.sync.run();
};
