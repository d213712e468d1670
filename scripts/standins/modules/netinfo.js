import { systemEvents } from '../phone.js';

export default {
  configure: () => {},
  addEventListener: (listener) => {
    systemEvents.on('network', listener);
    return () => systemEvents.off('network', listener);
  },
};
