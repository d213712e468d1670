import { randomUUID } from 'node:crypto';
import { Problem } from '../../../rules/problems.js';
import { requireAdmin } from '../orgs.js';

const TABLES = { photo: 'photos', signature: 'outcomes', report: 'reports' };

const requireRecord = async (sql, { userId, kind, recordId, file }) => {
  const row = await sql.first(
    `SELECT job_id, owner_id, record FROM ${TABLES[kind]} WHERE id = $1`,
    recordId,
  );
  if (!row || row.record.type === 'refused') throw new Problem('recordNotFound');
  if (row.owner_id !== userId) throw new Problem('jobReadOnly');
  const differs = (field) => (row.record[field] ?? file[field]) !== file[field];
  if (differs('sha256') || differs('byteSize')) throw new Problem('fileMismatch');
  return { jobId: row.job_id, ownerId: userId };
};

/** Where the file belongs, and its `key` if these very bytes are already stored there. */
const findPlace = async (sql, upload) => {
  const { kind, recordId, file } = upload;
  await sql.run('SELECT begin_device_write()');
  const place =
    kind === 'logo'
      ? { orgId: await requireAdmin(sql, recordId) }
      : await requireRecord(sql, upload);
  const stored = await sql.first(
    'SELECT key, sha256 FROM media WHERE record_id = $1 AND kind = $2',
    recordId,
    kind,
  );
  if (stored?.sha256 === file.sha256) return { key: stored.key };
  if (stored && kind !== 'logo') throw new Problem('fileExists');
  return place;
};

const attach = async (sql, upload, newKey) => {
  const { key, jobId = null, ownerId = null, orgId = null } = await findPlace(sql, upload);
  if (key) return key;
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
  const { key: existing } = await db.asUser(upload.userId, (sql) => findPlace(sql, upload));
  if (existing) {
    // The database can outlive a file, as when it is restored from a later backup than the store.
    if ((await store.sizeOf(existing)) !== upload.file.byteSize)
      await store.put(existing, upload.file);
    return existing;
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

const CHECKS_AT_ONCE = 16;

/** Those of the caller's records whose file the store itself has now, at its full size. */
export const listHeldFiles = async ({ db, store }, userId, recordIds) => {
  const files = await db.asUser(userId, (sql) => sql.all('SELECT * FROM own_files($1)', recordIds));
  const held = [];
  const check = async (file) => {
    if ((await store.sizeOf(file.key)) === file.byte_size) held.push(file.record_id);
  };
  while (files.length > 0) await Promise.all(files.splice(0, CHECKS_AT_ONCE).map(check));
  return held;
};

export const describeFile = async (sql, key) => {
  const file = await sql.first(
    'SELECT content_type AS type, byte_size AS "byteSize" FROM media WHERE key = $1',
    key,
  );
  if (!file) throw new Problem('fileNotFound');
  return file;
};
