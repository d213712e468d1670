import { removePath } from '../../device/files';
import { localNow } from '../../utils/time';
import { dropJob, erase } from '../files/erase';
import { EXPORT_PATH, fileUri } from '../files/paths';
import { readCrewCopies, readCrewDetails, writeCrewCopies } from '../jobs/crewCopies';
import { applyChanges } from './applyChanges';

const isCopy = (workspace, jobId) => workspace.db.read((sql) => readCrewDetails(sql, jobId));

const wipeJob = (workspace, jobId) => erase(workspace, (sql) => dropJob(sql, jobId));

/** Takes a job as the server's calls for admins give it. */
export const keepCompanyJob = async (workspace, { job, ...children }) => {
  // The user's own jobs come through a pull only.
  if (job.ownerId === workspace.userId) return workspace.sync.run();
  // Listed first, so that a kill leaves no copy that a launch would miss.
  await workspace.db.write(async (sql) => {
    const details = { workerName: job.workerName, fetchedAt: localNow() };
    await writeCrewCopies(sql, { ...(await readCrewCopies(sql)), [job.id]: details });
  });
  const changes = Object.entries({ jobs: [job], ...children }).flatMap(([table, records]) =>
    records.map((record) => ({ table, record })),
  );
  return applyChanges(workspace, changes);
};

/** Brings a company job onto the device, or up to date. */
export const fetchCompanyJob = async (workspace, jobId) => {
  try {
    await keepCompanyJob(workspace, await workspace.server.get(`/org/jobs/${jobId}`));
  } catch (error) {
    const isGone = error.code === 'jobNotFound' || error.code === 'adminOnly';
    if (isGone && (await isCopy(workspace, jobId))) await wipeJob(workspace, jobId);
    throw error;
  }
};

export const refreshIfCrewJob = async (workspace, jobId) => {
  if (await isCopy(workspace, jobId)) await fetchCompanyJob(workspace, jobId);
};

/** Wipes every copy with its files, and the last export. */
export const forgetCrewJobs = async (workspace) => {
  await removePath(fileUri(workspace, EXPORT_PATH));
  const jobIds = Object.keys(await workspace.db.read(readCrewCopies));
  if (jobIds.length === 0) return;
  for (const jobId of jobIds) await wipeJob(workspace, jobId);
  await workspace.db.write((sql) => writeCrewCopies(sql, {}));
};
