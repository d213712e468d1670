import { getStateFromPath, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useSession } from '../hooks/session';

const PREFIXES = ['jobphotoevidence://'];

// The browser build is one page, so its link is that page's address with a query.
const SCREENS = { MagicLink: { path: 'magic-link', alias: [''] } };

// Anyone can write a link, so only these two values are taken. The route's path is dropped, or a
// browser would keep it, and the code, in its address bar.
const readLink = (path, config) => {
  const { email, code } = getStateFromPath(path, config)?.routes.at(-1).params ?? {};
  if (typeof email !== 'string' || typeof code !== 'string') return undefined;
  return {
    routes: [{ name: config.initialRouteName }, { name: 'MagicLink', params: { email, code } }],
  };
};

/** The props that let a NavigationContainer open sign-in links. */
export const useLinking = () => {
  const ref = useNavigationContainerRef();
  const { workspace, firstScreen } = useSession();
  // This outlives the container, which each sign-in and sign-out replaces.
  const [isLaunching, setLaunching] = useState(true);

  // A link is only for someone who is being asked to sign in, so it never interrupts a job.
  const isLinkWanted = () =>
    isLaunching
      ? !workspace?.server.isSignedIn()
      : ref.getRootState()?.routes.some(({ name }) => name === 'SignIn');

  return {
    ref,
    onReady: () => setLaunching(false),
    linking: {
      prefixes: PREFIXES,
      config: { initialRouteName: firstScreen, screens: SCREENS },
      getStateFromPath: (path, config) => (isLinkWanted() ? readLink(path, config) : undefined),
      // The system goes on giving the launch link for as long as the app runs.
      getInitialURL: () => (isLaunching ? Linking.getInitialURL() : null),
      // A browser's address is read once and cleared. No screen is written to it or to the history.
      getPathFromState: () => '/',
      enabled: isLaunching || Platform.OS !== 'web',
    },
  };
};
