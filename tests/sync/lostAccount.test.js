import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { phone, systemEvents } from '../../scripts/standins/phone.js';
import { register } from '../../services/account/credentials.js';
import { setPassword } from '../../services/account/profile.js';
import { listCompanyJobs } from '../../services/company/evidence.js';
import { deleteJob } from '../../services/jobs/deleteJob.js';
import { deleteAccount, previewDeletion } from '../../services/session/deletion.js';
import {
  eraseEarlierJobs,
  findEarlierAccount,
  moveEarlierJobs,
} from '../../services/session/earlierAccounts.js';
import {
  askAccountLoss,
  mayEraseUnasked,
  watchAccount,
} from '../../services/session/lostAccount.js';
import { openSession } from '../../services/session/session.js';
import { completeJob } from '../../services/signOff/completion.js';
import { fetchCompanyJob } from '../../services/sync/crewJobs.js';
import { downloadJobFiles } from '../../services/sync/downloads.js';
import { freeUpSpace } from '../../services/sync/freeSpace.js';
import { hire } from '../support/crew.js';
import { newWorker, secondPhone, serveHandsets } from '../support/handset.js';
import { loseAnswer, loseRequest, SERVER_FAULT } from '../support/network.js';
import { PASSWORD, startTestServer } from '../support/server.js';
import { shoot, startJob, startSignedJob } from '../support/worker.js';

const world = serveHandsets();

let emptyServer;
before(async () => (emptyServer = await startTestServer()));
after(() => emptyServer.close());
afterEach(() => (process.env.EXPO_PUBLIC_API_URL = world.network.url));
const replaceServer = () => (process.env.EXPO_PUBLIC_API_URL = emptyServer.url);

const deleteMyData = (worker) => worker.act(deleteAccount, { word: 'DELETE' });
const userFolders = ({ root }) => readdirSync(join(root, 'documents/users'));

const signUpAgain = async (worker) => {
  const account = { email: worker.email, password: PASSWORD };
  worker.workspace = await worker.act((current) =>
    openSession(() => register(account), { current, isNewAccount: true }),
  );
};

const moveAll = async (worker) => worker.act(moveEarlierJobs, await worker.act(findEarlierAccount));

const doWholeJob = async (worker) => {
  const job = await worker.act(startSignedJob);
  await worker.act(completeJob, job.id);
  return job;
};

/** Each file of the job as this phone gets it. */
const filesOf = async (worker, job) => {
  await worker.act(downloadJobFiles, job.id);
  const { photos, outcome } = await worker.job(job);
  const uris = [...photos.map((photo) => photo.uris.original), outcome.signatureUri];
  return uris.map((uri) => readFileSync(new URL(uri)));
};

const failUploads = () => {
  world.network.rule = ({ call }, pass) => (call === 'POST /media' ? SERVER_FAULT : pass());
};

test('after an empty server, the same email signs up again and gets every job, hidden ones too', async () => {
  const { crew, remove } = await hire();
  failUploads();
  const hidden = await doWholeJob(crew);
  const hiddenFiles = await filesOf(crew, hidden);
  await remove();
  await crew.sync();
  const personal = await crew.act(startJob);
  await crew.act(deleteJob, (await crew.act(startJob)).id);
  phone.beforeDecode = () => Promise.reject(new Error('Sample fault.'));
  await crew.act(shoot, personal, 'before');
  await crew.sync();
  phone.beforeDecode = async () => {};

  replaceServer();
  assert.equal((await crew.sync()).isSignInExpired, true);
  assert.equal(await crew.act(askAccountLoss), 'unknown');
  assert.equal((await crew.jobs()).length, 1);
  await assert.rejects(deleteMyData(crew), { code: 'accountUnknown' });

  const { email } = crew;
  await crew.signOut();
  await crew.signUp();
  assert.equal(await crew.act(findEarlierAccount), null);
  await crew.signOut();

  await signUpAgain(Object.assign(crew, { email }));
  await crew.act(startJob);
  assert.equal((await crew.act(findEarlierAccount)).jobCount, 2);
  await moveAll(crew);
  const states = async (worker) => (await worker.jobs()).map((job) => [job.orgId, job.syncState]);
  assert.deepEqual(await states(crew), Array(3).fill([null, 'pending']));
  await crew.sync();

  const other = await secondPhone(crew);
  assert.deepEqual(await states(other), Array(3).fill([null, 'synced']));
  assert.equal((await other.job(hidden)).job.status, 'completed');
  assert.deepEqual(await filesOf(other, hidden), hiddenFiles);
  assert.ok((await other.job(personal)).photos[0].remoteKey);
  assert.equal(userFolders(crew).length, 2);
});

test('a move that is killed at any step is finished after the next launch', async () => {
  let isFinished = false;
  for (let steps = 0; !isFinished; steps += 1) {
    process.env.EXPO_PUBLIC_API_URL = world.network.url;
    const worker = await newWorker();
    const job = await doWholeJob(worker);
    const files = await filesOf(worker, job);
    replaceServer();
    await worker.signUp();
    const offer = await worker.act(findEarlierAccount);

    // The stand-ins count a step before and after each change, so every second one is enough.
    worker.killAfter(steps * 2 + 1);
    await worker.act(moveEarlierJobs, offer).catch(() => {});
    isFinished = !worker.isDead;
    await worker.relaunch();
    assert.equal(await worker.act(findEarlierAccount), null);
    assert.deepEqual(await filesOf(worker, job), files);
    assert.deepEqual(userFolders(worker), [worker.workspace.userId]);
    assert.equal(worker.files().length, 7);
    assert.equal((await worker.rows('SELECT * FROM uploads')).length, 3);
  }
});

test('a move keeps the thumbnails of a job whose space was freed', async () => {
  const worker = await newWorker();
  const job = await doWholeJob(worker);
  await worker.sync();
  await worker.act(freeUpSpace);
  replaceServer();
  await signUpAgain(worker);
  await moveAll(worker);
  const { photos } = await worker.job(job);
  const kept = photos.map(({ uris, thumbnailUri }) => [uris, existsSync(new URL(thumbnailUri))]);
  assert.deepEqual(kept, Array(2).fill([null, true]));
});

test('two phones move one job into one account, and it has the work of both', async () => {
  const first = await newWorker();
  const job = await first.act(startSignedJob);
  await first.sync();
  const second = await secondPhone(first);
  await second.act(shoot, job, 'after');

  replaceServer();
  await signUpAgain(second);
  await moveAll(second);
  await second.sync();
  await first.signIn(first.email);
  await first.sync();
  await moveAll(first);
  for (const worker of [first, second]) {
    await worker.sync();
    assert.equal((await filesOf(worker, job)).length, 4);
    assert.equal((await worker.job(job)).job.syncState, 'synced');
  }
});

test('whoever signs in over an account that still exists is offered nothing; a lost one can be erased', async () => {
  const shared = await newWorker();
  await shared.act(startSignedJob);
  await shared.signUp();
  await shared.act(startJob);
  assert.equal(await shared.act(findEarlierAccount), null);

  const { email } = shared;
  replaceServer();
  await shared.signUp();
  const offer = await shared.act(findEarlierAccount);
  assert.deepEqual([offer.email, offer.loss, offer.jobCount], [email, 'unknown', 1]);
  await shared.act(eraseEarlierJobs, offer);
  assert.equal(await shared.act(findEarlierAccount), null);
  assert.equal(existsSync(join(shared.root, `documents/SQLite/${offer.userId}.db`)), false);
  assert.deepEqual([userFolders(shared).length, shared.files().length], [2, 7]);
});

test('Delete my data ends only on the server’s word', async () => {
  const first = await newWorker();
  const second = await secondPhone(first);
  world.network.once('DELETE /me', loseRequest);
  await assert.rejects(deleteMyData(first), { code: 'deletionUnconfirmed' });
  await second.act(setPassword, { currentPassword: PASSWORD, password: 'another sample' });
  await assert.rejects(deleteMyData(first), { code: 'signedOut' });
  for (const body of [{ state: 'deleted' }, {}]) {
    world.network.once('POST /auth/account-state', () => ({ status: 200, body }));
    await assert.rejects(deleteMyData(first), { code: 'signedOut' });
  }

  world.network.once('DELETE /me', loseAnswer);
  world.network.once('POST /auth/account-state', loseRequest);
  await assert.rejects(deleteMyData(second), { code: 'deletionUnconfirmed' });
  await deleteMyData(second);
});

test('after Delete my data on one phone, another erases itself, unless it holds unsent work', async () => {
  const first = await newWorker();
  await first.act(startSignedJob);
  await first.sync();
  const [synced, behind, signedOut] = [
    await secondPhone(first),
    await secondPhone(first),
    await secondPhone(first),
  ];
  await behind.act(startJob);
  await signedOut.signOut();
  await deleteMyData(first);

  await synced.relaunch();
  // The first question gets no answer, so returning to the app asks again.
  world.network.once('POST /auth/account-state', () => {
    setImmediate(() => synced.act(() => systemEvents.emit('appState', 'active')));
    return SERVER_FAULT;
  });
  let stop;
  await new Promise((resolve) => {
    stop = synced.act(watchAccount, resolve);
    synced.sync();
  });
  (await stop)();

  const loss = await behind.act(askAccountLoss);
  assert.deepEqual([loss, await behind.act(mayEraseUnasked, loss)], ['deleted', false]);

  await signUpAgain(signedOut);
  assert.equal(await signedOut.act(findEarlierAccount), null);
  assert.deepEqual(userFolders(signedOut), [signedOut.workspace.userId]);
});

test('Delete my data waits for the company’s work, from a member or a removed one', async () => {
  for (const isRemoved of [true, false]) {
    const { admin, crew, remove } = await hire();
    const job = await doWholeJob(crew);
    const files = await filesOf(crew, job);
    if (isRemoved) await remove();
    failUploads();
    await assert.rejects(deleteMyData(crew), {
      code: 'companyWorkUnsent',
      message: /Sample fault/,
    });
    assert.deepEqual(await crew.act(previewDeletion), {
      personalJobs: 0,
      jobsAwaitingOtherPhones: 0,
      hasLeftCompany: isRemoved,
    });
    world.network.mend();
    await deleteMyData(crew);

    const { jobs, deletedCount } = await admin.act(listCompanyJobs, {});
    assert.deepEqual([jobs.length, deletedCount], isRemoved ? [1, 0] : [0, 1]);
    await admin.act(({ server }) => server.post(`/org/jobs/${job.id}/restore`));
    await admin.act(fetchCompanyJob, job.id);
    assert.deepEqual(await filesOf(admin, job), files);
  }
});

test('Delete my data first counts the company jobs whose files only another phone has', async () => {
  const { crew } = await hire();
  await doWholeJob(crew);
  failUploads();
  await crew.sync();
  const preview = await (await secondPhone(crew)).act(previewDeletion);
  assert.equal(preview.jobsAwaitingOtherPhones, 1);
});

test('work that the server refuses does not block Delete my data', async () => {
  const { crew, remove } = await hire();
  const job = await crew.act(startSignedJob);
  failUploads();
  await crew.sync();
  world.network.mend();
  await crew.act(completeJob, job.id);
  await doWholeJob(crew);
  await remove();
  await world.server.db.system.run(
    "UPDATE memberships SET removed_at = now() - interval '31 days' WHERE user_id = $1",
    crew.workspace.userId,
  );
  await deleteMyData(crew);
  await assert.rejects(crew.signIn(crew.email), { code: 'wrongCredentials' });
});
