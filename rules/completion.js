import { PHASES } from './forms.js';

/** What stands between a job and completion: any of 'before', 'after' and 'outcome', in that order. */
export const missingForCompletion = ({ photos, outcome }) => [
  ...PHASES.filter((phase) => !photos.some((photo) => photo.phase === phase)),
  ...(outcome ? [] : ['outcome']),
];

/** What the worker does next: 'before', 'after', 'outcome', 'complete', 'report', and at last 'reports'. */
export const mainActionOf = ({ job, photos, outcome, hasCurrentReport }) => {
  if (job.status === 'completed') return hasCurrentReport ? 'reports' : 'report';
  return missingForCompletion({ photos, outcome })[0] ?? 'complete';
};

/** Whether the job has before photos, and nothing yet that shows the work to have begun. */
export const isWorkAhead = ({ photos, outcome }) =>
  !outcome && photos.length > 0 && photos.every((photo) => photo.phase === 'before');

/** The calendar day that a job is listed and filtered under. */
export const jobDay = (job) => (job.scheduledAt ?? job.createdAt ?? job.updatedAt).slice(0, 10);

const REOPENED_BY = { admin: 'Reopened by a company admin.', worker: 'Reopened by the worker.' };

/** The text of the note that logs a reopening. It names no one, so no name outlives its account. */
export const reopeningText = (role, reason) =>
  reason ? `${REOPENED_BY[role]} Reason: ${reason}` : REOPENED_BY[role];

/** Whether a worker wrote this note, as opposed to one that logs a reopening or an admin's act. */
export const isOwnWords = (note) => !note.reopenCount && !note.receipt;
