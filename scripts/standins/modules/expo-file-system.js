import * as fs from 'node:fs';
import { basename, dirname, extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { diskStep, phone, phoneFolder, requireRoom, usableBytes } from '../phone.js';

const ANDROID_RESERVE_BYTES = 128 * 2 ** 20;

const toPath = (place) => fileURLToPath(place.uri ?? place);
const toUri = (path) => pathToFileURL(path).href;

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const UploadType = { MULTIPART: 1 };

export const Paths = {
  get document() {
    return new Directory(toUri(phoneFolder('documents')));
  },
  get cache() {
    return new Directory(toUri(phoneFolder('cache')));
  },
  get availableDiskSpace() {
    return usableBytes() + (phone.os === 'android' ? ANDROID_RESERVE_BYTES : 0);
  },
  join: (first, ...rest) => toUri([toPath(first), ...rest].join('/')),
  info: (uri) => {
    const stats = fs.statSync(toPath(uri), { throwIfNoEntry: false });
    return { exists: Boolean(stats), isDirectory: stats?.isDirectory() ?? null };
  },
};

class Entry {
  constructor(...places) {
    this.uri = Paths.join(...places);
  }

  get name() {
    return basename(toPath(this));
  }

  get parentDirectory() {
    return new Directory(toUri(dirname(toPath(this))));
  }

  delete() {
    diskStep('delete', () => fs.rmSync(toPath(this), { recursive: true }));
  }
}

export class Directory extends Entry {
  get exists() {
    return Paths.info(this.uri).isDirectory === true;
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return;
    requireRoom();
    fs.mkdirSync(toPath(this), { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(toPath(this), { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

const openHandle = (path, mode) => {
  const descriptor = fs.openSync(path, mode === FileMode.ReadOnly ? 'r' : 'r+');
  return {
    offset: 0,
    readBytes(length) {
      const bytes = new Uint8Array(length);
      const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
      this.offset += count;
      return bytes.subarray(0, count);
    },
    writeBytes(bytes) {
      requireRoom();
      this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
    },
    close: () => fs.closeSync(descriptor),
  };
};

export class File extends Entry {
  static async downloadFileAsync(url, file, { headers, signal }) {
    const response = await fetch(url, { headers, signal });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (!response.ok)
      throw new Error(`Unable to download: response has status: ${response.status}`);
    file.write(bytes);
    return file;
  }

  get exists() {
    return Paths.info(this.uri).isDirectory === false;
  }

  get size() {
    return fs.statSync(toPath(this)).size;
  }

  get extension() {
    return extname(toPath(this));
  }

  get contentUri() {
    return this.uri.replace('file://', 'content://files');
  }

  async bytes() {
    const buffer = await fs.promises.readFile(toPath(this));
    return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
  }

  base64() {
    return fs.promises.readFile(toPath(this), 'base64');
  }

  create({ intermediates, overwrite } = {}) {
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    diskStep('create', () => {
      requireRoom();
      fs.writeFileSync(toPath(this), '', { flag: overwrite ? 'w' : 'wx' });
    });
  }

  write(content, { encoding } = {}) {
    diskStep('write', () => {
      requireRoom();
      fs.writeFileSync(toPath(this), content, { encoding });
    });
  }

  open(mode) {
    return openHandle(toPath(this), mode);
  }

  async upload(url, { headers, signal, fieldName, parameters }) {
    const body = new FormData();
    for (const [name, value] of Object.entries(parameters)) body.append(name, value);
    body.append(fieldName, new Blob([await this.bytes()]), this.name);
    const response = await fetch(url, { method: 'POST', headers, signal, body });
    return { status: response.status, body: await response.text() };
  }

  async copy(destination) {
    requireRoom();
    await fs.promises.copyFile(toPath(this), toPath(destination), fs.constants.COPYFILE_EXCL);
  }

  async move(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    diskStep('move', () => fs.renameSync(toPath(this), toPath(destination)));
    this.uri = destination.uri;
  }
}
