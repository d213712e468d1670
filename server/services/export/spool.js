import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';

/** A nameless file for a part of the ZIP that grows with the company and is sent last. */
export const openSpool = async (folder) => {
  const path = join(folder, randomUUID());
  const file = await open(path, 'w+', 0o600);
  await rm(path);
  return {
    add: (data) => file.appendFile(data),
    read: () => file.createReadStream({ start: 0 }),
    close: () => file.close(),
  };
};
