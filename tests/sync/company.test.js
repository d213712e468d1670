import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCompany, joinCompany } from '../../services/account/workMode.js';
import { invite } from '../../services/company/crew.js';
import { transferCompany } from '../../services/company/ownership.js';
import { addNote } from '../../services/jobs/notes.js';
import { setBusinessName, setLogo } from '../../services/letterhead/business.js';
import { deleteAccount } from '../../services/session/deletion.js';
import { eraseSession } from '../../services/session/session.js';
import { fetchCompanyJob } from '../../services/sync/crewJobs.js';
import { downloadJobFiles } from '../../services/sync/downloads.js';
import { newWorker, serveHandsets } from '../support/handset.js';
import { drawJpeg, putInCameraCache } from '../support/pictures.js';
import { filesOnPhone, startJob, startSignedJob } from '../support/worker.js';

serveHandsets();

const hire = async (crew) => {
  const admin = await newWorker();
  await admin.act(createCompany, { name: 'Sample Company' });
  await crew.act(joinCompany, await admin.act(invite));
  return admin;
};

test('an admin’s copy of a crew job cannot be changed, is not listed, and goes at a launch or sign-out', async () => {
  const crew = await newWorker();
  const admin = await hire(crew);
  const job = await crew.act(startSignedJob);
  await crew.sync();

  await admin.act(fetchCompanyJob, job.id);
  await admin.act(downloadJobFiles, job.id);
  assert.equal(admin.files().length, 7);
  assert.deepEqual(await admin.jobs(), []);
  await assert.rejects(admin.act(addNote, job.id, { text: 'Mine' }), { code: 'jobReadOnly' });

  await admin.relaunch();
  assert.deepEqual([admin.files(), await admin.rows('SELECT * FROM jobs')], [[], []]);

  await admin.act(fetchCompanyJob, job.id);
  await admin.act(downloadJobFiles, job.id);
  assert.equal((await admin.act(startJob)).reference, job.reference);
  await admin.signOut();
  assert.deepEqual(admin.files(), []);
});

test('company jobs carry the company’s name and logo, and personal ones the worker’s own', async () => {
  const crew = await newWorker();
  await crew.act(setBusinessName, { name: 'Own Business' });
  const personal = await crew.act(startJob);
  const admin = await hire(crew);
  await admin.act(async (workspace) => setLogo(workspace, putInCameraCache(await drawJpeg())));
  const forCompany = await crew.act(startJob);
  await crew.sync();

  const headOf = async (job) => {
    const { businessName, logoUri } = (await crew.job(job)).letterhead;
    return [businessName, Boolean(logoUri)];
  };
  assert.deepEqual(await headOf(personal), ['Own Business', false]);
  assert.deepEqual(await headOf(forCompany), ['Sample Company', true]);
});

test('an owner hands the company over, and then nothing of theirs stays on the phone', async () => {
  const heir = await newWorker();
  const owner = await hire(heir);
  await owner.act(startSignedJob);
  await owner.sync();
  await assert.rejects(owner.act(deleteAccount, { word: 'DELETE' }), { code: 'ownsCompany' });

  await owner.act(transferCompany, heir.workspace.userId);
  await owner.act(deleteAccount, { word: 'DELETE' });
  await owner.act(eraseSession);
  owner.workspace = null;
  assert.deepEqual(await owner.act(filesOnPhone), []);
  await assert.rejects(owner.signIn(owner.email), { code: 'wrongCredentials' });
});
