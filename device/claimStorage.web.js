import { Problem } from '../rules/problems';

// Long enough for a page that is being reloaded to let go.
const PATIENCE_MS = 2000;

let claim = null;

// The lock lasts as long as the tab, as does SQLite's hold on its files.
const requestLock = (options) =>
  new Promise((resolve, reject) => {
    const hold = (lock) =>
      lock ? new Promise(() => resolve()) : reject(new Error('Lock is held'));
    navigator.locks.request('job-photo-evidence', options, hold).catch(reject);
  });

// A busy browser can run out of time with no other tab open, so only its own "no" counts.
const lockForThisTab = () =>
  requestLock({ signal: AbortSignal.timeout(PATIENCE_MS) }).catch(() =>
    requestLock({ ifAvailable: true }),
  );

export const claimStorage = () =>
  (claim ??= lockForThisTab().then(
    // Without this the browser may clear unsent jobs when its disk runs low.
    () => void navigator.storage.persist?.().catch(() => {}),
    (cause) => {
      claim = null;
      throw new Problem('openInOtherTab', {}, { cause });
    },
  ));
