/**
 * Lets one touch at a time reach `canvas`: the first that travels, or one that taps. A resting
 * palm does neither, whether it lands before the finger or after it. This is source text, because
 * on a phone it runs inside the pad's WebView, and Hermes does not keep a function's source.
 */
export const FOLLOW_ONE_FINGER = `(function (canvas) {
  const STROKE_FROM = 8;
  const undecided = new Map();
  let finger = null;

  const follow = (landing) => {
    finger = landing.pointerId;
    undecided.clear();
    canvas.dispatchEvent(new PointerEvent('pointerdown', landing));
  };

  const isStroke = (landing, event) =>
    Math.hypot(event.clientX - landing.clientX, event.clientY - landing.clientY) >= STROKE_FROM;

  const filter = (event) => {
    if (!event.isTrusted || event.pointerType === 'mouse') return;
    const { type, pointerId } = event;
    const landing = undecided.get(pointerId);
    if (type === 'pointerdown' && finger === null) undecided.set(pointerId, event);
    if (landing && type === 'pointermove' && isStroke(landing, event)) follow(landing);
    if (landing && type === 'pointerup') follow(landing);

    if (pointerId !== finger) event.stopImmediatePropagation();
    if (type === 'pointerup' || type === 'pointercancel') {
      undecided.delete(pointerId);
      if (pointerId === finger) finger = null;
    }
  };

  for (const type of ['pointerdown', 'pointermove', 'pointerup', 'pointercancel']) {
    canvas.addEventListener(type, filter, true);
  }
})(canvas);`;
