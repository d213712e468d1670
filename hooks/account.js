import * as profile from '../services/account/profile';
import * as workMode from '../services/account/workMode';
import { inWorkspace } from './queries';
import { useSession } from './session';

export const workAlone = inWorkspace(workMode.finishOnboarding);
export const createCompany = inWorkspace(workMode.createCompany);
export const joinCompany = inWorkspace(workMode.joinCompany);

export const endPasswordOffer = () => useSession.setState({ offersNewPassword: false });

/** Takes `{password, currentPassword}`. The second is not needed soon after a magic link. */
export const setPassword = inWorkspace(async (workspace, input) => {
  await profile.setPassword(workspace, input);
  endPasswordOffer();
});
