// A worker's usual moves, through the browser build's screens.
import { readFileSync } from 'node:fs';
import { readPdf } from './pdf.js';

export const createJob = async (
  phone,
  customerName = 'Sample Customer',
  { service, ...fields } = {},
) => {
  await phone.tap('New job');
  if (service) await phone.tap(phone.page.getByRole('radio', { name: service }));
  for (const [name, text] of Object.entries({ 'Customer name': customerName, ...fields })) {
    await phone.field(name).fill(text);
  }
  await phone.tap('Save');
  await phone.button('Add before').waitFor();
};

/** Saves a dialog's text, and waits until the screen shows it, since that moves what lies below. */
export const saveText = async (phone, text, name) => {
  const dialog = phone.page.getByRole('dialog');
  await dialog.getByRole('textbox', { name, exact: true }).fill(text);
  await phone.tap('Save');
  await dialog.waitFor({ state: 'detached' });
  await phone.see(text);
};

export const takePhotos = async (phone, count) => {
  for (let shot = 0; shot < count; shot += 1) await phone.tap('Take photo');
};

/** From Job Detail, through the camera, and back. */
export const photographJob = async (phone, { before = 1, after = 1 } = {}) => {
  await phone.tap('Add before');
  await takePhotos(phone, before);
  await phone.tap('After');
  await takePhotos(phone, after);
  await phone.tap('Done');
};

/** Draws with a finger through points given as fractions of the target's width and height. */
export const drag = async (phone, target, points) => {
  // Raw touches wait for nothing, so first wait until the tap before no longer shields its spot.
  await target.waitFor();
  await phone.page.getByTestId('tap shield').waitFor({ state: 'detached' });
  const box = await target.boundingBox();
  const session = await phone.context.newCDPSession(phone.page);
  for (const [index, [x, y]] of points.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + x * box.width, y: box.y + y * box.height }],
    });
    await phone.page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
};

const LOOPS = Array.from({ length: 30 }, (_, step) => [
  0.18 + step / 48 + Math.cos(step * 0.9) * 0.06,
  0.45 + Math.sin(step * 0.9) * (0.3 - step / 150),
]);

export const drawOnPad = (phone, points = LOOPS) =>
  drag(phone, phone.page.getByLabel('Signature pad'), points);

const ZIGZAG = [0.2, 0.35, 0.5, 0.65, 0.8].map((across, step) => [across, step % 2 ? 0.2 : 0.7]);

/** From Signature, once it is drawn on, back to Job Detail. */
export const acceptSignature = async (phone) => {
  await phone.tap('Accept');
  await phone.tap('Done');
  await phone.see('Signed');
};

export const signJob = async (phone) => {
  await phone.tap('Get signature');
  await drawOnPad(phone, ZIGZAG);
  await acceptSignature(phone);
};

export const completeJob = async (phone) => {
  await phone.tap('Complete job');
  await phone.see('Completed');
};

/** From the Job Detail of a new job: photos, signature and completion. */
export const doWholeJob = async (phone) => {
  await photographJob(phone);
  await phone.tap('Get signature');
  await drawOnPad(phone, ZIGZAG);
  await phone.tap('Accept');
  await completeJob(phone);
};

export const generateReport = async (phone) => {
  await phone.tap('Generate report');
  await phone.button('Open PDF').waitFor();
};

/** In a browser, Share downloads the file. */
export const download = async (phone, target = 'Share') => {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(target)]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
};

/** Generates a report, and reads the PDF that Share gives. */
export const generateAndRead = async (phone) => {
  await generateReport(phone);
  return readPdf((await download(phone)).bytes);
};
