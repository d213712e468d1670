import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { arrangeJob } from '../../rules/arrangeJob.js';
import { PASSWORD, startTestServer } from '../support/server.js';
import { signedInClient } from '../support/serverClient.js';
import { aJob, aNote, anOutcome, aPhoto, at, recordsOf } from '../support/serverRecords.js';

const FIXTURES = fileURLToPath(new URL('../fixtures', import.meta.url));

const signIn = async ({ url, nobody }, email) =>
  signedInClient(url, await nobody.ok('POST', '/auth/signin', { email, password: PASSWORD }));

for (const name of readdirSync(FIXTURES).filter((entry) => entry.startsWith('server-'))) {
  test(`the data of ${name} opens, and devices carry on from where they were`, async (t) => {
    const read = (...path) => readFileSync(join(FIXTURES, name, ...path));
    const expected = JSON.parse(read('expected.json'));
    const server = await startTestServer({ dump: String(read('database.sql')) });
    t.after(server.close);
    cpSync(join(FIXTURES, name, 'media'), join(server.dataDir, 'media'), { recursive: true });
    const [admin, crew] = [
      await signIn(server, expected.admin),
      await signIn(server, expected.crew),
    ];

    // Later releases may add fields, but not lose or change any. Seals took the place of `late`.
    const { changes, membership } = await crew.pull();
    assert.equal(changes.length, expected.pulled.changes.length);
    for (const [index, { record }] of expected.pulled.changes.entries()) {
      const { late, ...kept } = record;
      assert.deepEqual({ ...changes[index].record, ...kept }, changes[index].record);
    }
    const keys = [
      membership.org.logoKey,
      ...changes.map(({ record }) => record.remoteKey ?? record.signatureKey).filter(Boolean),
    ];
    assert.equal(keys.length, 4);
    for (const key of keys) {
      assert.deepEqual(await admin.ok('GET', `/media/${key}`), read('media', key.slice(0, 2), key));
    }

    const { jobs } = await admin.ok('GET', '/org/jobs');
    assert.deepEqual(
      jobs.map((job) => job.customerName),
      ['Élodie Sample'],
    );
    assert.equal((await admin.ok('GET', '/org/jobs?q=elodie+reopened')).jobs.length, 1);
    const note = aNote(jobs[0]);
    await crew.push(['notes', note]);
    assert.deepEqual(
      recordsOf(await crew.pull(expected.pulled.since), 'notes').map(({ id }) => id),
      [note.id],
    );
  });
}

/** SQL that adds a company job of the fixture's crew, in the tables of 1.0.0. */
const storedByRelease1 = ({ userId, orgId }, job, children) => {
  const insert = (table, { late = false, ...record }, columns) => {
    const row = {
      id: record.id,
      owner_id: userId,
      record: JSON.stringify(record),
      late,
      ...columns,
    };
    const values = Object.values(row).map((value) => `'${value}'`);
    return `INSERT INTO public.${table} (${Object.keys(row)}) VALUES (${values});`;
  };
  const listing = { org_id: orgId, day: '2024-05-06', created_ms: 0, search_text: '' };
  return [
    insert('jobs', job, { ...listing, ...(job.deleted && { deleted_at: 'now' }) }),
    ...children.map(([table, record]) =>
      insert(table, record, { job_id: job.id, ...(table === 'notes' && { search_text: '' }) }),
    ),
  ].join('');
};

test('the jobs that 1.0.0 completed gain seals, which leave out what came late', async (t) => {
  const read = (name) => String(readFileSync(join(FIXTURES, 'server-1.0.0', name)));
  const expected = JSON.parse(read('expected.json'));
  const statements = [read('database.sql')];
  const add = (fields, more = () => []) => {
    const job = aJob({
      status: 'completed',
      completedAt: at(30),
      reopenCount: 0,
      deleted: false,
      ...fields,
    });
    const shot = (phase, others) => [
      'photos',
      aPhoto(job, { phase, position: 1, deleted: false, ...others }),
    ];
    const children = [
      shot('before'),
      ['outcomes', anOutcome(job, { position: 1 })],
      ...more(job, shot),
    ];
    statements.push(storedByRelease1(expected.pulled.membership, job, children));
    return job;
  };
  const withLateRows = add({ itemDescription: 'Van AB12 CDE' }, (job, shot) => [
    shot('after'),
    shot('after', { deleted: true }),
    shot('after', { late: true }),
    ['outcomes', anOutcome(job, { type: 'refused', position: 2, late: true })],
  ]);
  const onlyWholeWithLate = add({}, (_, shot) => [shot('after', { late: true })]);
  const reopening = (job) => ['notes', aNote(job, { text: 'Reopened by a company admin.' })];
  const completedAgain = add({ reopenCount: 1 }, (job, shot) => {
    const signedFor = shot('after', { late: true });
    const snapshot = { ackText: job.ackText, job, photos: [signedFor[1]] };
    const signedAgain = ['outcomes', anOutcome(job, { position: 2, snapshot })];
    return [shot('after'), signedFor, reopening(job), signedAgain];
  });
  const reopened = add({ reopenCount: 1, status: 'open', completedAt: null }, (job) => [
    reopening(job),
  ]);
  const deleted = add({ deleted: true }, (_, shot) => [shot('after')]);

  const server = await startTestServer({ dump: statements.join('\n') });
  t.after(server.close);
  const [admin, crew] = [await signIn(server, expected.admin), await signIn(server, expected.crew)];
  const summaryOf = async ({ id }) => {
    const rows = await admin.ok('GET', `/org/jobs/${id}`);
    const { job, photos, outcome, otherOutcomes, reopenings } = arrangeJob(rows);
    assert.deepEqual([rows.job.status, rows.job.reopenCount], [job.status, reopenings.length]);
    const names = [...photos, outcome, ...otherOutcomes].map(
      ({ number, type, isExtra }) => `${isExtra ? 'extra ' : ''}${number ?? type}`,
    );
    return [job.completedAt, job.reopenCount, names.join()];
  };
  assert.deepEqual(await summaryOf(withLateRows), [
    at(30),
    0,
    'B1,A1,extra A2,signed,extra refused',
  ]);
  assert.deepEqual(await summaryOf(onlyWholeWithLate), [at(30), 0, 'B1,A1,signed']);
  assert.deepEqual(await summaryOf(completedAgain), [at(30), 1, 'B1,A1,A2,signed,signed']);
  assert.deepEqual(await summaryOf(reopened), [null, 1, 'B1,signed']);

  assert.equal((await admin.ok('GET', '/org/jobs?q=ab12cde')).jobs[0].id, withLateRows.id);

  // A phone may send a row again. The deletion knew it, so the job stays deleted.
  const photo = recordsOf(await crew.pull(), 'photos').find(({ jobId }) => jobId === deleted.id);
  assert.deepEqual(await crew.push(['photos', photo]), ['ok']);
  const { jobs } = await admin.ok('GET', '/org/jobs?status=deleted');
  assert.deepEqual(
    jobs.map(({ id }) => id),
    [deleted.id],
  );
  await admin.ok('POST', `/org/jobs/${deleted.id}/restore`);
  assert.deepEqual(await summaryOf(deleted), [at(30), 0, 'B1,A1,signed']);
});
