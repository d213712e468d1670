import { jobDay } from '../../../rules/completion.js';
import { clampToNow } from '../../../rules/conflicts.js';
import { validate } from '../../../rules/fields.js';
import { Problem } from '../../../rules/problems.js';
import { RECORD_SCHEMAS } from '../../../rules/records.js';
import { applyEdit, findJob, isHandover, isPurged } from './pushedJob.js';

const requireCompany = async (batch, orgId, jobId) => {
  const { sql, userId } = batch;
  const org = await sql.first(
    'SELECT is_org_gone($1) AS "isGone", $1 = ANY (handover_orgs()) AS "takesHandover"',
    orgId,
  );
  if (org.isGone) {
    // The job goes the way of the company's others, and the phone keeps it as a personal one.
    await sql.run('INSERT INTO tombstones (id, owner_id) VALUES ($1, $2)', jobId, userId);
    throw new Problem('jobPurged');
  }
  if (!org.takesHandover) throw new Problem('notInCompany');
};

const addJob = async (batch, orgId, pushed) => {
  const isKeptAfterPurge = pushed.purgedFrom && orgId === null;
  if (!isKeptAfterPurge && (await isPurged(batch, pushed.id))) throw new Problem('jobPurged');
  if (isHandover(batch, orgId)) await requireCompany(batch, orgId, pushed.id);
  const job = { ...clampToNow(pushed, null, Date.now()), status: 'open' };
  // A fixed creation time keeps the job's place in lists through later edits.
  job.createdAt ??= job.updatedAt;
  const added = await batch.sql.first(
    `INSERT INTO jobs (id, owner_id, org_id, record, day, created_ms)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING id`,
    job.id,
    batch.userId,
    orgId,
    job,
    jobDay(job),
    Date.parse(job.createdAt),
  );
  if (!added) throw new Problem('recordTaken');
  batch.jobs.set(job.id, { orgId, status: job.status });
};

const editJob = async (batch, found, pushed) => {
  const { sql } = batch;
  const { record: kept } = await sql.first('SELECT record FROM jobs WHERE id = $1', pushed.id);
  const job = applyEdit(batch, found, 'jobs', kept, pushed);
  // What deletions cover adds up, so the limit on it holds for the sum.
  validate(RECORD_SCHEMAS.jobs.shape.deletionCovers, job.deletionCovers);
  // Written even if nothing changed, because a phone waits for the pull to bring its row back.
  await sql.run('UPDATE jobs SET record = $2, day = $3 WHERE id = $1', job.id, job, jobDay(job));
};

/** The owner is the caller, and the company is the one that the job first arrived with. */
export const saveJob = async (batch, { ownerId, orgId, ...pushed }) => {
  const found = await findJob(batch, pushed.id);
  await (found ? editJob(batch, found, pushed) : addJob(batch, orgId, pushed));
};
