import { signUp } from './account.js';
import { serveNewPhones } from './servedPhones.js';

/** Serves the app for one test file. The result opens a signed-up phone for one test. */
export const serveApp = () => {
  const { openPhone } = serveNewPhones();
  return async (context, options) => {
    const phone = await openPhone(context, options);
    await signUp(phone);
    return phone;
  };
};
