// expo-image-manipulator resamples in JavaScript on the page's thread, which would hold up the
// shutter. The browser's own decoder and scaler do not.
import { fitWithin } from '../utils/fitWithin';
import { cacheBlob, readBlob } from './files';

export const saveCopies = async (sourceUri, copies, keep) => {
  const image = await createImageBitmap(await readBlob(sourceUri));
  try {
    for (const copy of copies) {
      const size = fitWithin(image, copy.longSide);
      const canvas = new OffscreenCanvas(size.width, size.height);
      const context = canvas.getContext('2d');
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, size.width, size.height);
      const type = `image/${copy.format ?? 'jpeg'}`;
      const uri = await cacheBlob(await canvas.convertToBlob({ type, quality: copy.quality }));
      await keep({ uri, ...size }, copy);
    }
  } finally {
    image.close();
  }
};
