import { PHASES } from './forms.js';
import { isPhotoDeleted, jobStateOf, latestSeal, tablesNotCovered } from './jobState.js';
import { arrangePhotos, inPhase, photoNumber } from './photoOrder.js';

// Numbers are counted here, not read from the seal, because they become file names.
const sealedPhotos = (seal, livePhotos) => {
  const stored = new Map(livePhotos.map((photo) => [photo.id, photo]));
  const sealedIds = new Set(seal.snapshot.photos.map(({ id }) => id));
  const inOrder = [
    ...seal.snapshot.photos.map((asSealed) => ({ ...stored.get(asSealed.id), ...asSealed })),
    ...livePhotos
      .filter(({ id }) => !sealedIds.has(id))
      .map((photo) => ({ ...photo, partnerId: null, isExtra: true })),
  ];
  return PHASES.flatMap((phase) =>
    inPhase(inOrder, phase)
      .map((photo, index) => ({ ...photo, number: photoNumber(phase, index) }))
      .filter(({ id }) => stored.has(id)),
  );
};

const byRecordedOrder = (a, b) =>
  a.reopenCount - b.reopenCount ||
  a.position - b.position ||
  Date.parse(a.recordedAt) - Date.parse(b.recordedAt) ||
  (a.id < b.id ? -1 : 1);

export const isBeforeWork = (signOff) => signOff.stage === 'beforeWork';

/** The `outcome`, `acknowledgement` and `otherOutcomes` of a job whose present `seal` may be null. */
export const arrangeOutcomes = (rows, seal) => {
  const ordered = [...rows.outcomes].sort(byRecordedOrder).map((outcome) => ({
    ...outcome,
    isExtra: seal !== null && !seal.snapshot.outcomeIds.includes(outcome.id),
  }));
  const latest = latestSeal(rows.seals);
  // What was sealed stays the job's after a reopening too, until somebody records another.
  const current = (signOffs, sealedId) =>
    signOffs.findLast((each) => !latest || (!seal && each.reopenCount > latest.reopenCount)) ??
    signOffs.find(({ id }) => id === sealedId) ??
    null;
  const outcome = current(
    ordered.filter((each) => !isBeforeWork(each)),
    latest?.outcomeId,
  );
  const acknowledgement = current(ordered.filter(isBeforeWork), latest?.acknowledgementId);
  const isEarlier = (other) =>
    ordered.indexOf(other) < ordered.indexOf(isBeforeWork(other) ? acknowledgement : outcome);
  const otherOutcomes = ordered
    .filter((other) => other !== outcome && other !== acknowledgement)
    .map((other) => ({ ...other, isReplaced: !other.isExtra && isEarlier(other) }));
  return { outcome, acknowledgement, otherOutcomes };
};

/** 'signed', 'refused', 'unattended' or 'deliveryRefused', and null for no outcome. */
export const outcomeKindOf = (outcome) => outcome?.refusalKind ?? outcome?.type ?? null;

/** Every signature and refusal of an arranged job. */
export const signOffsOf = ({ otherOutcomes, acknowledgement, outcome }) =>
  [...otherOutcomes, acknowledgement, outcome].filter(Boolean);

/**
 * A job's rows as every screen, report and export shows them. A completed job's photos,
 * acknowledgement and outcome are the seal's. A photo or sign-off from another phone that the seal
 * does not name comes after them, marked `isExtra`.
 *
 * - `outcome` is the signature or refusal that completion needs, or null. One whose `refusalKind`
 *   is 'unattended' has no `signerName`. With any kind, `refusalReason` may be null.
 * - `acknowledgement` is the latest signature before work, or null. Its snapshot has its own
 *   wording, and only the before photos.
 * - `otherOutcomes` are the rest, oldest first. Unless one `isReplaced`, it is from another phone.
 * - `notes` leaves out the `deletedNotes`. A report prints only those of `notesInReport`.
 * - `job.privateNote` is for the worker's screens only.
 *
 * What has changed since a sign-off is in signOff.js: `changesSinceSignOff` and `noteChangesSince`.
 */
export const arrangeJob = (rows) => {
  const { seal, ...state } = jobStateOf(rows);
  const livePhotos = arrangePhotos(
    rows.photos.map((photo) => ({
      ...photo,
      deleted: isPhotoDeleted(photo, rows),
      isExtra: false,
    })),
  );
  const notes = [...rows.notes].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const wasDeleted = Boolean(rows.job.deletionCovers) && !state.deleted;
  return {
    job: { ...rows.job, ...state, ackText: seal?.snapshot.ackText ?? rows.job.ackText },
    seal,
    photos: seal ? sealedPhotos(seal, livePhotos) : livePhotos,
    notes: notes.filter((note) => note.text),
    deletedNotes: notes.filter((note) => !note.text),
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

/** A note that 1.0.0 left on the server has no `inReport`, and is printed. */
export const notesInReport = (notes) => notes.filter((note) => note.inReport !== false);
