import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { readJobFile } from '../../scripts/report/jobFile.js';
import { phoneFolder } from '../../scripts/standins/phone.js';
import { readPdf } from '../support/pdf.js';
import { drawJpeg } from '../support/pictures.js';

const inFolder = (name) => join(phoneFolder('job'), name);
before(async () => writeFileSync(inFolder('photo.jpg'), await drawJpeg()));

const photo = { id: 'b', phase: 'before', file: 'photo.jpg', takenAt: '2027-01-06T09:02:11+01:00' };
const job = { reference: 'S-1', serviceType: 'other', customerName: 'Sample', status: 'open' };

const saveJob = (content) => {
  writeFileSync(
    inFolder('job.json'),
    typeof content === 'string' ? content : JSON.stringify(content),
  );
  return inFolder('job.json');
};

const run = (content) =>
  spawnSync('npm', ['run', '-s', 'report', '--', saveJob(content), inFolder('out.pdf')], {
    encoding: 'utf8',
  });

test('npm run report turns a job file into a PDF', async () => {
  const after = {
    ...photo,
    id: 'a',
    phase: 'after',
    pairedWith: 'b',
    takenAt: '2027-01-06 10:00:05+0100',
  };
  const { status, stderr } = run({ worker: 'Sample Worker', job, photos: [photo, after] });
  assert.equal(status, 0, stderr);
  const pdf = await readPdf(readFileSync(inFolder('out.pdf')));
  assert.match(pdf.text, /Sample Worker.*paired by the worker.*09:02:11.*10:00:05(?! UTC)/);
  assert.equal(pdf.pictures.length, 2);
});

test('a job file can hold all that a report prints', async () => {
  const at = (time) => `2027-01-06T${time}:00+01:00`;
  const signer = { signerName: 'Pat', signature: 'photo.jpg' };
  const after = { phase: 'after', file: 'photo.jpg', takenAt: at('10:00') };
  const { status, stderr } = run({
    business: { reportName: 'Example Cleaning', contactLine: 'hello@example.com' },
    job: { ...job, status: 'completed', completedAt: at('11:00'), privateNote: 'Secret' },
    photos: [
      { ...photo, caption: 'Dent', marks: [{ x: 0.5, y: 0.5, radius: 0.1 }] },
      { ...after, isUploaded: false },
      { ...after, isExtra: true },
    ],
    notes: [{ text: 'Secret', createdAt: at('09:00'), inReport: false }],
    acknowledgement: { ...signer, recordedAt: at('09:05') },
    replacedOutcomes: [{ ...signer, type: 'signed', recordedAt: at('10:05') }],
    outcome: { type: 'refused', refusalKind: 'unattended', recordedAt: at('10:30') },
    reopenings: [{ reason: 'Wrong room', createdAt: at('10:20') }],
    corrections: { siteAddress: '2 Example Road' },
    firstIssuedAt: at('10:10'),
  });
  assert.equal(status, 0, stderr);
  const { text } = await readPdf(readFileSync(inFolder('out.pdf')), { pictures: false });
  assert.match(text, /hello@example\.com.*Version 2.*First final version issued 6 Jan 2027, 10:10/);
  assert.match(text, /Existing damage B1 Dent.*Before work.*Pat on behalf of Sample.*Unattended/);
  assert.match(text, /Wrong room.*Close-up of B1.*Photo A1 is missing.*completed job.*After A2/);
  assert.match(text, /corrected after completion.*2 Example Road.*Replaced by/);
  assert.doesNotMatch(text, /Secret|Changes after/);
});

test('a photo that is no picture is named', () => {
  const { status, stderr } = run({ job, photos: [{ ...photo, file: 'job.json' }] });
  assert.equal(status, 1);
  assert.match(stderr, /job\.json is not a whole picture/);
});

test('a bad job file is refused with its field and the cause', () => {
  const cases = [
    ['{', /not valid JSON/],
    [{ job: { ...job, customerName: ' ' } }, /job\.customerName: Enter/],
    [{ job, photos: [{ ...photo, file: 'gone.jpg' }] }, /photos\.0\.file: There is no file/],
    [{ job, photos: [{ ...photo, takenAt: '6/1/2027' }] }, /photos\.0\.takenAt: Write a time like/],
    [{ job, outcome: { type: 'refused', recordedAt: photo.takenAt } }, /outcome\.refusalReason/],
    [{ job, photos: [photo, photo] }, /photos\.1\.id/],
    [{ job, photos: [{ ...photo, phase: 'after', pairedWith: 'x' }] }, /No before photo/],
  ];
  for (const [content, message] of cases)
    assert.throws(() => readJobFile(saveJob(content)), message);
  assert.equal(readJobFile(saveJob(`\ufeff${JSON.stringify({ job })}`)).job.reference, 'S-1');
});
