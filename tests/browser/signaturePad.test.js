// Real touches on the phone's pad (the library's own page, with our script) and on the browser's.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { build } from 'esbuild';
import sharp from 'sharp';
import { isSignature } from '../../rules/signOff.js';
import { launchChromium } from '../../scripts/chromium.js';
import { PROJECT_ROOT } from '../../scripts/expo.js';

const WIDTH = 320;
const HEIGHT = 220;

// The little of React Native that the library uses, and a WebView that is a frame.
const STAND_INS = {
  'react-native': `
    export const View = ({ children }) => children;
    export const Text = View, ActivityIndicator = () => null;
    export const StyleSheet = { create: (styles) => styles };`,
  'react-native-webview': `
    import { useImperativeHandle, useRef } from 'react';
    export const WebView = ({ ref, source, injectedJavaScript, onMessage }) => {
      const frame = useRef();
      const injectJavaScript = (script) => frame.current.contentWindow.eval(script);
      useImperativeHandle(ref, () => ({ injectJavaScript }));
      const start = () => {
        const postMessage = (data) => onMessage({ nativeEvent: { data } });
        frame.current.contentWindow.ReactNativeWebView = { postMessage };
        injectJavaScript(injectedJavaScript);
      };
      const style = { width: ${WIDTH}, height: ${HEIGHT}, border: 0 };
      return <iframe ref={frame} srcDoc={source.html} onLoad={start} style={style} />;
    };`,
};

const withStandIns = {
  name: 'stand-ins',
  setup: ({ onResolve, onLoad }) => {
    onResolve({ filter: /^react-native(-webview)?$/ }, ({ path }) => ({ path, namespace: 'fake' }));
    onLoad({ filter: /./, namespace: 'fake' }, ({ path }) => ({
      contents: STAND_INS[path],
      loader: 'jsx',
      resolveDir: PROJECT_ROOT,
    }));
  },
};

const bundlePad = async (file) => {
  const contents = `
    import { createRoot } from 'react-dom/client';
    import SignaturePad from './components/signOff/${file}';
    createRoot(document.querySelector('main')).render(
      <SignaturePad ref={(pad) => void (window.pad = pad)} onInk={() => {}} />,
    );`;
  const { outputFiles } = await build({
    stdin: { contents, loader: 'jsx', resolveDir: PROJECT_ROOT },
    bundle: true,
    write: false,
    jsx: 'automatic',
    loader: { '.js': 'jsx' },
    plugins: [withStandIns],
  });
  return outputFiles[0].text;
};

const openPad = async (context, file) => {
  const browser = await launchChromium();
  context.after(() => browser.close());
  const page = await browser.newPage({
    viewport: { width: WIDTH, height: HEIGHT },
    hasTouch: true,
  });
  await page.setContent('<body style="margin: 0"><main></main></body>');
  await page.addScriptTag({ content: await bundlePad(file) });
  await page.waitForFunction((width) => {
    const padPage = document.querySelector('iframe')?.contentWindow ?? window;
    const isStarted = padPage === window || padPage.ReactNativeWebView;
    return isStarted && padPage.document.querySelector('canvas')?.width >= width;
  }, WIDTH);
  const session = await page.context().newCDPSession(page);

  /** Each step is an event's type and its touches. Gives what the app would save. */
  return async (steps) => {
    for (const [type, ...touchPoints] of steps) {
      await session.send('Input.dispatchTouchEvent', { type: `touch${type}`, touchPoints });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    return page.evaluate(() => window.pad.read().finally(window.pad.clear));
  };
};

const FINGER_Y = 50;
const finger = (step) => ({ id: 1, x: 30 + step * 25, y: FINGER_Y });
const palm = (step) => ({ id: 2, x: 260 + (step % 2) * 4, y: 180 });
const moves = (...touches) =>
  [1, 2, 3, 4, 5, 6, 7, 8].map((step) => ['Move', ...touches.map((touch) => touch(step))]);

const SIGNINGS = {
  'one finger': [['Start', finger(0)], ...moves(finger), ['End']],
  'a palm after the finger': [
    ['Start', finger(0)],
    ['Start', finger(0), palm(0)],
    ...moves(finger, palm),
    ['End'],
  ],
  'a palm before the finger': [
    ['Start', palm(0)],
    ['Start', palm(0), finger(0)],
    ...moves(palm, finger),
    ['End'],
  ],
  'a second finger that joins the stroke': [
    ['Start', finger(0)],
    ['Move', finger(1)],
    ['Start', finger(1), palm(0)],
    ...moves(finger, (step) => ({ ...palm(0), x: 260 - step * 20 })),
    ['End'],
  ],
  'a finger after a touch that the system took': [
    ['Start', palm(0)],
    ['Cancel'],
    ['Start', finger(0)],
    ...moves(finger),
    ['End'],
  ],
};

for (const file of ['SignaturePad.js', 'SignaturePad.web.js']) {
  test(`${file} follows one finger, in dark ink on white, and a dot is no signature`, async (context) => {
    const draw = await openPad(context, file);

    for (const [name, steps] of Object.entries(SIGNINGS)) {
      const { strokes, pngBase64 } = await draw(steps);
      assert.equal(strokes.length, 1, name);
      assert.deepEqual([...new Set(strokes[0].map(({ y }) => y))], [FINGER_Y], name);
      assert.equal(strokes[0][0].x, finger(0).x, name);
      assert.ok(isSignature(strokes), name);
      const { isOpaque, channels } = await sharp(Buffer.from(pngBase64, 'base64')).stats();
      assert.ok(isOpaque && channels[0].min < 60 && channels[0].mean > 240, name);
    }

    const dot = await draw([['Start', finger(0)], ['End']]);
    assert.equal(dot.strokes.length, 1);
    assert.equal(isSignature(dot.strokes), false);
  });
}
