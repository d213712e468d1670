import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { Problem } from '../../rules/problems';
import { withTimeout } from '../../utils/withTimeout';
import { PEN } from './pen';

const ANSWER_TIMEOUT_MS = 5000;

// A change to this or to the pen would erase the ink, so both are constants.
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--body canvas { box-shadow: none; touch-action: none; }
  .m-signature-pad--footer { display: none; }`;

// The library's canvas loses its white ground when it is first sized, so one goes under the ink.
const WEB_VIEW_PROPS = {
  injectedJavaScript: `signaturePad.toDataURL = function (type) {
    var context = canvas.getContext('2d');
    context.save();
    context.globalCompositeOperation = 'destination-over';
    context.fillStyle = '${PEN.backgroundColor}';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.restore();
    return canvas.toDataURL(type);
  }; true;`,
};

/** `ref` gets `clear()` and `read()`, which gives `{strokes, pngBase64}`. */
const SignaturePad = ({ ref, onInk }) => {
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
      onGetData={(json) => awaited.current.data?.(json)}
      onOK={(dataUrl) => awaited.current.image?.(dataUrl)}
    />
  );
};

export default SignaturePad;
