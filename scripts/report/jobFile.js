import { existsSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { z } from 'zod';
import { contactLineForm } from '../../rules/accounts.js';
import { damageForm } from '../../rules/damage.js';
import { line, optional, paragraph, validate } from '../../rules/fields.js';
import {
  captionForm,
  editJobForm,
  jobForm,
  noteForm,
  PHASES,
  refusalForm,
  reopeningForm,
  signerForm,
} from '../../rules/forms.js';
import { LIMITS, ROWS_PER_JOB } from '../../rules/limits.js';

// Databases and other languages write a space for the T, or leave the offset's colon out.
const moment = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, error: 'Write a time like 2027-03-01T09:00:00+01:00.' }));

const withRefusalRules = (refusal, context) => {
  const { data, error } = refusalForm.safeParse(refusal);
  for (const issue of error?.issues ?? []) context.addIssue(issue);
  return { ...refusal, ...data };
};

const schemaFor = (folder) => {
  const file = z
    .string()
    .transform((path) => resolve(folder, path.replaceAll('\\', '/')))
    .refine(existsSync, { error: ({ input }) => `There is no file at ${input}.` });
  const list = (item, limit) =>
    optional(z.array(item).max(limit)).transform((items) => items ?? []);
  const label = optional(z.union([z.string(), z.number().transform(String)]));

  const flag = (usual) => z.boolean().default(usual);

  const photo = captionForm.extend({
    ...damageForm.shape,
    id: label,
    phase: z.enum(PHASES),
    file,
    takenAt: moment,
    pairedWith: label,
    isExtra: flag(false),
    isUploaded: flag(true),
  });
  const recorded = { recordedAt: moment, ackText: paragraph(LIMITS.acknowledgement) };
  const signed = signerForm.extend({ ...recorded, signature: file, isUploaded: flag(true) });
  const outcome = z.discriminatedUnion('type', [
    signed.extend({ type: z.literal('signed') }),
    refusalForm.in.extend({ ...recorded, type: z.literal('refused') }).transform(withRefusalRules),
  ]);
  const note = noteForm.extend({ createdAt: moment, inReport: flag(true) });
  return z.object({
    business: optional(
      contactLineForm.extend({ reportName: line(LIMITS.businessName), logo: optional(file) }),
    ),
    worker: line(LIMITS.personName),
    job: editJobForm.extend({
      scheduledAt: optional(z.iso.date('Write a date like 2027-03-01.')),
      status: z.enum(['open', 'completed']),
      ackText: paragraph(LIMITS.acknowledgement),
      completedAt: optional(moment),
    }),
    photos: list(photo, LIMITS.photosPerJob),
    notes: list(note, LIMITS.notesPerJob),
    acknowledgement: optional(signed),
    outcome: optional(outcome),
    replacedOutcomes: list(outcome, ROWS_PER_JOB.outcomes),
    reopenings: list(reopeningForm.extend({ createdAt: moment }), LIMITS.notesPerJob),
    corrections: optional(z.partialRecord(jobForm.keyof(), z.string().nullable())),
    firstIssuedAt: optional(moment),
  });
};

const checkPairs = (photos) => {
  const claimed = new Set();
  for (const [index, { id, phase, pairedWith }] of photos.entries()) {
    const refuse = (field, cause) => {
      throw new Error(`photos.${index}.${field}: ${cause}`);
    };
    if (id && photos.findIndex((other) => other.id === id) < index) {
      refuse('id', `Another photo is also called "${id}".`);
    }
    if (!pairedWith) continue;
    if (phase !== 'after') refuse('pairedWith', 'Only an after photo names its pair.');
    if (!photos.some((other) => other.id === pairedWith && other.phase === 'before')) {
      refuse('pairedWith', `No before photo is called "${pairedWith}".`);
    }
    if (claimed.has(pairedWith)) refuse('pairedWith', `"${pairedWith}" already has a pair.`);
    claimed.add(pairedWith);
  }
};

/** A job file's content, checked by the app's own rules, with its paths made absolute. */
export const readJobFile = (path) => {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
    const content = validate(schemaFor(dirname(path)), JSON.parse(text));
    checkPairs(content.photos);
    validate(jobForm, { ...content.job, ...content.corrections });
    return content;
  } catch (error) {
    const causes = {
      ENOENT: 'There is no such file.',
      ERR_ENCODING_INVALID_ENCODED_DATA: 'It is not UTF-8 text. Save it as UTF-8.',
    };
    const syntax = error instanceof SyntaxError && `It is not valid JSON. ${error.message}`;
    throw new Error(`${path}: ${causes[error.code] || syntax || error.message}`, { cause: error });
  }
};
