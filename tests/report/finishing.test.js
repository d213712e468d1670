import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { beforeEach, test } from 'node:test';
import sharp from 'sharp';
import { printer } from '../../scripts/standins/modules/expo-print.js';
import { phone } from '../../scripts/standins/phone.js';
import { writeSetting } from '../../services/database/settings.js';
import { fileUri } from '../../services/files/paths.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { loadPdf } from '../../services/report/pdf/loadPdf.js';
import { isNear } from '../support/pdf.js';
import { drawPicture } from '../support/pictures.js';
import { openNewPhone, shoot, startJob, startSignedJob } from '../support/worker.js';
import { resamplingAPlaceholder } from './support/faults.js';
import { setUpPrinters } from './support/printers.js';
import * as reports from './support/reports.js';
import { testFaultyPrinters } from './support/wholeReport.js';

const { assertPagesSound, assertPhotosPlaced, pairedShots, printJob, shootTagged } = reports;

setUpPrinters();
let workspace;
beforeEach(async () => {
  workspace = await openNewPhone();
});

/** Gives the options of each print, by a printer that may have a `fault`. */
const watchPrints = (fault = (print) => print) => {
  const prints = [];
  printer.intercept = (options, print) => {
    prints.push(options);
    return fault(print)(options);
  };
  return prints;
};

test('a report is printed once, from HTML with no photo, and holds the print copies', async () => {
  const job = await startJob(workspace);
  const bytes = await drawPicture({ width: 1500, height: 2000 }).jpeg().toBuffer();
  await shoot(workspace, job, 'before', { bytes });
  const prints = watchPrints();
  const pdf = await printJob(workspace, job);

  assert.equal(prints.length, 1);
  assert.doesNotMatch(prints[0].html, /image\/jpeg/);
  assert.equal(pdf.pictures[0].pixelHeight, 1280);
  const [photo] = (await loadJob(workspace, job.id)).photos;
  assert.ok(pdf.bytes.includes(readFileSync(new URL(photo.uris.print))));
  assert.equal(pdf.report.byteSize, pdf.bytes.length);
});

test('the cross-reference table points at every object', async () => {
  const { bytes } = await printJob(workspace, await startSignedJob(workspace));
  const text = bytes.toString('latin1');
  const table = text.slice(Number(/startxref\n(\d+)\n%%EOF\n$/.exec(text)[1]));
  const entries = [...table.matchAll(/^(\d{10}) \d{5} ([nf]) $/gm)];
  assert.ok(table.startsWith(`xref\n0 ${entries.length}\n`));
  for (const [number, [, offset, kind]] of entries.entries()) {
    if (kind === 'n') assert.ok(text.startsWith(`${number} 0 obj`, Number(offset)));
  }
});

test('iOS gets its margins as an option, and Android in CSS', async () => {
  const job = await startJob(workspace);
  const prints = watchPrints();
  for (phone.os of ['ios', 'android']) assertPagesSound(await printJob(workspace, job));
  assert.deepEqual(
    prints.map(({ html, margins }) => [Boolean(margins), html.includes('@page')]),
    [
      [true, false],
      [false, true],
    ],
  );
});

test('a logo with a placeholder’s size stays the logo', async () => {
  const logo = await drawPicture({ width: 101, height: 37, colour: '#f00' }).png().toBuffer();
  const job = await startSignedJob(workspace);
  writeFileSync(new URL(fileUri(workspace, 'logo.png')), logo);
  const business = { reportName: 'Example & Sons', logoPath: 'logo.png' };
  await workspace.db.write((sql) => writeSetting(sql, 'business', business));
  const prints = watchPrints();
  const { pictures, text } = await printJob(workspace, job);
  assert.equal(prints.length, 1);
  assert.equal(pictures.length, 4);
  assert.ok(isNear(pictures[0].colour, [255, 0, 0]));
  assert.match(text, /Example & Sons/);
});

test('if a placeholder is lost, the photos are printed inline in batches under 6 MB', async () => {
  phone.os = 'ios';
  const job = await startJob(workspace);
  const photos = await shootTagged(workspace, job, pairedShots(12));
  for (const { uris } of photos) {
    // Comment segments make the files heavy without making them slow to decode.
    const file = new URL(uris.print);
    const jpeg = await sharp(readFileSync(file)).jpeg().toBuffer();
    const comment = Buffer.concat([Buffer.from([0xff, 0xfe, 0xff, 0xff]), Buffer.alloc(65533)]);
    const comments = Array(12).fill(comment);
    writeFileSync(file, Buffer.concat([jpeg.subarray(0, 2), ...comments, jpeg.subarray(2)]));
  }
  const prints = watchPrints(resamplingAPlaceholder);
  const pdf = await printJob(workspace, job);

  assert.ok(prints.length >= 4);
  assert.ok(prints.every(({ html }) => html.length < 6e6));
  assert.equal(pdf.pictures.length, 12);
  assertPagesSound(pdf);
  assertPhotosPlaced(pdf, photos);
});

testFaultyPrinters();

test('a stream whose length is indirect keeps a last byte of 0x0D', async () => {
  const file = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[]/Count 0>> endobj
3 0 obj <</Length 4 0 R>> stream\na stream\r\nendstream endobj
4 0 obj 9 endobj
trailer <</Root 1 0 R>>`;
  const { context } = await loadPdf(new TextEncoder().encode(file));
  assert.equal(context.enumerateIndirectObjects()[2][1].getContentsString(), 'a stream\r');
});
