import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sealOf } from '../../rules/signOff.js';
import { setAcknowledgement, updateJob } from '../../services/jobs/editJob.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { addNote } from '../../services/jobs/notes.js';
import { deletePhoto, setCaption } from '../../services/photos/editPhoto.js';
import { recordRefusal } from '../../services/signOff/outcomes.js';
import { localNow } from '../../utils/time.js';
import { openNewPhone, shoot, startJob, startSignedJob } from '../support/worker.js';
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
  const job = await startSignedJob(workspace, { notes: 'Earlier note' });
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
  assert.match(text, new RegExp(`An after photo was removed .*${after.sha256}`));
  assert.match(text, /\d Earlier note .*Added after sign-off Later note/);
});

test('a replaced signature is shown as replaced', async () => {
  const job = await startSignedJob(workspace);
  await refuse(job);
  const { text, pages, pictures } = await printJob(workspace, job);
  assert.match(pages[0].text, /Disputes the work.*1 other signature or refusal/);
  assert.match(text, /Replaced by a later sign-off.*Sample Customer Signed/);
  assert.equal(pictures.length, 3);
});

test('another phone’s photo and refusal are not part of the completed job, and replace nothing', async () => {
  const job = await startSignedJob(workspace);
  const seal = sealOf(await loadJob(workspace, job.id), { id: job.id, completedAt: localNow() });
  await shoot(workspace, job, 'after');
  await refuse(job);
  await workspace.db.write((sql) => sql.insert('seals', seal));
  const { text, pages } = await printJob(workspace, job);
  assert.match(pages[0].text, /Sample Customer Signed/);
  assert.match(text, /After A2 .*Not part of the completed job/);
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
  assert.match(text, /Not paired/);
});
