// A WebView that answers the signature library's scripts as its page does.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The `{strokes, pngBase64}` now on the pad. */
export const pad = { ink: null };

const answerTo = (script) => {
  if (script.startsWith('clearSignature')) pad.ink = null;
  const groups = JSON.stringify(pad.ink?.strokes.map((points) => ({ points })) ?? []);
  const answers = {
    getData: groups,
    readSignature: pad.ink ? `data:image/png;base64,${pad.ink.pngBase64}` : 'EMPTY',
    clearSignature: 'CLEAR',
  };
  return answers[script.split('(')[0]];
};

export const WebView = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) =>
      setTimeout(() => props.onMessage({ nativeEvent: { data: answerTo(script) } })),
  }));
  return <View testID="web view" {...props} />;
};
