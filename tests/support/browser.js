// The browser build in Chromium at phone size, with a test camera.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { chromiumOptions } from '../../scripts/chromium.js';

const PATIENCE_MS = 30_000;

export const CAMERA_COLOUR = [0x33, 0x66, 0x99];

// Chromium plays a JPEG at 30 frames a second, which keeps half a core busy. This video has 4, and
// its three planes are that colour's Y, U and V.
const PLAIN_VIDEO = Buffer.concat([
  Buffer.from('YUV4MPEG2 W150 H200 F4:1 C420\nFRAME\n'),
  Buffer.alloc(150 * 200, 95),
  Buffer.alloc(75 * 100, 158),
  Buffer.alloc(75 * 100, 102),
]);

/**
 * A phone of its own, with its own storage. `faults` collects uncaught errors, and requests to
 * any address but the app's.
 */
export const openBrowserPhone = async (url, options = {}) => {
  const { width = 390, height = 844, cameraJpeg, allowsCamera = true, initScript } = options;
  const { needsWholeBrowser = !allowsCamera } = options;
  const folder = mkdtempSync(join(tmpdir(), 'job-photo-browser-'));
  const cameraPath = join(folder, cameraJpeg ? 'camera.mjpeg' : 'camera.y4m');
  writeFileSync(cameraPath, cameraJpeg ?? PLAIN_VIDEO);

  const context = await chromium.launchPersistentContext(join(folder, 'profile'), {
    ...chromiumOptions({
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${cameraPath}`,
        ...(allowsCamera ? ['--use-fake-ui-for-media-stream'] : []),
      ],
      needsWholeBrowser,
    }),
    viewport: { width, height },
    deviceScaleFactor: options.scale ?? 1,
    hasTouch: true,
    locale: 'en-GB',
    permissions: allowsCamera ? ['camera'] : [],
  });
  context.setDefaultTimeout(PATIENCE_MS);
  // These are newer than the oldest browser that the README names.
  await context.addInitScript('delete Uint8Array.fromBase64; delete Uint8Array.prototype.toBase64');
  if (initScript) await context.addInitScript(initScript);

  const faults = [];
  const [page] = context.pages();
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on('request', (request) => {
    const address = request.url();
    if (/^(http|ws)/.test(address) && !address.startsWith(url)) faults.push(`called ${address}`);
  });
  await page.goto(url);

  const button = (name) => page.getByRole('button', { name, exact: true });
  const phone = {
    page,
    context,
    faults,
    taps: 0,
    button,
    tab: (name) => page.getByRole('tab', { name, exact: true }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    see: (text) => phone.text(text).waitFor(),
    /** Takes a button's name or any locator. */
    tap: (target) => {
      phone.taps += 1;
      return (typeof target === 'string' ? button(target) : target).tap();
    },
    close: async () => {
      await context.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
  return phone;
};
