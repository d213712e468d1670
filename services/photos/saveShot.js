import { newId } from '../../device/crypto';
import { moveFile, removePath } from '../../device/files';
import { validate } from '../../rules/fields';
import { captionForm } from '../../rules/forms';
import { LIMITS } from '../../rules/limits';
import { Problem } from '../../rules/problems';
import { stampAfter } from '../../utils/time';
import { addRecord } from '../database/outbox';
import { cameraFilePath, fileUri } from '../files/paths';
import { explainFullDisk } from '../files/storage';
import { requireOpenJob } from '../jobs/guards';
import { claimBefore } from './pairs';
import { isWholeJpeg } from './wholeJpeg';

const recordShot = async (sql, workspace, shot) => {
  await requireOpenJob(sql, workspace, shot.jobId);
  const { live, position } = await sql.first(
    `SELECT total(NOT deleted) AS live, coalesce(max(position), 0) + 1 AS position
     FROM photos WHERE jobId = ?`,
    shot.jobId,
  );
  if (live >= LIMITS.photosPerJob)
    throw new Problem('tooManyPhotos', { limit: LIMITS.photosPerJob });
  // If the before photo went while the shutter was open, the shot is still kept, unpaired.
  const isPaired = shot.pairedWith && (await claimBefore(sql, shot, shot.pairedWith));
  const photo = {
    ...shot,
    pairedWith: isPaired ? shot.pairedWith : null,
    position,
    updatedAt: stampAfter(),
    fileState: 'captured',
  };
  await addRecord(sql, 'photos', photo);
  return photo;
};

/**
 * Makes a shot safe: moves the camera's file out of the cache and records it. This is all that
 * the shutter waits for; the queue makes the copies afterwards.
 */
export const saveShot = async (workspace, input) => {
  const { uri, jobId, phase, takenAt, caption, pairedWith, isDamage = false } = input;
  const shot = { id: newId(), jobId, phase, takenAt, pairedWith, isDamage };
  const keptUri = fileUri(workspace, cameraFilePath(shot));
  try {
    Object.assign(shot, validate(captionForm, { caption }));
    if (!(await isWholeJpeg(uri))) throw new Problem('badShot');
    await moveFile(uri, keptUri);
    const photo = await workspace.db.write((sql) => recordShot(sql, workspace, shot));
    workspace.photoQueue.add(photo);
    return photo;
  } catch (error) {
    const explained = await explainFullDisk(error, 'storageFull');
    if (uri) await removePath(uri);
    await removePath(keptUri);
    throw explained;
  }
};
