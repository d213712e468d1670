import { refreshIfCrewJob } from './crewJobs';
import { downloadJobFiles, downloadReportFile } from './downloads';

// The other phone may have uploaded the file since this one last pulled.
const withFreshKeys = (download) => (workspace, subject) =>
  download(workspace, subject).catch(async (error) => {
    if (error.code !== 'notUploadedYet') throw error;
    await workspace.sync.run();
    const { isOffline, error: syncError } = workspace.sync.status.getState();
    if (isOffline && syncError) throw syncError;
    await refreshIfCrewJob(workspace, subject.jobId ?? subject);
    return download(workspace, subject);
  });

/** Fetches the job's photos and signatures that are not on this device. With none, it needs no network. */
export const fetchJobFiles = withFreshKeys(downloadJobFiles);

/** As `fetchJobFiles`, but goes on without the files that no phone has uploaded. */
export const fetchUploadedFiles = (workspace, jobId) =>
  fetchJobFiles(workspace, jobId).catch((error) => {
    if (error.code !== 'notUploadedYet') throw error;
  });

/** Makes sure that the report's PDF is at its `reportPath`. */
export const fetchReportFile = withFreshKeys(downloadReportFile);
