// Files live in the origin's private file system. A URI here is a path within it.

const segmentsOf = (uri) => uri.split('/').filter(Boolean);

const openFolder = async (segments, options) => {
  let folder = await navigator.storage.getDirectory();
  for (const name of segments) folder = await folder.getDirectoryHandle(name, options);
  return folder;
};

const locate = async (uri, options) => {
  const segments = segmentsOf(uri);
  const name = segments.pop();
  return { folder: await openFolder(segments, options), name };
};

const openHandle = async (uri, options) => {
  const { folder, name } = await locate(uri, options);
  return folder.getFileHandle(name, options);
};

const unlessMissing = (fallback) => (error) => {
  if (error.name === 'NotFoundError') return fallback;
  throw error;
};

const CACHE = '/cache';

/** The camera and the pickers hand over their pictures as `blob:` URLs. */
export const readBlob = async (uri) =>
  uri.startsWith('/') ? (await openHandle(uri)).getFile() : (await fetch(uri)).blob();

export const writeBlob = async (uri, blob) => {
  const writer = await openWriter(uri);
  await writer.write(blob);
  await writer.close();
};

/** Stores a picture where the phone's libraries would: in the cache, under a new name. */
export const cacheBlob = async (blob) => {
  const uri = `${CACHE}/${crypto.randomUUID()}`;
  await writeBlob(uri, blob);
  return uri;
};

export const documentsUri = () => '/documents';

export const joinUri = (folderUri, path) => `${folderUri}/${path}`;

export const freeBytes = async () => {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
};

export const fileSize = (uri) => readBlob(uri).then((blob) => blob.size, unlessMissing(null));

export const readBytes = async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer());

export const readBase64 = async (uri) =>
  btoa(Array.from(await readBytes(uri), (byte) => String.fromCharCode(byte)).join(''));

export const readRange = async (uri, offset, length) =>
  new Uint8Array(await (await readBlob(uri)).slice(offset, offset + length).arrayBuffer());

export const writeBase64 = (uri, base64) =>
  writeBlob(
    uri,
    Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
  );

export const openWriter = async (uri) => {
  const stream = await (await openHandle(uri, { create: true })).createWritable();
  return { write: (bytes) => stream.write(bytes), close: () => stream.close() };
};

export const createFolder = (uri) => openFolder(segmentsOf(uri), { create: true });

export const moveFile = async (fromUri, toUri) => {
  const { folder, name } = await locate(toUri, { create: true });
  await (await openHandle(fromUri)).move(folder, name);
};

export const removePath = (uri) =>
  locate(uri)
    .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
    .catch(unlessMissing());

export const listNames = (folderUri) =>
  openFolder(segmentsOf(folderUri)).then(
    (folder) => Array.fromAsync(folder.keys()),
    unlessMissing([]),
  );

export const clearPictureCache = () => removePath(CACHE);

export const openForDisplay = async (uri) => {
  const url = URL.createObjectURL(await readBlob(uri));
  return { uri: url, close: () => URL.revokeObjectURL(url) };
};
