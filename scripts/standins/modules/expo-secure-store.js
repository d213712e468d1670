import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { diskStep, phoneFolder } from '../phone.js';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

// Outside `documents/`, as on iOS, where it outlives the app.
const pathOf = (key) => join(phoneFolder('keychain'), key);

export const getItemAsync = async (key) =>
  existsSync(pathOf(key)) ? readFileSync(pathOf(key), 'utf8') : null;

export const setItemAsync = async (key, value) =>
  diskStep('write secret', () => writeFileSync(pathOf(key), value));

export const deleteItemAsync = async (key) =>
  diskStep('delete secret', () => rmSync(pathOf(key), { force: true }));
