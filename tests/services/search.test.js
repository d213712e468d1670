import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { updateJob } from '../../services/jobs/editJob.js';
import { listJobs } from '../../services/jobs/jobIndex.js';
import { addNote } from '../../services/jobs/notes.js';
import { deletePhoto, setCaption } from '../../services/photos/editPhoto.js';
import { openNewPhone, shoot, sign, startJob } from '../support/worker.js';

let workspace;
before(async () => {
  workspace = await openNewPhone();
  await startJob(workspace, { reference: 'E', customerName: 'Élodie', scheduledAt: '2026-03-01' });
  await startJob(workspace, { reference: 'O', customerName: 'O’Neil', scheduledAt: '2026-03-31' });
  await startJob(workspace, { reference: 'P', notes: '100% cotton', scheduledAt: '2026-04-01' });
  await startJob(workspace, { reference: 'U_1', siteAddress: '100 Example Road\nSampletown' });
});

const found = async (filters) =>
  (await listJobs(workspace, filters)).jobs.map((job) => job.reference).sort();

test('search ignores case, accents and kinds of apostrophe; % and _ are plain characters', async () => {
  for (const [text, references] of [
    ['elodie', ['E']],
    ['ÉLO', ['E']],
    ["o'neil", ['O']],
    ['100%', ['P']],
    ['100', ['P', 'U_1']],
    ['_', ['U_1']],
    ['  sampletown  EXAMPLE ', ['U_1']],
    ["'; DROP TABLE jobs; --", []],
  ]) {
    assert.deepEqual(await found({ text }), references, text);
  }
});

test('a date range takes in both its days, and combines with text and status', async () => {
  const march = { from: '2026-03-01', to: '2026-03-31' };
  assert.deepEqual(await found(march), ['E', 'O']);
  assert.deepEqual(await found({ ...march, text: 'neil', status: 'open' }), ['O']);
  assert.deepEqual(await found({ ...march, status: 'completed' }), []);
});

test('an edit or a new note is searchable at once, and the old words are not', async () => {
  const job = await startJob(workspace, { reference: 'N', customerName: 'Misspelt' });
  await updateJob(workspace, job.id, { ...job, customerName: 'Corrected' });
  await addNote(workspace, job.id, { text: 'Gate code 4471' });
  assert.deepEqual(
    [await found({ text: 'corrected 4471' }), await found({ text: 'misspelt' })],
    [['N'], []],
  );
});

test('a number stored with its country code is found as it is dialled at home', async () => {
  await startJob(workspace, { reference: 'M', customerPhone: '+44 7700 900456' });
  for (const text of ['07700900456', '07700 900456']) {
    assert.deepEqual(await found({ text }), ['M'], text);
  }
});

test('a plate or phone number matches however it is spaced, as do the email, signer and captions', async () => {
  const job = await startJob(workspace, {
    reference: 'V',
    customerName: 'Sample Neighbour',
    itemDescription: 'Van AB12 CDE',
    customerPhone: '020 7946-0958',
    customerEmail: 'sample@example.org',
  });
  const photo = await shoot(workspace, job, 'before', { caption: 'Tailgate' });
  await workspace.photoQueue.idle();
  await sign(workspace, job);
  await updateJob(workspace, job.id, { customerName: 'Sample Owner' });
  for (const text of [
    'ab12cde',
    'AB-12 c.d.e',
    '79460958',
    '(020) 7946 09',
    'example.org',
    'neighbour',
    'tailgate',
  ]) {
    assert.deepEqual(await found({ text }), ['V'], text);
  }
  await setCaption(workspace, photo.id, { caption: 'Bumper' });
  assert.deepEqual(
    [await found({ text: 'tailgate' }), await found({ text: 'bumper' })],
    [[], ['V']],
  );
  await deletePhoto(workspace, photo.id);
  assert.deepEqual(await found({ text: 'bumper' }), []);
  await assert.rejects(found({ text: 'x '.repeat(101) }), /Search for at most 200 characters/);
});
