// Reads a real PDF with pdf.js, which shares no code with what wrote it.
import { fileURLToPath } from 'node:url';
import { getDocument, ImageKind, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

const colourAt = ({ width, height, data, kind }, across, down) => {
  if (kind === ImageKind.GRAYSCALE_1BPP) return [0, 0, 0];
  const channels = kind === ImageKind.RGBA_32BPP ? 4 : 3;
  const at = channels * (Math.floor(down * height) * width + Math.floor(across * width));
  return [...data.subarray(at, at + 3)];
};

const readPictures = async (page, pageHeight) => {
  const { fnArray, argsArray } = await page.getOperatorList();
  const [pictures, stencils] = [[], []];
  const saved = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  for (const [index, operator] of fnArray.entries()) {
    const args = argsArray[index];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) saved.push(matrix);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) matrix = saved.pop();
    if (operator === OPS.transform) matrix = Util.transform(matrix, args);
    if (operator === OPS.paintFormXObjectBegin && args[0]) matrix = Util.transform(matrix, args[0]);
    if (operator === OPS.paintImageMaskXObject) {
      stencils.push({ x: matrix[4], top: pageHeight - matrix[5] - matrix[3] });
    }
    if (operator === OPS.paintImageXObject) {
      const store = args[0].startsWith('g_') ? page.commonObjs : page.objs;
      const image = await new Promise((resolve) => store.get(args[0], resolve));
      const [width, , , height, x, y] = matrix;
      pictures.push({
        x,
        top: pageHeight - Math.max(y, y + height),
        width,
        height: Math.abs(height),
        isFlipped: width < 0 || height < 0,
        pixelWidth: image.width,
        pixelHeight: image.height,
        colour: colourAt(image, 0.5, 0.5),
        colourAt: (across, down) => colourAt(image, across, down),
      });
    }
  }
  return { pictures, stencils };
};

const isLineEnd = (item, next) => item.hasEOL || item.transform[5] !== next?.transform[5];

const readPage = async (page, withPictures) => {
  const [, , width, height] = page.view;
  const { items } = await page.getTextContent();
  return {
    width,
    height,
    text: items
      .map((item, index) => item.str + (isLineEnd(item, items[index + 1]) ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' ')
      .trim(),
    runs: items
      .filter((item) => item.str.trim())
      .map(({ str, width: runWidth, transform: [, , , , x, y] }) => ({
        text: str,
        x,
        baseline: height - y,
        width: runWidth,
      })),
    ...(withPictures ? await readPictures(page, height) : { pictures: [], stencils: [] }),
  };
};

/**
 * Gives `{title, text, pictures, pages}`. A page has its `width`, `height`, `text`, `runs` of text
 * and `pictures`. A picture has its place in points from the page's top left corner, its size in
 * pixels, the `colour` at its centre as `[red, green, blue]`, and `colourAt(across, down)` for
 * shares from 0 to 1. `pictures: false` saves decoding them. A page's `stencils` are the places of
 * text that the browser's printer painted.
 */
export const readPdf = async (bytes, { pictures = true } = {}) => {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0, stopAtErrors: true })
    .promise;
  try {
    const pages = [];
    for (let number = 1; number <= pdf.numPages; number += 1) {
      pages.push(await readPage(await pdf.getPage(number), pictures));
    }
    return {
      title: (await pdf.getMetadata()).info.Title,
      text: pages.map((page) => page.text).join(' '),
      pictures: pages.flatMap((page) => page.pictures),
      pages,
    };
  } finally {
    await pdf.destroy();
  }
};

const STANDARD_FONTS = '../../node_modules/pdfjs-dist/standard_fonts/';

/** A page as a reader sees it: `{width, height, data}`, in RGBA at `scale` pixels to a point. */
export const renderPage = async (bytes, number, scale = 1) => {
  const standardFontDataUrl = fileURLToPath(new URL(STANDARD_FONTS, import.meta.url));
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0, standardFontDataUrl })
    .promise;
  try {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale });
    const [width, height] = [viewport.width, viewport.height].map(Math.floor);
    const { canvas, context } = pdf.canvasFactory.create(width, height);
    await page.render({ canvas, viewport }).promise;
    return { width, height, data: context.getImageData(0, 0, width, height).data };
  } finally {
    await pdf.destroy();
  }
};

/** Whether two `[red, green, blue]` colours are the same but for JPEG's loss. */
export const isNear = (colour, other) =>
  colour.every((value, channel) => Math.abs(value - other[channel]) <= 10);
