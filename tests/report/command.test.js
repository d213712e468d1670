import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { readJobFile } from '../../scripts/report/jobFile.js';
import { phoneFolder } from '../../scripts/standins/phone.js';
import { readPdf } from '../support/pdf.js';
import { drawJpeg } from '../support/pictures.js';

const inFolder = (name) => join(phoneFolder('job'), name);
writeFileSync(inFolder('photo.jpg'), await drawJpeg());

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
  assert.match(pdf.text, /Sample Worker.*Paired by the worker.*09:02:11.*10:00:05(?! UTC)/);
  assert.equal(pdf.pictures.length, 2);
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
    [{ job, photos: [photo, photo] }, /photos\.1\.id/],
    [{ job, photos: [{ ...photo, phase: 'after', pairedWith: 'x' }] }, /No before photo/],
  ];
  for (const [content, message] of cases)
    assert.throws(() => readJobFile(saveJob(content)), message);
  assert.equal(readJobFile(saveJob(`\ufeff${JSON.stringify({ job })}`)).job.reference, 'S-1');
});
