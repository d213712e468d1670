import { openDatabaseAsync } from 'expo-sqlite';
import { listNames, writeBlob } from './files';

export { deleteDatabaseAsync as deleteSqlite } from 'expo-sqlite';

// expo-sqlite keeps databases and their journals in a pool of files that it never enlarges. It
// makes six, so a sixth account would leave nobody a journal. It takes in any that it finds there.
const POOL_FOLDER = '/expo-sqlite';
const POOL_SIZE = 24;

const fillPool = async () => {
  const missing = Math.max(0, POOL_SIZE - (await listNames(POOL_FOLDER)).length);
  const addFile = () => writeBlob(`${POOL_FOLDER}/${crypto.randomUUID()}`, new Blob());
  await Promise.all(Array.from({ length: missing }, addFile));
};

export const openSqlite = async (name) => {
  await fillPool();
  return openDatabaseAsync(name);
};
