import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const flush = async (path, mode) => {
  const handle = await open(path, mode);
  await handle.sync().finally(() => handle.close());
};

export const createDiskStore = (dataDir) => {
  const root = join(dataDir, 'media');
  const pathOf = (key) => join(root, key.slice(0, 2), key);
  return {
    put: async (key, file) => {
      const folder = dirname(pathOf(key));
      const isNewFolder = await mkdir(folder, { recursive: true });
      await flush(file.path, 'r+');
      await rename(file.path, pathOf(key));
      // Windows cannot flush a folder.
      if (process.platform === 'win32') return;
      await flush(folder, 'r');
      if (isNewFolder) await flush(root, 'r');
    },
    read: async (key) => (await open(pathOf(key))).createReadStream(),
    /** Null if the store lacks the file. */
    sizeOf: (key) =>
      stat(pathOf(key)).then(
        ({ size }) => size,
        (error) => (error.code === 'ENOENT' ? null : Promise.reject(error)),
      ),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
};
