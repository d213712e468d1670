// What must come of two phones, a gateway or a company getting in each other's way.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { arrangeJob } from '../../rules/arrangeJob.js';
import { deleteJob } from '../../services/jobs/deleteJob.js';
import { updateJob } from '../../services/jobs/editJob.js';
import { addNote } from '../../services/jobs/notes.js';
import { deletePhoto, setCaption } from '../../services/photos/editPhoto.js';
import { contentKeyOf, currentContentKeys } from '../../services/report/contentKey.js';
import { completeJob, reopenPersonalJob } from '../../services/signOff/completion.js';
import { recordRefusal } from '../../services/signOff/outcomes.js';
import { fetchCompanyJob } from '../../services/sync/crewJobs.js';
import { phonesOf, startCompany } from '../support/crew.js';
import { serveHandsets, syncAll, wholeJob } from '../support/handset.js';
import { GATEWAY_ANSWERS, SERVER_FAULT } from '../support/network.js';
import { drawJpeg } from '../support/pictures.js';
import { aJob, anOutcome, aPhoto, aSeal } from '../support/serverRecords.js';
import { shoot, sign, startJob, startSignedJob } from '../support/worker.js';

const world = serveHandsets();

const bytes = await drawJpeg({ width: 30, height: 40 });

const startPhotographed = async (workspace) => {
  const job = await startJob(workspace, { siteAddress: '1 Old Road' });
  for (const phase of ['before', 'after']) await shoot(workspace, job, phase, { bytes });
  return job;
};

/** Phones A and B of one user, which both know a job with a before and an after photo. */
const shareJob = async (account) => {
  account ??= await world.server.signUp();
  const [a, b] = await phonesOf(account, 2);
  const job = await a.act(startPhotographed);
  await syncAll(a, b);
  return { a, b, job, account };
};

const signAndComplete = async (workspace, job) => {
  await sign(workspace, job);
  await completeJob(workspace, job.id);
};

const failUploads = () => {
  world.network.rule = ({ call }, pass) => (call === 'POST /media' ? SERVER_FAULT : pass());
};

test('A deletes a job offline, and B adds photos, a note and a signature: the job lives, whole', async () => {
  const { a, b, job } = await shareJob();
  a.clockErrorMs = 3_600_000;
  await a.act(deleteJob, job.id);
  for (let shot = 0; shot < 3; shot += 1) await b.act(shoot, job, 'after', { bytes });
  await b.act(addNote, job.id, { text: 'Sample note' });
  await b.act(sign, job);
  await syncAll(a, b, a);
  for (const phone of [a, b]) {
    const { photos, notes, outcome, backBecauseOf } = await wholeJob(phone, job);
    assert.deepEqual([photos.length, notes.length, outcome.type], [5, 1, 'signed']);
    assert.deepEqual(backBecauseOf, ['photos', 'notes', 'outcomes']);
  }
});

test('B completes, and A deletes the only after photo and syncs first: the sealed photo stands', async () => {
  const { a, b, job } = await shareJob();
  await b.act(signAndComplete, job);
  await a.act(deletePhoto, (await a.job(job)).photos[1].id);
  await syncAll(a, b, a);
  for (const phone of [a, b]) {
    const view = await wholeJob(phone, job);
    assert.equal(view.job.status, 'completed');
    assert.deepEqual(
      view.photos.map(({ number }) => number),
      ['B1', 'A1'],
    );
  }
});

test('A signs and completes, and B’s refusal syncs first: the signature leads, the refusal is listed', async () => {
  const { a, b, job } = await shareJob();
  await a.act(signAndComplete, job);
  await b.act(recordRefusal, job.id, { signerName: 'Sample', refusalReason: 'Customer left' });
  await syncAll(b, a, b);
  for (const phone of [a, b]) {
    const { outcome, otherOutcomes } = await wholeJob(phone, job);
    assert.equal(outcome.type, 'signed');
    assert.deepEqual(
      otherOutcomes.map(({ type, isExtra }) => [type, isExtra]),
      [['refused', true]],
    );
  }
});

test('after a reopening, B’s later signature is not called replaced by A’s sealed refusal', async () => {
  const { a, b, job } = await shareJob();
  await a.act(recordRefusal, job.id, { signerName: 'Sample', refusalReason: 'Customer left' });
  await a.act(completeJob, job.id);
  b.clockErrorMs = 60_000;
  await b.act(sign, job);
  await syncAll(a, b, a);
  await a.act(reopenPersonalJob, job.id);
  const areReplaced = async () => (await a.job(job)).otherOutcomes.map((each) => each.isReplaced);
  assert.deepEqual(await areReplaced(), [false]);
  await a.act(sign, job, { replace: true });
  assert.deepEqual(await areReplaced(), [true, true]);
});

test('an extra signature before work does not slip into the seal when the job is completed again', async () => {
  const { a, b, job } = await shareJob();
  await a.act(signAndComplete, job);
  await b.act(sign, job, { stage: 'beforeWork' });
  await syncAll(a, b, a);
  await a.act(reopenPersonalJob, job.id);
  assert.equal((await a.job(job)).acknowledgement, null);
  await a.act(completeJob, job.id);
  assert.equal((await a.job(job)).acknowledgement, null);
});

test('A corrects the address, and a stale B only completes: the correction stands', async () => {
  const { a, b, job } = await shareJob();
  await a.act(updateJob, job.id, { siteAddress: '2 New Road' });
  await b.act(signAndComplete, job);
  await syncAll(a, b, a);
  for (const phone of [a, b]) {
    const { siteAddress, status } = (await wholeJob(phone, job)).job;
    assert.deepEqual([siteAddress, status], ['2 New Road', 'completed']);
  }
});

test('offline, A adds a phone number and B an address: both stand', async () => {
  const { a, b, job } = await shareJob();
  await a.act(updateJob, job.id, { customerPhone: '020 7946 0000' });
  await b.act(updateJob, job.id, { siteAddress: '2 New Road' });
  await syncAll(b, a, b);
  for (const phone of [a, b]) {
    const { customerPhone, siteAddress } = (await wholeJob(phone, job)).job;
    assert.deepEqual([customerPhone, siteAddress], ['020 7946 0000', '2 New Road']);
  }
});

test('each phone adds two photos to 98, and B completes: all 102 reach the server', async () => {
  const { a, b, job } = await shareJob();
  for (let count = 2; count < 98; count += 1) await a.act(shoot, job, 'after', { bytes });
  await syncAll(a, b);
  for (const phone of [a, a, b, b]) await phone.act(shoot, job, 'after', { bytes });
  await b.act(signAndComplete, job);
  await syncAll(b, a, b);
  const { photos, job: listed } = await b.job(job);
  assert.equal(listed.syncState, 'synced');
  assert.equal(photos.filter((photo) => photo.remoteKey).length, 102);
  assert.equal(photos.filter((photo) => photo.isExtra).length, 2);
});

test('A deletes a job whose uploads were failing, and B edits it later: it returns whole', async () => {
  failUploads();
  const { a, b, job } = await shareJob();
  await a.act(deleteJob, job.id);
  await a.sync();
  world.network.mend();
  await a.retry();
  assert.deepEqual(a.files(), []);

  await b.act(updateJob, job.id, { siteAddress: '2 New Road' });
  await syncAll(b, a);
  for (const phone of [a, b]) assert.equal((await wholeJob(phone, job)).photos.length, 2);
});

test('a push changes nothing in a seal, and no job is completed without a before photo', async () => {
  const { a, b, job, account } = await shareJob();
  await a.act(signAndComplete, job);
  await a.sync();
  const sealed = await wholeJob(a, job);
  const completedAt = '2020-01-01T00:00:00.000Z';
  const altered = { ackText: 'Other words', completedAt, updatedAt: new Date().toISOString() };
  const { seal, photos } = sealed;
  const results = await account.push(
    ['jobs', aJob({ id: job.id, status: 'completed', ...altered })],
    ['seals', { ...seal, completedAt, snapshot: { ...seal.snapshot, ackText: 'Other words' } }],
    // A deletion that claims to know of a reopening which never happened.
    ['photos', aPhoto(job, { id: photos[0].id, reopenCountAtDeletion: 1 })],
  );
  assert.deepEqual(results, ['ok', 'notChanged', 'ok']);
  await b.sync();
  const view = await wholeJob(b, job);
  assert.deepEqual(
    [view.job.ackText, view.job.completedAt, view.seal, view.photos.length],
    [sealed.job.ackText, sealed.job.completedAt, seal, 2],
  );

  const other = aJob();
  const [after, outcome] = [aPhoto(other, { phase: 'after' }), anOutcome(other)];
  await account.push(['jobs', other], ['photos', after], ['outcomes', outcome]);
  assert.deepEqual(await account.push(['seals', aSeal(other, [after], outcome)]), [
    'jobIncomplete',
  ]);
});

test('a gateway answers every call for a while: sync recovers by itself, and no photo is marked', async () => {
  const { a, b, job } = await shareJob();
  for (let shot = 0; shot < 20; shot += 1) await a.act(shoot, job, 'after', { bytes });
  await a.act(signAndComplete, job);
  for (const failing of [/./, /push/, /media/]) {
    for (const answer of GATEWAY_ANSWERS) {
      world.network.rule = ({ call }, pass) => (failing.test(call) ? answer : pass());
      const { error, isSignInExpired } = await a.sync();
      assert.deepEqual([error.code, isSignInExpired], ['badAnswer', false]);
      assert.equal((await a.job(job)).job.syncState, 'pending');
    }
  }
  world.network.mend();
  a.clockErrorMs = 60_000;
  await syncAll(a, b);
  const { photos } = await wholeJob(b, job);
  assert.equal(photos.filter((photo) => !photo.isExtra).length, 22);
});

test('crew finish a job offline with corrections, and are removed: the company has it as sealed', async () => {
  const company = await startCompany(world.server);
  const { a, b, job } = await shareJob(company.account);
  await a.act(updateJob, job.id, { siteAddress: '2 New Road' });
  await a.act(setCaption, (await a.job(job)).photos[0].id, { caption: 'Kitchen' });
  await a.act(deletePhoto, (await a.job(job)).photos[1].id);
  await a.act(shoot, job, 'after', { bytes });
  await a.act(signAndComplete, job);
  const printed = await contentKeyOf(await a.job(job));
  await company.remove();
  await syncAll(a, b);
  assert.deepEqual([a.files(), await a.rows('SELECT id FROM jobs')], [[], []]);

  const [admin] = await phonesOf(company.admin, 1);
  await admin.act(fetchCompanyJob, job.id);
  const view = await wholeJob(admin, job);
  assert.deepEqual(
    [view.job.status, view.job.siteAddress, view.photos[0].caption],
    ['completed', '2 New Road', 'Kitchen'],
  );
  assert.ok((await currentContentKeys(view)).includes(printed), 'its report is not out of date');
});

test('a removed member’s deletion of a photo is refused, so its file is handed over', async () => {
  const company = await startCompany(world.server);
  failUploads();
  const { a, job } = await shareJob(company.account);
  await a.act(deletePhoto, (await a.job(job)).photos[0].id);
  await company.remove();
  world.network.mend();
  for (let round = 0; round < 2; round += 1) await a.retry();
  const { photos } = arrangeJob(await company.read(job));
  assert.deepEqual([photos.filter((photo) => photo.remoteKey).length, a.files()], [2, []]);
});

test('a member who is invited back in the middle of the handover keeps the jobs', async () => {
  const company = await startCompany(world.server);
  const { a, job } = await shareJob(company.account);
  await a.act(sign, job);
  await company.remove();
  world.network.once('POST /media', (_, pass) => company.inviteBack().then(pass));
  await syncAll(a, a);
  assert.equal((await wholeJob(a, job)).photos.length, 2);
});

test('the company is deleted while a member does a job offline: it becomes personal, and says so', async () => {
  const company = await startCompany(world.server);
  const { a, b, job: delivered } = await shareJob(company.account);
  const job = await a.act(startSignedJob);
  await a.act(completeJob, job.id);
  await company.dissolve();
  await syncAll(a, b);
  for (const phone of [a, b]) {
    const { orgId, purgedFrom, status } = (await wholeJob(phone, job)).job;
    assert.deepEqual([orgId, purgedFrom, status], [null, 'company', 'completed']);
    await assert.rejects(phone.job(delivered), { code: 'jobNotFound' });
  }
});

test('a job that B keeps from a deleted company gets the photos that only A has', async () => {
  const company = await startCompany(world.server);
  const { a, b, job } = await shareJob(company.account);
  await b.act(sign, job);
  await company.dissolve();
  await syncAll(b, a, b);
  assert.equal((await wholeJob(b, job)).photos.length, 2);
});

test('A, which hears first that the company is gone, keeps a job that awaits B’s signature', async () => {
  const company = await startCompany(world.server);
  const { a, b, job } = await shareJob(company.account);
  await b.act(signAndComplete, job);
  failUploads();
  await syncAll(b, a);
  world.network.mend();
  await company.dissolve();
  await syncAll(a, b, a);
  for (const phone of [a, b]) assert.equal((await wholeJob(phone, job)).photos.length, 2);
});

test('crew delete a completed company job: it is under Deleted for 30 days, and can be restored', async () => {
  const { admin, account } = await startCompany(world.server);
  const { a, job } = await shareJob(account);
  await a.act(signAndComplete, job);
  const printed = await contentKeyOf(await a.job(job));
  const deleteAndList = async () => {
    await a.act(deleteJob, job.id);
    await a.sync();
    await world.server.keepHouse();
    return (await admin.ok('GET', '/org/jobs?status=deleted')).jobs.map(({ id }) => id);
  };
  assert.deepEqual(await deleteAndList(), [job.id]);
  await admin.ok('POST', `/org/jobs/${job.id}/restore`);
  await a.sync();
  const restored = await wholeJob(a, job);
  assert.deepEqual([restored.job.status, await contentKeyOf(restored)], ['completed', printed]);

  assert.deepEqual(await deleteAndList(), [job.id]);
  await world.server.purgeDeleted();
  assert.equal((await admin.call('POST', `/org/jobs/${job.id}/restore`)).status, 404);
});

test('an admin reopens a former member’s job: it is refused, with the reason', async () => {
  const company = await startCompany(world.server);
  const { a, job } = await shareJob(company.account);
  await a.act(signAndComplete, job);
  await a.sync();
  await company.remove();
  assert.match((await company.reopen(job)).body.message, /worker has left the company/);
  assert.equal((await company.read(job)).job.status, 'completed');
});
