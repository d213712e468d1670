import { phone, systemEvents } from '../phone.js';

export const Platform = {
  get OS() {
    return phone.os;
  },
};

export const AppState = {
  addEventListener: (_, listener) => {
    systemEvents.on('appState', listener);
    return { remove: () => systemEvents.off('appState', listener) };
  },
};
