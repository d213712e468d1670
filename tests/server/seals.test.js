import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, isOnDisk, serverForFile, startCompany } from '../support/serverChecks.js';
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

const pulled = async (worker, table) => recordsOf(await worker.pull(), table);

test('no push changes a seal, or the completion that it stands for', async () => {
  const worker = await server.signUp();
  const { job, seal, photo, after, outcome } = await syncWholeJob(worker);
  const [stored] = await pulled(worker, 'seals');
  const completedAt = '2020-01-01T00:00:00Z';
  const forged = { ...job, ackText: 'Other words', status: 'completed', completedAt };
  const earlier = { completedAt, receivedAt: completedAt, receipt: stored.receipt };
  assert.deepEqual(
    await worker.push(
      ['jobs', { ...forged, updatedAt: at(50) }],
      ['seals', { ...aSeal(forged, [photo, after], outcome, earlier), id: seal.id }],
      ['seals', aSeal(forged, [photo, after], outcome, earlier)],
    ),
    ['ok', 'notChanged', 'ok'],
  );
  const [first, second] = await pulled(worker, 'seals');
  assert.deepEqual(first, stored);
  assert.ok(second.receivedAt > first.receivedAt);
  assert.equal((await pulled(worker, 'jobs'))[0].completedAt, seal.completedAt);
});

test('a seal is taken only with the rows that it names, and if it meets the completion rule', async () => {
  const worker = await server.signUp();
  const job = aJob();
  const [before, after, outcome] = [aPhoto(job), aPhoto(job, { phase: 'after' }), anOutcome(job)];
  await worker.push(['jobs', job], ['photos', before], ['photos', after], ['outcomes', outcome]);
  const attempts = [
    ['jobIncomplete', aSeal(job, [after], outcome)],
    ['jobIncomplete', aSeal(job, [before, after], null)],
    ['rowsMissing', aSeal(job, [aPhoto(job), after], outcome)],
    ['rowsMissing', aSeal(job, [before, after], anOutcome(job))],
    ['rowsMissing', aSeal(job, [before, after], outcome, { reopenCount: 1 })],
    ['sealMismatch', aSeal(job, [{ ...after, phase: 'before' }, after], outcome)],
    ['sealMismatch', aSeal(job, [{ ...before, takenAt: at(9) }, after], outcome)],
    ['sealMismatch', aSeal(job, [{ ...before, sha256: 'a'.repeat(64) }, after], outcome)],
  ];
  assert.deepEqual(
    await worker.push(...attempts.map(([, seal]) => ['seals', seal])),
    attempts.map(([code]) => code),
  );
  assert.deepEqual(await worker.push(['jobs', { ...job, status: 'completed' }]), ['appTooOld']);
  assert.equal((await pulled(worker, 'jobs'))[0].status, 'open');
});

test('a sealed photo outlives another phone’s deletion, and its file is not purged', async () => {
  const worker = await server.signUp();
  const { photo, keys } = await syncWholeJob(worker);
  await worker.push(['photos', { ...photo, deleted: true, updatedAt: at(40) }]);
  await server.purgeDeleted();
  assert.ok((await pulled(worker, 'photos')).every((each) => !each.deleted));
  assert.ok(isOnDisk(server, keys.photo));
});

test('a worker reopens a personal job, but a company’s only with the admin’s own note', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const [personal, shared] = [await syncWholeJob(crew), await syncWholeJob(crew, { orgId })];
  const reopening = ({ job }, fields) => ['notes', aNote(job, { reopenCount: 1, ...fields })];
  const view = await admin.ok(
    'POST',
    `/org/jobs/${(await syncWholeJob(crew, { orgId })).job.id}/reopen`,
    {
      reason: 'Wrong room',
      createdAt: '2027-01-06T09:00:00.000-05:00',
    },
  );
  const { receipt, text, createdAt } = view.notes.at(-1);
  assert.deepEqual(
    [view.job.status, text, createdAt],
    ['open', 'Reopened by a company admin. Reason: Wrong room', '2027-01-06T09:00:00.000-05:00'],
  );
  assert.deepEqual(
    await crew.push(
      reopening(personal),
      reopening(shared),
      reopening(shared, { receipt, text, createdAt }),
    ),
    ['ok', 'adminOnly', 'adminOnly'],
  );
  const statusOf = async ({ job }) =>
    (await pulled(crew, 'jobs')).find(({ id }) => id === job.id).status;
  assert.deepEqual([await statusOf(personal), await statusOf(shared)], ['open', 'completed']);

  const completeAgain = (fields) => {
    const { job, photo, after, outcome } = personal;
    return crew.push(['seals', aSeal(job, [photo, after], outcome, fields)]);
  };
  await completeAgain({ reopenCount: 0 });
  assert.equal(await statusOf(personal), 'open', 'a phone that had not heard of the reopening');
  await completeAgain({ reopenCount: 1 });
  assert.equal(await statusOf(personal), 'completed');
});

test('a deleted company job is under Deleted until an admin restores it, or 30 days pass', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const [restored, purged] = [
    await syncWholeJob(crew, { orgId }),
    await syncWholeJob(crew, { orgId }),
  ];
  for (const { job, rows } of [restored, purged]) await crew.push(['jobs', deleted(job, ...rows)]);
  const list = async (query = '') => {
    const { jobs, deletedCount } = await admin.ok('GET', `/org/jobs${query}`);
    return [jobs.length, deletedCount];
  };
  assert.deepEqual(
    [await list(), await list('?status=deleted')],
    [
      [0, 2],
      [2, 2],
    ],
  );

  const path = `/org/jobs/${restored.job.id}/restore`;
  assertRefused(await crew.call('POST', path), 403, 'adminOnly');
  await admin.ok('POST', path);
  const { job, notes } = await admin.ok('POST', path);
  assert.deepEqual([job.status, job.deleted, notes.length], ['completed', false, 2]);
  await server.purgeDeleted();
  assert.deepEqual(await list(), [1, 0]);
  assert.ok(isOnDisk(server, restored.keys.photo) && !isOnDisk(server, purged.keys.photo));
});
