import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { Agent, setGlobalDispatcher } from 'undici';
import { openDatabase } from '../../server/database/openDatabase.js';
import { assertRefused } from '../support/serverChecks.js';
import { apiClient, signUpAt } from '../support/serverClient.js';
import { createPostgresDatabase } from '../support/serverDatabase.js';
import { spawnServer } from '../support/serverProcess.js';
import {
  aJob,
  aPhoto,
  measure,
  recordsOf,
  sampleFile,
  syncWholeJob,
} from '../support/serverRecords.js';
import { eventually, makeCertificate, startSeaweed } from './services.js';

const skip = !process.env.TEST_DATABASE_URL && 'run through scripts/ci/with-services.sh';

describe('two API processes on one PostgreSQL and one SeaweedFS, over TLS', { skip }, () => {
  const cleanUps = [];
  let folder, seaweed, settings, db, first, second;

  const startApi = async (env) => {
    const dataDir = mkdtempSync(join(folder, 'api-'));
    const api = await spawnServer({ ...settings, DATA_DIR: dataDir, ...env });
    cleanUps.push(api.stop);
    return { ...api, dataDir, as: (user) => apiClient(api.url, user?.accessToken) };
  };

  before(async () => {
    folder = mkdtempSync(join(tmpdir(), 'job-photo-deployment-'));
    cleanUps.push(() => rmSync(folder, { recursive: true }));
    const certificate = makeCertificate(folder);
    setGlobalDispatcher(new Agent({ connect: { ca: readFileSync(certificate.certFile) } }));
    seaweed = await startSeaweed(folder, certificate);
    cleanUps.push(seaweed.stop);
    const database = await createPostgresDatabase();
    cleanUps.push(database.drop);
    settings = {
      ...database.env,
      ...seaweed.env,
      TLS_CERT_FILE: certificate.certFile,
      TLS_KEY_FILE: certificate.keyFile,
      NODE_EXTRA_CA_CERTS: certificate.certFile,
    };
    // Started together, so both try to set up the empty database.
    [first, second] = await Promise.all([startApi(), startApi()]);
    db = await openDatabase({ databaseUrl: settings.DATABASE_URL });
    cleanUps.push(db.close);
  });

  after(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  });

  test('what one process takes, the other serves, and deletes from the store', async () => {
    assert.match(first.url, /^https:/);
    const user = await signUpAt(first.url, 'Shared');
    const { keys, files } = await syncWholeJob(user);
    assert.deepEqual(await second.as(user).ok('GET', `/media/${keys.report}`), files.report);
    assert.deepEqual((await seaweed.listKeys()).sort(), Object.values(keys).sort());
    await second.as(user).ok('DELETE', '/me');
    assertRefused(await user.call('GET', '/me'), 401, 'signedOut');
    assert.deepEqual(await seaweed.listKeys(), []);
  });

  test('a rate limit counts across both', async () => {
    const guess = { email: 'guessed@example.com', password: 'wrong' };
    const answers = await Promise.all(
      Array.from({ length: 14 }, (_, index) =>
        [first, second][index % 2].as().call('POST', '/auth/signin', guess),
      ),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [
      ...Array(10).fill(401),
      ...Array(4).fill(429),
    ]);
  });

  test('a wrong key for the store, or a database user without the role, stops the start', async () => {
    await assert.rejects(startApi({ S3_SECRET_ACCESS_KEY: 'wrong' }), /bucket at S3_URL.*403/);
    const bare = await createPostgresDatabase({ withRole: false });
    cleanUps.push(bare.drop);
    await assert.rejects(startApi(bare.env), /GRANT job_photo_user/);
  });

  test('behind a declared proxy, no sign-in code is printed in place of mail', async () => {
    const proxied = await startApi({
      TRUST_PROXY: 'loopback',
      TLS_CERT_FILE: '',
      TLS_KEY_FILE: '',
    });
    const answer = await proxied.as().call('POST', '/auth/magic-link', { email: 'a@example.com' });
    assertRefused(answer, 503, 'mailUnavailable');
    assert.ok(answer.headers.has('strict-transport-security'));
    assert.equal(await proxied.stop(), 0);
  });

  test('both carry on after the database drops their connections', async () => {
    await db.system.run(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE usename = current_user AND pid <> pg_backend_pid()',
    );
    for (const api of [first, second]) {
      assert.ok(
        await eventually(async () => (await api.as().call('GET', '/health')).status === 200),
      );
    }
  });

  test('killing one during uploads loses nothing that was acknowledged, and leaves no stray file', async () => {
    const user = await signUpAt(first.url, 'Uploader');
    const job = aJob();
    const photos = Array.from({ length: 60 }, () => {
      const bytes = sampleFile('photo', 1_000_000);
      return { bytes, record: aPhoto(job, measure(bytes)) };
    });
    await user.push(['jobs', job], ...photos.map(({ record }) => ['photos', record]));

    const acknowledged = new Map();
    const upload = async (api, { record, bytes }) => {
      const { status, body } = await api.as(user).upload('photo', record.id, bytes);
      assert.equal(status, 200);
      acknowledged.set(record.id, body.remoteKey);
    };
    const waiting = [...photos];
    const cutOff = [];
    const uploadThrough = async (api) => {
      for (let photo; (photo = waiting.shift());) {
        try {
          await upload(api, photo);
        } catch (error) {
          if (api === second) throw error;
          cutOff.push(photo);
          return;
        }
        const isMidUpload = api === first && readdirSync(join(api.dataDir, 'uploads')).length > 0;
        if (acknowledged.size >= 12 && isMidUpload) await first.stop('SIGKILL');
      }
    };
    await Promise.all([first, first, first, first, first, first, second].map(uploadThrough));
    assert.equal(first.child.signalCode, 'SIGKILL');
    assert.ok(cutOff.length > 0);
    for (const photo of cutOff) await upload(second, photo);

    const survivor = second.as(user);
    const pulled = recordsOf(await survivor.pull(), 'photos');
    assert.deepEqual(new Map(pulled.map(({ id, remoteKey }) => [id, remoteKey])), acknowledged);
    for (const { record, bytes } of photos) {
      assert.ok(bytes.equals(await survivor.ok('GET', `/media/${acknowledged.get(record.id)}`)));
    }

    // A day later, the housekeeping of a new process clears what the killed one had half done.
    await db.system.run("UPDATE discarded_files SET due_at = due_at - interval '1 day'");
    await startApi();
    await eventually(async () => !(await db.system.first('SELECT key FROM discarded_files')));
    assert.deepEqual((await seaweed.listKeys()).sort(), [...acknowledged.values()].sort());
  });
});
