import { fileUri, reportPath } from '../files/paths';
import { loadJob } from '../jobs/jobView';
import { currentContentKeys } from './contentKey';

/** The job's reports, newest first, each with its `uri` and whether it is `outOfDate`. */
export const listReports = async (workspace, jobId) => {
  const view = await loadJob(workspace, jobId);
  const keys = await currentContentKeys(view);
  return view.reports.map((report) => ({
    ...report,
    uri: fileUri(workspace, reportPath(report)),
    outOfDate: !keys.includes(report.contentKey),
  }));
};
