import { createSerialQueue } from '../../utils/serialQueue';
import { explainFullDisk } from '../files/storage';
import { buildReport } from './buildReport';
import { createMonitor } from './monitor';

const enqueue = createSerialQueue();
const builds = new Map();

const startBuild = (workspace, jobId, format) => {
  const monitor = createMonitor();
  // Only the wait for a turn is cut short here. A build that has begun clears up, then rejects.
  const turn = new Promise((begin) => {
    const run = () => {
      const report = buildReport(workspace, jobId, format, monitor);
      begin({ report });
      return report;
    };
    enqueue(run).catch(() => {});
  });
  const result = monitor
    .unlessCancelled(turn)
    .then(({ report }) => report)
    .catch(async (error) => {
      throw await explainFullDisk(error);
    });
  return { monitor, result };
};

/**
 * Builds the job's next report and resolves with its saved record. `format` is 'full' or 'compact'.
 * `onProgress` gets `{stage, fraction}`, and `signal` cancels. A call for a job whose report is
 * under way joins that build.
 */
export const generateReport = async (workspace, jobId, options = {}) => {
  const key = `${workspace.folderUri} ${jobId}`;
  if (!builds.has(key) || builds.get(key).monitor.isCancelled()) {
    builds.set(key, startBuild(workspace, jobId, options.format ?? 'full'));
  }
  const build = builds.get(key);
  const stopWatching = build.monitor.watch(options);
  try {
    return await build.result;
  } finally {
    stopWatching();
    if (builds.get(key) === build) builds.delete(key);
  }
};
