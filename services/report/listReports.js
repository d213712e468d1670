import { fileUri, reportPath } from '../files/paths';
import { loadJob } from '../jobs/jobView';
import { contentKeyOf } from './contentKey';

/** The job's reports, newest first, each with its `uri` and whether it is `outOfDate`. */
export const listReports = async (workspace, jobId) => {
  const view = await loadJob(workspace, jobId);
  const contentKey = await contentKeyOf(view);
  return view.reports.map((report) => ({
    ...report,
    uri: fileUri(workspace, reportPath(report)),
    outOfDate: report.contentKey !== contentKey,
  }));
};
