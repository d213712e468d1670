import { sha256Hex } from '../../device/crypto';
import { readBytes, removePath } from '../../device/files';
import { PHOTO_COPIES } from '../../rules/limits';
import { Problem } from '../../rules/problems';
import { createSerialQueue } from '../../utils/serialQueue';
import { queueUpload } from '../database/outbox';
import { cameraFilePath, fileUri, photoPath } from '../files/paths';
import { explainFullDisk } from '../files/storage';
import { indexJobs } from '../jobs/jobIndex';
import { writeCopies } from './copies';

const isWaiting = async (sql, photo) => {
  const stored = await sql.find('photos', photo.id);
  return stored?.fileState === 'captured' && !stored.deleted;
};

// The camera's file goes last, so a kill at any point leaves enough to start again from.
const processPhoto = async (workspace, photo) => {
  if (!(await workspace.db.read((sql) => isWaiting(sql, photo)))) return;
  const cameraUri = fileUri(workspace, cameraFilePath(photo));
  const sizes = await writeCopies(workspace, photo, cameraUri, Object.keys(PHOTO_COPIES));
  const bytes = await readBytes(fileUri(workspace, photoPath(photo, 'original')));
  const facts = { ...sizes.original, sha256: await sha256Hex(bytes), byteSize: bytes.length };
  await workspace.db.write(async (sql) => {
    if (!(await isWaiting(sql, photo))) return;
    await sql.update('photos', photo.id, { ...facts, fileState: 'ready' });
    await queueUpload(sql, 'photo', photo);
    // Its caption becomes searchable here, and not at the shot, so that the shutter does not wait.
    await indexJobs(sql, workspace, [photo.jobId]);
  });
  await removePath(cameraUri);
};

/**
 * Turns camera files into stored photos, one at a time, so only one is ever decoded in memory.
 * Failures are held in memory, since their usual cause is a full disk; a launch tries them again.
 */
export const createPhotoQueue = (workspace) => {
  const run = createSerialQueue();
  const failures = new Map();

  const add = (photo) =>
    run(async () => {
      failures.delete(photo.id);
      try {
        await processPhoto(workspace, photo);
      } catch (error) {
        const cause = new Problem('photoUnreadable', {}, { cause: error });
        failures.set(photo.id, (await explainFullDisk(cause, 'storageFull')).code);
        workspace.db.announceChange();
      }
    });

  return {
    add,
    /** For other work that decodes a photo or removes its files. */
    run,
    idle: () => run(() => {}),
    /** The problem code of the photo's last try, or null. */
    failureOf: (photo) => failures.get(photo.id) ?? null,
  };
};
