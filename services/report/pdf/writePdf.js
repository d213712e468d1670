import { openWriter } from '../../../device/files';
import { inGroupsOf } from '../../../rules/inGroupsOf';
import { pdfLibrary } from '../../../utils/pdfLibrary.cjs';

const BUFFER_BYTES = 64 * 1024;
// Each read waits for another thread. Eight photos share that wait, in little memory.
const READ_TOGETHER = 8;
// The comment's high bytes tell mail and transfer programs that the file is binary.
const HEADER = '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n';

/** Gathers small pieces, since each write is a native call. */
const createOutput = (writer) => {
  const { typedArrayFor } = pdfLibrary();
  const buffer = new Uint8Array(BUFFER_BYTES);
  let [buffered, size] = [0, 0];

  const flush = async () => {
    if (buffered > 0) await writer.write(buffer.slice(0, buffered));
    buffered = 0;
  };
  const write = async (piece) => {
    const bytes = typedArrayFor(piece);
    size += bytes.length;
    if (buffered + bytes.length > BUFFER_BYTES) await flush();
    if (bytes.length > BUFFER_BYTES) return writer.write(bytes.byteOffset ? bytes.slice() : bytes);
    buffer.set(bytes, buffered);
    buffered += bytes.length;
  };
  return { write, flush, size: () => size };
};

const writeObject = async (output, ref, object) => {
  const opening = `${ref.objectNumber} ${ref.generationNumber} obj\n`;
  if (!(object instanceof pdfLibrary().PDFStream)) {
    return output.write(`${opening}${object}\nendobj\n`);
  }
  object.updateDict();
  await output.write(`${opening}${object.dict}\nstream\n`);
  await output.write(object.getContents());
  await output.write('\nendstream\nendobj\n');
};

const toImage = async (jpeg) => {
  const { JpegEmbedder, PDFContext } = pdfLibrary();
  // A context of its own, so that the document does not keep the bytes.
  const context = PDFContext.create();
  return context.lookup(await (await JpegEmbedder.for(jpeg)).embedIntoContext(context));
};

const entryFor = ({ generationNumber }, offset) =>
  `${String(offset).padStart(10, '0')} ${String(generationNumber).padStart(5, '0')} n \n`;

const crossReferences = (entries) => {
  const lines = Array.from(entries, (entry) => entry ?? '0000000000 65535 f \n');
  return `xref\n0 ${lines.length}\n${lines.join('')}`;
};

/**
 * Writes the document's objects straight to a file and returns its size. Where `jpegFor(ref)`
 * gives bytes, they take that object's place. The library's own `save()` would hold every photo
 * at once and copy it byte by byte, which is slow without a JIT.
 */
export const writePdf = async (uri, pdf, jpegFor) => {
  await pdf.flush();
  const { context } = pdf;
  const writer = await openWriter(uri);
  try {
    const output = createOutput(writer);
    const entries = [];
    await output.write(HEADER);
    for (const objects of inGroupsOf(READ_TOGETHER, context.enumerateIndirectObjects())) {
      const jpegs = await Promise.all(objects.map(([ref]) => jpegFor(ref)));
      for (const [index, [ref, object]] of objects.entries()) {
        entries[ref.objectNumber] = entryFor(ref, output.size());
        await writeObject(output, ref, jpegs[index] ? await toImage(jpegs[index]) : object);
      }
    }
    const { Root, Info } = context.trailerInfo;
    const trailer = context.obj({ Size: entries.length, Root, Info });
    await output.write(
      `${crossReferences(entries)}trailer\n${trailer}\nstartxref\n${output.size()}\n%%EOF\n`,
    );
    await output.flush();
    return output.size();
  } finally {
    await writer.close();
  }
};
