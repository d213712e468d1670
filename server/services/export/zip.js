// ZIP libraries keep a record of every entry in memory until the end. A company can have a million
// files, so this keeps them in a spool. Photos and PDFs do not compress, so nothing is compressed.
import { crc32 } from 'node:zlib';

const ZIP64_VERSION = 45;
const SIZES_FOLLOW_AND_UTF8 = 0x0808;
const SEE_ZIP64 = 0xffffffff;

/** Little-endian numbers, each given as `[value, bytes]`. */
const pack = (...fields) =>
  Buffer.concat(
    fields.map(([value, bytes]) => {
      const field = Buffer.alloc(8);
      field.writeBigUInt64LE(BigInt(value));
      return field.subarray(0, bytes);
    }),
  );

const dosTime = (date) =>
  ((date.getFullYear() - 1980) * 512 + (date.getMonth() + 1) * 32 + date.getDate()) * 2 ** 16 +
  (date.getHours() * 2048 + date.getMinutes() * 32 + (date.getSeconds() >> 1));

// prettier-ignore
const ending = (count, start, size) =>
  pack(
    ...[[0x06064b50, 4], [44, 8], [ZIP64_VERSION, 2], [ZIP64_VERSION, 2], [0, 8]],
    ...[[count, 8], [count, 8], [size, 8], [start, 8]],
    ...[[0x07064b50, 4], [0, 4], [start + size, 8], [1, 4]],
    ...[[0x06054b50, 4], [0, 4], [0xffff, 2], [0xffff, 2], [SEE_ZIP64, 4], [SEE_ZIP64, 4], [0, 2]],
  );

/** The bytes of a ZIP of `entries`, each `{path, content}` with a text, or a function that opens a stream of under 4 GB. */
export const writeZip = async function* (entries, directory) {
  const shared = pack(
    [ZIP64_VERSION, 2],
    [SIZES_FOLLOW_AND_UTF8, 2],
    [0, 2],
    [dosTime(new Date()), 4],
  );
  let [count, position, directorySize] = [0, 0, 0];
  for await (const { path, content } of entries) {
    const name = Buffer.from(path);
    const header = Buffer.concat([
      pack([0x04034b50, 4]),
      shared,
      Buffer.alloc(12),
      pack([name.length, 2], [0, 2]),
      name,
    ]);
    yield header;
    let [crc, size] = [0, 0];
    for await (const chunk of typeof content === 'string'
      ? [Buffer.from(content)]
      : await content()) {
      crc = crc32(chunk, crc);
      size += chunk.length;
      yield chunk;
    }
    const sizes = pack([crc, 4], [size, 4], [size, 4]);
    const descriptor = Buffer.concat([pack([0x08074b50, 4]), sizes]);
    yield descriptor;

    const place = pack([1, 2], [8, 2], [position, 8]);
    const record = Buffer.concat([
      ...[pack([0x02014b50, 4], [ZIP64_VERSION, 2]), shared, sizes],
      ...[
        pack([name.length, 2], [place.length, 2]),
        Buffer.alloc(10),
        pack([SEE_ZIP64, 4]),
        name,
        place,
      ],
    ]);
    await directory.add(record);
    count += 1;
    position += header.length + size + descriptor.length;
    directorySize += record.length;
  }
  yield* directory.read();
  yield ending(count, position, directorySize);
};
