import { moveFile, removePath } from '../../device/files';
import { saveCopies } from '../../device/images';
import { PHOTO_COPIES } from '../../rules/limits';
import { Problem } from '../../rules/problems';
import { fileUri, photoPath } from '../files/paths';
import { isWholeJpeg } from './wholeJpeg';

/** Writes the named copies of a photo, largest first, and returns each one's size by name. */
export const writeCopies = async (workspace, photo, sourceUri, names) => {
  const sizes = {};
  const copies = names.map((name) => ({ name, ...PHOTO_COPIES[name] }));
  await saveCopies(sourceUri, copies, async ({ uri, width, height }, { name }) => {
    try {
      if (!(await isWholeJpeg(uri))) throw new Problem('photoUnreadable');
      await moveFile(uri, fileUri(workspace, photoPath(photo, name)));
      sizes[name] = { width, height };
    } finally {
      await removePath(uri);
    }
  });
  return sizes;
};
