import { t } from '../../data/i18n';

/** Settings' one line on sync. It counts the jobs whose cards do not say Synced. */
export const describeSync = (status) => {
  const count = status.waitingJobs + status.jobsAwaitingOtherPhones;
  if (status.accountLoss) return t(`settings.sync.lost.${status.accountLoss}`);
  if (status.isSignInExpired) return t('account.expired.notice');
  if (status.isRunning) return t('settings.sync.running');
  if (count > 0) return t('settings.sync.waiting', { count });
  if (status.isOffline) return t('settings.sync.offline');
  if (status.lastError) return t('settings.sync.behind');
  if (status.isCounting) return t('settings.sync.counting');
  return t(status.lastSyncedAt ? 'settings.sync.done' : 'settings.sync.never');
};
