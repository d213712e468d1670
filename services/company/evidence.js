import { moveFile } from '../../device/files';
import { EXPORT_PATH, fileUri } from '../files/paths';
import { explainFullDisk, withScratchFile } from '../files/storage';

const withoutBlanks = (filters) =>
  Object.fromEntries(Object.entries(filters).filter(([, value]) => value));

/** One page of the company's jobs. It takes `listJobs`'s filters, and `member`, a user's id. */
export const listCompanyJobs = async (workspace, { text, ...filters }) => {
  const page = await workspace.server.get('/org/jobs', withoutBlanks({ ...filters, q: text }));
  const jobs = page.jobs.map((job) => ({ ...job, reportVersion: job.latestReport?.version }));
  return { ...page, jobs };
};

/** The same without the user's own jobs, which the device has in a newer state than the server. */
export const listCrewJobs = async (workspace, filters) => {
  let { cursor } = filters;
  let jobs;
  do {
    const page = await listCompanyJobs(workspace, { ...filters, cursor });
    jobs = page.jobs.filter((job) => job.ownerId !== workspace.userId);
    cursor = page.cursor;
  } while (jobs.length === 0 && cursor);
  return { jobs, cursor };
};

/** Downloads the ZIP of the filtered jobs and gives its URI. It stays until the next launch. */
export const exportCompanyJobs = async (workspace, filters) => {
  const zipUri = fileUri(workspace, EXPORT_PATH);
  const path = `/org/export?${new URLSearchParams(withoutBlanks(filters))}`;
  await withScratchFile(workspace, async (uri) => {
    await workspace.server.download(path, uri);
    await moveFile(uri, zipUri);
  }).catch(async (error) => {
    throw await explainFullDisk(error);
  });
  return zipUri;
};
