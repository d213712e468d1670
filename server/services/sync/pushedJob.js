import { addsTo, changedValues, clampToNow, mergeRecord } from '../../../rules/conflicts.js';
import { Problem } from '../../../rules/problems.js';

export const isHandover = (batch, orgId) => orgId !== null && orgId !== batch.activeOrgId;

const readJob = async (batch, jobId) => {
  const job = await batch.sql.first(
    'SELECT owner_id, org_id AS "orgId", status FROM jobs WHERE id = $1',
    jobId,
  );
  if (job && job.owner_id !== batch.userId) throw new Problem('jobReadOnly');
  return job;
};

/** The `orgId` and `status` of the caller's job as they were before this push, or null. */
export const findJob = async (batch, jobId) => {
  if (!batch.jobs.get(jobId)) batch.jobs.set(jobId, await readJob(batch, jobId));
  return batch.jobs.get(jobId);
};

/** Whether the job was purged. Its tombstone is stamped again, so the next pull brings it. */
export const isPurged = (batch, jobId) =>
  batch.sql.first('UPDATE tombstones SET changed_at = now() WHERE id = $1 RETURNING id', jobId);

const DELETION_FIELDS = ['deletionCovers', 'reopenCountAtDeletion'];

/** The record to store for an edit. A removed member edits open jobs only, and deletes nothing. */
export const applyEdit = (batch, job, table, kept, pushed) => {
  const merged = mergeRecord(table, kept, clampToNow(pushed, kept, Date.now()));
  if (isHandover(batch, job.orgId) && addsTo(table, kept, merged)) {
    const changes = changedValues(kept, merged);
    const deletes = changes.isDeleteRequested || DELETION_FIELDS.some((field) => field in changes);
    if (deletes || job.status === 'completed') throw new Problem('notChanged');
  }
  return merged;
};
