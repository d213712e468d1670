import { arrangePhotos } from '../rules/photoOrder';
import * as edit from '../services/photos/editPhoto';
import * as processed from '../services/photos/processed';
import * as shots from '../services/photos/saveShot';
import { jobKey } from './jobs';
import { inWorkspace, queryClient } from './queries';

/** Counts the shot at once, so the next one need not wait for the job to be read again. */
export const saveShot = async (shot) => {
  const photo = await inWorkspace(shots.saveShot)(shot);
  queryClient.setQueryData(jobKey(shot.jobId), (view) => {
    if (!view) return view;
    const others = view.photos.filter(({ id }) => id !== photo.id);
    const job = view.job.syncState === 'synced' ? { ...view.job, syncState: 'pending' } : view.job;
    return { ...view, job, photos: arrangePhotos([...others, photo]) };
  });
  return photo;
};

/** The job's photos with every shot saved so far, which a screen may not have drawn yet. */
export const photosNow = (jobId) => queryClient.getQueryData(jobKey(jobId))?.photos ?? [];

export const retryPhotos = inWorkspace(processed.retryPhotos);
export const setCaption = inWorkspace(edit.setCaption);
export const setDamage = inWorkspace(edit.setDamage);
export const setMarks = inWorkspace(edit.setMarks);
export const setPhase = inWorkspace(edit.setPhase);
export const setPair = inWorkspace(edit.setPair);
export const deletePhoto = inWorkspace(edit.deletePhoto);
