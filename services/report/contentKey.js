import { sha256Hex } from '../../device/crypto';
import { notesInReport } from '../../rules/arrangeJob';
import { takeSnapshot } from '../../rules/signOff';

/**
 * A digest of what a report of the job says. It is the same on every device, so it leaves out
 * files, sync state and the letterhead. An id stands for whatever about its record never changes.
 * Saved reports carry it, so a job that has not changed must keep its digest from release to release.
 */
export const contentKeyOf = (view) => {
  const { job, photos, notes, deletedNotes, outcome, acknowledgement, otherOutcomes } = view;
  const content = [
    { ackText: job.ackText, job: takeSnapshot(view).job, photos: [] },
    job.status,
    job.completedAt && Date.parse(job.completedAt),
    photos.map((photo) => [
      photo.id,
      photo.phase,
      photo.caption,
      photo.partnerId,
      photo.isExtra,
      ...(photo.isDamage ? [photo.marks] : []),
    ]),
    notesInReport([...notes, ...deletedNotes])
      .map((note) => note.id + (note.editId ?? ''))
      .sort(),
    [outcome, ...otherOutcomes].map((each) => each && [each.id, each.isExtra]),
    ...(acknowledgement ? [acknowledgement.id] : []),
  ];
  return sha256Hex(new TextEncoder().encode(JSON.stringify(content)));
};
