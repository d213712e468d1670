import { Gesture } from 'react-native-gesture-handler';
import { clamp } from '../../rules/clamp';
import { placePicture, ringAt, ringOn, ringUnder } from '../../rules/damage';

const MOST_ZOOM = 6;
const STEP_ZOOM = 3;
const SWIPE_DISTANCE = 60;
// A gloved finger rests longer, and rolls further, without meaning to drag.
const LONGEST_TAP_MS = 2000;
const DRAG_FROM = 14;
const NEW_RING_RADIUS = 36;
const RING_REACH = 32;

export const UNZOOMED = { scale: 1, x: 0, y: 0, held: null };

/** Where the picture lies in its box, as `view` has zoomed and moved it. */
export const placeInView = (picture, box, { scale, x, y }) => {
  const fitted = placePicture(picture, box, 'contain');
  const [width, height] = [fitted.width * scale, fitted.height * scale];
  return { left: (box.width - width) / 2 + x, top: (box.height - height) / 2 + y, width, height };
};

/**
 * The gestures that zoom, drag and swipe a picture, and that put and move its rings while it has an
 * `editor`. `onView` gets each new view, whose `held` is the ring being dragged.
 */
export const createZoom = (onView) => {
  // The worklets Babel plugin gives gesture callbacks a copy of each variable, so none is reassigned.
  const view = { ...UNZOOMED };
  const stage = { box: null, picture: null, editor: null, onSwipe: null };
  const touch = { x: 0, y: 0 };

  const publish = (changes) => onView({ ...Object.assign(view, changes) });
  const placeAt = (at = view) => placeInView(stage.picture, stage.box, at);

  const show = (scale, x, y) => {
    if (!stage.picture) return;
    const { left, top } = placeAt({ scale, x: 0, y: 0 });
    const [roomX, roomY] = [Math.max(0, -left), Math.max(0, -top)];
    publish({ scale, x: clamp(x, -roomX, roomX), y: clamp(y, -roomY, roomY), held: null });
  };

  // The point under the fingers stays under them.
  const zoomAt = (wanted, point) => {
    const scale = clamp(wanted, 1, MOST_ZOOM);
    const move = (at, side, offset) =>
      at - side / 2 - ((at - side / 2 - offset) * scale) / view.scale;
    show(scale, move(point.x, stage.box.width, view.x), move(point.y, stage.box.height, view.y));
  };

  const toggleZoomAt = (point) => zoomAt(view.scale > 1 ? 1 : STEP_ZOOM, point);
  const middle = () => ({ x: stage.box.width / 2, y: stage.box.height / 2 });
  const addRingAt = (point) => stage.editor.add(ringAt(point, NEW_RING_RADIUS, placeAt()));
  const ringNear = (point) =>
    stage.editor ? ringUnder(point, stage.editor.marks, placeAt(), RING_REACH) : -1;

  const holdRing = (index, point) => {
    const { x, y } = stage.editor.marks[index];
    const { width, height } = placeAt();
    const centre = {
      x: clamp(x + (point.x - touch.x) / width, 0, 1),
      y: clamp(y + (point.y - touch.y) / height, 0, 1),
    };
    publish({ held: { index, centre } });
  };

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomAt(view.scale * scaleChange, { x: focalX, y: focalY }),
    );

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onEnd((point, isWhole) => {
      if (isWhole && !stage.editor) toggleZoomAt(point);
    });

  const tap = Gesture.Tap()
    .withTestId('tap on photo')
    .runOnJS(true)
    .maxDuration(LONGEST_TAP_MS)
    .onEnd((point, isWhole) => {
      if (!isWhole || !stage.editor) return;
      const index = ringNear(point);
      if (index < 0) addRingAt(point);
      else stage.editor.select(index);
    });

  const drag = Gesture.Pan()
    .withTestId('drag on photo')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_FROM)
    .onBegin(({ x, y }) => {
      Object.assign(touch, { x, y });
    })
    .onStart((point) => {
      const index = ringNear(touch);
      if (index >= 0) holdRing(index, point);
    })
    .onChange((event) => {
      if (view.held && stage.editor) holdRing(view.held.index, event);
      else if (view.scale > 1) show(view.scale, view.x + event.changeX, view.y + event.changeY);
      else if (!stage.editor) publish({ x: event.translationX });
    })
    .onEnd(({ translationX }, isWhole) => {
      if (isWhole && view.held) stage.editor?.moveTo(view.held.index, view.held.centre);
      const isSwipe = view.scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isWhole && isSwipe && !stage.editor) stage.onSwipe(-Math.sign(translationX));
      publish({ x: view.scale > 1 ? view.x : 0, held: null });
    });

  return {
    gesture: Gesture.Simultaneous(doubleTap, Gesture.Race(tap, Gesture.Simultaneous(pinch, drag))),
    /** Takes the `box`, the `picture`'s size, the `editor` and `onSwipe`. */
    setStage: (values) => {
      Object.assign(stage, values);
    },
    /** Zooms in on the selected ring, or on the middle; or out again. */
    toggleZoom: () => {
      const ring = stage.editor.marks[stage.editor.index];
      toggleZoomAt(ring ? ringOn(ring, placeAt()) : middle());
    },
    addRingInMiddle: () => addRingAt(middle()),
  };
};
