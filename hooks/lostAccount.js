import * as earlierAccounts from '../services/session/earlierAccounts';
import { readAccountLoss } from '../services/session/lostAccount';
import { LOCAL, queryClient, useWorkspaceQuery } from './queries';
import { betweenSignIns } from './session';

const EARLIER = ['earlierAccount'];

/** 'deleted' or 'unknown' once the server has said so of the open account. */
export const useAccountLoss = () =>
  useWorkspaceQuery([LOCAL, 'accountLoss'], async (workspace) =>
    workspace ? workspace.db.read(readAccountLoss) : null,
  ).data;

/** An earlier account whose jobs wait to be moved or erased, if there is one. */
export const useEarlierAccount = () =>
  useWorkspaceQuery(EARLIER, () => betweenSignIns(earlierAccounts.findEarlierAccount), {
    staleTime: Infinity,
  }).data;

const thenLookAgain = (service) => (earlier) =>
  betweenSignIns(async (workspace) => {
    await service(workspace, earlier);
    workspace.sync.run();
  }).finally(() => queryClient.invalidateQueries({ queryKey: EARLIER }));

export const moveEarlierJobs = thenLookAgain(earlierAccounts.moveEarlierJobs);
export const eraseEarlierJobs = thenLookAgain(earlierAccounts.eraseEarlierJobs);
