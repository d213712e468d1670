import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { phoneFolder } from '../../scripts/standins/phone.js';

const drawSvg = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );

/** A picture of one colour with a white block in its top left corner, which shows which way is up. */
export const drawPicture = ({ width = 300, height = 400, colour = '#336699' } = {}) =>
  drawSvg(
    width,
    height,
    `<rect width="100%" height="100%" fill="${colour}"/><rect width="30%" height="20%" fill="#fff"/>`,
  );

export const drawJpeg = (options) => drawPicture(options).jpeg().toBuffer();

/** Leaves bytes where the camera would, and returns the URI that it would give. */
export const putInCameraCache = (bytes) => {
  const path = join(phoneFolder('cache', 'Camera'), `${randomUUID()}.jpg`);
  writeFileSync(path, bytes);
  return pathToFileURL(path).href;
};

/** What a signature pad gives for one zigzag. */
export const drawSignature = async () => {
  const points = [40, 160, 280, 400, 520].map((x, index) => ({ x, y: index % 2 ? 60 : 200 }));
  const line = `<polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}"
    fill="none" stroke="#111827" stroke-width="6"/>`;
  const png = await drawSvg(600, 260, `<rect width="100%" height="100%" fill="#fff"/>${line}`)
    .png()
    .toBuffer();
  return { strokes: [points], pngBase64: png.toString('base64') };
};
