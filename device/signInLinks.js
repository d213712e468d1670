import { Linking } from 'react-native';

let isLaunchLinkTaken = false;

/** Calls `listener({email, code})` for each magic link that opens the app. Returns how to stop. */
export const watchSignInLinks = (listener) => {
  const open = (url) => {
    const query = /:\/\/magic-link\/?\?(.+)/.exec(url ?? '')?.[1];
    if (!query) return;
    const values = new URLSearchParams(query);
    listener({ email: values.get('email'), code: values.get('code') });
  };
  if (!isLaunchLinkTaken) Linking.getInitialURL().then(open, () => {});
  isLaunchLinkTaken = true;
  const subscription = Linking.addEventListener('url', ({ url }) => open(url));
  return () => subscription.remove();
};
