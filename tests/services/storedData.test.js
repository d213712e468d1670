// What each release stored must open whole in every later one. The fixtures never change.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { phoneFolder, switchToNewPhone } from '../../scripts/standins/phone.js';
import { listJobs } from '../../services/jobs/jobIndex.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { addNote } from '../../services/jobs/notes.js';
import { listReports } from '../../services/report/listReports.js';
import { closeWorkspace, openWorkspace } from '../../services/workspace.js';
import { readPdf } from '../support/pdf.js';
import { openNewPhone } from '../support/worker.js';

const bytesAt = (uri) => readFileSync(new URL(uri));
const hashOf = (uri) => createHash('sha256').update(bytesAt(uri)).digest('hex');

const schemaOf = (workspace) =>
  workspace.db.read((sql) =>
    sql.all(`SELECT entry.name, field.name AS field, field.type FROM sqlite_schema AS entry
             LEFT JOIN pragma_table_info(entry.name) AS field ORDER BY 1, 2`),
  );

const openRelease = (version) => {
  switchToNewPhone();
  const fixture = new URL(`../fixtures/device-${version}`, import.meta.url);
  cpSync(fixture, phoneFolder('documents'), { recursive: true });
  return openWorkspace('00000000-0000-4000-8000-000000000001');
};

/** What every release's fixture holds. Gives the workspace and its completed job. */
const openAndCheck = async (version) => {
  const workspace = await openRelease(version);
  await workspace.photoQueue.idle();
  const [open, done] = (await listJobs(workspace)).jobs;
  assert.deepEqual(
    [open, done].map((job) => [job.reference, job.status, job.syncState]),
    [
      ['SAMPLE-2', 'open', 'pending'],
      ['SAMPLE-1', 'completed', 'pending'],
    ],
  );
  assert.equal((await listJobs(workspace, { text: 'elodie note kitchen' })).jobs[0].id, done.id);

  const { photos, notes, outcome, otherOutcomes } = await loadJob(workspace, done.id);
  const [before, after] = photos;
  assert.deepEqual(
    [
      before.caption,
      before.takenAt,
      before.partnerId,
      notes[0].text,
      otherOutcomes[0].refusalReason,
    ],
    ['Kitchen', '2027-01-06T09:02:11.000+01:00', after.id, 'Sample note', 'Customer left'],
  );
  assert.equal(hashOf(outcome.signatureUri), outcome.sha256);
  assert.equal(outcome.snapshot.photos.length, 2);
  for (const photo of [...photos, (await loadJob(workspace, open.id)).photos[0]]) {
    assert.equal(hashOf(photo.uris.original), photo.sha256);
  }

  const [report] = await listReports(workspace, done.id);
  assert.equal(report.outOfDate, false);
  assert.match((await readPdf(bytesAt(report.uri))).text, /SAMPLE-1/);
  await addNote(workspace, done.id, { text: 'Written by this release' });
  return { workspace, view: await loadJob(workspace, done.id) };
};

test('a phone’s data from 1.0.0 opens whole, with its unsent work, and gains a seal', async () => {
  const { view } = await openAndCheck('1.0.0');
  assert.equal(view.seal.outcomeId, view.outcome.id);
});

test('a phone’s data from 1.1.0 opens whole, with its rings, reopening and drafts', async () => {
  const { workspace, view } = await openAndCheck('1.1.0');
  assert.deepEqual(view.photos[0].marks, [{ x: 0.25, y: 0.5, radius: 0.1 }]);
  assert.equal(hashOf(view.acknowledgement.signatureUri), view.acknowledgement.sha256);
  assert.deepEqual([view.job.privateNote, view.seal.reopenCount], ['Sample code', 1]);
  assert.deepEqual(workspace.drafts.read({ name: 'newJob' }), { customerName: 'Half typed' });
});

test('a database from 1.0.0 ends with the tables of a new one', async () => {
  const migrated = await schemaOf(await openRelease('1.0.0'));
  assert.deepEqual(migrated, await schemaOf(await openNewPhone()));
});

test('data from a later release is refused, not altered', async () => {
  const workspace = await openNewPhone();
  await workspace.db.write((sql) => sql.run('PRAGMA user_version = 999'));
  await closeWorkspace(workspace);
  await assert.rejects(openWorkspace(workspace.userId), { code: 'dataFromNewerApp' });
});
