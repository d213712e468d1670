import { t } from '../../../data/i18n';
import { isNotUploaded } from '../../../rules/reportContent';
import { createFigure } from './figure';
import { html, typedInline } from './html';
import { percent, SLACK, SPARE_HEIGHT, textHeight } from './measure';
import { heading } from './parts';
import { countSlots } from './photoRows';
import { HEADING_HEIGHT, TYPE } from './styles';

const SHORTEST_FRAME_IN_WIDTHS = 0.5;

const widthOf = (slots, { columns, gap }, paper) =>
  (slots * (paper.textWidth + gap)) / columns - gap;

/** What stands under a picture: a caption that its heading does not give, and any later change. */
const linesUnder = (picture, run, { flagTextOf }) => ({
  caption: picture.caption !== run.caption && picture.caption,
  flag: flagTextOf(picture),
});

/** A row's photos by the half of the page that they stand in. A hash needs a half to itself. */
const inHalves = (pictures, { columns }) => {
  const middle = Math.floor(columns / 2);
  return [pictures.slice(0, middle), pictures.slice(middle)].map((half) =>
    half.filter((picture) => picture.sha256),
  );
};

/** The height of all in a row but its pictures. */
const trimOf = ({ layout, runs, title }, halves, context) => {
  const { type, gap, columns } = layout;
  const width = (slots) => widthOf(slots, layout, context.paper);
  const headings = runs.map(({ caption, isContinued, cards }) => {
    const text = caption && (isContinued ? `${caption} ${t('pdf.photos.continued')}` : caption);
    const space = width(runs.length === 1 ? columns : countSlots(cards));
    return text ? 2.25 + textHeight(text, columns > 3 ? type : TYPE.body, space) : 0;
  });
  const captions = runs.flatMap((run) =>
    run.cards.flat().map((picture) => {
      const text = Object.values(linesUnder(picture, run, context))
        .filter(Boolean)
        .join('\n');
      return text ? 7.5 + textHeight(text, type, width(1) - 12) : 0;
    }),
  );
  const label = (columns > 4 ? 3 : 6) + (columns > 2 ? 2 : 1) * type.line;
  const hashes = 1.5 + Math.max(...halves.map((half) => half.length)) * TYPE.tiny.line;
  const fixed = (title ? HEADING_HEIGHT : 0) + gap + 1.5 + label + hashes;
  return SLACK * (fixed + Math.max(...headings) + Math.max(...captions));
};

/** What the row's pictures can use, within its share of a page or else the first of `rooms` that will do. */
const frameHeightOf = ({ layout }, pictures, trim, rooms, paper) => {
  const width = widthOf(1, layout, paper);
  const natural = width * Math.max(...pictures.map((picture) => picture.height / picture.width));
  const rows = layout.rows + (natural < width && layout.columns <= 4 ? 1 : 0);
  const share = (paper.textHeight - SPARE_HEIGHT) / rows - trim;
  const usual = Math.min(natural, Math.max(SHORTEST_FRAME_IN_WIDTHS * width, share));
  const room = rooms.find(({ height, least }) => height - trim >= Math.min(usual, least));
  return room ? Math.min(natural, room.height - trim) : usual;
};

/**
 * Rows of pictures as blocks. The first row shrinks to fit one of `rooms`, each `{height, least}`,
 * if that leaves its pictures at least that tall.
 */
export const photoBlocks = (rows, rooms, context) => {
  const { paper } = context;
  const figure = createFigure(context);

  return rows.map((row, index) => {
    const { layout, runs } = row;
    const pictures = runs.flatMap((run) => run.cards.flat());
    const halves = inHalves(pictures, layout);
    const trim = trimOf(row, halves, context);
    const height = frameHeightOf(row, pictures, trim, index === 0 ? rooms : [], paper);
    const span = (slots, isFirst) => {
      const [width, gap] = [widthOf(slots, layout, paper), isFirst ? 0 : layout.gap];
      return `flex:none;width:${percent(width / paper.textWidth)};margin-left:${percent(gap / paper.textWidth)}`;
    };

    const headings = runs.map(({ caption, isContinued, cards }, at) => {
      const style = runs.length > 1 && span(countSlots(cards), at === 0);
      const continued =
        isContinued && html` <span class="small">${t('pdf.photos.continued')}</span>`;
      return html`<h3 style="${style}">${caption && [typedInline(caption), continued]}</h3>`;
    });
    const hashes = halves.map(
      (half) =>
        html`<div>
          ${half.map((photo) => html`<div><b>${photo.number}</b> ${photo.sha256}</div>`)}
        </div>`,
    );

    const toMarkup = (srcOf) => {
      const cards = runs.flatMap((run) =>
        run.cards.map((card) => {
          const frame = { width: widthOf(card.length, layout, paper) / card.length, height };
          const figures = card.map((picture) =>
            figure(picture, frame, linesUnder(picture, run, context), srcOf),
          );
          const style = span(card.length, card[0] === pictures[0]);
          return html`<div class="card row" style="${style}">${figures}</div>`;
        }),
      );
      return html`<div class="keep">
        ${row.title && heading(row.title, row.hint)}
        <div class="photos ${layout.name} of${layout.columns}">
          ${runs.some((run) => run.caption) && html`<div class="row headings">${headings}</div>`}
          <div class="row">${cards}</div>
          <div class="hashes tiny row">${hashes}</div>
        </div>
      </div>`;
    };
    return {
      pictures: pictures.filter((picture) => !isNotUploaded(picture)),
      toHtml: (srcOf) => toMarkup(srcOf).text,
    };
  });
};
