import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { PASSWORD, startTestServer } from '../support/server.js';
import { allRows, assertRefused, serverForFile } from '../support/serverChecks.js';
import { apiClient } from '../support/serverClient.js';

const server = serverForFile();
const ask = (email) => server.nobody.call('POST', '/auth/magic-link', { email });
const redeem = (email, code) =>
  server.nobody.call('POST', '/auth/magic-link/redeem', { email, code });
const mailedTo = async ({ email }) => {
  await ask(email);
  return server.magicLinkFor(email);
};

test('a code is stored hashed, taken as typed, and works once for its own address', async () => {
  const [user, other] = await Promise.all([server.signUp(), server.signUp()]);
  const { code } = await mailedTo(user);
  assert.ok(!(await allRows(server)).includes(code.replace('-', '')));
  assertRefused(await redeem(other.email, code), 401, 'linkInvalid');
  const typed = ` ${code.toLowerCase().replace('-', ' ')}`;
  const both = await Promise.all([redeem(user.email, typed), redeem(user.email, typed)]);
  assert.deepEqual(both.map(({ body }) => body.user?.id === user.id).sort(), [false, true]);
});

test('the first use clears the password and other sign-ins; later uses do not', async () => {
  const user = await server.signUp();
  const lastMail = () => server.printed.findLast((text) => text.includes('Mail to'));
  const { code } = await mailedTo(user);
  assert.match(lastMail(), /clears your password and signs your other phones out/);
  // Being signed in to another account keeps nothing.
  const stranger = await server.signUp();
  const first = await stranger.ok('POST', '/auth/magic-link/redeem', { email: user.email, code });
  assert.equal(first.user.hasPassword, false);
  assertRefused(await user.call('GET', '/me'), 401, 'signedOut');
  const signIn = () =>
    server.nobody.call('POST', '/auth/signin', { email: user.email, password: PASSWORD });
  assertRefused(await signIn(), 401, 'wrongCredentials');

  const owner = apiClient(server.url, first.accessToken);
  await owner.ok('PUT', '/me/password', { password: PASSWORD });
  const second = (await redeem(user.email, (await mailedTo(user)).code)).body;
  assert.doesNotMatch(lastMail(), /clears your password/);
  assert.equal((await owner.call('GET', '/me')).status, 200);
  assert.equal((await signIn()).status, 200);
  // A forgotten password is replaced this way.
  await apiClient(server.url, second.accessToken).ok('PUT', '/me/password', {
    password: 'new sample',
  });
});

test('a code expires', async () => {
  const user = await server.signUp();
  const { code } = await mailedTo(user);
  await server.db.system.run(
    "UPDATE magic_links SET expires_at = expires_at - interval '901 seconds'",
  );
  assertRefused(await redeem(user.email, code), 401, 'linkInvalid');
});

test('an unknown address gets the same answer, no mail and no account', async () => {
  assert.deepEqual((await ask('unknown@example.com')).body, {});
  assert.equal(server.magicLinkFor('unknown@example.com'), null);
  assert.ok(!(await allRows(server)).includes('unknown@example.com'));
});

test('opening the link leads to the app and redeems nothing', async () => {
  const user = await server.signUp();
  const { code, link } = await mailedTo(user);
  const page = await (await fetch(link)).text();
  const appLink = new URL(/href="(jobphotoevidence:[^"]+)"/.exec(page)[1].replace('&amp;', '&'));
  assert.equal(appLink.searchParams.get('email'), user.email);
  assert.ok(page.includes(code));
  assert.equal((await redeem(user.email, appLink.searchParams.get('code'))).status, 200);
});

test('a link that ends in a full stop works, and one that is cut short says what to do', async () => {
  const { code, link } = await mailedTo(await server.signUp());
  assert.ok((await (await fetch(`${link}.`)).text()).includes(code));
  const cuts = ['-link?', '?', '40example', '&'].map((mark) => link.slice(0, link.indexOf(mark)));
  for (const broken of [...cuts, link.slice(0, -2), link.replace('email=', 'email=<i>')]) {
    const response = await fetch(broken);
    const page = await response.text();
    assert.match(response.headers.get('content-type'), /html/);
    assert.match(page, /not whole[^]*I have a code/);
    assert.doesNotMatch(page, /<i>/);
  }
});

test('asking and guessing are both limited', async () => {
  const user = await server.signUp();
  for (let sent = 0; sent < 5; sent += 1) assert.equal((await ask(user.email)).status, 200);
  assertRefused(await ask(user.email), 429, 'tooManyAttempts');
  for (let tried = 0; tried < 10; tried += 1) await redeem(user.email, '0000-0000');
  const { code } = server.magicLinkFor(user.email);
  assertRefused(await redeem(user.email, code), 429, 'tooManyAttempts');
});

test('mail goes through SMTP_URL, and a failure is reported without logging the address', async (t) => {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, session, done) =>
      done(null, { user: `${username} ${password}` }),
    onRcptTo: ({ address }, session, done) =>
      done(address.startsWith('full') ? new Error(`${address} is full`) : null),
    onData: async (stream, { user }, done) => {
      inbox.push({ login: user, ...(await simpleParser(stream)) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const mailing = await startTestServer({
    env: {
      SMTP_URL: `smtp://sender:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'jobs@example.com',
      PUBLIC_URL: 'https://jobs.example.com',
      LOG_LEVEL: 'info',
    },
  });
  t.after(mailing.close);

  const { email } = await mailing.signUp();
  await mailing.nobody.ok('POST', '/auth/magic-link', { email });
  const [{ login, from, to, text }] = inbox;
  assert.deepEqual([login, from.text, to.text], ['sender p@ss', 'jobs@example.com', email]);
  const link = new URL(/https:\S+/.exec(text)[0]);
  assert.equal(link.origin, 'https://jobs.example.com');
  await mailing.nobody.ok('POST', '/auth/magic-link/redeem', Object.fromEntries(link.searchParams));

  const full = await mailing.signUp('Full Mailbox');
  const refused = await mailing.nobody.call('POST', '/auth/magic-link', { email: full.email });
  assertRefused(refused, 503, 'mailUnavailable');
  assert.match(mailing.printed.join(), /EENVELOPE/);
  assert.doesNotMatch(mailing.printed.join(), /@example\.com/);
});
