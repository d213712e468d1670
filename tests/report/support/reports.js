import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { fileUri, reportPath } from '../../../services/files/paths.js';
import { loadJob } from '../../../services/jobs/jobView.js';
import { generateReport } from '../../../services/report/generateReport.js';
import { isNear, readPdf } from '../../support/pdf.js';
import { drawJpeg } from '../../support/pictures.js';
import { shoot } from '../../support/worker.js';

export const PORTRAIT = { width: 90, height: 120 };
export const LANDSCAPE = { width: 120, height: 90 };

export const bytesOf = (workspace, report) =>
  readFileSync(new URL(fileUri(workspace, reportPath(report))));

/** Generates a report and reads its file: `{report, bytes}` and all that `readPdf` gives. */
export const printJob = async (workspace, job, { pictures, ...options } = {}) => {
  const report = await generateReport(workspace, job.id, options);
  const bytes = bytesOf(workspace, report);
  return { report, bytes, ...(await readPdf(bytes, { pictures })) };
};

export const words = (length) => 'sample words on a line '.repeat(250).slice(0, length).trim();

export const withoutSpaces = (text) => text.replace(/\s/g, '');

/**
 * Takes photos that each have their own colour and a caption that starts with their own tag. A
 * shot is `{phase, shape, captionLength, isPaired}`; a paired one names the last free before photo.
 */
export const shootTagged = async (workspace, job, shots) => {
  const [taken, free] = [[], []];
  for (const [index, shot] of shots.entries()) {
    const { phase, shape = PORTRAIT, captionLength = 10, isPaired } = shot;
    const colour = [index % 5, Math.floor(index / 5) % 5, Math.floor(index / 25)].map(
      (step) => 40 + 40 * step,
    );
    const tag = `#${String(index).padStart(3, '0')}`;
    const caption = `${tag} ${words(captionLength - 5)}`.trim();
    const { id } = await shoot(workspace, job, phase, {
      bytes: await drawJpeg({ ...shape, colour: `rgb(${colour})` }),
      caption,
      pairedWith: phase === 'after' && isPaired ? free.pop() : null,
    });
    if (phase === 'before') free.push(id);
    taken.push({ id, colour, tag, caption, shape });
  }
  await workspace.photoQueue.idle();
  const { photos } = await loadJob(workspace, job.id);
  return taken.map((shot) => ({ ...photos.find(({ id }) => id === shot.id), ...shot }));
};

export const pairedShots = (count, details) =>
  Array.from({ length: count }, (_, index) => ({
    phase: index % 2 ? 'after' : 'before',
    isPaired: true,
    ...details,
  }));

const isInFooter = (run, page) => run.baseline > page.height - 50;

/** Every page is numbered, and has more on it than its footer and watermark. */
export const assertPagesSound = ({ pages, report }) => {
  assert.equal(pages.length, report.pageCount);
  for (const [index, page] of pages.entries()) {
    const footer = page.runs.filter((run) => isInFooter(run, page)).map((run) => run.text);
    assert.match(footer.join(' '), new RegExp(`Version ${report.version}\\b`));
    assert.ok(footer.includes(`Page ${index + 1} of ${pages.length}`));
    const body = page.runs.filter((run) => !isInFooter(run, page) && run.text !== 'DRAFT');
    assert.ok(body.length > 0 || page.stencils.length > 1, `page ${index + 1} is blank`);
    for (const run of body) assert.ok(run.x + run.width < page.width - 38, `"${run.text}" is cut`);
    assert.equal(page.text.includes('DRAFT'), report.draft);
  }
};

const findOnce = (pages, photo) => {
  const found = pages.flatMap((page) =>
    page.pictures
      .filter(({ colour }) => isNear(colour, photo.colour))
      .map((at) => ({ page, ...at })),
  );
  assert.equal(found.length, 1, `${photo.number} appears ${found.length} times`);
  return found[0];
};

/** Each photo appears once, whole and in shape, with its own caption and beside its partner. */
export const assertPhotosPlaced = ({ pages }, photos) => {
  for (const photo of photos) {
    const { page, x, top, width, height, pixelWidth } = findOnce(pages, photo);
    assert.equal(pixelWidth, photo.shape.width);
    assert.ok(Math.abs(width - (height * photo.shape.width) / photo.shape.height) < 4);
    assert.ok(top > 30 && top + height < page.height - 50, `${photo.number} is split`);

    // A caption heads its photo, but for a paired after photo's own, which stands under it.
    const caption = page.runs.find((run) => run.text.startsWith(photo.tag));
    const isUnder = photo.phase === 'after' && photo.partnerId;
    const [from, to] = isUnder ? [top + height, caption.baseline] : [caption.baseline, top];
    const middle = x + width / 2;
    const isBetween = (other) =>
      other.top >= from && other.top + 1 < to && other.x < middle && other.x + other.width > middle;
    assert.ok(from < to && !page.pictures.some(isBetween), `${photo.number} has another’s caption`);
    assert.ok(caption.x < middle && middle - caption.x < 135);
    assert.ok(withoutSpaces(page.text).includes(withoutSpaces(photo.caption)));

    if (photo.phase === 'before' && photo.partnerId) {
      const after = findOnce(
        pages,
        photos.find(({ id }) => id === photo.partnerId),
      );
      assert.ok(after.page === page && after.x > x);
      assert.ok(Math.abs(after.top + after.height / 2 - top - height / 2) < 2);
    }
  }
};
