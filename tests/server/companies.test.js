import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normaliseCode } from '../../rules/accounts.js';
import { joinCompany } from '../support/server.js';
import { assertRefused, serverForFile, startCompany } from '../support/serverChecks.js';
import {
  aJob,
  aPhoto,
  anOutcome,
  aSeal,
  at,
  deleted,
  recordsOf,
  sampleFile,
  syncWholeJob,
} from '../support/serverRecords.js';

const server = serverForFile();
const invite = ({ admin, orgId }) => admin.ok('POST', `/orgs/${orgId}/invites`, {});
const accept = (user, inviteCode) => user.call('POST', '/invites/accept', { inviteCode });
const age = (membershipId, column, days) =>
  server.db.system.run(
    `UPDATE memberships SET ${column} = ${column} - interval '${days} days' WHERE id = $1`,
    membershipId,
  );

test('a code is taken as people type it, and works for one person', async () => {
  const company = await startCompany(server);
  const users = await Promise.all([server.signUp(), server.signUp()]);
  const { id, inviteCode } = await invite(company);
  const typed = ` ${inviteCode.slice(0, 3)} – ${inviteCode.slice(3)} `.toLowerCase();
  const answers = await Promise.all(users.map((user) => accept(user, typed)));
  const winner = answers.findIndex(({ status }) => status === 200);
  assertRefused(answers[1 - winner], 410, 'inviteUsed');
  const { body } = answers[winner];
  assert.deepEqual(
    [body.id, body.role, body.status, body.org.name],
    [id, 'crew', 'active', 'Sample Cleaning'],
  );
  assert.deepEqual((await accept(users[winner], inviteCode)).body, body);
  assert.equal(normaliseCode('oO-iI lL２ａ'), '0011112A');
});

test('a code lasts 7 days, can be withdrawn, and cannot be guessed at for long', async () => {
  const company = await startCompany(server);
  const user = await server.signUp();
  const [expired, withdrawn, valid] = [
    await invite(company),
    await invite(company),
    await invite(company),
  ];
  await age(expired.id, 'invite_expires_at', 7.001);
  await age(valid.id, 'invite_expires_at', 6.99);
  await company.admin.ok('DELETE', `/orgs/${company.orgId}/members/${withdrawn.id}`);
  assertRefused(await accept(user, expired.inviteCode), 410, 'inviteExpired');
  assertRefused(await accept(user, withdrawn.inviteCode), 404, 'inviteWrong');
  assertRefused(await accept(user, 'short'), 400, 'invalid');
  for (let tried = 2; tried < 10; tried += 1) await accept(user, '0000-0000');
  assertRefused(await accept(user, valid.inviteCode), 429, 'tooManyAttempts');
  assert.equal((await accept(await server.signUp(), valid.inviteCode)).status, 200);
});

test('a user has one company, and the member list shows roles and statuses', async () => {
  const company = await startCompany(server);
  const { admin, crew, orgId } = company;
  const { inviteCode } = await invite(company);
  assertRefused(await accept(crew, inviteCode), 409, 'alreadyInCompany');
  assertRefused(await crew.call('POST', '/orgs', { name: 'Second' }), 409, 'alreadyInCompany');
  await company.removeCrew();
  const { members } = await admin.ok('GET', `/orgs/${orgId}/members`);
  assert.deepEqual(
    members.map((member) => [member.displayName, member.role, member.status, member.inviteCode]),
    [
      [admin.displayName, 'admin', 'active', null],
      [null, 'crew', 'invited', inviteCode],
      [crew.displayName, 'crew', 'removed', null],
    ],
  );
  assertRefused(
    await admin.call('DELETE', `/orgs/${orgId}/members/${members[0].id}`),
    409,
    'ownerStays',
  );
});

test('a job never changes company', async () => {
  const { crew, orgId } = await startCompany(server);
  const [personal, shared] = [aJob(), aJob({ orgId })];
  await crew.push(['jobs', personal], ['jobs', shared]);
  await crew.push(
    ['jobs', { ...personal, orgId, updatedAt: at(9) }],
    ['jobs', { ...shared, orgId: null, updatedAt: at(9) }],
  );
  assert.deepEqual(
    recordsOf(await crew.pull(), 'jobs').map((job) => job.orgId),
    [null, orgId],
  );
});

test('a removed member reads only personal jobs, and hears of it even from another company', async () => {
  const { crew, orgId, removeCrew } = await startCompany(server);
  const personal = aJob();
  await crew.push(['jobs', personal]);
  await syncWholeJob(crew, { orgId });
  await removeCrew();
  const pulled = await crew.pull();
  assert.deepEqual(
    pulled.changes.map(({ record }) => record.id),
    [personal.id],
  );
  assert.deepEqual([pulled.membership.status, pulled.membership.orgId], ['removed', orgId]);

  const own = await crew.ok('POST', '/orgs', { name: 'Own Van' });
  const { membership, removedOrgIds } = await crew.pull();
  assert.deepEqual(
    [membership.status, membership.orgId, removedOrgIds],
    ['active', own.id, [orgId]],
  );
});

test('a removed member hands over edits to open jobs, rows, files and seals, but deletes nothing', async () => {
  const { admin, crew, orgId, removeCrew } = await startCompany(server);
  const [synced, unsent] = [aJob({ orgId }), aJob({ orgId })];
  const [before, after] = [aPhoto(synced), aPhoto(synced, { phase: 'after' })];
  const outcome = anOutcome(synced);
  await crew.push(['jobs', synced], ['photos', before]);
  await removeCrew();

  assert.deepEqual(
    await crew.push(['jobs', deleted(synced, before)], ['photos', { ...before, deleted: true }]),
    ['notChanged', 'notChanged'],
  );
  const corrected = { ...synced, customerName: 'Corrected', updatedAt: at(20) };
  const handover = [
    ['jobs', unsent],
    ['jobs', corrected],
    ['photos', { ...before, caption: 'Oven', updatedAt: at(20) }],
    ['photos', after],
    ['outcomes', outcome],
    ['seals', aSeal(corrected, [before, after], outcome)],
  ];
  for (const attempt of ['answer lost', 'repeated']) {
    assert.deepEqual(await crew.push(...handover), Array(6).fill('ok'), attempt);
  }
  assert.equal((await crew.upload('photo', before.id, sampleFile('photo'))).status, 200);
  const tooLate = { ...synced, customerName: 'Other', updatedAt: at(50) };
  assert.deepEqual(await crew.push(['jobs', tooLate]), ['notChanged']);

  const { job, photos } = await admin.ok('GET', `/org/jobs/${synced.id}`);
  assert.deepEqual(
    [job.status, job.customerName, photos[0].caption, photos[0].deleted, job.workerName],
    ['completed', 'Corrected', 'Oven', false, crew.displayName],
  );
  assert.equal((await admin.ok('GET', '/org/jobs')).jobs.length, 2);
  assert.deepEqual((await crew.pull()).changes, []);
});

test('after 30 days a handover waits for a new invitation, which brings the jobs back', async () => {
  const { admin, crew, orgId, membership, removeCrew } = await startCompany(server);
  const { job, photo, files } = await syncWholeJob(crew, { orgId });
  const { since } = await crew.pull();
  await removeCrew();
  await age(membership.id, 'removed_at', 31);
  const unsent = [
    ['jobs', aJob({ orgId })],
    ['photos', aPhoto(job)],
  ];
  assert.deepEqual(await crew.push(...unsent), ['notInCompany', 'jobNotFound']);
  assertRefused(await crew.upload('photo', photo.id, files.photo), 404, 'recordNotFound');

  await joinCompany(admin, orgId, crew);
  const { changes, removedOrgIds } = await crew.pull(since);
  assert.deepEqual([changes.length, removedOrgIds], [7, []]);
  assert.deepEqual(await crew.push(...unsent), ['ok', 'ok']);
});

test('a company can be renamed, and transferred to an active member', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const transfer = (from, to) => from.call('POST', `/orgs/${orgId}/transfer`, { userId: to.id });
  await admin.ok('PATCH', `/orgs/${orgId}`, { name: 'Sample Detailing' });
  assertRefused(await transfer(admin, await server.signUp()), 404, 'memberNotFound');
  await transfer(admin, crew);
  const { role, org } = (await crew.pull()).membership;
  assert.deepEqual([role, org.ownerId, org.name], ['admin', crew.id, 'Sample Detailing']);
  assertRefused(await transfer(admin, admin), 403, 'ownerOnly');
  assertRefused(await admin.call('DELETE', `/orgs/${orgId}`), 403, 'ownerOnly');
});
