import { serveNewPhones } from './servedPhones.js';

/** Serves the app for one test file. The result opens a signed-in phone for one test. */
export const serveApp = () => serveNewPhones().openSignedInPhone;
