import assert from 'node:assert/strict';
import { rmSync, statSync, truncateSync } from 'node:fs';
import { beforeEach, test } from 'node:test';
import { printer } from '../../scripts/standins/modules/expo-print.js';
import { phone } from '../../scripts/standins/phone.js';
import { writeSetting } from '../../services/database/settings.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { addNote } from '../../services/jobs/notes.js';
import { setMarks } from '../../services/photos/editPhoto.js';
import { generateReport } from '../../services/report/generateReport.js';
import { listReports } from '../../services/report/listReports.js';
import { completeJob } from '../../services/signOff/completion.js';
import { filesOnPhone, openNewPhone, shoot, startSignedJob } from '../support/worker.js';
import { setUpPrinters, withEachPrinter } from './support/printers.js';
import { bytesOf } from './support/reports.js';

setUpPrinters();
let workspace;
let job;
beforeEach(async () => {
  workspace = await openNewPhone();
  job = await startSignedJob(workspace);
  await workspace.photoQueue.idle();
});

const generate = (options) => generateReport(workspace, job.id, options);
const write = (task) => workspace.db.write(task);

const assertFailsCleanly = async (expected, options) => {
  const files = filesOnPhone();
  await assert.rejects(generate(options), expected);
  assert.deepEqual(filesOnPhone(), files);
  assert.deepEqual(await listReports(workspace, job.id), []);
};

withEachPrinter(() => {
  test('two taps on Generate give one report', async () => {
    const [first, second] = await Promise.all([generate(), generate()]);
    assert.equal(first, second);
    assert.equal((await listReports(workspace, job.id)).length, 1);
  });
});

test('two jobs’ reports are built one after the other', async () => {
  const other = await startSignedJob(workspace);
  const reports = await Promise.all([generate(), generateReport(workspace, other.id)]);
  assert.deepEqual(
    reports.map((report) => report.jobId),
    [job.id, other.id],
  );
});

test('each build is a version that never changes, is queued, and can go out of date', async () => {
  const first = await generate();
  const bytes = bytesOf(workspace, first);
  await write((sql) => writeSetting(sql, 'business', { reportName: 'Only on this phone' }));
  await write((sql) => sql.run("UPDATE photos SET remoteKey = 'key', fileState = 'ready'"));
  assert.equal((await listReports(workspace, job.id))[0].outOfDate, false);

  await addNote(workspace, job.id, { text: 'Later' });
  await generate({ format: 'compact' });
  const listed = await listReports(workspace, job.id);
  assert.deepEqual(
    listed.map(({ version, format, outOfDate }) => [version, format, outOfDate]),
    [
      [2, 'compact', false],
      [1, 'full', true],
    ],
  );
  assert.equal(statSync(new URL(listed[0].uri)).size, listed[0].byteSize);
  assert.deepEqual(bytesOf(workspace, first), bytes);
  const uploads = await write((sql) => sql.all("SELECT * FROM uploads WHERE kind = 'report'"));
  assert.equal(uploads.length, 2);
});

test('progress rises through the stages, and a photo still in the queue is included', async () => {
  await shoot(workspace, job, 'after');
  const steps = [];
  const report = await generate({ onProgress: (step) => steps.push(step) });
  const fractions = steps.map((step) => step.fraction);
  const stages = new Set(steps.map((step) => step.stage));
  assert.deepEqual([...stages], ['waiting', 'layout', 'photos', 'saving']);
  assert.deepEqual(
    fractions,
    fractions.toSorted((a, b) => a - b),
  );
  assert.deepEqual([fractions[0], fractions.at(-1), report.photoCount], [0, 1, 3]);
});

for (const stage of ['waiting', 'layout', 'photos', 'saving']) {
  test(`cancelling at "${stage}" leaves no file and uses no version`, async () => {
    const controller = new AbortController();
    const onProgress = (step) => step.stage === stage && controller.abort();
    await assertFailsCleanly(
      { code: 'reportCancelled' },
      { onProgress, signal: controller.signal },
    );
    assert.equal((await generate()).version, 1);
  });
}

test('cancelling does not wait for the printer, and the next build does', async () => {
  const controller = new AbortController();
  let release;
  printer.intercept = async (options, print) => {
    printer.intercept = null;
    controller.abort();
    await new Promise((resolve) => (release = resolve));
    return print(options);
  };
  await assertFailsCleanly({ code: 'reportCancelled' }, { signal: controller.signal });
  const next = generate();
  release();
  assert.equal((await next).version, 1);
});

test('photos that are missing, cut short or still on the server are named', async () => {
  await shoot(workspace, job, 'after');
  await workspace.photoQueue.idle();
  const { photos } = await loadJob(workspace, job.id);
  rmSync(new URL(photos[0].uris.print));
  truncateSync(new URL(photos[1].uris.print), 400);
  await write((sql) =>
    sql.update('photos', photos[2].id, { fileState: 'remote', remoteKey: 'key' }),
  );
  printer.intercept = () => Promise.reject(new Error('The missing photos are named first'));
  await assertFailsCleanly({ code: 'photoMissing', message: /B1, A1, A2/ });
});

test('a completed job is refused until every row that its seal names is here', async () => {
  await completeJob(workspace, job.id);
  const { photos, outcome } = await loadJob(workspace, job.id);
  for (const [table, { id }] of [
    ['photos', photos[1]],
    ['outcomes', outcome],
  ]) {
    const row = await write((sql) => sql.find(table, id));
    await write((sql) => sql.run(`DELETE FROM ${table} WHERE id = ?`, id));
    await assertFailsCleanly({ code: 'jobNotWhole' });
    await write((sql) => sql.insert(table, row));
  }
  assert.equal((await generate()).version, 1);
});

test('a ringed photo’s damaged original is named, and no close-up outlives a failed build', async () => {
  const { photos } = await loadJob(workspace, job.id);
  for (const { id } of photos) await setMarks(workspace, id, [{ x: 0, y: 1, radius: 0.1 }]);
  printer.intercept = () => Promise.reject(new Error('No printer'));
  await assertFailsCleanly(/No printer/);
  truncateSync(new URL(photos[1].uris.original), 400);
  await assertFailsCleanly({ code: 'photoMissing', message: /photo A1 is/ });
});

test('a signature that is cut short is named', async () => {
  truncateSync(new URL((await loadJob(workspace, job.id)).outcome.signatureUri), 400);
  await assertFailsCleanly({ code: 'signatureMissing', message: /Sample Customer/ });
});

for (const step of ['before print', 'after create', 'after move']) {
  test(`a disk that fills ${step} is named, and no file is left`, async () => {
    phone.onStep = (name) => (phone.isDiskFull ||= name === step);
    await assertFailsCleanly({ code: 'noRoom' });
  });
}

test('another worker’s job gets no report', async () => {
  await write((sql) => sql.update('jobs', job.id, { ownerId: 'someone else' }));
  await assertFailsCleanly({ code: 'jobReadOnly' });
});
