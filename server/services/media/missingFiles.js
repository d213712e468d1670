// The database can list a file that the store lacks, as when the store was restored from an older
// backup. Such a file's record is pulled without its key, so any phone that has it sends it again.
import { inGroupsOf } from '../../../rules/inGroupsOf.js';

export const FILE_TABLES = { photo: 'photos', signature: 'outcomes', report: 'reports' };

const CHECKS_AT_ONCE = 16;
const FILES_A_PAGE = 200;

/** `file` is a row of `media`. */
export const noteMissing = async (db, file, isMissing) => {
  const table = FILE_TABLES[file.kind];
  if (!table || file.is_missing === isMissing) return;
  await db.system.transaction(async (sql) => {
    await sql.run('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', file.owner_id);
    await sql.run('UPDATE media SET is_missing = $2 WHERE key = $1', file.key, isMissing);
    await sql.run(`UPDATE ${table} SET changed_at = now() WHERE id = $1`, file.record_id);
  });
};

/** Those of these rows of `media` whose file the store has now, at its full size. */
export const checkStore = async ({ db, store }, files) => {
  const held = [];
  for (const some of inGroupsOf(CHECKS_AT_ONCE, files)) {
    const sizes = await Promise.all(some.map(({ key }) => store.sizeOf(key)));
    for (const [index, file] of some.entries()) {
      const isHeld = sizes[index] === file.byte_size;
      if (isHeld) held.push(file);
      await noteMissing(db, file, !isHeld);
    }
  }
  return held;
};

const NEXT_PAGE = `SELECT *, received_at::text AS position FROM media
  WHERE NOT is_missing AND (received_at, key) < ($1::text::timestamptz, $2)
  ORDER BY received_at DESC, key DESC LIMIT ${FILES_A_PAGE}`;

/** An older backup lacks the newest files, so this goes back from them until a page is whole. */
export const findMissingFiles = async (context) => {
  const { all } = context.db.system;
  await checkStore(context, await all('SELECT * FROM media WHERE is_missing'));
  let page = await all(NEXT_PAGE, 'infinity', null);
  while ((await checkStore(context, page)).length < page.length) {
    page = await all(NEXT_PAGE, page.at(-1).position, page.at(-1).key);
  }
};
