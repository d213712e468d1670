import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { boxInPixels } from '../utils/boxInPixels';
import { fitWithin } from '../utils/fitWithin';

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

const render = async (source, size, part) => {
  const context = ImageManipulator.manipulate(source);
  try {
    if (part) context.crop(part);
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
};

/**
 * Decodes a picture once and saves an upright copy without EXIF for each of `copies`, largest
 * first. `keep(saved, copy)` gets each copy's `{uri, width, height}` and moves it out of the cache.
 */
export const saveCopies = async (sourceUri, copies, keep) => {
  let image = await render(sourceUri);
  try {
    for (const copy of copies) {
      const size = fitWithin(image, copy.longSide);
      if (size.width !== image.width || size.height !== image.height) {
        const larger = image;
        image = await render(larger, size);
        larger.release();
      }
      const format = FORMATS[copy.format ?? 'jpeg'];
      await keep(await image.saveAsync({ format, compress: copy.quality }), copy);
    }
  } finally {
    image.release();
  }
};

/** As `saveCopies`, in JPEG, but each of `crops` shows only its `box`, in fractions of the picture. */
export const saveCrops = async (sourceUri, crops, keep) => {
  const image = await render(sourceUri);
  try {
    for (const crop of crops) {
      const part = boxInPixels(crop.box, image);
      const piece = await render(image, fitWithin(part, crop.longSide), part);
      try {
        await keep(await piece.saveAsync({ format: FORMATS.jpeg, compress: crop.quality }), crop);
      } finally {
        piece.release();
      }
    }
  } finally {
    image.release();
  }
};
