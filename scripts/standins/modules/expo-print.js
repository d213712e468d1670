// Chromium in expo-print's place. Android's WebView prints with the same engine.
import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { launchChromium } from '../../chromium.js';
import { diskStep, phoneFolder, requireRoom } from '../phone.js';

const IDLE_MS = 1500;

let profile = null;
let idleTimer;
let isPrinting = false;

export const printer = {
  /** Tests set `intercept(options, print)` to watch, hold or alter a print. `print` gives its bytes. */
  intercept: null,
  /** Keeps Chromium and a window open until `closePrinter`. Opening either costs more than a print. */
  staysOpen: false,
};

const openProfile = async () => {
  const context = await (await launchChromium()).newContext({ javaScriptEnabled: false });
  if (printer.staysOpen) await context.newPage();
  return context;
};

/** Chromium starts at the first print, unless this has started it. */
export const openPrinter = () => {
  clearTimeout(idleTimer);
  profile ??= openProfile();
  return profile;
};

/** Chromium also closes by itself when it has been idle, so that a process can end. */
export const closePrinter = async () => {
  clearTimeout(idleTimer);
  const closing = profile;
  profile = null;
  await (await closing)?.browser().close();
};

const inches = (points) => `${points / 72}in`;

const printInChromium = async ({ html, width = 612, height = 792, margins = {} }) => {
  const source = join(tmpdir(), `job-photo-print-${randomUUID()}.html`);
  // A page for each print, as expo-print makes a web view for each in the app's one profile.
  const page = await (await openPrinter()).newPage();
  try {
    writeFileSync(source, html);
    await page.goto(pathToFileURL(source).href, { timeout: 0 });
    const margin = Object.entries(margins).map(([side, points]) => [side, inches(points)]);
    return await page.pdf({
      width: inches(width),
      height: inches(height),
      margin: Object.fromEntries(margin),
    });
  } finally {
    rmSync(source, { force: true });
    page.close().catch(() => {});
    if (!printer.staysOpen) idleTimer = setTimeout(closePrinter, IDLE_MS);
  }
};

const printAlone = async (options) => {
  if (isPrinting) throw new Error('Two prints at once, on which expo-print would hang');
  isPrinting = true;
  try {
    return await printInChromium(options);
  } finally {
    isPrinting = false;
  }
};

export const printToFileAsync = async (options) => {
  const bytes = await (printer.intercept?.(options, printAlone) ?? printAlone(options));
  const path = join(phoneFolder('cache', 'Print'), `${randomUUID()}.pdf`);
  diskStep('print', () => {
    requireRoom();
    writeFileSync(path, bytes);
  });
  return { uri: pathToFileURL(path).href };
};
