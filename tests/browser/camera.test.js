import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../support/account.js';
import { createJob, download, drag, photographJob, takePhotos } from '../support/browserJob.js';
import { drawJpeg } from '../support/pictures.js';
import { serveNewPhones } from '../support/servedPhones.js';
import { aJob, aPhoto, at } from '../support/serverRecords.js';

const { world, openPhone, openSignedInPhone } = serveNewPhones();

// Matching starts off for a delivery, which is what a first job is.
const createCleaningJob = (phone) => createJob(phone, 'Sample Customer', { service: 'Cleaning' });

const tile = (phone, name) =>
  phone.page.getByRole('button', { name: new RegExp(`^Photo ${name}`) });

const tileNames = (phone) =>
  tile(phone, '').evaluateAll((tiles) => tiles.map((element) => element.ariaLabel).sort());

// The test camera has no torch, focus or zoom, so it is given them, and what is asked is recorded.
const addControls = () => {
  window.asked = [];
  MediaStreamTrack.prototype.getCapabilities = () => ({
    torch: true,
    focusMode: ['continuous'],
    zoom: { min: 1, max: 4 },
  });
  MediaStreamTrack.prototype.applyConstraints = async ({ advanced }) => {
    window.asked.push(...advanced);
  };
};

const pinch = async (phone, { x, y }, factor) => {
  const session = await phone.context.newCDPSession(phone.page);
  for (let step = 0; step <= 20; step += 1) {
    const spread = 10 * factor ** (step / 20);
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-spread, spread].map((away, id) => ({ x: x + away, y, id })),
    });
    await phone.page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
};

/** For a double tap, which a busy machine would part. Install the clock before the first tap. */
const withClockPaused = async ({ page }, act) => {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await act();
  await page.clock.resume();
};

const middleOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

const assertNear = (found, wanted, margin) =>
  assert.ok(
    Math.hypot(found.x - wanted.x, found.y - wanted.y) <= margin,
    `${JSON.stringify(found)} is at ${JSON.stringify(wanted)}`,
  );

test('acceptance 3: a job with three photos', async (t) => {
  const cameraJpeg = await drawJpeg({ width: 600, height: 800 });
  const phone = await openSignedInPhone(t, { cameraJpeg });
  await phone.page.clock.install();

  await t.test(
    'acceptance 3: two before shots and one after show as 2 and 1, and B2/A1',
    async () => {
      await createCleaningJob(phone);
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
      await withClockPaused(phone, () => phone.page.mouse.dblclick(200, 300, { delay: 30 }));
      await phone.page.waitForFunction(
        (image) => Math.round(image.getBoundingClientRect().width / window.innerWidth) === 3,
        await picture('B2').elementHandle(),
      );
      assert.match(
        (await download(phone)).name,
        /^JOB-\d+-001 B2 \d{4}-\d\d-\d\d \d\d\.\d\d\.\d\d\.jpg$/,
      );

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
      await phone.see('It will no longer be paired with A1.');
      await phone.tap('Cancel');
      await phone.see('B2 · 2 of 3');
      await phone.tap('After');
      await phone.tap('Change and unpair');
      await phone.see('A1 · 2 of 3');
      await phone.tap('Delete photo');
      await phone.tap('Delete');
      await phone.see('A1 · 2 of 2');
      await phone.tap('Close');
      await phone.see('Before (1)');
      assert.deepEqual(await tileNames(phone), ['Photo A1, <b>5 < 6 & "so"</b>', 'Photo B1']);
    },
  );
});

test('acceptance 4: a camera that is denied at first', async (t) => {
  const phone = await openSignedInPhone(t, { allowsCamera: false, initScript: addControls });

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

  await t.test('a pinch zooms as far as the camera goes, and does not refocus', async () => {
    await pinch(phone, { x: 195, y: 400 }, 18);
    await phone.page.waitForFunction(() => window.asked.at(-1).zoom === 4);
    await phone.tap('Zoom out');
    await phone.page.waitForFunction(() => window.asked.at(-1).zoom === 1);
  });
});

test('twenty quick shots and Done at once give twenty photos, each in its phase', async (t) => {
  const phone = await openSignedInPhone(t, { height: 1600 });
  await createCleaningJob(phone);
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

test('captions stick, and a delivery’s matching starts off, then pairs, skips, chooses and turns off', async (t) => {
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
  assert.equal(await phone.page.getByTestId('ghost').count(), 0);
  await phone.tap('Match');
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
  await createCleaningJob(phone);
  await phone.tap('Add before');
  await takePhotos(phone, 2);
  await phone.tap('After');
  await takePhotos(phone, 1);
  for (const name of ['Last photo, A1', 'Delete photo', 'Delete', 'Close']) await phone.tap(name);
  await phone.see('Line up with B1');

  // Job Detail's main button, which opens the camera, comes to stand where Done is.
  await withClockPaused(phone, async () => {
    const { x, y } = await phone.button('Done').boundingBox();
    await phone.page.mouse.click(x + 20, y + 45);
    await phone.page.clock.runFor(150);
    await phone.page.mouse.click(x + 20, y + 45);
  });
  await phone.tap('Back');
  await phone.see('B2/A0');
});

test('a car with a scratch', async (t) => {
  const phone = await openSignedInPhone(t);
  await createCleaningJob(phone);
  await phone.tap('Add before');
  const stage = phone.page.getByTestId('zoomable photo');
  const rings = phone.page.getByTestId('ring').filter({ visible: true });
  // The picture is 3 by 4 and as wide as the screen.
  const spotAt = async (across, down) => {
    const { x, y } = await middleOf(stage);
    return { x: x + (across - 0.5) * 390, y: y + (down - 0.5) * 520 };
  };
  const touch = async ({ x, y }) => {
    await phone.page.getByTestId('tap shield').waitFor({ state: 'detached' });
    const box = await stage.boundingBox();
    await stage.tap({ position: { x: x - box.x, y: y - box.y } });
    phone.taps += 1;
  };

  await t.test('a scratch is flagged and ringed in three taps beyond the shot', async () => {
    phone.taps = 0;
    await phone.tap('Damage');
    await takePhotos(phone, 1);
    await phone.tap('Mark damage');
    await phone.button('Zoom in').waitFor();
    const scratch = await spotAt(0.3, 0.2);
    await touch(scratch);
    await phone.see('Ring 1 of 1');
    assert.equal(phone.taps, 1 + 3);
    assertNear(await middleOf(rings), scratch, 1);
  });

  await t.test('zoomed in, a ring is put, dragged, sized and removed where it shows', async () => {
    await phone.tap('Zoom in');
    await phone.button('Zoom out').waitFor();
    // The zoom is threefold around the first ring, so this is a tenth of the width from it.
    const first = await middleOf(rings);
    await touch({ x: first.x + 117, y: first.y });
    await phone.see('Ring 2 of 2');
    const box = await stage.boundingBox();
    const path = [0, 50, 100, ...Array(10).fill(156)].map((down) => [
      (first.x + 117) / box.width,
      (first.y + down - box.y) / box.height,
    ]);
    await drag(phone, stage, path);
    const { width } = await rings.last().boundingBox();
    await phone.tap('Larger ring');
    assert.ok((await rings.last().boundingBox()).width > width + 10);
    await phone.tap('Zoom out');
    await phone.button('Zoom in').waitFor();
    assertNear(await middleOf(rings.last()), await spotAt(0.4, 0.3), 2);

    await touch(await spotAt(0.3, 0.2));
    await phone.see('Ring 1 of 2');
    await phone.tap('Remove ring');
    await phone.see('Ring 1 of 1');
  });

  await t.test('a ring off the picture, or a sixth, is refused', async () => {
    await touch(await spotAt(0.5, -0.03));
    await phone.see('A ring must be on the picture.');
    for (const across of [0.15, 0.4, 0.65, 0.9]) await touch(await spotAt(across, 0.7));
    await phone.tap('Add ring');
    await phone.see('A photo holds at most 5 rings. Move or remove one.');
    assert.equal(await rings.count(), 5);
    await phone.tap('Done');
  });

  await t.test('the overlay and the grid show it, and no other photo inherits it', async () => {
    assert.equal(await phone.button('Damage').getAttribute('aria-pressed'), 'false');
    await phone.tap('After');
    await phone.see('Line up with B1 · Damage');
    await phone.page.getByTestId('ghost').getByTestId('ring').nth(4).waitFor();
    await takePhotos(phone, 1);
    await phone.tap('Done');
    await tile(phone, 'B1').getByTestId('ring').nth(4).waitFor();
    assert.deepEqual(await tileNames(phone), ['Photo A1, with B1', 'Photo B1, with A1, Damage']);

    await phone.tap(tile(phone, 'B1'));
    await phone.tap('Damage');
    await phone.see('Its 5 rings will be removed too.');
    await phone.tap('Remove');
    await rings.first().waitFor({ state: 'detached' });
  });
});

test('a job of 88 photos, far down a long list', async (t) => {
  const worker = await world.server.signUp();
  const job = aJob({ createdAt: at(0) });
  const newer = Array.from({ length: 40 }, () => ['jobs', aJob({ createdAt: at(1) })]);
  const photos = Array.from({ length: 88 }, (_, index) => aPhoto(job, { position: index + 1 }));
  await worker.push(['jobs', job], ...newer, ...photos.map((photo) => ['photos', photo]));
  const phone = await openPhone(t);
  await signIn(phone, worker.email);

  // A list builds only the rows near the screen and reuses their elements, so each turn looks anew.
  const scrollTo = async (target, by) => {
    await phone.page.mouse.move(195, 400);
    for (let turn = 0; turn < 200; turn += 1) {
      const [moved] = await target.evaluateAll((rows) =>
        rows.map((row) => {
          const { top } = row.getBoundingClientRect();
          row.scrollIntoView({ block: 'center' });
          return Math.abs(row.getBoundingClientRect().top - top);
        }),
      );
      if (moved < 1) return;
      if (moved === undefined) await phone.page.mouse.wheel(0, by);
      await phone.page.waitForTimeout(100);
    }
    assert.fail(`Scrolling did not reach ${target}`);
  };

  await t.test('going back finds each list where it was', async () => {
    await phone.see('B0/A0');
    for (const [target, back] of [
      [phone.text('B88/A0'), 'Back'],
      [tile(phone, 'B38'), 'Close'],
    ]) {
      await scrollTo(target, 400);
      const place = await middleOf(target);
      await phone.tap(target);
      await phone.button(back).waitFor();
      await phone.page.waitForTimeout(300);
      await phone.tap(back);
      assertNear(await middleOf(target), place, 1);
      if (back === 'Back') await phone.tap(target);
    }
  });

  await t.test('the camera counts down from 90, and refuses the 101st until one goes', async () => {
    await scrollTo(phone.button('Add before'), -400);
    await phone.tap('Add before');
    await takePhotos(phone, 1);
    await phone.see('B89/A0');
    assert.equal(await phone.page.getByText(/photos left/).count(), 0);
    await takePhotos(phone, 1);
    await phone.see('10 photos left');
    await takePhotos(phone, 11);
    const refusal = phone.text('A job holds at most 100 photos. Delete one to take another.');
    await refusal.waitFor();
    await phone.see('B100/A0');

    for (const name of ['Last photo, B100', 'Delete photo', 'Delete']) await phone.tap(name);
    await phone.see('B99 · 99 of 99');
    await phone.tap('Close');
    await phone.see('1 photo left');
    assert.equal(await refusal.count(), 0);
  });
});
