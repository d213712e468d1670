import { editRecord } from '../database/outbox';

/** Unpairs every after photo that names this one. */
export const releaseBefore = async (sql, before) => {
  const afters = await sql.all(
    'SELECT * FROM photos WHERE jobId = ? AND NOT deleted AND pairedWith = ?',
    before.jobId,
    before.id,
  );
  for (const after of afters) await editRecord(sql, 'photos', after, { pairedWith: null });
};

/** Frees a before photo for `after` to name. False if the two cannot be a pair. */
export const claimBefore = async (sql, after, beforeId) => {
  const before = await sql.find('photos', beforeId);
  const canPair =
    after.phase === 'after' &&
    before?.phase === 'before' &&
    before.jobId === after.jobId &&
    !before.deleted;
  if (canPair) await releaseBefore(sql, before);
  return canPair;
};
