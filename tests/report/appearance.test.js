// What a reader sees, judged from the rendered page.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { beforeEach, test } from 'node:test';
import sharp from 'sharp';
import { printHtml } from '../../device/printer.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { setLogo } from '../../services/letterhead/business.js';
import { paperFor } from '../../services/report/paper.js';
import { html, typed } from '../../services/report/template/html.js';
import { STYLES } from '../../services/report/template/styles.js';
import { completeJob } from '../../services/signOff/completion.js';
import { renderPage } from '../support/pdf.js';
import { putInCameraCache } from '../support/pictures.js';
import { openNewPhone, shoot, sign, startJob } from '../support/worker.js';
import { setUpPrinters, switchToBrowserPrinter } from './support/printers.js';
import { printJob } from './support/reports.js';

setUpPrinters();
let workspace;
beforeEach(async () => {
  workspace = await openNewPhone();
});

const brightness = (red, green, blue) => 0.3 * red + 0.59 * green + 0.11 * blue;

/** The brightness of each pixel in a box of a rendered page, row by row. */
const brightnessIn = ({ width: pageWidth, data }, box) => {
  const [x, top, width, height] = [box.x, box.top, box.width, box.height].map(Math.floor);
  const values = [];
  for (let row = top; row < top + height; row += 1) {
    for (let at = 4 * (row * pageWidth + x), end = at + 4 * width; at < end; at += 4) {
      values.push(brightness(data[at], data[at + 1], data[at + 2]));
    }
  }
  return values;
};

const shareOf = (items, isCounted) => items.filter(isCounted).length / items.length;

test('DRAFT stands out on white, black, grey, red and noisy photos, and covers little', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  const fills = [
    ...['#fff', '#000', '#888', '#b91c1c'].map((hex) => ({ background: hex })),
    { noise },
  ];
  const job = await startJob(workspace);
  // Page one takes the first pair, and each later page two more.
  for (const fill of [fills[0], ...fills.flatMap((each) => [each, each])]) {
    const create = { width: 150, height: 200, channels: 3, ...fill };
    const bytes = await sharp({ create }).jpeg().toBuffer();
    const before = await shoot(workspace, job, 'before', { bytes });
    await shoot(workspace, job, 'after', { bytes, pairedWith: before.id });
  }
  await sign(workspace, job);
  const draft = await printJob(workspace, job);
  await completeJob(workspace, job.id);
  const final = await printJob(workspace, job, { pictures: false });

  for (const index of fills.keys()) {
    const { pictures } = draft.pages[index + 1];
    const photosIn = async ({ bytes }) => {
      const page = await renderPage(bytes, index + 2);
      return pictures.flatMap((picture) => brightnessIn(page, picture));
    };
    const [marked, clean] = [await photosIn(draft), await photosIn(final)];
    const changes = marked.map((value, at) => Math.abs(value - clean[at]));
    const [strong, any] = [50, 4].map((least) => shareOf(changes, (change) => change > least));
    assert.ok(strong > 0.005 && any < 0.06, `Fill ${index}: ${strong} stands out, of ${any}`);
  }
});

test('the browser’s printer sets right-to-left text as the phone’s does', async () => {
  const lines = [
    'الموعد 10:00-12:00 صباحا',
    'רחוב הרצל 12, דירה 4 (קומה 2)',
    'Flat 4: דירה (2), 12-14',
  ];
  const body = html`${lines.map((line) => typed(line))}`.text;
  const style = `${STYLES}.typed{font-size:28pt;line-height:60pt}`;
  const page = `<html><head><meta charset="utf-8"><style>${style}</style></head><body>${body}</body></html>`;
  const paper = paperFor('GB');
  const render = async () => renderPage(await printHtml(page, paper), 1);
  const onPhone = await render();
  switchToBrowserPrinter();
  const inBrowser = await render();

  const width = Math.floor(paper.textWidth);
  const near = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * width + column));
  for (const [index, line] of lines.entries()) {
    const box = { x: paper.margins.left, top: paper.margins.top + 60 * index, width, height: 60 };
    const [expected, actual] = [onPhone, inBrowser].map((each) => brightnessIn(each, box));
    const ink = [...expected.keys()].filter((at) => expected[at] < 100);
    const missed = shareOf(ink, (at) => near.every((step) => actual[at + step] > 200));
    assert.ok(missed < 0.005, `${missed} of "${line}" is elsewhere`);
  }
});

const bars = (fill, x, y, count) =>
  Array.from(
    { length: count },
    (_, at) => `<rect x="${x + 40 * at}" y="${y}" width="20" height="100" fill="${fill}"/>`,
  ).join('');
const badge = `<circle cx="600" cy="600" r="200" fill="#0b57d0"/>${bars('#fff', 470, 550, 7)}`;
const background = (fill) => `<rect width="1200" height="1200" fill="${fill}"/>`;

// Each has its shapes, its file's format, and the colour of its top left corner on the page.
const LOGOS = {
  'white words on nothing': [bars('#fff', 300, 550, 15), 'png', [31, 41, 55]],
  'black and white words on nothing': [
    bars('#fff', 300, 550, 8) + bars('#000', 620, 550, 7),
    'png',
    [118, 118, 118],
  ],
  'a round badge with wide clear margins': [badge, 'png', [255, 255, 255]],
  'a round badge in a white JPEG': [background('#fff') + badge, 'jpeg', [255, 255, 255]],
  'small words on a wide colour': [
    background('#006644') + bars('#fff', 300, 550, 15),
    'png',
    [0, 102, 68],
  ],
};

for (const [name, [shapes, format, corner]] of Object.entries(LOGOS)) {
  test(`a logo of ${name} is large and clear`, async () => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200">${shapes}</svg>`;
    const file = await sharp(Buffer.from(svg)).toFormat(format).toBuffer();
    await setLogo(workspace, putInCameraCache(file));
    const job = await startJob(workspace);
    const { bytes, pictures } = await printJob(workspace, job);

    const [{ x, top, width, height }] = pictures;
    assert.ok(width > 160 || height > 55, `${width} by ${height} points`);
    const inside = { x: x + 2, top: top + 2, width: width - 4, height: height - 4 };
    const pixels = brightnessIn(await renderPage(bytes, 1), inside);
    assert.ok(Math.abs(pixels[0] - brightness(...corner)) < 10, `Its corner is ${pixels[0]}`);
    const light = shareOf(pixels, (pixel) => pixel > 200);
    assert.ok(light > 0.12 && light < 0.6, `${light} of it is light`);

    // Settings shows the same file, and a crew member's phone prepares a company's logo again.
    const readLogo = async () =>
      readFileSync(new URL((await loadJob(workspace, job.id)).letterhead.logoUri));
    const first = await sharp(await readLogo()).metadata();
    await setLogo(workspace, putInCameraCache(await readLogo()));
    const second = await sharp(await readLogo()).metadata();
    assert.ok(
      Math.abs(first.width - second.width) < 6 && Math.abs(first.height - second.height) < 6,
    );
  });
}
