import * as freeSpace from '../services/sync/freeSpace';
import { inWorkspace, LOCAL, useWorkspaceQuery } from './queries';

export const previewFreeing = inWorkspace(freeSpace.previewFreeing);
export const freeUpSpace = inWorkspace(freeSpace.freeUpSpace);

export const useIsWorthFreeing = () =>
  useWorkspaceQuery([LOCAL, 'isWorthFreeing'], freeSpace.isWorthFreeing).data ?? false;
