import { phone } from '../phone.js';

export const Platform = {
  get OS() {
    return phone.os;
  },
};
