import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { setMarks } from '../../../services/photos/editPhoto.js';
import { completeJob } from '../../../services/signOff/completion.js';
import { isNear, renderPage } from '../../support/pdf.js';
import { openNewPhone, shoot, sign, startJob } from '../../support/worker.js';
import { printJob } from './reports.js';

const SCALE = 3;
const BLUE = [40, 90, 160];
const SPOT = { x: 0.71, y: 0.28, radius: 0.07 };
const CORNER = { x: 0, y: 1, radius: 0.4 };

/** A blue photo with a white upright scratch, 2 pixels wide, at the spot. */
const drawScratched = (width, height) => {
  const [x, y] = [Math.round(SPOT.x * width) - 1, SPOT.y * height - 60];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="rgb(${BLUE})"/>
    <rect x="${x}" y="${y}" width="2" height="120" fill="#fff"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
};

/** The box around the pixels of a rendered page that `isWanted` within `area`, all in points. */
const boundsOf = ({ width: pageWidth, data }, area, isWanted) => {
  const [xs, ys] = [[], []];
  for (let y = Math.ceil(SCALE * area.top); y < SCALE * (area.top + area.height); y += 1) {
    for (let x = Math.ceil(SCALE * area.x); x < SCALE * (area.x + area.width); x += 1) {
      const at = 4 * (y * pageWidth + x);
      if (!isWanted(data[at], data[at + 1], data[at + 2])) continue;
      xs.push((x + 0.5) / SCALE);
      ys.push((y + 0.5) / SCALE);
    }
  }
  const [left, right, top, bottom] = [xs, ys].flatMap((all) => [
    Math.min(...all),
    Math.max(...all),
  ]);
  return {
    count: xs.length,
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    sides: [right - left, bottom - top],
  };
};

const isRed = (red, green, blue) => red > 200 && green < 110 && blue < 110;
const isPale = (red) => red > 110;
const inset = ({ x, top, width, height }, by) => ({
  x: x + by,
  top: top + by,
  width: width - 2 * by,
  height: height - 2 * by,
});

/** Defines the test of rings and close-ups, for any printer. */
export const testRings = () =>
  test('a ring lies within 1% of its spot, and a compact close-up shows the hairline there', async () => {
    const workspace = await openNewPhone();
    const job = await startJob(workspace);
    for (const [phase, mark, width, height] of [
      ['before', SPOT, 1920, 2560],
      ['before', SPOT, 2560, 1920],
      ['after', CORNER, 400, 300],
    ]) {
      const { id } = await shoot(workspace, job, phase, {
        bytes: await drawScratched(width, height),
      });
      await setMarks(workspace, id, [mark]);
    }
    await sign(workspace, job);
    await completeJob(workspace, job.id);
    const { bytes, pages } = await printJob(workspace, job, { format: 'compact' });

    const shown = [];
    for (const [index, { pictures }] of pages.entries()) {
      const page = await renderPage(bytes, index + 1, SCALE);
      const blue = pictures.filter(({ colourAt }) => isNear(colourAt(0.1, 0.1), BLUE));
      blue.sort((a, b) => Math.round((a.top - b.top) / 10) || a.x - b.x);
      shown.push(...blue.map((picture) => ({ ...picture, page })));
    }
    assert.equal(shown.length, 6);
    for (const [photo, closeUp] of [shown.slice(0, 2), shown.slice(2, 4)]) {
      const ring = boundsOf(photo.page, photo, isRed);
      const [across, down] = [
        (ring.x - photo.x) / photo.width,
        (ring.y - photo.top) / photo.height,
      ];
      assert.ok(Math.hypot(across - SPOT.x, down - SPOT.y) < 0.01, `It is at ${across}, ${down}`);
      const diameter = 2 * SPOT.radius * Math.min(photo.width, photo.height);
      for (const side of ring.sides) assert.ok(Math.abs(side - diameter - 4.5) < 2, `${side} wide`);

      const scratch = boundsOf(closeUp.page, inset(closeUp, 2), isPale);
      assert.ok(Math.abs(scratch.x - closeUp.x - closeUp.width / 2) < 2);
      assert.ok(scratch.sides[1] > closeUp.height / 4 && scratch.sides[0] < 4);
    }

    const cornered = shown[4];
    const [inside, around] = [-1, -35].map((by) =>
      boundsOf(cornered.page, inset(cornered, by), isRed),
    );
    assert.ok(inside.count > 0 && inside.count === around.count, 'A ring stays on its photo');
  });
