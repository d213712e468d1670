import { useRef } from 'react';

/**
 * A phone takes a hand that rested on a button for a press when it lifts. So a press does not count
 * if a stroke began during it. `pressing(action)` gives a button's props.
 */
export const usePalmGuard = () => {
  const press = useRef(null);
  return {
    noteStroke: () => {
      press.current &&= 'palm';
    },
    pressing: (action) => ({
      onPressIn: () => {
        press.current = 'finger';
      },
      onPress: () => {
        if (press.current !== 'palm') action();
        press.current = null;
      },
    }),
  };
};
