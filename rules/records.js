import { z } from 'zod';
import { id, line, moment, optional, paragraph, sha256 } from './fields.js';
import { captionForm, jobForm, noteForm, PHASES, signerForm } from './forms.js';
import { LIMITS, UPLOAD_BYTE_LIMITS } from './limits.js';

const count = z.int32().min(0);
const byteSize = (kind) => optional(count.max(UPLOAD_BYTE_LIMITS[kind]));
const flag = z.boolean().default(false);
const ackText = paragraph(LIMITS.acknowledgement).transform((text) => text ?? '');

const job = jobForm.extend({
  id,
  ownerId: optional(id),
  orgId: optional(id),
  status: z.enum(['open', 'completed']),
  ackText,
  completedAt: optional(moment),
  // How many reopenings the writer knew of, so a stale device cannot close the job again.
  reopenCount: count.default(0),
  createdAt: optional(moment),
  updatedAt: moment,
  deleted: flag,
});

const photo = captionForm.extend({
  id,
  jobId: id,
  phase: z.enum(PHASES),
  pairedWith: optional(id),
  // The order of the shots, which holds even if the clock is changed during the job.
  position: count.default(0),
  takenAt: moment,
  width: count.min(1),
  height: count.min(1),
  sha256: optional(sha256),
  byteSize: byteSize('photo'),
  updatedAt: optional(moment),
  deleted: flag,
});

const note = noteForm.extend({ id, jobId: id, authorId: optional(id), createdAt: moment });

const snapshot = z.object({
  ackText,
  job: jobForm,
  photos: z
    .array(
      photo
        .pick({ id: true, phase: true, caption: true, takenAt: true, sha256: true })
        .extend({ number: line(4), partnerId: optional(id) }),
    )
    .max(2 * LIMITS.photosPerJob),
});

const outcome = signerForm.extend({
  id,
  jobId: id,
  type: z.enum(['signed', 'refused']),
  refusalReason: paragraph(LIMITS.refusalReason),
  recordedAt: moment,
  // Outcomes are only added. The highest position is the job's outcome; the rest are its history.
  position: count.default(0),
  snapshot: optional(snapshot),
  sha256: optional(sha256),
  byteSize: byteSize('signature'),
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

/** What a device pushes, by table. */
export const RECORD_SCHEMAS = {
  jobs: job,
  photos: photo,
  notes: note,
  outcomes: outcome,
  reports: report,
};

/** What only the server sets, and a pull adds to each record. */
export const SERVER_FIELDS = {
  jobs: [],
  photos: ['remoteKey', 'late'],
  notes: [],
  outcomes: ['signatureKey', 'late'],
  reports: ['remoteKey'],
};
