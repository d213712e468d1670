import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { locale } from '../../scripts/standins/modules/expo-localization.js';
import { addNote } from '../../services/jobs/notes.js';
import { openNewPhone, sign, startJob } from '../support/worker.js';
import { setUpPrinters, withEachPrinter } from './support/printers.js';
import * as reports from './support/reports.js';

const { assertPagesSound, assertPhotosPlaced, LANDSCAPE, PORTRAIT, words } = reports;

setUpPrinters();

const shot = fc.record({
  phase: fc.constantFrom('before', 'after'),
  isPaired: fc.boolean(),
  captionLength: fc.integer({ min: 5, max: 200 }),
  shape: fc.constantFrom(
    PORTRAIT,
    PORTRAIT,
    LANDSCAPE,
    { width: 100, height: 100 },
    { width: 72, height: 160 },
    { width: 240, height: 60 },
  ),
});

const jobOf = (minLength, maxLength) =>
  fc.record({
    shots: fc.array(shot, { minLength, maxLength, size: 'max' }),
    noteLengths: fc.array(fc.integer({ min: 1, max: 5000 }), { maxLength: 3 }),
    addressLength: fc.nat(300),
    itemLength: fc.nat(500),
    isSigned: fc.boolean(),
    region: fc.constantFrom('GB', 'US'),
    format: fc.constantFrom('full', 'compact'),
  });

const seed = Number(process.env.SEED ?? 2027);
const examples = [0, 100].map((count) => fc.sample(jobOf(count, count), { seed, numRuns: 1 }));

const checkJob = async ({ shots, noteLengths, addressLength, itemLength, ...choices }) => {
  const workspace = await openNewPhone();
  locale.regionCode = choices.region;
  const job = await startJob(workspace, {
    siteAddress: words(addressLength),
    itemDescription: words(itemLength),
  });
  const photos = await reports.shootTagged(workspace, job, shots);
  for (const length of noteLengths) await addNote(workspace, job.id, { text: words(length) });
  if (choices.isSigned) await sign(workspace, job);

  const pdf = await reports.printJob(workspace, job, { format: choices.format });
  assert.equal(pdf.pictures.length, photos.length + Number(choices.isSigned));
  assertPagesSound(pdf);
  assertPhotosPlaced(pdf, photos);
};

withEachPrinter(() => {
  test('any job has each photo once, over its own caption, and no blank page', () =>
    fc.assert(fc.asyncProperty(fc.oneof(jobOf(1, 12), jobOf(0, 100)), checkJob), {
      seed,
      examples,
      numRuns: Number(process.env.RUNS ?? 6),
      endOnFailure: true,
    }));
});
