// What a job is found by, on the phone and on the server.
import { LIMITS } from './limits.js';
import { Problem } from './problems.js';
import { countCharacters, foldForSearch } from './text.js';

// Plates and phone numbers are written with any spacing and punctuation, so a code has none.
const asCode = (text) => foldForSearch(text).replace(/[^\p{L}\p{N}]/gu, '');

// The 0 of "07700 900123" is left out of "+44 7700 900123".
const withoutTrunkZero = (code) => code.replace(/^0(?=\d{4,}$)/, '');

/** A job matches if each term's `text` is in its search text or notes, or its `code` in its codes. */
export const searchTerms = (query) => {
  const limit = LIMITS.search;
  if (countCharacters(query) > limit) throw new Problem('searchTooLong', { limit });
  const words = foldForSearch(query).split(' ').filter(Boolean);
  return words.map((text) => ({ text, code: withoutTrunkZero(asCode(text)) || null }));
};

/** The `searchText` and `searchCodes` of a job's rows, without its notes. */
export const searchEntryOf = ({ job, photos, outcomes }, seal) => {
  const { reference, customerPhone, itemDescription } = job;
  const captioned = [...photos.filter((photo) => !photo.deleted), ...(seal?.snapshot.photos ?? [])];
  const texts = new Set([
    ...[reference, job.customerName, job.siteAddress, itemDescription],
    ...[customerPhone, job.customerEmail],
    ...outcomes.map(({ signerName }) => signerName),
    ...captioned.map(({ caption }) => caption),
  ]);
  // The 0 of "+44 (0)20" is dialled from home and not from abroad.
  const codes = [reference, itemDescription, customerPhone, customerPhone?.replace('(0)', '')];
  return {
    searchText: foldForSearch([...texts].join(' ')),
    searchCodes: [...new Set(codes.filter(Boolean).map(asCode))].join(' '),
  };
};
