import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { phone, switchToNewPhone } from '../../scripts/standins/phone.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { retryPhotos } from '../../services/photos/processed.js';
import { closeWorkspace, openWorkspace } from '../../services/workspace.js';
import { filesOnPhone, openNewPhone, shoot, startJob, startSignedJob } from '../support/worker.js';

const SHUTTER_TIME = '2027-01-06T09:02:11.250+05:30';
const pathOf = (path) => fileURLToPath(new URL(path, import.meta.url));

const startWithOnePhoto = async () => {
  const workspace = await openNewPhone();
  const job = await startJob(workspace);
  await shoot(workspace, job, 'before');
  await workspace.photoQueue.idle();
  return { workspace, job };
};

/** Launches again, and checks that each photo is whole and that the disk holds nothing else. */
const relaunchAndCheck = async (userId, jobId) => {
  const workspace = await openWorkspace(userId);
  await workspace.photoQueue.idle();
  const { photos } = await loadJob(workspace, jobId);
  await closeWorkspace(workspace);

  const paths = photos.flatMap((photo) =>
    Object.values(photo.uris).map((uri) => fileURLToPath(uri)),
  );
  for (const path of paths) await sharp(path, { failOn: 'truncated' }).raw().toBuffer();
  for (const photo of photos) {
    const original = readFileSync(fileURLToPath(photo.uris.original));
    assert.equal(createHash('sha256').update(original).digest('hex'), photo.sha256);
  }
  assert.deepEqual(filesOnPhone(), paths.map((path) => relative(phone.root, path)).sort());
  return photos;
};

test('a process that is killed as the shutter frees has lost no shot', async () => {
  const { workspace, job } = await startWithOnePhoto();
  await closeWorkspace(workspace);
  const order = { userId: workspace.userId, jobId: job.id, takenAt: SHUTTER_TIME };
  const { signal, stderr } = spawnSync(
    process.execPath,
    [...process.execArgv, pathOf('./killedPhone.js'), JSON.stringify(order)],
    { env: { ...process.env, PHONE_DIR: phone.root }, encoding: 'utf8' },
  );
  assert.deepEqual([signal, stderr], ['SIGKILL', '']);
  assert.equal((await relaunchAndCheck(workspace.userId, job.id))[1].takenAt, SHUTTER_TIME);
});

test('a kill at any step of a save loses no counted shot and leaves no stray file', async (t) => {
  const { workspace, job } = await startWithOnePhoto();
  const copies = mkdtempSync(join(tmpdir(), 'job-photo-kills-'));
  t.after(() => rmSync(copies, { recursive: true }));
  // A kill leaves the disk as it is at that moment, the database's open log included.
  const kills = [];
  let isCounted = false;
  phone.onStep = (step) => {
    const disk = join(copies, String(kills.length));
    cpSync(phone.root, disk, { recursive: true });
    kills.push({ step, disk, isCounted });
  };
  await shoot(workspace, job, 'after', { takenAt: SHUTTER_TIME });
  isCounted = true;
  await closeWorkspace(workspace);
  phone.onStep = () => {};

  for (const kill of kills) {
    rmSync(phone.root, { recursive: true });
    renameSync(kill.disk, phone.root);
    const [earlier, shot] = await relaunchAndCheck(workspace.userId, job.id);
    assert.equal(earlier.phase, 'before');
    if (kill.isCounted) assert.equal(shot.takenAt, SHUTTER_TIME, kill.step);
  }
  assert.deepEqual([kills[0].isCounted, kills.at(-1).isCounted], [false, true]);
});

test('a disk that fills at any step says so, and keeps every counted shot', async () => {
  const results = new Set();
  for (let fillStep = 1; ; fillStep += 1) {
    const { workspace, job } = await startWithOnePhoto();
    let step = 0;
    phone.onStep = () => {
      step += 1;
      if (step === fillStep) phone.isDiskFull = true;
    };
    const refusal = await shoot(workspace, job, 'after').then(
      () => null,
      (error) => error,
    );
    await workspace.photoQueue.idle();
    if (!phone.isDiskFull) break;

    const shot = (await loadJob(workspace, job.id)).photos[1];
    if (refusal) assert.equal(refusal.message, 'Not enough storage to save photo');
    else if (!shot.uris) assert.equal(shot.failure, 'storageFull');
    results.add(refusal ? 'refused' : shot.fileState);

    phone.isDiskFull = false;
    await closeWorkspace(workspace);
    const photos = await relaunchAndCheck(workspace.userId, job.id);
    assert.equal(photos.length, refusal ? 1 : 2, `step ${fillStep}`);
  }
  assert.deepEqual([...results], ['refused', 'captured', 'ready']);
});

test('a photo that met a full disk is processed on Retry', async () => {
  const { workspace, job } = await startWithOnePhoto();
  phone.beforeDecode = async () => {
    phone.isDiskFull = true;
  };
  await shoot(workspace, job, 'after');
  await workspace.photoQueue.idle();
  assert.equal((await loadJob(workspace, job.id)).photos[1].failure, 'storageFull');

  Object.assign(phone, { isDiskFull: false, beforeDecode: async () => {} });
  await retryPhotos(workspace, job.id);
  const { failure, fileState } = (await loadJob(workspace, job.id)).photos[1];
  assert.deepEqual({ failure, fileState }, { failure: null, fileState: 'ready' });
});

test('every photo and signature still opens after the app’s folder moves', async () => {
  const workspace = await openNewPhone();
  const job = await startSignedJob(workspace);
  await closeWorkspace(workspace);
  const oldRoot = phone.root;
  switchToNewPhone();
  renameSync(`${oldRoot}/documents`, `${phone.root}/documents`);

  const { photos, outcome } = await loadJob(await openWorkspace(workspace.userId), job.id);
  const uris = [...photos.flatMap((photo) => Object.values(photo.uris)), outcome.signatureUri];
  const formats = [];
  for (const uri of uris) formats.push((await sharp(fileURLToPath(uri)).metadata()).format);
  assert.deepEqual(formats, [...Array(6).fill('jpeg'), 'png']);
});
