// A photo shows damage if it is flagged or has a ring. A ring is `{x, y, radius}`: its centre as
// fractions of the upright picture's width and height, and its radius as one of the shorter side.
import { z } from 'zod';
import { clamp } from './clamp.js';
import { fail, list } from './fields.js';

export const RING_LIMITS = { perPhoto: 5, smallestRadius: 0.02, largestRadius: 0.5 };

const { perPhoto, smallestRadius, largestRadius } = RING_LIMITS;

const within = (lowest, highest, problem) =>
  z.number().superRefine((value, context) => {
    if (value < lowest || value > highest) fail(context, problem, { lowest, highest });
  });

// Only the centre has to be on the picture, so that damage at its edge can be ringed.
const onPicture = within(0, 1, 'ringOutside');

const ring = z.object({
  x: onPicture,
  y: onPicture,
  radius: within(smallestRadius, largestRadius, 'ringSize'),
});

export const damageForm = z.object({
  isDamage: z.boolean().default(false),
  marks: list(ring, perPhoto, 'tooManyRings').default([]),
});

/** The `isDamage` and `marks` that count for a stored photo, or for one in a snapshot of any release. */
export const damageOf = ({ isDamage, marks }) => ({
  isDamage: Boolean(isDamage) || marks?.length > 0,
  marks: marks ?? [],
});

export const withDamage = (photos) => photos.filter((photo) => damageOf(photo).isDamage);

/** A ring's centre and radius on a picture that is drawn at this place and size, in its units. */
export const ringOn = ({ x, y, radius }, { left = 0, top = 0, width, height }) => ({
  x: left + x * width,
  y: top + y * height,
  radius: radius * Math.min(width, height),
});

/** The nearest ring that is allowed. */
export const keepRingValid = ({ x, y, radius }) => ({
  x: clamp(x, 0, 1),
  y: clamp(y, 0, 1),
  radius: clamp(radius, smallestRadius, largestRadius),
});

/** The reverse of `ringOn`, for a point that may be off the picture. */
export const ringAt = (point, radius, { left, top, width, height }) => ({
  x: (point.x - left) / width,
  y: (point.y - top) / height,
  radius: clamp(radius / Math.min(width, height), smallestRadius, largestRadius),
});

/** The index of the nearest ring that holds the point, or has its centre within `reach`; else -1. */
export const ringUnder = (point, marks, place, reach) => {
  const distances = marks.map((mark) => {
    const { x, y, radius } = ringOn(mark, place);
    const distance = Math.hypot(point.x - x, point.y - y);
    return distance <= Math.max(radius, reach) ? distance : Infinity;
  });
  const nearest = Math.min(...distances);
  return nearest < Infinity ? distances.indexOf(nearest) : -1;
};

/** The stretch of a picture's side that its rings take up, or its middle if it has none. */
const spanOf = (rings, axis, side) => {
  const ends = rings
    .flatMap((ring) => [ring[axis] - ring.radius, ring[axis] + ring.radius])
    .map((end) => clamp(end, 0, side));
  const [from, to] = [Math.min, Math.max].map((of) => (rings.length > 0 ? of(...ends) : side / 2));
  return { middle: (from + to) / 2, length: to - from };
};

/**
 * Where a picture lies in a box that shows all of it (`contain`) or is filled by it (`cover`).
 * A crop moves, and shrinks if it must, to keep all of the `marks` in sight.
 */
export const placePicture = (picture, box, fit, marks = []) => {
  const rings = marks.map((mark) => ringOn(mark, picture));
  const [across, down] = [spanOf(rings, 'x', picture.width), spanOf(rings, 'y', picture.height)];
  const scales = [box.width / picture.width, box.height / picture.height];
  const wanted = fit === 'cover' ? Math.max(...scales) : Math.min(...scales);
  const scale = Math.min(wanted, box.width / across.length, box.height / down.length);
  const [width, height] = [picture.width * scale, picture.height * scale];
  const start = (side, boxSide, { middle }) =>
    side > boxSide ? clamp(boxSide / 2 - middle * scale, boxSide - side, 0) : (boxSide - side) / 2;
  return {
    left: start(width, box.width, across),
    top: start(height, box.height, down),
    width,
    height,
  };
};
