// An ended sign-in does not say why it ended. Only the server's answer to this question does.
import { watchConnection, watchReturnToApp } from '../../device/network';
import { queueWholeJobs } from '../database/outbox';
import { readSetting, writeSetting } from '../database/settings';
import { requireAnswer } from '../http/answers';
import { postAsGuest } from '../http/serverClient';
import { readBacklog } from '../sync/backlog';

const STATES = ['active', 'deleted', 'unknown'];

/** 'deleted' or 'unknown' if that was the server's last word on the account, else null. */
export const readAccountLoss = (sql) => readSetting(sql, 'accountLoss');

export const writeAccountLoss = (sql, loss) => writeSetting(sql, 'accountLoss', loss);

/** Whether the phone may erase an account's data without asking its user. */
export const mayEraseUnasked = async (data, loss) =>
  loss === 'deleted' && (await readBacklog(data)).waitingJobs === 0;

const noteLoss = async (data, loss) => {
  if (loss === (await data.db.read(readAccountLoss))) return;
  const staysOnPhone = loss && !(await mayEraseUnasked(data, loss));
  await data.db.write(async (sql) => {
    await writeAccountLoss(sql, loss);
    // The account's jobs went with it, so none of them may go on saying Synced.
    if (staysOnPhone) await queueWholeJobs(sql, 'ownerId = ?', data.userId);
  });
};

/** Asks the server, and gives what `readAccountLoss` gives from then on. */
export const askAccountLoss = async (data) => {
  const answer = await postAsGuest('/auth/account-state', { userId: data.userId });
  requireAnswer(answer.userId === data.userId && STATES.includes(answer.state));
  const loss = answer.state === 'active' ? null : answer.state;
  // A full disk must not hide the answer from the caller.
  await noteLoss(data, loss).catch(() => {});
  return loss;
};

/**
 * Asks about the account whenever its sign-in has ended and the server may be within reach. Calls
 * `onDeleted` if it was deleted and the phone holds nothing unsent. Returns how to stop.
 */
export const watchAccount = (workspace, onDeleted) => {
  const ask = async () => {
    if (workspace.server.isSignedIn()) return;
    if (await mayEraseUnasked(workspace, await askAccountLoss(workspace))) await onDeleted();
  };
  const check = () => ask().catch(() => {});
  const watchers = [
    workspace.sync.status.subscribe((now, earlier) => {
      if (now.isSignInExpired && !earlier.isSignInExpired) check();
    }),
    watchConnection((isConnected) => isConnected && check()),
    watchReturnToApp(check),
  ];
  check();
  return () => watchers.forEach((unwatch) => unwatch());
};
