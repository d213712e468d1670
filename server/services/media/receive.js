import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { UPLOAD_BYTE_LIMITS } from '../../../rules/limits.js';
import { Problem } from '../../../rules/problems.js';

const JPEG = { name: 'JPEG', type: 'image/jpeg', start: 'ffd8ff' };
const PNG = { name: 'PNG', type: 'image/png', start: '89504e470d0a1a0a' };
const PDF = { name: 'PDF', type: 'application/pdf', start: '255044462d' };
const FORMATS = { photo: [JPEG], signature: [PNG], report: [PDF], logo: [JPEG, PNG] };
const START_BYTES = 8;

/** Streams an upload to `path`, measuring it on the way. */
export const receiveFile = async (stream, path) => {
  const hash = createHash('sha256');
  let start = Buffer.alloc(0);
  let byteSize = 0;
  const measure = async function* (chunks) {
    for await (const chunk of chunks) {
      if (byteSize < START_BYTES) start = Buffer.concat([start, chunk.subarray(0, START_BYTES)]);
      byteSize += chunk.length;
      hash.update(chunk);
      yield chunk;
    }
  };
  const target = createWriteStream(path, { mode: 0o600 });
  // A broken upload can fail before the file is even open, which would then outlast its removal.
  const closed = new Promise((resolve) => target.on('close', resolve));
  await pipeline(stream, measure, target).finally(() => closed);
  const { truncated } = stream;
  return { path, byteSize, truncated, start: start.toString('hex'), sha256: hash.digest('hex') };
};

/** The file with its content `type`, which comes from its bytes and never from the sender. */
export const checkFile = (file, kind) => {
  const limit = UPLOAD_BYTE_LIMITS[kind];
  if (file.truncated || file.byteSize > limit) {
    throw new Problem('fileTooLarge', { megabytes: limit / 2 ** 20 });
  }
  const format = FORMATS[kind].find(({ start }) => file.start.startsWith(start));
  if (format) return { ...file, type: format.type };
  throw new Problem('fileWrongType', { types: FORMATS[kind].map(({ name }) => name).join(' or ') });
};
