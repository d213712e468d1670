import { t } from '../../data/i18n';

export const photoName = ({ number, caption }) => (caption ? `${number} · ${caption}` : number);

/** A photo that a completion keeps, but whose only file its phone had deleted before uploading it. */
export const isPictureLost = ({ reopenCountAtDeletion, remoteKey, fileState }) =>
  reopenCountAtDeletion !== null && !remoteKey && fileState === 'remote';

/** Photos as a ChoiceDialog's options. */
export const photoOptions = (choices, allPhotos) =>
  choices.map((photo) => {
    const partner = allPhotos.find(({ id }) => id === photo.partnerId);
    return {
      photo,
      title: photoName(photo),
      hint: partner && t('photo.pairedWith', { number: partner.number }),
      imageUri: photo.uris?.small,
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
