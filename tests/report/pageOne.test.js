// What a stranger learns from page one, and the order of what follows it.
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { locale } from '../../scripts/standins/modules/expo-localization.js';
import { writeSetting } from '../../services/database/settings.js';
import { addNote } from '../../services/jobs/notes.js';
import { setDamage, setMarks } from '../../services/photos/editPhoto.js';
import { completeJob } from '../../services/signOff/completion.js';
import { recordRefusal, recordSignature } from '../../services/signOff/outcomes.js';
import { drawSignature } from '../support/pictures.js';
import { openNewPhone, shoot, sign, startJob } from '../support/worker.js';
import { setUpPrinters, withEachPrinter } from './support/printers.js';
import { assertPagesSound, printJob, words } from './support/reports.js';
import { testRings } from './support/rings.js';

setUpPrinters();
let workspace;
beforeEach(async () => {
  workspace = await openNewPhone();
});

const startPhotographed = async (fields) => {
  const job = await startJob(workspace, fields);
  for (const phase of ['before', 'after']) await shoot(workspace, job, phase);
  return job;
};

const printFinal = async (job) => {
  await completeJob(workspace, job.id);
  return printJob(workspace, job);
};

withEachPrinter(testRings);

test('a detailing names its business, its damage and both signatures, in order', async () => {
  await workspace.db.write(async (sql) => {
    await writeSetting(sql, 'profile', { displayName: 'Sample Worker' });
    await writeSetting(sql, 'business', { reportName: 'Example Valet', contactLine: '555 0100' });
  });
  const job = await startJob(workspace, { serviceType: 'detailing', privateNote: 'Code 4471' });
  const take = async (phase, caption) => (await shoot(workspace, job, phase, { caption })).id;
  await take('before', 'Front');
  await take('before', 'Seats');
  await setMarks(workspace, await take('before', 'Door'), [{ x: 0.5, y: 0.5, radius: 0.1 }]);
  await sign(workspace, job, { stage: 'beforeWork' });
  await setDamage(workspace, await take('after', 'Chip'), true);
  await take('after', 'Front');
  await addNote(workspace, job.id, { text: 'Keys returned.' });
  await addNote(workspace, job.id, { text: 'Dog bites.', inReport: false });
  await sign(workspace, job);

  const pdf = await printFinal(job);
  const [{ text }] = pdf.pages;
  assert.match(text, /^Example Valet 555 0100 Job evidence report .*Issued /);
  assert.match(text, /Detailing for Sample Customer .*Carried out by Sample Worker/);
  assert.match(text, /Existing damage B3 Door Damage noted after A1 Chip Customer sign-off/);
  assert.match(
    text,
    /Before work.*before work begins.*Signed .*After work.*vehicle.*Signed .*Keys/,
  );
  assert.doesNotMatch(pdf.text, /4471|Dog bites|Replaced|change|Added after|behalf/i);
  assert.deepEqual(pdf.text.match(/(Before|After|Close-up of) [AB]\d/g), [
    ...['Before B3', 'Close-up of B3', 'After A1'],
    ...['Before B1', 'After A2', 'Before B2'],
  ]);
  assert.equal(pdf.text.match(/Front/g).length, 1);
  assertPagesSound(pdf);
});

test('both signatures stay on page one under a long list of damage', async () => {
  locale.regionCode = 'US';
  const job = await startJob(workspace, { siteAddress: words(100), itemDescription: words(500) });
  for (let count = 0; count < 12; count += 1) {
    const { id } = await shoot(workspace, job, count % 2 ? 'after' : 'before', {
      caption: words(200),
    });
    await setDamage(workspace, id, true);
  }
  await sign(workspace, job, { stage: 'beforeWork' });
  await shoot(workspace, job, 'before', { isDamage: true });
  await sign(workspace, job);
  const { pages } = await printJob(workspace, job);
  assert.match(
    pages[0].text,
    /Also .*B6; B7 \(marked after the signature before work\) .*Also .*A6 .*Signed .*Signed /,
  );
});

test('a damage photo with no caption does not print under another’s', async () => {
  const job = await startJob(workspace);
  for (const caption of ['Door', null]) {
    await shoot(workspace, job, 'before', { caption, isDamage: true });
  }
  assert.match((await printJob(workspace, job)).text, /Damage photos Door No caption Before B1/);
});

test('an unattended job has no name in its record, and no word of a refusal', async () => {
  const job = await startPhotographed({ serviceType: 'cleaning' });
  await recordRefusal(workspace, job.id, { refusalKind: 'unattended', signerName: 'Pat' });
  await shoot(workspace, job, 'after');
  const { text, pages } = await printFinal(job);
  assert.match(pages[0].text, /Unattended: nobody present to sign.*after the visit was recorded/);
  assert.doesNotMatch(text, /refus|Did not sign|Pat\b/i);
});

test('a refused delivery says so in its status, and no worker’s name is made up', async () => {
  const job = await startPhotographed();
  await recordRefusal(workspace, job.id, { refusalKind: 'deliveryRefused', signerName: 'Pat' });
  const { text, pages } = await printFinal(job);
  assert.match(text, /Status Delivery refused Job closed/);
  assert.doesNotMatch(text, /Completed|Carried out by/);
  assert.equal(pages.length, 1);
});

test('a delivery that a neighbour signs for is one page, with an American phone’s dates', async () => {
  locale.regionCode = 'US';
  const job = await startJob(workspace, {
    siteAddress: '1 Example Road',
    scheduledAt: '2027-01-05',
  });
  await shoot(workspace, job, 'before', { takenAt: '2027-01-06T17:56:03-05:00' });
  await shoot(workspace, job, 'after', { caption: 'At number 3' });
  await addNote(workspace, job.id, { text: 'Left next door.' });
  await recordSignature(workspace, job.id, { signerName: 'Pat', ...(await drawSignature()) });
  const { text, pages } = await printFinal(job);
  assert.match(text, /received the goods.* Pat on behalf of Sample Customer Signed/);
  assert.match(text, /Scheduled date Jan 5, 2027 .*B1 Jan 6, 2027, 5:56:03 PM.*After A1/);
  assert.equal(pages.length, 1);
});
