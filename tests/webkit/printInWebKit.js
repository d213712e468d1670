// WebKitGTK in expo-print's place. It is the nearest open engine to the one that iOS prints with.
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const DRIVER = fileURLToPath(new URL('print.gjs.js', import.meta.url));

const ENVIRONMENT = {
  // The driver finds the printer by its English name, and needs no other.
  LC_ALL: 'C.UTF-8',
  GTK_PRINT_BACKENDS: 'file',
  NO_AT_BRIDGE: '1',
  WEBKIT_DISABLE_COMPOSITING_MODE: '1',
};

/** Prints expo-print's options, as iOS is given them. It needs a display, which may be Xvfb's. */
export const printInWebKit = async ({ html, ...paper }) => {
  const folder = await mkdtemp(join(tmpdir(), 'job-photo-webkit-'));
  const [source, target] = ['in.html', 'out.pdf'].map((name) => join(folder, name));
  try {
    await writeFile(source, html);
    await promisify(execFile)('gjs', ['-m', DRIVER, source, target, JSON.stringify(paper)], {
      env: { ...process.env, ...ENVIRONMENT },
      timeout: 60_000,
    });
    return await readFile(target);
  } finally {
    await rm(folder, { recursive: true });
  }
};
