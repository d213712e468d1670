import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs Expo's command line without letting it call Expo's servers. Its output goes to stderr. */
export const runExpo = (args, { cwd = PROJECT_ROOT } = {}) => {
  const program = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [program, ...args], {
    cwd,
    stdio: ['inherit', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) throw new Error(`expo ${args[0]} failed.`);
};
