import { pdfLibrary } from '../../../utils/pdfLibrary.cjs';

const SIGNATURE = '\x89PNG\r\n\x1a\n';
const ONE_BIT_PALETTE = '\x01\x03\0\0\0';

const uint32 = (value) =>
  String.fromCharCode(value >>> 24, (value >>> 16) & 255, (value >>> 8) & 255, value & 255);

const crc32 = (text) => {
  let crc = -1;
  for (let index = 0; index < text.length; index += 1) {
    crc ^= text.charCodeAt(index);
    for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return ~crc;
};

const chunk = (type, data) => uint32(data.length) + type + data + uint32(crc32(type + data));

const WHITE_PALETTE = chunk('PLTE', '\xff\xff\xff');

const dataChunks = new Map();

const zeros = (count) => {
  if (!dataChunks.has(count)) {
    const { contents } = pdfLibrary().PDFContext.create().flateStream(new Uint8Array(count));
    dataChunks.set(count, chunk('IDAT', String.fromCharCode(...contents)) + chunk('IEND', ''));
  }
  return dataChunks.get(count);
};

/** The data URI of an opaque white PNG, about a hundred characters long. */
export const blankPng = (width, height) => {
  const header = chunk('IHDR', uint32(width) + uint32(height) + ONE_BIT_PALETTE);
  const rowBytes = 1 + Math.ceil(width / 8);
  return `data:image/png;base64,${btoa(SIGNATURE + header + WHITE_PALETTE + zeros(rowBytes * height))}`;
};
