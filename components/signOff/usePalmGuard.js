import { useRef } from 'react';

/**
 * A phone takes a hand that rested on a button for a press when it lifts. So a press does not count
 * if a stroke began or ended during it. `onPressIn` would not do for its start: with two touches,
 * iOS can repeat that.
 */
export const usePalmGuard = () => {
  const press = useRef(null);
  return {
    noteStroke: () => {
      press.current &&= 'palm';
    },
    noteTouch: () => {
      press.current = 'finger';
    },
    unlessPalm: (action) => {
      if (press.current !== 'palm') action();
      press.current = null;
    },
  };
};
