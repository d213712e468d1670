import { eraseDeletedFiles, wipeHandedOver } from './cleanUp';
import { followMembership } from './followMembership';
import { pullChanges } from './pull';
import { notePushFailure, pushRows } from './push';
import { uploadFiles } from './uploads';

// Each push is followed by the pull that shows its rows on the server.
const exchangeRows = async (workspace) => {
  await pullChanges(workspace);
  if (!(await pushRows(workspace))) return;
  await pullChanges(workspace);
  // That pull may have queued rows, such as those of a job whose company is gone.
  if (await pushRows(workspace, { onlyUntried: true })) await pullChanges(workspace);
};

/**
 * One sync, never two at a time. It rejects if rows could not be exchanged. A file that fails has
 * its own backoff, so its error is returned instead. The rows are exchanged `inTurn`.
 */
export const synchronise = async (workspace, { inTurn, shouldYield }) => {
  await inTurn(() => exchangeRows(workspace)).catch(async (error) => {
    await workspace.db.write((sql) => notePushFailure(sql, error));
    throw error;
  });
  await followMembership(workspace);
  const { sentCount, failure } = await uploadFiles(workspace, shouldYield);
  if (sentCount > 0) await pullChanges(workspace);
  await eraseDeletedFiles(workspace);
  await wipeHandedOver(workspace);
  return failure;
};
