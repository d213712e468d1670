import * as membership from '../services/account/membership';
import * as profile from '../services/account/profile';
import * as workMode from '../services/account/workMode';
import { startCompany } from '../services/company/ownership';
import { inWorkspace, LOCAL, useWorkspaceQuery } from './queries';
import { useSession } from './session';

// Android starts the screens afresh when the text size or the language changes.
const endingOnboarding = (service) =>
  inWorkspace(async (...input) => {
    await service(...input);
    useSession.setState({ firstScreen: 'Tabs' });
  });

export const workAlone = endingOnboarding(workMode.finishOnboarding);
export const createCompany = endingOnboarding(startCompany);
export const joinCompany = endingOnboarding(workMode.joinCompany);

export const useDeparture = () =>
  useWorkspaceQuery([LOCAL, 'departure'], ({ db }) => db.read(membership.readDeparture)).data;

export const dismissDeparture = inWorkspace(membership.dismissDeparture);

export const endPasswordOffer = () => useSession.setState({ offersNewPassword: false });

/** Takes `{password, currentPassword}`. The second is not needed soon after a magic link. */
export const setPassword = inWorkspace(async (workspace, input) => {
  await profile.setPassword(workspace, input);
  endPasswordOffer();
});
