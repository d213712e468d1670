import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { describeError } from '../data/i18n';
import { readBacklog } from '../services/sync/backlog';
import { useAccountLoss } from './lostAccount';
import { inWorkspace, LOCAL, useWorkspaceQuery } from './queries';
import { useSession } from './session';

const SIGNED_OUT = createStore(() => ({}));
const NO_BACKLOG = {
  waitingJobs: 0,
  waitingRows: 0,
  waitingFiles: 0,
  jobsAwaitingOtherPhones: 0,
  failedJobs: 0,
  lastError: null,
  lastSyncedAt: null,
};

const useEngineStatus = (selector) =>
  useStore(
    useSession(({ workspace }) => workspace?.sync.status ?? SIGNED_OUT),
    selector,
  );

/** Tries everything that is waiting. Resolves when it is done, and never rejects. */
export const syncNow = inWorkspace(async (workspace) => workspace?.sync.retry());

/** Clears one job's rejections and backoff, then syncs. Never rejects. */
export const retrySync = inWorkspace(async (workspace, jobId) => workspace?.sync.retry(jobId));

export const useIsSignInExpired = () => useEngineStatus((status) => status.isSignInExpired);

const describeFirstSync = ({ hasPulled, isRunning, isSignInExpired, error, receivedJobs }) => {
  if (hasPulled) return { firstPull: 'done' };
  const hasStopped = !isRunning && (error || isSignInExpired);
  return hasStopped ? { firstPull: 'failed', error } : { firstPull: 'running', receivedJobs };
};

export const useFirstSync = () => useEngineStatus(useShallow(describeFirstSync));

/** Null unless somebody is signed in, and their sign-in has not expired. */
export const useSignedInEmail = () => {
  const email = useSession((session) => session.email);
  return useIsSignInExpired() ? null : email || null;
};

/**
 * `{isRunning, isOffline, isSignInExpired, lastSyncedAt, lastError}`, the last as text to show, and
 * the backlog's counts, which may be out of date while `isCounting`.
 */
export const useSyncStatus = () => {
  const backlog = useWorkspaceQuery([LOCAL, 'backlog'], readBacklog);
  const status = useEngineStatus();
  const accountLoss = useAccountLoss();
  const error = status.error ?? backlog.error;
  return {
    ...(backlog.data ?? NO_BACKLOG),
    ...status,
    accountLoss,
    isCounting: backlog.isPending || backlog.isFetching,
    ...(error && { lastError: describeError(error) }),
  };
};
