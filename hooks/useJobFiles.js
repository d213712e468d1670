import { signOffsOf } from '../rules/arrangeJob';
import { fetchJobFiles } from '../services/sync/remoteFiles';
import { useWorkspaceQuery } from './queries';

/** Fetches a job's pictures that are not on this device, again whenever more reach the server. */
export const useJobFiles = (view) => {
  const { job, photos } = view;
  const records = [...photos, ...signOffsOf(view)];
  const isAnyMissing = records.some(
    ({ fileState, type }) => fileState === 'remote' && type !== 'refused',
  );
  const uploadedCount = records.filter((record) => record.remoteKey ?? record.signatureKey).length;
  const { error, refetch } = useWorkspaceQuery(
    ['files', job.id, uploadedCount],
    (workspace) => fetchJobFiles(workspace, job.id).then(() => null),
    { enabled: isAnyMissing, gcTime: 0 },
  );
  return { error: isAnyMissing ? error : null, refetch };
};
