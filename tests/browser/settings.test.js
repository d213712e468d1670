import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInNewWorker, startCompany, submitCredentials } from '../support/account.js';
import { createJob, generateAndRead, photographJob, saveText } from '../support/browserJob.js';
import { isNear } from '../support/pdf.js';
import { drawPicture } from '../support/pictures.js';
import { serveNewPhones } from '../support/servedPhones.js';

const { world, openPhone, openSignedInPhone } = serveNewPhones();

const WORD_FIELD = 'Type DELETE to confirm';

const userFolders = (phone) =>
  phone.page.evaluate(async () => {
    const documents = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('documents');
    return Array.fromAsync((await documents.getDirectoryHandle('users')).keys());
  });

test('acceptance 11: a worker with several jobs', async (t) => {
  const phone = await openSignedInPhone(t);

  await t.test(
    'acceptance 11: a search for part of a name lists only the matching job',
    async () => {
      for (const name of ['Élodie Sample', 'Pat O’Neil Sample', 'Sam Sample']) {
        await createJob(phone, name);
        await phone.tap('Back');
      }
      await phone.tap(phone.tab('Search'));
      const results = phone.page.getByRole('button', { name: /Sample/ });
      await results.nth(2).waitFor();
      await phone.field('Search').fill('LODI');
      await results.nth(1).waitFor({ state: 'hidden' });
      assert.equal(await results.count(), 1);
      assert.match(await results.innerText(), /Élodie Sample/);
    },
  );

  await t.test('the business name, logo and default acknowledgement reach the report', async () => {
    await phone.tap(phone.tab('Settings'));
    for (const [row, text] of [
      [/^Business name/, 'Sample & Sons'],
      [/^Default acknowledgement/, 'Goods received in good order.'],
    ]) {
      await phone.tap(phone.button(row));
      await saveText(phone, text);
    }
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      phone.tap(phone.button(/^Logo/)),
    ]);
    const buffer = await drawPicture({ width: 900, height: 300, colour: '#cc2200' })
      .png()
      .toBuffer();
    await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
    await phone.button(/^Logo/).locator('img').waitFor();

    await phone.tap(phone.tab('Jobs'));
    await createJob(phone);
    const [page] = (await generateAndRead(phone)).pages;
    assert.match(page.text, /Sample & Sons.*Goods received in good order\./);
    assert.ok(isNear(page.pictures[0].colour, [0xcc, 0x22, 0]));
  });
});

test('acceptance 12: Delete my data signs out, and signing in again fails', async (t) => {
  const phone = await openPhone(t);
  const { email } = await signInNewWorker(phone, world.server);
  await createJob(phone);
  await photographJob(phone);
  await phone.see('Synced');
  await phone.tap('Back');
  await phone.tap(phone.tab('Settings'));
  await phone.tap('Delete my data');
  await phone.tap('Delete my data');
  await phone.see('Type the word DELETE.');

  await phone.field(WORD_FIELD).fill('DELETE');
  await phone.context.setOffline(true);
  await phone.tap('Delete my data');
  await phone.see('Deleting your data needs a connection. This phone has not been erased.');
  assert.equal((await userFolders(phone)).length, 1);

  await phone.context.setOffline(false);
  await phone.tap('Delete my data');
  await submitCredentials(phone, email, 'Sign in');
  assert.match(await phone.page.getByRole('alert').innerText(), /address or password is wrong/);
  assert.deepEqual(await userFolders(phone), []);
});

test('an owner deletes the company before their own data', async (t) => {
  const phone = await openPhone(t);
  await startCompany(phone);
  await phone.tap(phone.tab('Settings'));
  await phone.tap('Delete my data');
  await phone.see('You own Sample Company');
  assert.equal(await phone.button('Delete my data').count(), 0);
  await phone.tap('Delete company');
  const dialog = phone.page.getByRole('dialog');
  await dialog.getByRole('textbox').fill('delete ');
  await phone.tap(dialog.getByRole('button', { name: 'Delete company' }));
  await dialog.waitFor({ state: 'detached' });
  await phone.field(WORD_FIELD).fill('DELETE');
  await phone.tap('Delete my data');
  await phone.button('Sign up').waitFor();
});
