import { after, afterEach, before, beforeEach, describe } from 'node:test';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { launchChromium } from '../../../scripts/chromium.js';
import { locale } from '../../../scripts/standins/modules/expo-localization.js';
import { closePrinter, printer } from '../../../scripts/standins/modules/expo-print.js';
import { phone } from '../../../scripts/standins/phone.js';

let twin = null;

const openTwin = async () => {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('../../../device/printer.web.js', import.meta.url))],
    bundle: true,
    write: false,
    globalName: 'twin',
  });
  const browser = await launchChromium();
  const page = await browser.newPage();
  await page.addScriptTag({ content: outputFiles[0].text });
  return { browser, page };
};

/** Prints expo-print's options, as iOS is given them, with the browser's printer. */
export const printInTwin = async ({ html, ...paper }) => {
  const { page } = await (twin ??= openTwin());
  const base64 = await page.evaluate(
    async (input) => (await globalThis.twin.printHtml(...input)).toBase64(),
    [html, paper],
  );
  return Buffer.from(base64, 'base64');
};

export const closePrinters = async () => {
  printer.staysOpen = false;
  await closePrinter();
  await (await twin)?.browser.close();
  twin = null;
};

const PRINTERS = {
  'expo-print': { os: 'android', intercept: null },
  'the browser’s printer': { os: 'ios', intercept: printInTwin },
};

const choosePrinter = ({ os, intercept }) => {
  phone.os = os;
  printer.intercept = intercept;
  locale.regionCode = 'GB';
};

/** Call once in a test file. Its tests start on A4, with `usual` or Chromium as expo-print. */
export const setUpPrinters = (usual = PRINTERS['expo-print']) => {
  before(() => {
    printer.staysOpen = true;
    choosePrinter(usual);
  });
  afterEach(() => choosePrinter(usual));
  after(closePrinters);
};

export const switchToBrowserPrinter = () => choosePrinter(PRINTERS['the browser’s printer']);

export const withEachPrinter = (defineTests) => {
  for (const [name, choice] of Object.entries(PRINTERS)) {
    describe(`with ${name}`, () => {
      beforeEach(() => choosePrinter(choice));
      defineTests();
    });
  }
};
