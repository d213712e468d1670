const IN_STANDARD_FONTS = /^[ -~¡-¬®-ÿ€‚„…‘’“”•–—™ŒœŠšŽžŸ]*$/;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
export const HAS_EMOJI = /\p{Emoji_Presentation}|\ufe0f/u;

const MARKS = { arabic: '\u061c', rightToLeft: '\u200f', leftToRight: '\u200e' };

const isSameLine = (a, b) => Math.abs(a.top - b.top) < 1;

const union = (a, b) => {
  const left = Math.min(a.left, b.left);
  return new DOMRect(left, a.top, Math.max(a.right, b.right) - left, a.height);
};

const joinWhere = (pieces, belongTogether) => {
  const runs = [];
  for (const piece of pieces) {
    const last = runs.at(-1);
    if (last && isSameLine(last.rect, piece.rect) && belongTogether(last, piece)) {
      Object.assign(last, { end: piece.end, rect: union(last.rect, piece.rect) });
    } else {
      runs.push({ ...piece });
    }
  }
  return runs;
};

/** The unseen mark that has the same effect as `letter` on the numbers and punctuation near it. */
const markLike = (letter) => {
  if (!letter) return '';
  if (/\p{Script=Arabic}/u.test(letter)) return MARKS.arabic;
  return RIGHT_TO_LEFT.test(letter) ? MARKS.rightToLeft : MARKS.leftToRight;
};

/** A line of `text`, between marks that stand for the rest of its paragraph. */
const inContext = (text, { start, end }) => {
  const before = text.slice(0, start).split('\n').at(-1).match(/\p{L}/gu)?.at(-1);
  const after = text.slice(end).split('\n')[0].match(/\p{L}/u)?.[0];
  return markLike(before) + text.slice(start, end) + markLike(after);
};

/** Each word as `{start, end, rect}`, or each letter of one that wraps or changes direction. */
const measureWords = (node) => {
  const range = node.ownerDocument.createRange();
  const measure = (start, { length }) => {
    range.setStart(node, start);
    range.setEnd(node, start + length);
    const rects = [...range.getClientRects()].filter((rect) => rect.width > 0);
    return rects.map((rect) => ({ start, end: start + length, rect }));
  };
  return [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index: start }) => {
    const pieces = measure(start, word);
    if (pieces.length <= 1) return pieces;
    return [...new Intl.Segmenter().segment(word)].flatMap(({ segment, index }) =>
      measure(start + index, segment).slice(0, 1),
    );
  });
};

/**
 * A text node as `{text, rect, isPlain}` runs that each lie on one line. The PDF's standard fonts
 * can set a plain one. A line with right-to-left text is one run, since the order of its numbers
 * and the way that its brackets face depend on the whole line.
 */
export const measureRuns = (node, direction) => {
  const textOf = ({ start, end }) => node.data.slice(start, end);
  const isPlain = (run) => IN_STANDARD_FONTS.test(textOf(run));
  const followsOn = (run, word) =>
    /^ ?$/.test(node.data.slice(run.end, word.start)) &&
    Math.abs(word.rect.left - run.rect.right) < word.rect.height &&
    isPlain(run) === isPlain(word) &&
    !HAS_EMOJI.test(textOf(run) + textOf(word));

  const words = measureWords(node);
  return joinWhere(words, () => true).flatMap((line) => {
    if (direction === 'rtl' || RIGHT_TO_LEFT.test(textOf(line))) {
      return { text: inContext(node.data, line), rect: line.rect, isPlain: false };
    }
    const inLine = words.filter(({ start }) => start >= line.start && start < line.end);
    return joinWhere(inLine, followsOn).map((run) => ({
      text: textOf(run),
      rect: run.rect,
      isPlain: isPlain(run),
    }));
  });
};
