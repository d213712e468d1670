import { notesInReport } from './arrangeJob.js';
import { takeSnapshot } from './signOff.js';

/**
 * What a report of the job says, as text. It is the same on every device, so it leaves out
 * files, sync state and the letterhead. An id stands for whatever about its record never changes.
 * Saved reports carry its SHA-256, so an unchanged job must keep this text from release to release.
 */
export const reportContentOf = (view) => {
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
  return JSON.stringify(content);
};
