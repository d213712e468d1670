import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createCompany, joinCompany } from '../../services/account/workMode.js';
import { completeJob, updateJob } from '../../services/jobs.js';
import { addNote } from '../../services/notes.js';
import { applyChanges } from '../../services/sync/applyChanges.js';
import { downloadJobFiles } from '../../services/sync/downloads.js';
import { readStanding } from '../../services/sync/standing.js';
import { createHandset, newWorker, serveHandsets } from '../support/handset.js';
import { loseAnswer, loseRequest, SERVER_FAULT } from '../support/network.js';
import { startJob, startSignedJob } from '../support/worker.js';

const world = serveHandsets();

const membershipOf = async (handset) => (await handset.workspace.db.read(readStanding)).membership;
const idsOf = async (handset) => (await handset.jobs()).map((job) => job.id);

const startCompany = async () => {
  const admin = await newWorker();
  await admin.act(createCompany, { name: 'Sample Company' });
  const { orgId } = await membershipOf(admin);
  const { server } = admin.workspace;
  return {
    admin,
    orgId,
    server,
    hire: async (worker) => worker.act(joinCompany, await server.post(`/orgs/${orgId}/invites`)),
    remove: async (worker) =>
      server.delete(`/orgs/${orgId}/members/${(await membershipOf(worker)).id}`),
  };
};

const startCrew = async () => {
  const company = await startCompany();
  const crew = await newWorker();
  const personal = await crew.act(startJob);
  await company.hire(crew);
  return { ...company, crew, personal };
};

test('jobs belong to the company from the moment of joining, on a new phone too', async () => {
  const { crew, orgId, personal } = await startCrew();
  assert.equal(personal.orgId, null);
  assert.equal((await crew.act(startJob)).orgId, orgId);
  const fresh = await createHandset().signIn(crew.email);
  assert.equal((await fresh.act(startJob)).orgId, orgId);
});

test('a pull that left before the user joined does not undo the joining', async () => {
  const { hire, orgId } = await startCompany();
  const worker = await newWorker();
  world.network.once('GET /sync/pull', (_, pass) => pass().finally(() => hire(worker)));
  await worker.sync();
  assert.equal((await membershipOf(worker)).orgId, orgId);
});

test('creating a company can be repeated after a lost answer', async () => {
  const admin = await newWorker();
  world.network.once('POST /orgs', loseAnswer);
  await assert.rejects(admin.act(createCompany, { name: 'Sample Company' }), { code: 'offline' });
  await assert.rejects(admin.act(createCompany, { name: 'Another' }), { code: 'alreadyInCompany' });
  await admin.act(createCompany, { name: 'Sample Company' });
  assert.equal((await membershipOf(admin)).role, 'admin');
});

test('a removed member’s unsent work is hidden, handed over, and only then wiped', async () => {
  const { crew, personal, server, remove } = await startCrew();
  const sent = await crew.act(startSignedJob, { customerName: 'Company Customer' });
  await crew.sync();
  const unsent = await crew.act(startSignedJob, { customerName: 'Company Customer' });
  await crew.act(completeJob, unsent.id);
  await remove(crew);

  world.network.rule = ({ call }, pass) => (call === 'POST /media' ? SERVER_FAULT : pass());
  await crew.sync();
  assert.deepEqual(await idsOf(crew), [personal.id]);
  await assert.rejects(crew.job(unsent), { code: 'jobNotFound' });
  await assert.rejects(crew.act(addNote, unsent.id, { text: 'Sample' }), { code: 'jobNotFound' });
  assert.deepEqual(await crew.rows('SELECT id FROM jobs WHERE orgId NOTNULL'), [{ id: unsent.id }]);
  assert.equal(crew.files().length, 7);

  world.network.mend();
  await crew.retry();
  assert.deepEqual(crew.files(), []);
  const databases = join(crew.root, 'documents', 'SQLite');
  for (const name of readdirSync(databases)) {
    assert.doesNotMatch(readFileSync(join(databases, name), 'latin1'), /company customer/i);
  }
  for (const job of [sent, unsent]) {
    const { photos, outcomes } = await server.get(`/org/jobs/${job.id}`);
    const keys = [...photos.map((photo) => photo.remoteKey), outcomes[0].signatureKey];
    assert.equal(keys.filter(Boolean).length, 3);
  }
  const { status, late } = (await server.get(`/org/jobs/${unsent.id}`)).job;
  assert.deepEqual([status, late], ['completed', true]);
  assert.equal((await crew.act(startJob)).orgId, null);
});

test('work that is too late to hand over stays hidden until a new invitation', async () => {
  const { crew, personal, remove, hire } = await startCrew();
  const sent = await crew.act(startJob);
  await crew.sync();
  const unsent = await crew.act(startSignedJob);
  await remove(crew);
  await world.server.db.system.run(
    "UPDATE memberships SET removed_at = now() - interval '31 days' WHERE user_id = $1",
    crew.workspace.userId,
  );
  await crew.sync();
  assert.deepEqual([await idsOf(crew), crew.files().length], [[personal.id], 7]);

  await hire(crew);
  await crew.sync();
  assert.deepEqual(await idsOf(crew), [unsent.id, sent.id, personal.id]);
  assert.equal((await crew.job(unsent)).job.syncState, 'synced');
});

test('no error wipes anything', async () => {
  const { crew } = await startCrew();
  await crew.act(startSignedJob);
  await crew.sync();
  const answers = [403, 404, 500, 200, 401].map((status) => () => ({ status, body: {} }));
  for (const rule of [loseRequest, ...answers]) {
    world.network.rule = rule;
    assert.ok((await crew.sync()).error);
  }
  assert.deepEqual([(await crew.jobs()).length, crew.files().length], [2, 7]);
});

test('deleting the company clears its jobs from the crew’s phones', async () => {
  const { crew, personal, server, orgId } = await startCrew();
  await crew.act(startSignedJob);
  await crew.sync();
  await crew.act(startSignedJob);
  await server.delete(`/orgs/${orgId}`);
  await crew.sync();
  assert.deepEqual(await crew.rows('SELECT id FROM jobs'), [{ id: personal.id }]);
  assert.deepEqual(crew.files(), []);
});

test('a phone that has not heard of a reopening cannot close the job again', async () => {
  const { crew, server } = await startCrew();
  const job = await crew.act(startSignedJob);
  await crew.act(completeJob, job.id);
  await crew.sync();
  await server.post(`/org/jobs/${job.id}/reopen`);
  await crew.act(updateJob, job.id, { ...job, customerName: 'Renamed' });
  await crew.sync();

  const view = await crew.job(job);
  assert.deepEqual([view.job.status, view.job.customerName], ['open', 'Renamed']);
  assert.match(view.notes[0].text, /^Reopened by/);
});

test('an admin’s copy of a crew job gets its files, and is neither listed nor sent', async () => {
  const { admin, crew, server } = await startCrew();
  const job = await crew.act(startSignedJob);
  await crew.sync();
  const { job: record, ...children } = await server.get(`/org/jobs/${job.id}`);
  const changes = Object.entries({ jobs: [record], ...children }).flatMap(([table, records]) =>
    records.map((each) => ({ table, record: each })),
  );
  await admin.act(applyChanges, changes);
  await admin.act(downloadJobFiles, job.id);

  assert.equal((await admin.job(job)).isOwn, false);
  assert.deepEqual(admin.files().sort(), crew.files().sort());
  assert.deepEqual([await admin.jobs(), await admin.rows('SELECT id FROM outbox')], [[], []]);
});
