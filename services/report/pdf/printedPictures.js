// Which pictures a printer's file really holds, to be set against those that it was given.
import { pdfLibrary } from '../../../utils/pdfLibrary.cjs';

const PICTURE_OPERATOR = /\/([^\s/]+)\s+Do\b|\sBI\s*\//g;

const entryOf = (dict, name) => dict?.lookup(pdfLibrary().PDFName.of(name));
const isImage = (stream) => entryOf(stream.dict, 'Subtype').asString() === '/Image';

const picturesIn = (resources, context, seen) =>
  (entryOf(resources, 'XObject')?.values() ?? []).flatMap((ref) => {
    if (seen.has(ref)) return [];
    seen.add(ref);
    const stream = context.lookup(ref);
    if (!isImage(stream)) return picturesIn(entryOf(stream.dict, 'Resources'), context, seen);
    const [width, height] = ['Width', 'Height'].map((key) => entryOf(stream.dict, key).asNumber());
    return { ref, width, height };
  });

/** Each picture object that `pages` name, once, as `{ref, width, height}` in pixels. */
export const listPictures = (pages) => {
  const seen = new Set();
  return pages.flatMap(({ node }) => picturesIn(node.Resources(), node.context, seen));
};

const countDrawnBy = (stream, resources) => {
  const { arrayAsString, decodePDFRawStream } = pdfLibrary();
  let count = 0;
  const operators = arrayAsString(decodePDFRawStream(stream).decode());
  for (const [, name] of operators.matchAll(PICTURE_OPERATOR)) {
    // A picture with no name is written in the page's content itself.
    const drawn = name && entryOf(entryOf(resources, 'XObject'), name);
    if (!name || (drawn && isImage(drawn))) count += 1;
    else if (drawn) count += countDrawnBy(drawn, entryOf(drawn.dict, 'Resources') ?? resources);
  }
  return count;
};

/** How many pictures `pages` draw. It is slow, but holds for a printer that resamples them. */
export const countDrawnPictures = (pages) =>
  pages
    .flatMap(({ node }) => {
      const contents = node.Contents();
      const streams = contents?.asArray?.() ?? (contents ? [contents] : []);
      return streams.map((stream) => countDrawnBy(node.context.lookup(stream), node.Resources()));
    })
    .reduce((total, count) => total + count, 0);
