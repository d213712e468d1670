// expo-image-manipulator resamples in JavaScript on the page's thread, which would hold up the
// shutter. The browser's own decoder and scaler do not.
import { boxInPixels } from '../utils/boxInPixels';
import { fitWithin } from '../utils/fitWithin';
import { cacheBlob, readBlob } from './files';

const WHOLE = { left: 0, top: 0, width: 1, height: 1 };

export const saveCopies = async (sourceUri, copies, keep) => {
  const image = await createImageBitmap(await readBlob(sourceUri));
  try {
    for (const copy of copies) {
      const part = boxInPixels(copy.box ?? WHOLE, image);
      const size = fitWithin(part, copy.longSide);
      const canvas = new OffscreenCanvas(size.width, size.height);
      const context = canvas.getContext('2d');
      context.imageSmoothingQuality = 'high';
      const from = [part.originX, part.originY, part.width, part.height];
      context.drawImage(image, ...from, 0, 0, size.width, size.height);
      const type = `image/${copy.format ?? 'jpeg'}`;
      const uri = await cacheBlob(await canvas.convertToBlob({ type, quality: copy.quality }));
      await keep({ uri, ...size }, copy);
    }
  } finally {
    image.close();
  }
};

export const saveCrops = saveCopies;
