import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, serverForFile, startCompany } from '../support/serverChecks.js';
import {
  aJob,
  aNote,
  anOutcome,
  aPhoto,
  aReport,
  at,
  aSeal,
  deleted,
  recordsOf,
  syncWholeJob,
} from '../support/serverRecords.js';
import { unzip } from '../support/zip.js';

const server = serverForFile({ env: { LOG_LEVEL: 'silent' } });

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
  assert.deepEqual(csv.match(/(?<=")[\da-f-]{36}/g), listed);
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

test('an admin finds a job by its plate, phone, email, signer, caption or any of many notes', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const job = aJob({
    orgId,
    itemDescription: 'Van AB12 CDE',
    customerPhone: '+44 (0)20 7946-0000',
    customerEmail: 'sample@example.org',
  });
  const notes = [1, 2, 3].map((n) => [
    'notes',
    aNote(job, { text: `${'x'.repeat(4000)} word${n}` }),
  ]);
  await crew.push(
    ['jobs', job],
    ['jobs', aJob({ orgId })],
    ['photos', aPhoto(job, { caption: 'Tailgate' })],
    ['outcomes', anOutcome(job, { signerName: 'Sample Neighbour' })],
    ...notes,
  );
  const search = (q) => admin.call('GET', `/org/jobs?${new URLSearchParams({ q })}`);
  for (const q of [
    'ab12cde',
    'AB-12.cde',
    '02079460000',
    '+442079460000',
    'example.org',
    'neighbour',
    'tailgate word3',
  ]) {
    assert.deepEqual(
      (await search(q)).body.jobs.map(({ id }) => id),
      [job.id],
      q,
    );
  }
  assert.deepEqual((await search('word4')).body.jobs, []);
  assert.equal((await search('x'.repeat(201))).body.message, 'Search for at most 200 characters.');
});
