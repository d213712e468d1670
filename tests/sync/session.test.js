import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { serverAddress } from '../../device/serverAddress.js';
import { phone, systemEvents } from '../../scripts/standins/phone.js';
import { redeemMagicLink, requestMagicLink } from '../../services/account/credentials.js';
import { setPassword } from '../../services/account/profile.js';
import { createCompany } from '../../services/account/workMode.js';
import { eraseSession, openSession } from '../../services/session/session.js';
import { readBacklog } from '../../services/sync/backlog.js';
import { createHandset, newWorker, serveHandsets } from '../support/handset.js';
import { loseAnswer, loseRequest, LOST, SERVER_FAULT } from '../support/network.js';
import { startJob, startSignedJob } from '../support/worker.js';

const world = serveHandsets();

// Longer than the engine waits after a write.
const SLOW_PUSH_MS = 1500;

const expire = (worker, kind) => world.server.expireTokens(worker.workspace.userId, kind);
const syncStates = async (worker) => (await worker.jobs()).map((job) => job.syncState);
const askWhoIAm = (worker) => worker.act(({ server }) => server.get('/me'));

const mailedLink = async ({ email }) => {
  await requestMagicLink({ email });
  return { email, code: world.server.magicLinkFor(email).code };
};

const signInByLink = async (handset, link) => {
  handset.workspace = await handset.act((current) =>
    openSession(() => redeemMagicLink(link, current), { current }),
  );
};

/** Resolves when a sync that the engine began by itself has ended. */
const nextSync = ({ workspace }) =>
  new Promise((resolve) => {
    const stop = workspace.sync.status.subscribe((now, earlier) => {
      if (earlier.isRunning && !now.isRunning) resolve(stop());
    });
  });

test('the sign-in expires with photos waiting: they upload after signing in again', async () => {
  const worker = await newWorker();
  await worker.act(startSignedJob);
  world.network.once('POST /media', (_, pass) => expire(worker, 'refresh').then(pass));
  assert.equal((await worker.sync()).isSignInExpired, true);

  await worker.relaunch();
  await worker.act(startJob);
  assert.equal((await worker.sync()).isSignInExpired, true);
  assert.deepEqual(await syncStates(worker), ['pending', 'pending']);

  await worker.signIn(worker.email);
  assert.equal((await worker.sync()).isSignInExpired, false);
  assert.deepEqual(await syncStates(worker), ['synced', 'synced']);
});

test('calls that meet a 401 together share one refresh, whose tokens outlast a launch', async () => {
  const worker = await newWorker();
  await expire(worker);
  await Promise.all([1, 2, 3].map(() => askWhoIAm(worker)));
  await worker.relaunch();
  assert.equal((await askWhoIAm(worker)).user.email, worker.email);
  assert.equal(world.network.count('POST /auth/refresh'), 1);
});

test('a refresh that fails for any reason but a 401 signs nobody out', async () => {
  const worker = await newWorker();
  await expire(worker);
  for (const rule of [loseRequest, loseAnswer, () => SERVER_FAULT]) {
    world.network.once('POST /auth/refresh', rule);
    const { error, isSignInExpired } = await worker.sync();
    assert.deepEqual([Boolean(error), isSignInExpired], [true, false]);
  }
  assert.equal((await worker.sync()).error, null);
});

test('after the first sign-in the app launches without the network', async () => {
  const worker = await newWorker();
  await worker.act(startJob);
  world.network.calls.length = 0;
  await worker.relaunch();
  assert.equal((await worker.jobs()).length, 1);
  assert.deepEqual(world.network.calls, []);
});

test('unsent work waits for its own user, and the next one sees and sends none of it', async () => {
  const shared = await newWorker();
  const { email } = shared;
  const job = await shared.act(startSignedJob);
  await shared.signOut();
  assert.deepEqual(readdirSync(join(shared.root, 'keychain')), []);

  await shared.signUp();
  await shared.sync();
  assert.deepEqual(await shared.jobs(), []);
  await assert.rejects(shared.job(job), { code: 'jobNotFound' });
  assert.equal(world.network.count('POST /sync/push'), 0);

  // This time the change of user follows an expiry.
  await expire(shared, 'refresh');
  await shared.sync();
  await shared.signIn(email);
  await shared.relaunch();
  await shared.sync();
  assert.deepEqual(await syncStates(shared), ['synced']);
});

test('signing out ends the sign-in on the server too', async () => {
  const worker = await newWorker();
  const { tokens } = JSON.parse(readFileSync(join(worker.root, 'keychain', 'session')));
  const ended = new Promise((resolve) =>
    world.network.once('POST /auth/signout', (_, pass) => pass().finally(resolve)),
  );
  await worker.signOut();
  await ended;
  assert.equal((await world.server.nobody.call('POST', '/auth/refresh', tokens)).status, 401);
});

test('tokens that outlive an uninstall, as on iOS, sign nobody in', async () => {
  const worker = await newWorker();
  await worker.quit();
  rmSync(join(worker.root, 'documents'), { recursive: true });
  await worker.relaunch();
  assert.equal(worker.workspace, null);
});

test('erasing leaves nothing of the user, even if the app is killed halfway', async () => {
  for (const steps of [2, 4, Infinity]) {
    const worker = await newWorker();
    await worker.act(startSignedJob);
    worker.killAfter(steps);
    await worker.act(eraseSession).catch(() => {});
    await worker.relaunch();
    const left = ['keychain', 'documents/SQLite', 'documents/users'].flatMap((folder) =>
      readdirSync(join(worker.root, folder)),
    );
    assert.deepEqual([worker.workspace, left], [null, []]);
  }
});

test('the signal drops as a code is accepted, or just after: the user still gets in', async () => {
  const owner = await newWorker();
  await owner.act(createCompany, { name: 'Sample Company' });
  const link = await mailedLink(owner);
  const fresh = createHandset();
  world.network.once('POST /auth/magic-link/redeem', loseAnswer);
  await assert.rejects(signInByLink(fresh, link), { code: 'offline' });

  world.network.rule = ({ call }, pass) => (call.endsWith('/redeem') ? pass() : LOST);
  await signInByLink(fresh, link);
  await fresh.relaunch();
  assert.ok((await fresh.act(startJob)).orgId);
  await assert.rejects(signInByLink(createHandset(), link), { code: 'linkInvalid' });
});

test('a first link on a phone that is signed in keeps the password and the other phones', async () => {
  const worker = await newWorker();
  const other = await createHandset().signIn(worker.email);
  await expire(worker);
  await signInByLink(worker, await mailedLink(worker));
  assert.equal((await askWhoIAm(other)).user.hasPassword, true);
  await worker.act(setPassword, { password: 'another sample' });
});

test('somebody else’s failed sign-in leaves the expired user’s jobs open, after a launch too', async (t) => {
  const [worker, other] = [await newWorker(), await newWorker()];
  await worker.act(startJob);
  await expire(worker, 'refresh');
  await worker.sync();
  await assert.rejects(worker.signIn('nobody@example.com'), { code: 'wrongCredentials' });
  world.network.once('POST /auth/signin', loseAnswer);
  await assert.rejects(worker.signIn(other.email), { code: 'offline' });
  t.after(() => (phone.isDiskFull = false));
  phone.isDiskFull = true;
  await assert.rejects(worker.signIn(other.email));
  phone.isDiskFull = false;
  assert.equal((await worker.jobs()).length, 1);
  await worker.relaunch();
  assert.equal((await worker.jobs()).length, 1);
});

test('sync runs after a write, on reconnecting and on returning, and not on its own writes', async () => {
  const worker = await newWorker();
  await worker.act(({ sync }) => sync.start());
  world.network.once('POST /sync/push', (_, pass) => setTimeout(SLOW_PUSH_MS).then(pass));
  await Promise.all([nextSync(worker), worker.act(startJob)]);
  assert.deepEqual(await syncStates(worker), ['synced']);

  world.network.rule = loseRequest;
  systemEvents.emit('network', { isConnected: false });
  await Promise.all([nextSync(worker), worker.act(startJob)]);
  assert.equal((await worker.act(readBacklog)).waitingJobs, 1);

  world.network.mend();
  await Promise.all([nextSync(worker), systemEvents.emit('network', { isConnected: true })]);
  assert.deepEqual(await syncStates(worker), ['synced', 'synced']);

  await Promise.all([nextSync(worker), systemEvents.emit('appState', 'active')]);
  await Promise.all([nextSync(worker), worker.act(startJob)]);
  // One pull starts each of the six syncs, and one follows each push.
  assert.equal(world.network.count('GET /sync/pull'), 9);
  assert.equal(world.network.count('POST /sync/push'), 3);
});

test('sync runs when a dead Wi-Fi gives way to another network', async () => {
  const worker = await newWorker();
  world.network.rule = loseRequest;
  await worker.act(startJob);
  await worker.act(({ sync }) => sync.start());
  world.network.mend();
  systemEvents.emit('network', { isConnected: true });
  await worker.rows('SELECT 1');
  assert.equal(worker.workspace.sync.status.getState().isRunning, true);
});

test('after a gateway’s answer, sync tries again by itself', async () => {
  const worker = await newWorker();
  await worker.act(startJob);
  world.network.once('GET /sync/pull', () => ({ status: 403, type: 'text/html', body: 'No' }));
  await worker.act(({ sync }) => sync.start());
  assert.deepEqual(await syncStates(worker), ['pending']);
  await nextSync(worker);
  assert.deepEqual(await syncStates(worker), ['synced']);
});

test('a release build refuses plain HTTP, except to loopback', (context) => {
  const settings = process.env;
  context.after(() => (process.env = settings));
  const addressOf = (url) => {
    process.env = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: url };
    return serverAddress();
  };
  assert.equal(addressOf('https://jobs.example.com/'), 'https://jobs.example.com');
  assert.equal(addressOf('http://127.0.0.1:3000'), 'http://127.0.0.1:3000');
  assert.throws(() => addressOf(undefined), { code: 'serverNotSet' });
  for (const host of ['jobs.example.com', 'localhost.example.com', 'localhost:1@example.com']) {
    assert.throws(() => addressOf(`http://${host}`), { code: 'serverNotSecure' });
  }
});
