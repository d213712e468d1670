import { useRef, useState } from 'react';
import { inPhase, nextUnmatched } from '../rules/photoOrder';
import { photosNow } from './photos';

const OFF = { isOn: false, chosenId: null, previousId: null };
const ON = { ...OFF, isOn: true };

// A photo that is not on this phone cannot be shown, so it is not offered.
const atHand = (photos) => photos.filter((photo) => photo.fileState !== 'remote');

const targetIn = (photos, { isOn, chosenId, previousId }, isDamage) => {
  if (!isOn) return null;
  const chosen = inPhase(photos, 'before').find(({ id }) => id === chosenId);
  const next = nextUnmatched(atHand(photos), { previousId });
  // Damage that is found on the way is not in the next room, and must not take its caption.
  return chosen ?? (isDamage && !next?.isDamage ? null : next);
};

/**
 * Which before photo the next after shot pairs with: `target`, or null for none. The functions may
 * be called after a wait for the shutter, so they go by the photos and choices of that moment.
 */
export const useMatching = (job, photos, { phase, isDamage }) => {
  // A delivery's before and after photos seldom share a view.
  const [shown, setShown] = useState(job.serviceType === 'delivery' ? OFF : ON);
  const latest = useRef(shown);
  const set = (state) => {
    latest.current = state;
    setShown(state);
  };
  const befores = inPhase(photos, 'before');
  const isPossible = phase === 'after' && befores.length > 0;
  const targetNow = () => targetIn(photosNow(job.id), latest.current, isDamage);

  return {
    isPossible,
    target: isPossible ? targetIn(photos, shown, isDamage) : null,
    befores,
    choices: atHand(befores).sort((a, b) => Boolean(a.partnerId) - Boolean(b.partnerId)),
    matchedCount: befores.filter((photo) => photo.partnerId).length,

    /** The pair and caption of an after shot that is taken now, or null. */
    claim: () => {
      const target = targetNow();
      if (!target) return null;
      // The search goes on from here, so a shot that fails or is deleted gets the same target.
      set({ ...ON, previousId: target.id });
      return { pairedWith: target.id, caption: target.caption };
    },
    /** The skipped photo comes round again. Skipping the only one left ends the matching. */
    skip: () => {
      const id = targetNow()?.id;
      const next = nextUnmatched(atHand(photosNow(job.id)), { previousId: id, skippedIds: [id] });
      set(next ? { ...ON, previousId: next.id } : OFF);
    },
    choose: (before) => set({ ...ON, chosenId: before.id }),
    turnOff: () => set(OFF),
    turnOn: () => set(ON),
  };
};
