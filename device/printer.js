import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { Problem } from '../rules/problems';
import { createSerialQueue } from '../utils/serialQueue';
import { withTimeout } from '../utils/withTimeout';
import { readBytes, removePath } from './files';

// expo-print has no timeout. It never answers if Android collects its web view, which nothing
// holds, or if iOS ends the web view's process. Each call makes a new web view.
const FIRST_TRY_MS = 20_000;
const SECOND_TRY_MS = 60_000;
// Two prints at once can hang too.
const enqueue = createSerialQueue();

// Android's web view would lay the report out for a screen too, before and after printing it.
const PRINT_ONLY = '@media screen{body{display:none}}';

const forPlatform = (html, margins) => {
  if (Platform.OS === 'ios') return { html, margins };
  const { top, right, bottom, left } = margins;
  const page = `@page{margin:${top}pt ${right}pt ${bottom}pt ${left}pt}`;
  return { html: html.replace('</head>', `<style>${page}${PRINT_ONLY}</style></head>`) };
};

const print = async (html, { width, height, margins }) => {
  // Without a text zoom, Android's WebView follows the phone's font size setting.
  const options = { ...forPlatform(html, margins), width, height, textZoom: 100 };
  const { uri } = await printToFileAsync(options);
  try {
    return await readBytes(uri);
  } finally {
    await removePath(uri);
  }
};

const within = (milliseconds, printing) =>
  withTimeout(printing, milliseconds, () => new Problem('printTimedOut'));

const printOrTryAgain = async (html, paper) => {
  const first = print(html, paper);
  try {
    return await within(FIRST_TRY_MS, first);
  } catch (error) {
    if (error.code !== 'printTimedOut') throw error;
    // The first may only be slow, so its answer still counts, even if the second fails.
    const second = print(html, paper).catch(() => first);
    return within(SECOND_TRY_MS, Promise.race([first, second]));
  }
};

/** The bytes of a PDF of `html` on `paper`, which is `{width, height, margins}` in points. */
export const printHtml = (html, paper) => enqueue(() => printOrTryAgain(html, paper));
