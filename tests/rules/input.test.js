import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { validate } from '../../rules/fields.js';
import { jobForm } from '../../rules/forms.js';
import {
  cleanLine,
  cleanText,
  foldForSearch,
  isSamePerson,
  safeFileName,
} from '../../rules/text.js';

const SEEDED = { seed: 2027, numRuns: 300 };
const anyText = fc.string({ unit: 'binary', maxLength: 120 });

const parse = (fields) =>
  validate(jobForm, { reference: 'R', serviceType: 'other', customerName: 'Sample', ...fields });

test('a signer may leave out the customer’s title, but not change it', () => {
  const signers = ['anne sample', 'Mrs. Anne Sample', 'Mr Anne Sample', 'Pat Sample'];
  assert.deepEqual(
    signers.map((signer) => isSamePerson(signer, 'Mrs Anne Sample')),
    [true, true, false, false],
  );
});

test('phone numbers are accepted as people type and paste them', () => {
  for (const customerPhone of [
    '+44 (0)20 7946 0000',
    '(555) 010-0199 ext. 2',
    '06.39.98.00.00',
    '555‑010‑0199 x12',
    '030/23125 000',
    '０３－１２３４－５６７８',
  ]) {
    assert.equal(parse({ customerPhone }).customerPhone, customerPhone);
  }
  assert.equal(
    parse({ customerPhone: '\u202a020\u00a07946 0000\u202c' }).customerPhone,
    '020 7946 0000',
  );
  for (const customerPhone of ['call me', '123', '1'.repeat(16)]) {
    assert.throws(() => parse({ customerPhone }), /Enter a phone number/);
  }
});

test('an email address is trimmed, and a malformed one is refused', () => {
  const typed = " Pat.O'Neil+van@Example.COM ";
  assert.equal(parse({ customerEmail: typed }).customerEmail, typed.trim());
  for (const customerEmail of ['pat', 'pat@example', 'pat @example.com', 'a@b.com, c@d.com']) {
    assert.throws(() => parse({ customerEmail }), /Enter an email address/);
  }
});

test('a customer’s name has 1 to 100 characters, and a date must exist', () => {
  assert.equal(parse({ customerName: '𝒜'.repeat(100) }).customerName, '𝒜'.repeat(100));
  assert.throws(() => parse({ customerName: 'a'.repeat(101) }), /at most 100/);
  assert.throws(() => parse({ customerName: '\u200b ' }), /Enter the customer’s name/);
  assert.throws(() => parse({ scheduledAt: '2027-02-30' }), /Enter a real date/);
});

test('cleaned text is well formed, free of NULs, and unchanged by a second cleaning', () => {
  const withHalfPairs = fc.string({
    unit: fc.constantFrom('\ud83d', '\udce6', '\0', '\r', ' ', 'e', '\u0301', '\u200b'),
  });
  fc.assert(
    fc.property(fc.oneof(anyText, withHalfPairs), (text) => {
      for (const clean of [cleanText, cleanLine]) {
        const cleaned = clean(text);
        assert.ok(cleaned.isWellFormed() && !cleaned.includes('\0'));
        assert.equal(clean(cleaned), cleaned);
      }
    }),
    SEEDED,
  );
});

test('searching ignores case and how accents were typed', () => {
  const words = fc.string({ unit: fc.constantFrom(...'aéÉöÑçßİłΣσж ’') });
  fc.assert(
    fc.property(words, (text) => {
      for (const variant of [text.toUpperCase(), text.toLowerCase(), text.normalize('NFD')]) {
        assert.equal(foldForSearch(variant), foldForSearch(text));
      }
    }),
    SEEDED,
  );
});

test('any text makes a valid file name', () => {
  assert.equal(safeFileName('INV/2027:04'), 'INV-2027-04');
  fc.assert(
    fc.property(anyText, (text) => {
      const name = safeFileName(text);
      assert.doesNotMatch(name, /^$|^\.|[ .]$|[\0-\x1f/\\:*?"<>|%#]/);
      assert.ok(Buffer.byteLength(name) <= 150);
    }),
    SEEDED,
  );
});
