import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { Problem } from '../rules/problems';
import { createSerialQueue } from '../utils/serialQueue';
import { withTimeout } from '../utils/withTimeout';
import { readBytes, removePath } from './files';

// expo-print has no timeout, and hangs on two calls at once.
const TIMEOUT_MS = 90_000;
const enqueue = createSerialQueue();

const withMargins = (html, margins) => {
  if (Platform.OS === 'ios') return { html, margins };
  const { top, right, bottom, left } = margins;
  const rule = `<style>@page{margin:${top}pt ${right}pt ${bottom}pt ${left}pt}</style>`;
  return { html: html.replace('</head>', `${rule}</head>`) };
};

const print = async (html, { width, height, margins }) => {
  // Without a text zoom, Android's WebView follows the phone's font size setting.
  const options = { ...withMargins(html, margins), width, height, textZoom: 100 };
  const { uri } = await printToFileAsync(options);
  try {
    return await readBytes(uri);
  } finally {
    await removePath(uri);
  }
};

/** The bytes of a PDF of `html` on `paper`, which is `{width, height, margins}` in points. */
export const printHtml = (html, paper) =>
  enqueue(() => withTimeout(print(html, paper), TIMEOUT_MS, () => new Problem('printTimedOut')));
