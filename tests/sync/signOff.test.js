import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createCompany } from '../../services/account/workMode.js';
import { reopenCompanyJob } from '../../services/company/adminActions.js';
import { setAcknowledgement, updateJob } from '../../services/jobs/editJob.js';
import { listJobs } from '../../services/jobs/jobIndex.js';
import { deleteNote, editNote, setNoteInReport } from '../../services/jobs/notes.js';
import { setContactLine } from '../../services/letterhead/business.js';
import { completeJob, reopenPersonalJob } from '../../services/signOff/completion.js';
import { recordRefusal } from '../../services/signOff/outcomes.js';
import { newWorker, secondPhone, serveHandsets, syncAll } from '../support/handset.js';
import { aJob, aNote, anOutcome, aPhoto, aSeal, at, recordsOf } from '../support/serverRecords.js';
import { startJob, startSignedJob } from '../support/worker.js';

const world = serveHandsets();

const notesOf = async (handset, job) => (await handset.job(job)).notes;

const isOnPhone = ({ root }, text) =>
  readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .some((entry) => readFileSync(join(entry.parentPath, entry.name)).includes(text));

test('a deleted note’s text leaves both phones, the server and search', async () => {
  const worker = await newWorker();
  const job = await worker.act(startSignedJob, { notes: 'zebra4711' });
  await worker.sync();
  const other = await secondPhone(worker);
  assert.ok(isOnPhone(worker, 'zebra4711'));

  await worker.act(deleteNote, (await notesOf(worker, job))[0].id);
  assert.equal(isOnPhone(worker, 'zebra4711'), false);
  await syncAll(worker, other);
  assert.deepEqual([await notesOf(other, job), isOnPhone(other, 'zebra4711')], [[], false]);
  assert.deepEqual((await other.act(listJobs, { text: 'zebra' })).jobs, []);
  for (const table of ['jobs', 'notes', 'outcomes']) {
    const query = `SELECT FROM ${table} WHERE ${table}::text LIKE '%zebra4711%'`;
    assert.deepEqual(await world.server.db.system.all(query), [], table);
  }
});

test('a completed job keeps its notes’ text until it is reopened, and "In report" always works', async () => {
  const worker = await newWorker();
  const job = await worker.act(startSignedJob, { notes: 'As sealed' });
  await worker.sync();
  const other = await secondPhone(worker);
  const [{ id }] = await notesOf(worker, job);
  await worker.act(completeJob, job.id);
  await assert.rejects(worker.act(deleteNote, id), { code: 'notesLocked' });
  await other.act(editNote, id, { text: 'Too late' });
  await other.act(setNoteInReport, id, false);
  await syncAll(worker, other, worker);
  for (const handset of [worker, other]) {
    const { job: synced, notes } = await handset.job(job);
    assert.deepEqual(
      [synced.syncState, notes[0].text, notes[0].inReport],
      ['synced', 'As sealed', false],
    );
  }

  await worker.act(setNoteInReport, id, true);
  await worker.act(reopenPersonalJob, job.id);
  await worker.act(editNote, id, { text: 'Corrected' });
  await worker.act(completeJob, job.id);
  await syncAll(worker, other);
  const [note, reopening] = await notesOf(other, job);
  assert.equal(note.text, 'Corrected');
  await assert.rejects(other.act(setNoteInReport, reopening.id, false), { code: 'noteFixed' });
});

test('the server lets no push hide a reopening, or complete a job on a signature before work', async () => {
  const worker = await world.server.signUp();
  const job = aJob();
  const photos = [aPhoto(job), aPhoto(job, { phase: 'after' })];
  const beforeWork = anOutcome(job, { stage: 'beforeWork' });
  const reopening = aNote(job, { reopenCount: 1 });
  const results = await worker.push(
    ['jobs', job],
    ...photos.map((photo) => ['photos', photo]),
    ['outcomes', beforeWork],
    ['seals', aSeal(job, photos, beforeWork)],
    ['outcomes', anOutcome(job, { type: 'refused', refusalKind: 'unattended' })],
    ['notes', reopening],
  );
  assert.deepEqual(results.slice(3), ['ok', 'jobIncomplete', 'invalid', 'ok']);

  const hidden = { ...reopening, reopenCount: null, inReport: false, updatedAt: at(9) };
  assert.deepEqual(await worker.push(['notes', { ...hidden, text: '', editId: randomUUID() }]), [
    'notChanged',
  ]);
  const [{ text, inReport }] = recordsOf(await worker.pull(), 'notes');
  assert.deepEqual([text, inReport], [reopening.text, true]);
});

test('wording typed on one phone outlasts a later change of service on another', async () => {
  const worker = await newWorker();
  const job = await worker.act(startJob, { serviceType: 'cleaning' });
  await worker.sync();
  const other = await secondPhone(worker);
  await worker.act(setAcknowledgement, job.id, { ackText: 'Typed words' });
  await other.act(updateJob, job.id, { serviceType: 'delivery' });
  await syncAll(worker, other, worker);
  const { serviceType, ackText } = (await other.job(job)).job;
  assert.deepEqual([serviceType, ackText], ['delivery', 'Typed words']);
});

test('a company’s list shows a refused delivery, its contact line syncs, and a reopening keeps its offset', async (t) => {
  const admin = await newWorker();
  await admin.act(createCompany, { name: 'Sample Company' });
  await admin.act(setContactLine, { contactLine: 'example.com' });
  const job = await admin.act(startSignedJob);
  const refusal = { refusalKind: 'deliveryRefused', signerName: 'Sample Customer' };
  await admin.act(recordRefusal, job.id, refusal, { replace: true });
  await admin.act(completeJob, job.id);
  await admin.sync();
  const { jobs } = await admin.act(({ server }) => server.get('/org/jobs'));
  assert.equal(jobs[0].outcomeKind, 'deliveryRefused');

  const zone = process.env.TZ;
  t.after(() => (zone ? (process.env.TZ = zone) : delete process.env.TZ));
  process.env.TZ = 'America/New_York';
  await admin.act(reopenCompanyJob, job.id);
  const { letterhead, reopenings } = await (await secondPhone(admin)).job(job);
  assert.equal(letterhead.contactLine, 'example.com');
  assert.match(reopenings[0].createdAt, /-0[45]:00$/);
});
