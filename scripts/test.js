// npm test: every test that needs no more than Node and Chromium. Each test file's process
// inherits this one's `--import` of the stand-ins.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { ensureChromium } from './chromium.js';
import { buildWebIfStale } from './webBuild.js';

// The slowest suite comes first, and its largest file, so that no core ends up waiting for another.
const NODE_SUITES = ['browser', 'sync', 'report', 'server', 'services', 'rules'];

const testsIn = (suite) =>
  readdirSync(join('tests', suite))
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => join('tests', suite, name))
    .sort((a, b) => statSync(b).size - statSync(a).size);

const cores = Math.min(availableParallelism(), 4);

const runNodeSuites = () => {
  // One more than the cores, since a browser test spends part of its time waiting.
  const results = run({ files: NODE_SUITES.flatMap(testsIn), concurrency: cores + 1 });
  results.on('test:fail', () => (process.exitCode = 1));
  return pipeline(results, new spec(), process.stdout, { end: false });
};

/** Gives Jest's report, which would otherwise be mixed into the other suites'. */
const runJest = async () => {
  const program = createRequire(import.meta.url).resolve('jest/bin/jest');
  const jest = spawn(process.execPath, [program, `--maxWorkers=${Math.ceil(cores / 2)}`], {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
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
