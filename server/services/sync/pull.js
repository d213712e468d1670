import { CHILD_TABLES } from '../../../rules/records.js';
import { readMemberships } from '../orgs.js';
import { wireRecord } from '../records.js';

export const PAGE_SIZE = 500;
const BEGINNING = '1970-01-01T00:00:00.000000Z';
// A purged job is back if a phone with unsent work has made a personal job of it.
const TOMBSTONE = `jsonb_build_object('id', id, 'deleted', true, 'purged', true) ||
  CASE WHEN EXISTS (SELECT FROM jobs WHERE id = tombstones.id) THEN '{"isBack": true}' ELSE '{}' END::jsonb`;

const changesIn = (source, table, record) => `(
  SELECT '${table}' AS "table", ${record} AS record, changed_at FROM ${source}
  WHERE owner_id = $1 AND changed_at > $2::text::timestamptz
  ORDER BY changed_at LIMIT $3)`;

// One statement, so all tables are read at one moment. Times stay text: a Date drops microseconds.
const CHANGES = `
  SELECT "table", record,
         to_char(changed_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"') AS "changedAt"
  FROM (${[
    ...['jobs', ...CHILD_TABLES].map((table) => changesIn(table, table, wireRecord(table))),
    changesIn('tombstones', 'jobs', TOMBSTONE),
  ].join(' UNION ALL ')}) AS changes
  ORDER BY changed_at LIMIT $3`;

// A job that was edited after its photos would come on a later page than they do.
const withJobsFirst = async (sql, page) => {
  const jobs = page.filter(({ table }) => table === 'jobs').map(({ record }) => record);
  const children = page.filter(({ table }) => table !== 'jobs');
  const missing = new Set(children.map(({ record }) => record.jobId));
  for (const job of jobs) if (!job.purged) missing.delete(job.id);
  if (missing.size > 0) {
    const parents = await sql.all(
      `SELECT ${wireRecord('jobs')} AS record FROM jobs WHERE id = ANY ($1)`,
      [...missing],
    );
    for (const { record } of parents) {
      jobs.push(record);
      missing.delete(record.id);
    }
  }
  return [
    ...jobs.map((record) => ({ table: 'jobs', record })),
    ...children
      .filter(({ record }) => !missing.has(record.jobId))
      .map(({ table, record }) => ({ table, record })),
  ];
};

/** Refuses with `serverRestored` if the database has not been through the caller's `checkpoint`. */
export const pull = async (
  sql,
  userId,
  { since = BEGINNING, checkpoint = null, limit = PAGE_SIZE },
) => {
  const rows = await sql.all(CHANGES, userId, since, limit + 1);
  const page = rows.slice(0, limit);
  return {
    changes: await withJobsFirst(sql, page),
    since: page.at(-1)?.changedAt ?? since,
    hasMore: rows.length > limit,
    // After the rows: an out-of-date "removed" would make a returning member wipe them.
    ...(await readMemberships(sql)),
    // Last, so that it is no earlier than anything above.
    ...(await sql.first('SELECT next_checkpoint($1) AS checkpoint', checkpoint)),
  };
};
