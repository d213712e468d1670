import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { beforeEach, test } from 'node:test';
import {
  changesSince,
  changesSinceSignOff,
  noteChangesSince,
  takeSnapshot,
} from '../../rules/signOff.js';
import { phone } from '../../scripts/standins/phone.js';
import { openDatabase } from '../../services/database/openDatabase.js';
import { setAcknowledgement, updateJob } from '../../services/jobs/editJob.js';
import { listJobs } from '../../services/jobs/jobIndex.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { addNote, deleteNote, editNote } from '../../services/jobs/notes.js';
import { deletePhoto, setCaption, setPair } from '../../services/photos/editPhoto.js';
import { completeJob, reopenPersonalJob } from '../../services/signOff/completion.js';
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

test('a sign-off is saved while twenty photos are queued, and their hashes are no change', async () => {
  const release = holdPhotoQueue();
  for (let count = 0; count < 20; count += 1) await shoot(workspace, job, 'before');
  await sign(workspace, job, { shown: takeSnapshot(await view()) });
  await refuse('Disputes the work', { replace: true });

  // A second connection sees only what a launch after a kill would.
  const afterKill = await openDatabase(`${workspace.userId}.db`);
  const saved = await afterKill.read((sql) => sql.all('SELECT * FROM outcomes'));
  await afterKill.close();
  assert.deepEqual(
    saved.map(({ type, snapshot }) => [type, snapshot.photos.length]),
    [
      ['signed', 20],
      ['refused', 20],
    ],
  );

  release();
  await workspace.photoQueue.idle();
  const now = await view();
  assert.ok(now.photos.every((photo) => photo.sha256));
  assert.ok(existsSync(new URL(now.otherOutcomes[0].signatureUri)));
  assert.deepEqual(changesSinceSignOff(now.otherOutcomes[0], now), []);
});

test('a signature is refused if the job is no longer what the customer saw', async () => {
  const shown = takeSnapshot(await view());
  await shoot(workspace, job, 'after');
  await assert.rejects(sign(workspace, job, { shown }), { code: 'changedDuringSignOff' });
});

test('a signature before work has its own wording, completes nothing, and is sealed', async () => {
  const stage = 'beforeWork';
  await assert.rejects(sign(workspace, job, { stage }), { code: 'noBeforePhotos' });
  const before = await shoot(workspace, job, 'before', { caption: 'Door' });
  await sign(workspace, job, { stage });
  await assert.rejects(sign(workspace, job, { stage }), { code: 'outcomeExists' });
  await shoot(workspace, job, 'after', { pairedWith: before.id });
  await assert.rejects(completeJob(workspace, job.id), { details: { missing: ['outcome'] } });

  let now = await view();
  assert.match(now.acknowledgement.snapshot.ackText, /before work begins/);
  assert.deepEqual(changesSinceSignOff(now.acknowledgement, now), []);
  const late = await shoot(workspace, job, 'before');
  await sign(workspace, job);
  await completeJob(workspace, job.id);

  now = await view();
  const { acknowledgement, outcome, otherOutcomes, seal } = now;
  assert.deepEqual([seal.outcomeId, otherOutcomes], [outcome.id, []]);
  assert.deepEqual(seal.snapshot.outcomeIds, [acknowledgement.id, outcome.id]);
  assert.deepEqual(
    changesSinceSignOff(acknowledgement, now).map(({ kind, photo }) => [kind, photo.id]),
    [['photoAdded', late.id]],
  );
  await reopenPersonalJob(workspace, job.id);
  assert.equal((await view()).acknowledgement.id, acknowledgement.id);
  await sign(workspace, job, { stage, replace: true });
  now = await view();
  assert.deepEqual([now.outcome.id, now.otherOutcomes[0].id], [outcome.id, acknowledgement.id]);
});

test('an unattended record has no name, and the list tells the kinds of outcome apart', async () => {
  const listed = async () => (await listJobs(workspace)).jobs[0].outcomeKind;
  const record = (input) => recordRefusal(workspace, job.id, input, { replace: true });
  assert.equal(await listed(), null);
  await record({ refusalKind: 'unattended', signerName: 'Sample Agent' });
  assert.deepEqual([(await view()).outcome.signerName, await listed()], ['', 'unattended']);
  await assert.rejects(record({ refusalKind: 'deliveryRefused' }), /signerName: Enter a name/);
  await record({ refusalKind: 'deliveryRefused', signerName: 'Sample Customer' });
  assert.equal(await listed(), 'deliveryRefused');
  await refuse('Customer left', { replace: true });
  assert.equal(await listed(), 'refused');
});

test('a visit that is recorded as unattended on arrival is not changed by its photos', async () => {
  await recordRefusal(workspace, job.id, { refusalKind: 'unattended' });
  for (const phase of ['before', 'after']) await shoot(workspace, job, phase);
  const now = await view();
  assert.deepEqual(changesSinceSignOff(now.outcome, now), []);
});

test('the notes added, edited and deleted after a sign-off are told with the clock set back', async (t) => {
  const write = async (text, inReport) => {
    await addNote(workspace, job.id, { text, inReport });
    return (await view()).notes.find((note) => note.text === text);
  };
  const [, edited, deleted] = [await write('Kept'), await write('Typo'), await write('Wrong')];
  await sign(workspace, job);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() - 86_400_000 });
  const added = await write('Later');
  await write('For the office', false);
  await editNote(workspace, edited.id, { text: 'Corrected' });
  await deleteNote(workspace, deleted.id);
  const now = await view();
  assert.deepEqual(
    Object.fromEntries(noteChangesSince(now.outcome, now).map(({ kind, note }) => [note.id, kind])),
    { [added.id]: 'noteAdded', [edited.id]: 'noteEdited', [deleted.id]: 'noteDeleted' },
  );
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
