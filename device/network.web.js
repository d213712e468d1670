// In Chrome, NetInfo listens to the connection's quality only, and can miss `online` and `offline`.

const listen = (target, events, listener) => {
  events.forEach((event) => target.addEventListener(event, listener));
  return () => events.forEach((event) => target.removeEventListener(event, listener));
};

export const watchConnection = (listener) => {
  listener(navigator.onLine);
  return listen(window, ['online', 'offline'], () => listener(navigator.onLine));
};

export const watchReturnToApp = (listener) =>
  listen(document, ['visibilitychange'], () => document.hidden || listener());
