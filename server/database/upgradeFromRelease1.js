import { toRecord } from '../../rules/records.js';
import { searchEntryOf } from '../../rules/search.js';
import { upgradeFromRelease1 } from '../../rules/upgradeFromRelease1.js';
import { loadReceipts } from '../services/receipts.js';
import { storedStateOf } from '../services/records.js';

const JOBS_AT_ONCE = 200;
const OLD_TABLES = ['photos', 'notes', 'outcomes', 'reports'];

const childrenIn = (table) => `(
  SELECT coalesce(jsonb_agg(record || jsonb_build_object('late', late)), '[]')
  FROM ${table} WHERE job_id = jobs.id) AS ${table}`;

const upgradeJob = (rows, receiptFor) => {
  const { jobs, photos, notes, seals } = upgradeFromRelease1(rows);
  const withReceipt = (table) => (row) => {
    const record = toRecord(table, { ...row, receivedAt: new Date().toISOString() });
    return { ...record, receipt: receiptFor(table, record) };
  };
  return {
    jobs: [{ ...jobs[0], ...storedStateOf({ ...rows, job: jobs[0], photos, seals, notes }) }],
    photos: photos.map(({ late, ...photo }) => photo),
    notes: notes.map(withReceipt('notes')),
    search: [{ id: rows.job.id, ...searchEntryOf(rows, seals[0]) }],
    seals: seals.map(withReceipt('seals')),
  };
};

const saveUpgraded = async (sql, upgraded) => {
  const all = (table) => JSON.stringify(upgraded.flatMap((job) => job[table]));
  for (const table of ['jobs', 'photos', 'notes']) {
    await sql.run(
      `UPDATE ${table} SET record = value FROM jsonb_array_elements($1::text::jsonb)
       WHERE id = (value ->> 'id')::uuid`,
      all(table),
    );
  }
  await sql.run(
    `UPDATE jobs SET search_text = value ->> 'searchText', search_codes = value ->> 'searchCodes'
     FROM jsonb_array_elements($1::text::jsonb) WHERE id = (value ->> 'id')::uuid`,
    all('search'),
  );
  await sql.run(
    `INSERT INTO seals (id, job_id, owner_id, record)
     SELECT (value ->> 'id')::uuid, id, owner_id, value FROM jsonb_array_elements($1::text::jsonb)
     JOIN jobs ON id = (value ->> 'jobId')::uuid`,
    all('seals'),
  );
};

/** Seals the jobs that 1.0.0 completed, and records what its edits and deletions knew. */
export const upgradeJobs = async (sql) => {
  const receiptFor = await loadReceipts(sql);
  const tables = ['jobs', ...OLD_TABLES];
  // An upgraded phone pulls everything again, so these rows need no new change time.
  for (const table of tables) await sql.run(`ALTER TABLE ${table} DISABLE TRIGGER stamp`);
  let lastId = '00000000-0000-0000-0000-000000000000';
  while (lastId) {
    const page = await sql.all(
      `SELECT record AS job, ${OLD_TABLES.map(childrenIn)} FROM jobs
       WHERE id > $1 ORDER BY id LIMIT ${JOBS_AT_ONCE}`,
      lastId,
    );
    await saveUpgraded(
      sql,
      page.map((rows) => upgradeJob(rows, receiptFor)),
    );
    lastId = page.at(-1)?.job.id;
  }
  for (const table of tables) {
    await sql.run(`ALTER TABLE ${table} ENABLE TRIGGER stamp, DROP COLUMN late`);
  }
};
