// Does a sample job in the browser build, and saves the README's pictures. Needs poppler's pdftoppm.
import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { signUp } from '../../tests/support/account.js';
import { openBrowserPhone } from '../../tests/support/browser.js';
import {
  completeJob,
  download,
  drawOnPad,
  generateReport,
} from '../../tests/support/browserJob.js';
import { startTestServer } from '../../tests/support/server.js';
import { buildWebIfStale, WEB_ROOT } from '../webBuild.js';
import { drawRoom, ROOM_NAMES, SCRATCH } from './scenes.js';

const GAP = 24;
const SETTLE_MS = 700;

const makeCameraShowCanvas = () => {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 1600 });
  const scene = new Image();
  setInterval(() => canvas.getContext('2d').drawImage(scene, 0, 0), 100);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  window.pointCameraAt = (url) => Object.assign(scene, { src: url }).decode();
};

const saveSideBySide = async (pictures, path) => {
  const { width, height } = await sharp(pictures[0]).metadata();
  const size = { width: pictures.length * (width + GAP) + GAP, height: height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#E5E7EB' } })
    .composite(
      pictures.map((input, index) => ({ input, left: GAP + index * (width + GAP), top: GAP })),
    )
    .webp({ quality: 88 })
    .toFile(path);
};

const doSampleJob = async (phone) => {
  const screens = [];
  const capture = async () => {
    await phone.page.waitForTimeout(SETTLE_MS);
    screens.push(await phone.page.screenshot());
  };
  const choose = (name) => phone.tap(phone.page.getByRole('radio', { name }));
  const pointAt = async (room, phase) => {
    const png = await sharp(Buffer.from(drawRoom(room, phase)))
      .png()
      .toBuffer();
    await phone.page.evaluate(
      (url) => window.pointCameraAt(url),
      `data:image/png;base64,${png.toString('base64')}`,
    );
    await phone.page.waitForTimeout(SETTLE_MS);
  };

  const ringScratch = async () => {
    await phone.tap('Mark damage');
    await phone.button('Zoom in').waitFor();
    await phone.page.waitForTimeout(SETTLE_MS);
    // The picture is 3 by 4, and as wide as the screen.
    const stage = phone.page.getByTestId('zoomable photo');
    const { width, height } = await stage.boundingBox();
    const y = height / 2 + ((SCRATCH.down - 0.5) * width * 4) / 3;
    await stage.tap({ position: { x: SCRATCH.across * width, y } });
    await phone.see('Ring 1 of 1');
    await phone.tap('Done');
  };
  const photographRooms = async (phase) => {
    await phone.tap(phone.button(phase === 'before' ? 'Add before' : 'Add after'));
    for (const room of ROOM_NAMES) {
      const isScratched = phase === 'before' && room === SCRATCH.room;
      await pointAt(room, phase);
      if (phase === 'before') await choose(room);
      if (isScratched) await phone.tap('Damage');
      if (phase === 'before' ? isScratched : room === ROOM_NAMES.at(-1)) await capture();
      await phone.tap('Take photo');
      await phone.button('Take photo').and(phone.page.locator('[aria-busy=false]')).waitFor();
      if (isScratched) await ringScratch();
    }
    await phone.tap('Done');
  };

  await phone.tap(phone.tab('Settings'));
  await phone.tap(phone.button(/^Business name/));
  await phone.field('Business name').fill('Sample Cleaning');
  await phone.tap('Save');
  await phone.tap(phone.button(/^Contact line/));
  await phone.field('Contact line').fill('hello@example.com');
  await phone.tap('Save');
  await phone.tap(phone.tab('Jobs'));

  await phone.tap('New job');
  await phone.field('Customer name').fill('Sample Customer');
  await choose('Cleaning');
  await phone.field('Site address').fill('1 Example Road, Sampletown');
  await phone.field('Item or vehicle').fill('End of tenancy clean');
  await phone.tap('Save');

  await photographRooms('before');
  await phone.tap('Sign before work');
  await drawOnPad(phone);
  await capture();
  await phone.tap('Accept');
  await phone.tap('Done');
  await photographRooms('after');
  await phone.button('Get signature').tap({ trial: true });
  await capture();
  await phone.tap('Get signature');
  await drawOnPad(phone);
  await phone.tap('Accept');
  await completeJob(phone);
  await generateReport(phone);
  return { screens, pdf: (await download(phone)).bytes };
};

buildWebIfStale();
const server = await startTestServer({ webRoot: WEB_ROOT });
const phone = await openBrowserPhone(server.url, { scale: 1.5, initScript: makeCameraShowCanvas });
try {
  await signUp(phone, 'Sample Worker');
  const { screens, pdf } = await doSampleJob(phone);
  await saveSideBySide(screens, 'docs/images/screens.webp');
  const pages = ['1', '2'].map((page) =>
    execFileSync('pdftoppm', ['-png', '-r', '110', '-f', page, '-l', page], {
      input: pdf,
      maxBuffer: 1e8,
    }),
  );
  await saveSideBySide(pages, 'docs/images/report.webp');
} finally {
  await phone.close();
  await server.close();
}
