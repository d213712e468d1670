import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callerFor, register, signIn, signInNewWorker } from '../support/account.js';
import {
  createJob,
  download,
  generateReport,
  photographJob,
  signJob,
  takePhotos,
} from '../support/browserJob.js';
import { serveNewPhones } from '../support/servedPhones.js';

const { world, openPhone } = serveNewPhones();

const photosOnServer = async (caller) =>
  (await caller.pull()).changes
    .filter(({ table }) => table === 'photos')
    .map(({ record }) => record);

test('acceptance 5: a job made in airplane mode is pending, then synced with its photo', async (context) => {
  const phone = await openPhone(context);
  const caller = await signInNewWorker(phone, world.server);
  await phone.context.setOffline(true);
  await createJob(phone);
  await photographJob(phone, { before: 1, after: 0 });
  await phone.tap('Back');
  await phone.see('B1/A0');
  await phone.see('Waiting to sync');
  assert.deepEqual(await photosOnServer(caller), []);

  await phone.context.setOffline(false);
  await phone.see('Synced');
  const [{ remoteKey, byteSize }] = await photosOnServer(caller);
  assert.equal((await caller.ok('GET', `/media/${remoteKey}`)).length, byteSize);
});

test('a new phone gets the job, and builds a report from its files', async (context) => {
  const [first, second] = await Promise.all([openPhone(context), openPhone(context)]);
  const { email } = await signInNewWorker(first, world.server);
  await createJob(first);
  await photographJob(first);
  await signJob(first);
  await first.button('Complete job').waitFor();
  await first.tap('Back');
  await first.see('B1/A1');
  await first.see('Synced');

  await signIn(second, email);
  await second.tap(second.text('Sample Customer'));
  await generateReport(second);
  assert.equal((await download(second)).bytes.toString('latin1').match(/DCTDecode/g).length, 2);
});

test('an expired sign-in leaves the camera alone, and its photos upload after the next', async (context) => {
  const phone = await openPhone(context);
  const { id, email } = await signInNewWorker(phone, world.server);
  await createJob(phone);
  await phone.tap('Add before');
  await world.server.expireTokens(id, 'refresh');
  await Promise.all([phone.page.waitForResponse('**/auth/refresh'), takePhotos(phone, 1)]);
  await takePhotos(phone, 1);
  await phone.tap('Done');
  await phone.tap('Back');

  await phone.tap('Keep working offline');
  await phone.see('B2/A0');
  await phone.tap('Sign in');
  await signIn(phone, email);
  await phone.see('Synced');
  const photos = await photosOnServer(await callerFor(world.server, email));
  assert.equal(photos.filter((photo) => photo.remoteKey).length, 2);
});

test('a removed member’s browser hands its job over and keeps no file of it', async (context) => {
  const admin = await world.server.signUp();
  const org = await admin.ok('POST', '/orgs', { name: 'Sample Company' });
  const invite = await admin.ok('POST', `/orgs/${org.id}/invites`, {});
  const phone = await openPhone(context);
  await register(phone);
  await phone.tap('Join company');
  await phone.field('Invite code').fill(invite.inviteCode);
  await phone.tap('Join company');
  await phone.see('No jobs yet');

  await phone.context.setOffline(true);
  await createJob(phone);
  await photographJob(phone, { before: 1, after: 0 });
  await phone.tap('Back');
  await admin.ok('DELETE', `/orgs/${org.id}/members/${invite.id}`);
  await Promise.all([phone.page.waitForResponse('**/media'), phone.context.setOffline(false)]);
  await phone.see('No jobs yet');

  const [{ id, ownerId }] = (await admin.ok('GET', '/org/jobs')).jobs;
  assert.ok((await admin.ok('GET', `/org/jobs/${id}`)).photos[0].remoteKey);
  const hasFolder = await phone.page.evaluate(
    async (path) => {
      const isThere = async () => {
        let folder = await navigator.storage.getDirectory();
        for (const name of path) folder = await folder?.getDirectoryHandle(name).catch(() => null);
        return Boolean(folder);
      };
      const deadline = performance.now() + 30_000;
      while ((await isThere()) && performance.now() < deadline)
        await new Promise(requestAnimationFrame);
      return isThere();
    },
    ['documents', 'users', ownerId, 'jobs', id],
  );
  assert.equal(hasFolder, false);
});
