import { Problem } from '../../rules/problems';
import { loadJob } from '../jobs/jobView';

const isUnprocessed = (photo) => photo.fileState === 'captured';

/** Waits for the queue, and gives each of the job's failed photos another try. */
export const retryPhotos = async (workspace, jobId) => {
  await workspace.photoQueue.idle();
  const { photos } = await loadJob(workspace, jobId);
  await Promise.all(photos.filter(isUnprocessed).map(workspace.photoQueue.add));
};

export const requireProcessed = (arrangedPhotos) => {
  const numbers = arrangedPhotos.filter(isUnprocessed).map((photo) => photo.number);
  if (numbers.length > 0) throw new Problem('photosNotReady', { numbers: numbers.join(', ') });
};
