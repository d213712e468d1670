// Release 1.0.0 kept completions, reopenings and deletions as flags. The device and the server
// both turn them into records with this, so that they come to the same ones.
import { arrangeJob } from './arrangeJob.js';
import { missingForCompletion, reopeningText } from './completion.js';
import { idsIn } from './jobState.js';
import { sealOf } from './signOff.js';

const EDITED_TOGETHER = {
  jobs: [
    ...['reference', 'serviceType', 'customerName', 'customerPhone', 'customerEmail'],
    ...['siteAddress', 'itemDescription', 'scheduledAt', 'ackText', 'isDeleteRequested'],
  ],
  photos: ['caption', 'phase', 'pairedWith'],
};

const editTimes = (table, { updatedAt }) =>
  Object.fromEntries(
    EDITED_TOGETHER[table].map((field) => [field, updatedAt ? Date.parse(updatedAt) : 0]),
  );

const numberReopenings = ({ job, notes }) =>
  notes
    .filter((note) => job.reopenCount > 0 && note.text.startsWith(reopeningText('admin')))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .map((note, index) => ({ ...note, reopenCount: Math.max(1, job.reopenCount - index) }));

// What came late stays out of the seal, unless it was signed for or the job is not whole without it.
const sealCompletion = ({ job, photos, outcomes }) => {
  const arrange = (isSealed) =>
    arrangeJob({
      job: { ...job, deletionCovers: null, isDeleteRequested: false },
      photos: photos.filter(isSealed),
      outcomes: outcomes.filter(isSealed).map((outcome) => ({ ...outcome, reopenCount: 0 })),
      notes: [],
      seals: [],
    });
  const signedFor = arrange(({ late }) => !late).outcome?.snapshot?.photos ?? [];
  const inTime = arrange((row) => !row.late || signedFor.some(({ id }) => id === row.id));
  const view = missingForCompletion(inTime).length === 0 ? inTime : arrange(() => true);
  // The id follows from the job's, so the phones and the server make one seal between them.
  // It never equals the job's, because some of its bits are always flipped.
  const ending = parseInt(job.id.slice(-4), 16) ^ (job.reopenCount + 1);
  const id = job.id.slice(0, -4) + ending.toString(16).padStart(4, '0');
  const completedAt = job.completedAt ?? job.updatedAt;
  const seal = sealOf(view, { id, completedAt });
  // Which notes the job had at its completion was not recorded.
  return { ...seal, reopenCount: job.reopenCount, snapshot: { ...seal.snapshot, notes: null } };
};

/** Takes one job's rows as 1.0.0 stored them, and gives those that are new or changed, by table. */
export const upgradeFromRelease1 = (rows) => {
  const { job } = rows;
  const photos = rows.photos.map((photo) => ({
    ...photo,
    editedAt: editTimes('photos', photo),
    reopenCountAtDeletion: photo.deleted ? job.reopenCount : null,
  }));
  const seals = job.status === 'completed' ? [sealCompletion({ ...rows, photos })] : [];
  const deletion = {
    isDeleteRequested: job.deleted,
    deletionCovers: job.deleted ? idsIn({ ...rows, seals }) : null,
  };
  return {
    jobs: [{ ...job, ...deletion, editedAt: editTimes('jobs', job) }],
    photos,
    notes: numberReopenings(rows),
    seals,
  };
};
