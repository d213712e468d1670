import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../support/account.js';
import { createJob, download, drag, photographJob, takePhotos } from '../support/browserJob.js';
import { drawJpeg } from '../support/pictures.js';
import { serveNewPhones } from '../support/servedPhones.js';
import { aJob, aPhoto } from '../support/serverRecords.js';

const { world, openPhone, openSignedInPhone } = serveNewPhones();

const tile = (phone, name) =>
  phone.page.getByRole('button', { name: new RegExp(`^Photo ${name}`) });

const tileNames = (phone) =>
  tile(phone, '').evaluateAll((tiles) => tiles.map((element) => element.ariaLabel).sort());

// The test camera has no torch and no focus, so it is given both, and what is asked is recorded.
const addTorchAndFocus = () => {
  window.asked = [];
  MediaStreamTrack.prototype.getCapabilities = () => ({ torch: true, focusMode: ['continuous'] });
  MediaStreamTrack.prototype.applyConstraints = async ({ advanced }) => {
    window.asked.push(...advanced);
  };
};

test('acceptance 3: a job with three photos', async (t) => {
  const phone = await openSignedInPhone(t);

  await t.test(
    'acceptance 3: two before shots and one after show as 2 and 1, and B2/A1',
    async () => {
      await createJob(phone);
      await photographJob(phone, { before: 2, after: 1 });
      await phone.see('Before (2)');
      await phone.see('After (1)');
      await phone.see('No after photo yet for B2.');
      await phone.tap('Back');
      await phone.see('B2/A1');

      await phone.page.reload();
      await phone.tap(phone.text('B2/A1'));
      const picture = tile(phone, 'A1').locator('img');
      assert.equal(
        await picture.evaluate((image) => image.decode().then(() => image.naturalHeight)),
        640,
      );
    },
  );

  await t.test(
    'the viewer swipes, zooms, shares, captions, pairs, re-phases and deletes',
    async () => {
      // The viewer swaps the camera's file for the original once the queue is done.
      await tile(phone, 'B2').locator('img').waitFor();
      await phone.tap(tile(phone, 'B1'));
      const picture = (name) => phone.page.getByRole('img', { name: `Photo ${name}` });
      await drag(
        phone,
        picture('B1'),
        // The finger comes to rest before it lifts, or Chrome would spend the next tap stopping a fling.
        [0.8, 0.7, 0.5, ...Array(10).fill(0.3)].map((across) => [across, 0.5]),
      );
      await phone.see('B2 · 2 of 3');

      await picture('B2').waitFor();
      await phone.page.mouse.dblclick(200, 300, { delay: 30 });
      await phone.page.waitForFunction(
        (image) => Math.round(image.getBoundingClientRect().width / window.innerWidth) === 3,
        await picture('B2').elementHandle(),
      );
      assert.match((await download(phone)).name, /^JOB-\d+-001 B2\.jpg$/);

      await phone.tap('Edit caption');
      await phone.field('Caption').fill('x'.repeat(201));
      await phone.tap('Save');
      await phone.see('Use at most 200 characters. This has 201.');
      await phone.field('Caption').fill('<b>5 < 6 & "so"</b>');
      await phone.tap('Save');
      await phone.see('<b>5 < 6 & "so"</b>');

      await phone.tap('Pair');
      await phone.tap(phone.page.getByRole('button', { name: /^A1/ }));
      await phone.tap('Side by side');
      await picture('A1').waitFor();
      await phone.tap('After');
      await phone.see('A1 · 2 of 3');
      await phone.tap('Delete photo');
      await phone.tap('Delete');
      await phone.see('A1 · 2 of 2');
      await phone.tap('Close');
      await phone.see('Before (1)');
      assert.deepEqual(await tileNames(phone), [
        'Photo A1, <b>5 < 6 & "so"</b>',
        'Photo B1, No after',
      ]);
    },
  );
});

test('acceptance 4: a camera that is denied at first', async (t) => {
  const phone = await openSignedInPhone(t, { allowsCamera: false, initScript: addTorchAndFocus });

  await t.test('a denied camera explains why, and works once it is allowed', async () => {
    await createJob(phone);
    await phone.tap('Add before');
    await phone.see('The camera is switched off for this app');
    await phone.context.grantPermissions(['camera']);
    await phone.tap('Try again');
    await takePhotos(phone, 1);
    await phone.see('B1/A0');
  });

  await t.test(
    'acceptance 4: the flashlight turns on and shows it; a tap focuses where it lands',
    async () => {
      const iconWhenOff = await phone.button('Flashlight').innerText();
      await phone.tap('Flashlight');
      await takePhotos(phone, 1);
      assert.equal(await phone.button('Flashlight').getAttribute('aria-pressed'), 'true');
      assert.notEqual((await phone.button('Flashlight').innerText())[0], iconWhenOff[0]);
      assert.deepEqual(await phone.page.evaluate(() => window.asked.at(-1)), { torch: true });

      await phone.button('Refocus').tap({ position: { x: 39, y: 260 } });
      const [{ x, y }] = await phone.page.evaluate(() => window.asked.at(-1).pointsOfInterest);
      assert.deepEqual([x.toFixed(1), y.toFixed(1)], ['0.1', '0.5']);
    },
  );
});

test('twenty quick shots and Done at once give twenty photos, each in its phase', async (t) => {
  const phone = await openSignedInPhone(t, { height: 1600 });
  await createJob(phone);
  await photographJob(phone, { before: 11, after: 9 });
  await phone.see('After (9)');
  await tile(phone, 'A9').waitFor();
  const expected = [
    ...Array.from(
      { length: 11 },
      (_, index) => `Photo B${index + 1}, ${index < 9 ? `with A${index + 1}` : 'No after'}`,
    ),
    ...Array.from({ length: 9 }, (_, index) => `Photo A${index + 1}, with B${index + 1}`),
  ];
  assert.deepEqual(await tileNames(phone), expected.sort());
});

test('captions stick, and matching pairs, skips, chooses and turns off', async (t) => {
  const phone = await openSignedInPhone(t, { height: 1200 });
  await createJob(phone);
  await phone.tap('Add before');
  await phone.tap(phone.page.getByRole('radio', { name: 'Package' }));
  await takePhotos(phone, 2);
  await phone.tap('Caption');
  await phone.field('Caption').fill('Side gate');
  await phone.tap('Use caption');
  await takePhotos(phone, 2);

  await phone.tap('After');
  await phone.see('0 of 4 matched');
  await phone.page.getByTestId('ghost').locator('img').waitFor();
  await phone.tap('Skip');
  await takePhotos(phone, 1);
  await phone.see('Line up with B3 · Side gate');
  await phone.tap('Choose');
  await phone.tap('B4 · Side gate');
  await takePhotos(phone, 1);
  await phone.see('2 of 4 matched');
  await phone.tap('Matching off');
  await takePhotos(phone, 1);
  await phone.tap('Done');

  await tile(phone, 'A3').waitFor();
  assert.deepEqual(await tileNames(phone), [
    'Photo A1, Package, with B2',
    'Photo A2, Side gate, with B4',
    'Photo A3',
    'Photo B1, Package, No after',
    'Photo B2, Package, with A1',
    'Photo B3, Side gate, No after',
    'Photo B4, Side gate, with A2',
  ]);
});

test('a retake pairs with the same before photo, and a double tap on Done acts once', async (t) => {
  const phone = await openSignedInPhone(t);
  // Before any tap, since a timer from the real clock could be neither paused nor cleared.
  await phone.page.clock.install();
  await createJob(phone);
  await phone.tap('Add before');
  await takePhotos(phone, 2);
  await phone.tap('After');
  await takePhotos(phone, 1);
  for (const name of ['Last photo, A1', 'Delete photo', 'Delete', 'Close']) await phone.tap(name);
  await phone.see('Line up with B1');

  // Job Detail's main button, which opens the camera, comes to stand where Done is.
  await phone.page.clock.pauseAt(Date.now() + 60_000);
  const { x, y } = await phone.button('Done').boundingBox();
  await phone.page.mouse.click(x + 20, y + 45);
  await phone.page.clock.runFor(150);
  await phone.page.mouse.click(x + 20, y + 45);
  await phone.page.clock.resume();
  await phone.tap('Back');
  await phone.see('B2/A0');
});

test('the camera counts down from 90 photos, and refuses the 101st', async (t) => {
  const worker = await world.server.signUp();
  const job = aJob();
  const photos = Array.from({ length: 88 }, (_, index) => aPhoto(job, { position: index + 1 }));
  await worker.push(['jobs', job], ...photos.map((photo) => ['photos', photo]));
  const phone = await openPhone(t, { cameraJpeg: await drawJpeg({ width: 60, height: 80 }) });
  await signIn(phone, worker.email);
  await phone.tap(phone.text('B88/A0'));
  await phone.tap('Add before');
  await takePhotos(phone, 1);
  await phone.see('B89/A0');
  assert.equal(await phone.page.getByText(/photos left/).count(), 0);
  await takePhotos(phone, 1);
  await phone.see('10 photos left');
  await takePhotos(phone, 11);
  await phone.see('A job holds at most 100 photos. Delete one to take another.');
  await phone.see('B100/A0');
});
