import assert from 'node:assert/strict';
import { test } from 'node:test';
import { register, startCompany } from '../support/account.js';
import { createJob, doWholeJob, download, generateReport } from '../support/browserJob.js';
import { readPdf } from '../support/pdf.js';
import { serveNewPhones } from '../support/servedPhones.js';

const { openPhone } = serveNewPhones();

const card = (phone, customerName) => phone.page.getByRole('button', { name: customerName });

const syncNow = async (phone) => {
  await phone.tap(phone.tab('Settings'));
  await phone.tap('Sync now');
  await phone.see('Everything is synced');
  await phone.tap(phone.tab('Jobs'));
};

test('acceptance 10: an admin sees crew jobs read-only, and crew do not see the admin’s', async (t) => {
  const [admin, crew] = [await openPhone(t), await openPhone(t)];
  await startCompany(admin);
  await createJob(admin, 'Admin’s Customer');
  await admin.see('Synced');
  await admin.tap('Back');
  await admin.tap(admin.tab('Company'));
  await admin.tap('Crew');
  await admin.tap('Invite');
  const code = await admin.text(/^\w{4}-\w{4}$/).innerText();

  const { name } = await register(crew);
  await crew.tap('Join company');
  await crew.field('Invite code').fill(` ${code.toLowerCase().replace('-', ' - ')} `);
  await crew.tap('Join company');
  await createJob(crew, 'Crew’s Customer');
  await doWholeJob(crew);
  await generateReport(crew);
  await crew.tap('Back');
  await crew.button('Saved reports').waitFor();
  await crew.see('Synced');
  await crew.tap('Back');
  await syncNow(crew);
  await card(crew, 'Crew’s Customer').waitFor();
  assert.deepEqual(
    [await card(crew, 'Admin’s Customer').count(), await crew.tab('Company').count()],
    [0, 0],
  );

  await admin.tap('Evidence');
  await admin.tap(card(admin, 'Crew’s Customer'));
  await admin.see(`${name}’s job · read-only`);
  await admin
    .button(/^Photo A1/)
    .locator('img')
    .waitFor();
  assert.equal(await admin.button(/Edit|Add|Delete|Generate|All actions/).count(), 0);

  await t.test('the admin downloads its report, under the company’s name', async () => {
    await admin.tap('Saved reports');
    const { pages } = await readPdf((await download(admin)).bytes);
    assert.match(pages[0].text, /Sample Company.*Crew’s Customer/);
    await admin.tap('Back');
  });

  await t.test('the admin reopens it, and the worker sees why', async () => {
    await admin.tap('Reopen job');
    await admin.field('Reason (optional)').fill('Wrong room');
    await admin.tap('Reopen');
    await admin.see(/\d: Reopened by a company admin. Reason: Wrong room$/);
    await admin.tap('Back');
    await syncNow(crew);
    await card(crew, /Open.*Crew’s Customer/).waitFor();
  });

  await t.test('the worker deletes it, and the admin restores it', async () => {
    await crew.tap(card(crew, 'Crew’s Customer'));
    await crew.tap('All actions');
    await crew.tap(crew.page.getByRole('dialog').getByText('Delete job'));
    await crew.see(/The company keeps it under Deleted for 30 days/);
    await crew.tap('Delete');
    await syncNow(crew);
    await admin.tap('Crew');
    await admin.tap('Evidence');
    await admin.see('1 deleted job can still be restored.');
    await admin.tap('Show deleted');
    await admin.tap('Restore');
    await admin.see('No deleted jobs');
    await admin.tap('Evidence');
    await syncNow(crew);
    await crew.tap(card(crew, 'Crew’s Customer'));
    await crew.see('This job was deleted, and a company admin restored it.');
    await crew.tap('Back');
  });

  await t.test('the admin filters by member and exports', async () => {
    await admin.tap('Crew member: All crew');
    await admin.tap(admin.page.getByRole('dialog').getByText(name));
    await card(admin, 'Admin’s Customer').waitFor({ state: 'detached' });
    const zip = await download(admin, 'Export');
    assert.match(zip.bytes.toString('latin1'), /^PK[^]*jobs\.csv/);
    assert.match(zip.bytes.toString('latin1'), /\.pdf/);
  });

  await t.test('the admin’s search finds both jobs once, and offline only their own', async () => {
    await admin.tap(admin.tab('Search'));
    await admin.field('Search').fill("'s customer");
    await card(admin, 'Crew’s Customer').waitFor();
    assert.equal(await card(admin, 'Customer').count(), 2);
    const place = await card(admin, 'Crew’s Customer').boundingBox();
    await admin.page.route('**/org/jobs/*', (route) => route.abort(), { times: 1 });
    await admin.tap(card(admin, 'Crew’s Customer'));
    await admin.see(/^This is the job as it was on .*\d.* could not be reached/);
    await admin.tap('Refresh');
    await admin.button('Refresh').waitFor({ state: 'detached' });
    await admin.tap('Back');
    await card(admin, 'Crew’s Customer').waitFor();
    assert.deepEqual(await card(admin, 'Crew’s Customer').boundingBox(), place);

    await admin.context.setOffline(true);
    await admin.field('Search').fill('customer');
    await admin.see(/Only the jobs on this phone were searched/);
    assert.equal(await card(admin, 'Customer').count(), 1);
    await admin.context.setOffline(false);
  });

  await t.test('a removed member’s job leaves their phone and stays with the company', async () => {
    await admin.tap(admin.tab('Company'));
    await admin.tap('Crew');
    await admin.tap('Remove');
    await admin.tap(admin.page.getByRole('dialog').getByRole('button', { name: 'Remove' }));
    await admin.see('Removed');
    await syncNow(crew);
    await crew.see('No jobs yet');
    await crew.see(/^You were removed from Sample Company/);
    await crew.tap('OK');
    await admin.tap('Evidence');
    await card(admin, 'Crew’s Customer').waitFor();
  });
});
