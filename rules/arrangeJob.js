import { PHASES } from './forms.js';
import { isPhotoDeleted, jobStateOf, latestSeal, tablesNotCovered } from './jobState.js';
import { arrangePhotos, inPhase, photoNumber } from './photoOrder.js';

const sealedPhotos = (seal, livePhotos) => {
  const unsealed = new Map(livePhotos.map((photo) => [photo.id, photo]));
  const sealed = seal.snapshot.photos.flatMap((asSealed) => {
    const photo = unsealed.get(asSealed.id);
    unsealed.delete(asSealed.id);
    return photo ? [{ ...photo, ...asSealed }] : [];
  });
  return PHASES.flatMap((phase) => {
    const sealedCount = inPhase(seal.snapshot.photos, phase).length;
    const extras = inPhase([...unsealed.values()], phase).map((photo, index) => ({
      ...photo,
      number: photoNumber(phase, sealedCount + index),
      partnerId: null,
      isExtra: true,
    }));
    return [...inPhase(sealed, phase), ...extras];
  });
};

const byRecordedOrder = (a, b) =>
  a.reopenCount - b.reopenCount ||
  a.position - b.position ||
  Date.parse(a.recordedAt) - Date.parse(b.recordedAt) ||
  (a.id < b.id ? -1 : 1);

// A sealed outcome stays the job's after a reopening too, until somebody records another.
const arrangeOutcomes = (rows, seal) => {
  const ordered = [...rows.outcomes].sort(byRecordedOrder).map((outcome) => ({
    ...outcome,
    isExtra: seal !== null && !seal.snapshot.outcomeIds.includes(outcome.id),
  }));
  const latest = latestSeal(rows.seals);
  const since = ordered.filter((each) => !latest || each.reopenCount > latest.reopenCount);
  const outcome =
    (!seal && since.at(-1)) || (ordered.find(({ id }) => id === latest?.outcomeId) ?? null);
  return { outcome, otherOutcomes: ordered.filter((other) => other !== outcome) };
};

/**
 * A job's rows as every screen, report and export shows them. A completed job's photos,
 * acknowledgement and outcome are the seal's. A photo or sign-off from another phone that the seal
 * does not name comes after them, marked `isExtra`.
 */
export const arrangeJob = (rows) => {
  const { seal, ...state } = jobStateOf(rows);
  const livePhotos = arrangePhotos(
    rows.photos.map((photo) => ({
      ...photo,
      deleted: isPhotoDeleted(photo, rows.seals),
      isExtra: false,
    })),
  );
  const notes = [...rows.notes].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const wasDeleted = Boolean(rows.job.deletionCovers) && !state.deleted;
  return {
    job: { ...rows.job, ...state, ackText: seal?.snapshot.ackText ?? rows.job.ackText },
    seal,
    photos: seal ? sealedPhotos(seal, livePhotos) : livePhotos,
    notes,
    /** The notes that log the job's reopenings, oldest first. */
    reopenings: notes
      .filter((note) => note.reopenCount)
      .sort((a, b) => a.reopenCount - b.reopenCount),
    ...arrangeOutcomes(rows, seal),
    /** If the job is back from a deletion, the tables whose rows brought it back; none for an edit. */
    backBecauseOf: wasDeleted ? tablesNotCovered(rows) : null,
  };
};

/** The photos that are part of the job, without the extra ones. */
export const withoutExtras = (photos) => photos.filter((photo) => !photo.isExtra);
