import { printHtml } from '../../device/printer';
import { regionCode } from '../../device/region';
import { readArtwork } from './artwork';
import { paperFor } from './paper';
import { finishPages } from './pdf/finishPages';
import { loadPdf } from './pdf/loadPdf';
import { createPlaceholders } from './pdf/placeholders';
import { writePdf } from './pdf/writePdf';
import { createPhotoReader, requirePhotoFiles } from './photoFiles';
import { printInline } from './printInline';
import { composeReport } from './template/composeReport';

// What the stamps, the photos' own objects and a looser syntax add to the printer's file.
const finishedSize = (printedBytes) => printedBytes * 1.1 + 80_000;

/**
 * Prints the report with a tiny placeholder for each photo, then writes it to `uri` with the
 * photos in their place, one in memory at a time. Returns `{pageCount, byteSize}`.
 */
export const writeReportFile = async (uri, { workspace, view, report, monitor }) => {
  const { photos } = view;
  await monitor.reach('layout', 0);
  const paper = paperFor(regionCode());
  const artwork = await readArtwork(view);
  const template = composeReport({ view, report, paper, artwork });
  const placeholders = createPlaceholders(photos, [artwork.logo, ...artwork.signatures.values()]);
  const print = (html) => monitor.unlessCancelled(printHtml(html, paper));

  // The printer works on another thread, so the files are checked meanwhile.
  const printing = print(template.toHtml(template.blocks, placeholders.srcOf));
  printing.catch(() => {});
  await requirePhotoFiles(photos, report.format, (done) => monitor.reach('layout', done / 4));
  const printed = await printing;
  await monitor.reach('layout', 0.75);
  let pdf = await loadPdf(printed);
  await monitor.reach('photos', 0);

  const read = await createPhotoReader(
    workspace,
    photos,
    report.format,
    finishedSize(printed.length),
  );
  let photosRead = 0;
  const readPhoto = async (photo) => {
    await monitor.reach('photos', photosRead++ / photos.length);
    return read(photo);
  };

  const photosByRef = placeholders.findIn(pdf);
  if (!photosByRef) pdf = await printInline(template, readPhoto, print);
  await finishPages(pdf, { view, report, paper });
  const byteSize = await writePdf(uri, pdf, (ref) =>
    photosByRef?.has(ref) ? readPhoto(photosByRef.get(ref)) : null,
  );
  return { pageCount: pdf.getPageCount(), byteSize };
};
