// In a browser expo-print only opens the print dialog. This lays the same HTML out off screen, in
// columns of one page each, and draws what it measures into a PDF.
import { createPacer } from '../utils/pacer';
import { pdfLibrary } from '../utils/pdfLibrary.cjs';
import { drawBox } from './columnPrinter/drawBox';
import { createTextDrawer } from './columnPrinter/drawText';
import { withColumns } from './columnPrinter/withColumns';

const drawImage = async (pdf, image, { page, ...box }) => {
  const isJpeg = image.src.startsWith('data:image/jpeg');
  page.drawImage(await (isJpeg ? pdf.embedJpg(image.src) : pdf.embedPng(image.src)), box);
};

const drawWithin = async ({ page, x, y, width, height }, draw) => {
  const { clip, endPath, popGraphicsState, pushGraphicsState, rectangle } = pdfLibrary();
  page.pushOperators(pushGraphicsState(), rectangle(x, y, width, height), clip(), endPath());
  await draw();
  page.pushOperators(popGraphicsState());
};

export const printHtml = async (html, paper) => {
  const pdf = await pdfLibrary().PDFDocument.create();
  const drawText = createTextDrawer(pdf);
  const pace = createPacer();

  await withColumns(html, paper, pdf, async (body, place) => {
    const draw = async (element) => {
      await pace();
      const style = getComputedStyle(element);
      for (const rect of element.getClientRects()) {
        if (element.tagName === 'IMG') await drawImage(pdf, element, place(rect));
        else if (rect.height > 0) drawBox(style, place(rect));
      }
      const drawChildren = async () => {
        for (const child of element.childNodes) {
          if (child.nodeType === Node.TEXT_NODE) await drawText(child, style, place);
          else await draw(child);
        }
      };
      if (style.overflow !== 'hidden') await drawChildren();
      else await drawWithin(place(element.getBoundingClientRect()), drawChildren);
    };
    for (const block of body.children) await draw(block);
  });
  return pdf.save({ useObjectStreams: false, objectsPerTick: 200 });
};
