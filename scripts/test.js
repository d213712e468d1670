// npm test: every test that needs no more than Node and Chromium.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ensureChromium } from './chromium.js';
import { buildWebIfStale } from './webBuild.js';

const NODE_SUITES = ['browser', 'report', 'sync', 'server', 'services', 'rules'];

const testsIn = (suite) =>
  readdirSync(join('tests', suite))
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => join('tests', suite, name));

const passes = (args) => spawnSync(process.execPath, args, { stdio: 'inherit' }).status === 0;

ensureChromium();
buildWebIfStale();

const cores = Math.min(availableParallelism(), 4);
const results = [
  passes([createRequire(import.meta.url).resolve('jest/bin/jest'), `--maxWorkers=${cores}`]),
  passes([
    ...['--import', './scripts/standins/register.js', '--test', '--test-reporter=spec'],
    `--test-concurrency=${cores}`,
    ...NODE_SUITES.flatMap(testsIn),
  ]),
];
process.exitCode = results.every(Boolean) ? 0 : 1;
