import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { EDITABLE_FIELDS } from '../../rules/conflicts.js';
import { castCallers } from '../support/serverCast.js';
import { tableNames, serverForFile } from '../support/serverChecks.js';

// These tests go round the routes, to show that the database itself refuses.

const cast = {};
const server = serverForFile({}, async () => Object.assign(cast, await castCallers(server)));

const REFUSALS = ['42501', '23503', 'adminOnly', 'jobNotFound'];
const CHILDREN = ['photos', 'notes', 'outcomes', 'reports', 'seals'];
const CLOSED = [
  'sessions',
  'tokens',
  'magic_links',
  'rate_limits',
  'discarded_files',
  'receipt_key',
  'checkpoints',
  'deleted_accounts',
  'schemaversion',
];

/** The callers for whom a statement gives rows. Whatever it did is rolled back. */
const whoCan = async (statement, { pushing = false } = {}) => {
  const allowed = [];
  for (const [name, caller] of Object.entries(cast.callers)) {
    const outcome = await server.db
      .asUser(caller.id ?? '', async (sql) => {
        if (pushing) await sql.run("SELECT set_config('app.handover', 'on', true)");
        throw Object.assign(new Error('Roll back'), { rows: await sql.all(statement) });
      })
      .catch((error) => error);
    if (!outcome.rows && !REFUSALS.includes(outcome.code)) throw outcome;
    if (outcome.rows?.length > 0) allowed.push(name);
  }
  return allowed;
};

const assertOnly = async (names, statement, options) =>
  assert.deepEqual(await whoCan(statement, options), names, statement);

const inJob = (table, { job }) => `${table === 'jobs' ? 'id' : 'job_id'} = '${job.id}'`;

test('every table has row rules or is closed', async () => {
  const open = await server.db.system.all(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity",
  );
  assert.deepEqual(open, [{ tablename: 'schemaversion' }]);
  const triedBelow = ['jobs', ...CHILDREN, 'media', 'tombstones', 'users', 'orgs', 'memberships'];
  assert.deepEqual(new Set(await tableNames(server)), new Set([...triedBelow, ...CLOSED]));
  for (const table of CLOSED) await assertOnly([], `SELECT count(*) FROM ${table}`);
});

for (const table of ['jobs', ...CHILDREN, 'media']) {
  test(`${table}: the owner and their admin read, and nobody deletes or gives away`, async () => {
    const select = (whole) => `SELECT 1 FROM ${table} WHERE ${inJob(table, whole)}`;
    await assertOnly(['owner', 'admin'], select(cast));
    await assertOnly(['owner', 'admin'], select(cast), { pushing: true });
    await assertOnly(['owner'], select(cast.personal));
    await assertOnly(['admin'], select(cast.leftBehind));
    await assertOnly([], `DELETE FROM ${table} WHERE ${inJob(table, cast)} RETURNING 1`);
    await assertOnly([], `UPDATE ${table} SET owner_id = me() RETURNING 1`);
  });
}

test('only the owner edits a job or photo, and nobody edits the other rows', async () => {
  for (const table of ['jobs', ...CHILDREN]) {
    const edit = (whole) =>
      `UPDATE ${table} SET record = record WHERE ${inJob(table, whole)} RETURNING 1`;
    const ifEditable = (name) => (EDITABLE_FIELDS[table] ? [name] : []);
    await assertOnly(ifEditable('owner'), edit(cast));
    await assertOnly([], edit(cast.leftBehind));
    await assertOnly(ifEditable('removed'), edit(cast.leftBehind), { pushing: true });
  }
  await assertOnly([], 'UPDATE jobs SET org_id = NULL RETURNING 1');
});

test('only the owner attaches rows to a job, under either name', async () => {
  for (const table of CHILDREN) {
    const [column, value] = table === 'notes' ? [', search_text', ", ''"] : ['', ''];
    for (const ownerId of ['me()', `'${cast.callers.owner.id}'`]) {
      await assertOnly(
        ['owner'],
        `INSERT INTO ${table} (id, job_id, owner_id, record${column})
         VALUES ('${randomUUID()}', '${cast.job.id}', ${ownerId}, '{}'${value}) RETURNING 1`,
      );
    }
  }
});

test('a file is attached only by its record’s owner, in that record’s job', async () => {
  const { id } = await server.db.system.first(
    "SELECT id FROM photos WHERE job_id = $1 AND record ->> 'phase' = 'after'",
    cast.job.id,
  );
  const attach = (job) =>
    `INSERT INTO media (key, kind, record_id, job_id, owner_id, content_type, byte_size, sha256)
     VALUES ('${randomUUID()}', 'photo', '${id}', '${job.id}', me(), '', 1, '') RETURNING 1`;
  await assertOnly(['owner'], attach(cast.job));
  await assertOnly([], attach(cast.leftBehind.job), { pushing: true });
});

test('only members add jobs to a company, and a removed one only in a handover', async () => {
  const add = (ownerId) =>
    `INSERT INTO jobs (id, owner_id, org_id, record, day, created_ms, search_text)
     VALUES ('${randomUUID()}', ${ownerId}, '${cast.orgId}', '{"status": "open"}', '', 0, '')
     RETURNING 1`;
  const members = ['owner', 'fellow', 'admin'];
  await assertOnly(members, add('me()'));
  await assertOnly([...members, 'removed'], add('me()'), { pushing: true });
  await assertOnly(['owner'], add(`'${cast.callers.owner.id}'`));
});

test('people, companies and memberships', async () => {
  const {
    orgId,
    callers: { owner },
  } = cast;
  await assertOnly(['owner', 'admin'], `SELECT email FROM users WHERE id = '${owner.id}'`);
  await assertOnly([], 'SELECT password_hash FROM users');
  await assertOnly(
    ['owner'],
    `UPDATE users SET display_name = '' WHERE id = '${owner.id}' RETURNING 1`,
  );
  await assertOnly(
    ['owner', 'fellow', 'admin', 'removed'],
    `SELECT 1 FROM orgs WHERE id = '${orgId}'`,
  );
  await assertOnly(['admin'], `UPDATE orgs SET name = '' WHERE id = '${orgId}' RETURNING 1`);
  await assertOnly([], 'UPDATE orgs SET owner_id = me() RETURNING 1');
  await assertOnly(['owner', 'admin'], `SELECT 1 FROM memberships WHERE user_id = '${owner.id}'`);
  await assertOnly([], "UPDATE memberships SET role = 'admin' RETURNING 1");
  const join = (values) =>
    `INSERT INTO memberships (org_id, user_id, role, status) VALUES ('${orgId}', ${values}) RETURNING 1`;
  await assertOnly([], join("me(), 'admin', 'active'"));
  await assertOnly(['admin'], join("NULL, 'crew', 'invited'"));
});

test('tombstones are their owner’s', async () => {
  await server.db.system.run(
    'INSERT INTO tombstones (id, owner_id) VALUES ($1, $2)',
    randomUUID(),
    cast.callers.owner.id,
  );
  await assertOnly(['owner'], 'SELECT 1 FROM tombstones');
});

test('the functions that reach past the rules check their caller', async () => {
  const { orgId, job, ownerMembership } = cast;
  await assertOnly(['admin'], `SELECT lock_company_job('${job.id}')`);
  await assertOnly(
    ['admin'],
    `SELECT add_admin_note('${job.id}', '{"id": "${randomUUID()}"}', '', '{}')`,
  );
  await assertOnly(['owner'], `SELECT key FROM own_files(ARRAY['${cast.photo.id}'::uuid])`);
  await assertOnly(['admin'], `SELECT remove_member('${orgId}', '${ownerMembership.id}')`);
  await assertOnly(['admin'], `SELECT transfer_org('${orgId}', '${cast.callers.owner.id}')`);
  await assertOnly(['admin'], `SELECT delete_org('${orgId}')`);
  await assertOnly([], `SELECT purge_jobs(ARRAY['${job.id}'::uuid])`);
});
