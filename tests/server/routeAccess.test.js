import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { castCallers } from '../support/serverCast.js';
import { allRows, serverForFile } from '../support/serverChecks.js';
import { aJob, at } from '../support/serverRecords.js';

const cast = {};
const server = serverForFile({}, async () => Object.assign(cast, await castCallers(server)));

// Attempts are counted even when refused.
const snapshot = () => allRows(server, { except: ['rate_limits'] });

const STRANGERS = ['fellow', 'otherAdmin', 'removed'];
const ADMIN_ONLY = [403, 403, 200, 403, 403, 401];
const OWN_ACCOUNT = [200, 200, 200, 200, 200, 401];

// Statuses are for: owner, fellow crew, admin, another company's admin, removed member, nobody.
// Rows that destroy something come last.
const ROUTES = [
  ['GET /me', OWN_ACCOUNT],
  ['PATCH /me', OWN_ACCOUNT, () => ({ displayName: 'Renamed' })],
  ['PUT /me/password', [403, 403, 403, 403, 403, 401], () => ({ password: 'new sample' })],
  ['GET /sync/pull', OWN_ACCOUNT],
  ['POST /sync/push', OWN_ACCOUNT, () => ({ items: [] })],
  ['GET /media/:remoteKey', [200, 404, 200, 404, 404, 401]],
  ['POST /media/held', OWN_ACCOUNT, () => ({ recordIds: [cast.photo.id] })],
  ['GET /org/jobs', [403, 403, 200, 200, 403, 401]],
  ['GET /org/export', [403, 403, 200, 200, 403, 401]],
  ['GET /org/jobs/:jobId', [403, 403, 200, 404, 403, 401]],
  ['POST /org/jobs/:jobId/reopen', [403, 403, 200, 404, 403, 401]],
  ['POST /org/jobs/:jobId/restore', [403, 403, 200, 404, 403, 401]],
  ['GET /orgs/:orgId/members', ADMIN_ONLY],
  ['PATCH /orgs/:orgId', ADMIN_ONLY, () => ({ name: 'Renamed' })],
  ['PUT /orgs/:orgId/contact-line', ADMIN_ONLY, () => ({ contactLine: 'example.com' })],
  ['POST /orgs/:orgId/invites', ADMIN_ONLY, () => ({})],
  ['POST /invites/accept', [404, 404, 404, 404, 404, 401], () => ({ inviteCode: '00000000' })],
  ['POST /orgs/:orgId/transfer', ADMIN_ONLY, () => ({ userId: cast.callers.admin.id })],
  ['DELETE /orgs/:orgId/logo', ADMIN_ONLY],
  ['DELETE /orgs/:orgId/members/:membershipId', ADMIN_ONLY],
  ['POST /orgs', [200, 409, 409, 409, 200, 401], () => ({ name: 'New Company' })],
  ['DELETE /orgs/:orgId', ADMIN_ONLY],
  ['DELETE /me', [409, 200, 200, 409, 409, 401]],
];

const assertStatuses = async (expected, send) => {
  const callers = Object.entries(cast.callers).map(([name, caller], index) => ({
    name,
    caller,
    status: expected[index],
  }));
  const rowsBefore = await snapshot();
  for (const { name, caller, status } of callers.filter((entry) => entry.status !== 200)) {
    assert.equal((await send(caller)).status, status, name);
  }
  assert.equal(await snapshot(), rowsBefore);
  for (const { name, caller } of callers.filter((entry) => entry.status === 200)) {
    assert.equal((await send(caller)).status, 200, name);
  }
};

test('this file tries every route that needs a sign-in', () => {
  const folder = new URL('../../server/routes/', import.meta.url);
  const source = readdirSync(folder).map((name) => readFileSync(new URL(name, folder), 'utf8'));
  const declared = [
    ...source.join().matchAll(/app\.(get|post|put|patch|delete)\(\s*'(?!\/auth)([^']+)'/g),
  ];
  assert.deepEqual(
    new Set(declared.map(([, method, path]) => `${method.toUpperCase()} ${path}`)),
    new Set([...ROUTES.map(([route]) => route), 'POST /media']),
  );
});

test('pulls and lists hold only what the caller may read', async () => {
  const { admin, otherAdmin } = cast.callers;
  for (const name of [...STRANGERS, 'admin'])
    assert.deepEqual((await cast.callers[name].pull()).changes, [], name);
  const listed = async (caller) => (await caller.ok('GET', '/org/jobs')).jobs.map((job) => job.id);
  assert.deepEqual(new Set(await listed(admin)), new Set([cast.job.id, cast.leftBehind.job.id]));
  assert.deepEqual(await listed(otherAdmin), []);
  assert.equal((await admin.call('GET', `/org/jobs/${cast.personal.job.id}`)).status, 404);
});

for (const [what, key, statuses] of [
  ['a personal job’s file', () => cast.personal.keys.report, [200, 404, 404, 404, 404, 401]],
  ['a removed member’s file', () => cast.leftBehind.keys.signature, [404, 404, 200, 404, 404, 401]],
  ['the logo', () => cast.logoKey, [200, 200, 200, 404, 404, 401]],
]) {
  test(`reading ${what}`, () =>
    assertStatuses(statuses, (caller) => caller.call('GET', `/media/${key()}`)));
}

for (const [kind, record] of Object.entries({
  photo: 'photo',
  signature: 'outcome',
  report: 'report',
})) {
  test(`POST /media with a ${kind}`, () =>
    assertStatuses([200, 404, 403, 404, 404, 401], (caller) =>
      caller.upload(kind, cast[record].id, cast.files[kind]),
    ));
}

test('POST /media with a logo', () =>
  assertStatuses(ADMIN_ONLY, (caller) => caller.upload('logo', cast.orgId, cast.logo)));

for (const table of ['jobs', 'photos', 'notes', 'outcomes', 'reports', 'seals']) {
  test(`nobody else can change, delete, add to or take over the owner’s ${table}`, async () => {
    const record = { ...cast[table.slice(0, -1)], updatedAt: at(59) };
    const ownersRows = () => cast.callers.owner.pull();
    const rowsBefore = await ownersRows();
    for (const name of [...STRANGERS, 'admin']) {
      const caller = cast.callers[name];
      const own = aJob();
      await caller.push(['jobs', own]);
      const attempts = [
        { ...record, customerName: 'Changed', caption: 'Changed' },
        { ...record, deleted: true, deletionCovers: [] },
        ...(table === 'jobs'
          ? [{ ...record, orgId: null }]
          : [
              { ...record, id: aJob().id },
              { ...record, jobId: own.id },
            ]),
      ];
      const results = await caller.push(...attempts.map((attempt) => [table, attempt]));
      assert.ok(!results.includes('ok'), `${name}: ${results}`);
    }
    assert.deepEqual(await ownersRows(), rowsBefore);
  });
}

for (const [route, statuses, body] of ROUTES) {
  test(route, () => {
    const ids = {
      orgId: cast.orgId,
      jobId: cast.job.id,
      membershipId: cast.ownerMembership.id,
      remoteKey: cast.keys.photo,
    };
    const [method, path] = route.replace(/:(\w+)/g, (_, name) => ids[name]).split(' ');
    return assertStatuses(statuses, (caller) => caller.call(method, path, body?.()));
  });
}
