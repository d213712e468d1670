import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { locale } from '../../scripts/standins/modules/expo-localization.js';
import { phone } from '../../scripts/standins/phone.js';
import { deleteJob } from '../../services/jobs/deleteJob.js';
import {
  createJob,
  setAcknowledgement,
  suggestJob,
  updateJob,
} from '../../services/jobs/editJob.js';
import { listJobs } from '../../services/jobs/jobIndex.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { addNote, setNoteInReport } from '../../services/jobs/notes.js';
import { setDefaultAcknowledgement } from '../../services/letterhead/business.js';
import { deletePhoto, setCaption, setPair, setPhase } from '../../services/photos/editPhoto.js';
import { contentKeyOf } from '../../services/report/contentKey.js';
import { completeJob } from '../../services/signOff/completion.js';
import { recordRefusal } from '../../services/signOff/outcomes.js';
import { formatMoment, formatMomentWithOffset, localNow } from '../../utils/time.js';
import { openNewPhone, shoot, sign, startJob, startSignedJob } from '../support/worker.js';

let workspace;
beforeEach(async () => {
  workspace = await openNewPhone();
});

const rowsOf = (table) => workspace.db.read((sql) => sql.all(`SELECT * FROM ${table}`));

test('references count up through the day, and a deleted job’s is not used again', async () => {
  const first = await startJob(workspace);
  assert.match(first.reference, /^JOB-\d{8}-001$/);
  await deleteJob(workspace, first.id);
  await startJob(workspace, { reference: first.reference.replace('001', 'extra') });
  assert.equal((await startJob(workspace)).reference, first.reference.replace(/1$/, '2'));
});

test('the form’s notes become the first note, and each row has its Outbox item', async () => {
  const job = await startJob(workspace, { notes: ' Gate code 12\r\nDog inside ' });
  const view = await loadJob(workspace, job.id);
  assert.deepEqual(
    view.notes.map((note) => note.text),
    ['Gate code 12\nDog inside'],
  );
  assert.equal(view.job.syncState, 'pending');
  assert.deepEqual(
    (await rowsOf('outbox')).map((item) => item.recordId),
    [job.id, view.notes[0].id],
  );
});

test('a write that fails leaves neither its row nor its Outbox item', async () => {
  phone.isDiskFull = true;
  await assert.rejects(startJob(workspace), /disk is full/);
  assert.deepEqual([await rowsOf('jobs'), await rowsOf('outbox')], [[], []]);
});

test('bad input names each field and its cause, and saves nothing', async () => {
  const input = { customerName: '  ', customerEmail: 'pat@', siteAddress: '📦'.repeat(301) };
  await assert.rejects(startJob(workspace, input), ({ details: { fields } }) => {
    assert.equal(fields.customerName.message, 'Enter the customer’s name.');
    assert.equal(fields.customerEmail.code, 'badEmail');
    assert.equal(fields.siteAddress.message, 'Use at most 300 characters. This has 301.');
    return true;
  });
  assert.deepEqual(await rowsOf('jobs'), []);
});

test('completing names what is missing', async () => {
  const job = await startJob(workspace);
  const missing = (...names) => ({ code: 'jobIncomplete', details: { missing: names } });
  await assert.rejects(completeJob(workspace, job.id), missing('before', 'after', 'outcome'));
  await shoot(workspace, job, 'after');
  await assert.rejects(completeJob(workspace, job.id), missing('before', 'outcome'));
});

test('a completed job locks its photos and outcome, but takes notes and corrections', async () => {
  const job = await startSignedJob(workspace);
  await completeJob(workspace, job.id);
  const [before, after] = (await loadJob(workspace, job.id)).photos;
  const refusal = { signerName: 'Sample Customer', refusalReason: 'Customer left' };
  for (const change of [
    () => shoot(workspace, job, 'after'),
    () => setCaption(workspace, before.id, { caption: 'Hall' }),
    () => setPhase(workspace, before.id, 'after'),
    () => setPair(workspace, after.id, null),
    () => deletePhoto(workspace, before.id),
    () => sign(workspace, job, { replace: true }),
    () => recordRefusal(workspace, job.id, refusal, { replace: true }),
    () => setAcknowledgement(workspace, job.id, { ackText: 'Other words' }),
  ]) {
    await assert.rejects(change, { code: 'jobLocked' });
  }
  await addNote(workspace, job.id, { text: 'Invoice sent' });
  await updateJob(workspace, job.id, { ...job, customerPhone: '020 7946 0000' });
  const view = await loadJob(workspace, job.id);
  assert.deepEqual(
    [view.job.status, view.job.customerPhone, view.notes.length, view.photos.length],
    ['completed', '020 7946 0000', 1, 2],
  );
});

test('a deleted job leaves the list, but stays to be synced as deleted', async () => {
  const job = await startJob(workspace);
  await deleteJob(workspace, job.id);
  assert.deepEqual((await listJobs(workspace)).jobs, []);
  await assert.rejects(loadJob(workspace, job.id), { code: 'jobNotFound' });
  assert.equal((await rowsOf('jobs'))[0].deleted, true);
  assert.equal((await rowsOf('outbox'))[0].recordId, job.id);
});

test('the list pages through every job once, newest first, and filters by status', async () => {
  const completed = await startSignedJob(workspace);
  await completeJob(workspace, completed.id);
  for (let count = 0; count < 64; count += 1) await startJob(workspace);
  const listed = [];
  let page = {};
  do {
    page = await listJobs(workspace, { cursor: page.cursor });
    listed.push(...page.jobs);
  } while (page.cursor);
  assert.equal(new Set(listed.map((job) => job.id)).size, 65);
  assert.equal(listed.at(-1).id, completed.id);
  const { jobs } = await listJobs(workspace, { status: 'completed' });
  assert.deepEqual(
    jobs.map((job) => [job.id, job.beforeCount, job.afterCount]),
    [[completed.id, 1, 1]],
  );
});

test('the 501st note is refused', async () => {
  const job = await startJob(workspace);
  for (let count = 0; count < 500; count += 1) await addNote(workspace, job.id, { text: 'Seen' });
  await assert.rejects(addNote(workspace, job.id, { text: 'One more' }), {
    message: 'A job holds at most 500 notes.',
  });
});

test('a name that shows nothing is refused', async () => {
  for (const customerName of ['\u2060', '\u3164 \u200d', '\u00ad\ufe0f', '\u2800']) {
    await assert.rejects(startJob(workspace, { customerName }), /Enter the customer’s name/);
  }
  assert.equal((await startJob(workspace, { customerName: '👩‍🔧' })).customerName, '👩‍🔧');
});

test('a form left open over midnight gets the new day’s reference', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: new Date(2027, 0, 6, 23, 59) });
  const { reference, ...untouched } = await suggestJob(workspace);
  t.mock.timers.tick(120_000);
  const job = await createJob(workspace, { ...untouched, customerName: 'Sample Customer' });
  assert.deepEqual([reference, job.reference], ['JOB-20270106-001', 'JOB-20270107-001']);
});

test('the wording follows the service, unless it was edited or the user has their own', async () => {
  const wordingAs = async (job, serviceType) =>
    (await updateJob(workspace, job.id, { serviceType })).ackText;
  const job = await startJob(workspace, { serviceType: 'cleaning' });
  assert.match(job.ackText, /cleaning/);
  assert.match(await wordingAs(job, 'delivery'), /received the goods/);
  await setAcknowledgement(workspace, job.id, { ackText: 'Edited words' });
  assert.equal(await wordingAs(job, 'detailing'), 'Edited words');

  await setDefaultAcknowledgement(workspace, { ackText: 'My own words' });
  assert.equal(await wordingAs(await startJob(workspace), 'delivery'), 'My own words');
  await setDefaultAcknowledgement(workspace, { ackText: '' });
  assert.match((await startJob(workspace, { serviceType: 'detailing' })).ackText, /vehicle/);
});

test('a private note, or a note left out, is in no snapshot and outdates no report', async () => {
  const job = await startSignedJob(workspace, { privateNote: 'Key safe 4711' });
  await completeJob(workspace, job.id);
  const key = async () => contentKeyOf(await loadJob(workspace, job.id));
  const first = await key();
  await updateJob(workspace, job.id, { privateNote: 'Key safe 4712' });
  await addNote(workspace, job.id, { text: 'For the office', inReport: false });
  assert.equal(await key(), first);
  const { seal, outcome, notes } = await loadJob(workspace, job.id);
  assert.doesNotMatch(JSON.stringify([seal, outcome]), /Key safe/);
  await setNoteInReport(workspace, notes[0].id, true);
  assert.notEqual(await key(), first);
});

test('dates follow the region and the clock, and keep the offset where they were recorded', (t) => {
  const before = { ...locale };
  t.after(() => Object.assign(locale, { uses24hourClock: undefined }, before));
  const shownIn = (regionCode, uses24hourClock, moment = '2027-01-06T17:56:09-05:00') => {
    Object.assign(locale, { regionCode, uses24hourClock });
    return formatMoment(moment);
  };
  assert.equal(shownIn('US', false), 'Jan 6, 2027, 5:56 PM');
  assert.equal(shownIn('US', true), 'Jan 6, 2027, 17:56');
  assert.equal(shownIn('JP', true), '2027 Jan 6, 17:56');
  assert.equal(shownIn('AU', false, '2027-01-06T00:05:00Z'), '6 Jan 2027, 12:05 AM');
  assert.equal(shownIn(null, true), '6 Jan 2027, 17:56');
  // An admin's note from another time zone. No place keeps this offset, so it is never the phone's.
  assert.equal(formatMomentWithOffset('2027-01-06T17:56:09-05:15'), '6 Jan 2027, 17:56 UTC-05:15');
  assert.doesNotMatch(formatMomentWithOffset(localNow()), /UTC/);
});
