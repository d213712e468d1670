import { refreshCompanyLogo } from './companyLogo';
import { forgetCrewJobs } from './crewJobs';
import { isAdmin, readActiveMembership } from './membership';

/** Brings what the device holds of a company into line with the user's place in it. */
export const followMembership = async (workspace) => {
  if (!isAdmin(await workspace.db.read(readActiveMembership))) await forgetCrewJobs(workspace);
  // A logo is no reason to hold up evidence. The next sync tries again.
  await refreshCompanyLogo(workspace).catch(() => {});
};
