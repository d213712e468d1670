import { toPoints } from './units';

const GAP = 60;

const openFrame = (html) =>
  new Promise((resolve) => {
    const frame = document.createElement('iframe');
    frame.sandbox = 'allow-same-origin';
    frame.style.cssText = 'position:fixed;left:-10000px;top:0;width:1000px;visibility:hidden';
    frame.onload = () => resolve(frame);
    frame.srcdoc = html;
    document.body.append(frame);
  });

/**
 * Lays `html` out in columns the size of a page's printable area, which break as pages would, and
 * runs `task(body, place)`. `place(rect)` gives `{page, x, y, width, height}` in the PDF.
 */
export const withColumns = async (html, { width, height, margins }, pdf, task) => {
  const columnWidth = width - margins.left - margins.right;
  const frame = await openFrame(html);
  try {
    const { body } = frame.contentDocument;
    Object.assign(body.style, {
      width: `${columnWidth}pt`,
      height: `${height - margins.top - margins.bottom}pt`,
      columnWidth: `${columnWidth}pt`,
      columnGap: `${GAP}pt`,
      columnFill: 'auto',
      // The PDF's standard fonts are drawn letter by letter.
      fontKerning: 'none',
      fontVariantLigatures: 'none',
    });
    const pageEnds = [...body.children].filter(
      (block) => getComputedStyle(block).breakAfter === 'page',
    );
    for (const block of pageEnds) block.style.breakAfter = 'column';

    const pages = [];
    return await task(body, (rect) => {
      // By its middle, since a ring at a photo's edge can reach into the next column.
      const index = Math.floor(
        (toPoints(rect.left + rect.width / 2) + GAP / 2) / (columnWidth + GAP),
      );
      while (pages.length <= index) pages.push(pdf.addPage([width, height]));
      return {
        page: pages[index],
        x: margins.left + toPoints(rect.left) - index * (columnWidth + GAP),
        y: height - margins.top - toPoints(rect.bottom),
        width: toPoints(rect.width),
        height: toPoints(rect.height),
      };
    });
  } finally {
    frame.remove();
  }
};
