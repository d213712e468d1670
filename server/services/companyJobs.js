import { randomUUID } from 'node:crypto';
import { Problem } from '../../rules/problems.js';
import { foldForSearch, searchTerms } from '../../rules/text.js';
import { requireAdmin } from './orgs.js';
import { CHILD_TABLES, wireRecord } from './records.js';

export const JOBS_PER_PAGE = 50;

const countPhotos = (phase) => `(
  SELECT count(*) FROM photos
  WHERE job_id = jobs.id AND deleted_at IS NULL AND record ->> 'phase' = '${phase}')`;

const NEWEST_REPORT_FIRST = `(reports.record ->> 'version')::int DESC, reports.received_at DESC`;

const SUMMARY = `${wireRecord('jobs')} || jsonb_build_object(
  'workerName', coalesce((SELECT display_name FROM users WHERE id = jobs.owner_id), 'Former member'),
  'day', jobs.day,
  'late', jobs.late,
  'beforeCount', ${countPhotos('before')},
  'afterCount', ${countPhotos('after')},
  'latestReport', (SELECT ${wireRecord('reports')} FROM reports WHERE job_id = jobs.id
                   ORDER BY ${NEWEST_REPORT_FIRST} LIMIT 1))`;

const buildFilter = (orgId, { member, from, to, status, q, cursor }) => {
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const holds = (term) =>
    `(strpos(search_text, ${term}) > 0 OR strpos(notes_search_text, ${term}) > 0)`;
  const conditions = [
    `org_id = ${bind(orgId)} AND deleted_at IS NULL`,
    member && `owner_id = ${bind(member)}`,
    from && `day >= ${bind(from)}`,
    to && `day <= ${bind(to)}`,
    status && `status = ${bind(status)}`,
    cursor && `(day, created_ms, id) < (${cursor.map(bind)})`,
    ...searchTerms(q ?? '').map((term) => holds(bind(term))),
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

export const readCompanyJob = async (sql, jobId) => {
  const children = CHILD_TABLES.map(
    (table) => `(SELECT coalesce(jsonb_agg(${wireRecord(table)} ORDER BY received_at, id), '[]')
                 FROM ${table} WHERE job_id = jobs.id) AS ${table}`,
  );
  const view = await sql.first(
    `SELECT ${SUMMARY} AS job, ${children} FROM jobs
     WHERE id = $1 AND org_id = $2 AND deleted_at IS NULL`,
    jobId,
    await requireAdmin(sql),
  );
  if (!view) throw new Problem('jobNotFound');
  return view;
};

/** Reopening an open job does nothing, so the request can be repeated. */
export const reopenJob = async (sql, jobId) => {
  await requireAdmin(sql);
  // Only `authorId` says who, so the admin's name does not outlive their account.
  const text = 'Reopened by a company admin.';
  const note = { id: randomUUID(), jobId, text, createdAt: new Date().toISOString() };
  await sql.run('SELECT reopen_job($1, $2, $3)', jobId, note, foldForSearch(text));
  return readCompanyJob(sql, jobId);
};
