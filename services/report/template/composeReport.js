import { t } from '../../../data/i18n';
import { withoutExtras } from '../../../rules/arrangeJob';
import { changesSince } from '../../../rules/signOff';
import { appendix } from './appendix';
import { createClock } from './clock';
import { html } from './html';
import { SLACK, SPARE_HEIGHT } from './measure';
import { stack } from './parts';
import { photoBlocks } from './photos';
import { signOff } from './signOff';
import { HEADING_HEIGHT, STYLES } from './styles';
import { identity, summary } from './summary';
import { textBlock } from './textBlock';

const HEAD = `<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<style>${STYLES}</style>`;

const sinceOutcome = (view) => {
  const { job, outcome } = view;
  const photos = withoutExtras(view.photos);
  const isAfterOutcome = (moment) =>
    Boolean(outcome) && Date.parse(moment) > Date.parse(outcome.recordedAt);
  // With no snapshot, only the clock can tell that a photo came later.
  const changes = outcome?.snapshot
    ? changesSince(outcome.snapshot, job, photos)
    : photos
        .filter((photo) => isAfterOutcome(photo.takenAt))
        .map((photo) => ({ kind: 'photoAdded', photo }));
  return { isAfterOutcome, changes, event: outcome && t(`pdf.signOff.event.${outcome.type}`) };
};

/**
 * The report's one template, a pure function of the job. It gives `blocks`, each with the
 * `pictures` that it shows, and `toHtml(blocks, srcOf)`, the document for any run of them.
 */
export const composeReport = ({ view, report, paper, artwork }) => {
  const clock = createClock(
    view.photos[0]?.takenAt ?? view.outcome?.recordedAt ?? report.generatedAt,
  );
  const context = { view, report, paper, artwork, clock, ...sinceOutcome(view) };
  const opening = stack([summary(context), signOff(context)]);
  const closing = appendix(context);

  // The first photos go on page one if they fit. If they are all, so does the rest of the report.
  const room = paper.textHeight - SPARE_HEIGHT - SLACK * (opening.height + HEADING_HEIGHT);
  const roomsFor = (rowCount) => (rowCount === 1 ? [room - SLACK * closing.height, room] : [room]);

  return {
    // A sheet of its own, which finishing lifts off and repeats at the foot of every page.
    footer: { toHtml: () => html`<div class="footer">${identity(context)}</div>`.text },
    blocks: [
      textBlock(opening, paper),
      ...photoBlocks(context, roomsFor),
      textBlock(closing, paper),
    ],
    toHtml: (blocks, srcOf) => {
      const body = blocks.map((block) => block.toHtml(srcOf)).join('');
      return `<!DOCTYPE html><html lang="en"><head>${HEAD}</head><body>${body}</body></html>`;
    },
  };
};
