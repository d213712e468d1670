import { newId } from '../../device/crypto';
import { missingForCompletion, reopeningText } from '../../rules/completion';
import { validate } from '../../rules/fields';
import { reopeningForm } from '../../rules/forms';
import { Problem } from '../../rules/problems';
import { sealOf } from '../../rules/signOff';
import { localNow } from '../../utils/time';
import { addRecord } from '../database/outbox';
import { requireOpenJob, requireOwnJob } from '../jobs/guards';
import { indexJobs } from '../jobs/jobIndex';
import { readJob } from '../jobs/jobView';
import { insertNote } from '../jobs/notes';
import { requireProcessed, retryPhotos } from '../photos/processed';

/** Seals the job as this phone has it. None of the job's own fields is written. */
export const completeJob = async (workspace, jobId) => {
  await retryPhotos(workspace, jobId);
  await workspace.db.write(async (sql) => {
    await requireOpenJob(sql, workspace, jobId);
    const view = await readJob(sql, workspace, jobId);
    const missing = missingForCompletion(view);
    if (missing.length > 0) throw new Problem('jobIncomplete', { missing });
    requireProcessed(view.photos);
    await addRecord(sql, 'seals', sealOf(view, { id: newId(), completedAt: localNow() }));
    await indexJobs(sql, workspace, [jobId]);
  });
};

/** Needs no network. `input` is `{reason}`, which may be blank. */
export const reopenPersonalJob = (workspace, jobId, input = {}) =>
  workspace.db.write(async (sql) => {
    const { reason } = validate(reopeningForm, input);
    const job = await requireOwnJob(sql, workspace, jobId);
    if (job.orgId) throw new Problem('adminOnly');
    if (job.status === 'open') return;
    const text = reopeningText('worker', reason);
    await insertNote(sql, workspace, jobId, text, { reopenCount: job.reopenCount + 1 });
    await indexJobs(sql, workspace, [jobId]);
  });
