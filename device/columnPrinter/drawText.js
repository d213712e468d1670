import { pdfLibrary } from '../../utils/pdfLibrary.cjs';
import { measureRuns } from './measureRuns';
import { POINTS_PER_PIXEL, toColour, toPoints } from './units';

const IN_STANDARD_FONTS = /^[ -~¡-¬®-ÿ€‚„…‘’“”•–—™ŒœŠšŽžŸ]*$/;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const CANVAS_SCALE = 4;

const isPlain = (text) => IN_STANDARD_FONTS.test(text);
const cssFont = (style) => `${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;

const standardFontName = (style) => {
  const family = style.fontFamily.includes('monospace') ? 'Courier' : 'Helvetica';
  return Number(style.fontWeight) >= 600 ? `${family}-Bold` : family;
};

const paintOnCanvas = (text, style, rect, ascent) => {
  // Marks and emoji may reach outside their line.
  const bleed = rect.height / 2;
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil((rect.width + 2 * bleed) * CANVAS_SCALE);
  canvas.height = Math.ceil((rect.height + 2 * bleed) * CANVAS_SCALE);
  const context = Object.assign(canvas.getContext('2d'), {
    font: cssFont(style),
    fillStyle: style.color,
    direction: RIGHT_TO_LEFT.test(text) ? 'rtl' : 'ltr',
    textAlign: 'left',
  });
  context.scale(CANVAS_SCALE, CANVAS_SCALE);
  context.fillText(text, bleed, bleed + ascent, rect.width);
  return { png: canvas.toDataURL(), bleed: bleed * POINTS_PER_PIXEL };
};

const remember = (cache, key, make) => cache.get(key) ?? cache.set(key, make()).get(key);

/** Returns `drawText(node, style, place)`. What the standard fonts lack is drawn as a picture. */
export const createTextDrawer = (pdf) => {
  const { popGraphicsState, pushGraphicsState, setCharacterSqueeze } = pdfLibrary();
  const ruler = document.createElement('canvas').getContext('2d');
  const [fonts, pictures] = [new Map(), new Map()];

  const drawPlain = (text, style, { page, x, y, width, height }, ascent) => {
    const name = standardFontName(style);
    const font = remember(fonts, name, () => pdf.embedStandardFont(name));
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

  const drawPainted = async ({ png, bleed }, { page, x, y, width, height }) =>
    page.drawImage(await remember(pictures, png, () => pdf.embedPng(png)), {
      x: x - bleed,
      y: y - bleed,
      width: width + 2 * bleed,
      height: height + 2 * bleed,
    });

  return async (node, style, place) => {
    if (!node.data.trim()) return;
    ruler.font = cssFont(style);
    const ascent = ruler.measureText('').fontBoundingBoxAscent;
    for (const { text, rect } of measureRuns(node, isPlain)) {
      if (isPlain(text)) drawPlain(text, style, place(rect), ascent);
      else await drawPainted(paintOnCanvas(text, style, rect, ascent), place(rect));
    }
  };
};
