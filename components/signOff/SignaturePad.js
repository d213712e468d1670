import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { Problem } from '../../rules/problems';
import { withTimeout } from '../../utils/withTimeout';
import { PAGE_SCRIPT, PAGE_STYLE } from './padPage';
import { PEN } from './pen';

const ANSWER_TIMEOUT_MS = 5000;

const WEB_VIEW_PROPS = { injectedJavaScript: PAGE_SCRIPT };

/** `ref` gets `clear()` and `read()`, which gives `{strokes, pngBase64}`. */
const SignaturePad = ({ ref, onInk, onLift }) => {
  const canvas = useRef(null);
  const awaited = useRef({});

  // The pad lives in a WebView, and answers each call with a message.
  const ask = (answerName, call) =>
    withTimeout(
      new Promise((resolve) => {
        awaited.current[answerName] = resolve;
        call();
      }),
      ANSWER_TIMEOUT_MS,
      () => new Problem('padSilent'),
    );

  useImperativeHandle(ref, () => ({
    clear: () => canvas.current.clearSignature(),
    read: async () => {
      const groups = JSON.parse(await ask('data', canvas.current.getData));
      if (groups.length === 0) return { strokes: [] };
      const dataUrl = await ask('image', canvas.current.readSignature);
      return { strokes: groups.map((group) => group.points), pngBase64: dataUrl.split(',')[1] };
    },
  }));

  return (
    <SignatureCanvas
      ref={canvas}
      {...PEN}
      webStyle={PAGE_STYLE}
      webviewProps={WEB_VIEW_PROPS}
      onBegin={onInk}
      onEnd={onLift}
      onGetData={(json) => awaited.current.data?.(json)}
      onOK={(dataUrl) => awaited.current.image?.(dataUrl)}
    />
  );
};

export default SignaturePad;
