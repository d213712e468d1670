import { jobDay } from '../../rules/completion';
import { jobSearchText, searchTerms } from '../../rules/text';
import { SYNC_STATE_COLUMNS } from '../database/outbox';

const PAGE_SIZE = 30;

/**
 * Brings the list and search entries up to date. Call it whenever jobs or their notes change.
 * It takes four statements however many jobs there are, since a first sync brings thousands.
 */
export const indexJobs = async (sql, workspace, jobIds) => {
  const among = 'IN (SELECT value FROM json_each(?))';
  await sql.run(`DELETE FROM jobIndex WHERE jobId ${among}`, jobIds);
  const jobs = await sql.all(
    `SELECT * FROM jobs WHERE id ${among} AND ownerId = ? AND NOT deleted AND NOT isWithheld`,
    jobIds,
    workspace.userId,
  );
  const notes = await sql.all(`SELECT jobId, text FROM notes WHERE jobId ${among}`, jobIds);
  const entries = jobs.map((job) => [
    Date.parse(job.createdAt ?? job.updatedAt),
    job.id,
    job.status,
    jobDay(job),
    jobSearchText(
      job,
      notes.filter((note) => note.jobId === job.id),
    ),
  ]);
  await sql.run(
    `INSERT INTO jobIndex (createdMs, jobId, status, day, searchText)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    entries,
  );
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
