import { changedValues } from '../../../rules/conflicts.js';
import { isPhotoDeleted, jobStateOf } from '../../../rules/jobState.js';
import { searchEntryOf } from '../../../rules/search.js';
import { readStateRows, storedStateOf } from '../records.js';

// The 30 days to the purge run from when a row last became deleted.
const amend = (sql, table, id, state) =>
  sql.run(
    `UPDATE ${table} SET record = record || $2::jsonb,
       deleted_at = CASE WHEN $3 THEN coalesce(deleted_at, now()) END
     WHERE id = $1`,
    id,
    state,
    state.deleted,
  );

/** Stores whether a job is now completed or deleted, which of its photos are deleted, and what finds it. */
export const settleJob = async (sql, jobId) => {
  const rows = await readStateRows(sql, jobId);
  for (const photo of rows.photos) {
    const deleted = isPhotoDeleted(photo, rows);
    if (deleted !== photo.deleted) await amend(sql, 'photos', photo.id, { deleted });
    photo.deleted = deleted;
  }
  const state = storedStateOf(rows);
  const isChanged = Object.keys(changedValues(rows.job, state)).length > 0;
  if (isChanged) await amend(sql, 'jobs', jobId, state);
  const { searchText, searchCodes } = searchEntryOf(rows, jobStateOf(rows).seal);
  await sql.run(
    `UPDATE jobs SET search_text = $2, search_codes = $3
     WHERE id = $1 AND (search_text, search_codes) <> ($2, $3)`,
    jobId,
    searchText,
    searchCodes,
  );
};
