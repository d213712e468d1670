import { jobForm } from './forms.js';

// Server and device merge with the same functions. The order in which versions meet makes no
// difference to the result, so every device ends with the same record.

const JOB_EDITS = [...Object.keys(jobForm.shape), 'ackText', 'deleted', 'updatedAt'];
const JOB_STATUS = ['status', 'completedAt', 'reopenCount'];
const PHOTO_EDITS = ['caption', 'phase', 'pairedWith', 'updatedAt'];

const pick = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));

const toMs = (moment) => (moment ? Date.parse(moment) : 0);

/** The fields of whichever version leads. A dead heat goes by content, which both sides can see. */
const leading = (a, b, fields, lead) => {
  const [first, second] = [pick(a, fields), pick(b, fields)];
  if (lead !== 0) return lead > 0 ? first : second;
  return JSON.stringify(first) >= JSON.stringify(second) ? first : second;
};

const editLead = (a, b) => toMs(a.updatedAt) - toMs(b.updatedAt);

const statusLead = (a, b) =>
  a.reopenCount - b.reopenCount ||
  (a.status === 'completed') - (b.status === 'completed') ||
  toMs(b.completedAt) - toMs(a.completedAt);

/** The later edit wins. The status goes apart from it, so only a reopening undoes a completion. */
export const mergeJob = (kept, incoming) => ({
  ...kept,
  ...leading(kept, incoming, JOB_EDITS, editLead(kept, incoming)),
  ...leading(kept, incoming, JOB_STATUS, statusLead(kept, incoming)),
});

/** The later caption, phase and pair win. A deletion is final, because the files went with it. */
export const mergePhoto = (kept, incoming) => ({
  ...kept,
  ...leading(kept, incoming, PHOTO_EDITS, editLead(kept, incoming)),
  deleted: kept.deleted || incoming.deleted,
});

/** An edit from a clock that runs ahead counts as made now, or it would outrank every later edit. */
export const clampToNow = (incoming, kept, nowMs) => {
  const latestMs = Math.max(nowMs, toMs(kept?.updatedAt) + 1);
  if (toMs(incoming.updatedAt) <= latestMs) return incoming;
  return { ...incoming, updatedAt: new Date(latestMs).toISOString() };
};
