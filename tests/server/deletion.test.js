import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../support/server.js';
import {
  allRows,
  assertRefused,
  isOnDisk,
  serverForFile,
  startCompany,
} from '../support/serverChecks.js';
import { aJob, deleted, recordsOf, sampleFile, syncWholeJob } from '../support/serverRecords.js';

const server = serverForFile();

const assertGone = async (traces, keys = []) => {
  const rows = await allRows(server);
  for (const trace of [...traces, ...keys]) assert.ok(!rows.includes(trace), `${trace} remains`);
  for (const key of keys) assert.ok(!isOnDisk(server, key));
};

test('Delete my data removes the account and personal jobs, and puts company jobs under Deleted', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const purged = deleted(aJob());
  await crew.push(['jobs', purged]);
  await server.purgeDeleted();
  const [personal, shared] = [await syncWholeJob(crew), await syncWholeJob(crew, { orgId })];
  const others = await syncWholeJob(admin, { orgId });
  await server.nobody.ok('POST', '/auth/magic-link', { email: crew.email });

  await crew.ok('DELETE', '/me');
  await assertGone(
    [crew.id, crew.email, crew.displayName, purged.id, personal.job.id],
    Object.values(personal.keys),
  );
  const { jobs } = await admin.ok('GET', '/org/jobs?status=deleted');
  assert.deepEqual(
    jobs.map((job) => [job.id, job.workerName]),
    [[shared.job.id, 'Former member']],
  );
  await server.purgeDeleted();
  await assertGone([shared.job.id], Object.values(shared.keys));
  assertRefused(await crew.call('GET', '/sync/pull'), 401, 'signedOut');
  const { refreshToken, email } = crew;
  assertRefused(await crew.call('POST', '/auth/refresh', { refreshToken }), 401, 'signedOut');
  assertRefused(
    await crew.call('POST', '/auth/signin', { email, password: PASSWORD }),
    401,
    'wrongCredentials',
  );
  assert.deepEqual(await admin.ok('GET', `/media/${others.keys.photo}`), others.files.photo);
});

test('a former company keeps its jobs under "Former member"', async () => {
  const { admin, crew, orgId, removeCrew } = await startCompany(server);
  const { job, keys, files } = await syncWholeJob(crew, { orgId });
  await removeCrew();
  await crew.ok('DELETE', '/me');
  await assertGone([crew.id, crew.email, crew.displayName]);
  assertRefused(await admin.call('POST', `/org/jobs/${job.id}/reopen`), 409, 'workerLeft');
  const view = await admin.ok('GET', `/org/jobs/${job.id}`);
  assert.deepEqual([view.job.workerName, view.photos.length], ['Former member', 2]);
  assert.deepEqual(await admin.ok('GET', `/media/${keys.photo}`), files.photo);

  await admin.ok('DELETE', `/orgs/${orgId}`);
  await server.keepHouse();
  await assertGone([job.id, view.job.ownerId], Object.values(keys));
});

test('an owner must first transfer the company, whose other jobs then stay', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const { job } = await syncWholeJob(crew, { orgId });
  await admin.ok('POST', `/org/jobs/${job.id}/reopen`);
  assertRefused(await admin.call('DELETE', '/me'), 409, 'ownsCompany');
  await admin.ok('POST', `/orgs/${orgId}/transfer`, { userId: crew.id });
  await admin.ok('DELETE', '/me');
  await assertGone([admin.id, admin.email, admin.displayName]);
  assert.equal((await crew.ok('GET', `/org/jobs/${job.id}`)).notes.length, 2);
});

test('deleting a company removes its jobs, logo and invitations, and tells its crew', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  await admin.ok('PATCH', `/orgs/${orgId}`, { name: 'Closing Down' });
  const { job, photo, keys } = await syncWholeJob(crew, { orgId });
  const personal = await syncWholeJob(crew);
  const logoKey = (await admin.upload('logo', orgId, sampleFile('logo'))).body.remoteKey;
  const { inviteCode } = await admin.ok('POST', `/orgs/${orgId}/invites`, {});
  const { since } = await crew.pull();

  await admin.ok('DELETE', `/orgs/${orgId}`);
  await admin.ok('DELETE', '/me');
  const unsent = aJob({ orgId, customerName: 'Unsent Customer' });
  assert.deepEqual(await crew.push(['jobs', unsent]), ['jobPurged']);
  await assertGone(
    ['Closing Down', 'Unsent Customer', inviteCode, photo.id, admin.id],
    [logoKey, ...Object.values(keys)],
  );
  const pulled = await crew.pull(since);
  assert.deepEqual(
    recordsOf(pulled, 'jobs'),
    [job, unsent].map(({ id }) => ({ id, deleted: true, purged: true })),
  );
  assert.deepEqual(pulled.removedOrgIds, [orgId]);
  assert.ok(isOnDisk(server, personal.keys.photo));
});
