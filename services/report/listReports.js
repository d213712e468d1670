import { fileUri, reportPath } from '../files/paths';
import { loadJob } from '../jobs/jobView';
import { contentKeyOf } from './contentKey';
import { keyWithGaps } from './missingFiles';

/** The job's reports, newest first, each with its `uri` and whether it is `outOfDate`. */
export const listReports = async (workspace, jobId) => {
  const view = await loadJob(workspace, jobId);
  const contentKey = await contentKeyOf(view);
  const keys = [contentKey, await keyWithGaps(contentKey, view)];
  return view.reports.map((report) => ({
    ...report,
    uri: fileUri(workspace, reportPath(report)),
    outOfDate: !keys.includes(report.contentKey),
  }));
};
