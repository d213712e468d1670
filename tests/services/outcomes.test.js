import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { beforeEach, test } from 'node:test';
import { changesSince, takeSnapshot } from '../../rules/signOff.js';
import { phone } from '../../scripts/standins/phone.js';
import { setAcknowledgement, updateJob } from '../../services/jobs/editJob.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { deletePhoto, setCaption, setPair } from '../../services/photos/editPhoto.js';
import { recordRefusal, recordSignature } from '../../services/signOff/outcomes.js';
import { drawSignature } from '../support/pictures.js';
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

const view = () => loadJob(workspace, job.id);
const refuse = (refusalReason, options) =>
  recordRefusal(workspace, job.id, { signerName: 'Sample Neighbour', refusalReason }, options);

test('an empty pad or one dot is refused with a hint', async () => {
  const input = { ...(await drawSignature()), signerName: 'Sample Customer' };
  for (const strokes of [[], [[{ x: 50, y: 50 }]], [[{ x: 5, y: 5 }], [{ x: 200, y: 90 }]]]) {
    await assert.rejects(recordSignature(workspace, job.id, { ...input, strokes }), /A dot is not/);
  }
  assert.deepEqual([(await view()).outcome, filesOnPhone()], [null, []]);
});

test('a refusal needs a reason of at most 500 characters', async () => {
  await assert.rejects(refuse(' \n'), /Choose or type a reason/);
  await assert.rejects(refuse('x'.repeat(501)), /at most 500/);
  await refuse('x'.repeat(500));
  assert.equal((await view()).outcome.refusalReason.length, 500);
});

test('an outcome is replaced only when confirmed, and the earlier one is kept', async () => {
  await sign(workspace, job);
  await assert.rejects(refuse('Disputes the work'), { code: 'outcomeExists' });
  await assert.rejects(sign(workspace, job), { code: 'outcomeExists' });
  assert.equal(filesOnPhone().length, 1);

  await refuse('Disputes the work', { replace: true });
  const { outcome, otherOutcomes } = await view();
  assert.deepEqual([outcome.type, ...otherOutcomes.map(({ type }) => type)], ['refused', 'signed']);
  assert.ok(existsSync(new URL(otherOutcomes[0].signatureUri)));
});

test('signing waits for the queue, so the snapshot holds every photo’s hash', async () => {
  const release = holdPhotoQueue();
  await shoot(workspace, job, 'before', { caption: 'Hall' });
  const onScreen = await view();
  const signing = sign(workspace, job, { shown: takeSnapshot(onScreen) });
  setImmediate(release);
  await signing;
  const { outcome, photos } = await view();
  assert.match(outcome.snapshot.photos[0].sha256, /^[0-9a-f]{64}$/);
  assert.deepEqual(outcome.snapshot, takeSnapshot({ job, photos, otherOutcomes: [] }));
});

test('a signature is refused if the job is no longer what the customer saw', async () => {
  const shown = takeSnapshot({ job, photos: [], otherOutcomes: [] });
  await shoot(workspace, job, 'after');
  await assert.rejects(sign(workspace, job, { shown }), { code: 'changedDuringSignOff' });
});

test('what is added, changed or removed after sign-off can be listed', async () => {
  const kept = await shoot(workspace, job, 'before', { caption: 'Hall' });
  const removed = await shoot(workspace, job, 'before', { caption: 'Scratch' });
  const after = await shoot(workspace, job, 'after', { caption: 'Mat', pairedWith: removed.id });
  await sign(workspace, job);
  await updateJob(workspace, job.id, { ...job, siteAddress: '1 Example Road' });
  await setAcknowledgement(workspace, job.id, { ackText: 'Other words' });
  await setCaption(workspace, kept.id, { caption: 'Porch' });
  await deletePhoto(workspace, removed.id);
  await shoot(workspace, job, 'after', { caption: 'Porch' });
  await setPair(workspace, after.id, kept.id);

  const now = await view();
  assert.deepEqual(
    changesSince(now.outcome.snapshot, now.job, now.photos).map((change) => [
      change.kind,
      change.field ?? change.photo.caption,
      change.was,
    ]),
    [
      ['job', 'siteAddress', null],
      ['job', 'ackText', job.ackText],
      ['photoChanged', 'caption', 'Hall'],
      ['photoChanged', 'pair', 'B2'],
      ['photoAdded', 'Porch', undefined],
      ['photoRemoved', 'Scratch', undefined],
    ],
  );
});

test('a signature on a full disk says so and leaves nothing', async () => {
  phone.isDiskFull = true;
  await assert.rejects(sign(workspace, job), /Not enough storage/);
  assert.deepEqual([(await view()).outcome, filesOnPhone()], [null, []]);
});
