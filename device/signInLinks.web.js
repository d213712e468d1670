export const watchSignInLinks = (listener) => {
  const values = new URLSearchParams(location.search);
  if (!values.has('code')) return () => {};
  // The code must not stay in the address bar or the history.
  history.replaceState(null, '', location.pathname);
  // Later, as on a phone: the screen that listens is still mounting.
  const timer = setTimeout(() =>
    listener({ email: values.get('email'), code: values.get('code') }),
  );
  return () => clearTimeout(timer);
};
