import { openWriter } from '../../../device/files';
import { pdfLibrary } from '../../../utils/pdfLibrary.cjs';

const BUFFER_BYTES = 64 * 1024;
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

/** Returns a function that gives an object's syntax, with `numberOf(ref)` in each reference. */
const createSerialiser = (numberOf) => {
  const { PDFArray, PDFDict, PDFRef } = pdfLibrary();
  const serialise = (object) => {
    if (object instanceof PDFRef) return `${numberOf(object)} 0 R`;
    if (object instanceof PDFArray) return `[${object.asArray().map(serialise).join(' ')}]`;
    if (!(object instanceof PDFDict)) return object.toString();
    const entries = object.entries().map(([name, value]) => `${name} ${serialise(value)}`);
    return `<<${entries.join('\n')}>>`;
  };
  return serialise;
};

const toImage = async (jpeg) => {
  const { JpegEmbedder, PDFContext } = pdfLibrary();
  // A context of its own, so that nothing keeps the bytes.
  const context = PDFContext.create();
  return context.lookup(await (await JpegEmbedder.for(jpeg)).embedIntoContext(context));
};

const crossReferences = (offsets) => {
  const lines = offsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`);
  return `xref\n0 ${lines.length + 1}\n0000000000 65535 f \n${lines.join('')}`;
};

const createPdfFile = (output) => {
  const { PDFNull, PDFStream } = pdfLibrary();
  const offsets = [];

  /** Objects are numbered from 1, in the order that they are written. */
  const addObject = async (object, serialise) => {
    const number = offsets.push(output.size());
    if (object instanceof PDFStream) {
      object.updateDict();
      await output.write(`${number} 0 obj\n${serialise(object.dict)}\nstream\n`);
      await output.write(object.getContents());
      await output.write('\nendstream\nendobj\n');
    } else {
      await output.write(`${number} 0 obj\n${serialise(object)}\nendobj\n`);
    }
    return number;
  };

  return {
    /** Writes a picture, and returns its object's number. */
    addJpeg: async (jpeg) => addObject(await toImage(jpeg), String),

    /**
     * Ends the file with all that the document uses, and returns the file's size. `written` pairs
     * references with the numbers of objects already in the file, which take their place.
     */
    addDocument: async ({ context }, written = []) => {
      const [numbers, reached, countBefore] = [new Map(written), [], offsets.length];
      const serialise = createSerialiser((ref) => {
        if (!numbers.has(ref)) numbers.set(ref, countBefore + reached.push(ref));
        return numbers.get(ref);
      });
      const [root, info] = [context.trailerInfo.Root, context.trailerInfo.Info].map(serialise);
      // Writing an object adds those that it refers to, so the list grows as it is walked.
      for (const ref of reached) await addObject(context.lookup(ref) ?? PDFNull, serialise);

      const trailer = `trailer\n<</Size ${offsets.length + 1} /Root ${root} /Info ${info}>>`;
      await output.write(
        `${crossReferences(offsets)}${trailer}\nstartxref\n${output.size()}\n%%EOF\n`,
      );
      await output.flush();
      return output.size();
    },
  };
};

/**
 * Runs `task({addJpeg, addDocument})`, which writes a PDF straight to `uri`. The library's own
 * `save()` would hold every photo at once and copy it byte by byte, which is slow without a JIT.
 */
export const writePdf = async (uri, task) => {
  const writer = await openWriter(uri);
  try {
    const output = createOutput(writer);
    await output.write(HEADER);
    return await task(createPdfFile(output));
  } finally {
    await writer.close();
  }
};
