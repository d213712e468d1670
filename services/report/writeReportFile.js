import { printHtml } from '../../device/printer';
import { regionCode } from '../../device/region';
import { readArtwork } from './artwork';
import { cutCloseUps, removeCloseUps } from './closeUps';
import { paperFor } from './paper';
import { createFinisher } from './pdf/finishPages';
import { loadPdf } from './pdf/loadPdf';
import { createPlaceholders } from './pdf/placeholders';
import { writePdf } from './pdf/writePdf';
import { createPhotoReader, longSideFor, requirePhotoFiles } from './photoFiles';
import { printInline } from './printInline';
import { composeReport } from './template/composeReport';

// What the stamps, the photos' own objects and a looser syntax add to the printer's file.
const finishedSize = (printedBytes) => printedBytes * 1.1 + 80_000;

const printWithPictures = async (uri, { template, pictures, artwork, paper }, build) => {
  const { workspace, view, report, monitor } = build;
  const { footer, blocks } = template;
  const placeholders = createPlaceholders(blocks, [artwork.logo, ...artwork.signatures.values()]);
  const print = (html) => monitor.unlessCancelled(printHtml(html, paper));

  // The printer works on another thread, so the files and fonts are seen to meanwhile.
  const html = template.toHtml([footer, ...blocks], placeholders.srcOf);
  const printing = print(html);
  printing.catch(() => {});
  await requirePhotoFiles(view.photos, report.format, (done) => monitor.reach('layout', done / 4));
  await cutCloseUps(workspace, pictures, longSideFor(report.format), (done) =>
    monitor.reach('layout', 0.25 + done / 2),
  );
  const finishPages = createFinisher({ view, report, paper });
  const printed = await printing;
  await monitor.reach('layout', 0.75);
  let pdf = await loadPdf(printed);
  await monitor.reach('photos', 0);

  const otherBytes = finishedSize(printed.length);
  const read = await createPhotoReader(workspace, pictures, report.format, otherBytes);
  let picturesRead = 0;
  const readPicture = async (picture) => {
    await monitor.reach('photos', picturesRead++ / pictures.length);
    return read(picture);
  };

  const isWhole = placeholders.areAllIn(pdf, html);
  if (!isWhole) {
    pdf = await printInline(template, { readPicture, markerSrcOf: placeholders.srcOf, print });
  }
  const picturesByRef = isWhole ? placeholders.findPictures(pdf) : new Map();
  placeholders.eraseMarkers(pdf);
  await finishPages(pdf);
  const byteSize = await writePdf(uri, pdf, (ref) =>
    picturesByRef.has(ref) ? readPicture(picturesByRef.get(ref)) : null,
  );
  return { pageCount: pdf.getPageCount(), byteSize };
};

/**
 * Prints the report with a tiny placeholder for each picture, and writes it to `uri` with the
 * pictures in their place, a few in memory at a time. Returns `{pageCount, byteSize}`.
 */
export const writeReportFile = async (uri, build) => {
  const { view, report, monitor } = build;
  await monitor.reach('layout', 0);
  const paper = paperFor(regionCode());
  const artwork = await readArtwork(view);
  const template = composeReport({ view, report, paper, artwork });
  const pictures = template.blocks.flatMap((block) => block.pictures);
  try {
    return await printWithPictures(uri, { template, pictures, artwork, paper }, build);
  } finally {
    await removeCloseUps(pictures);
  }
};
