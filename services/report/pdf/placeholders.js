import { pngSize } from '../pngSize';
import { blankPng } from './blankPng';
import { listPictures } from './printedPictures';

// Some PDF writers put much smaller pictures inside the page's content, where they cannot be swapped.
const FIRST_WIDTH = 101;
const USUAL_HEIGHT = 37;
const PNG_SOURCE = /src="data:image\/png;base64,([^"]+)"/g;

const sizeKey = ({ width, height }) => `${width}x${height}`;

/** Whether each different PNG in `html` has a picture of its size among `printed`. */
const holdsEveryPng = (html, printed) => {
  const unmatched = printed.map(sizeKey);
  const pngs = new Set(Array.from(html.matchAll(PNG_SOURCE), ([, base64]) => base64));
  return [...pngs].every((base64) => {
    const index = unmatched.indexOf(sizeKey(pngSize(base64)));
    if (index >= 0) unmatched.splice(index, 1);
    return index >= 0;
  });
};

/**
 * A tiny PNG for each picture and page marker of `blocks`, whose width in pixels says which one it
 * stands for. Their height is one that none of `artwork` (the logo and signatures) has.
 */
export const createPlaceholders = (blocks, artwork) => {
  const markers = new Set(blocks.flatMap((block) => block.markers ?? []));
  const subjects = [...blocks.flatMap((block) => block.pictures), ...markers];
  let height = USUAL_HEIGHT;
  while (artwork.some((picture) => picture?.height === height)) height += 1;

  const subjectOf = (printed) => printed.height === height && subjects[printed.width - FIRST_WIDTH];

  return {
    srcOf: (subject) => blankPng(FIRST_WIDTH + subjects.indexOf(subject), height),

    /** Whether the footer has the first sheet to itself, and the rest hold all that `html` shows. */
    areAllIn: (pdf, html) => {
      const pages = pdf.getPages();
      return (
        !listPictures(pages.slice(0, 1)).some(subjectOf) &&
        holdsEveryPng(html, listPictures(pages.slice(1)))
      );
    },

    /** Each picture, by its placeholder's reference. */
    findPictures: (pdf) =>
      new Map(
        listPictures(pdf.getPages())
          .map((printed) => [printed.ref, subjectOf(printed)])
          .filter(([, subject]) => subject && !markers.has(subject)),
      ),

    /** Makes the markers draw nothing, so that the report holds no picture but its own. */
    eraseMarkers: (pdf) => {
      const nothing = { Type: 'XObject', Subtype: 'Form', BBox: [0, 0, 1, 1] };
      for (const printed of listPictures(pdf.getPages())) {
        if (markers.has(subjectOf(printed))) {
          pdf.context.assign(printed.ref, pdf.context.stream('', nothing));
        }
      }
    },
  };
};
