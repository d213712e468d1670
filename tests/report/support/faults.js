// What a printer might get wrong. Each takes `print(options)` and returns a faulty one.
import { PDFDocument } from '@cantoo/pdf-lib';
import { blankPng } from '../../../services/report/pdf/blankPng.js';

const alteringHtml = (pattern, replacement) => (print) => (options) =>
  print({ ...options, html: options.html.replace(pattern, replacement) });

export const ignoringPageBreaks = alteringHtml('break-after:page', '');

export const resamplingAPlaceholder = alteringHtml(blankPng(101, 37), blankPng(50, 18));

export const droppingSignatures = alteringHtml('.mark img{', '.mark img{display:none;');

/** Loses the page at `index`, counted from the end if negative, of each print that has several. */
export const losingPage = (index) => (print) => async (options) => {
  const pdf = await PDFDocument.load(await print(options));
  if (pdf.getPageCount() > 1) pdf.removePage(pdf.getPageIndices().at(index));
  return pdf.save({ useObjectStreams: false });
};
