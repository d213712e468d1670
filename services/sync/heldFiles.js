import { inGroupsOf } from '../../rules/inGroupsOf';
import { LIMITS } from '../../rules/limits';
import { queueUpload } from '../database/outbox';
import { FILE_KINDS } from '../files/fileKinds';
import { requireAnswer } from '../http/answers';

const askServer = async (workspace, files) => {
  const asked = { recordIds: files.map(({ id }) => id) };
  const { recordIds } = await workspace.server.post('/media/held', asked);
  requireAnswer(Array.isArray(recordIds));
  return recordIds;
};

/**
 * Takes rows of the `files` view that are on this phone, and gives the ids of those whose bytes the
 * server confirms now. The others are queued for upload. Only a confirmed file may be erased.
 */
export const confirmHeld = async (workspace, files) => {
  const held = new Set();
  for (const some of inGroupsOf(LIMITS.pushItems, files)) {
    for (const id of await askServer(workspace, some)) held.add(id);
  }
  const lacking = files.filter(({ id }) => !held.has(id));
  if (lacking.length === 0) return held;
  await workspace.db.write(async (sql) => {
    for (const file of lacking) {
      const { table, keyField } = FILE_KINDS[file.kind];
      await sql.update(table, file.id, { [keyField]: null });
      if ((await sql.find(table, file.id))?.fileState === 'ready')
        await queueUpload(sql, file.kind, file);
    }
  });
  return held;
};
