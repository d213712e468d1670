import { isDeepStrictEqual } from 'node:util';
import { clampToNow, mergePhoto } from '../../../rules/conflicts.js';
import { LIMITS } from '../../../rules/limits.js';
import { Problem } from '../../../rules/problems.js';
import { foldForSearch } from '../../../rules/text.js';
import { jobState } from './jobState.js';

const CAPS = {
  photos: { limit: LIMITS.photosPerJob, problem: 'tooManyPhotos', live: 'deleted_at IS NULL' },
  // An admin's notes of reopening do not use up the worker's allowance.
  notes: { limit: LIMITS.notesPerJob, problem: 'tooManyNotes', live: 'author_id = owner_id' },
};

// Rows are counted once a push, after its deletions.
const withinCap = async ({ sql, rowCounts }, table, record, add) => {
  if (!CAPS[table] || record.deleted) return add();
  const { limit, problem, live } = CAPS[table];
  const key = `${table} ${record.jobId}`;
  const counting = `SELECT count(*)::int FROM ${table} WHERE job_id = $1 AND ${live}`;
  if (!rowCounts.has(key)) rowCounts.set(key, (await sql.first(counting, record.jobId)).count);
  if (rowCounts.get(key) >= limit) throw new Problem(problem, { limit });
  await add();
  rowCounts.set(key, rowCounts.get(key) + 1);
};

const ownColumns = (table, record, userId) => {
  if (table === 'photos') return { deleted_at: record.deleted ? new Date() : null };
  if (table === 'notes') return { author_id: userId, search_text: foldForSearch(record.text) };
  return {};
};

const addChild = async ({ sql, userId, jobsWithNewNotes }, table, pushed, { late }) => {
  const row = {
    id: pushed.id,
    job_id: pushed.jobId,
    owner_id: userId,
    record: clampToNow(pushed, null, Date.now()),
    late,
    ...ownColumns(table, pushed, userId),
  };
  const columns = Object.keys(row);
  const added = await sql.first(
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map((_, index) => `$${index + 1}`)})
     ON CONFLICT DO NOTHING RETURNING id`,
    ...Object.values(row),
  );
  if (!added) throw new Problem('recordTaken');
  if (table === 'notes') jobsWithNewNotes.add(pushed.jobId);
};

const editPhoto = (sql, kept, pushed) => {
  const photo = mergePhoto(kept, clampToNow(pushed, kept, Date.now()));
  return sql.run(
    `UPDATE photos SET record = $2, deleted_at = CASE WHEN $3 THEN coalesce(deleted_at, now()) END
     WHERE id = $1`,
    photo.id,
    photo,
    photo.deleted,
  );
};

/** Saves a photo, note, outcome or report. A note's author is always the caller. */
export const saveChild = async (batch, table, { authorId, ...pushed }) => {
  const { sql } = batch;
  const state = await jobState(batch, pushed.jobId);
  if (!state) throw new Problem('jobNotFound');
  if (state.purged) return;

  const kept = (await sql.first(`SELECT record FROM ${table} WHERE id = $1`, pushed.id))?.record;
  if (!kept) return withinCap(batch, table, pushed, () => addChild(batch, table, pushed, state));
  if (kept.jobId !== pushed.jobId) throw new Problem('recordTaken');
  if (isDeepStrictEqual(kept, pushed)) return;
  if (table === 'photos' && !state.locked) return editPhoto(sql, kept, pushed);
  // The row cannot change, so the device pulls it again as it is.
  await sql.run(`UPDATE ${table} SET changed_at = now() WHERE id = $1`, pushed.id);
};
