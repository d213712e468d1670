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
      runs.push(piece);
    }
  }
  return runs;
};

/**
 * A text node as `{text, rect}` runs that each lie on one line. Neighbouring words that pass
 * `isPlain` share a run. Any other word has its own, so right-to-left text keeps its order.
 */
export const measureRuns = (node, isPlain) => {
  const range = node.ownerDocument.createRange();
  const textOf = ({ start, end }) => node.data.slice(start, end);
  const measure = (start, { length }) => {
    range.setStart(node, start);
    range.setEnd(node, start + length);
    const rects = [...range.getClientRects()].filter((rect) => rect.width > 0);
    return rects.map((rect) => ({ start, end: start + length, rect }));
  };

  const words = [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index: start }) => {
    const pieces = measure(start, word);
    if (pieces.length <= 1) return pieces;
    // The word wraps or changes direction, so it is put together from its characters.
    const characters = [...new Intl.Segmenter().segment(word)].flatMap(({ segment, index }) =>
      measure(start + index, segment).slice(0, 1),
    );
    return joinWhere(
      characters,
      ({ rect: a }, { rect: b }) =>
        Math.abs(b.left - a.right) < 1 || Math.abs(a.left - b.right) < 1,
    );
  });

  const followsOn = (run, word) =>
    node.data.slice(run.end, word.start) === ' ' &&
    Math.abs(word.rect.left - run.rect.right) < word.rect.height &&
    isPlain(textOf(run) + textOf(word));
  return joinWhere(words, followsOn).map((run) => ({ text: textOf(run), rect: run.rect }));
};
