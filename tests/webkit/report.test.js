import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, test } from 'node:test';
import { printer } from '../../scripts/standins/modules/expo-print.js';
import { completeJob } from '../../services/signOff/completion.js';
import { resamplingAPlaceholder } from '../report/support/faults.js';
import { setUpPrinters } from '../report/support/printers.js';
import * as reports from '../report/support/reports.js';
import { testRings } from '../report/support/rings.js';
import { testFaultyPrinters } from '../report/support/wholeReport.js';
import { isNear } from '../support/pdf.js';
import { openNewPhone, sign, startJob } from '../support/worker.js';
import { printInWebKit } from './printInWebKit.js';

const { assertPagesSound, assertPhotosPlaced, pairedShots, printJob, shootTagged } = reports;

setUpPrinters({ os: 'ios', intercept: printInWebKit });
let workspace;
let job;
beforeEach(async () => {
  workspace = await openNewPhone();
  job = await startJob(workspace, { siteAddress: '1 Example Road' });
});

/** Checks the job's report, and keeps it in the folder PDF_DIR, if that is set, to be looked at. */
const printAndCheck = async (name, photos, print = printInWebKit) => {
  let printCount = 0;
  printer.intercept = (options) => {
    printCount += 1;
    return print(options);
  };
  const pdf = await printJob(workspace, job);
  if (process.env.PDF_DIR) {
    mkdirSync(process.env.PDF_DIR, { recursive: true });
    writeFileSync(join(process.env.PDF_DIR, `${name}.pdf`), pdf.bytes);
  }
  assertPagesSound(pdf);
  assertPhotosPlaced(pdf, photos);
  return { ...pdf, printCount };
};

test('a signed job of two photos is one page, printed once', async () => {
  const photos = await shootTagged(workspace, job, pairedShots(2));
  await sign(workspace, job);
  await completeJob(workspace, job.id);
  const { pages, pictures, text, printCount } = await printAndCheck('signed', photos);
  assert.deepEqual([pages.length, pictures.length, printCount], [1, 3, 1]);
  assert.ok(isNear(pictures[0].colourAt(100 / 600, 130 / 260), [17, 24, 39]));
  assert.match(text, /1 Example Road.*Signed/);
});

test('a draft of 100 photos has each in its place, printed once', async () => {
  const photos = await shootTagged(workspace, job, pairedShots(100, { captionLength: 60 }));
  const { report, pictures, printCount } = await printAndCheck('draft', photos);
  assert.deepEqual([report.draft, pictures.length, printCount], [true, 100, 1]);
});

test('the inline fallback gives a whole report', async () => {
  const photos = await shootTagged(workspace, job, pairedShots(12));
  await sign(workspace, job);
  const faulty = resamplingAPlaceholder(printInWebKit);
  const { pictures, printCount } = await printAndCheck('inline', photos, faulty);
  assert.deepEqual([pictures.length, printCount], [13, 3]);
});

testRings();
testFaultyPrinters();
