import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { WEB_ROOT } from '../../scripts/webBuild.js';
import { signUp } from './account.js';
import { openBrowserPhone } from './browser.js';
import { startTestServer } from './server.js';

/**
 * Serves the app for one test file. The result opens a signed-up phone for one test, and fails
 * that test if the app throws or calls another address.
 */
export const serveApp = () => {
  let server;
  before(async () => {
    server = await startTestServer({ webRoot: WEB_ROOT });
  });
  after(() => server.close());

  return async (context, options) => {
    const phone = await openBrowserPhone(server.url, options);
    context.after(async () => {
      await phone.close();
      assert.deepEqual(phone.faults, []);
    });
    await signUp(phone);
    return phone;
  };
};
