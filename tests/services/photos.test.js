import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { changesSince } from '../../rules/signOff.js';
import { phone } from '../../scripts/standins/phone.js';
import { listJobs } from '../../services/jobs/jobIndex.js';
import { loadJob } from '../../services/jobs/jobView.js';
import {
  deletePhoto,
  setCaption,
  setDamage,
  setMarks,
  setPair,
  setPhase,
} from '../../services/photos/editPhoto.js';
import { saveShot } from '../../services/photos/saveShot.js';
import { contentKeyOf } from '../../services/report/contentKey.js';
import { completeJob } from '../../services/signOff/completion.js';
import { localNow } from '../../utils/time.js';
import { drawJpeg, drawPicture } from '../support/pictures.js';
import {
  filesOnPhone,
  holdPhotoQueue,
  openNewPhone,
  shoot,
  sign,
  startJob,
} from '../support/worker.js';

let workspace;
let job;
beforeEach(async () => {
  workspace = await openNewPhone();
  job = await startJob(workspace);
});

const settledPhotos = async () => {
  await workspace.photoQueue.idle();
  return (await loadJob(workspace, job.id)).photos;
};

const pairsOf = (photos) =>
  photos
    .filter((photo) => photo.phase === 'after' && photo.partnerId)
    .map((after) => `${photos.find(({ id }) => id === after.partnerId).number}-${after.number}`);

test('a shot becomes three JPEGs without EXIF, at their sizes and never enlarged', async () => {
  const withExif = (size) =>
    drawPicture(size)
      .withExif({ IFD0: { Make: 'Sample' } })
      .jpeg()
      .toBuffer();
  await shoot(workspace, job, 'before', { bytes: await withExif({ width: 3000, height: 4000 }) });
  await shoot(workspace, job, 'before', { bytes: await withExif({ width: 900, height: 600 }) });
  const found = [];
  for (const uri of (await settledPhotos()).flatMap((photo) => Object.values(photo.uris))) {
    const { width, height, exif } = await sharp(fileURLToPath(uri)).metadata();
    assert.equal(exif, undefined);
    found.push(`${width}x${height}`);
  }
  assert.deepEqual(found, ['1920x2560', '960x1280', '480x640', '900x600', '900x600', '640x427']);
  assert.equal(phone.liveImages.size, 0);
});

test('each of the eight EXIF orientations is stored upright', async () => {
  // How a camera would have stored the picture for each tag: mirrored first, then turned.
  const stored = [[0], [0, true], [180], [180, true], [270, true], [270], [90, true], [90]];
  for (const [index, [angle, isMirrored = false]] of stored.entries()) {
    const mirrored = await drawPicture().flop(isMirrored).png().toBuffer();
    const turned = await sharp(mirrored).rotate(angle).png().toBuffer();
    const bytes = await sharp(turned)
      .withMetadata({ orientation: index + 1 })
      .jpeg()
      .toBuffer();
    await shoot(workspace, job, 'before', { bytes });
  }
  for (const { number, width, height, uris } of await settledPhotos()) {
    assert.deepEqual([width, height], [300, 400], number);
    for (const uri of Object.values(uris)) {
      const corner = { left: 20, top: 20, width: 1, height: 1 };
      const [red] = await sharp(fileURLToPath(uri)).extract(corner).raw().toBuffer();
      assert.ok(red > 240, `${number} has its white block at the top left`);
    }
  }
});

test('no file, an empty file or half a JPEG gives a message and no photo', async () => {
  const whole = await drawJpeg();
  const refusal = { message: 'The camera did not deliver a whole photo. Take it again.' };
  const shot = { jobId: job.id, phase: 'before', takenAt: localNow() };
  await assert.rejects(saveShot(workspace, shot), refusal);
  await assert.rejects(saveShot(workspace, { ...shot, uri: 'file:///no/such.jpg' }), refusal);
  for (const bytes of [Buffer.alloc(0), whole.subarray(0, whole.length >> 1)]) {
    await assert.rejects(shoot(workspace, job, 'before', { bytes }), refusal);
  }
  assert.deepEqual([await settledPhotos(), filesOnPhone()], [[], []]);
});

test('no file from the camera on a full disk is reported as a full disk', async () => {
  phone.isDiskFull = true;
  await assert.rejects(
    saveShot(workspace, { jobId: job.id, phase: 'before', takenAt: localNow() }),
    {
      message: 'Not enough storage to save photo',
    },
  );
});

test('with the queue held, twenty shots are saved, in order, whatever the clock does', async () => {
  const release = holdPhotoQueue();
  const shots = [];
  for (let index = 0; index < 20; index += 1) {
    const takenAt = new Date(Date.UTC(2027, 0, 6, 12, -index)).toISOString();
    shots.push(await shoot(workspace, job, index < 12 ? 'before' : 'after', { takenAt }));
  }
  const summary = (photos) => photos.map(({ id, phase, fileState }) => [id, phase, fileState]);
  assert.deepEqual(summary((await loadJob(workspace, job.id)).photos), summary(shots));
  release();
  const ready = shots.map((shot) => ({ ...shot, fileState: 'ready' }));
  assert.deepEqual(summary(await settledPhotos()), summary(ready));
});

test('the 101st photo is refused, until one is deleted', async () => {
  const bytes = await drawJpeg({ width: 30, height: 40 });
  for (let count = 0; count < 100; count += 1) await shoot(workspace, job, 'before', { bytes });
  await assert.rejects(shoot(workspace, job, 'after'), /at most 100 photos/);
  await deletePhoto(workspace, (await settledPhotos())[0].id);
  await shoot(workspace, job, 'after');
  assert.equal((await settledPhotos()).length, 100);
  assert.equal(filesOnPhone().length, 300);
});

test('a photo that cannot be decoded keeps its file, and is named when it blocks the job', async () => {
  const whole = await drawJpeg();
  const bytes = Buffer.concat([whole.subarray(0, 2), Buffer.alloc(200), whole.subarray(-2)]);
  await shoot(workspace, job, 'before');
  await shoot(workspace, job, 'after');
  await sign(workspace, job);
  const broken = await shoot(workspace, job, 'after', { bytes });
  assert.equal((await settledPhotos())[2].failure, 'photoUnreadable');
  await assert.rejects(completeJob(workspace, job.id), /Photo A2 could not be processed/);
  assert.ok(filesOnPhone().some((path) => path.endsWith(`camera/${broken.id}.jpg`)));

  await deletePhoto(workspace, broken.id);
  await completeJob(workspace, job.id);
  assert.ok(!filesOnPhone().some((path) => path.includes(broken.id)));
});

test('a photo deleted while it is being processed leaves no file and nothing to sync', async () => {
  const release = holdPhotoQueue();
  const photo = await shoot(workspace, job, 'before');
  await deletePhoto(workspace, photo.id);
  release();
  assert.deepEqual([await settledPhotos(), filesOnPhone()], [[], []]);
  const waiting = await workspace.db.read((sql) =>
    sql.all('SELECT recordId FROM outbox UNION ALL SELECT recordId FROM uploads'),
  );
  assert.deepEqual(waiting, [{ recordId: job.id }]);
});

test('a before photo has one after; deleting or re-phasing either undoes the pair', async () => {
  const [b1, b2] = [await shoot(workspace, job, 'before'), await shoot(workspace, job, 'before')];
  const a1 = await shoot(workspace, job, 'after', { pairedWith: b1.id });
  const a2 = await shoot(workspace, job, 'after', { pairedWith: b2.id });
  assert.deepEqual(pairsOf(await settledPhotos()), ['B1-A1', 'B2-A2']);

  await setPair(workspace, a1.id, b2.id);
  assert.deepEqual(pairsOf(await settledPhotos()), ['B2-A1']);
  await assert.rejects(setPair(workspace, a1.id, a2.id), { code: 'badPair' });

  await setPair(workspace, a2.id, b1.id);
  await setPhase(workspace, b2.id, 'after');
  await setPhase(workspace, b2.id, 'before');
  assert.deepEqual(pairsOf(await settledPhotos()), ['B1-A2']);

  await deletePhoto(workspace, b1.id);
  assert.deepEqual(pairsOf(await settledPhotos()), []);
  const late = await shoot(workspace, job, 'after', { pairedWith: b1.id });
  assert.equal(late.pairedWith, null);
});

test('a new pair replaces a caption that came with the old one, but not the worker’s own', async () => {
  const front = await shoot(workspace, job, 'before', { caption: 'Front' });
  const rear = await shoot(workspace, job, 'before', { caption: 'Rear' });
  const after = await shoot(workspace, job, 'after', { caption: 'Front', pairedWith: front.id });
  await setPair(workspace, after.id, rear.id);
  assert.equal((await settledPhotos())[2].caption, 'Rear');
  await setCaption(workspace, after.id, { caption: 'Polished' });
  await setPair(workspace, after.id, front.id);
  assert.equal((await settledPhotos())[2].caption, 'Polished');
});

const shootPair = async (caption, afterCaption = caption) => {
  const before = await shoot(workspace, job, 'before', { caption });
  return [
    before,
    await shoot(workspace, job, 'after', { caption: afterCaption, pairedWith: before.id }),
  ];
};

const afterCaptions = async () =>
  (await settledPhotos()).filter(({ phase }) => phase === 'after').map(({ caption }) => caption);

test('two afters that were matched the wrong way round each get their pair’s caption', async () => {
  const [kitchen, first] = await shootPair('Kitchen');
  const [bathroom, second] = await shootPair('Bathroom');
  await setPair(workspace, first.id, bathroom.id);
  await setPair(workspace, second.id, kitchen.id);
  assert.deepEqual(await afterCaptions(), ['Bathroom', 'Kitchen']);
});

test('an after photo follows its before photo’s caption, unless it has its own', async () => {
  const pairs = [
    await shootPair('Kichen'),
    await shootPair(null),
    await shootPair('Hal', 'Mopped'),
  ];
  for (const [index, caption] of ['Kitchen', 'Oven', 'Hall'].entries()) {
    await setCaption(workspace, pairs[index][0].id, { caption });
  }
  assert.deepEqual(await afterCaptions(), ['Kitchen', 'Oven', 'Mopped']);
  await setCaption(workspace, pairs[2][1].id, { caption: '' });
  assert.deepEqual(await afterCaptions(), ['Kitchen', 'Oven', 'Hall']);
});

test('deleting or changing a photo on a full disk says so, and changes nothing', async () => {
  const photo = await shoot(workspace, job, 'before');
  const stored = await settledPhotos();
  phone.isDiskFull = true;
  await assert.rejects(deletePhoto(workspace, photo.id), { code: 'noRoom' });
  await assert.rejects(setDamage(workspace, photo.id, true), { code: 'noRoom' });
  assert.deepEqual([await settledPhotos(), filesOnPhone().length], [stored, 3]);
});

const RING = { x: 0.25, y: 1, radius: 0.1 };

test('a ring flags its photo and leaves the original alone; one off it, or a sixth, is refused', async () => {
  const { id } = await shoot(workspace, job, 'before');
  const [{ sha256 }] = await settledPhotos();
  const state = async () => {
    const [photo] = await settledPhotos();
    assert.equal(photo.sha256, sha256);
    return [photo.isDamage, photo.marks, (await listJobs(workspace)).jobs[0].damageCount];
  };
  await setMarks(workspace, id, [RING]);
  await assert.rejects(setMarks(workspace, id, [{ ...RING, x: 1.01 }]), /must be on the picture/);
  await assert.rejects(setMarks(workspace, id, Array(6).fill(RING)), /at most 5 rings/);
  assert.deepEqual(await state(), [true, [RING], 1]);
  await setDamage(workspace, id, false);
  assert.deepEqual(await state(), [false, [], 0]);
  await setDamage(workspace, id, true);
  assert.deepEqual(await state(), [true, [], 1]);
});

test('damage is signed and sealed, and a ring added after the signature is a change', async () => {
  const before = await shoot(workspace, job, 'before', { isDamage: true });
  const after = await shoot(workspace, job, 'after', { pairedWith: before.id });
  await settledPhotos();
  await sign(workspace, job);
  const signedKey = await contentKeyOf(await loadJob(workspace, job.id));
  await setMarks(workspace, after.id, [RING]);
  assert.notEqual(await contentKeyOf(await loadJob(workspace, job.id)), signedKey);

  await completeJob(workspace, job.id);
  await assert.rejects(setMarks(workspace, after.id, []), { code: 'jobLocked' });
  const { outcome, seal, photos, job: completed } = await loadJob(workspace, job.id);
  assert.deepEqual(
    changesSince(outcome.snapshot, completed, photos).map(({ photo, field, was, now }) => [
      photo.number,
      field,
      was,
      now,
    ]),
    [['A1', 'damage', { isDamage: false, marks: [] }, { isDamage: true, marks: [RING] }]],
  );
  assert.deepEqual(
    seal.snapshot.photos.map(({ marks }) => marks),
    [[], [RING]],
  );
  assert.equal((await listJobs(workspace)).jobs[0].damageCount, 2);
});

test('a caption holds 200 characters, counted as people see most emoji', async () => {
  const photo = await shoot(workspace, job, 'before');
  await setCaption(workspace, photo.id, { caption: '📦'.repeat(200) });
  await assert.rejects(
    setCaption(workspace, photo.id, { caption: 'x'.repeat(201) }),
    /at most 200/,
  );
  assert.equal((await settledPhotos())[0].caption, '📦'.repeat(200));
});
