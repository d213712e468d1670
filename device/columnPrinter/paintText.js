// Text that the PDF's standard fonts cannot set is painted by the browser, as a picture.
import { pdfLibrary } from '../../utils/pdfLibrary.cjs';
import { HAS_EMOJI } from './measureRuns';
import { cssFont, POINTS_PER_PIXEL, toColour } from './units';

const SCALE = 5;

const paint = ({ text, rect }, style, ascent, bleed) => {
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil((rect.width + 2 * bleed) * SCALE);
  canvas.height = Math.ceil((rect.height + 2 * bleed) * SCALE);
  const context = Object.assign(canvas.getContext('2d', { willReadFrequently: true }), {
    font: cssFont(style),
    fontKerning: 'none',
    fillStyle: style.color,
    direction: style.direction,
    textAlign: 'left',
  });
  context.scale(SCALE, SCALE);
  context.fillText(text, bleed, bleed + ascent, rect.width);
  return context;
};

/** One bit to a pixel, which is a tenth the size of a colour picture. */
const embedStencil = (pdf, context) => {
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  const rowBytes = Math.ceil(width / 8);
  const bits = new Uint8Array(rowBytes * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (data[4 * (y * width + x) + 3] >= 128) bits[y * rowBytes + (x >> 3)] |= 128 >> (x % 8);
    }
  }
  const stencil = {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ImageMask: true,
  };
  return pdf.context.register(pdf.context.flateStream(bits, { ...stencil, Decode: [1, 0] }));
};

/** Draws a run of text in its `box` on a page. */
export const paintText = async (pdf, run, style, { page, x, y, height }, ascent) => {
  const library = pdfLibrary();
  // Marks and emoji may reach outside their line.
  const bleed = run.rect.height / 2;
  const context = paint(run, style, ascent, bleed);
  const { canvas } = context;
  const ref = HAS_EMOJI.test(run.text)
    ? (await pdf.embedPng(canvas.toDataURL())).ref
    : embedStencil(pdf, context);
  const [across, down] = [canvas.width, canvas.height].map(
    (pixels) => (pixels / SCALE) * POINTS_PER_PIXEL,
  );
  const margin = bleed * POINTS_PER_PIXEL;
  page.pushOperators(
    library.pushGraphicsState(),
    library.setFillingColor(toColour(style.color)),
    library.concatTransformationMatrix(across, 0, 0, down, x - margin, y + height + margin - down),
    library.drawObject(page.node.newXObject('Text', ref)),
    library.popGraphicsState(),
  );
};
