import { CHILD_TABLES } from '../../rules/records';
import { AMONG } from './statements';

/**
 * Each of these jobs as `{job, photos, notes, outcomes, reports, seals}`, in one statement a table.
 * `columns` names what to select from a table, in place of everything.
 */
export const readJobRows = async (sql, jobIds, columns = {}) => {
  const select = (table, key) =>
    sql.all(`SELECT ${columns[table] ?? '*'} FROM ${table} WHERE ${key} ${AMONG}`, jobIds);
  const byJob = new Map((await select('jobs', 'id')).map((job) => [job.id, { job }]));
  for (const table of CHILD_TABLES) {
    for (const rows of byJob.values()) rows[table] = [];
    for (const row of await select(table, 'jobId')) byJob.get(row.jobId)[table].push(row);
  }
  return [...byJob.values()];
};
