import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const MOST_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 3;
const SWIPE_DISTANCE = 60;

const clamp = (value, lowest, highest) => Math.min(highest, Math.max(lowest, value));

/** The gestures that zoom, drag and swipe a picture, and the transform that they drive. */
export const createZoom = () => {
  const shown = {
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  };
  // The worklets Babel plugin gives gesture callbacks a copy of each variable, so none is reassigned.
  const view = { scale: 1, x: 0, y: 0 };
  const box = { width: 0, height: 0 };
  const listeners = { onSwipe: () => {} };

  const show = (scale, x, y) => {
    const [roomX, roomY] = [box.width, box.height].map((side) => (side * (scale - 1)) / 2);
    Object.assign(view, { scale, x: clamp(x, -roomX, roomX), y: clamp(y, -roomY, roomY) });
    for (const name of Object.keys(shown)) shown[name].setValue(view[name]);
  };

  // The point under the fingers stays under them.
  const zoomAt = (wanted, pointX, pointY) => {
    const scale = clamp(wanted, 1, MOST_ZOOM);
    const move = (point, side, offset) =>
      point - side / 2 - ((point - side / 2 - offset) * scale) / view.scale;
    show(scale, move(pointX, box.width, view.x), move(pointY, box.height, view.y));
  };

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomAt(view.scale * scaleChange, focalX, focalY),
    );

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onEnd(({ x, y }) => zoomAt(view.scale > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX }) =>
      view.scale > 1
        ? show(view.scale, view.x + changeX, view.y + changeY)
        : shown.x.setValue(translationX),
    )
    .onEnd(({ translationX }, isWhole) => {
      show(view.scale, view.x, view.y);
      if (isWhole && view.scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        listeners.onSwipe(-Math.sign(translationX));
      }
    });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    transform: [{ translateX: shown.x }, { translateY: shown.y }, { scale: shown.scale }],
    measure: ({ nativeEvent }) => {
      Object.assign(box, nativeEvent.layout);
    },
    setOnSwipe: (listener) => {
      listeners.onSwipe = listener;
    },
  };
};
