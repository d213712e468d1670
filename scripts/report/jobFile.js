import { existsSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { z } from 'zod';
import { line, optional, paragraph, validate } from '../../rules/fields.js';
import {
  captionForm,
  jobForm,
  noteForm,
  PHASES,
  refusalForm,
  signerForm,
} from '../../rules/forms.js';
import { LIMITS } from '../../rules/limits.js';

// Databases and other languages write a space for the T, or leave the offset's colon out.
const moment = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, error: 'Write a time like 2027-03-01T09:00:00+01:00.' }));

const schemaFor = (folder) => {
  const file = z
    .string()
    .transform((path) => resolve(folder, path.replaceAll('\\', '/')))
    .refine(existsSync, { error: ({ input }) => `There is no file at ${input}.` });
  const list = (item, limit) =>
    optional(z.array(item).max(limit)).transform((items) => items ?? []);
  const label = optional(z.union([z.string(), z.number().transform(String)]));

  const photo = captionForm.extend({
    id: label,
    phase: z.enum(PHASES),
    file,
    takenAt: moment,
    pairedWith: label,
  });
  const outcome = z.discriminatedUnion('type', [
    signerForm.extend({ type: z.literal('signed'), signature: file, recordedAt: moment }),
    refusalForm.extend({ type: z.literal('refused'), recordedAt: moment }),
  ]);
  return z.object({
    business: optional(z.object({ reportName: line(LIMITS.businessName), logo: optional(file) })),
    worker: line(LIMITS.personName),
    job: jobForm.extend({
      scheduledAt: optional(z.iso.date('Write a date like 2027-03-01.')),
      status: z.enum(['open', 'completed']),
      ackText: paragraph(LIMITS.acknowledgement),
      completedAt: optional(moment),
    }),
    photos: list(photo, LIMITS.photosPerJob),
    notes: list(noteForm.extend({ createdAt: moment }), LIMITS.notesPerJob),
    outcome: optional(outcome),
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
