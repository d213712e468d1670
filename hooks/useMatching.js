import { useState } from 'react';
import { inPhase, nextUnmatched } from '../rules/photoOrder';

const START = { isOn: true, chosenId: null, previousId: null, skippedIds: [] };

/** Which before photo the next after shot pairs with: `target`, or null for none. */
export const useMatching = (photos, phase) => {
  const [state, setState] = useState(START);
  const befores = inPhase(photos, 'before');
  const isPossible = phase === 'after' && befores.length > 0;
  const chosen = befores.find((photo) => photo.id === state.chosenId);
  // A photo that is not on this phone cannot be shown, so it is not offered.
  const atHand = photos.filter((photo) => photo.fileState !== 'remote');
  const target = isPossible && state.isOn ? (chosen ?? nextUnmatched(atHand, state)) : null;

  const moveOn = (before, skippedIds = []) =>
    setState((earlier) => ({
      ...earlier,
      chosenId: earlier.chosenId === before.id ? null : earlier.chosenId,
      previousId: before.id,
      skippedIds: [...earlier.skippedIds, ...skippedIds],
    }));

  return {
    isPossible,
    target,
    befores,
    choices: inPhase(atHand, 'before').sort((a, b) => Boolean(a.partnerId) - Boolean(b.partnerId)),
    matchedCount: befores.filter((photo) => photo.partnerId).length,
    markMatched: (before) => moveOn(before),
    skip: () => moveOn(target, [target.id]),
    choose: (before) => setState({ ...state, isOn: true, chosenId: before.id }),
    turnOff: () => setState({ ...START, isOn: false }),
    turnOn: () => setState(START),
  };
};
