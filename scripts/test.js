// npm test: every test that needs no more than Node and Chromium. Each test file's process
// inherits this one's `--import` of the stand-ins.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { ensureChromium } from './chromium.js';
import { buildWebIfStale } from './webBuild.js';

const SHARES_FOLDER = 'dist/tests';
// The slowest comes first, so that no core ends up waiting for another.
const SUITES = ['browser', 'sync', 'report', 'server', 'services', 'rules'];
const HUNG_MS = 20 * 60_000;

const testsIn = (suite) =>
  readdirSync(join('tests', suite))
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `tests/${suite}/${name}`)
    .sort((a, b) => statSync(b).size - statSync(a).size);

const cores = Math.min(availableParallelism(), 4);

// Loading the app and the server costs seconds, so a suite's files share one process for each core.
const writeShares = (suite) =>
  Array.from({ length: cores }, (_, share) => {
    const suites = testsIn(suite)
      .filter((_, index) => index % cores === share)
      .map((path) => `describe('${path}', () => import('../../${path}'));`);
    const path = `${SHARES_FOLDER}/${suite}-${share}.js`;
    writeFileSync(path, ["import { describe } from 'node:test';", ...suites].join('\n'));
    return path;
  });

const runNodeSuites = () => {
  mkdirSync(SHARES_FOLDER, { recursive: true });
  const files = SUITES.flatMap(writeShares);
  const results = run({ files, concurrency: cores, timeout: HUNG_MS });
  results.on('test:fail', () => (process.exitCode = 1));
  return pipeline(results, new spec(), process.stdout, { end: false });
};

/** Gives Jest's report, which would otherwise be mixed into the other suites'. */
const runJest = async () => {
  const program = createRequire(import.meta.url).resolve('jest/bin/jest');
  const jest = spawn(
    process.execPath,
    [program, '--silent', `--maxWorkers=${Math.ceil(cores / 2)}`],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const [[status], ...report] = await Promise.all([
    once(jest, 'exit'),
    text(jest.stdout),
    text(jest.stderr),
  ]);
  if (status !== 0) process.exitCode = 1;
  return report.join('');
};

ensureChromium();
buildWebIfStale();

const [jestReport] = await Promise.all([runJest(), runNodeSuites()]);
console.log(jestReport);
