import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { before, test } from 'node:test';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { describeReport } from '../../components/report/reportWords.js';
import { locale } from '../../scripts/standins/modules/expo-localization.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { addNote, setNoteInReport } from '../../services/jobs/notes.js';
import { setMarks } from '../../services/photos/editPhoto.js';
import { isFullTooLarge } from '../../services/report/photoFiles.js';
import { filesOnPhone, openNewPhone, shoot, sign, startJob } from '../support/worker.js';
import { setUpPrinters, switchToBrowserPrinter } from './support/printers.js';
import { assertPagesSound, printJob, words } from './support/reports.js';

const BYTE_LIMIT = 4_500_000;
const PAGE_LIMIT = 19;

setUpPrinters();
let workspace;
let job;

before(async () => {
  workspace = await openNewPhone();
  job = await startJob(workspace);
  // Pure noise is the worst that a JPEG can be given.
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const create = { width: 480, height: 640, channels: 3, noise };
  const bytes = await sharp({ create }).jpeg({ quality: 90 }).toBuffer();
  let previous;
  for (let index = 0; index < 100; index += 1) {
    const isAfter = index % 2 === 1;
    const pairedWith = isAfter && index < 50 ? previous.id : null;
    const details = { bytes, pairedWith, caption: words(40) };
    previous = await shoot(workspace, job, isAfter ? 'after' : 'before', details);
  }
  for (let count = 0; count < 10; count += 1)
    await addNote(workspace, job.id, { text: words(200) });
  await sign(workspace, job);
  await workspace.photoQueue.idle();
});

const assertFitsADispute = async () => {
  locale.regionCode = 'US';
  const { photos } = await loadJob(workspace, job.id);
  assert.ok(100 * statSync(new URL(photos[0].uris.small)).size > 2 * BYTE_LIMIT);

  const pdf = await printJob(workspace, job, { format: 'compact' });
  assert.ok(pdf.bytes.length <= BYTE_LIMIT, `${pdf.bytes.length} bytes`);
  assert.ok(pdf.pages.length <= PAGE_LIMIT, `${pdf.pages.length} pages`);
  assert.equal(pdf.pictures.filter((picture) => picture.pixelHeight >= 320).length, 100);
  assertPagesSound(pdf);
  assert.ok(!filesOnPhone().some((path) => path.startsWith('cache')));
  assert.doesNotMatch(describeReport(pdf.report), /Too large/);
};

test('100 grainy portrait photos fit a card dispute’s size and page limits', assertFitsADispute);

test('Compact is suggested for them, and not for a few', async () => {
  const { photos } = await loadJob(workspace, job.id);
  assert.deepEqual(
    [await isFullTooLarge(photos), await isFullTooLarge(photos.slice(0, 8))],
    [true, false],
  );
});

test('they fit in a browser too, with 9,000 Cyrillic characters of notes besides', async () => {
  switchToBrowserPrinter();
  const word = fc.string({
    unit: fc.constantFrom(...'абвгдежзийклмнопрстуфхцчшщыьэюя'),
    minLength: 2,
    maxLength: 10,
  });
  for (const seed of [1, 2]) {
    const text = fc.sample(word, { seed, numRuns: 1500 }).join(' ').slice(0, 4500);
    await addNote(workspace, job.id, { text });
  }
  await assertFitsADispute();
});

test('five rings on each of 100 photos keep their close-ups within the limits', async () => {
  locale.regionCode = 'US';
  const marks = [0.1, 0.3, 0.5, 0.7, 0.9].map((x) => ({ x, y: x, radius: x > 0.8 ? 0.3 : 0.05 }));
  const { photos, notes } = await loadJob(workspace, job.id);
  for (const { id } of notes) await setNoteInReport(workspace, id, false);
  for (const { id } of photos) await setMarks(workspace, id, marks);
  await sign(workspace, job, { replace: true });
  await workspace.db.write((sql) => sql.run('DELETE FROM outcomes WHERE position = 1'));

  const pdf = await printJob(workspace, job, { format: 'compact', pictures: false });
  assert.ok(pdf.bytes.length <= BYTE_LIMIT, `${pdf.bytes.length} bytes`);
  assert.ok(pdf.pages.length <= PAGE_LIMIT, `${pdf.pages.length} pages`);
  assert.equal(pdf.text.match(/Close-up of/g).length, 500);
  assert.match(pdf.pages[0].text, /Existing damage.*B50.*Damage noted after.*A50.*Signed/);
  assertPagesSound(pdf);
});

test('a compact report that is over either limit says so', () => {
  const atLimits = { format: 'compact', byteSize: BYTE_LIMIT, pageCount: PAGE_LIMIT };
  assert.equal(describeReport(atLimits), 'Compact · 19 pages · 4.5 MB');
  for (const excess of [{ byteSize: BYTE_LIMIT + 1 }, { pageCount: PAGE_LIMIT + 1 }]) {
    assert.match(describeReport({ ...atLimits, ...excess }), /Too large for a card dispute/);
  }
});
