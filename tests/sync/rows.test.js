import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phone } from '../../scripts/standins/phone.js';
import { deleteJob } from '../../services/jobs/deleteJob.js';
import { updateJob } from '../../services/jobs/editJob.js';
import { addNote } from '../../services/jobs/notes.js';
import { deletePhoto } from '../../services/photos/editPhoto.js';
import { completeJob } from '../../services/signOff/completion.js';
import { downloadJobFiles } from '../../services/sync/downloads.js';
import { createHandset, newWorker, secondPhone, serveHandsets } from '../support/handset.js';
import { loseAnswer, loseRequest, SERVER_FAULT } from '../support/network.js';
import { drawJpeg } from '../support/pictures.js';
import { shoot, sign, startJob, startSignedJob } from '../support/worker.js';

const world = serveHandsets();

const HOUR_MS = 60 * 60 * 1000;

const rename = (handset, job, customerName) => handset.act(updateJob, job.id, { customerName });

const jobOf = async (handset, job) => (await handset.job(job)).job;

const countOnServer = async (table, job) =>
  (await world.server.db.system.all(`SELECT 1 FROM ${table} WHERE job_id = $1`, job.id)).length;

test('the server saves, and its answer is lost: the retry makes no duplicate', async () => {
  const worker = await newWorker();
  const job = await worker.act(startSignedJob, { notes: 'Sample note' });
  world.network.once('POST /sync/push', loseAnswer);
  world.network.once('POST /media', loseAnswer);

  assert.equal((await worker.sync()).isOffline, true);
  await worker.sync();
  assert.equal((await jobOf(worker, job)).syncState, 'pending');
  await worker.sync();

  assert.equal((await jobOf(worker, job)).syncState, 'synced');
  const tables = ['photos', 'notes', 'outcomes', 'media'];
  const counts = await Promise.all(tables.map((table) => countOnServer(table, job)));
  assert.deepEqual(counts, [2, 1, 1, 3]);
  assert.equal(world.network.count('POST /media'), 3, 'the pull showed that the file had arrived');
});

test('an edit made with the clock set back an hour holds, and reaches the other phone', async () => {
  const worker = await newWorker();
  const job = await worker.act(startJob);
  await worker.sync();
  const other = await secondPhone(worker);

  worker.clockErrorMs = -HOUR_MS;
  await rename(worker, job, 'Renamed');
  await worker.sync();
  await other.sync();

  assert.equal((await jobOf(worker, job)).customerName, 'Renamed');
  assert.equal((await other.jobs())[0].customerName, 'Renamed');
});

test('an edit from a clock that runs ahead does not outrank later edits', async () => {
  const worker = await newWorker();
  worker.clockErrorMs = 24 * HOUR_MS;
  const job = await worker.act(startJob);
  await worker.sync();
  const other = await secondPhone(worker);
  await rename(other, job, 'Later');
  await other.sync();
  await worker.sync();
  assert.equal((await jobOf(worker, job)).customerName, 'Later');
});

for (const call of ['POST /sync/push', 'GET /sync/pull']) {
  test(`an edit made during ${call} is kept, and sent`, async () => {
    const worker = await newWorker();
    const job = await worker.act(startJob);
    world.network.once(call, (_, pass) => rename(worker, job, 'Meanwhile').then(pass));
    await worker.sync();
    const { customerName, syncState } = await jobOf(worker, job);
    assert.deepEqual([customerName, syncState], ['Meanwhile', 'synced']);
    assert.equal((await (await secondPhone(worker)).jobs())[0].customerName, 'Meanwhile');
  });
}

test('a push that fails for now leaves its items with one more attempt and the error', async () => {
  const worker = await newWorker();
  const job = await worker.act(startJob);
  const answers = [
    loseRequest(),
    SERVER_FAULT,
    { status: 408, body: {} },
    { status: 429, body: {} },
    { status: 200, type: 'text/html', body: '<h1>Sign in to this Wi-Fi</h1>' },
    { status: 200, body: { results: [] } },
  ];
  for (const [index, answer] of answers.entries()) {
    world.network.once('POST /sync/push', () => answer);
    const { error } = await worker.sync();
    assert.deepEqual(await worker.rows('SELECT attempts, lastError, rejected FROM outbox'), [
      { attempts: index + 1, lastError: error.message, rejected: false },
    ]);
  }
  await worker.sync();
  assert.equal((await jobOf(worker, job)).syncState, 'synced');
});

test('a 4xx marks one job with its reason, the rest go on, and Retry sends it again', async () => {
  const worker = await newWorker();
  const names = ['First', 'Refused', 'Third'];
  const jobs = [];
  for (const customerName of names) jobs.push(await worker.act(startJob, { customerName }));
  const refusal = { status: 413, body: { code: 'requestTooLarge', message: 'Sample reason.' } };
  world.network.rule = ({ body }, pass) => (body.includes('Refused') ? refusal : pass());
  const states = async () => (await worker.jobs()).map((job) => job.syncState);

  await worker.sync();
  assert.deepEqual(await states(), ['synced', 'error', 'synced']);
  assert.equal((await jobOf(worker, jobs[1])).syncError, 'Sample reason.');

  world.network.mend();
  await worker.sync();
  assert.deepEqual(await states(), ['synced', 'error', 'synced']);
  await worker.retry(jobs[1].id);
  assert.deepEqual(await states(), ['synced', 'synced', 'synced']);
});

test('an item that the server rejects shows the server’s reason', async () => {
  const worker = await newWorker();
  const job = await worker.act(startJob);
  await worker.act(({ db }) => db.write((sql) => sql.update('jobs', job.id, { reference: '' })));
  await worker.sync();
  const { syncState, syncError } = await jobOf(worker, job);
  assert.equal(syncState, 'error');
  assert.match(syncError, /Enter a reference/);
});

test('a photo waits until it is processed, and its job does not', async () => {
  const worker = await newWorker();
  const job = await worker.act(startJob);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.beforeDecode = () => held;
  await worker.act(shoot, job, 'before');

  await worker.act(({ sync }) => sync.run());
  assert.deepEqual(await worker.rows('SELECT tableName FROM outbox'), [{ tableName: 'photos' }]);
  assert.equal(await countOnServer('photos', job), 0);

  release();
  await worker.sync();
  assert.equal((await worker.job(job)).photos[0].uploadState, 'uploaded');
});

test('a job completed offline with 100 photos and 500 notes arrives whole', async () => {
  const worker = await newWorker();
  const job = await worker.act(startJob);
  const bytes = await drawJpeg({ width: 30, height: 40 });
  await worker.act(shoot, job, 'before', { bytes });
  await worker.act(shoot, job, 'after', { bytes });
  await worker.act(sign, job);
  for (let note = 0; note < 500; note += 1) await worker.act(addNote, job.id, { text: `${note}` });
  for (let shot = 2; shot < 100; shot += 1) await worker.act(shoot, job, 'after', { bytes });
  await worker.act(completeJob, job.id);

  const photosWhenCompleted = [];
  world.network.rule = async ({ call }, pass) => {
    const answer = await pass();
    if (call !== 'POST /sync/push') return answer;
    const stored = await world.server.db.system.first('SELECT * FROM jobs WHERE id = $1', job.id);
    if (stored.status === 'completed') photosWhenCompleted.push(await countOnServer('photos', job));
    return answer;
  };
  await worker.sync();
  assert.deepEqual(photosWhenCompleted, [100]);
  assert.equal((await jobOf(worker, job)).syncState, 'synced');

  const other = await secondPhone(worker);
  await other.act(downloadJobFiles, job.id);
  const view = await other.job(job);
  assert.equal(view.job.status, 'completed');
  assert.equal(view.notes.length, 500);
  assert.equal(view.photos.filter((photo) => photo.uris && !photo.isExtra).length, 100);
});

test('a deleted job’s files go at once if the server has them, and on every phone', async () => {
  const worker = await newWorker();
  const job = await worker.act(startSignedJob);
  await worker.sync();
  const other = await secondPhone(worker);
  await other.act(downloadJobFiles, job.id);

  await worker.act(deleteJob, job.id);
  await worker.workspace.photoQueue.idle();
  assert.deepEqual(worker.files(), []);

  await worker.sync();
  await other.sync();
  assert.deepEqual([await other.jobs(), other.files()], [[], []]);

  await world.server.purgeDeleted();
  await other.sync();
  assert.deepEqual(await other.rows('SELECT id FROM jobs UNION SELECT id FROM photos'), []);
});

test('what is deleted before it ever left the phone goes at once, and is never uploaded', async () => {
  const worker = await newWorker();
  const deleted = await worker.act(startSignedJob);
  const kept = await worker.act(startSignedJob);
  await worker.act(deleteJob, deleted.id);
  await worker.act(deletePhoto, (await worker.job(kept)).photos[0].id);
  await worker.workspace.photoQueue.idle();
  assert.equal(worker.files().length, 4);

  await worker.sync();
  assert.equal(world.network.count('POST /media'), 2);
  assert.equal(await countOnServer('photos', deleted), 0);
  assert.equal((await jobOf(worker, kept)).syncState, 'synced');
});

test('a deleted photo that other phones may know stays, unsent, until the server has the deletion', async () => {
  const worker = await newWorker();
  const job = await worker.act(startJob);
  const photo = await worker.act(shoot, job, 'before');
  world.network.once('POST /media', loseRequest);
  await worker.sync();
  await worker.act(deletePhoto, photo.id);
  await worker.workspace.photoQueue.idle();
  assert.equal(worker.files().length, 3);

  await worker.retry();
  assert.deepEqual([worker.files(), await countOnServer('media', job)], [[], 0]);
});

test('a deletion that another phone outranks loses no file', async () => {
  const worker = await newWorker();
  const edited = await worker.act(startSignedJob);
  const completed = await worker.act(startSignedJob);
  world.network.once('POST /media', loseRequest);
  await worker.sync();
  const other = await secondPhone(worker);

  await worker.act(deleteJob, edited.id);
  await worker.act(deletePhoto, (await worker.job(completed)).photos[0].id);
  await worker.workspace.photoQueue.idle();
  await rename(other, edited, 'Still wanted');
  await other.act(completeJob, completed.id);
  await other.sync();
  await worker.retry();
  await other.sync();

  for (const job of [edited, completed]) await other.act(downloadJobFiles, job.id);
  assert.equal(other.files().length, 14);
  assert.equal((await worker.jobs()).length, 2);
});

test('a new phone’s status says how its first pull is going', async () => {
  const a = await newWorker();
  await a.act(startJob);
  await a.sync();
  const b = await createHandset().signIn(a.email);
  assert.equal(b.workspace.sync.status.getState().hasPulled, false);
  world.network.once('GET /sync/pull', loseAnswer);
  assert.equal((await b.sync()).hasPulled, false);
  const { hasPulled, receivedJobs } = await b.sync();
  assert.deepEqual([hasPulled, receivedJobs], [true, 1]);

  await b.relaunch();
  assert.equal(b.workspace.sync.status.getState().hasPulled, true);
});
