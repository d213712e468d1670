// The ways into the app, for a phone from browser.js.
import { apiClient, emailOf, PASSWORD } from './serverClient.js';

export const submitCredentials = async (phone, email, button) => {
  await phone.field('Email').fill(email);
  await phone.field('Password').fill(PASSWORD);
  await phone.tap(button);
};

let registered = 0;

/** From Sign in as far as the choice of how to work. Gives the new account's `{email, name}`. */
export const register = async (phone, name = `Sample Worker ${(registered += 1)}`) => {
  const email = emailOf(name);
  await phone.tap('Sign up');
  await phone.field('Your name').fill(name);
  await submitCredentials(phone, email, 'Sign up');
  await phone.button('Working alone').waitFor();
  return { email, name };
};

/** From Sign in, through sign-up and Working alone, to Jobs. Gives `{email, name}`. */
export const signUp = async (phone, name) => {
  const account = await register(phone, name);
  await phone.tap('Working alone');
  await phone.see('No jobs yet');
  return account;
};

/** From Sign in, through sign-up and Create company, to Jobs. */
export const startCompany = async (phone, companyName = 'Sample Company') => {
  const account = await register(phone);
  await phone.tap('Create company');
  await phone.field('Company name').fill(companyName);
  await phone.tap('Create company');
  await phone.see('No jobs yet');
  return account;
};

/** From Sign in to Jobs. */
export const signIn = async (phone, email) => {
  await submitCredentials(phone, email, 'Sign in');
  await phone.button('New job').waitFor();
};

/** From Sign in to Jobs, as a new user whom the server already has. Gives them as a caller of the API. */
export const signInNewWorker = async (phone, server) => {
  const worker = await server.signUp();
  await signIn(phone, worker.email);
  await phone.see('No jobs yet');
  return worker;
};

/** The same user as a caller of the API, to see what the server has. */
export const callerFor = async (server, email) => {
  const signedIn = await server.nobody.ok('POST', '/auth/signin', { email, password: PASSWORD });
  return { ...signedIn.user, ...apiClient(server.url, signedIn.accessToken) };
};
