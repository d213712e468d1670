import { isDeepStrictEqual } from 'node:util';
import { jobDay } from '../../../rules/completion.js';
import { clampToNow, mergeJob } from '../../../rules/conflicts.js';
import { Problem } from '../../../rules/problems.js';
import { jobSearchText } from '../../../rules/text.js';
import { isHandover, jobState } from './jobState.js';

const addJob = async (batch, orgId, pushed) => {
  const { sql, userId } = batch;
  const handover = isHandover(batch, orgId);
  if (handover) {
    const org = await sql.first(
      'SELECT owner_id IS NULL AS deleted, id = ANY (handover_orgs()) AS open FROM orgs WHERE id = $1',
      orgId,
    );
    if (org?.deleted) {
      // The job goes the way of the company's others.
      await sql.run('INSERT INTO tombstones (id, owner_id) VALUES ($1, $2)', pushed.id, userId);
      return { purged: true };
    }
    if (!org?.open) throw new Problem('notInCompany');
  }
  const job = { ...clampToNow(pushed, null, Date.now()), reopenCount: 0 };
  // A fixed creation time keeps the job's place in lists through later edits.
  job.createdAt ??= job.updatedAt;
  const added = await sql.first(
    `INSERT INTO jobs (id, owner_id, org_id, record, day, created_ms, search_text, late, deleted_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, CASE WHEN $9 THEN now() END)
     ON CONFLICT DO NOTHING RETURNING id`,
    job.id,
    userId,
    orgId,
    job,
    jobDay(job),
    Date.parse(job.createdAt),
    jobSearchText(job, []),
    handover,
    job.deleted,
  );
  if (!added) throw new Problem('recordTaken');
  return { handover, locked: handover, late: handover };
};

const editJob = async (sql, pushed, { handover }) => {
  const { record: kept } = await sql.first('SELECT record FROM jobs WHERE id = $1', pushed.id);
  const job = mergeJob(kept, {
    ...(handover ? kept : clampToNow(pushed, kept, Date.now())),
    status: pushed.status,
    completedAt: pushed.completedAt,
    // Only an admin's Reopen raises the count.
    reopenCount: Math.min(pushed.reopenCount, kept.reopenCount),
  });
  if (isDeepStrictEqual(job, kept) && isDeepStrictEqual(job, pushed)) return;
  // Written even if the push lost, so the device pulls what was kept. For a removed member the
  // row rules skip the write, unless it completes a job that they are handing over.
  await sql.run(
    `UPDATE jobs SET record = $2, day = $3, search_text = $4,
       deleted_at = CASE WHEN $5 THEN coalesce(deleted_at, now()) END
     WHERE id = $1`,
    job.id,
    job,
    jobDay(job),
    jobSearchText(job, []),
    job.deleted,
  );
  if (kept.deleted && !job.deleted) await sql.run('SELECT resend_job($1)', job.id);
};

/** The owner is the caller, and the company is the one that the job first arrived with. */
export const saveJob = async (batch, { ownerId, orgId, ...pushed }) => {
  const state = await jobState(batch, pushed.id);
  if (!state) batch.jobStates.set(pushed.id, await addJob(batch, orgId, pushed));
  else if (!state.purged) await editJob(batch.sql, pushed, state);
};
