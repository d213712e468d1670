// Whether a job is completed or deleted is never written by an edit. It follows from the job's
// rows, `{job, photos, notes, outcomes, reports, seals}`, by these functions on every phone and on
// the server. So the order in which rows arrive, and what the clocks say, make no difference.
import { CHILD_TABLES } from './records.js';

// A seal that the server does not have yet comes after all that it has.
const arrivalMs = (seal) => (seal.receivedAt ? Date.parse(seal.receivedAt) : Number.MAX_VALUE);

const byPrecedence = (a, b) =>
  b.reopenCount - a.reopenCount || arrivalMs(a) - arrivalMs(b) || (a.id < b.id ? -1 : 1);

/** The seal of the job's latest completion, reopened since or not: the first that arrived. */
export const latestSeal = (seals) => [...seals].sort(byPrecedence)[0] ?? null;

/** The ids of all that a deletion made with these rows in sight covers. */
export const idsIn = (rows) =>
  CHILD_TABLES.flatMap((table) => rows[table].map(({ id }) => id)).sort();

/** The tables that hold something which no deletion of the job knew. */
export const tablesNotCovered = (rows) => {
  const covered = new Set(rows.job.deletionCovers);
  return CHILD_TABLES.filter((table) => rows[table].some(({ id }) => !covered.has(id)));
};

const reopenCountOf = ({ seals, notes }) =>
  Math.max(0, ...[...seals, ...notes].map((row) => row.reopenCount ?? 0));

/**
 * A deletion does not reach a photo that was sealed by a completion which it did not know of. A
 * reopening that it says it knew of counts only once the job has that reopening.
 */
export const isPhotoDeleted = ({ id, reopenCountAtDeletion = null }, rows) => {
  if (reopenCountAtDeletion === null) return false;
  const known = Math.min(reopenCountAtDeletion, reopenCountOf(rows));
  return !rows.seals.some(
    ({ reopenCount, snapshot }) =>
      reopenCount >= known && snapshot.photos.some((photo) => photo.id === id),
  );
};

/** The job's `status`, `completedAt`, `reopenCount` and `deleted`, and the `seal` that stands. */
export const jobStateOf = (rows) => {
  const latest = latestSeal(rows.seals);
  const reopenCount = reopenCountOf(rows);
  const seal = latest?.reopenCount === reopenCount ? latest : null;
  return {
    seal,
    status: seal ? 'completed' : 'open',
    completedAt: seal?.completedAt ?? null,
    reopenCount,
    deleted: Boolean(rows.job.isDeleteRequested) && tablesNotCovered(rows).length === 0,
  };
};
