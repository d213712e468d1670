import { Problem } from '../../rules/problems.js';
import { searchTerms } from '../../rules/search.js';
import { requireAdmin } from './orgs.js';
import { childColumns, wireRecord } from './records.js';

export const JOBS_PER_PAGE = 50;

// As `byNewestReport` orders them on a phone.
const NEWEST_REPORT_FIRST = `(reports.record ->> 'version')::int DESC,
  (reports.record ->> 'draft')::boolean, reports.received_at DESC`;

const SUMMARY = `${wireRecord('jobs')} || jsonb_build_object(
  'workerName', coalesce(
    (SELECT coalesce(nullif(display_name, ''), email) FROM users WHERE id = jobs.owner_id),
    'Former member'),
  'day', jobs.day,
  'deletedAt', jobs.deleted_at,
  'latestReport', (SELECT ${wireRecord('reports')} FROM reports WHERE job_id = jobs.id
                   ORDER BY ${NEWEST_REPORT_FIRST} LIMIT 1))`;

const matches = (
  text,
  code,
) => `(strpos(search_text, ${text}) > 0 OR strpos(search_codes, ${code}) > 0
  OR coalesce(strpos(notes_search_text, ${text}) > 0,
    (SELECT bool_or(strpos(notes.search_text, ${text}) > 0) FROM notes WHERE job_id = jobs.id)))`;

const buildFilter = (orgId, { member, from, to, status, q, cursor }) => {
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const conditions = [
    `org_id = ${bind(orgId)}`,
    status === 'deleted' ? 'deleted_at IS NOT NULL' : 'deleted_at IS NULL',
    member && `owner_id = ${bind(member)}`,
    from && `day >= ${bind(from)}`,
    to && `day <= ${bind(to)}`,
    status && status !== 'deleted' && `status = ${bind(status)}`,
    cursor && `(day, created_ms, id) < (${cursor.map(bind)})`,
    ...searchTerms(q ?? '').map((term) => matches(bind(term.text), bind(term.code))),
  ];
  return { where: conditions.filter(Boolean).join(' AND '), values };
};

/** A page of jobs, newest day first. `cursor` is the position of its last job if more follow. */
export const listCompanyJobs = async (sql, filters) => {
  const { where, values } = buildFilter(await requireAdmin(sql), filters);
  const rows = await sql.all(
    `SELECT ${SUMMARY} AS job, day, created_ms, id FROM jobs WHERE ${where}
     ORDER BY day DESC, created_ms DESC, id DESC LIMIT ${JOBS_PER_PAGE + 1}`,
    ...values,
  );
  const page = rows.slice(0, JOBS_PER_PAGE);
  const last = page.at(-1);
  return {
    jobs: page.map(({ job }) => job),
    cursor: rows.length > JOBS_PER_PAGE ? [last.day, last.created_ms, last.id] : null,
  };
};

export const countDeletedJobs = async (sql) =>
  (
    await sql.first(
      'SELECT count(*)::int FROM jobs WHERE org_id = $1 AND deleted_at IS NOT NULL',
      await requireAdmin(sql),
    )
  ).count;

export const readCompanyJob = async (sql, jobId) => {
  const view = await sql.first(
    `SELECT ${SUMMARY} AS job, ${childColumns(wireRecord)} FROM jobs
     WHERE id = $1 AND org_id = $2 AND deleted_at IS NULL`,
    jobId,
    await requireAdmin(sql),
  );
  if (!view) throw new Problem('jobNotFound');
  return view;
};

export const readJobChildren = (sql, jobId) =>
  sql.first(`SELECT ${childColumns(wireRecord)} FROM jobs WHERE id = $1`, jobId);
