import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { phone } from '../../scripts/standins/phone.js';
import { deleteJob } from '../../services/jobs/deleteJob.js';
import { deleteAccount } from '../../services/session/deletion.js';
import { completeJob } from '../../services/signOff/completion.js';
import { readBacklog } from '../../services/sync/backlog.js';
import { downloadJobFiles, downloadReportFile } from '../../services/sync/downloads.js';
import { freeUpSpace, isWorthFreeing, previewFreeing } from '../../services/sync/freeSpace.js';
import { hire } from '../support/crew.js';
import { newWorker, serveHandsets, syncAll } from '../support/handset.js';
import { loseRequest } from '../support/network.js';
import { storeReport } from '../support/storedReport.js';
import { startSignedJob } from '../support/worker.js';

const world = serveHandsets();

const finishJob = async (worker) => {
  const job = await worker.act(startSignedJob);
  await worker.act(completeJob, job.id);
  return { job, report: await worker.act(storeReport, job) };
};

test('freeing keeps rows, thumbnails and open jobs, and the rest comes back online', async () => {
  const worker = await newWorker();
  const { job, report } = await finishJob(worker);
  await worker.act(startSignedJob);
  assert.equal((await worker.act(previewFreeing)).jobCount, 0, 'nothing is uploaded yet');
  await worker.sync();
  const [before, { photos }] = [worker.files().sort(), await worker.job(job)];
  const original = readFileSync(new URL(photos[0].uris.original));
  const bytes = photos[0].byteSize + photos[1].byteSize + report.byteSize;
  assert.deepEqual(await worker.act(previewFreeing), { jobCount: 1, bytes });
  assert.equal(await worker.act(isWorthFreeing), false);
  phone.isDiskFull = true;
  assert.equal(await worker.act(isWorthFreeing), true);
  phone.isDiskFull = false;

  assert.deepEqual(await worker.act(freeUpSpace), { jobCount: 1, bytes, keptCount: 0 });
  const freed = await worker.job(job);
  assert.equal(worker.files().length, before.length - 5);
  assert.ok(freed.photos.every((photo) => !photo.uris && existsSync(new URL(photo.thumbnailUri))));
  assert.deepEqual([freed.job.syncState, Boolean(freed.outcome.signatureUri)], ['synced', true]);

  await worker.act(downloadJobFiles, job.id);
  await worker.act(downloadReportFile, report);
  assert.deepEqual(worker.files().sort(), before);
  assert.deepEqual(readFileSync(new URL(photos[0].uris.original)), original);
});

test('nothing is freed on an old word: not offline, and not a file that the server has lost', async () => {
  const worker = await newWorker();
  const { job } = await finishJob(worker);
  await worker.sync();
  const fileCount = worker.files().length;
  world.network.rule = loseRequest;
  await assert.rejects(worker.act(freeUpSpace), { code: 'offline' });
  assert.equal(worker.files().length, fileCount);

  world.network.mend();
  const [{ remoteKey }] = (await worker.job(job)).photos;
  rmSync(join(world.server.dataDir, 'media', remoteKey.slice(0, 2), remoteKey));
  assert.equal((await worker.act(freeUpSpace)).keptCount, 1);
  assert.ok(existsSync(new URL((await worker.job(job)).photos[0].uris.original)));
  await worker.sync();
  assert.equal((await worker.act(freeUpSpace)).keptCount, 0, 'it was sent again');

  await worker.act(deleteJob, job.id);
  await worker.sync();
  assert.deepEqual(worker.files(), [], 'the thumbnails go with the job');
});

/** Leaves no room in any account. Call the result to give it back. */
const fillQuota = (t) => {
  const { config } = world.server;
  const quota = config.quotaGigabytes;
  const raise = () => (config.quotaGigabytes = quota);
  config.quotaGigabytes = 1e-9;
  t.after(raise);
  return raise;
};

test('a phone past its quota says so and keeps its files', async (t) => {
  const raiseQuota = fillQuota(t);
  const worker = await newWorker();
  const { job } = await finishJob(worker);
  await worker.sync();
  await worker.act(freeUpSpace);
  assert.match(
    (await worker.job(job)).job.syncError,
    /on the server, so the file stays on this phone/,
  );
  assert.equal(worker.files().length, 8);

  raiseQuota();
  await worker.retry();
  assert.equal((await worker.job(job)).job.syncState, 'synced');
});

test('Settings names the quota when it holds up a removed member’s hidden job', async (t) => {
  const { crew, remove } = await hire();
  fillQuota(t);
  await crew.act(startSignedJob);
  await remove();
  await syncAll(crew, crew);
  assert.match((await crew.act(readBacklog)).lastError, /so the file stays on this phone/);
});

test('past the quota, deleting erases a personal job’s files, but not a company’s only copies', async (t) => {
  const [worker, { admin, crew }] = [await newWorker(), await hire()];
  const raiseQuota = fillQuota(t);
  const [personal, company] = [await worker.act(startSignedJob), await crew.act(startSignedJob)];
  await syncAll(worker, crew);
  await worker.act(deleteJob, personal.id);
  await crew.act(deleteJob, company.id);
  await syncAll(worker, crew);
  assert.deepEqual([worker.files().length, crew.files().length], [0, 7]);
  await assert.rejects(crew.act(deleteAccount, { word: 'DELETE' }), {
    code: 'companyWorkUnsent',
    message: /Ask whoever runs the server for more/,
  });

  raiseQuota();
  await crew.act(deleteAccount, { word: 'DELETE' });
  const { photos, outcomes } = await admin.act(async ({ server }) => {
    await server.post(`/org/jobs/${company.id}/restore`);
    return server.get(`/org/jobs/${company.id}`);
  });
  const keys = [...photos.map(({ remoteKey }) => remoteKey), outcomes[0].signatureKey];
  assert.equal(keys.filter(Boolean).length, 3);
});
