import { html } from './html';
import { sum, textHeight } from './measure';
import { HEADING_HEIGHT, NOTE_GAP, TYPE } from './styles';

// A part is `{markup, height}`: a piece of the report with an estimate of the room that it takes.

export const stack = (parts) => {
  const present = parts.filter(Boolean);
  return {
    markup: present.map((part) => part.markup),
    height: sum(present.map((part) => part.height)),
  };
};

export const heading = (title, hint) =>
  html`<h2><span>${title}</span>${hint && html`<span class="small">${hint}</span>`}</h2>`;

export const notice = (text, { paper }) => ({
  markup: html`<div class="notice note">${text}</div>`,
  height: NOTE_GAP + 7.5 + textHeight(text, TYPE.caption, paper.textWidth - 21),
});

const TALLEST_KEPT_WHOLE = 160;

/** Keeps a part on one page, unless that could leave much of a page empty. */
const keepIfShort = ({ markup, height }) => ({
  markup: height > TALLEST_KEPT_WHOLE ? markup : html`<div class="keep">${markup}</div>`,
  height,
});

/** A heading over its entries, or nothing if there are none. */
export const section = (title, hint, [first, ...rest]) =>
  first &&
  stack([
    // WebKit ignores `break-after: avoid`, so the heading is tied to the first entry.
    keepIfShort(stack([{ markup: heading(title, hint), height: HEADING_HEIGHT }, first])),
    ...rest.map(keepIfShort),
  ]);
