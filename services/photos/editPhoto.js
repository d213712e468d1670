import { changedValues } from '../../rules/conflicts';
import { damageForm } from '../../rules/damage';
import { validate } from '../../rules/fields';
import { captionForm } from '../../rules/forms';
import { Problem } from '../../rules/problems';
import { editRecord, hasNeverLeft } from '../database/outbox';
import { dropFiles, startErasing } from '../files/erase';
import { allPhotoPaths } from '../files/paths';
import { explainFullDisk } from '../files/storage';
import { requireOpenJob } from '../jobs/guards';
import { indexJobs } from '../jobs/jobIndex';
import { aftersOf, claimBefore, hasOwnCaption, releaseBefore } from './pairs';

const requireOpenPhoto = async (sql, workspace, photoId) => {
  const photo = await sql.find('photos', photoId);
  if (!photo || photo.deleted) throw new Problem('photoNotFound');
  return { photo, job: await requireOpenJob(sql, workspace, photo.jobId) };
};

const explained = async (error) => {
  throw await explainFullDisk(error);
};

const changePhoto = (workspace, photoId, change) =>
  workspace.db
    .write(async (sql) => {
      const { photo } = await requireOpenPhoto(sql, workspace, photoId);
      await change(sql, photo);
      await indexJobs(sql, workspace, [photo.jobId]);
    })
    .catch(explained);

/** A pair has one caption, unless the worker gives the after photo its own. */
export const setCaption = (workspace, photoId, input) =>
  changePhoto(workspace, photoId, async (sql, photo) => {
    const before = await sql.find('photos', photo.pairedWith);
    const caption = validate(captionForm, input).caption ?? before?.caption ?? null;
    await editRecord(sql, 'photos', photo, changedValues(photo, { caption }));
    for (const after of await aftersOf(sql, photo)) {
      const follows = [null, photo.caption].includes(after.caption) && after.caption !== caption;
      if (follows) await editRecord(sql, 'photos', after, { caption });
    }
  });

const changeDamage = (workspace, photoId, values) =>
  changePhoto(workspace, photoId, (sql, photo) =>
    editRecord(
      sql,
      'photos',
      photo,
      changedValues(photo, validate(damageForm, { ...photo, ...values })),
    ),
  );

/** A ring flags its photo, so taking the flag off removes the rings. */
export const setDamage = (workspace, photoId, isDamage) =>
  changeDamage(workspace, photoId, isDamage ? { isDamage } : { isDamage, marks: [] });

export const setMarks = (workspace, photoId, marks) => changeDamage(workspace, photoId, { marks });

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
    const follows = beforeId && !(await hasOwnCaption(sql, after));
    await editRecord(sql, 'photos', await sql.find('photos', afterId), {
      pairedWith: beforeId,
      ...(follows && { caption: (await sql.find('photos', beforeId)).caption }),
    });
  });

export const deletePhoto = (workspace, photoId) =>
  startErasing(workspace, async (sql) => {
    const { photo, job } = await requireOpenPhoto(sql, workspace, photoId);
    await releaseBefore(sql, photo);
    if (photo.fileState === 'captured') {
      // An unprocessed photo has never left the device, so there is nobody to tell.
      await sql.run('DELETE FROM photos WHERE id = ?', photo.id);
      await sql.run("DELETE FROM outbox WHERE tableName = 'photos' AND recordId = ?", photo.id);
      // It may have been all that kept the job from another phone's deletion.
      await indexJobs(sql, workspace, [job.id]);
      return allPhotoPaths(photo);
    }
    const deletion = { reopenCountAtDeletion: job.reopenCount, pairedWith: null };
    await editRecord(sql, 'photos', photo, deletion);
    await indexJobs(sql, workspace, [job.id]);
    if (photo.remoteKey || (await hasNeverLeft(sql, 'photos', photo.id))) {
      return dropFiles(sql, [{ ...photo, kind: 'photo' }]);
    }
    // Another phone may have sealed it. The only copy stays, unsent, until a sync shows whether.
    await sql.run('DELETE FROM uploads WHERE recordId = ?', photo.id);
    return [];
  }).catch(explained);
