import { removePath } from '../../device/files';
import { saveCrops } from '../../device/images';
import { Problem } from '../../rules/problems';
import { isWholeJpeg } from '../photos/wholeJpeg';

// A ring fills most of its close-up. The smallest still shows an eighth of the photo's width.
const SIDE_IN_RADII = 2.3;
const SMALLEST_SHARE = 0.125;
// The small copy's quality would smooth a hairline away.
const QUALITY = 0.8;

/**
 * A picture for each ring of a photo, in the photo's own shape. Its `box` is the part of the photo
 * that it shows, in fractions.
 */
export const closeUpsOf = (photo) =>
  photo.marks.map(({ x, y, radius }, index) => {
    const share = Math.min(1, Math.max(SMALLEST_SHARE, SIDE_IN_RADII * radius));
    const start = (centre) => Math.min(1 - share, Math.max(0, centre - share / 2));
    return {
      closeUpOf: photo,
      ring: index + 1,
      box: { left: start(x), top: start(y), width: share, height: share },
      width: Math.ceil(share * photo.width),
      height: Math.ceil(share * photo.height),
    };
  });

/** Cuts the close-ups among `pictures` from their originals, and gives each its `uri`. */
export const cutCloseUps = async (workspace, pictures, longSide, afterEach) => {
  const photos = pictures.filter((picture) => picture.marks?.length > 0);
  for (const [index, photo] of photos.entries()) {
    const crops = pictures
      .filter(({ closeUpOf }) => closeUpOf === photo)
      .map((closeUp) => ({ closeUp, box: closeUp.box, longSide, quality: QUALITY }));
    await workspace.photoQueue.run(() =>
      saveCrops(photo.uris.original, crops, async ({ uri }, { closeUp }) => {
        closeUp.uri = uri;
        if (!(await isWholeJpeg(uri))) throw new Problem('photoUnreadable');
      }),
    );
    await afterEach((index + 1) / photos.length);
  }
};

export const removeCloseUps = (pictures) =>
  Promise.all(pictures.filter(({ uri }) => uri).map(({ uri }) => removePath(uri)));
