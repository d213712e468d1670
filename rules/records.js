import { z } from 'zod';
import { EDITABLE_FIELDS } from './conflicts.js';
import { damageForm } from './damage.js';
import { fail, id, line, list, moment, optional, paragraph, sha256 } from './fields.js';
import { captionForm, editJobForm, jobForm, PHASES, REFUSAL_KINDS } from './forms.js';
import { LIMITS, ROWS_PER_JOB, UPLOAD_BYTE_LIMITS } from './limits.js';

const count = z.int32().min(0);
const byteSize = (kind) => optional(count.max(UPLOAD_BYTE_LIMITS[kind]));
const flag = z.boolean().default(false);
const orEmpty = (field) => field.transform((text) => text ?? '');
const ackText = orEmpty(paragraph(LIMITS.acknowledgement));

const editTime = z.int().min(0).optional();
const editedAt = (table) =>
  z
    .object(Object.fromEntries(EDITABLE_FIELDS[table].map((field) => [field, editTime])))
    .default({});

const ALL_ROWS_OF_A_JOB = Object.values(ROWS_PER_JOB).reduce((sum, limit) => sum + limit);

// The server's proof that it has taken this very record before. See server/services/receipts.js.
const receipt = optional(sha256);

const job = editJobForm.extend({
  id,
  ownerId: optional(id),
  orgId: optional(id),
  ackText,
  createdAt: optional(moment),
  updatedAt: moment,
  editedAt: editedAt('jobs'),
  isDeleteRequested: flag,
  // The ids of the rows that the deleting phones knew. Any other row keeps the job alive.
  deletionCovers: optional(list(id, ALL_ROWS_OF_A_JOB).transform((ids) => ids.sort())),
  // Set if the server had purged the job while a phone held unsent work, which became this job.
  purgedFrom: optional(z.enum(['company', 'account'])),
});

const photo = captionForm.extend({
  id,
  jobId: id,
  phase: z.enum(PHASES),
  pairedWith: optional(id),
  ...damageForm.shape,
  // The order of the shots, which holds even if the clock is changed during the job.
  position: count.default(0),
  takenAt: moment,
  width: count.min(1),
  height: count.min(1),
  sha256: optional(sha256),
  byteSize: byteSize('photo'),
  updatedAt: optional(moment),
  editedAt: editedAt('photos'),
  // Set once the photo is deleted, to the number of reopenings that the deleting phone knew of.
  reopenCountAtDeletion: optional(count),
});

const noteFields = z.object({
  id,
  jobId: id,
  authorId: optional(id),
  // Deleting a note empties its text.
  text: orEmpty(paragraph(LIMITS.note)),
  // New with each change of the text, so that a snapshot can tell of one without a clock.
  editId: optional(id),
  inReport: z.boolean().default(true),
  createdAt: moment,
  updatedAt: optional(moment),
  editedAt: editedAt('notes'),
  // A note with this is a reopening: the job's first, second, and so on.
  reopenCount: optional(count.min(1)),
  receipt,
});

const note = noteFields.superRefine(({ text, editId, inReport, reopenCount }, context) => {
  if (!text && !editId) fail(context, 'noteRequired', {}, 'text');
  if (reopenCount && (editId || !inReport)) fail(context, 'noteFixed');
});

const snapshot = z.object({
  ackText,
  job: jobForm,
  photos: list(
    photo
      .pick({ id: true, phase: true, caption: true, takenAt: true, sha256: true })
      .extend({ number: line(5), partnerId: optional(id), ...damageForm.shape }),
    ROWS_PER_JOB.photos,
  ),
  outcomeIds: list(id, ROWS_PER_JOB.outcomes).default([]),
  // Never their text, which can be deleted. A snapshot of 1.0.0 has null.
  notes: optional(list(z.object({ id, editId: optional(id) }), ROWS_PER_JOB.notes)),
});

const outcomeFields = z.object({
  id,
  jobId: id,
  type: z.enum(['signed', 'refused']),
  // A signature before work acknowledges the before photos. It is never the job's outcome.
  stage: z.enum(['beforeWork', 'afterWork']).default('afterWork'),
  refusalKind: optional(z.enum(REFUSAL_KINDS)),
  signerName: orEmpty(line(LIMITS.personName)),
  refusalReason: paragraph(LIMITS.refusalReason),
  recordedAt: moment,
  // Outcomes are only added. The highest position is the job's outcome; the rest are its history.
  position: count.default(0),
  reopenCount: count.default(0),
  snapshot: optional(snapshot),
  sha256: optional(sha256),
  byteSize: byteSize('signature'),
});

const outcome = outcomeFields.superRefine(({ type, stage, refusalKind, signerName }, context) => {
  const isUnattended = refusalKind === 'unattended';
  if (!isUnattended && !signerName) fail(context, 'nameRequired', {}, 'signerName');
  const isAtOdds = type === 'signed' ? refusalKind : stage === 'beforeWork';
  if (isAtOdds || (isUnattended && signerName)) fail(context, 'badSignOff');
});

const report = z.object({
  id,
  jobId: id,
  version: count.min(1),
  generatedAt: moment,
  photoCount: count,
  pageCount: optional(count),
  byteSize: byteSize('report'),
  format: z.enum(['full', 'compact']).default('full'),
  draft: flag,
  // A digest of what was printed; it differs from the job's once the report is out of date.
  contentKey: optional(sha256),
  fileName: line(200),
});

const seal = z.object({
  id,
  jobId: id,
  completedAt: moment,
  // How many reopenings the phone knew of, so that a stale one cannot close the job again.
  reopenCount: count,
  outcomeId: optional(id),
  acknowledgementId: optional(id),
  snapshot,
  receivedAt: optional(moment),
  receipt,
});

/** What a device pushes, by table. A row comes after the rows that it names. */
export const RECORD_SCHEMAS = {
  jobs: job,
  photos: photo,
  notes: note,
  outcomes: outcome,
  reports: report,
  seals: seal,
};

export const CHILD_TABLES = Object.keys(RECORD_SCHEMAS).slice(1);

/** What only the server sets, and a pull adds to each record. */
export const SERVER_FIELDS = {
  jobs: ['status', 'completedAt', 'reopenCount', 'deleted'],
  photos: ['remoteKey', 'deleted'],
  notes: [],
  outcomes: ['signatureKey'],
  reports: ['remoteKey'],
  seals: [],
};

const DEFAULTS = Object.fromEntries(
  Object.entries(RECORD_SCHEMAS).map(([table, { shape }]) => [
    table,
    Object.entries(shape).map(([field, type]) => [field, type.safeParse(undefined).data ?? null]),
  ]),
);

/** A row's pushed fields only, with a default for each that it lacks. */
export const toRecord = (table, row) =>
  Object.fromEntries(DEFAULTS[table].map(([field, value]) => [field, row[field] ?? value]));
