// Several phones in one process, each with its own disk, secure store and clock. Whose turn it is
// follows the asynchronous context, so the server, which runs outside any, keeps the true time.
import assert from 'node:assert/strict';
import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { after, afterEach, before } from 'node:test';
import { phone, switchToNewPhone } from '../../scripts/standins/phone.js';
import { checkPassword, register } from '../../services/account/credentials.js';
import { listJobs } from '../../services/jobs/jobIndex.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { closeSession, openSession, resumeSession } from '../../services/session/session.js';
import { downloadJobFiles } from '../../services/sync/downloads.js';
import { closeWorkspace } from '../../services/workspace.js';
import { makePasswordsCheap } from './cheapPasswords.js';
import { startNetwork } from './network.js';
import { emailOf, PASSWORD, startTestServer } from './server.js';

const turn = new AsyncLocalStorage();

let newestRoot = null;
Object.defineProperty(phone, 'root', {
  get: () => turn.getStore()?.root ?? newestRoot,
  set: (root) => (newestRoot = root),
});
Object.defineProperty(phone, 'onStep', {
  get: () => turn.getStore()?.onStep ?? (() => {}),
  set() {},
});

const trueNow = Date.now;
const now = () => {
  const { stoppedClockMs, clockErrorMs = 0 } = turn.getStore() ?? {};
  return stoppedClockMs ?? trueNow() + clockErrorMs;
};
globalThis.Date = new Proxy(Date, {
  construct: (Original, input, Made) =>
    Reflect.construct(Original, input.length > 0 ? input : [now()], Made),
  get: (Original, name) => (name === 'now' ? now : Original[name]),
});

const handsets = [];

export const createHandset = () => {
  switchToNewPhone();
  const handset = { root: newestRoot, workspace: null, clockErrorMs: 0, isDead: false };
  let stepsToLive = Infinity;

  // A killed app changes nothing more on the disk, and sends nothing more.
  handset.onStep = () => {
    if ((stepsToLive -= 1) >= 0) return;
    handset.isDead = true;
    handset.workspace?.server.close();
    throw new Error('The app was killed');
  };

  /** Calls a service on this phone, with its workspace first. */
  const act = async (service, ...input) => turn.run(handset, service, handset.workspace, ...input);

  const enter = async (authenticate, email, options) => {
    const account = { email, password: PASSWORD };
    handset.workspace = await act((current) =>
      openSession(() => authenticate(account), { current, ...options }),
    );
    return Object.assign(handset, { email });
  };

  const quit = async () => {
    const { workspace } = handset;
    if (!workspace) return;
    workspace.server.close();
    await workspace.sync.stop();
    await closeWorkspace(workspace);
    handset.workspace = null;
  };

  handsets.push(handset);
  return Object.assign(handset, {
    act,
    quit,
    signUp: () => enter(register, emailOf(`Worker ${randomUUID()}`), { isNewAccount: true }),
    signIn: (email) => enter(checkPassword, email),
    signOut: () => act(closeSession).then(() => (handset.workspace = null)),
    /** Kills the app after so many more changes to the disk. */
    killAfter: (steps) => (stepsToLive = steps),
    relaunch: async () => {
      await quit();
      stepsToLive = Infinity;
      handset.isDead = false;
      handset.workspace = await act(resumeSession);
    },
    /** One sync, once the photos are processed. Gives its status. */
    sync: () =>
      act(async ({ photoQueue, sync }) => {
        await photoQueue.idle();
        await sync.run();
        return sync.status.getState();
      }),
    retry: (jobId) => act(({ sync }) => sync.retry(jobId)),
    job: ({ id }) => act(loadJob, id),
    jobs: async () => (await act(listJobs)).jobs,
    rows: (query) => act(({ db }) => db.read((sql) => sql.all(query))),
    /** The names of the photos, signatures and reports on the phone. */
    files: () =>
      readdirSync(join(handset.root, 'documents'), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile() && !entry.parentPath.includes('SQLite'))
        .map((entry) => entry.name),
  });
};

export const newWorker = () => createHandset().signUp();

/** The same user on another phone, after its first sync. */
export const secondPhone = async ({ email }) => {
  const handset = await createHandset().signIn(email);
  await handset.sync();
  return handset;
};

export const syncAll = async (...phones) => {
  for (const handset of phones) await handset.sync();
};

/** The job as this phone shows it. It must be synced, and each of its files must be there. */
export const wholeJob = async (handset, job) => {
  await handset.act(downloadJobFiles, job.id);
  const view = await handset.job(job);
  assert.equal(view.job.syncState, 'synced');
  assert.ok(view.photos.every((photo) => photo.uris));
  return view;
};

/** A real `server` for one test file, and the `network` through which its phones reach it. */
export const serveHandsets = () => {
  const world = {};
  before(async () => {
    makePasswordsCheap();
    world.server = await startTestServer();
    world.network = await startNetwork(world.server.url);
    process.env.EXPO_PUBLIC_API_URL = world.network.url;
  });
  afterEach(async () => {
    for (const handset of handsets.splice(0)) await handset.quit();
    world.network.mend();
    world.network.calls.length = 0;
  });
  after(async () => {
    world.network.close();
    await world.server.close();
  });
  return world;
};
