import { LIMITS } from './limits.js';
import { countCharacters } from './text.js';

// A longer number is a serial or a house number, not a count.
const COUNTED = /^(.+) ([1-9]\d?)$/;

const successorOf = (caption) => {
  const [, name = caption, number = 1] = COUNTED.exec(caption) ?? [];
  return `${name} ${Number(number) + 1}`;
};

/** Each of `captions` once. One that is `used` is followed by its successor: Bedroom, Bedroom 2. */
export const withSuccessors = (captions, used) => {
  const chain = (caption) =>
    used.includes(caption) ? [caption, ...chain(successorOf(caption))] : [caption];
  return [...new Set(captions.filter(Boolean).flatMap(chain))].filter(
    (caption) => countCharacters(caption) <= LIMITS.caption,
  );
};
