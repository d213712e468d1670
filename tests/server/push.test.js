import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, serverForFile } from '../support/serverChecks.js';
import {
  aJob,
  aNote,
  anOutcome,
  aPhoto,
  at,
  completed,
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

const WAYS_TO_SEND = {
  'once, with its rows': (job, rows) => [[['jobs', completed(job)], ...rows]],
  'open first and completed last in one push': (job, rows) => [
    [['jobs', job], ...rows, ['jobs', completed(job)]],
  ],
  'over three pushes': (job, rows) => [
    [['jobs', job], ...rows.slice(0, 60)],
    rows.slice(60),
    [['jobs', completed(job)]],
  ],
  'completed, before its rows': (job, rows) => [
    [['jobs', completed(job)]],
    rows.slice(0, 60),
    rows.slice(60),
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
    assert.equal(pulled.changes.filter(({ record }) => record.late === false).length, 101);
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
    customerName: 'Edited',
    updatedAt: new Date(Date.parse(kept.updatedAt) + 1),
  };
  assert.equal(
    recordsOf(await pullAfter(worker, ['jobs', edit]), 'jobs')[0].customerName,
    'Edited',
  );
});

test('a worker cannot reopen a completed job', async () => {
  const worker = await server.signUp();
  const { job } = await syncWholeJob(worker);
  const attempt = { ...job, status: 'open', reopenCount: 5, updatedAt: at(50) };
  const [kept] = recordsOf(await pullAfter(worker, ['jobs', attempt]), 'jobs');
  assert.deepEqual([kept.status, kept.reopenCount], ['completed', 0]);
});

test('a photo’s caption can change up to the completion, but never its time', async () => {
  const worker = await server.signUp();
  const job = aJob();
  const photo = aPhoto(job);
  await worker.push(['jobs', job], ['photos', photo]);
  const edit = { ...photo, caption: 'Scratch', takenAt: at(8), updatedAt: at(8) };
  const [kept] = recordsOf(
    await pullAfter(worker, ['jobs', completed(job)], ['photos', edit]),
    'photos',
  );
  assert.deepEqual([kept.caption, kept.takenAt], ['Scratch', photo.takenAt]);

  const tooLate = { ...edit, caption: 'Other', deleted: true, updatedAt: at(40) };
  assert.deepEqual(recordsOf(await pullAfter(worker, ['photos', tooLate]), 'photos'), [kept]);
});

test('another device’s photo and outcome after the completion are kept and marked late', async () => {
  const worker = await server.signUp();
  const { job } = await syncWholeJob(worker);
  const { changes } = await pullAfter(worker, ...evidenceFor(job, 1));
  assert.deepEqual(
    changes.map(({ table, record }) => [table, record.late]),
    [
      ['jobs', undefined],
      ['photos', true],
      ['outcomes', true],
    ],
  );
});

test('notes and outcomes are only added', async () => {
  const worker = await server.signUp();
  const { note, outcome } = await syncWholeJob(worker);
  const pulled = await pullAfter(
    worker,
    ['notes', { ...note, text: 'Other' }],
    ['outcomes', { ...outcome, signerName: 'Other' }],
  );
  assert.equal(recordsOf(pulled, 'notes')[0].text, note.text);
  assert.equal(recordsOf(pulled, 'outcomes')[0].signerName, outcome.signerName);
  assert.deepEqual(await worker.push(['notes', { ...note, deleted: true }]), ['onlyAdded']);
});

test('a deletion needs only the record’s id', async () => {
  const worker = await server.signUp();
  const { job } = await syncWholeJob(worker);
  await worker.ok('POST', '/sync/push', {
    items: [{ table: 'jobs', recordId: job.id, op: 'delete' }],
  });
  assert.equal(recordsOf(await worker.pull(), 'jobs')[0].deleted, true);
});

test('a job holds 100 photos and 500 notes, and a deletion makes room', async () => {
  const worker = await server.signUp();
  const job = aJob();
  const rows = evidenceFor(job, 100);
  await worker.push(['jobs', job], ...rows);
  const extra = ['photos', aPhoto(job)];
  assert.deepEqual(await worker.push(extra), ['tooManyPhotos']);
  assert.deepEqual(await worker.push(extra, ['photos', { ...rows[0][1], deleted: true }]), [
    'ok',
    'ok',
  ]);

  const notes = Array.from({ length: 500 }, () => ['notes', aNote(job)]);
  assert.deepEqual(await worker.push(...notes), Array(500).fill('ok'));
  assert.deepEqual(await worker.push(['notes', aNote(job)], notes[0]), ['tooManyNotes', 'ok']);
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
    item('jobs', aJob({ orgId: job.id })),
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
