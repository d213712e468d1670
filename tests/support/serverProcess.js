import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../server/main.js', import.meta.url));

/** Ends a child process and gives its exit code. */
export const stopProcess = async (child, signal = 'SIGTERM') => {
  if (child.kill(signal)) await once(child, 'exit');
  return child.exitCode;
};

/** `npm run server` as a process of its own, with only these settings. Rejects with what it printed. */
export const spawnServer = (env, nodeOptions = []) =>
  new Promise((resolve, reject) => {
    const child = spawn(process.execPath, [...nodeOptions, MAIN], {
      env: { PORT: '0', ...env },
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
    let complaint = '';
    child.stderr.on('data', (text) => (complaint += text));
    child.on('close', () => reject(new Error(complaint)));
    createInterface(child.stdout).on('line', (line) => {
      const url = /API: (\S+)/.exec(line)?.[1];
      if (url) resolve({ url, child, stop: (signal) => stopProcess(child, signal) });
    });
  });
