// An admin reads another worker's job from a copy on the device, kept until a launch or sign-out.
// The setting `crewJobs` lists the copies by id, with what only the server knows about each.
import { removePath } from '../../device/files';
import { EXPORT_PATH, fileUri } from '../files/paths';
import { readSetting, writeSetting } from '../settings';
import { applyChanges } from '../sync/applyChanges';
import { wipeJob } from '../sync/cleanUp';

const readCopies = async (sql) => (await readSetting(sql, 'crewJobs')) ?? {};

/** `{workerName, late}` if the job is such a copy, else null. */
export const readCrewDetails = async (sql, jobId) => (await readCopies(sql))[jobId] ?? null;

const isCopy = (workspace, jobId) => workspace.db.read((sql) => readCrewDetails(sql, jobId));

const keep = async (workspace, { job, ...children }) => {
  // The user's own jobs come through a pull only.
  if (job.ownerId === workspace.userId) return workspace.sync.run();
  // Listed first, so that a kill leaves no copy that a launch would miss.
  await workspace.db.write(async (sql) => {
    const details = { workerName: job.workerName, late: job.late };
    await writeSetting(sql, 'crewJobs', { ...(await readCopies(sql)), [job.id]: details });
  });
  const changes = Object.entries({ jobs: [job], ...children }).flatMap(([table, records]) =>
    records.map((record) => ({ table, record })),
  );
  return applyChanges(workspace, changes);
};

/** Brings a company job onto the device, or up to date. */
export const fetchCompanyJob = async (workspace, jobId) => {
  try {
    await keep(workspace, await workspace.server.get(`/org/jobs/${jobId}`));
  } catch (error) {
    const isGone = error.code === 'jobNotFound' || error.code === 'adminOnly';
    if (isGone && (await isCopy(workspace, jobId))) await wipeJob(workspace, jobId);
    throw error;
  }
};

export const refreshIfCrewJob = async (workspace, jobId) => {
  if (await isCopy(workspace, jobId)) await fetchCompanyJob(workspace, jobId);
};

export const reopenJob = async (workspace, jobId) => {
  // The server cannot undo a completion that it has not heard of.
  if (!(await isCopy(workspace, jobId))) await workspace.sync.run();
  await keep(workspace, await workspace.server.post(`/org/jobs/${jobId}/reopen`));
};

/** Wipes every copy with its files, and the last export. */
export const forgetCrewJobs = async (workspace) => {
  await removePath(fileUri(workspace, EXPORT_PATH));
  const jobIds = Object.keys(await workspace.db.read(readCopies));
  if (jobIds.length === 0) return;
  for (const jobId of jobIds) await wipeJob(workspace, jobId);
  await workspace.db.write((sql) => writeSetting(sql, 'crewJobs', {}));
};
