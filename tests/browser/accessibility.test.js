import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { TOUCH_SIZE } from '../../data/theme.js';
import { register, signInNewWorker } from '../support/account.js';
import { createJob, drawOnPad, takePhotos } from '../support/browserJob.js';
import { serveNewPhones } from '../support/servedPhones.js';

const { world, openPhone } = serveNewPhones();

const SETTLE_MS = 400;
const LONG_NAME = 'Sample Customer With A Very Long Double-Barrelled-Name-That-Has-No-Spaces-In-It';

const findFaults = async (smallest) => {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));

  const isInUse = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const controls = [
    ...document.querySelectorAll('button, input, textarea, [role=radio], [role=tab]'),
  ];
  const small = controls
    .filter(
      (element) =>
        isInUse(element) && Math.min(element.offsetWidth, element.offsetHeight) < smallest,
    )
    .map((element) => `too small: ${element.ariaLabel ?? element.innerText}`);
  const unnamed = [...document.querySelectorAll('div[tabindex="0"]:not([role])')]
    .filter(isInUse)
    .map((element) => `no role: ${element.innerText}`);
  return [...serious, ...small, ...unnamed];
};

/** The result checks the screen as it is, then taps each of `next`. */
const checker = (t, phone) => {
  const faults = [];
  t.after(() => assert.deepEqual(faults, []));
  return async (screen, ...next) => {
    await phone.page.waitForTimeout(SETTLE_MS);
    if (!(await phone.page.evaluate(() => 'axe' in window))) await phone.page.evaluate(axe.source);
    const found = await phone.page.evaluate(findFaults, TOUCH_SIZE);
    faults.push(...found.map((fault) => `${screen}: ${fault}`));
    for (const target of next) await phone.tap(target);
  };
};

test('the core screens have nothing serious for axe, and no small target, at 320 px', async (t) => {
  const phone = await openPhone(t, { width: 320, height: 640 });
  const check = checker(t, phone);
  await signInNewWorker(phone, world.server);
  await check('Jobs, empty', 'New job', 'Save');
  await check('Job form', 'Back');
  await createJob(phone, LONG_NAME, { 'Job notes': 'A note' });
  await check('Job Detail, empty', 'Add before');
  await takePhotos(phone, 2);
  await check('Camera', 'After', 'Match');
  await takePhotos(phone, 1);
  await check('Camera, matching', 'Choose');
  await check('Choice dialog', 'Cancel', 'Last photo, A1');
  await check('Photo Viewer', 'Mark damage', 'Add ring', 'Add ring');
  await check('Mark damage', 'Done', 'Side by side', 'Edit caption');
  await check('Prompt dialog', 'Cancel', 'Delete photo');
  await check('Question dialog', 'Cancel', 'Close', 'Done', 'Get signature', 'Accept');
  await check('Signature', 'Refuse', 'Save');
  await check('Refusal', 'Back');
  await drawOnPad(phone);
  await phone.tap('Accept');
  await phone.see('Thank you');
  await check('Thank you', 'Done');
  await check('Job Detail', 'Generate report');
  await phone.button('Open PDF').waitFor();
  await check('Report', 'Back', 'Back');
  await check('Jobs');
});

test('the other screens have nothing serious for axe, and no small target, at 320 px', async (t) => {
  const phone = await openPhone(t, { width: 320, height: 640 });
  const check = checker(t, phone);
  await phone.button('Sign up').waitFor();
  await check('Sign in', 'Email me a sign-in link');
  await check('Magic link', 'Back', 'Sign up');
  await check('Sign up', 'Sign in');
  await register(phone);
  await check('Work mode', 'Create company');
  await phone.field('Company name').fill(LONG_NAME);
  await phone.tap('Create company');
  await createJob(phone, LONG_NAME);
  await phone.see('Synced');
  await phone.tap('Back');
  await phone.tap(phone.tab('Search'));
  await phone.field('Search').fill('sample');
  await phone.tap('Dates: Any date');
  await check('Search', phone.tab('Company'));
  await phone.button('Export').waitFor();
  await check('Evidence', 'Crew', 'Invite');
  await phone.button('Copy code').waitFor();
  await check('Crew', phone.tab('Settings'));
  await check('Settings', 'Change password');
  await check('Password', 'Back', 'Delete my data');
  await check('Delete my data');
});
