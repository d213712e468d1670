import { t } from '../../../data/i18n';
import { html, raw, typed } from './html';
import { SLACK, SPARE_HEIGHT, textHeight } from './measure';
import { heading } from './parts';
import { arrangeRows } from './photoRows';
import { GAP, HEADING_HEIGHT, TYPE } from './styles';

/** Rows to a page are for portrait photos; landscape ones get one more. */
const LAYOUTS = {
  roomy: { name: 'roomy', columns: 2, rows: 2, type: TYPE.caption, labelLines: 1 },
  dense: { name: 'dense', columns: 4, rows: 3, type: TYPE.small, labelLines: 2 },
};
// Above this, a compact report needs the dense layout to stay within Mastercard's 19 pages.
const MOST_PHOTOS_WITH_ROOM = 40;
const SHORTEST_FRAME = 110;
const SHORTEST_FRAME_ON_PAGE_ONE = 190;

const percent = (share) => `${(100 * share).toFixed(2)}%`;

const createFlagger = ({ changes, event }) => {
  const flags = new Map();
  for (const { kind, photo } of changes.filter((change) => change.photo)) {
    const key = kind === 'photoAdded' ? 'pdf.signOff.addedAfter' : 'pdf.signOff.changedAfter';
    flags.set(photo.id, t(key, { event }));
  }
  return (photo) =>
    [flags.get(photo.id), photo.isExtra && t('pdf.photos.extra')].filter(Boolean).join('. ');
};

const createSizer = (layout, paper, flagOf) => {
  const width = (paper.textWidth - GAP * (layout.columns - 1)) / layout.columns;
  const captionHeight = (photo) => {
    const lines = [photo.caption, flagOf(photo)].filter(Boolean).join('\n');
    return lines ? 7.5 + textHeight(lines, layout.type, width - 12) : 0;
  };

  /** The row's frame height: what its photos can use, within its share of a page and `room`. */
  return (row, rooms) => {
    const photos = row.cards.flat();
    const label = 6 + layout.labelLines * layout.type.line;
    const trim = SLACK * (GAP + 1.5 + label + Math.max(...photos.map(captionHeight)));
    const natural = width * Math.max(...photos.map((photo) => photo.height / photo.width));
    const rows = layout.rows + (natural < width ? 1 : 0);
    const title = row.title ? SLACK * HEADING_HEIGHT : 0;
    const share = (paper.textHeight - SPARE_HEIGHT) / rows - title - trim;
    const usual = Math.min(natural, Math.max(SHORTEST_FRAME, share));
    const room = rooms.find((each) => each - trim >= Math.min(usual, SHORTEST_FRAME_ON_PAGE_ONE));
    return { width, height: room ? Math.min(natural, room - trim) : usual };
  };
};

/**
 * The report's rows of photos as blocks. `rooms` are heights that the first row should shrink to
 * fit, best first; it takes the first that leaves its photos a fair size.
 */
export const photoBlocks = (context, roomsFor) => {
  const { view, report, paper, clock } = context;
  const isDense = report.format === 'compact' && view.photos.length > MOST_PHOTOS_WITH_ROOM;
  const layout = isDense ? LAYOUTS.dense : LAYOUTS.roomy;
  const flagOf = createFlagger(context);
  const sizeFrame = createSizer(layout, paper, flagOf);
  const phaseNames = { before: t('common.phase.before'), after: t('common.phase.after') };

  // Sizes are shares of the page's width, which unlike lengths are the same in every engine.
  const figure = (photo, frame, src) => {
    const share = Math.min(1, (frame.height * photo.width) / photo.height / frame.width);
    const size = `width:${percent(share)};aspect-ratio:${photo.width}/${photo.height}`;
    const flag = flagOf(photo);
    const below = [typed(photo.caption), flag && html`<div class="flag">${flag}</div>`];
    return html`<div>
      <div class="label ${photo.phase}">
        <div class="strong">${phaseNames[photo.phase]} ${photo.number}</div>
        <div>${clock.exactTime(photo.takenAt)}</div>
      </div>
      <div class="frame" style="aspect-ratio:${(frame.width / frame.height).toFixed(4)}">
        <img alt="" style="${size}" src="${raw(src)}" />
      </div>
      ${below.some(Boolean) && html`<div class="caption">${below}</div>`}
    </div>`;
  };

  const rows = arrangeRows(view.photos, layout.columns);
  return rows.map((row, index) => {
    const frame = sizeFrame(row, index === 0 ? roomsFor(rows.length) : []);
    const toMarkup = (srcOf) => {
      const cards = Array.from({ length: row.cardsInRow }, (_, at) => {
        const figures = row.cards[at]?.map((photo) => figure(photo, frame, srcOf(photo)));
        return html`<div class="${figures && 'card row'}">${figures}</div>`;
      });
      return html`<div class="keep">
        ${row.title && heading(row.title, row.hint)}
        <div class="photos row spaced ${layout.name}">${cards}</div>
      </div>`;
    };
    return { pictures: row.cards.flat(), toHtml: (srcOf) => toMarkup(srcOf).text };
  });
};
