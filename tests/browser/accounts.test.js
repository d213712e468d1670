import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCode } from '../../rules/accounts.js';
import { callerFor, register, signIn, signInNewWorker } from '../support/account.js';
import { serveNewPhones } from '../support/servedPhones.js';

const { world, openPhone } = serveNewPhones();

test('acceptance 1: a new user who works alone sees "No jobs yet" and New job', async (context) => {
  const phone = await openPhone(context);
  await phone.tap('Sign up');
  await phone.field('Email').fill(" Pat.O'Neil+van@Example.COM ");
  await phone.field('Password').fill('sample password');
  await phone.tap('Sign up');
  await phone.button('Working alone').waitFor();
  // Onboarding outlasts a kill, and does not come back once it is done.
  await phone.page.reload();
  await phone.tap('Working alone');
  await phone.see('No jobs yet');
  await phone.page.reload();
  await phone.see('No jobs yet');
  assert.equal(await phone.button('New job').count(), 1);
});

test('a refused sign-in or sign-up says why, and keeps what was typed', async (context) => {
  const { email } = await world.server.signUp();
  const phone = await openPhone(context);
  await phone.tap('Sign in');
  await phone.see('Enter your email address.');
  await phone.field('Email').fill(email.toUpperCase());
  await phone.field('Password').fill('not the password');
  await phone.tap('Sign in');
  await phone.see('The email address or password is wrong.');

  await phone.tap('Sign up');
  await phone.field('Your name').waitFor();
  await phone.field('Password').fill('short');
  await phone.tap('Sign up');
  await phone.see('Use at least 8 characters.');
  await phone.field('Password').fill('long enough');
  await phone.tap('Sign up');
  await phone.see('This email address already has an account. Sign in instead.');

  await phone.tap('Sign in');
  await phone.button('Email me a sign-in link').waitFor();
  await phone.context.setOffline(true);
  await phone.tap('Sign in');
  await phone.see('The server could not be reached. Check your connection, then try again.');
  assert.equal(await phone.field('Password').inputValue(), 'not the password');
  await phone.context.setOffline(false);
  await signIn(phone, email.toUpperCase());
});

test('a mailed code or link signs in, and Jobs offers a new password', async (context) => {
  const { email } = await world.server.signUp();
  const phone = await openPhone(context);
  await phone.field('Email').fill(email);
  await phone.see('Forgot password?');
  await phone.tap('Email me a sign-in link');
  await phone.tap('Send link');
  await phone.see(/first code or link clears its password/);
  await phone.page.reload();
  await phone.field('Email').fill(email);
  await phone.tap('Email me a sign-in link');
  await phone.tap('I have a code');
  await phone.field('Code').fill('AAAA-AAAA');
  await phone.tap('Sign in');
  await phone.see('This code is wrong, used or over 15 minutes old. Ask for a new one.');

  await phone.page.goto(world.server.magicLinkFor(email).link);
  await phone.tap(phone.page.getByRole('link', { name: 'Continue in this browser' }));
  assert.equal(await phone.field('Email').inputValue(), email);
  await phone.field('Code').waitFor();
  assert.equal(phone.page.url(), `${world.server.url}/`);
  const historyLength = await phone.page.evaluate(() => history.length);
  await phone.tap('Sign in');

  const savePassword = async (password) => {
    await phone.field('New password').fill(password);
    await phone.tap('Save');
  };
  await phone.tap('Set password');
  await savePassword('one sample');
  await phone.tap('OK');

  // Over an hour after the link, whoever has forgotten the password asks for another.
  await world.server.db.system.run(
    "UPDATE sessions SET created_at = now() - interval '61 minutes' WHERE by_link",
  );
  await phone.tap(phone.tab('Settings'));
  await phone.tap('Change password');
  await savePassword('another sample');
  await phone.see('The current password is wrong.');
  await phone.tap('Email me a sign-in link');
  await phone.tap('Send link');
  await phone.field('Code').waitFor();
  await phone.field('Code').fill(world.server.magicLinkFor(email).code);
  await phone.tap('Sign in');
  await phone.tap('Set password');
  await savePassword('another sample');
  await phone.tap('OK');
  await world.server.nobody.ok('POST', '/auth/signin', { email, password: 'another sample' });
  await phone.tap('New job');
  await phone.field('Customer name').waitFor();
  assert.equal(await phone.page.evaluate(() => history.length), historyLength);

  // Someone who is signed in is not asked again, and the address keeps no code then either.
  await phone.page.goto(`${world.server.url}/?email=a%40example.com&code=AAAAAAAA`);
  await phone.see('No jobs yet');
  assert.equal(phone.page.url(), `${world.server.url}/`);

  // Their own link still opens, and does not threaten their password.
  await phone.page.goto(`${world.server.url}/?${new URLSearchParams({ email, code: 'AAAAAAAA' })}`);
  await phone.field('Code').waitFor();
  assert.equal(await phone.text(/clears its password/).count(), 0);
});

test('one user creates a company, and another joins it with a code', async (context) => {
  const [owner, crew] = await Promise.all([openPhone(context), openPhone(context)]);
  const [{ email }] = await Promise.all([register(owner), register(crew)]);
  await owner.tap('Create company');
  await owner.field('Company name').fill('Sample Company');
  await owner.tap('Create company');
  await owner.see('No jobs yet');

  const admin = await callerFor(world.server, email);
  const { orgId } = (await admin.ok('GET', '/me')).membership;
  const { inviteCode } = await admin.ok('POST', `/orgs/${orgId}/invites`, {});
  await crew.tap('Join company');
  await crew.field('Invite code').fill('AAAA-AAAA');
  await crew.tap('Join company');
  await crew.see('No invitation has this code. Check it and try again.');
  await crew.field('Invite code').fill(formatCode(inviteCode).toLowerCase());
  await crew.tap('Join company');
  await crew.see('No jobs yet');

  const { members } = await admin.ok('GET', `/orgs/${orgId}/members`);
  assert.deepEqual(
    members.map(({ status }) => status),
    ['active', 'active'],
  );
});

test('a second tab says so, and opens once the first has closed', async (context) => {
  const phone = await openPhone(context);
  await signInNewWorker(phone, world.server);
  const second = await phone.context.newPage();
  await second.goto(world.server.url);
  await second.getByText('The app is open in another tab.').waitFor();
  await phone.page.close();
  await second.evaluate(() => navigator.locks.request('job-photo-evidence', () => {}));
  await second.getByRole('button', { name: 'Retry' }).tap();
  await second.getByText('No jobs yet').waitFor();
});

test('one browser holds more accounts than expo-sqlite makes room for', async (context) => {
  const phone = await openPhone(context);
  for (let account = 0; account < 6; account += 1) {
    await phone.page.evaluate(() => localStorage.clear());
    await phone.page.reload();
    await register(phone);
  }
  await phone.tap('Working alone');
  await phone.see('No jobs yet');
});
