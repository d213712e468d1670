import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, isOnDisk, serverForFile } from '../support/serverChecks.js';
import {
  aJob,
  aNote,
  aPhoto,
  at,
  deleted,
  recordsOf,
  sampleFile,
  syncWholeJob,
} from '../support/serverRecords.js';

const server = serverForFile();

test('a pull with nothing new is empty and keeps its place', async () => {
  const worker = await server.signUp();
  await syncWholeJob(worker);
  const { since, checkpoint } = await worker.pull();
  assert.deepEqual(await worker.pull(since), {
    changes: [],
    checkpoint,
    since,
    hasMore: false,
    membership: null,
    removedOrgIds: [],
  });
  for (const bad of ['soon', '0000-01-01T00:00:00Z', '2024-02-30T00:00:00Z']) {
    assertRefused(await worker.call('GET', `/sync/pull?since=${bad}`), 400, 'invalid');
  }
});

test('every page gives a job before its rows, though the job changed after them', async () => {
  const worker = await server.signUp();
  const jobs = [aJob(), aJob()];
  for (const job of jobs) {
    await worker.push(['jobs', job], ...Array.from({ length: 300 }, () => ['notes', aNote(job)]));
  }
  await worker.push(...jobs.map((job) => ['jobs', { ...job, updatedAt: at(9) }]));

  const first = await worker.pull();
  const second = await worker.pull(first.since);
  assert.deepEqual([first.hasMore, second.hasMore], [true, false]);
  const seen = new Set();
  for (const { record } of [...first.changes, ...second.changes]) {
    assert.ok(!record.jobId || seen.has(record.jobId));
    seen.add(record.id);
  }
  assert.equal(seen.size, 602);
});

test('a deleted job is purged 30 days after the server heard of it, and no edit brings it back', async () => {
  const worker = await server.signUp();
  const [doomed, kept] = [await syncWholeJob(worker), await syncWholeJob(worker)];
  const longOffline = await worker.pull();
  // Deleted years ago by the device's clock.
  await worker.push(['jobs', deleted(doomed.job, ...doomed.rows)]);
  await server.db.system.run(
    "UPDATE jobs SET deleted_at = deleted_at - interval '29 days' WHERE id = $1",
    doomed.job.id,
  );
  await server.keepHouse();
  assert.ok(isOnDisk(server, doomed.keys.photo));

  await server.purgeDeleted();
  for (const key of Object.values(doomed.keys)) assert.ok(!isOnDisk(server, key));
  for (const key of Object.values(kept.keys)) assert.ok(isOnDisk(server, key));
  const tombstone = [{ table: 'jobs', record: { id: doomed.job.id, deleted: true, purged: true } }];
  const heard = await worker.pull(longOffline.since);
  assert.deepEqual(heard.changes, tombstone);

  const revival = [
    ['jobs', { ...doomed.job, updatedAt: at(59) }],
    ['photos', aPhoto(doomed.job)],
  ];
  assert.deepEqual(await worker.push(...revival), ['jobPurged', 'jobPurged']);
  assert.deepEqual((await worker.pull(heard.since)).changes, tombstone);
});

test('a later edit brings a deleted job back with all its rows, and calls off the purge', async () => {
  const worker = await server.signUp();
  const { job, rows } = await syncWholeJob(worker);
  await worker.push(['jobs', deleted(job, ...rows)]);
  await worker.push(['jobs', { ...job, updatedAt: at(46) }]);
  await server.purgeDeleted();
  const pulled = await worker.pull();
  assert.deepEqual([pulled.changes.length, recordsOf(pulled, 'jobs')[0].deleted], [7, false]);
});

test('a deleted photo’s file is purged too', async () => {
  const worker = await server.signUp();
  const job = aJob();
  const photo = aPhoto(job);
  await worker.push(['jobs', job], ['photos', photo]);
  const { remoteKey } = (await worker.upload('photo', photo.id, sampleFile('photo'))).body;
  await worker.push(['photos', { ...photo, deleted: true, updatedAt: at(9) }]);
  await server.purgeDeleted();
  assert.ok(!isOnDisk(server, remoteKey));
  const [kept] = recordsOf(await worker.pull(), 'photos');
  assert.deepEqual([kept.deleted, kept.remoteKey], [true, null]);
});
