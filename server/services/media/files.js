import { randomUUID } from 'node:crypto';
import { Problem } from '../../../rules/problems.js';
import { requireAdmin } from '../orgs.js';
import { checkStore, FILE_TABLES, noteMissing } from './missingFiles.js';
import { requireRoom } from './quota.js';

const requireRecord = async (sql, { userId, kind, recordId, file }) => {
  const row = await sql.first(
    `SELECT job_id, owner_id, record FROM ${FILE_TABLES[kind]} WHERE id = $1`,
    recordId,
  );
  if (!row || row.record.type === 'refused') throw new Problem('recordNotFound');
  if (row.owner_id !== userId) throw new Problem('jobReadOnly');
  const differs = (field) => (row.record[field] ?? file[field]) !== file[field];
  if (differs('sha256') || differs('byteSize')) throw new Problem('fileMismatch');
  return { jobId: row.job_id, ownerId: userId };
};

/** Where the file belongs, and its `stored` row if these very bytes have come before. */
const findPlace = async (sql, upload) => {
  const { kind, recordId, file } = upload;
  await sql.run('SELECT begin_device_write()');
  const place =
    kind === 'logo'
      ? { orgId: await requireAdmin(sql, recordId) }
      : await requireRecord(sql, upload);
  const stored = await sql.first(
    'SELECT * FROM media WHERE record_id = $1 AND kind = $2',
    recordId,
    kind,
  );
  if (stored?.sha256 === file.sha256) return { stored };
  if (stored && kind !== 'logo') throw new Problem('fileExists');
  if (place.ownerId) await requireRoom(sql, upload.quotaGigabytes, file.byteSize);
  return place;
};

const attach = async (sql, upload, newKey) => {
  const { stored, jobId = null, ownerId = null, orgId = null } = await findPlace(sql, upload);
  if (stored) return stored.key;
  const { kind, recordId, file } = upload;
  if (orgId) await sql.run("DELETE FROM media WHERE record_id = $1 AND kind = 'logo'", orgId);
  await sql.run(
    `INSERT INTO media (key, kind, record_id, job_id, owner_id, org_id, content_type, byte_size, sha256)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    ...[newKey, kind, recordId, jobId, ownerId, orgId, file.type, file.byteSize, file.sha256],
  );
  return newKey;
};

/**
 * Returns the key once the bytes are in the store and the row is committed. No transaction is open
 * while the bytes move, so the place is checked before and again after.
 */
export const saveUpload = async ({ db, store }, upload) => {
  const { stored } = await db.asUser(upload.userId, (sql) => findPlace(sql, upload));
  if (stored) {
    // The database can outlive a file, as when it is restored from a later backup than the store.
    const isHeld = (await store.sizeOf(stored.key)) === stored.byte_size;
    if (!isHeld) await store.put(stored.key, upload.file);
    await noteMissing(db, stored, false);
    return stored.key;
  }
  const key = randomUUID();
  await db.system.run("INSERT INTO discarded_files VALUES ($1, now() + interval '1 day')", key);
  try {
    await store.put(key, upload.file);
    return await db.asUser(upload.userId, (sql) => attach(sql, upload, key));
  } finally {
    // Finds nothing if the file was attached.
    await db.system.run('UPDATE discarded_files SET due_at = now() WHERE key = $1', key);
  }
};

/** Those of the caller's records whose file the store itself has now, at its full size. */
export const listHeldFiles = async (context, userId, recordIds) => {
  const own = (sql) => sql.all('SELECT * FROM own_files($1)', recordIds);
  const held = await checkStore(context, await context.db.asUser(userId, own));
  return held.map((file) => file.record_id);
};

/** The file's `type`, `byteSize` and `stream`, for a caller who may read its record. */
export const openFile = async (context, userId, key) => {
  const find = (sql) => sql.first('SELECT * FROM media WHERE key = $1', key);
  const file = await context.db.asUser(userId, find);
  if (!file || (await checkStore(context, [file])).length === 0) throw new Problem('fileNotFound');
  const stream = await context.store.read(key);
  return { type: file.content_type, byteSize: file.byte_size, stream };
};
