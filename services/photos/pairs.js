import { editRecord } from '../database/outbox';

export const aftersOf = (sql, before) =>
  sql.all(
    'SELECT * FROM photos WHERE jobId = ? AND NOT deleted AND pairedWith = ?',
    before.jobId,
    before.id,
  );

/** A caption that some before photo has came from a pair, even if that pair has since been undone. */
export const hasOwnCaption = async (sql, after) =>
  after.caption !== null &&
  !(await sql.first(
    "SELECT 1 FROM photos WHERE jobId = ? AND phase = 'before' AND caption = ?",
    after.jobId,
    after.caption,
  ));

/** Unpairs every after photo that names this one. */
export const releaseBefore = async (sql, before) => {
  for (const after of await aftersOf(sql, before))
    await editRecord(sql, 'photos', after, { pairedWith: null });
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
