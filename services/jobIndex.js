import { jobDay } from '../rules/completion';
import { jobSearchText, searchTerms } from '../rules/text';
import { SYNC_STATE_COLUMNS } from './outbox';

const PAGE_SIZE = 30;

/** Brings the list and search entry up to date. Call it whenever a job or its notes change. */
export const indexJob = async (sql, workspace, jobId) => {
  await sql.run('DELETE FROM jobIndex WHERE jobId = ?', jobId);
  const job = await sql.find('jobs', jobId);
  if (job.deleted || job.isWithheld || job.ownerId !== workspace.userId) return;
  const notes = await sql.all('SELECT text FROM notes WHERE jobId = ?', jobId);
  await sql.insert('jobIndex', {
    createdMs: Date.parse(job.createdAt ?? job.updatedAt),
    jobId,
    status: job.status,
    day: jobDay(job),
    searchText: jobSearchText(job, notes),
  });
};

const countOf = (phase) =>
  `(SELECT count(*) FROM photos WHERE jobId = jobs.id AND deleted = 0 AND phase = '${phase}')`;

/** One page of the user's jobs, newest first. Every filter is optional; `from` and `to` are days. */
export const listJobs = async (workspace, { text = '', status, from, to, cursor } = {}) => {
  const conditions = [
    ['1'],
    status && ['status = ?', status],
    from && ['day >= ?', from],
    to && ['day <= ?', to],
    cursor && ['(createdMs, jobId) < (?, ?)', ...cursor],
    ...searchTerms(text).map((term) => ['instr(searchText, ?)', term]),
  ].filter(Boolean);

  const jobs = await workspace.db.read((sql) =>
    sql.all(
      `SELECT jobs.*, createdMs, ${SYNC_STATE_COLUMNS},
              ${countOf('before')} AS beforeCount, ${countOf('after')} AS afterCount,
              (SELECT max(version) FROM reports WHERE jobId = jobs.id) AS reportVersion
       FROM (SELECT createdMs, jobId FROM jobIndex
             WHERE ${conditions.map(([condition]) => condition).join(' AND ')}
             ORDER BY createdMs DESC, jobId DESC LIMIT ${PAGE_SIZE}) AS page
       JOIN jobs ON jobs.id = page.jobId
       ORDER BY createdMs DESC, page.jobId DESC`,
      ...conditions.flatMap(([, ...values]) => values),
    ),
  );
  const last = jobs[PAGE_SIZE - 1];
  return { jobs, cursor: last ? [last.createdMs, last.id] : null };
};
