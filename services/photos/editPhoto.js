import { validate } from '../../rules/fields';
import { captionForm } from '../../rules/forms';
import { Problem } from '../../rules/problems';
import { editRecord } from '../database/outbox';
import { allPhotoPaths } from '../files/paths';
import { discard, removeDiscarded } from '../files/storage';
import { requireOpenJob } from '../jobs/guards';
import { claimBefore, releaseBefore } from './pairs';

const changePhoto = (workspace, photoId, change) =>
  workspace.db.write(async (sql) => {
    const photo = await sql.find('photos', photoId);
    if (!photo || photo.deleted) throw new Problem('photoNotFound');
    await requireOpenJob(sql, workspace, photo.jobId);
    return change(sql, photo);
  });

export const setCaption = (workspace, photoId, input) =>
  changePhoto(workspace, photoId, (sql, photo) =>
    editRecord(sql, 'photos', photo, validate(captionForm, input)),
  );

export const setPhase = (workspace, photoId, phase) =>
  changePhoto(workspace, photoId, async (sql, photo) => {
    if (photo.phase === phase) return;
    await releaseBefore(sql, photo);
    await editRecord(sql, 'photos', photo, { phase, pairedWith: null });
  });

/** Pairs an after photo with a before photo, in place of any pair that either had; null unpairs. */
export const setPair = (workspace, afterId, beforeId) =>
  changePhoto(workspace, afterId, async (sql, after) => {
    if (beforeId && !(await claimBefore(sql, after, beforeId))) throw new Problem('badPair');
    const captionOf = async (id) => (await sql.find('photos', id))?.caption;
    // A caption that came with the old pair would mislabel the new one.
    const isInherited =
      beforeId && [null, await captionOf(after.pairedWith)].includes(after.caption);
    const caption = isInherited ? await captionOf(beforeId) : after.caption;
    await editRecord(sql, 'photos', await sql.find('photos', afterId), {
      pairedWith: beforeId,
      caption,
    });
  });

export const deletePhoto = async (workspace, photoId) => {
  const paths = await changePhoto(workspace, photoId, async (sql, photo) => {
    await releaseBefore(sql, photo);
    if (photo.fileState === 'captured') {
      // An unprocessed photo has never left the device, so there is nobody to tell.
      await sql.run('DELETE FROM photos WHERE id = ?', photo.id);
      await sql.run("DELETE FROM outbox WHERE tableName = 'photos' AND recordId = ?", photo.id);
    } else {
      await editRecord(sql, 'photos', photo, { deleted: true, pairedWith: null });
      // Another phone may have completed the job. Sync frees the only copy once it knows.
      if (!photo.remoteKey) return [];
      await sql.update('photos', photo.id, { fileState: 'remote' });
    }
    await discard(sql, allPhotoPaths(photo));
    return allPhotoPaths(photo);
  });
  // Behind the queue, which may be writing this photo's copies. The next launch retries a failure.
  workspace.photoQueue.run(() => removeDiscarded(workspace, paths)).catch(() => {});
};
