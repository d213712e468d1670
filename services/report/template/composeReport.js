import { appendix } from './appendix';
import { createClock } from './clock';
import { damageSummary } from './damage';
import { findDisclosures } from './disclosures';
import { html } from './html';
import { identity, letterhead } from './letterhead';
import { SLACK, SPARE_HEIGHT } from './measure';
import { notes } from './notes';
import { stack } from './parts';
import { planRows } from './photoLayouts';
import { photoBlocks } from './photos';
import { signOffs } from './signOff';
import { STYLES } from './styles';
import { details, notices } from './summary';
import { textBlock } from './textBlock';

const HEAD = `<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<style>${STYLES}</style>`;

// The first photos shrink to this height to join page one, and further if they are all there is.
const LEAST_FRAME = { amongOthers: 165, alone: 120 };

const OPENING = [letterhead, details, damageSummary, signOffs, notices, notes];

/**
 * The report's one template, a pure function of the job. It gives `blocks`, each with the
 * `pictures` that it shows, and `toHtml(blocks, srcOf)`, the document for any run of them.
 */
export const composeReport = ({ view, report, paper, artwork }) => {
  const clock = createClock(
    view.photos[0]?.takenAt ?? view.outcome?.recordedAt ?? report.generatedAt,
  );
  const context = { view, report, paper, artwork, clock, ...findDisclosures(view) };
  const opening = stack(OPENING.map((part) => part(context)));
  const closing = appendix(context);
  const textPages = (SLACK * (opening.height + closing.height)) / paper.textHeight;
  const rows = planRows(view.photos, report.format, textPages);

  const room = paper.textHeight - SPARE_HEIGHT - SLACK * opening.height;
  const rooms =
    rows.length === 1
      ? [room - SLACK * closing.height, room].map((height) => ({
          height,
          least: LEAST_FRAME.alone,
        }))
      : [{ height: room, least: LEAST_FRAME.amongOthers }];

  return {
    // A sheet of its own, which finishing lifts off and repeats at the foot of every page.
    footer: { toHtml: () => html`<div class="footer">${identity(context)}</div>`.text },
    blocks: [
      textBlock(opening, paper),
      ...photoBlocks(rows, rooms, context),
      ...(closing.height > 0 ? [textBlock(closing, paper)] : []),
    ],
    toHtml: (blocks, srcOf) => {
      const body = blocks.map((block) => block.toHtml(srcOf)).join('');
      return `<!DOCTYPE html><html lang="en"><head>${HEAD}</head><body>${body}</body></html>`;
    },
  };
};
