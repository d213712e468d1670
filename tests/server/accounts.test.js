import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../support/server.js';
import { allRows, assertRefused, serverForFile } from '../support/serverChecks.js';
import { apiClient } from '../support/serverClient.js';

const server = serverForFile();
const post = (path, body) => server.nobody.call('POST', path, body);
const signIn = (email, password = PASSWORD) => post('/auth/signin', { email, password });
const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });
const readMe = ({ accessToken }) => apiClient(server.url, accessToken).call('GET', '/me');

test('an address is trimmed, and its case makes no difference', async () => {
  const account = { email: " Pat.O'Neil+van@Example.COM ", password: PASSWORD };
  const { user } = (await post('/auth/signup', account)).body;
  assert.deepEqual([user.email, user.displayName], ["pat.o'neil+van@example.com", null]);
  assert.equal((await signIn("PAT.O'NEIL+VAN@example.com")).body.user.id, user.id);
  assertRefused(await post('/auth/signup', { ...account, email: user.email }), 409, 'emailTaken');
});

test('a bad sign-up names each field', async () => {
  const answer = await post('/auth/signup', { email: 'nobody', password: 'short' });
  assertRefused(answer, 400, 'invalid');
  const { email, password } = answer.body.details.fields;
  assert.deepEqual([email.code, password.code], ['badEmail', 'passwordTooShort']);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const user = await server.signUp();
  assertRefused(await signIn(user.email, `${PASSWORD} `), 401, 'wrongCredentials');
  assertRefused(await signIn('unknown@example.com'), 401, 'wrongCredentials');
});

test('the database holds no password or token', async () => {
  const user = await server.signUp('Hashed');
  const rows = await allRows(server);
  assert.match(rows, /scrypt\$/);
  for (const secret of [PASSWORD, user.accessToken, user.refreshToken])
    assert.ok(!rows.includes(secret));
});

test('a refresh token holds until its successor is used', async () => {
  const user = await server.signUp();
  await server.expireTokens(user.id);
  assertRefused(await readMe(user), 401, 'signedOut');
  const lost = (await refresh(user.refreshToken)).body;
  const received = (await refresh(user.refreshToken)).body;
  assert.equal((await readMe(received)).body.user.id, user.id);

  assert.equal((await refresh(received.refreshToken)).status, 200);
  assertRefused(await refresh(user.refreshToken), 401, 'signedOut');
  assertRefused(await refresh(lost.refreshToken), 401, 'signedOut');
  await server.expireTokens(user.id, 'refresh');
  assertRefused(await refresh(received.refreshToken), 401, 'signedOut');
});

test('neither kind of token does the other’s job', async () => {
  const user = await server.signUp();
  assertRefused(await refresh(user.accessToken), 401, 'signedOut');
  assertRefused(await readMe({ accessToken: user.refreshToken }), 401, 'signedOut');
});

test('signing out with either token ends that sign-in and no other', async () => {
  const user = await server.signUp();
  const second = (await signIn(user.email)).body;
  await user.ok('POST', '/auth/signout');
  assertRefused(await refresh(user.refreshToken), 401, 'signedOut');
  assert.equal((await readMe(second)).status, 200);
  await post('/auth/signout', { refreshToken: second.refreshToken });
  assertRefused(await readMe(second), 401, 'signedOut');
});

test('the profile can be edited', async () => {
  const user = await server.signUp();
  await user.ok('PATCH', '/me', { displayName: ' Élodie ', email: 'other@example.com' });
  const { displayName, email } = (await user.ok('GET', '/me')).user;
  assert.deepEqual([displayName, email], ['Élodie', user.email]);
  assertRefused(await user.call('PATCH', '/me', { displayName: ' ' }), 400, 'invalid');
});

test('a new password needs the current one, and ends other sign-ins', async () => {
  const user = await server.signUp();
  const other = (await signIn(user.email)).body;
  const password = 'another sample password';
  assertRefused(await user.call('PUT', '/me/password', { password }), 403, 'wrongPassword');
  await user.ok('PUT', '/me/password', { password, currentPassword: PASSWORD });
  assertRefused(await readMe(other), 401, 'signedOut');
  assertRefused(await signIn(user.email), 401, 'wrongCredentials');
  assert.equal((await signIn(user.email, password)).status, 200);
});

test('wrong passwords stop one account for a while, and not the others at its address', async () => {
  const [user, colleague] = await Promise.all([server.signUp(), server.signUp()]);
  // A sign-in that works uses up nothing.
  await signIn(user.email);
  const burst = await Promise.all(Array.from({ length: 14 }, () => signIn(user.email, 'wrong')));
  assert.equal(burst.filter(({ status }) => status === 401).length, 10);

  const stopped = await signIn(user.email);
  assertRefused(stopped, 429, 'tooManyAttempts');
  assert.ok(stopped.headers.get('retry-after') > 0);
  assert.equal((await signIn(colleague.email)).status, 200);
  await server.db.system.run("UPDATE rate_limits SET resets_at = now() - interval '1 second'");
  assert.equal((await signIn(user.email)).status, 200);
});
