import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));

// Runs Expo's command line without letting it call Expo's servers. Its output goes to stderr.
const expoCommand = (args, { cwd = PROJECT_ROOT, env } = {}) => [
  process.execPath,
  [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
  {
    cwd,
    stdio: ['inherit', process.stderr, process.stderr],
    env: { ...process.env, ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
];

const requireSuccess = ([command], status) => {
  if (status !== 0) throw new Error(`expo ${command} failed.`);
};

export const runExpo = (args, options) =>
  requireSuccess(args, spawnSync(...expoCommand(args, options)).status);

/** As `runExpo`, for a caller that has work of its own meanwhile. */
export const runExpoAsync = async (args, options) => {
  const [status] = await once(spawn(...expoCommand(args, options)), 'exit');
  requireSuccess(args, status);
};

/** Makes `android/` or `ios/` from app.json. */
export const generateNativeProject = (platform, cwd = PROJECT_ROOT) => {
  // Expo adds itself and React Native to `dependencies`, which the installed command would then pull in.
  const path = join(cwd, 'package.json');
  const ours = readFileSync(path);
  try {
    runExpo(['prebuild', '--platform', platform, '--no-install', '--no-clean'], { cwd });
  } finally {
    writeFileSync(path, ours);
  }
};
