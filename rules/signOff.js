import { isBeforeWork, notesInReport, signOffsOf, withoutExtras } from './arrangeJob.js';
import { missingForCompletion } from './completion.js';
import { changedValues } from './conflicts.js';
import { damageOf } from './damage.js';
import { jobForm } from './forms.js';

const JOB_FIELDS = Object.keys(jobForm.shape);
const PHOTO_FIELDS = ['id', 'number', 'phase', 'caption', 'partnerId', 'takenAt', 'sha256'];

const pick = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));

/** What is in front of the customer at a sign-off, or of the worker at a completion. */
export const takeSnapshot = (view) => ({
  ackText: view.job.ackText,
  job: pick(view.job, JOB_FIELDS),
  photos: view.photos.map((photo) => ({ ...pick(photo, PHOTO_FIELDS), ...damageOf(photo) })),
  outcomeIds: signOffsOf(view).map(({ id }) => id),
  notes: view.notes.map(({ id, editId = null }) => ({ id, editId })),
});

/** An arranged job as the customer sees it before work: its before photos, under `ackText`. */
export const asBeforeWork = (view, ackText) => ({
  ...view,
  job: { ...view.job, ackText },
  photos: view.photos.filter((photo) => photo.phase === 'before'),
});

/** The record of completing an arranged job now. */
export const sealOf = (view, { id, completedAt }) => ({
  id,
  jobId: view.job.id,
  completedAt,
  reopenCount: view.job.reopenCount,
  outcomeId: view.outcome?.id ?? null,
  acknowledgementId: view.acknowledgement?.id ?? null,
  snapshot: takeSnapshot(view),
});

const differences = (was, now, fields) =>
  Object.keys(changedValues(was, pick(now, fields))).map((field) => ({
    field,
    was: was[field],
    now: now[field],
  }));

const damageChanges = (...sides) => {
  const [was, now] = sides.map(damageOf).map(({ isDamage, marks }) => ({
    damage: { isDamage, marks: marks.map(({ x, y, radius }) => ({ x, y, radius })) },
  }));
  return differences(was, now, ['damage']);
};

// Told from the after photo's side only, and by the numbers that each list uses.
const pairChanges = (shown, photo, numberOf) => {
  const isChanged = shown.number && photo.phase === 'after' && shown.partnerId !== photo.partnerId;
  return isChanged
    ? [{ field: 'pair', was: numberOf.was(shown.partnerId), now: numberOf.now(photo.partnerId) }]
    : [];
};

/**
 * How the job differs from a snapshot. Each change is one of
 * `{kind: 'job', field, was, now}`, `{kind: 'photoChanged', photo, shownNumber, field, was, now}`,
 * `{kind: 'photoAdded', photo}` and `{kind: 'photoRemoved', photo}`. For the field `damage`, `was`
 * and `now` are `{isDamage, marks}`.
 */
export const changesSince = (snapshot, job, arrangedPhotos) => {
  const shown = new Map(snapshot.photos.map((photo) => [photo.id, photo]));
  const kept = new Map(arrangedPhotos.map((photo) => [photo.id, photo]));
  const numberOf = { was: (id) => shown.get(id)?.number, now: (id) => kept.get(id)?.number };
  const changesTo = (photo, was) =>
    [
      ...differences(was, photo, ['phase', 'caption', 'sha256']),
      ...damageChanges(was, photo),
      ...pairChanges(was, photo, numberOf),
    ]
      // A photo that was still in the queue had no hash yet.
      .filter((change) => change.field !== 'sha256' || change.was)
      .map((change) => ({ kind: 'photoChanged', photo, shownNumber: was.number, ...change }));
  const shownJob = { ...snapshot.job, ackText: snapshot.ackText };
  return [
    ...differences(shownJob, job, [...JOB_FIELDS, 'ackText']).map((change) => ({
      kind: 'job',
      ...change,
    })),
    ...arrangedPhotos.flatMap((photo) =>
      shown.has(photo.id) ? changesTo(photo, shown.get(photo.id)) : [{ kind: 'photoAdded', photo }],
    ),
    ...snapshot.photos
      .filter((photo) => !kept.has(photo.id))
      .map((photo) => ({ kind: 'photoRemoved', photo })),
  ];
};

const isLater = (moment, signOff) => Date.parse(moment) > Date.parse(signOff.recordedAt);

const addsPhotoIn = (phases, { kind, photo }) =>
  kind === 'photoAdded' && phases.includes(photo.phase);
const isWork = (change) =>
  ['ackText', 'pair'].includes(change.field) || addsPhotoIn(['after'], change);

/**
 * The changes to an arranged job since any one of its sign-offs, in the form of `changesSince`.
 * The after photos that follow a signature before work are none, nor is the job's own wording. Nor
 * are the photos that completion still needed when nobody was there, or the delivery was refused.
 */
export const changesSinceSignOff = (signOff, view) => {
  const { snapshot } = signOff;
  const photos = withoutExtras(view.photos);
  if (!snapshot) {
    // With no snapshot, only the clock can tell that a photo came later.
    const added = photos.filter((photo) => isLater(photo.takenAt, signOff));
    return added.map((photo) => ({ kind: 'photoAdded', photo }));
  }
  // A photo that the completion did not include is kept, so it was not removed.
  const extraIds = new Set(view.photos.filter(({ isExtra }) => isExtra).map(({ id }) => id));
  const changes = changesSince(snapshot, view.job, photos).filter(
    ({ photo }) => !extraIds.has(photo?.id),
  );
  if (isBeforeWork(signOff)) return changes.filter((change) => !isWork(change));
  const awaited = signOff.refusalKind ? missingForCompletion(snapshot) : [];
  return changes.filter((change) => !addsPhotoIn(awaited, change));
};

/** How many such changes the screens tell of. Without a snapshot, none is certain. */
export const countChangesSince = (signOff, view) =>
  signOff?.snapshot ? changesSinceSignOff(signOff, view).length : 0;

/**
 * What became of the report's notes since a sign-off, each as `{kind, note}` with a kind of
 * 'noteAdded', 'noteEdited' or 'noteDeleted'. Only a sign-off of 1.0.0 needs the clock for this.
 */
export const noteChangesSince = (signOff, { notes, deletedNotes }) => {
  const known = signOff.snapshot?.notes;
  const editIds = new Map(known?.map(({ id, editId }) => [id, editId]));
  const wasThere = (note) => (known ? editIds.has(note.id) : !isLater(note.createdAt, signOff));
  const kindOf = (note) => {
    if (!note.text) return wasThere(note) && 'noteDeleted';
    if (!wasThere(note)) return 'noteAdded';
    return (note.editId ?? null) !== (editIds.get(note.id) ?? null) && 'noteEdited';
  };
  return notesInReport([...notes, ...deletedNotes])
    .map((note) => ({ kind: kindOf(note), note }))
    .filter(({ kind }) => kind);
};

const SHORTEST_SIGNATURE = 40;

/** The parts of strokes that lie on a pad of this size. A finger that has left it leaves no ink. */
export const inkOnPad = (strokes, { width, height }) =>
  strokes.flatMap((points) => {
    const parts = [[]];
    for (const point of points) {
      const isOnPad = point.x >= 0 && point.x <= width && point.y >= 0 && point.y <= height;
      if (isOnPad) parts.at(-1).push(point);
      else parts.push([]);
    }
    return parts.filter((part) => part.length > 0);
  });

/** Whether strokes (lists of `{x, y}` in screen points) are more than a dot or a slip of the finger. */
export const isSignature = (strokes) => {
  const steps = strokes.flatMap((points) =>
    points.slice(1).map(({ x, y }, index) => Math.hypot(x - points[index].x, y - points[index].y)),
  );
  return steps.reduce((sum, step) => sum + step, 0) >= SHORTEST_SIGNATURE;
};
