import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sharp from 'sharp';
import { locale } from '../../scripts/standins/modules/expo-localization.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { addNote } from '../../services/jobs/notes.js';
import { completeJob } from '../../services/signOff/completion.js';
import { recordRefusal } from '../../services/signOff/outcomes.js';
import { isNear } from '../support/pdf.js';
import { drawPicture } from '../support/pictures.js';
import { openNewPhone, shoot, sign, startJob, startSignedJob } from '../support/worker.js';
import { setUpPrinters, withEachPrinter } from './support/printers.js';
import * as reports from './support/reports.js';

const { assertPagesSound, assertPhotosPlaced, pairedShots, printJob, shootTagged } = reports;
const { withoutSpaces, words } = reports;

setUpPrinters();
let workspace;
beforeEach(async () => {
  workspace = await openNewPhone();
});

// How a sensor's pixels lie for each EXIF orientation of an upright picture.
const storeAs = async (upright, orientation) => {
  const angle = [0, 0, 180, 180, 270, 270, 90, 90][orientation - 1];
  const mirrored = await sharp(upright).flop([2, 4, 5, 7].includes(orientation)).toBuffer();
  return sharp(mirrored).rotate(angle).withMetadata({ orientation }).jpeg().toBuffer();
};

withEachPrinter(() => {
  test('the smallest completed job is one page: photos, dark ink on white, no DRAFT', async () => {
    const job = await startSignedJob(workspace, { siteAddress: '1 Example Road' });
    await completeJob(workspace, job.id);
    const pdf = await printJob(workspace, job);

    assert.equal(pdf.pages.length, 1);
    assertPagesSound(pdf);
    assert.doesNotMatch(pdf.text, /draft/i);
    assert.equal(pdf.title, `Job evidence report ${job.reference}, version 1`);
    const { photos } = await loadJob(workspace, job.id);
    const shortId = pdf.report.id.slice(0, 8).toUpperCase();
    const facts = [job.reference, shortId, job.ackText, '1 Example Road', 'Completed', 'Delivery'];
    for (const fact of [...facts, ...photos.map((photo) => photo.sha256), 'smaller copies']) {
      assert.ok(pdf.text.includes(fact), fact);
    }
    const [signature, ...pictures] = pdf.pictures;
    assert.ok(isNear(signature.colourAt(0.02, 0.02), [255, 255, 255]));
    assert.ok(isNear(signature.colourAt(100 / 600, 130 / 260), [17, 24, 39]));
    assert.deepEqual(
      pictures.map(({ colour }) => isNear(colour, [51, 102, 153])),
      [true, true],
    );
  });

  test('a refusal and its reason are printed as the worker’s record', async () => {
    const job = await startJob(workspace);
    await recordRefusal(workspace, job.id, { signerName: 'Pat', refusalReason: 'Customer left' });
    const pdf = await printJob(workspace, job);
    assert.match(pdf.pages[0].text, /No signature given The worker’s record.* Customer left Pat/);
    assert.match(pdf.text, /This wording was not signed/);
    assertPagesSound(pdf);
  });

  test('a draft with a note that runs over a page has DRAFT on each, and the whole note', async () => {
    const job = await startJob(workspace);
    const lines = Array.from({ length: 150 }, (_, index) => `Line ${index} of the note.`);
    await addNote(workspace, job.id, { text: lines.join('\n') });
    const pdf = await printJob(workspace, job);
    assert.ok(pdf.report.draft && pdf.pages.length >= 3);
    assertPagesSound(pdf);
    assert.deepEqual(pdf.text.match(/Line \d+ of the note\./g), lines);
  });

  for (const [region, width] of Object.entries({ GB: 595, US: 612 })) {
    test(`seven portrait photos with 200-character captions are whole in ${region}`, async () => {
      locale.regionCode = region;
      const job = await startJob(workspace);
      const photos = await shootTagged(workspace, job, pairedShots(7, { captionLength: 200 }));
      const pdf = await printJob(workspace, job);
      assert.ok(Math.abs(pdf.pages[0].width - width) < 1.5);
      assert.equal(pdf.pictures.length, 7);
      assert.equal(pdf.pages[1].pictures.length, 4);
      assertPagesSound(pdf);
      assertPhotosPlaced(pdf, photos);
    });
  }

  test('page one holds the signature under the longest details and acknowledgement', async () => {
    locale.regionCode = 'US';
    const fields = { customerName: 'W'.repeat(100), reference: 'R'.repeat(60) };
    const job = await startJob(workspace, {
      ...fields,
      siteAddress: words(300),
      itemDescription: words(500),
    });
    await workspace.db.write((sql) => sql.update('jobs', job.id, { ackText: words(2000) }));
    await sign(workspace, job);
    const pdf = await printJob(workspace, job);
    assert.equal(pdf.pages[0].pictures.length, 1);
    assert.ok(withoutSpaces(pdf.pages[0].text).includes(withoutSpaces(words(2000))));
    assertPagesSound(pdf);
  });

  test('what was typed is printed as typed, and the file name is valid', async () => {
    const caption = '<b>5 < 6 & "so"</b> {{x}} $& </head>';
    const job = await startJob(workspace, { reference: 'INV/2027:04' });
    await shoot(workspace, job, 'before', { caption });
    const pdf = await printJob(workspace, job);
    assert.ok(pdf.text.includes(caption));
    assert.ok(pdf.text.includes('INV/2027:04'));
    assert.match(
      pdf.report.fileName,
      /^Report Sample Customer INV-2027-04 v1 \w{8} \(draft\)\.pdf$/,
    );
  });

  test('a reference in any script is in every footer, as text or as a picture', async () => {
    const job = await startJob(workspace, { reference: 'Заказ' });
    await addNote(workspace, job.id, { text: 'Line\n'.repeat(80) });
    const pdf = await printJob(workspace, job);
    assert.ok(pdf.pages.length > 1 && !pdf.text.includes('?'));
    assert.match(pdf.title, /Заказ/);
    for (const { runs, stencils, height } of pdf.pages) {
      const isText = runs.some((run) => run.text.includes('Заказ') && run.baseline > height - 50);
      assert.ok(isText || stencils.some((stencil) => stencil.top > height - 50));
    }
  });

  test('photos in all eight EXIF orientations are upright', async () => {
    const job = await startJob(workspace);
    const upright = await drawPicture().png().toBuffer();
    for (let orientation = 1; orientation <= 8; orientation += 1) {
      await shoot(workspace, job, 'before', { bytes: await storeAs(upright, orientation) });
    }
    const { pictures } = await printJob(workspace, job);
    assert.equal(pictures.length, 8);
    for (const picture of pictures) {
      assert.ok(picture.height > picture.width && !picture.isFlipped);
      assert.ok(isNear(picture.colourAt(0.1, 0.1), [255, 255, 255]));
    }
  });
});
