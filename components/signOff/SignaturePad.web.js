import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';
import { FOLLOW_ONE_FINGER } from './oneFinger';
import { PEN } from './pen';

// Sharp enough to print, whatever the screen.
const PIXELS_PER_POINT = 3;

const SignaturePad = ({ ref, onInk }) => {
  const canvas = useRef(null);
  const pad = useRef(null);
  const reportInk = useEffectEvent(onInk);

  useEffect(() => {
    const element = canvas.current;
    new Function('canvas', FOLLOW_ONE_FINGER)(element);
    pad.current = new Pad(element, PEN);
    pad.current.addEventListener('beginStroke', () => reportInk());
    // Chrome takes a quick last stroke for a fling, and would spend the tap on Accept stopping it.
    element.addEventListener('touchstart', (event) => event.preventDefault(), { passive: false });
    const observer = new ResizeObserver(() => {
      if (element.clientWidth === 0) return;
      element.width = element.clientWidth * PIXELS_PER_POINT;
      element.height = element.clientHeight * PIXELS_PER_POINT;
      element.getContext('2d').scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
      pad.current.fromData(pad.current.toData());
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      pad.current.off();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    clear: () => pad.current.clear(),
    read: async () => ({
      strokes: pad.current.toData().map((group) => group.points),
      pngBase64: pad.current.toDataURL().split(',')[1],
    }),
  }));

  return <canvas ref={canvas} style={style} />;
};

const style = { position: 'absolute', width: '100%', height: '100%' };

export default SignaturePad;
