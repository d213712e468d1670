import * as profile from '../services/account/profile';
import * as business from '../services/letterhead/business';
import { loadAccount } from '../services/letterhead/overview';
import * as deletion from '../services/session/deletion';
import { inWorkspace, LOCAL, useWorkspaceQuery } from './queries';
import { eraseDeletedAccount } from './session';

export const useAccount = () => useWorkspaceQuery([LOCAL, 'account'], loadAccount);

export const useDeletionPreview = () =>
  useWorkspaceQuery([LOCAL, 'deletionPreview'], deletion.previewDeletion);

export const setDisplayName = inWorkspace(profile.setDisplayName);
export const setBusinessName = inWorkspace(business.setBusinessName);
export const setContactLine = inWorkspace(business.setContactLine);
export const setLogo = inWorkspace(business.setLogo);
export const removeLogo = inWorkspace(business.removeLogo);
export const setDefaultAcknowledgement = inWorkspace(business.setDefaultAcknowledgement);

export const deleteMyData = inWorkspace(async (workspace, input) => {
  await deletion.deleteAccount(workspace, input);
  await eraseDeletedAccount(workspace);
});
