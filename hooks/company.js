import * as adminActions from '../services/company/adminActions';
import * as crew from '../services/company/crew';
import * as evidence from '../services/company/evidence';
import * as ownership from '../services/company/ownership';
import { requireDeleteWord } from '../services/session/deletion';
import * as crewJobs from '../services/sync/crewJobs';
import { jobKey } from './jobs';
import { inWorkspace, queryClient, useJobPages, useWorkspaceQuery } from './queries';

/** The first part of the key of every list that is read from the server. */
export const COMPANY = 'company';

const thenReload = (service) =>
  inWorkspace(async (...input) => {
    await service(...input);
    await queryClient.invalidateQueries({ queryKey: [COMPANY] });
  });

export const useMembers = () => useWorkspaceQuery([COMPANY, 'members'], crew.listMembers);

export const useCompanyJobs = (filters) =>
  useJobPages(
    [COMPANY, 'jobs', filters],
    (workspace, cursor) => evidence.listCompanyJobs(workspace, { ...filters, cursor }),
    // On a slow connection, the last filter's jobs would pass for this one's.
    { placeholderData: undefined },
  );

/** Fetches a job from the server each time that a screen opens on it. */
export const useCompanyJobFetch = (jobId, enabled) =>
  useWorkspaceQuery(
    ['companyJob', jobId],
    async (workspace) => {
      await crewJobs.fetchCompanyJob(workspace, jobId);
      await queryClient.refetchQueries({ queryKey: jobKey(jobId) });
      return true;
    },
    { enabled, gcTime: 0, staleTime: Infinity, subscribed: true },
  );

export const invite = thenReload(crew.invite);
export const removeMember = thenReload(crew.removeMember);
export const transferCompany = thenReload(ownership.transferCompany);
export const reopenJob = inWorkspace(adminActions.reopenCompanyJob);
export const restoreJob = thenReload(adminActions.restoreCompanyJob);
export const exportCompanyJobs = inWorkspace(evidence.exportCompanyJobs);

export const deleteCompany = inWorkspace(async (workspace, input) => {
  requireDeleteWord(input);
  await ownership.deleteCompany(workspace);
});
