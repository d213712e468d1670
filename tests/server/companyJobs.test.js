import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { assertRefused, serverForFile, startCompany } from '../support/serverChecks.js';
import {
  aJob,
  aNote,
  aPhoto,
  aReport,
  at,
  aSeal,
  deleted,
  recordsOf,
  sampleFile,
  syncWholeJob,
} from '../support/serverRecords.js';

const server = serverForFile({ env: { LOG_LEVEL: 'silent' } });

const unzip = async (bytes) => {
  const zip = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: true });
  const files = {};
  for await (const entry of zip.eachEntry()) {
    files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  }
  return files;
};

test('a listed job has its worker, sealed counts and latest report; personal and deleted ones are left out', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const { job } = await syncWholeJob(crew, { orgId });
  await crew.push(
    ['reports', aReport(job, { version: 10 })],
    ['reports', aReport(job, { version: 9 })],
    ['photos', aPhoto(job)],
    ['photos', aPhoto(job, { deleted: true })],
    ['jobs', aJob()],
    ['jobs', deleted(aJob({ orgId }))],
  );
  const { jobs, cursor } = await admin.ok('GET', '/org/jobs?member=&from=');
  assert.deepEqual(
    jobs.map((row) => [
      row.id,
      row.workerName,
      row.beforeCount,
      row.afterCount,
      row.latestReport.version,
    ]),
    [[job.id, crew.displayName, 1, 1, 10]],
  );
  assert.equal(cursor, null);

  const view = await admin.ok('GET', `/org/jobs/${job.id}`);
  const pulled = await crew.pull();
  for (const table of ['photos', 'notes', 'outcomes', 'reports']) {
    assert.deepEqual(new Set(view[table]), new Set(recordsOf(pulled, table)));
  }
});

test('of two reports with one version, the final one is listed, though the draft came later', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const { job } = await syncWholeJob(crew, { orgId });
  const [final, draft] = [false, true].map((each) => aReport(job, { version: 3, draft: each }));
  for (const report of [final, draft]) await crew.push(['reports', report]);
  const { jobs } = await admin.ok('GET', '/org/jobs');
  assert.equal(jobs[0].latestReport.id, final.id);
});

test('filters and search take text as people type it', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const first = aJob({
    orgId,
    reference: 'first',
    customerName: 'Élodie O’Neil',
    scheduledAt: '2024-03-01',
  });
  const { job: second } = await syncWholeJob(crew, {
    orgId,
    reference: 'second',
    siteAddress: '1 Mill Lane',
    scheduledAt: '2024-03-02',
  });
  await crew.push(['jobs', first], ['notes', aNote(second, { text: '100% dry' })]);
  await admin.push([
    'jobs',
    aJob({ orgId, reference: 'third', createdAt: '2024-03-03T00:30:00+09:00' }),
  ]);
  const expected = {
    '': ['third', 'second', 'first'],
    [`member=${crew.id}`]: ['second', 'first'],
    'from=2024-03-03': ['third'],
    'from=2024-03-01&to=2024-03-01': ['first'],
    'status=completed': ['second'],
    'q=elodie': ['first'],
    'q=ÉLO': ['first'],
    "q=o'neil": ['first'],
    'q=100%25': ['second'],
    'q=%25': ['second'],
    'q=_': [],
    'q=dry+MILL': ['second'],
    'q=dry+elodie': [],
  };
  for (const [query, references] of Object.entries(expected)) {
    const { jobs } = await admin.ok('GET', `/org/jobs?${query}`);
    assert.deepEqual(
      jobs.map((job) => job.reference),
      references,
      query,
    );
  }
  for (const query of ['member=me', 'from=March', 'status=lost', 'cursor=x', 'q=a&q=b']) {
    assertRefused(await admin.call('GET', `/org/jobs?${query}`), 400, 'invalid');
  }
});

test('pages, and the export, hold each job once even when all share one time', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const jobs = Array.from({ length: 120 }, () => aJob({ orgId }));
  await crew.push(...jobs.map((job) => ['jobs', job]));
  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.ok('GET', `/org/jobs?cursor=${cursor}`);
    listed.push(...page.jobs.map((job) => job.id));
    cursor = page.cursor;
  }
  assert.deepEqual([...listed].sort(), jobs.map((job) => job.id).sort());
  const csv = String((await unzip(await admin.ok('GET', '/org/export')))['jobs.csv']);
  assert.deepEqual(csv.match(/[\da-f-]{36}/g), listed);
});

test('reopening logs one note, unlocks the photos, and holds against a stale device', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const { job, photo, after, outcome } = await syncWholeJob(crew, { orgId });
  const { since } = await crew.pull();
  await admin.ok('POST', `/org/jobs/${job.id}/reopen`);
  await admin.ok('POST', `/org/jobs/${job.id}/reopen`);
  await crew.push(
    ['jobs', { ...job, updatedAt: at(50) }],
    ['photos', { ...photo, caption: 'Again', updatedAt: at(50) }],
  );

  const pulled = await crew.pull(since);
  const [reopened] = recordsOf(pulled, 'jobs');
  assert.deepEqual(
    [reopened.status, reopened.completedAt, reopened.reopenCount],
    ['open', null, 1],
  );
  assert.deepEqual(
    recordsOf(pulled, 'notes').map((note) => [note.text, note.authorId]),
    [['Reopened by a company admin.', admin.id]],
  );
  assert.equal(recordsOf(pulled, 'photos')[0].caption, 'Again');
  await crew.push(['seals', aSeal(job, [photo, after], outcome, { reopenCount: 1 })]);
  assert.equal((await admin.ok('GET', `/org/jobs/${job.id}`)).job.status, 'completed');
});

test('the export holds each filtered job’s latest report, and text stays text', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const { job } = await syncWholeJob(crew, {
    orgId,
    reference: '../INV/2027:04',
    customerName: '=1+1',
    customerPhone: '+44 20 7946 0000',
    siteAddress: 'Flat "A",\nÉcole',
  });
  const [latest, bytes] = [aReport(job, { version: 2 }), sampleFile('report', 300_000)];
  await crew.push(['reports', latest]);
  const nameOf = (version) => `reports/INV-2027-04-v${version}-${job.id}.pdf`;
  const download = async () => unzip(await admin.ok('GET', `/org/export?member=${crew.id}`));
  assert.deepEqual(Object.keys(await download()), ['jobs.csv'], 'its file is not uploaded yet');

  await crew.upload('report', latest.id, bytes);
  await syncWholeJob(admin, { orgId });
  const files = await download();
  assert.deepEqual(Object.keys(files), ['jobs.csv', nameOf(2)]);
  assert.deepEqual(files[nameOf(2)], bytes);
  assert.match(String(files['jobs.csv']), /"'=1\+1","'\+44 20 7946 0000",,"Flat ""A"",\nÉcole"/);
});

test('an export whose file is lost breaks off, and the server goes on', async () => {
  const { admin, orgId } = await startCompany(server);
  const { report: key } = (await syncWholeJob(admin, { orgId })).keys;
  rmSync(join(server.dataDir, 'media', key.slice(0, 2), key));
  await assert.rejects(admin.ok('GET', '/org/export'));
  assertRefused(await admin.call('GET', `/media/${key}`), 500, 'serverFault');
  assert.deepEqual(await admin.ok('GET', '/health'), { status: 'ok' });
});
