import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sealOf } from '../../rules/signOff.js';
import { setAcknowledgement, updateJob } from '../../services/jobs/editJob.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { addNote, deleteNote, editNote } from '../../services/jobs/notes.js';
import {
  deletePhoto,
  setCaption,
  setDamage,
  setMarks,
  setPhase,
} from '../../services/photos/editPhoto.js';
import { completeJob, reopenPersonalJob } from '../../services/signOff/completion.js';
import { recordRefusal } from '../../services/signOff/outcomes.js';
import { localNow } from '../../utils/time.js';
import { openNewPhone, shoot, sign, startJob, startSignedJob } from '../support/worker.js';
import { setUpPrinters } from './support/printers.js';
import { printJob } from './support/reports.js';

setUpPrinters();
let workspace;
beforeEach(async () => {
  workspace = await openNewPhone();
});

const amend = (table, id, changes) => workspace.db.write((sql) => sql.update(table, id, changes));
const refuse = (job) =>
  recordRefusal(
    workspace,
    job.id,
    { signerName: 'Pat', refusalReason: 'Disputes the work' },
    { replace: true },
  );

test('the signed wording is printed, and all that changed since is listed', async () => {
  const job = await startJob(workspace, { notes: 'Earlier note' });
  for (const phase of ['before', 'after']) await shoot(workspace, job, phase);
  await workspace.photoQueue.idle();
  await sign(workspace, job);
  const [before, after] = (await loadJob(workspace, job.id)).photos;
  await setAcknowledgement(workspace, job.id, { ackText: 'I owe double.' });
  await updateJob(workspace, job.id, { ...job, serviceType: 'cleaning' });
  await setCaption(workspace, before.id, { caption: 'Dent' });
  await deletePhoto(workspace, after.id);
  await shoot(workspace, job, 'after');
  await addNote(workspace, job.id, { text: 'Later note' });

  const { text, pages } = await printJob(workspace, job);
  assert.ok(pages[0].text.includes(`Acknowledgement ${job.ackText}`));
  assert.match(pages[0].text, /5 changes were made after sign-off/);
  assert.match(text, /Acknowledgement changed .*I owe double\./);
  assert.match(text, /Service changed .*Delivery.*Cleaning/);
  assert.match(text, /Photo B1: Caption changed .*\(blank\).*Dent/);
  assert.match(text, /Photo A1 added/);
  assert.match(text, new RegExp(`An after photo was removed .*A1 at that time.*${after.sha256}`));
  assert.match(text, /\d Earlier note .*Added after sign-off Later note/);
});

test('a replaced signature is shown as replaced, with the changes since it', async () => {
  const job = await startSignedJob(workspace);
  const [before, after] = (await loadJob(workspace, job.id)).photos;
  await deletePhoto(workspace, after.id);
  await setCaption(workspace, before.id, { caption: 'Dent' });
  await refuse(job);
  const { text, pages, pictures } = await printJob(workspace, job);
  assert.match(pages[0].text, /Disputes the work.*1 other sign-off/);
  assert.match(
    text,
    /Replaced by a later sign-off.*Sample Customer Signed.*Changes after that sign-off Photo B1: Caption changed.*An after photo was removed/,
  );
  assert.doesNotMatch(text, /after the refusal/);
  assert.equal(pictures.length, 2);
});

test('the after photo that a refused delivery still needs is no change, but a before photo is', async () => {
  const job = await startJob(workspace);
  await shoot(workspace, job, 'before');
  await recordRefusal(workspace, job.id, { signerName: 'Pat', refusalKind: 'deliveryRefused' });
  for (const phase of ['after', 'before']) await shoot(workspace, job, phase);
  const { text } = await printJob(workspace, job);
  assert.match(text, /1 before, 0 after.*1 change was made after the refusal.*Photo B2 added/);
  assert.doesNotMatch(text, /A1 added/);
});

test('damage that is marked, moved or unmarked after sign-off is disclosed', async () => {
  const job = await startJob(workspace);
  const shots = [];
  for (const caption of ['Door', 'Roof', 'Wing'])
    shots.push(await shoot(workspace, job, 'before', { caption }));
  const [door, roof, wing] = shots.map(({ id }) => id);
  await setMarks(workspace, door, [{ x: 0.2, y: 0.3, radius: 0.1 }]);
  await setDamage(workspace, roof, true);
  const sill = await shoot(workspace, job, 'after', { caption: 'Sill', isDamage: true });
  await sign(workspace, job);
  await setPhase(workspace, sill.id, 'before');
  await setMarks(workspace, door, [{ x: 0.7, y: 0.3, radius: 0.1 }]);
  await setDamage(workspace, roof, false);
  await setDamage(workspace, wing, true);

  const { text, pages } = await printJob(workspace, job);
  assert.match(
    pages[0].text,
    /Existing damage B1 Door \(changed after sign-off\) B3 Wing \(marked after sign-off\) B4 Sill \(marked after sign-off\)/,
  );
  assert.match(
    text,
    /B1: Damage changed Was Ringed at 20% across, 30% down, size 20% Now Ringed at 70% across/,
  );
  assert.match(text, /B2: Damage changed Was Marked as damage Now Not marked as damage/);
  assert.match(text, /B3: Damage changed Was Not marked as damage Now Marked as damage/);
});

test('what became of notes after sign-off is flagged, though the clock was set back', async (context) => {
  const job = await startJob(workspace);
  for (const text of ['Kept', 'Edited', 'Deleted']) await addNote(workspace, job.id, { text });
  const { notes } = await loadJob(workspace, job.id);
  const idOf = (text) => notes.find((note) => note.text === text).id;
  await sign(workspace, job);
  context.mock.timers.enable({ apis: ['Date'], now: Date.now() - 86_400_000 });
  await addNote(workspace, job.id, { text: 'Backdated' });
  context.mock.timers.reset();
  await editNote(workspace, idOf('Edited'), { text: 'Reworded' });
  await deleteNote(workspace, idOf('Deleted'));

  const { text } = await printJob(workspace, job);
  assert.match(text, /Added after sign-off Backdated .*\d Kept/);
  assert.match(text, /Changed after sign-off Reworded .*Note deleted after sign-off/);
  assert.doesNotMatch(text, /Deleted|Edited/);
});

test('a completed job tells of its reopening, its first issue, and what came after completion', async () => {
  const job = await startSignedJob(workspace);
  await printJob(workspace, job);
  await completeJob(workspace, job.id);
  const first = await printJob(workspace, job);
  assert.doesNotMatch(first.text, /First final|Reopened/);
  await amend('reports', first.report.id, { generatedAt: '2026-05-04T08:15:00.000Z' });
  await reopenPersonalJob(workspace, job.id, { reason: 'Wrong flat' });
  await completeJob(workspace, job.id);
  await updateJob(workspace, job.id, { ...job, siteAddress: '2 Example Road' });
  await addNote(workspace, job.id, { text: 'Invoice sent' });

  const { text, pages } = await printJob(workspace, job);
  assert.match(pages[0].text, /Version 3.*First final version issued 4 May 2026, 08:15/);
  assert.match(pages[0].text, /Reopened once.*1 detail was corrected after completion/);
  assert.match(text, /Reason: Wrong flat .*Added after completion Invoice sent/);
  assert.match(text, /corrected after completion Site address changed Was \(blank\) Now 2 Example/);
  assert.doesNotMatch(text, /after sign-off/);
});

test('another phone’s photo and refusal are not part of the completed job, and replace nothing', async () => {
  const job = await startSignedJob(workspace);
  const seal = sealOf(await loadJob(workspace, job.id), { id: job.id, completedAt: localNow() });
  await shoot(workspace, job, 'after');
  await refuse(job);
  await workspace.db.write((sql) => sql.insert('seals', seal));
  const { text, pages } = await printJob(workspace, job);
  assert.match(pages[0].text, /Sample Customer Signed/);
  assert.match(text, /Not part of the completed job From another phone After A2/);
  assert.match(text, /not part of the completed job.*Disputes the work/);
  assert.doesNotMatch(text, /Replaced by|Photo A2 added/);
});

test('an outcome with no snapshot says so, and a later photo is still marked', async () => {
  const job = await startSignedJob(workspace);
  await amend('outcomes', (await loadJob(workspace, job.id)).outcome.id, { snapshot: null });
  await shoot(workspace, job, 'after');
  const { text } = await printJob(workspace, job);
  assert.match(text, /No copy was kept/);
  assert.deepEqual(text.match(/Photo \w+ added/g), ['Photo A2 added']);
});

test('times keep the offset where they were recorded, and the clock is named once', async () => {
  const job = await startJob(workspace);
  await shoot(workspace, job, 'before', { takenAt: '2027-03-27T23:58:01+05:45' });
  await shoot(workspace, job, 'after', { takenAt: '2027-03-28T03:06:02-03:30' });
  const { text } = await printJob(workspace, job);
  assert.deepEqual(text.match(/device’s clock, in \S+/g), ['device’s clock, in UTC+05:45']);
  assert.match(text, /B1 27 Mar 2027, 23:58:01 (?!UTC)/);
  assert.match(text, /A1 28 Mar 2027, 03:06:02 UTC-03:30/);
  assert.doesNotMatch(text, /paired/);
});
