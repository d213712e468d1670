import assert from 'node:assert/strict';
import { readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { UPLOAD_BYTE_LIMITS } from '../../rules/limits.js';
import {
  assertRefused,
  isOnDisk,
  serverForFile,
  startCompany,
  unfinishedUploads,
} from '../support/serverChecks.js';
import {
  aJob,
  anOutcome,
  aPhoto,
  aReport,
  measure,
  recordsOf,
  sampleFile,
  syncWholeJob,
} from '../support/serverRecords.js';

const server = serverForFile();

const workerWith = async (table, makeRecord, fields) => {
  const worker = await server.signUp();
  const job = aJob();
  const record = makeRecord(job, fields);
  await worker.push(['jobs', job], [table, record]);
  return { worker, id: record.id };
};

test('each kind of file comes back as it was sent, and its key is pulled', async () => {
  const worker = await server.signUp();
  const { files, keys } = await syncWholeJob(worker);
  const types = { photo: 'image/jpeg', signature: 'image/png', report: 'application/pdf' };
  for (const [kind, type] of Object.entries(types)) {
    const { body, headers } = await worker.call('GET', `/media/${keys[kind]}`);
    assert.deepEqual([body, headers.get('content-type')], [files[kind], type]);
  }
  const pulledKeys = (await worker.pull()).changes.map(
    ({ record }) => record.remoteKey ?? record.signatureKey,
  );
  assert.deepEqual(pulledKeys.filter(Boolean), Object.values(keys));
  assertRefused(await worker.call('GET', '/media/not-a-key'), 404, 'fileNotFound');
});

test('the same bytes again, even at once, make one file; other bytes are refused', async () => {
  const { worker, id } = await workerWith('photos', aPhoto);
  const { since } = await worker.pull();
  const countFiles = () =>
    readdirSync(join(server.dataDir, 'media'), { recursive: true }).filter(
      (name) => name.length > 2,
    ).length;
  const before = countFiles();
  const bytes = sampleFile('photo');
  const answers = await Promise.all([1, 2, 3].map(() => worker.upload('photo', id, bytes)));
  const [{ remoteKey }] = recordsOf(await worker.pull(since), 'photos');
  assert.deepEqual(
    answers.map(({ body }) => body),
    Array(3).fill({ remoteKey }),
  );
  assertRefused(await worker.upload('photo', id, sampleFile('photo')), 409, 'fileExists');
  await server.keepHouse();
  assert.equal(countFiles(), before + 1);
  assert.deepEqual(await worker.ok('GET', `/media/${remoteKey}`), bytes);
});

test('a file of the wrong size, hash, type or record is refused and leaves nothing', async () => {
  const bytes = sampleFile('photo');
  const { worker, id } = await workerWith('photos', aPhoto, measure(bytes));
  assertRefused(await worker.upload('photo', id, bytes.subarray(0, 100)), 400, 'fileMismatch');
  assertRefused(await worker.upload('photo', id, sampleFile('photo')), 400, 'fileMismatch');
  assertRefused(await worker.upload('photo', id, '<html></html>'), 415, 'fileWrongType');
  assertRefused(await worker.upload('photo', id, ''), 415, 'fileWrongType');
  assertRefused(await worker.upload('video', id, bytes), 400, 'invalid');
  assertRefused(await worker.upload('photo', aJob().id, bytes), 404, 'recordNotFound');
  assertRefused(await worker.upload('report', id, sampleFile('report')), 404, 'recordNotFound');
  assert.equal(recordsOf(await worker.pull(), 'photos')[0].remoteKey, null);
  assert.deepEqual(unfinishedUploads(server), []);
});

for (const [kind, table, makeRecord] of [
  ['photo', 'photos', aPhoto],
  ['signature', 'outcomes', anOutcome],
  ['report', 'reports', aReport],
]) {
  test(`a ${kind} may reach its limit and not pass it`, async () => {
    const { worker, id } = await workerWith(table, makeRecord);
    const tooLarge = sampleFile(kind, UPLOAD_BYTE_LIMITS[kind] + 1);
    assertRefused(await worker.upload(kind, id, tooLarge), 413, 'fileTooLarge');
    assert.equal((await worker.upload(kind, id, tooLarge.subarray(0, -1))).status, 200);
  });
}

test('a form that is cut short, has no file or is no form is refused', async () => {
  const { worker, id } = await workerWith('photos', aPhoto);
  const cutShort = await fetch(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${worker.accessToken}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
    body: '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nhalf',
  });
  assertRefused({ status: cutShort.status, body: await cutShort.json() }, 400, 'badRequest');
  const form = new FormData();
  form.append('kind', 'photo');
  form.append('recordId', id);
  assertRefused(await worker.call('POST', '/media', form), 400, 'invalid');
  assertRefused(await worker.call('POST', '/media', { kind: 'photo' }), 400, 'badRequest');
  assert.deepEqual(unfinishedUploads(server), []);
});

test('housekeeping removes what a killed upload left, and spares one under way', async () => {
  const [abandoned, current] = ['abandoned', 'current'].map((name) =>
    join(server.dataDir, 'uploads', name),
  );
  for (const path of [abandoned, current]) writeFileSync(path, 'half');
  utimesSync(abandoned, 0, 0);
  await server.keepHouse();
  assert.deepEqual(unfinishedUploads(server), ['current']);
});

test('a company’s logo reaches its crew, and can be replaced and removed', async () => {
  const { admin, crew, orgId } = await startCompany(server);
  const logoKey = async () => (await crew.pull()).membership.org.logoKey;
  const first = (await admin.upload('logo', orgId, sampleFile('photo'))).body.remoteKey;
  const bytes = sampleFile('logo');
  await admin.upload('logo', orgId, bytes);
  const second = await logoKey();
  assert.deepEqual(await crew.ok('GET', `/media/${second}`), bytes);
  await admin.ok('DELETE', `/orgs/${orgId}/logo`);
  assert.deepEqual(
    [await logoKey(), isOnDisk(server, first), isOnDisk(server, second)],
    [null, false, false],
  );
});
