import { pdfLibrary } from '../../utils/pdfLibrary.cjs';

export const POINTS_PER_PIXEL = 0.75;

/** A length in pixels, as a number or as a computed style gives it. */
export const toPoints = (pixels) => parseFloat(pixels) * POINTS_PER_PIXEL;

/** A computed colour as a PDF colour; undefined if it is transparent. */
export const toColour = (computed) => {
  const [red, green, blue, alpha] = computed.match(/[\d.]+/g).map(Number);
  return alpha === 0 ? undefined : pdfLibrary().rgb(red / 255, green / 255, blue / 255);
};

export const cssFont = (style) => `${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;
