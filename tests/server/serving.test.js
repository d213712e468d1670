import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { readConfig } from '../../server/config.js';
import { startServer } from '../../server/start.js';
import { PASSWORD } from '../support/server.js';
import { assertRefused, serverForFile } from '../support/serverChecks.js';
import { spawnServer } from '../support/serverProcess.js';
import { aJob, syncWholeJob } from '../support/serverRecords.js';

const BUNDLE = `static/index-${'0f'.repeat(16)}.js`;
const webRoot = mkdtempSync(join(tmpdir(), 'job-photo-web-'));
mkdirSync(join(webRoot, 'static'));
writeFileSync(join(webRoot, 'index.html'), '<title>Sample app</title>');
writeFileSync(join(webRoot, BUNDLE), 'plain');
writeFileSync(join(webRoot, `${BUNDLE}.gz`), gzipSync('packed'));
after(() => rmSync(webRoot, { recursive: true }));

const server = serverForFile({ webRoot, env: { LOG_LEVEL: 'info' } });

const DATABASE_URL = 'postgres://127.0.0.1/sample';
const UNSAFE_SETTINGS = [
  [{ PORT: 'http' }, /PORT/],
  [{ HOST: '0.0.0.0' }, /needs DATABASE_URL/],
  [{ HOST: '127.example.com' }, /needs DATABASE_URL/],
  [{ TRUST_PROXY: 'loopback' }, /needs DATABASE_URL/],
  [{ HOST: '0.0.0.0', DATABASE_URL }, /needs TLS/],
  [{ TLS_CERT_FILE: 'cert.pem' }, /TLS_KEY_FILE/],
  [{ TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'missing.pem' }, /cannot be read/],
  [{ DATABASE_URL: 'postgres://db.example.com/sample' }, /sslmode/],
  [{ DATABASE_URL: 'sample' }, /starts postgres:/],
  [{ PUBLIC_URL: 'http://jobs.example.com' }, /https/],
  [{ S3_URL: 'http://files.example.com/media' }, /https/],
  [{ S3_URL: 'https://files.example.com/media' }, /S3_ACCESS_KEY_ID/],
  [{ SMTP_URL: 'smtp://mail.example.com' }, /MAIL_FROM/],
  [
    {
      SMTP_URL: 'smtp://mail.example.com',
      MAIL_FROM: 'a@example.com',
      TRUST_PROXY: 'loopback',
      DATABASE_URL,
    },
    /PUBLIC_URL/,
  ],
];

test('unsafe or incomplete settings are refused by name', () => {
  for (const [env, message] of UNSAFE_SETTINGS)
    assert.throws(() => readConfig(env), { name: 'SetupError', message });
  const { host, port, local } = readConfig({});
  assert.deepEqual([host, port, local], ['127.0.0.1', 3000, true]);
});

test('a busy port is reported', async () => {
  const env = { ...server.settings, PORT: new URL(server.url).port };
  await assert.rejects(startServer({ env }), { name: 'SetupError', message: /is in use/ });
});

test(
  'a second server does not open the same built-in database',
  { skip: Boolean(process.env.TEST_DATABASE_URL) },
  async () => {
    await assert.rejects(spawnServer(server.settings), /Another server is using/);
  },
);

test('the browser build is isolated, and only its hashed files are cached for good', async () => {
  const page = await server.nobody.call('GET', '/?email=a%40example.com&code=00000000');
  assert.match(String(page.body), /Sample app/);
  assert.deepEqual(
    ['cross-origin-opener-policy', 'cross-origin-embedder-policy', 'cache-control'].map((name) =>
      page.headers.get(name),
    ),
    ['same-origin', 'require-corp', 'no-cache'],
  );
  const bundle = await server.nobody.call('GET', `/${BUNDLE}`);
  assert.equal(String(bundle.body), 'packed');
  assert.match(bundle.headers.get('cache-control'), /immutable/);
  assert.match(bundle.headers.get('content-type'), /javascript/);
  assertRefused(await server.nobody.call('GET', '/missing.js'), 404, 'routeNotFound');
});

test('pages on other origins may call a local server only from this machine', async () => {
  const allowed = async (origin) =>
    (await fetch(`${server.url}/health`, { headers: { origin } })).headers.get(
      'access-control-allow-origin',
    );
  assert.equal(await allowed('http://localhost:8081'), 'http://localhost:8081');
  assert.equal(await allowed('https://example.com'), null);
});

test('a malformed or oversized request gets a code and a message', async () => {
  const user = await server.signUp();
  const send = async (path, body, type = 'application/json') => {
    const headers = { 'content-type': type, authorization: `Bearer ${user.accessToken}` };
    const response = await fetch(server.url + path, { method: 'POST', headers, body });
    return { status: response.status, body: await response.json() };
  };
  for (const path of [
    '/auth/signup',
    '/auth/signin',
    '/auth/refresh',
    '/sync/push',
    '/orgs',
    '/invites/accept',
  ]) {
    assertRefused(await send(path, '{"cut'), 400, 'badRequest');
    for (const body of [
      '',
      'null',
      '[]',
      '{}',
      '{"email":1,"name":{},"items":"","inviteCode":[]}',
    ]) {
      assertRefused(await send(path, body), 400, 'invalid');
    }
  }
  assertRefused(await send('/orgs', '<name/>', 'application/xml'), 415, 'badRequest');
  assertRefused(
    await send('/orgs', JSON.stringify({ name: 'x'.repeat(70_000) })),
    413,
    'requestTooLarge',
  );
  assertRefused(await send('/orgs/1/invites', '{}'), 400, 'invalid');
  assertRefused(await send('/orgs/%zz/invites', '{}'), 400, 'badRequest');
  assertRefused(await send('/nowhere', '{}'), 404, 'routeNotFound');
});

test('logs hold no token, password, code or customer data, even about a fault', async () => {
  const admin = await server.signUp('Quillon');
  const { id: orgId } = await admin.ok('POST', '/orgs', { name: 'Quillon Ltd' });
  await syncWholeJob(admin, { orgId, customerName: 'Quillon' });
  await admin.ok('GET', '/org/jobs?q=Quillon');
  await admin.call('GET', '/Quillon?q=Quillon');
  await admin.ok('POST', '/auth/magic-link', { email: admin.email });
  const link = new URL(server.magicLinkFor(admin.email).link);
  await fetch(link);
  await server.nobody.ok('GET', `/${link.search}`);

  // PostgreSQL's message for this fault quotes the customer's name.
  const { run } = server.db.system;
  await run(
    "ALTER TABLE jobs ADD CONSTRAINT fault CHECK ((record ->> 'customerName')::int > 0) NOT VALID",
  );
  const record = aJob({ customerName: 'Quillon' });
  const failed = await admin.call('POST', '/sync/push', {
    items: [{ table: 'jobs', recordId: record.id, op: 'upsert', record }],
  });
  await run('ALTER TABLE jobs DROP CONSTRAINT fault');
  assertRefused(failed, 500, 'serverFault');

  const logs = server.printed.filter((text) => text.startsWith('{')).join('\n');
  assert.match(logs, /"route":"\/org\/jobs"/);
  assert.match(logs, /"code":"22P02"/);
  for (const secret of [
    'Quillon',
    'example.com',
    PASSWORD,
    admin.accessToken,
    link.searchParams.get('code'),
  ]) {
    assert.ok(!logs.includes(secret), secret);
  }
});
