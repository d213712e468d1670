import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, serverForFile, startCompany } from '../support/serverChecks.js';
import {
  aJob,
  aNote,
  anOutcome,
  aPhoto,
  aSeal,
  at,
  deleted,
  recordsOf,
  syncWholeJob,
} from '../support/serverRecords.js';

const server = serverForFile();

const evidenceFor = (job, photoCount) => [
  ...Array.from({ length: photoCount }, (_, position) => [
    'photos',
    aPhoto(job, { position, phase: position % 2 ? 'after' : 'before' }),
  ]),
  ['outcomes', anOutcome(job)],
];

/** What a device that was up to date pulls after pushing `rows`. */
const pullAfter = async (worker, ...rows) => {
  const { since } = await worker.pull();
  assert.deepEqual(
    await worker.push(...rows),
    rows.map(() => 'ok'),
  );
  return worker.pull(since);
};

test('a job comes back as sent: personal, the caller’s, with its UTC offsets', async () => {
  const [worker, other] = await Promise.all([server.signUp(), server.signUp()]);
  const job = aJob({
    ownerId: other.id,
    syncState: 'pending',
    customerName: `<b>5 & "so"</b>'); --\u0000`,
  });
  const takenAt = '2024-05-06T09:02:11.250+05:45';
  const pulled = await pullAfter(
    worker,
    ['photos', aPhoto(job, { takenAt, remoteKey: 'x' })],
    ['jobs', job],
  );
  const [kept] = recordsOf(pulled, 'jobs');
  assert.deepEqual(
    [kept.ownerId, kept.orgId, kept.syncState, kept.customerName],
    [worker.id, null, undefined, `<b>5 & "so"</b>'); --`],
  );
  assert.deepEqual(
    recordsOf(pulled, 'photos').map((photo) => [photo.takenAt, photo.remoteKey]),
    [[takenAt, null]],
  );
});

const sealFor = (job, rows) => {
  const records = rows.map(([, record]) => record);
  return ['seals', aSeal(job, records.slice(0, -1), records.at(-1))];
};

const WAYS_TO_SEND = {
  'at once, the seal first': (job, rows) => [[sealFor(job, rows), ...rows, ['jobs', job]]],
  'over three pushes': (job, rows) => [
    [['jobs', job], ...rows.slice(0, 60)],
    rows.slice(60),
    [sealFor(job, rows)],
  ],
};

for (const [way, plan] of Object.entries(WAYS_TO_SEND)) {
  test(`a job finished offline with 100 photos arrives whole when sent ${way}, each push twice`, async () => {
    const worker = await server.signUp();
    const job = aJob();
    for (const rows of plan(job, evidenceFor(job, 100))) {
      for (const attempt of ['answer lost', 'repeated']) {
        assert.deepEqual(
          await worker.push(...rows),
          rows.map(() => 'ok'),
          attempt,
        );
      }
    }
    const pulled = await worker.pull();
    assert.deepEqual(
      recordsOf(pulled, 'jobs').map(({ status }) => status),
      ['completed'],
    );
    assert.equal(pulled.changes.length, 103);
    assert.equal(recordsOf(pulled, 'seals')[0].snapshot.photos.length, 100);
  });
}

test('the later edit wins, and the device that lost pulls the winner', async () => {
  const worker = await server.signUp();
  const job = aJob({ customerName: 'Later', updatedAt: at(9) });
  await worker.push(['jobs', job]);
  const pulled = await pullAfter(worker, [
    'jobs',
    { ...job, customerName: 'Earlier', updatedAt: at(5) },
  ]);
  assert.equal(recordsOf(pulled, 'jobs')[0].customerName, 'Later');
});

test('a clock that runs ahead does not outrank later edits', async () => {
  const worker = await server.signUp();
  const job = aJob({ updatedAt: '2999-01-01T00:00:00Z' });
  const [kept] = recordsOf(await pullAfter(worker, ['jobs', job]), 'jobs');
  assert.ok(kept.updatedAt < '2999');
  const edit = {
    ...kept,
    editedAt: undefined,
    customerName: 'Edited',
    updatedAt: new Date(Date.parse(kept.updatedAt) + 1),
  };
  assert.equal(
    recordsOf(await pullAfter(worker, ['jobs', edit]), 'jobs')[0].customerName,
    'Edited',
  );
});

test('a photo’s caption can change, but never its time', async () => {
  const worker = await server.signUp();
  const job = aJob();
  const photo = aPhoto(job);
  await worker.push(['jobs', job], ['photos', photo]);
  const edit = { ...photo, caption: 'Scratch', takenAt: at(8), updatedAt: at(8) };
  const [kept] = recordsOf(await pullAfter(worker, ['photos', edit]), 'photos');
  assert.deepEqual([kept.caption, kept.takenAt], ['Scratch', photo.takenAt]);
});

test('outcomes and reports are only added, and another version is not answered with ok', async () => {
  const worker = await server.signUp();
  const { report, outcome } = await syncWholeJob(worker);
  const { since } = await worker.pull();
  assert.deepEqual(
    await worker.push(
      ['reports', { ...report, version: 9 }],
      ['outcomes', { ...outcome, signerName: 'Other' }],
      ['outcomes', { ...outcome, deleted: true }],
    ),
    ['notChanged', 'notChanged', 'onlyAdded'],
  );
  const pulled = await worker.pull(since);
  assert.equal(recordsOf(pulled, 'reports')[0].version, report.version);
  assert.equal(recordsOf(pulled, 'outcomes')[0].signerName, outcome.signerName);
});

test('a deletion must say what it knew, and covers no more', async () => {
  const worker = await server.signUp();
  const { job, rows } = await syncWholeJob(worker);
  const isDeletedAfter = async (...pushed) =>
    recordsOf(await pullAfter(worker, ...pushed), 'jobs')[0].deleted;
  assert.deepEqual(await worker.push(['jobs', { ...job, deleted: true }]), ['appTooOld']);
  assert.equal(await isDeletedAfter(['jobs', deleted(job, ...rows.slice(1))]), false);
  assert.equal(await isDeletedAfter(['jobs', deleted(job, rows[0])]), true);
  assert.equal(await isDeletedAfter(['notes', aNote(job)]), false);
});

test('the server takes more photos and notes than one phone makes, up to its own limit', async () => {
  const worker = await server.signUp();
  const job = aJob();
  await worker.push(['jobs', job]);
  for (const [table, aRecord] of Object.entries({ photos: aPhoto, notes: aNote })) {
    const [first, last, extra] = [1, 2, 3].map(() => [table, aRecord(job)]);
    await worker.push(first);
    const own = table === 'notes' ? ', search_text' : '';
    await server.db.system.run(
      `INSERT INTO ${table} (id, job_id, owner_id, record${own})
       SELECT gen_random_uuid(), job_id, owner_id, record${own} FROM ${table}, generate_series(1, 998)
       WHERE id = $1`,
      first[1].id,
    );
    assert.deepEqual(await worker.push(last, extra, first), ['ok', 'tooManyRows', 'ok']);
  }
});

test('a bad item is refused alone', async () => {
  const worker = await server.signUp();
  const job = aJob();
  const item = (table, record, recordId = record.id) => ({ table, recordId, op: 'upsert', record });
  const items = [
    null,
    item('users', aJob()),
    item('jobs', aJob({ customerName: '' })),
    item('jobs', aJob({ updatedAt: 'yesterday' })),
    item('jobs', aJob(), job.id),
    item('photos', aPhoto(job, { caption: 'x'.repeat(201) })),
    item('photos', aPhoto(aJob())),
    item('jobs', aJob({ orgId: (await startCompany(server)).orgId })),
    item('jobs', job),
  ];
  const { results } = await worker.ok('POST', '/sync/push', { items });
  assert.deepEqual(
    results.map(({ error }) => error?.code),
    [...Array(6).fill('invalid'), 'jobNotFound', 'notInCompany', undefined],
  );
  assert.deepEqual(results.at(-1), { recordId: job.id, status: 'ok' });
  assert.deepEqual(
    (await worker.pull()).changes.map(({ record }) => record.id),
    [job.id],
  );

  const tooMany = { items: Array(501).fill(item('jobs', aJob())) };
  assertRefused(await worker.call('POST', '/sync/push', tooMany), 400, 'invalid');
});
