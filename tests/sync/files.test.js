import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { phone } from '../../scripts/standins/phone.js';
import { fileUri, reportPath } from '../../services/files/paths.js';
import { readBacklog } from '../../services/sync/backlog.js';
import { downloadJobFiles, downloadReportFile } from '../../services/sync/downloads.js';
import { newWorker, secondPhone, serveHandsets } from '../support/handset.js';
import { createMediaStandIn } from '../support/mediaStandIn.js';
import { loseRequest, SERVER_FAULT } from '../support/network.js';
import { storeReport } from '../support/storedReport.js';
import { shoot, startJob, startSignedJob } from '../support/worker.js';

const world = serveHandsets();

const read = (uri) => readFileSync(new URL(uri));

const startUpload = async () => {
  const media = createMediaStandIn();
  world.network.rule = media.rule;
  const worker = await newWorker();
  const job = await worker.act(startJob);
  await worker.act(shoot, job, 'before');
  const photo = async () => (await worker.job(job)).photos[0];
  return { media, worker, job, photo };
};

const startNewPhone = async () => {
  const worker = await newWorker();
  const job = await worker.act(startSignedJob);
  const report = await worker.act(storeReport, job);
  await worker.sync();
  return { worker, job, report, fresh: await secondPhone(worker) };
};

for (const fault of ['isFailing', 'isOffline']) {
  test(`uploads back off, and turn red at the fifth failure (${fault})`, async () => {
    const { media, worker, job, photo } = await startUpload();
    media[fault] = true;
    worker.stoppedClockMs = Date.now();

    await worker.sync();
    const states = [(await photo()).uploadState];
    for (const [index, seconds] of [5, 30, 120, 600, 600].entries()) {
      worker.stoppedClockMs += seconds * 1000 - 1;
      await worker.sync();
      assert.equal(world.network.count('POST /media'), index + 1);
      worker.stoppedClockMs += 1;
      await worker.sync();
      assert.equal(world.network.count('POST /media'), index + 2);
      states.push((await photo()).uploadState);
    }
    assert.deepEqual(states, ['pending', 'pending', 'pending', 'pending', 'failed', 'failed']);
    assert.equal((await worker.job(job)).job.syncState, 'pending');

    await worker.sync();
    const { waitingFiles, lastError } = await worker.act(readBacklog);
    assert.equal(waitingFiles, 1);
    assert.match(lastError, /Sample fault|could not be reached/);

    media[fault] = false;
    await worker.retry(job.id);
    const { uploadState, remoteKey, uris } = await photo();
    assert.equal(uploadState, 'uploaded');
    assert.deepEqual(media.files.get(remoteKey), read(uris.original));
  });
}

test('a phone with no signal runs up no failures, and sends no photo before its job', async () => {
  const { worker, photo } = await startUpload();
  world.network.rule = loseRequest;
  for (let attempt = 0; attempt < 6; attempt += 1) await worker.sync();
  assert.equal((await photo()).uploadState, 'pending');
  assert.equal(world.network.count('POST /media'), 0);
});

test('setting the clock back does not put off a retry', async () => {
  const { media, worker, photo } = await startUpload();
  media.isFailing = true;
  await worker.sync();
  media.isFailing = false;
  worker.clockErrorMs = -60 * 60 * 1000;
  await worker.sync();
  assert.equal((await photo()).uploadState, 'uploaded');
});

test('a slow upload holds up neither the shutter nor a sign-out', async () => {
  const { media, worker, job } = await startUpload();
  media.isSlow = true;
  const syncing = worker.sync();
  await once(media, 'held');
  await worker.act(shoot, job, 'after');
  assert.equal((await worker.job(job)).job.syncState, 'pending');
  await worker.signOut();
  await syncing;

  media.isSlow = false;
  await worker.signIn(worker.email);
  await worker.sync();
  assert.equal(media.files.size, 2);
});

test('a file that is damaged or gone fails its job with the reason, and the others go up', async () => {
  const worker = await newWorker();
  const job = await worker.act(startSignedJob);
  const [before, after] = (await worker.job(job)).photos;
  rmSync(new URL(before.uris.original));
  writeFileSync(new URL(after.uris.original), read(after.uris.original).subarray(0, 200));
  await worker.sync();

  const view = await worker.job(job);
  assert.equal(view.job.syncState, 'error');
  assert.deepEqual(
    view.photos.map((photo) => photo.uploadState),
    ['failed', 'failed'],
  );
  const reasons = await worker.rows('SELECT lastError FROM uploads ORDER BY rowid');
  assert.match(reasons[0].lastError, /no longer on this phone/);
  assert.match(reasons[1].lastError, /size or hash differs/);
  assert.ok(view.outcome.signatureKey);
});

test('a new phone gets the jobs, and their files when they are opened', async () => {
  const { worker, job, report, fresh } = await startNewPhone();
  const listed = await fresh.job(job);
  assert.equal(listed.job.syncState, 'synced');
  assert.deepEqual([listed.photos[0].uris, listed.outcome.signatureUri], [null, null]);
  assert.deepEqual(fresh.files(), []);

  await Promise.all([1, 2].map(() => fresh.act(downloadJobFiles, job.id)));
  await fresh.act(downloadReportFile, report);
  assert.equal(world.network.count('GET /media'), 4);

  const [original, copy] = [await worker.job(job), await fresh.job(job)];
  assert.deepEqual(read(copy.photos[1].uris.original), read(original.photos[1].uris.original));
  assert.deepEqual(read(copy.outcome.signatureUri), read(original.outcome.signatureUri));
  assert.deepEqual(copy.outcome.snapshot, original.outcome.snapshot);
  assert.deepEqual(read(fileUri(fresh.workspace, reportPath(report))), report.bytes);
  assert.deepEqual(fresh.files().sort(), worker.files().sort());

  world.network.rule = loseRequest;
  await fresh.act(downloadJobFiles, job.id);
  await fresh.act(downloadReportFile, report);
});

test('a download that fails names the cause, and keeps no part of the file', async () => {
  const { job, report, fresh } = await startNewPhone();
  const changeBytes = (change) => async (_, pass) => {
    const answer = await pass();
    return { ...answer, body: change(answer.body) };
  };
  const causes = [
    ['offline', loseRequest],
    ['fileNotFound', () => ({ status: 404, body: { code: 'fileNotFound', message: 'Gone.' } })],
    ['badAnswer', () => ({ status: 404, type: 'text/html', body: '<h1>Not Found</h1>' })],
    ['downloadDamaged', changeBytes((bytes) => bytes.subarray(1))],
  ];
  for (const [code, rule] of causes) {
    world.network.rule = rule;
    await assert.rejects(fresh.act(downloadJobFiles, job.id), { code });
    await assert.rejects(fresh.act(downloadReportFile, report), { code });
  }
  world.network.rule = changeBytes((bytes) => bytes.reverse());
  await assert.rejects(fresh.act(downloadJobFiles, job.id), { code: 'downloadDamaged' });

  world.network.mend();
  phone.isDiskFull = true;
  await assert.rejects(fresh.act(downloadJobFiles, job.id), { code: 'noRoom' });
  phone.isDiskFull = false;
  assert.deepEqual(fresh.files(), []);
});

test('a photo that the other phone has not uploaded does not hold back the rest', async () => {
  const worker = await newWorker();
  const job = await worker.act(startSignedJob);
  world.network.once('POST /media', () => SERVER_FAULT);
  await worker.sync();
  const fresh = await secondPhone(worker);

  await assert.rejects(fresh.act(downloadJobFiles, job.id), { code: 'notUploadedYet' });
  const { photos, job: listed } = await fresh.job(job);
  assert.equal(listed.syncState, 'pending');
  assert.deepEqual(
    photos.map((photo) => photo.fileState),
    ['remote', 'ready'],
  );
});
