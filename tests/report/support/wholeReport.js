import assert from 'node:assert/strict';
import { test } from 'node:test';
import { printer } from '../../../scripts/standins/modules/expo-print.js';
import { addNote } from '../../../services/jobs/notes.js';
import { generateReport } from '../../../services/report/generateReport.js';
import { listReports } from '../../../services/report/listReports.js';
import { filesOnPhone, openNewPhone, sign, startJob } from '../../support/worker.js';
import { droppingSignatures, ignoringPageBreaks, losingPage } from './faults.js';
import {
  assertPagesSound,
  assertPhotosPlaced,
  pairedShots,
  printJob,
  shootTagged,
} from './reports.js';

const LINES = Array.from({ length: 200 }, (_, index) => `Line ${index} of the note.`);

const startLongJob = async () => {
  const workspace = await openNewPhone();
  const job = await startJob(workspace);
  await sign(workspace, job);
  const photos = await shootTagged(workspace, job, pairedShots(6));
  await addNote(workspace, job.id, { text: LINES.join('\n') });
  return { workspace, job, photos };
};

/** Puts `fault` in the present printer, for its first `count` prints. */
const breakPrinter = (fault, count = Infinity) => {
  const { intercept } = printer;
  let prints = 0;
  printer.intercept = (options, printInChromium) => {
    const print = intercept ?? printInChromium;
    prints += 1;
    return (prints <= count ? fault(print) : print)(options);
  };
};

/** Defines the tests that a faulty printer gives a whole report or none, for any printer. */
export const testFaultyPrinters = () => {
  for (const [name, fault, count] of [
    ['ignores the first page break', ignoringPageBreaks],
    ['loses the footer’s sheet once', losingPage(0), 1],
  ]) {
    test(`a printer that ${name} still gives a whole report`, async () => {
      const { workspace, job, photos } = await startLongJob();
      breakPrinter(fault, count);
      const pdf = await printJob(workspace, job);
      assert.match(pdf.pages[0].text, /Sample Customer.*Signed/);
      assert.equal(pdf.pictures.length, photos.length + 1);
      assert.deepEqual(pdf.text.match(/Line \d+ of the note\./g), LINES);
      assertPagesSound(pdf);
      assertPhotosPlaced(pdf, photos);
    });
  }

  for (const [name, fault] of [
    ['loses page one', losingPage(1)],
    ['loses a page in the middle of a note', losingPage(2)],
    ['loses the last page', losingPage(-1)],
    ['leaves the signature out', droppingSignatures],
  ]) {
    test(`a printer that always ${name} gives an error and no report`, async () => {
      const { workspace, job } = await startLongJob();
      const files = filesOnPhone();
      breakPrinter(fault);
      await assert.rejects(generateReport(workspace, job.id), { code: 'reportIncomplete' });
      assert.deepEqual(filesOnPhone(), files);
      assert.deepEqual(await listReports(workspace, job.id), []);
    });
  }
};
