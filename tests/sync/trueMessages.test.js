// What the screens are given to say, for states that take two phones or a company to reach.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeHistory } from '../../components/job/historyWords.js';
import { describeSync } from '../../components/settings/syncWords.js';
import { dismissDeparture, readDeparture } from '../../services/account/membership.js';
import { joinCompany } from '../../services/account/workMode.js';
import { invite } from '../../services/company/crew.js';
import { listCompanyJobs } from '../../services/company/evidence.js';
import { deleteCompany, startCompany, transferCompany } from '../../services/company/ownership.js';
import { deleteJob } from '../../services/jobs/deleteJob.js';
import { setBusinessName, setLogo } from '../../services/letterhead/business.js';
import { loadAccount } from '../../services/letterhead/overview.js';
import { deletePhoto } from '../../services/photos/editPhoto.js';
import { completeJob, reopenPersonalJob } from '../../services/signOff/completion.js';
import { readBacklog } from '../../services/sync/backlog.js';
import { hire } from '../support/crew.js';
import { newWorker, secondPhone, serveHandsets } from '../support/handset.js';
import { loseAnswer, loseRequest, SERVER_FAULT } from '../support/network.js';
import { drawJpeg, putInCameraCache } from '../support/pictures.js';
import { shoot, startJob, startSignedJob } from '../support/worker.js';

const world = serveHandsets();

const COMPANY = { name: 'Sample Company' };

const answerUploads = (answer) => {
  world.network.rule = ({ call }, pass) => (call === 'POST /media' ? answer : pass());
};

const historyOf = async (worker, job) => describeHistory(await worker.job(job)).join(' ');
const departureOf = (worker) => worker.act(({ db }) => db.read(readDeparture));

const settingsLine = async (worker) =>
  describeSync({ ...(await worker.act(readBacklog)), ...worker.workspace.sync.status.getState() });

test('Settings and the card say the same while another phone has a photo to upload', async () => {
  const first = await newWorker();
  assert.equal(await settingsLine(first), 'Not synced yet');
  const second = await secondPhone(first);
  await second.act(shoot, await second.act(startJob), 'before');
  answerUploads(SERVER_FAULT);
  await second.sync();
  const words = async () => {
    await first.sync();
    return [(await first.jobs())[0].syncState, await settingsLine(first)];
  };
  assert.deepEqual(await words(), ['pending', '1 job is waiting to sync']);
  world.network.mend();
  await second.retry();
  assert.deepEqual(await words(), ['synced', 'Everything is synced']);
});

test('the red badge stays through a retry until the file is sent', async () => {
  const worker = await newWorker();
  const job = await worker.act(startJob);
  await worker.act(shoot, job, 'before');
  const uploadState = async () => (await worker.job(job)).photos[0].uploadState;
  answerUploads({ status: 400, body: { code: 'fileMismatch', message: 'Sample refusal.' } });
  await worker.sync();
  for (const fail of [
    () => answerUploads(SERVER_FAULT),
    () => (world.network.rule = loseRequest),
  ]) {
    fail();
    await worker.retry(job.id);
    assert.equal(await uploadState(), 'failed');
  }
  world.network.mend();
  await worker.retry(job.id);
  assert.equal(await uploadState(), 'uploaded');
});

test('a job says that it came back, has an extra photo, and was reopened', async () => {
  const first = await newWorker();
  const job = await first.act(startSignedJob);
  await first.sync();
  const second = await secondPhone(first);
  assert.equal(await historyOf(first, job), '');
  await first.act(shoot, job, 'after');
  await first.act(deleteJob, job.id);
  await second.act(completeJob, job.id);
  for (const worker of [second, first]) await worker.sync();
  assert.match(
    await historyOf(first, job),
    /had not seen all of it, so it is back\. Photo A2 is kept, but is not part of the completed job\.$/,
  );

  await first.act(reopenPersonalJob, job.id, { reason: 'Wrong room' });
  assert.match(await historyOf(first, job), /: Reopened by the worker\. Reason: Wrong room/);
});

test('a job names the sealed photo that was deleted before its upload', async () => {
  const first = await newWorker();
  const job = await first.act(startSignedJob);
  answerUploads(SERVER_FAULT);
  await first.sync();
  const second = await secondPhone(first);
  await second.act(completeJob, job.id);
  await first.act(deletePhoto, (await first.job(job)).photos[1].id);
  for (const worker of [first, second]) await worker.sync();
  assert.match(await historyOf(second, job), /^Photo A1 .* its picture is missing/);
});

test('a member is told once of a removal, and of the company’s deletion', async () => {
  const { admin, crew, remove } = await hire();
  await remove();
  await crew.sync();
  assert.deepEqual(await departureOf(crew), { company: COMPANY.name, cause: 'removed' });
  await crew.act(dismissDeparture);
  await crew.sync();
  assert.equal(await departureOf(crew), null);

  await crew.act(joinCompany, await admin.act(invite));
  const job = await crew.act(startJob);
  await admin.act(deleteCompany);
  await crew.sync();
  assert.deepEqual(await departureOf(crew), { company: COMPANY.name, cause: 'deleted' });
  assert.match(await historyOf(crew, job), /^This is now your personal job/);
  assert.equal(await departureOf(admin), null);
});

test('Transfer and Delete company end in the true state when their answer is lost', async () => {
  const { admin, crew: heir } = await hire();
  for (const worker of [admin, heir]) await worker.sync();
  const loseSignalAfter = (call) => {
    world.network.once(call, loseAnswer);
    world.network.once('GET /me', loseRequest);
  };
  const transfer = () => admin.act(transferCompany, heir.workspace.userId);
  loseSignalAfter('POST /orgs/');
  await assert.rejects(transfer(), { code: 'offline' });
  await transfer();
  assert.equal((await admin.act(loadAccount)).isOwner, false);
  await assert.rejects(admin.act(deleteCompany), { code: 'ownerOnly' });

  loseSignalAfter('DELETE /orgs/');
  await assert.rejects(heir.act(deleteCompany), { code: 'offline' });
  await heir.act(deleteCompany);
  assert.equal((await heir.act(loadAccount)).company, null);
});

test('the owner’s logo, and a name that crew saved unchanged, follow the company', async () => {
  const [admin, crew] = [await newWorker(), await newWorker()];
  await admin.act(async (workspace) => setLogo(workspace, putInCameraCache(await drawJpeg())));
  world.network.once('POST /media', loseRequest);
  await assert.rejects(admin.act(startCompany, COMPANY), { code: 'offline' });
  await admin.act(startCompany, COMPANY);
  await crew.act(joinCompany, await admin.act(invite));
  await crew.act(setBusinessName, COMPANY);
  await admin.act(setBusinessName, { name: 'Sample Group' });
  await crew.sync();
  for (const worker of [admin, crew]) {
    const { businessName, logoUri } = (await worker.act(loadAccount)).business;
    assert.deepEqual([businessName, Boolean(logoUri)], ['Sample Group', true]);
  }
});

test('a worker with no name has none on reports, and the company knows them by email', async () => {
  const { admin, crew } = await hire();
  const job = await crew.act(startJob);
  await crew.sync();
  assert.equal((await crew.job(job)).letterhead.workerName, null);
  assert.equal((await admin.act(listCompanyJobs, {})).jobs[0].workerName, crew.email);
});
