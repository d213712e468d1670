import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

export const documentsUri = () => Paths.document.uri;

export const joinUri = (folderUri, path) => Paths.join(folderUri, path);

// On Android, `availableDiskSpace` counts the room that the system keeps for itself, often 128 MB.
export const freeBytes = async () =>
  Platform.OS === 'android' ? getFreeDiskStorageAsync() : Paths.availableDiskSpace;

/** Null when there is no such file. */
export const fileSize = async (uri) => {
  const file = new File(uri);
  return file.exists ? file.size : null;
};

export const readBytes = (uri) => new File(uri).bytes();

export const readBase64 = (uri) => new File(uri).base64();

export const readRange = async (uri, offset, length) => {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
};

const createEmpty = (uri) => {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
};

export const createFolder = async (uri) =>
  new Directory(uri).create({ intermediates: true, idempotent: true });

const inExistingFolder = (uri) => {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
};

export const writeBase64 = async (uri, base64) =>
  createEmpty(uri).write(base64, { encoding: 'base64' });

export const openWriter = async (uri) => {
  const handle = createEmpty(uri).open(FileMode.WriteOnly);
  return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
};

export const moveFile = async (fromUri, toUri) =>
  new File(fromUri).move(inExistingFolder(toUri), { overwrite: true });

/** Removes a file or a whole folder, if it is there. */
export const removePath = async (uri) => {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
};

export const listNames = async (folderUri) => {
  const folder = new Directory(folderUri);
  return folder.exists ? folder.list().map((entry) => entry.name) : [];
};

const CACHE_FOLDERS = ['Camera', 'ImageManipulator', 'ImagePicker', 'Print', 'Shared', 'uploads'];

/** Clears the copies of evidence that a kill, or the last Share, left in the cache. */
export const clearPictureCache = async () => {
  for (const name of CACHE_FOLDERS) await removePath(Paths.join(Paths.cache, name));
};

/** A URI that an image view can load, and the function to call when it no longer needs it. */
export const openForDisplay = async (uri) => ({ uri, close: () => {} });
