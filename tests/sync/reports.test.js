import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateReport } from '../../services/report/generateReport.js';
import { listReports } from '../../services/report/listReports.js';
import { completeJob } from '../../services/signOff/completion.js';
import { recordRefusal } from '../../services/signOff/outcomes.js';
import { fetchUploadedFiles } from '../../services/sync/remoteFiles.js';
import { setUpPrinters } from '../report/support/printers.js';
import { assertPagesSound, printJob } from '../report/support/reports.js';
import { phonesOf, startCompany } from '../support/crew.js';
import { newWorker, secondPhone, serveHandsets, syncAll } from '../support/handset.js';
import { SERVER_FAULT } from '../support/network.js';
import { shoot, sign, startJob, startSignedJob } from '../support/worker.js';
import { unzip } from '../support/zip.js';

setUpPrinters();
const world = serveHandsets();

const fetchAndPrint = async (handset, job) => {
  await handset.act(fetchUploadedFiles, job.id);
  return handset.act(printJob, job);
};

const startCompleted = async () => {
  const a = await newWorker();
  const job = await a.act(startJob);
  for (const phase of ['before', 'after']) await a.act(shoot, job, phase);
  // Files upload in the order in which they were ready, so the photos go first.
  await a.act(({ photoQueue }) => photoQueue.idle());
  await a.act(sign, job);
  await a.act(completeJob, job.id);
  return { a, job };
};

test('A is lost before one photo uploads: B’s report names it in its place', async () => {
  const { a, job } = await startCompleted();
  world.network.once('POST /media', () => SERVER_FAULT);
  await a.sync();
  await a.quit();
  const b = await secondPhone(a);

  const pdf = await fetchAndPrint(b, job);
  assert.match(pdf.pages[0].text, /Missing from this report, because not on the server: B1/);
  assert.match(pdf.text, /Before B1 .*Photo B1 is missing\. .*After A1/);
  assert.ok(pdf.text.includes((await b.job(job)).photos[0].sha256));
  assert.deepEqual([pdf.pictures.length, pdf.report.draft], [2, false]);
  assertPagesSound(pdf);
  const isOutOfDate = async () => (await b.act(listReports, job.id))[0].outOfDate;
  assert.equal(await isOutOfDate(), false);

  await a.relaunch();
  await a.retry(job.id);
  await syncAll(a, b);
  assert.equal(await isOutOfDate(), true);
  await assert.rejects(b.act(printJob, job), { code: 'photoMissing' });
  assert.equal((await fetchAndPrint(b, job)).pictures.length, 3);
});

test('a signature that was never uploaded is named in its place too', async () => {
  const { a, job } = await startCompleted();
  for (let file = 0; file < 3; file += 1) world.network.once('POST /media', () => SERVER_FAULT);
  await a.sync();
  await a.quit();
  const { text, pictures } = await fetchAndPrint(await secondPhone(a), job);
  assert.match(text, /The signature is missing\..* Sample Customer Signed/);
  assert.equal(pictures.length, 0);
});

test('a photo that the completion did not include is shown, and never called removed', async () => {
  const a = await newWorker();
  const job = await a.act(startSignedJob);
  await a.sync();
  const b = await secondPhone(a);
  await b.act(shoot, job, 'after');
  await b.act(
    recordRefusal,
    job.id,
    { signerName: 'Pat', refusalReason: 'Left' },
    { replace: true },
  );
  await a.act(completeJob, job.id);
  await syncAll(a, b);

  const { text } = await fetchAndPrint(b, job);
  assert.match(text, /Not part of the completed job.*After A2.*Recorded on another phone/);
  assert.doesNotMatch(text, /removed/);
});

test('two reports of one version, made offline, are told apart, and the final one leads', async () => {
  const a = await newWorker();
  const job = await a.act(startSignedJob);
  await a.sync();
  const b = await secondPhone(a);
  await b.act(fetchUploadedFiles, job.id);
  await a.act(completeJob, job.id);
  const { report: final } = await a.act(printJob, job);
  const { report: draft } = await b.act(printJob, job);
  await syncAll(a, b, a);

  assert.equal(final.version, draft.version);
  assert.notEqual(final.fileName, draft.fileName.replace(' (draft)', ''));
  for (const handset of [a, b]) {
    const listed = await handset.act(listReports, job.id);
    assert.deepEqual(
      listed.map(({ id }) => id),
      [final.id, draft.id],
    );
  }
});

test('an export has a job’s evidence with no report, and says when its report goes out of date', async () => {
  const { admin, account } = await startCompany(world.server);
  const [crew] = await phonesOf(account, 1);
  const job = await crew.act(startSignedJob);
  await crew.act(completeJob, job.id);
  const exportNow = async () => {
    await crew.sync();
    const zip = await unzip(await admin.ok('GET', '/org/export'));
    const names = Object.keys(zip).map((path) => path.split(`${job.id}/`).at(-1));
    return { names, isOutOfDate: /,"(yes|no)",/.exec(zip['jobs.csv'])?.[1] };
  };
  assert.deepEqual(await exportNow(), {
    names: [
      'job.json',
      'photos/B1.jpg',
      'photos/A1.jpg',
      'signatures/1.png',
      'SHA256SUMS',
      'jobs.csv',
    ],
    isOutOfDate: undefined,
  });

  await crew.act(generateReport, job.id);
  assert.equal((await exportNow()).isOutOfDate, 'no');
  await admin.ok('POST', `/org/jobs/${job.id}/reopen`);
  await crew.sync();
  await crew.act(shoot, job, 'after');
  await crew.sync();
  await crew.act(completeJob, job.id);
  assert.equal((await exportNow()).isOutOfDate, 'yes');
  assert.equal((await crew.act(listReports, job.id))[0].outOfDate, true);
});
