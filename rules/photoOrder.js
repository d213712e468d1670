import { damageOf, withDamage } from './damage.js';

const PREFIXES = { before: 'B', after: 'A' };

export const photoNumber = (phase, index) => `${PREFIXES[phase]}${index + 1}`;

const byShotOrder = (a, b) =>
  a.position - b.position ||
  Date.parse(a.takenAt) - Date.parse(b.takenAt) ||
  (a.id < b.id ? -1 : 1);

/**
 * A job's live photos as every screen and the report show them: the befores, then the afters, in
 * shot order, each with its `number` (B1, A1) and its `partnerId`. One with a ring `isDamage`.
 *
 * Two phones can claim the same before photo, or pair with one that the other deleted, so a
 * stored `pairedWith` counts only if it names a before photo that no later shot has claimed.
 */
export const arrangePhotos = (photos) => {
  const live = photos.filter((photo) => !photo.deleted).sort(byShotOrder);
  const [befores, afters] = Object.keys(PREFIXES).map((phase) =>
    live
      .filter((photo) => photo.phase === phase)
      .map((photo, index) => ({
        ...photo,
        ...damageOf(photo),
        number: photoNumber(phase, index),
        partnerId: null,
      })),
  );
  const beforesById = new Map(befores.map((photo) => [photo.id, photo]));
  for (const after of [...afters].reverse()) {
    const before = beforesById.get(after.pairedWith);
    if (before && !before.partnerId) {
      before.partnerId = after.id;
      after.partnerId = before.id;
    }
  }
  return [...befores, ...afters];
};

export const inPhase = (photos, phase) => photos.filter((photo) => photo.phase === phase);

export const countPhotos = (photos) => ({
  before: inPhase(photos, 'before').length,
  after: inPhase(photos, 'after').length,
  damage: withDamage(photos).length,
});

/**
 * The first before photo that is neither matched nor skipped, going round from `previousId`. That
 * one comes first, so it is offered again when its after photo is deleted for a retake.
 */
export const nextUnmatched = (arrangedPhotos, { previousId, skippedIds = [] } = {}) => {
  const befores = inPhase(arrangedPhotos, 'before');
  const start = Math.max(
    0,
    befores.findIndex((photo) => photo.id === previousId),
  );
  const round = [...befores.slice(start), ...befores.slice(0, start)];
  return round.find((photo) => !photo.partnerId && !skippedIds.includes(photo.id)) ?? null;
};
