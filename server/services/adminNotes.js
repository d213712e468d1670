// An admin changes a job only by adding a note to it. Either request can be repeated.
import { randomUUID } from 'node:crypto';
import { reopeningText } from '../../rules/completion.js';
import { Problem } from '../../rules/problems.js';
import { foldForSearch } from '../../rules/text.js';
import { readCompanyJob } from './companyJobs.js';
import { requireAdmin } from './orgs.js';
import { readStateRows, storedStateOf } from './records.js';

/** `decide(job, workerId)` gives the note's own fields, or null if there is nothing to do. */
const addNote = async (sql, { jobId, createdAt, receiptFor }, decide) => {
  await requireAdmin(sql);
  const { workerId } = await sql.first('SELECT lock_company_job($1) AS "workerId"', jobId);
  const rows = await readStateRows(sql, jobId);
  if (!rows) throw new Problem('jobNotFound');
  const fields = await decide(rows.job, workerId);
  if (fields) {
    const note = { id: randomUUID(), jobId, createdAt, ...fields };
    await sql.run(
      'SELECT add_admin_note($1, $2, $3, $4)',
      jobId,
      { ...note, receipt: receiptFor('notes', note) },
      foldForSearch(note.text),
      storedStateOf({ ...rows, notes: [...rows.notes, note] }),
    );
  }
  return readCompanyJob(sql, jobId);
};

export const reopenJob = (sql, request) =>
  addNote(sql, request, async (job, workerId) => {
    if (job.deleted || job.status === 'open') return null;
    const isInCrew = await sql.first(
      "SELECT FROM memberships WHERE user_id = $1 AND org_id = admin_org() AND status = 'active'",
      workerId,
    );
    if (!isInCrew) throw new Problem('workerLeft');
    return { text: reopeningText('admin', request.reason), reopenCount: job.reopenCount + 1 };
  });

/** The deletion did not know this note, so the job is alive again. Its report still holds. */
export const restoreJob = (sql, request) =>
  addNote(
    sql,
    request,
    (job) => job.deleted && { text: 'Restored by a company admin.', inReport: false },
  );
