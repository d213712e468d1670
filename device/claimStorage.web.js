import { Problem } from '../rules/problems';

// Long enough for a page that is being reloaded to let go.
const PATIENCE_MS = 2000;

let claim = null;

// The lock lasts as long as the tab, as does SQLite's hold on its files.
const lockForThisTab = () =>
  new Promise((resolve, reject) => {
    const hold = () => new Promise(() => resolve());
    navigator.locks
      .request('job-photo-evidence', { signal: AbortSignal.timeout(PATIENCE_MS) }, hold)
      .catch(reject);
  });

export const claimStorage = () =>
  (claim ??= lockForThisTab().then(
    // Without this the browser may clear unsent jobs when its disk runs low.
    () => void navigator.storage.persist?.().catch(() => {}),
    (cause) => {
      claim = null;
      throw new Problem('openInOtherTab', {}, { cause });
    },
  ));
