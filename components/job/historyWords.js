import { t } from '../../data/i18n';
import { withoutExtras } from '../../rules/arrangeJob';
import { formatMomentWithOffset } from '../../utils/time';
import { isPictureLost } from '../photo/photoWords';

const describeReturn = ({ job, notes, backBecauseOf }) => {
  if (!backBecauseOf) return null;
  // Of an admin's two kinds of note, the one that is not a reopening.
  const isRestored = notes.some(
    ({ id, receipt, reopenCount }) => receipt && !reopenCount && !job.deletionCovers.includes(id),
  );
  if (isRestored) return t('jobDetail.back.restored');
  return t(backBecauseOf.length > 0 ? 'jobDetail.back.unseen' : 'jobDetail.back.edited');
};

const describeReopening = (note) =>
  note &&
  t('jobDetail.reopened', { time: formatMomentWithOffset(note.createdAt), note: note.text });

const describePhotos = (key, photos) =>
  photos.length > 0 &&
  t(key, { count: photos.length, numbers: photos.map(({ number }) => number).join(', ') });

/** A sentence for each thing that has happened to a job and would otherwise be a surprise. */
export const describeHistory = (view) => {
  const { job, photos, reopenings } = view;
  return [
    describeReopening(reopenings.at(-1)),
    describeReturn(view),
    job.purgedFrom && t(`jobDetail.purgedFrom.${job.purgedFrom}`),
    describePhotos('jobDetail.lostPhotos', withoutExtras(photos).filter(isPictureLost)),
    describePhotos(
      'jobDetail.extraPhotos',
      photos.filter((photo) => photo.isExtra && !isPictureLost(photo)),
    ),
  ].filter(Boolean);
};
