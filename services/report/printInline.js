import { pdfLibrary } from '../../utils/pdfLibrary.cjs';
import { loadPdf } from './pdf/loadPdf';

// A web view drops HTML that is much larger. The rest of 6 MB is for the text and the signature.
const BATCH_CHARACTERS = 5_000_000;

/**
 * For a printer whose placeholders cannot be found again: prints the template a run of blocks at
 * a time, with the photos in the HTML, and joins the parts.
 */
export const printInline = async (template, readPhoto, print) => {
  let pdf;
  let batch = { blocks: [], sources: new Map(), characters: 0 };

  const printBatch = async () => {
    const html = template.toHtml(batch.blocks, (photo) => batch.sources.get(photo));
    const part = await loadPdf(await print(html));
    if (pdf) {
      for (const page of await pdf.copyPages(part, part.getPageIndices())) pdf.addPage(page);
    }
    pdf ??= part;
    batch = { blocks: [], sources: new Map(), characters: 0 };
  };

  for (const block of template.blocks) {
    const sources = new Map();
    for (const photo of block.photos) {
      const base64 = pdfLibrary().encodeToBase64(await readPhoto(photo));
      sources.set(photo, `data:image/jpeg;base64,${base64}`);
    }
    const { length } = block.toHtml((photo) => sources.get(photo));
    if (batch.sources.size > 0 && batch.characters + length > BATCH_CHARACTERS) await printBatch();
    batch.blocks.push(block);
    sources.forEach((source, photo) => batch.sources.set(photo, source));
    batch.characters += length;
  }
  await printBatch();
  return pdf;
};
