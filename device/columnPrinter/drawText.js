import { pdfLibrary } from '../../utils/pdfLibrary.cjs';
import { measureRuns } from './measureRuns';
import { paintText } from './paintText';
import { cssFont, toColour, toPoints } from './units';

const standardFontName = (style) => {
  const family = style.fontFamily.includes('monospace') ? 'Courier' : 'Helvetica';
  return Number(style.fontWeight) >= 600 ? `${family}-Bold` : family;
};

/** Returns `drawText(node, style, place)`. What the standard fonts lack is drawn as a picture. */
export const createTextDrawer = (pdf) => {
  const { popGraphicsState, pushGraphicsState, setCharacterSqueeze } = pdfLibrary();
  const ruler = document.createElement('canvas').getContext('2d');
  const fonts = new Map();

  const drawPlain = (text, style, { page, x, y, width, height }, ascent) => {
    const name = standardFontName(style);
    if (!fonts.has(name)) fonts.set(name, pdf.embedStandardFont(name));
    const font = fonts.get(name);
    const size = toPoints(style.fontSize);
    // The browser's font may be another than the PDF's, so the run is fitted to its measured width.
    const natural = [...text].reduce(
      (sum, letter) => sum + font.widthOfTextAtSize(letter, size),
      0,
    );
    page.pushOperators(pushGraphicsState(), setCharacterSqueeze((100 * width) / natural));
    const baseline = y + height - toPoints(ascent);
    page.drawText(text, { x, y: baseline, font, size, color: toColour(style.color) });
    page.pushOperators(popGraphicsState());
  };

  return async (node, style, place) => {
    if (!node.data.trim()) return;
    ruler.font = cssFont(style);
    const ascent = ruler.measureText('').fontBoundingBoxAscent;
    for (const run of measureRuns(node, style.direction)) {
      if (run.isPlain) drawPlain(run.text, style, place(run.rect), ascent);
      else await paintText(pdf, run, style, place(run.rect), ascent);
    }
  };
};
