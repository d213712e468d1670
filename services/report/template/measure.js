// The template cannot measure text, so these are estimates, in points. They only choose how large
// photos are; the printer decides where pages break, so a poor estimate never cuts anything.

/** WebKit prints a CSS length about 7% larger than Chromium does. */
export const SLACK = 1.07;

/** Left free on a page for what the estimates miss. */
export const SPARE_HEIGHT = 14;

const LETTER_WIDTH = 0.5;
const WIDE_LETTERS = /[\u2e80-\ud7ff]/g;

const countLines = (text, fontSize, width) =>
  text.split('\n').reduce((lines, paragraph) => {
    const letters = paragraph.length + (paragraph.match(WIDE_LETTERS)?.length ?? 0);
    return lines + Math.max(1, Math.ceil((letters * LETTER_WIDTH * fontSize * SLACK) / width));
  }, 0);

/** `type` is one of the styles' `TYPE`. */
export const textHeight = (text, type, width) =>
  text ? countLines(text, type.size, width) * type.line : 0;

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const percent = (share) => `${(100 * share).toFixed(3)}%`;
