import { printHtml } from '../../device/printer';
import { regionCode } from '../../device/region';
import { readArtwork } from './artwork';
import { paperFor } from './paper';
import { createFinisher } from './pdf/finishPages';
import { loadPdf } from './pdf/loadPdf';
import { createPlaceholders } from './pdf/placeholders';
import { writePdf } from './pdf/writePdf';
import { createPhotoReader, requirePhotoFiles } from './photoFiles';
import { printInline } from './printInline';
import { composeReport } from './template/composeReport';

// What the stamps, the photos' own objects and a looser syntax add to the printer's file.
const finishedSize = (printedBytes) => printedBytes * 1.1 + 80_000;

/**
 * Prints the report with a tiny placeholder for each picture, and writes it to `uri` with the
 * pictures in their place, one in memory at a time. Returns `{pageCount, byteSize}`.
 */
export const writeReportFile = async (uri, { workspace, view, report, monitor }) => {
  await monitor.reach('layout', 0);
  const paper = paperFor(regionCode());
  const artwork = await readArtwork(view);
  const template = composeReport({ view, report, paper, artwork });
  const { footer, blocks } = template;
  const pictures = blocks.flatMap((block) => block.pictures);
  const placeholders = createPlaceholders(blocks, [artwork.logo, ...artwork.signatures.values()]);
  const print = (html) => monitor.unlessCancelled(printHtml(html, paper));

  // The printer works on another thread, so all that does not need its pages is done meanwhile.
  const html = template.toHtml([footer, ...blocks], placeholders.srcOf);
  const printing = print(html);
  printing.catch(() => {});
  await requirePhotoFiles(view.photos, report.format, (done) => monitor.reach('layout', done));
  await monitor.reach('photos', 0);
  const otherBytes = async () => finishedSize((await printing).length);
  const read = await createPhotoReader(workspace, pictures, report.format, otherBytes);
  const readPicture = async (picture) => {
    await monitor.reach('photos', pictures.indexOf(picture) / pictures.length);
    return read(picture);
  };

  const finishPages = createFinisher({ view, report, paper });
  const save = async (file, pdf, written) => {
    placeholders.eraseMarkers(pdf);
    await finishPages(pdf);
    return { pageCount: pdf.getPageCount(), byteSize: await file.addDocument(pdf, written) };
  };

  /** Null if the printer's file is not whole, or its placeholders cannot be told apart. */
  const writeInPlaceholders = async (file) => {
    const numbers = new Map();
    for (const picture of pictures) {
      numbers.set(picture, await file.addJpeg(await readPicture(picture)));
    }
    const pdf = await loadPdf(await printing);
    if (!placeholders.areAllIn(pdf, html)) return null;
    const written = placeholders
      .findPictures(pdf)
      .map(([ref, picture]) => [ref, numbers.get(picture)]);
    return save(file, pdf, written);
  };

  const writeInline = async (file) => {
    const pdf = await printInline(template, {
      readPicture,
      markerSrcOf: placeholders.srcOf,
      print,
    });
    return save(file, pdf);
  };

  return (await writePdf(uri, writeInPlaceholders)) ?? writePdf(uri, writeInline);
};
