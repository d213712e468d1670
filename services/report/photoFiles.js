import { fileSize, readBytes, removePath } from '../../device/files';
import { saveCopies } from '../../device/images';
import { DISPUTE_LIMITS, PHOTO_COPIES } from '../../rules/limits';
import { Problem } from '../../rules/problems';
import { isNotUploaded } from '../../rules/reportContent';
import { isOverDisputeLimits } from '../../rules/reports';
import { isWholeJpeg } from '../photos/wholeJpeg';
import { sum } from './template/measure';

const MOST_ON_A_PAGE = { portrait: 4, landscape: 6 };
const COPY_BY_FORMAT = { full: 'print', compact: 'small' };

const SHORTEST_LONG_SIDE = 96;

/** The most pixels that a picture's long side has in a report. */
export const longSideFor = (format) => PHOTO_COPIES[COPY_BY_FORMAT[format]].longSide;

const uriOf = (picture, format) =>
  picture.closeUpOf ? picture.uri : picture.uris?.[COPY_BY_FORMAT[format]];

// Close-ups are cut from the original.
const hasItsFiles = async (photo, format) =>
  (await isWholeJpeg(uriOf(photo, format))) &&
  (photo.marks.length === 0 || (await isWholeJpeg(photo.uris.original)));

export const requirePhotoFiles = async (photos, format, afterEach) => {
  const numbers = [];
  for (const [index, photo] of photos.entries()) {
    if (!isNotUploaded(photo) && !(await hasItsFiles(photo, format))) numbers.push(photo.number);
    await afterEach((index + 1) / photos.length);
  }
  if (numbers.length > 0) throw new Problem('photoMissing', { numbers: numbers.join(', ') });
};

/** Whether a full report's photos alone would take more than a card dispute allows. */
export const isFullTooLarge = async (photos) => {
  const here = photos.filter((photo) => photo.uris);
  const sizes = await Promise.all(here.map((photo) => fileSize(uriOf(photo, 'full'))));
  const pages = photos.map(
    ({ width, height }) => 1 / MOST_ON_A_PAGE[width > height ? 'landscape' : 'portrait'],
  );
  return isOverDisputeLimits({ byteSize: sum(sizes), pageCount: sum(pages) });
};

/** The most bytes that any one photo may take. Small photos leave their spare bytes to the rest. */
const fairShare = (sizes, budget) => {
  let left = budget;
  for (const [index, size] of [...sizes].sort((a, b) => a - b).entries()) {
    const share = left / (sizes.length - index);
    if (size > share) return Math.max(1, share);
    left -= size;
  }
  return Infinity;
};

const readScaled = async (uri, longSide) => {
  let bytes;
  await saveCopies(uri, [{ ...PHOTO_COPIES.small, longSide }], async (saved) => {
    try {
      if (!(await isWholeJpeg(saved.uri))) throw new Problem('photoUnreadable');
      bytes = await readBytes(saved.uri);
    } finally {
      await removePath(saved.uri);
    }
  });
  return bytes;
};

const readWithin = async (workspace, picture, share) => {
  const uri = uriOf(picture, 'compact');
  let bytes = await readBytes(uri);
  let longSide = Math.min(longSideFor('compact'), Math.max(picture.width, picture.height));
  while (bytes.length > share && longSide > SHORTEST_LONG_SIDE) {
    const scale = 0.98 * Math.sqrt(share / bytes.length);
    longSide = Math.max(SHORTEST_LONG_SIDE, Math.floor(longSide * scale));
    bytes = await workspace.photoQueue.run(() => readScaled(uri, longSide));
  }
  return bytes;
};

/**
 * Returns `readPhoto(photo)`, which gives the JPEG to print. In a compact report, photos too
 * detailed to fit beside `otherBytes` of text and artwork are scaled down further.
 */
export const createPhotoReader = async (workspace, photos, format, otherBytes) => {
  if (format === 'full') return (photo) => readBytes(uriOf(photo, format));
  const sizes = await Promise.all(photos.map((photo) => fileSize(uriOf(photo, format))));
  const share = fairShare(sizes, DISPUTE_LIMITS.byteSize - otherBytes);
  return (photo) => readWithin(workspace, photo, share);
};
