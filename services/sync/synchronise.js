import { freeConfirmedDeletions, wipeHandedOver } from './cleanUp';
import { followMembership, hideFormerCompanies } from './followMembership';
import { pullChanges } from './pull';
import { pushRows } from './push';
import { uploadFiles } from './uploads';

/**
 * One sync, never two at a time. It rejects if rows could not be exchanged. A file that fails has
 * its own backoff, so its error is returned instead.
 */
export const synchronise = async (workspace, shouldYield) => {
  await pushRows(workspace);
  await pullChanges(workspace);
  await hideFormerCompanies(workspace);
  await freeConfirmedDeletions(workspace);
  await wipeHandedOver(workspace);
  await followMembership(workspace);
  const uploadFailure = await uploadFiles(workspace, shouldYield);
  await wipeHandedOver(workspace);
  return uploadFailure;
};
