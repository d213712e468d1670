import { t } from '../../data/i18n';
import { safeFileName } from '../../rules/text';

export const photoName = ({ number, caption }) => (caption ? `${number} · ${caption}` : number);

/** A photo that a completion keeps, but whose only file its phone had deleted before uploading it. */
export const isPictureLost = ({ reopenCountAtDeletion, remoteKey, fileState }) =>
  reopenCountAtDeletion !== null && !remoteKey && fileState === 'remote';

/** For a shared original. Its time is as the clock read at the shot. */
export const photoFileName = (job, { number, takenAt }) => {
  const time = takenAt.slice(0, 19).replace('T', ' ').replaceAll(':', '.');
  return `${safeFileName(job.reference)} ${number} ${time}.jpg`;
};

/** Why this user cannot change the job's photos, or null if they can. */
export const describeLock = ({ job, isOwn, canReopen }) => {
  if (!isOwn) return t('photo.locked.notOwn');
  if (job.status === 'open') return null;
  return t(canReopen ? 'photo.locked.reopen' : 'photo.locked.askAdmin');
};

/** Photos as a ChoiceDialog's options. */
export const photoOptions = (choices, allPhotos) =>
  choices.map((photo) => {
    const partner = allPhotos.find(({ id }) => id === photo.partnerId);
    return {
      photo,
      title: photoName(photo),
      hint:
        [photo.isDamage && t('photo.damage'), partner && t('photo.pairedWith', partner)]
          .filter(Boolean)
          .join(' · ') || undefined,
      imageUri: photo.thumbnailUri,
    };
  });

/** What to say of the shots that could not be processed, or null. */
export const describeFailedPhotos = (photos) => {
  const failed = photos.filter((photo) => photo.failure);
  if (failed.length === 0) return null;
  return t('jobDetail.photosFailed', {
    cause: t(`problems.${failed[0].failure}`).replace(/\.$/, ''),
    numbers: failed.map((photo) => photo.number).join(', '),
  });
};
