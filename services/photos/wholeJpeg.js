import { fileSize, readRange } from '../../device/files';

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
// Some encoders pad the file after its end marker.
const TAIL_BYTES = 64;

/** Reads only the file's two ends, which is enough to tell one that was cut short. */
export const isWholeJpeg = async (uri) => {
  const size = uri ? await fileSize(uri) : null;
  if (!size || size < TAIL_BYTES) return false;
  const head = await readRange(uri, 0, 2);
  const tail = await readRange(uri, size - TAIL_BYTES, TAIL_BYTES);
  return (
    head[0] === MARKER &&
    head[1] === START_OF_IMAGE &&
    tail.some((byte, index) => byte === MARKER && tail[index + 1] === END_OF_IMAGE)
  );
};
