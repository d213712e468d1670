// Logos are exported with wide margins, or in white for a dark web page. Ours stand on white.
// A picture here is `{pixels, width, height}`, with four bytes of RGBA to a pixel.

const LEAST_OPACITY = 48;
// JPEG's grain moves a plain background by less than this.
const SAME_COLOUR = 24;
const [PALE, NEARLY_WHITE, DARK] = [200, 240, 90];
const SHARE_THAT_MATTERS = 0.2;
const PADDING = 0.045;
const DARK_BACKING = [31, 41, 55];
// White and black both have a contrast of 4.5 with this grey.
const GREY_BACKING = [118, 118, 118];

const brightness = (pixels, at) => 0.3 * pixels[at] + 0.59 * pixels[at + 1] + 0.11 * pixels[at + 2];

const hasClearParts = (pixels) => {
  for (let at = 3; at < pixels.length; at += 4) if (pixels[at] < LEAST_OPACITY) return true;
  return false;
};

const differsFromCorner = (pixels, at) =>
  Math.abs(pixels[at] - pixels[0]) > SAME_COLOUR ||
  Math.abs(pixels[at + 1] - pixels[1]) > SAME_COLOUR ||
  Math.abs(pixels[at + 2] - pixels[2]) > SAME_COLOUR;

/** The box around the ink, and the brightness of each pixel at which a row enters it. */
const surveyInk = ({ pixels, width, height }, isInk) => {
  const box = { left: width, right: 0, top: height, bottom: 0 };
  const outline = [];
  for (let y = 0; y < height; y += 1) {
    let wasInk = false;
    for (let x = 0, at = 4 * y * width; x < width; x += 1, at += 4) {
      const isInside = isInk(at);
      if (isInside && !wasInk) {
        outline.push(brightness(pixels, at));
        box.left = Math.min(box.left, x);
        box.top = Math.min(box.top, y);
        box.bottom = y + 1;
      }
      if (isInside && x >= box.right) box.right = x + 1;
      wasInk = isInside;
    }
  }
  return { box, outline };
};

/** Only its outline meets the page, so white words inside a coloured shape need no backing. */
const backingFor = (outline) => {
  const matters = (test) => outline.filter(test).length > SHARE_THAT_MATTERS * outline.length;
  if (!matters((value) => value > PALE)) return null;
  return matters((value) => value < DARK) ? GREY_BACKING : DARK_BACKING;
};

/** The part of a picture in `box`. With a `backing` colour, it is laid on that with room around. */
const cutOut = (picture, { left, right, top, bottom }, backing) => {
  const padding = backing ? Math.ceil(PADDING * (right - left + bottom - top)) : 0;
  const [width, height] = [right - left + 2 * padding, bottom - top + 2 * padding];
  const pixels = new Uint8Array(4 * width * height);
  for (let y = top; y < bottom; y += 1) {
    const [from, to] = [left, right].map((x) => 4 * (y * picture.width + x));
    pixels.set(picture.pixels.subarray(from, to), 4 * ((y - top + padding) * width + padding));
  }
  for (let at = 0; backing && at < pixels.length; at += 4) {
    const opacity = pixels[at + 3] / 255;
    for (let channel = 0; channel < 3; channel += 1) {
      pixels[at + channel] = backing[channel] + opacity * (pixels[at + channel] - backing[channel]);
    }
    pixels[at + 3] = 255;
  }
  return { pixels, width, height };
};

/** The picture without its margins, and on a dark backing if it would be lost on white. */
export const makeLegible = (picture) => {
  const { pixels, width, height } = picture;
  if (hasClearParts(pixels)) {
    const { box, outline } = surveyInk(picture, (at) => pixels[at + 3] >= LEAST_OPACITY);
    return outline.length > 0 ? cutOut(picture, box, backingFor(outline)) : picture;
  }
  const { box, outline } = surveyInk(picture, (at) => differsFromCorner(pixels, at));
  const hasMargins = box.left > 0 && box.top > 0 && box.right < width && box.bottom < height;
  if (outline.length === 0 || !hasMargins) return picture;
  const isOnWhite = brightness(pixels, 0) > NEARLY_WHITE;
  return cutOut(picture, box, isOnWhite ? null : [...pixels.subarray(0, 3)]);
};
