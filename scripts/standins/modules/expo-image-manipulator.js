import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { diskStep, phone, phoneFolder } from '../phone.js';

sharp.cache(false);

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

class ImageRef {
  constructor({ data, info: { width, height, channels } }, sourceUri) {
    Object.assign(this, { data, width, height, channels, sourceUri });
    phone.liveImages.add(this);
  }

  pixels() {
    const { data, width, height, channels } = this;
    if (!data) throw new Error('Cannot use shared object that was already released');
    return sharp(data, { raw: { width, height, channels } });
  }

  async saveAsync({ format, compress = 1 }) {
    const options = format === SaveFormat.JPEG ? { quality: Math.round(compress * 100) } : {};
    const bytes = await this.pixels().toFormat(format, options).toBuffer();
    const path = join(phoneFolder('cache', 'ImageManipulator'), `${randomUUID()}.${format}`);
    // On a full disk Android's encoder leaves half a file and reports success.
    diskStep('save image', () =>
      writeFileSync(path, phone.isDiskFull ? bytes.subarray(0, bytes.length >> 1) : bytes),
    );
    return { uri: pathToFileURL(path).href, width: this.width, height: this.height };
  }

  release() {
    this.data = null;
    phone.liveImages.delete(this);
  }
}

export const ImageManipulator = {
  manipulate(source) {
    const isFile = typeof source === 'string';
    const picture = isFile ? sharp(fileURLToPath(source)).autoOrient() : source.pixels();
    return {
      crop({ originX, originY, width, height }) {
        picture.extract({ left: originX, top: originY, width, height });
        return this;
      },
      resize({ width, height }) {
        picture.resize(width, height, { fit: 'fill' });
        return this;
      },
      async renderAsync() {
        if (isFile) await phone.beforeDecode();
        const pixels = await picture.raw().toBuffer({ resolveWithObject: true });
        return new ImageRef(pixels, isFile ? source : source.sourceUri);
      },
      release() {},
    };
  },
};
