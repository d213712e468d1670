import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serveApp } from '../support/browserApp.js';
import { createJob, download, generateReport, takePhotos } from '../support/browserJob.js';
import { readPdf } from '../support/pdf.js';

const openPhone = serveApp();

test('the Report screen names the job, and version 1 can be Compact, with its close-up', async (t) => {
  const phone = await openPhone(t);
  await createJob(phone);
  await phone.tap('Add before');
  await phone.tap('Damage');
  await takePhotos(phone, 1);
  await phone.tap('Mark damage');
  await phone.button('Zoom in').waitFor();
  await phone.tap(phone.page.getByTestId('zoomable photo'));
  await phone.see('Ring 1 of 1');
  await phone.tap('Done');
  await phone.button('Take photo').waitFor();
  await phone.tap('Done');

  await phone.tap('All actions');
  await phone.tap('Choose report size');
  await phone.see('New version');
  await phone.see('Sample Customer');
  await phone.tap('Compact');
  await generateReport(phone);

  const { name, bytes } = await download(phone);
  assert.match(name, /^Report Sample Customer JOB-\d+-001 v1 /);
  const { text, pictures } = await readPdf(bytes);
  assert.match(text, /Existing damage B1 .*Close-up of B1/);
  const [closeUp, photo] = pictures.map(({ pixelHeight }) => pixelHeight).sort((a, b) => a - b);
  assert.ok(closeUp < photo && photo <= 640, `${closeUp} and ${photo} pixels`);
});
