import { DISPUTE_LIMITS } from '../../../rules/limits';
import { sum } from './measure';
import { arrangeSections, countSlots, packRows } from './photoRows';
import { TYPE } from './styles';

// Rows to a page are for portrait photos; landscape ones get one more.
const layout = (name, columns, rows, type, gap = 9) => ({ name, columns, rows, type, gap });
const ROOMY = layout('roomy', 2, 2, TYPE.caption);
const WIDE = layout('narrow', 3, 2, TYPE.small);
const DENSE = layout('narrow', 4, 3, TYPE.small);
const DENSER = layout('narrow', 4, 4, TYPE.small);
const TIGHT = layout('narrow tight', 6, 6, TYPE.tiny, 4.5);

// A row of three keeps a close-up beside its pair, or two beside their photo.
const large = (group) => (countSlots(group.cards) > ROOMY.columns ? WIDE : ROOMY);
const all = (each) => ({ damage: () => each, rest: () => each });

/** From the largest pictures to the smallest. The damage is the last to shrink. */
const PLANS = [
  { damage: large, rest: () => ROOMY },
  { damage: large, rest: () => DENSE },
  ...[DENSE, DENSER, TIGHT].map(all),
];

const MOST_PHOTOS_WITH_ROOM = 40;
// Past this much text, smaller photos would be harder to read and still not meet the limit.
const MOST_TEXT_PAGES = 6;

const rowsOf = (sections, plan) =>
  sections.flatMap(({ groups, isDamage, title, hint }) =>
    packRows(groups, isDamage ? plan.damage : plan.rest).map((row, index) =>
      index === 0 ? { ...row, title, hint } : row,
    ),
  );

/**
 * The report's rows of pictures. The first of each section has its `title` and `hint`. A compact
 * report takes the largest pictures that leave it within a dispute's pages, beside `textPages`.
 */
export const planRows = (photos, format, textPages) => {
  const sections = arrangeSections(photos);
  if (format === 'full') return rowsOf(sections, PLANS[0]);
  const pages = DISPUTE_LIMITS.pageCount - Math.min(MOST_TEXT_PAGES, Math.ceil(textPages)) - 1;
  const choices = PLANS.slice(photos.length > MOST_PHOTOS_WITH_ROOM ? 1 : 0).map((plan) =>
    rowsOf(sections, plan),
  );
  const fits = (rows) => sum(rows.map((row) => 1 / row.layout.rows)) <= pages;
  return choices.find(fits) ?? choices.at(-1);
};
