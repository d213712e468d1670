import { Problem } from '../../../rules/problems.js';

/** Refuses `byteSize` more bytes if they would take the caller's files past their quota. */
export const requireRoom = async (sql, gigabytes, byteSize) => {
  const { used } = await sql.first('SELECT stored_bytes()::float AS used');
  if (used + byteSize > gigabytes * 1e9) throw new Problem('quotaFull', { gigabytes });
};
