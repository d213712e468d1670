import { fileSize, readBase64, readRange } from '../../device/files';
import { signOffsOf } from '../../rules/arrangeJob';
import { Problem } from '../../rules/problems';
import { isNotUploaded } from '../../rules/reportContent';
import { pngSize } from './pngSize';

const HEADER_BYTES = 24;
const TAIL_BYTES = 64;

const holds = (bytes, text) => String.fromCharCode(...bytes).includes(text);

/** `{src, width, height}`, or null if the file is missing or cut short. */
const readPng = async (uri) => {
  const size = uri ? await fileSize(uri) : null;
  if (!size || size < TAIL_BYTES) return null;
  const header = await readRange(uri, 0, HEADER_BYTES);
  const tail = await readRange(uri, size - TAIL_BYTES, TAIL_BYTES);
  if (!holds(header, 'IHDR') || !holds(tail, 'IEND')) return null;
  const base64 = await readBase64(uri);
  return { src: `data:image/png;base64,${base64}`, ...pngSize(base64) };
};

/** The logo, and each signature by its outcome's id. A lost logo is no reason to stop a report. */
export const readArtwork = async (view) => {
  const { letterhead } = view;
  const signatures = new Map();
  for (const signed of signOffsOf(view).filter((each) => each.type === 'signed')) {
    if (isNotUploaded(signed)) continue;
    const signature = await readPng(signed.signatureUri);
    if (!signature) throw new Problem('signatureMissing', { name: signed.signerName });
    signatures.set(signed.id, signature);
  }
  return { logo: await readPng(letterhead.logoUri), signatures };
};
