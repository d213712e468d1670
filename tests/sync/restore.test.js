// The server is restored from a backup, and nobody tells the phones.
import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { joinCompany } from '../../services/account/workMode.js';
import { deleteJob } from '../../services/jobs/deleteJob.js';
import { updateJob } from '../../services/jobs/editJob.js';
import { completeJob } from '../../services/signOff/completion.js';
import { downloadJobFiles } from '../../services/sync/downloads.js';
import { backUp, restore } from '../support/backup.js';
import { phonesOf, startCompany } from '../support/crew.js';
import { serveHandsets, syncAll, wholeJob } from '../support/handset.js';
import { shoot, startSignedJob } from '../support/worker.js';

const world = serveHandsets();

const startCompleted = async (workspace) => {
  const job = await startSignedJob(workspace);
  await completeJob(workspace, job.id);
  return job;
};

const onNewPhone = async (account, job) => wholeJob((await phonesOf(account, 1))[0], job);

test('the server is restored from yesterday’s backup: phones sign in again and send today’s work', async () => {
  const account = await world.server.signUp();
  const [a] = await phonesOf(account, 1);
  const older = await a.act(startSignedJob);
  await a.sync();
  const backup = await backUp(world.server);
  await world.server.expireTokens(account.id);
  await a.act(updateJob, older.id, { siteAddress: '2 New Road' });
  const job = await a.act(startCompleted);
  await a.sync();
  const { seal } = await a.job(job);

  await restore(world.server, backup);
  assert.equal((await a.sync()).isSignInExpired, true);
  await a.signIn(account.email);
  await a.sync();
  assert.deepEqual((await onNewPhone(account, job)).seal, seal);
  assert.equal((await onNewPhone(account, older)).job.siteAddress, '2 New Road');
});

test('a phone notices the restore even when newer writes reached the server first', async () => {
  const account = await world.server.signUp();
  const [a, b] = await phonesOf(account, 2);
  const backup = await backUp(world.server);
  const lost = await a.act(startCompleted);
  await a.sync();
  await restore(world.server, backup);
  const newer = await b.act(startSignedJob);
  await syncAll(b, a, b);
  assert.equal((await wholeJob(b, lost)).job.status, 'completed');
  assert.equal((await wholeJob(a, newer)).photos.length, 2);
});

test('after a restore, a removed member’s phone hands the last copy over before it wipes it', async () => {
  const company = await startCompany(world.server);
  const [a] = await phonesOf(company.account, 1);
  const backup = await backUp(world.server);
  const job = await a.act(startCompleted);
  await a.sync();
  await restore(world.server, backup);
  await company.remove();
  await syncAll(a, a);
  assert.deepEqual(a.files(), []);
  await company.inviteBack();
  assert.equal((await onNewPhone(company.account, job)).job.status, 'completed');
});

test('a company job that is deleted just after a restore can still be restored whole', async () => {
  const { admin, account } = await startCompany(world.server);
  const [a] = await phonesOf(account, 1);
  const backup = await backUp(world.server);
  const job = await a.act(startCompleted);
  await a.sync();
  await restore(world.server, backup);
  await a.act(deleteJob, job.id);
  await a.sync();
  assert.deepEqual(a.files(), []);
  await admin.ok('POST', `/org/jobs/${job.id}/restore`);
  assert.equal((await onNewPhone(account, job)).photos.length, 2);
});

test('a member whom a restore has dropped joins again, and their refused job syncs by itself', async () => {
  const { admin } = await startCompany(world.server);
  const [a] = await phonesOf(await world.server.signUp(), 1);
  const { orgId } = (await admin.ok('GET', '/me')).membership;
  const invitation = await admin.ok('POST', `/orgs/${orgId}/invites`, {});
  const backup = await backUp(world.server);
  await a.act(joinCompany, invitation);
  const job = await a.act(startCompleted);
  await a.sync();
  await restore(world.server, backup);
  await a.sync();
  assert.equal((await a.job(job)).job.syncState, 'error');
  await a.act(joinCompany, invitation);
  await a.sync();
  await wholeJob(a, job);
});

test('a restore that undoes a removal brings the wiped jobs back', async () => {
  const company = await startCompany(world.server);
  const [a] = await phonesOf(company.account, 1);
  const job = await a.act(startCompleted);
  await a.sync();
  const backup = await backUp(world.server);
  await company.remove();
  await a.sync();
  assert.deepEqual(a.files(), []);
  await restore(world.server, backup);
  await a.sync();
  assert.equal((await wholeJob(a, job)).photos.length, 2);
});

test('the database has a file’s row and the store lacks its bytes: the phone sends them again', async () => {
  const account = await world.server.signUp();
  const [a, b] = await phonesOf(account, 2);
  const { media } = await backUp(world.server);
  const job = await a.act(startCompleted);
  await syncAll(a, b);
  await restore(world.server, { ...(await backUp(world.server)), media });
  await b.sync();
  assert.equal((await b.job(job)).job.syncState, 'pending');
  await syncAll(a, b);
  await wholeJob(b, job);
});

test('a file that a download finds missing is sent again by the phone that has it', async () => {
  const [a, b] = await phonesOf(await world.server.signUp(), 2);
  const job = await a.act(startCompleted);
  await syncAll(a, b);
  await rm(join(world.server.dataDir, 'media'), { recursive: true });
  await assert.rejects(b.act(downloadJobFiles, job.id), { code: 'fileNotFound' });
  await syncAll(a, b);
  await wholeJob(b, job);
});

test('a removed member’s phone wipes no file that the store has just lost', async () => {
  const company = await startCompany(world.server);
  const [a] = await phonesOf(company.account, 1);
  const job = await a.act(startCompleted);
  await a.sync();
  await company.remove();
  await rm(join(world.server.dataDir, 'media'), { recursive: true });
  await a.sync();
  assert.equal(a.files().length, 7);
  await a.sync();
  assert.deepEqual(a.files(), []);
  await company.inviteBack();
  await onNewPhone(company.account, job);
});

test('an admin’s reopening that the restore lost comes back, with the completion after it', async () => {
  const company = await startCompany(world.server);
  const [a] = await phonesOf(company.account, 1);
  const job = await a.act(startCompleted);
  await a.sync();
  const backup = await backUp(world.server);
  await company.reopen(job);
  await a.sync();
  await a.act(shoot, job, 'after');
  await a.act(completeJob, job.id);
  await a.sync();
  await restore(world.server, backup);
  await a.sync();
  const view = await onNewPhone(company.account, job);
  assert.deepEqual(
    [view.job.status, view.reopenings.length, view.photos.map((photo) => photo.isExtra)],
    ['completed', 1, [false, false, false]],
  );
});

test('of competing seals that the restore lost, the first still stands, though a third now comes first', async () => {
  const phones = await phonesOf(await world.server.signUp(), 3);
  const job = await phones[0].act(startSignedJob);
  await syncAll(...phones);
  const backup = await backUp(world.server);
  for (const phone of phones) await phone.act(completeJob, job.id);
  const [a, b, c] = phones;
  const first = (await a.job(job)).seal.id;
  await syncAll(a, b);
  await restore(world.server, backup);
  await syncAll(c, b, a, c);
  for (const phone of phones) assert.equal((await wholeJob(phone, job)).seal.id, first);
});
