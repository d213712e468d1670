import { z } from 'zod';
import { LIMITS } from './limits.js';
import { Problem, problemMessage } from './problems.js';
import { cleanLine, cleanText, countCharacters } from './text.js';

/** A rule on a whole form names the `field` to show its problem at. */
export const fail = (context, problem, details = {}, field = null) =>
  context.addIssue({
    ...(field && { path: [field] }),
    code: 'custom',
    message: problemMessage(problem, details),
    params: { problem, details },
  });

const MOST_TO_CLEAN_AWAY = 10_000;

const limited = (clean) => (limit, requiredProblem) =>
  z
    .string()
    .nullish()
    .transform((typed, context) => {
      // Text that no cleaning could bring within the limit is refused unread.
      const isHopeless = typed?.length > 4 * limit + MOST_TO_CLEAN_AWAY;
      const text = isHopeless ? typed : clean(typed ?? '');
      const length = isHopeless ? typed.length : countCharacters(text);
      if (length === 0 && requiredProblem) fail(context, requiredProblem);
      if (length > limit) fail(context, 'tooLong', { limit, length });
      return text || null;
    });

/** `line(limit)` turns blank into null; `line(limit, problemCode)` refuses it. */
export const line = limited(cleanLine);
export const paragraph = limited(cleanText);

export const formatted = (field, isValid, problem) =>
  field.superRefine((text, context) => {
    if (text !== null && !isValid(text)) fail(context, problem);
  });

const EMAIL = /^[^\s@,;:<>()[\]\\"]+@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const PHONE_EXTENSION = /[ ,;]*(extension|extn?\.?|x|#) ?\d{1,6}$/i;

const isPhone = (text) => {
  const number = text.normalize('NFKC').replace(PHONE_EXTENSION, '').replace('(0)', '');
  const digits = number.match(/\p{Nd}/gu)?.length ?? 0;
  return /^\(?\+?[\p{Nd}\p{Pd} ()./]+$/u.test(number) && digits >= 5 && digits <= 15;
};

export const email = (requiredProblem) =>
  formatted(line(LIMITS.email, requiredProblem), (text) => EMAIL.test(text), 'badEmail');
export const phone = formatted(line(LIMITS.phone), isPhone, 'badPhone');
export const day = formatted(line(10), (text) => z.iso.date().safeParse(text).success, 'badDate');

export const id = z.guid().toLowerCase();
/** A time that keeps the UTC offset where it was recorded. */
export const moment = z
  .string()
  .max(LIMITS.moment)
  .pipe(z.iso.datetime({ offset: true }));
/** A list's length is checked first, so that a huge one is refused unread. */
export const list = (item, limit, problem = 'tooMany') =>
  z
    .custom(Array.isArray, 'Expected a list.')
    .superRefine((items, context) => {
      if (items.length > limit) fail(context, problem, { limit });
    })
    .pipe(z.array(item));
export const sha256 = z.string().regex(/^[0-9a-f]{64}$/);
/** For a query's parameter, which may be there but empty. */
export const unlessBlank = (field) => z.preprocess((text) => text || undefined, field.optional());
export const optional = (field) => field.nullish().transform((value) => value ?? null);

/** The cleaned input, or an `invalid` Problem whose `details.fields` says what is wrong with each field. */
export const validate = (schema, input) => {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = {};
  for (const { path, message, params } of result.error.issues) {
    fields[path.join('.')] ??= { message, code: params?.problem, details: params?.details };
  }
  const summary = Object.entries(fields)
    .slice(0, 5)
    .map(([name, { message }]) => (name ? `${name}: ${message}` : message))
    .join(' ');
  throw new Problem('invalid', { fields, summary });
};
