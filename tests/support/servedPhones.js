import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { WEB_ROOT } from '../../scripts/webBuild.js';
import { signInNewWorker } from './account.js';
import { openBrowserPhone } from './browser.js';
import { makePasswordsCheap } from './cheapPasswords.js';
import { startTestServer } from './server.js';

/**
 * Serves the app from `world.server` for one test file. `openPhone` opens a phone at Sign in for
 * one test, and fails that test if the app throws or calls another address.
 * `openSignedInPhone` goes on to a new worker's Jobs.
 */
export const serveNewPhones = () => {
  const world = {};
  before(async () => {
    makePasswordsCheap();
    world.server = await startTestServer({ webRoot: WEB_ROOT });
  });
  after(() => world.server.close());

  const openPhone = async (context, options) => {
    const phone = await openBrowserPhone(world.server.url, options);
    context.after(async () => {
      await phone.close();
      assert.deepEqual(phone.faults, []);
    });
    return phone;
  };

  const openSignedInPhone = async (context, options) => {
    const phone = await openPhone(context, options);
    await signInNewWorker(phone, world.server);
    return phone;
  };
  return { world, openPhone, openSignedInPhone };
};
