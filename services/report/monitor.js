import { Problem } from '../../rules/problems';
import { createPacer } from '../../utils/pacer';

/** The part of the whole that each stage covers. */
const STAGES = {
  waiting: [0, 0.1],
  layout: [0.1, 0.4],
  photos: [0.4, 0.95],
  saving: [0.95, 1],
};

/** Carries a build's progress to those who watch it, and their cancellation back to the build. */
export const createMonitor = () => {
  const listeners = new Set();
  let progress = { stage: 'waiting', fraction: 0 };
  const pace = createPacer();
  let isCancelled = false;
  let cancel;
  const cancellation = new Promise((_, reject) => {
    cancel = () => {
      isCancelled = true;
      reject(new Problem('reportCancelled'));
    };
  });
  cancellation.catch(() => {});

  const announce = (stage, done) => {
    const [from, to] = STAGES[stage];
    progress = { stage, fraction: Math.max(progress.fraction, from + (to - from) * done) };
    listeners.forEach((listener) => listener(progress));
  };

  return {
    announce,
    isCancelled: () => isCancelled,

    watch: ({ onProgress, signal }) => {
      if (signal?.aborted) cancel();
      signal?.addEventListener('abort', cancel);
      if (onProgress) listeners.add(onProgress);
      onProgress?.(progress);
      return () => {
        signal?.removeEventListener('abort', cancel);
        listeners.delete(onProgress);
      };
    },

    /** For a wait that leaves nothing to clear up if it is abandoned. */
    unlessCancelled: (promise) => Promise.race([cancellation, promise]),

    /** Reports that `done` (0 to 1) of a stage is over, and stops the build if it was cancelled. */
    reach: async (stage, done) => {
      announce(stage, done);
      // A phone's file calls are synchronous, so awaiting them frees nothing.
      await pace();
      if (isCancelled) await cancellation;
    },
  };
};
