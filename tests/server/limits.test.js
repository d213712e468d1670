import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { startServer } from '../../server/start.js';
import { emailOf, PASSWORD, startTestServer } from '../support/server.js';
import { assertRefused, serverForFile } from '../support/serverChecks.js';
import { signUpAt } from '../support/serverClient.js';
import { spawnServer } from '../support/serverProcess.js';
import {
  aJob,
  anOutcome,
  aPhoto,
  aReport,
  aSeal,
  at,
  sampleFile,
} from '../support/serverRecords.js';

const server = serverForFile({
  env: { QUOTA_GB: '0.000001', SIGN_UP: 'closed', LOG_LEVEL: 'silent' },
});

const ON_BUILT_IN_DATABASE = { skip: Boolean(process.env.TEST_DATABASE_URL) };

const assertRowCaps = async (worker) => {
  const job = aJob();
  await worker.push(['jobs', job]);
  for (const [table, aRecord] of Object.entries({ reports: aReport, outcomes: anOutcome })) {
    const results = await worker.push(...Array.from({ length: 201 }, () => [table, aRecord(job)]));
    assert.deepEqual(results, [...Array(200).fill('ok'), 'tooManyRows']);
  }
};

test('files past an account’s quota are refused, and its rows and other accounts go on', async () => {
  const uploadTwo = async (worker) => {
    const job = aJob();
    const photos = [aPhoto(job), aPhoto(job)];
    await worker.push(['jobs', job], ...photos.map((photo) => ['photos', photo]));
    const bytes = sampleFile('photo', 600);
    assert.equal((await worker.upload('photo', photos[0].id, bytes)).status, 200);
    assertRefused(await worker.upload('photo', photos[1].id, bytes), 413, 'quotaFull');
    assert.equal((await worker.upload('photo', photos[0].id, bytes)).status, 200, 'sent again');
    assert.deepEqual(await worker.push(['jobs', aJob()]), ['ok']);
  };
  await uploadTwo(await server.signUp());
  await uploadTwo(await server.signUp());
});

test('the operator can close sign-up', async () => {
  const account = { email: emailOf('Newcomer'), password: PASSWORD };
  assertRefused(await server.nobody.call('POST', '/auth/signup', account), 403, 'signUpClosed');
});

test(
  'a full disk under the built-in database is a clear error, and loses nothing',
  ON_BUILT_IN_DATABASE,
  async (t) => {
    const worker = await server.signUp();
    await worker.push(['jobs', aJob()]);
    const full = t.mock.method(fs, 'statfsSync', () => ({ bavail: 100, bsize: 4096 }));
    assertRefused(await worker.call('POST', '/sync/push', { items: [] }), 507, 'serverFull');
    await assert.rejects(startServer({ env: server.settings }), /disk of .* is full/);
    full.mock.restore();
    assert.equal((await worker.pull()).changes.length, 1);
  },
);

test('a server with 160 MB of heap refuses what is past a limit, and keeps its folder while paused', async (t) => {
  const stopped = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  await stopped.stop();
  const api = await spawnServer({ ...stopped.settings, QUOTA_GB: '0.001' }, [
    '--max-old-space-size=160',
  ]);
  t.after(() => api.stop('SIGKILL').then(stopped.close));
  const worker = await signUpAt(api.url, 'Sample Sender');
  const job = aJob();
  const many = (value) => Array(1_000_000).fill(value);
  for (const row of [
    ['jobs', aJob({ updatedAt: at(0).replace('Z', `${'0'.repeat(1_000_000)}Z`) })],
    ['jobs', aJob({ customerName: 'é'.repeat(7_000_000) })],
    ['jobs', aJob({ deletionCovers: many(0) })],
    ['photos', aPhoto(job, { marks: many({}) })],
    ['seals', aSeal(job, many({}), null)],
  ]) {
    assert.deepEqual(await worker.push(row), ['invalid']);
  }
  assertRefused(await worker.call('POST', '/sync/push', { items: many(0) }), 400, 'invalid');

  await assertRowCaps(worker);
  const report = aReport(job);
  await worker.push(['jobs', job], ['reports', report]);
  const upload = await worker.upload('report', report.id, sampleFile('report', 40_000_000));
  assertRefused(upload, 413, 'quotaFull');

  if (ON_BUILT_IN_DATABASE.skip) return;
  api.child.kill('SIGSTOP');
  await assert.rejects(startServer({ env: stopped.settings }), /Another server is using/);
  api.child.kill('SIGCONT');
  assert.deepEqual(await worker.push(['jobs', aJob()]), ['ok']);
});
