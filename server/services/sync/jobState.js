import { missingForCompletion } from '../../../rules/completion.js';
import { Problem } from '../../../rules/problems.js';

export const isHandover = (batch, orgId) => orgId !== null && orgId !== batch.activeOrgId;

const hasItsEvidence = async (sql, jobId) => {
  const photos = await sql.all(
    "SELECT record ->> 'phase' AS phase FROM photos WHERE job_id = $1 AND deleted_at IS NULL",
    jobId,
  );
  const outcome = await sql.first('SELECT id FROM outcomes WHERE job_id = $1 LIMIT 1', jobId);
  return missingForCompletion({ photos, outcome }).length === 0;
};

const readState = async (batch, jobId) => {
  const { sql } = batch;
  const job = await sql.first('SELECT owner_id, org_id, status FROM jobs WHERE id = $1', jobId);
  if (!job) {
    // Stamping the tombstone again puts it in this device's next pull.
    const tombstone = await sql.first(
      'UPDATE tombstones SET changed_at = now() WHERE id = $1 RETURNING id',
      jobId,
    );
    return tombstone && { purged: true };
  }
  if (job.owner_id !== batch.userId) throw new Problem('jobReadOnly');
  const handover = isHandover(batch, job.org_id);
  const completed = job.status === 'completed';
  return {
    handover,
    locked: handover || completed,
    // A completed job that still lacks its evidence is waiting for rows that were made in time.
    late: handover || (completed && (await hasItsEvidence(sql, jobId))),
  };
};

/**
 * A job as it stood before this push, so that a completion does not lock out the rows that come
 * with it: null if unknown, `{purged}`, or whether this is a removed member's `handover`, its
 * photos are `locked` and new rows are `late`.
 */
export const jobState = async (batch, jobId) => {
  if (!batch.jobStates.has(jobId)) batch.jobStates.set(jobId, await readState(batch, jobId));
  return batch.jobStates.get(jobId);
};
