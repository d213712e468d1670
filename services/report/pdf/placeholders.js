import { pdfLibrary } from '../../../utils/pdfLibrary.cjs';
import { blankPng } from './blankPng';

// Some PDF writers put much smaller pictures inside the page's content, where they cannot be swapped.
const FIRST_WIDTH = 101;
const USUAL_HEIGHT = 37;

/**
 * A tiny picture for each photo, whose width in pixels says which photo it stands for. Their
 * height is one that none of `otherPictures` (the logo and signatures) has.
 */
export const createPlaceholders = (photos, otherPictures) => {
  let height = USUAL_HEIGHT;
  while (otherPictures.some((picture) => picture?.height === height)) height += 1;

  return {
    srcOf: (photo) => blankPng(FIRST_WIDTH + photos.indexOf(photo), height),

    /** Each photo by its placeholder's object, or null unless every one is there exactly once. */
    findIn: (pdf) => {
      const { PDFName, PDFRawStream } = pdfLibrary();
      const [widthKey, heightKey] = ['Width', 'Height'].map(PDFName.of);
      const photosByRef = new Map();
      for (const [ref, object] of pdf.context.enumerateIndirectObjects()) {
        if (
          object instanceof PDFRawStream &&
          object.dict.lookup(heightKey)?.asNumber() === height
        ) {
          const photo = photos[object.dict.lookup(widthKey).asNumber() - FIRST_WIDTH];
          if (photo) photosByRef.set(ref, photo);
        }
      }
      const counts = [photosByRef.size, new Set(photosByRef.values()).size];
      return counts.every((count) => count === photos.length) ? photosByRef : null;
    },
  };
};
