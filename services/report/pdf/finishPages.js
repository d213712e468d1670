import { t } from '../../../data/i18n';
import { colors, tones } from '../../../data/theme';
import { pdfLibrary } from '../../../utils/pdfLibrary.cjs';
import { FOOTER } from '../template/styles';

const FOOTER_GAP = 12;
const WATERMARK = { size: 150, angle: 42, capHeight: 0.72, line: 1.6, halo: 4, opacity: 0.6 };
const MARGIN_MARK = { size: 12, gap: 7 };

const colourOperands = (hex) =>
  [1, 3, 5].map((at) => (parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(3)).join(' ');

/**
 * The template's first sheet holds only the footer's words. They are set by the printer because
 * a reference may be in any script, and the PDF's standard fonts have only Latin.
 */
const liftFooter = async (pdf, { width, height, margins }) => {
  const top = height - margins.top;
  const box = { left: 0, right: width, top: top + 2, bottom: top - FOOTER.height };
  const footer = await pdf.embedPage(pdf.getPage(0), box);
  await footer.embed();
  pdf.removePage(0);
  return footer.ref;
};

// Hollow letters hide almost nothing. Their red line shows on a light photo, and the white line
// around it on a dark, red or busy one.
const watermarkOperators = (font, { width, height }) => {
  const text = t('pdf.watermark');
  const { size, angle, capHeight, line, halo } = WATERMARK;
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((angle * Math.PI) / 180).toFixed(4));
  const outline = `BT /StampBold ${size} Tf 1 Tr
    ${(-font.widthOfTextAtSize(text, size) / 2).toFixed(1)} ${(-size * capHeight) / 2} Td
    ${font.encodeText(text)} Tj ET`;
  return `q /StampSheer gs ${cos} ${sin} ${-sin} ${cos} ${width / 2} ${height / 2} cm 1 j
    1 G ${halo} w ${outline}
    ${colourOperands(tones.danger.text)} RG ${line} w ${outline} Q`;
};

// The margin says it too, for a reader who has zoomed in on the top of a page.
const marginMarkOperators = (font, { width, height, margins }) => {
  const text = t('pdf.watermark');
  const x = width - margins.right - font.widthOfTextAtSize(text, MARGIN_MARK.size);
  return `q ${colourOperands(tones.danger.text)} rg BT /StampBold ${MARGIN_MARK.size} Tf
    ${x.toFixed(1)} ${height - margins.top + MARGIN_MARK.gap} Td ${font.encodeText(text)} Tj ET Q`;
};

const footerOperators = (font, { width, margins }, label) => {
  const top = margins.bottom - FOOTER_GAP;
  const labelX = width - margins.right - font.widthOfTextAtSize(label, FOOTER.fontSize);
  return `q 1 0 0 1 0 ${top - FOOTER.height} cm /StampFooter Do Q
    q ${colourOperands(colors.textSecondary)} rg BT /StampRegular ${FOOTER.fontSize} Tf
    ${labelX.toFixed(1)} ${top - FOOTER.baseline} Td ${font.encodeText(label)} Tj ET Q`;
};

const describe = (pdf, { job, letterhead }, report) => {
  const title = t('pdf.documentTitle', { reference: job.reference, version: report.version });
  const author = letterhead.businessName ?? letterhead.workerName;
  pdf.setTitle(title, { showInWindowTitleBar: true });
  if (author) pdf.setAuthor(author);
  pdf.setCreator(t('common.appName'));
  pdf.setLanguage('en');
  pdf.setCreationDate(new Date(report.generatedAt));
  pdf.setModificationDate(new Date(report.generatedAt));
};

/**
 * Returns `finishPages(pdf)`, which adds what CSS cannot repeat in every engine, the footer and
 * DRAFT, and the document's title. Unpacking the fonts is slow and needs no page, so it comes first.
 */
export const createFinisher = ({ view, report, paper }) => {
  const { PDFName, StandardFontEmbedder, StandardFonts } = pdfLibrary();
  const regular = StandardFontEmbedder.for(StandardFonts.Helvetica);
  const bold = report.draft && StandardFontEmbedder.for(StandardFonts.HelveticaBold);
  const watermark = bold
    ? `${watermarkOperators(bold, paper)}\n${marginMarkOperators(bold, paper)}`
    : '';

  return async (pdf) => {
    const { context } = pdf;
    const footer = await liftFooter(pdf, paper);
    const [regularRef, boldRef] = [regular, bold].map(
      (font) => font && font.embedIntoContext(context),
    );
    pdf.getPages().forEach(({ node }, index, { length: total }) => {
      node.setXObject(PDFName.of('StampFooter'), footer);
      node.setFontDictionary(PDFName.of('StampRegular'), regularRef);
      if (bold) {
        node.setFontDictionary(PDFName.of('StampBold'), boldRef);
        node.setExtGState(PDFName.of('StampSheer'), context.obj({ CA: WATERMARK.opacity }));
      }
      const label = t('pdf.page', { number: index + 1, total });
      const stamps = `${footerOperators(regular, paper, label)}\n${watermark}`;
      node.addContentStream(context.register(context.stream(stamps)));
    });
    describe(pdf, view, report);
  };
};
