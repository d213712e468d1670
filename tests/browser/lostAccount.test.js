import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callerFor, signIn, signInNewWorker, submitCredentials } from '../support/account.js';
import { createJob, photographJob } from '../support/browserJob.js';
import { serveNewPhones } from '../support/servedPhones.js';

const { world, openPhone } = serveNewPhones();

test('a phone outlives an account that the server has lost, and erases one that was deleted', async (context) => {
  const phone = await openPhone(context);
  const { id, email } = await signInNewWorker(phone, world.server);
  await createJob(phone);
  await photographJob(phone, { before: 1, after: 0 });
  await phone.see('Synced');
  await world.server.db.system.run('DELETE FROM jobs WHERE owner_id = $1', id);
  await world.server.db.system.run('DELETE FROM users WHERE id = $1', id);

  await phone.page.reload();
  await phone.see(/^The server does not know the account .* you can move them there\.$/);
  await phone.tap('Keep working offline');
  await phone.see('B1/A0');
  await phone.see('Waiting to sync');
  await phone.tap('Move or erase');
  await phone.tap(phone.text('Move to a new sign-in'));
  await phone.tap('Sign up');
  await phone.field('Your name').waitFor();
  await submitCredentials(phone, `new.${email}`, 'Sign up');
  await phone.tap('Working alone');
  await phone.see(/^This phone holds 1 job of an earlier account/);
  await phone.tap('Move or erase');
  await phone.tap(phone.text(`Move to new.${email}`));
  await phone.see('Synced');
  const caller = await callerFor(world.server, `new.${email}`);
  const photo = (await caller.pull()).changes.find(({ table }) => table === 'photos').record;
  assert.equal((await caller.ok('GET', `/media/${photo.remoteKey}`)).length, photo.byteSize);

  await caller.ok('DELETE', '/me');
  await phone.page.reload();
  await phone.see(/was deleted, and its data has been erased from this phone\.$/);

  await context.test('a first sync says that it is running, or that it failed', async () => {
    let cutOff;
    const isCutOff = new Promise((resolve) => (cutOff = resolve));
    await phone.page.route('**/sync/pull*', (route) => isCutOff.then(() => route.abort()));
    const said = await phone.page.evaluateHandle(() => {
      const seen = { noJobs: false };
      const look = () => (seen.noJobs ||= document.body.textContent.includes('No jobs yet'));
      new MutationObserver(look).observe(document, {
        subtree: true,
        childList: true,
        characterData: true,
      });
      return seen;
    });
    await signIn(phone, (await world.server.signUp()).email);
    await phone.see('Fetching your jobs');
    cutOff();
    await phone.see('Your jobs could not be fetched');
    assert.deepEqual(await said.jsonValue(), { noJobs: false });
    await phone.page.unrouteAll();
    // On a slow machine the app's own next try comes first.
    await phone.tap(phone.button('Retry').or(phone.text('No jobs yet')));
    await phone.see('No jobs yet');
  });
});
