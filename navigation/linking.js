import { getStateFromPath, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useSession } from '../hooks/session';

const PREFIXES = ['jobphotoevidence://'];

// The browser build is one page, so its link is that page's address with a query.
const SCREENS = { MagicLink: { path: 'magic-link', alias: [''] } };

const ACCOUNT_SCREENS = ['Tabs', 'Password', 'MagicLink'];

// Anyone can write a link, so only these two values are taken. The route's path is dropped, or a
// browser would keep it, and the code, in its address bar.
const readLink = (path, config, isWanted) => {
  const { email, code } = getStateFromPath(path, config)?.routes.at(-1).params ?? {};
  if (typeof email !== 'string' || typeof code !== 'string') return undefined;
  if (!isWanted(email)) return undefined;
  return {
    routes: [{ name: config.initialRouteName }, { name: 'MagicLink', params: { email, code } }],
  };
};

/** The props that let a NavigationContainer open sign-in links. */
export const useLinking = () => {
  const ref = useNavigationContainerRef();
  const { workspace, firstScreen, email } = useSession();
  // This outlives the container, which each sign-in and sign-out replaces.
  const [isLaunching, setLaunching] = useState(true);

  // A link is for someone who is being asked to sign in, or for the open account while its user is
  // not inside a job. So it never interrupts one.
  const isLinkWanted = (linkEmail) => {
    const isOwn = linkEmail === email;
    if (isLaunching) return isOwn || !workspace?.server.isSignedIn();
    const names = ref.getRootState()?.routes.map(({ name }) => name) ?? [];
    return names.includes('SignIn') || (isOwn && ACCOUNT_SCREENS.includes(names.at(-1)));
  };

  return {
    ref,
    onReady: () => setLaunching(false),
    linking: {
      prefixes: PREFIXES,
      config: { initialRouteName: firstScreen, screens: SCREENS },
      getStateFromPath: (path, config) => readLink(path, config, isLinkWanted),
      // The system goes on giving the launch link for as long as the app runs.
      getInitialURL: () => (isLaunching ? Linking.getInitialURL() : null),
      // A browser's address is read once and cleared. No screen is written to it or to the history.
      getPathFromState: () => '/',
      enabled: isLaunching || Platform.OS !== 'web',
    },
  };
};
