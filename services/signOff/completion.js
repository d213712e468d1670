import { missingForCompletion } from '../../rules/completion';
import { Problem } from '../../rules/problems';
import { localNow } from '../../utils/time';
import { changeJob } from '../jobs/editJob';
import { requireOpenJob } from '../jobs/guards';
import { readJob } from '../jobs/jobView';
import { requireProcessed, retryPhotos } from '../photos/processed';

export const completeJob = async (workspace, jobId) => {
  await retryPhotos(workspace, jobId);
  return changeJob(workspace, jobId, requireOpenJob, async (sql) => {
    const view = await readJob(sql, workspace, jobId);
    const missing = missingForCompletion(view);
    if (missing.length > 0) throw new Problem('jobIncomplete', { missing });
    requireProcessed(view.photos);
    return { status: 'completed', completedAt: localNow() };
  });
};
