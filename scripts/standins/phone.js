import { EventEmitter } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The state that the stand-ins share. Tests set these to stage what a real phone might do. */
export const phone = {
  /** Holds `documents/` and `cache/`. */
  root: process.env.PHONE_DIR ?? null,
  os: 'android',
  isDiskFull: false,
  /** Called with a name before and after each change to the disk; may kill or fill it. */
  onStep: () => {},
  /** Awaited before each decode; may hold the photo queue. */
  beforeDecode: async () => {},
  liveImages: new Set(),
};

/** Tests emit `network` with `{isConnected}`, and `appState` with the new state. */
export const systemEvents = new EventEmitter();

const temporaryRoots = [];

export const removePhones = () => {
  for (const root of temporaryRoots.splice(0)) rmSync(root, { recursive: true, force: true });
};

/** Starts over with an empty disk, which is removed when the process ends. */
export const switchToNewPhone = () => {
  if (temporaryRoots.length === 0) process.once('exit', removePhones);
  const root = mkdtempSync(join(tmpdir(), 'job-photo-phone-'));
  temporaryRoots.push(root);
  Object.assign(phone, { root, isDiskFull: false, onStep: () => {}, beforeDecode: async () => {} });
};

export const phoneFolder = (...names) => {
  if (!phone.root) switchToNewPhone();
  const path = join(phone.root, ...names);
  mkdirSync(path, { recursive: true });
  return path;
};

export const diskStep = (name, change) => {
  phone.onStep(`before ${name}`);
  const result = change();
  phone.onStep(`after ${name}`);
  return result;
};

export const usableBytes = () => {
  const { bavail, bsize } = statfsSync(phoneFolder());
  return phone.isDiskFull ? 0 : bavail * bsize;
};

export const requireRoom = () => {
  if (phone.isDiskFull) throw new Error('No space left on device');
};
