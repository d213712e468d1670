import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT, runExpo } from './expo.js';

export const WEB_ROOT = join(PROJECT_ROOT, 'dist', 'web');

const STAMP_PATH = join(PROJECT_ROOT, 'dist', 'web.sha256');

const SOURCES = [
  ...['App.js', 'index.js', 'app.json', 'metro.config.cjs', 'package-lock.json'],
  ...['assets', 'components', 'data', 'device', 'hooks', 'navigation'],
  ...['rules', 'screens', 'services', 'utils'],
];

const filesUnder = (path) =>
  statSync(path).isFile()
    ? [path]
    : readdirSync(path).flatMap((name) => filesUnder(join(path, name)));

const hashSources = () => {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const path of SOURCES.flatMap((name) => filesUnder(join(PROJECT_ROOT, name)))) {
    hash.update(readFileSync(path));
  }
  return hash.digest('hex');
};

/** Builds the browser app, unless the last build was of these same sources. */
export const buildWebIfStale = () => {
  const stamp = hashSources();
  const isBuilt = existsSync(STAMP_PATH) && existsSync(join(WEB_ROOT, 'index.html'));
  if (isBuilt && readFileSync(STAMP_PATH, 'utf8') === stamp) return;
  runExpo(['export', '--platform', 'web', '--output-dir', WEB_ROOT]);
  writeFileSync(STAMP_PATH, stamp);
};
