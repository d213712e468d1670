import { useRef } from 'react';

/**
 * A phone takes a hand that rested on a button for a press when it lifts. So a press does not count
 * if a stroke began during it.
 */
export const usePalmGuard = () => {
  const press = useRef(null);
  return {
    noteStroke: () => {
      press.current &&= 'palm';
    },
    notePressIn: () => {
      press.current = 'finger';
    },
    unlessPalm: (action) => {
      if (press.current !== 'palm') action();
      press.current = null;
    },
  };
};
