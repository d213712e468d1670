import { Problem } from '../../rules/problems';
import { pdfLibrary } from '../../utils/pdfLibrary.cjs';
import { loadPdf } from './pdf/loadPdf';
import { countDrawnPictures } from './pdf/printedPictures';

// A web view drops HTML that is much larger. The rest of 6 MB is for the text and the signature.
const BATCH_CHARACTERS = 5_000_000;

/** The footer is printed alone, so that lifting its sheet off can take nothing else with it. */
const printFooter = async (template, print) => {
  const pdf = await loadPdf(await print(template.toHtml([template.footer])));
  if (pdf.getPageCount() === 0) throw new Problem('reportIncomplete');
  while (pdf.getPageCount() > 1) pdf.removePage(1);
  return pdf;
};

/**
 * For a printer whose placeholders cannot all be found again: prints the template a run of blocks
 * at a time, with the pictures in the HTML, and joins the parts after the footer's sheet.
 */
export const printInline = async (template, { readPicture, markerSrcOf, print }) => {
  const pdf = await printFooter(template, print);
  const sources = new Map();
  const srcOf = (subject) => sources.get(subject) ?? markerSrcOf(subject);
  let [batch, characters] = [[], 0];

  const printBatch = async () => {
    const html = template.toHtml(batch, srcOf);
    const part = await loadPdf(await print(html));
    if (countDrawnPictures(part.getPages()) < html.split('<img').length - 1) {
      throw new Problem('reportIncomplete');
    }
    for (const page of await pdf.copyPages(part, part.getPageIndices())) pdf.addPage(page);
    for (const picture of batch.flatMap((block) => block.pictures)) sources.delete(picture);
    [batch, characters] = [[], 0];
  };

  for (const block of template.blocks) {
    for (const picture of block.pictures) {
      const base64 = pdfLibrary().encodeToBase64(await readPicture(picture));
      sources.set(picture, `data:image/jpeg;base64,${base64}`);
    }
    const { length } = block.toHtml(srcOf);
    if (batch.length > 0 && characters + length > BATCH_CHARACTERS) await printBatch();
    batch.push(block);
    characters += length;
  }
  await printBatch();
  return pdf;
};
