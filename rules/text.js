const CONTROL_CHARACTERS = /(?![\n\t])\p{Cc}/gu;
// Text copied from a contacts app or a web page carries these unseen marks.
const INVISIBLE_MARKS = /[\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;
const LONE_SURROGATES = /\p{Cs}/gu;

// Joiners, fillers and the blank braille cell belong in some text, but alone they show nothing.
const NOTHING_TO_SEE = /^[\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]+$/u;

export const countCharacters = (text) => [...text].length;

/** Text that may span lines, as it is stored. */
export const cleanText = (text) =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .replace(INVISIBLE_MARKS, '')
    .replace(LONE_SURROGATES, '\ufffd')
    .normalize('NFC')
    .replace(NOTHING_TO_SEE, '')
    .trim();

export const cleanLine = (text) => cleanText(text).replace(/\s+/g, ' ');

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** The form in which text is searched: case, accents and kinds of quote or dash make no difference. */
export const foldForSearch = (text) =>
  cleanLine(text.replace(/[‘’ʼ`´]/g, "'"))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[“”]/g, '"')
    .replace(/[‐-―]/g, '-');

const TITLE = /^(mr|mrs|ms|miss|mx|dr|prof)\.? /;

/** One name may leave out the other's title, but Mr Sample is not Mrs Sample. */
export const isSamePerson = (...names) => {
  const [a, b] = names.map((name) => foldForSearch(name).replace(TITLE, '$1 '));
  return a === b || a.replace(TITLE, '') === b || a === b.replace(TITLE, '');
};

/** As much of the start of `text` as fits in `limit` bytes of UTF-8. */
export const cutToBytes = (text, limit) => {
  const characters = [...text];
  while (new TextEncoder().encode(characters.join('')).length > limit) characters.pop();
  return characters.join('');
};

const FILE_NAME_BYTES = 150;

/** A name, without its extension, that every file system and mail program takes. */
export const safeFileName = (text) => {
  const allowed = cleanLine(text).replace(/[^\p{L}\p{M}\p{N} ()_.-]+/gu, '-');
  return cutToBytes(allowed, FILE_NAME_BYTES).replace(/^[ .-]+|[ .-]+$/g, '') || 'file';
};
