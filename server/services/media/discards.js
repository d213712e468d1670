import { setTimeout } from 'node:timers/promises';

const AT_ONCE = 16;
const LONGEST_WAIT_MS = 5000;

/** Removes the files whose rows have gone. A failure is logged, and the next sweep tries again. */
export const removeDiscardedFiles = async ({ db, store, log }) => {
  try {
    const due = await db.system.all('SELECT key FROM discarded_files WHERE due_at <= now()');
    for (let start = 0; start < due.length; start += AT_ONCE) {
      const keys = due.slice(start, start + AT_ONCE).map(({ key }) => key);
      await Promise.all(keys.map((key) => store.remove(key)));
      await db.system.run('DELETE FROM discarded_files WHERE key = ANY ($1)', keys);
    }
  } catch (err) {
    log.error({ err }, 'Discarded files could not be removed');
  }
};

/** For a request: waits a few seconds at most, and years of photos go on being removed after it. */
export const startRemovingFiles = (context) =>
  Promise.race([removeDiscardedFiles(context), setTimeout(LONGEST_WAIT_MS, null, { ref: false })]);
