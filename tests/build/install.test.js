// Installs the package outside the checkout, as an operator would, and uses its command.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { lstatSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { PROJECT_ROOT } from '../../scripts/expo.js';
import { signUp } from '../support/account.js';
import { openBrowserPhone } from '../support/browser.js';
import { createJob, doWholeJob, generateAndRead } from '../support/browserJob.js';

const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const MAX_MEGABYTES = 100;

// In whole blocks, as the disk spends them.
const megabytesIn = (folder) =>
  readdirSync(folder, { recursive: true }).reduce(
    (sum, name) => sum + (lstatSync(join(folder, name)).blocks * 512) / 1e6,
    0,
  );

/** Installs `sourceFor(folder)`, weighs it, starts the command, and gives the address that it prints. */
const installAndStart = async (t, sourceFor) => {
  const folder = mkdtempSync(join(tmpdir(), 'job-photo-install-'));
  let program;
  t.after(async () => {
    if (program?.kill()) await once(program, 'exit');
    rmSync(folder, { recursive: true, force: true });
  });
  npm(folder, 'install', '--prefix', folder, sourceFor(folder));
  const megabytes = megabytesIn(folder);
  t.diagnostic(`${Math.round(megabytes)} MB installed`);
  assert.ok(megabytes < MAX_MEGABYTES, `${megabytes} MB`);
  program = spawn(join(folder, 'node_modules/.bin/job-photo-evidence'), {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for await (const line of createInterface(program.stdout)) {
    if (line.startsWith('Job Photo Evidence: ')) {
      program.stdout.resume();
      return line.split(' ').at(-1);
    }
  }
  throw new Error('The command ended without an address.');
};

test('the tarball’s command serves an app in which the core job can be done', async (t) => {
  const url = await installAndStart(t, (folder) => {
    const printed = npm(PROJECT_ROOT, 'pack', '--silent', '--pack-destination', folder);
    return join(folder, printed.trim().split('\n').at(-1));
  });
  const phone = await openBrowserPhone(url);
  t.after(phone.close);
  await signUp(phone);
  await createJob(phone);
  await doWholeJob(phone);
  assert.equal((await generateAndRead(phone)).pictures.length, 3);
  await phone.tap('Back');
  await phone.see('Synced');
  assert.deepEqual(phone.faults, []);
});

test('the command from a git URL serves the app and the backend', async (t) => {
  const url = await installAndStart(t, () => `git+${pathToFileURL(PROJECT_ROOT)}`);
  assert.deepEqual(await (await fetch(`${url}/health`)).json(), { status: 'ok' });
  const [script] = (await (await fetch(url)).text()).match(/\/_expo\/static\/js\/web\/index[^"]+/);
  assert.match(await (await fetch(url + script)).text(), /No jobs yet/);
});
