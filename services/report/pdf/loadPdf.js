import { pdfLibrary } from '../../../utils/pdfLibrary.cjs';

const END_OF_STREAM = Array.from('endstream', (letter) => letter.charCodeAt(0));
const OBJECTS_PER_TICK = 200;

const findEndOfStream = (bytes, from) => {
  const isEnd = (at) => END_OF_STREAM.every((code, index) => bytes[at + index] === code);
  let at = bytes.indexOf(END_OF_STREAM[0], from);
  while (at >= 0 && !isEnd(at)) at = bytes.indexOf(END_OF_STREAM[0], at + 1);
  if (at < 0) throw new Error('The printer’s file is cut short');
  return at;
};

/**
 * Parses a printer's PDF. Where a stream's /Length is a reference, as Apple and Cairo write it,
 * the library would crawl through the stream byte by byte and drop a last byte of 0x0D. So such
 * a stream is taken up to its end keyword, and cut to its length once that is known.
 */
export const loadPdf = async (bytes) => {
  const { PDFDocument, PDFName, PDFParser, PDFRawStream, PDFRef } = pdfLibrary();
  const parser = PDFParser.forBytesWithOptions(bytes, OBJECTS_PER_TICK, true);
  parser.findEndOfStreamFallback = () => {
    const end = findEndOfStream(bytes, parser.bytes.offset());
    parser.bytes.moveTo(end + END_OF_STREAM.length);
    return end;
  };
  const context = await parser.parseDocument();

  for (const [, object] of context.enumerateIndirectObjects()) {
    const length = object instanceof PDFRawStream && object.dict.get(PDFName.Length);
    if (length instanceof PDFRef) {
      object.contents = object.contents.subarray(0, context.lookup(length).asNumber());
    }
  }
  return new PDFDocument(context, false, false);
};
