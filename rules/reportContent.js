import { notesInReport, signOffsOf, withoutExtras } from './arrangeJob.js';
import { takeSnapshot } from './signOff.js';

/**
 * What a report of the job says, as text. It is the same on every device, so it leaves out
 * files, sync state and the letterhead. An id stands for whatever about its record never changes.
 * Saved reports carry its SHA-256, so an unchanged job must keep this text from release to release.
 */
const contentOf = (view) => {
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

/** Whether neither the server nor this phone has the file of a photo or signed sign-off. */
export const isNotUploaded = ({ fileState, remoteKey, signatureKey }) =>
  fileState === 'remote' && !remoteKey && !signatureKey;

/**
 * What a report that is up to date may say. The first is what one made now says, and names the
 * files that it must do without, so that it goes out of date when they come. An extra photo
 * does not change the completed job, so it outdates no report.
 */
export const currentReportContents = (view) => {
  const signed = signOffsOf(view).filter(({ type }) => type === 'signed');
  const gaps = [...view.photos, ...signed].filter(isNotUploaded).map(({ id }) => id);
  const content = contentOf(view);
  const asSealed = contentOf({ ...view, photos: withoutExtras(view.photos) });
  return [...new Set([content + gaps, content, asSealed])];
};
