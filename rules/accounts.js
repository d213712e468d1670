import { z } from 'zod';
import { email, fail, formatted, line } from './fields.js';
import { LIMITS } from './limits.js';
import { countCharacters } from './text.js';

export const PASSWORD_LENGTH = { shortest: 8, longest: 200 };

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 8;
const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

/** An invitation or sign-in code as it is stored, however it was typed. */
export const normaliseCode = (typed) =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** A code as it is shown: `K7QD-2M9X`. */
export const formatCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

const code = formatted(
  line(40, 'codeRequired').transform(normaliseCode),
  (text) => CODE.test(text),
  'badCode',
);

const accountEmail = email('emailRequired').transform((text) => text.toLowerCase());

// A password is never trimmed or cleaned: every character that was typed counts.
const password = (shortest) =>
  z
    .string()
    .nullish()
    .superRefine((typed, context) => {
      const length = countCharacters(typed ?? '');
      const limit = PASSWORD_LENGTH.longest;
      if (length === 0) fail(context, 'passwordRequired');
      else if (length < shortest) fail(context, 'passwordTooShort', { limit: shortest });
      else if (length > limit) fail(context, 'tooLong', { limit, length });
    });

const newPassword = password(PASSWORD_LENGTH.shortest);

export const signUpForm = z.object({
  email: accountEmail,
  password: newPassword,
  displayName: line(LIMITS.personName),
});

export const signInForm = z.object({ email: accountEmail, password: password(1) });

export const magicLinkForm = z.object({ email: accountEmail });

export const redeemLinkForm = magicLinkForm.extend({ code });

export const profileForm = z.object({ displayName: line(LIMITS.personName, 'nameRequired') });

export const passwordForm = z.object({
  password: newPassword,
  currentPassword: z.string().nullish(),
});

export const companyForm = z.object({ name: line(LIMITS.businessName, 'companyNameRequired') });

export const letterheadForm = z.object({ name: line(LIMITS.businessName) });

export const contactLineForm = z.object({ contactLine: line(LIMITS.contactLine) });

export const inviteForm = z.object({ inviteCode: code });
