import { useState } from 'react';
import { damageForm, keepRingValid } from '../rules/damage';
import { Problem } from '../rules/problems';
import { setMarks } from './photos';

// Shares of the ring's own size, so that a small ring is placed more finely.
const STEP = 0.5;
const GROWTH = 1.25;

/** A photo's rings while the worker marks it. Each change shows at once, and is saved at once. */
export const useRingEditor = (photo) => {
  const stored = { marks: photo.marks, index: photo.marks.length - 1, error: null };
  const [edit, setEdit] = useState(null);
  const { marks, index, error } = edit?.photoId === photo.id ? edit : stored;
  const show = (changes) => setEdit({ photoId: photo.id, marks, index, error: null, ...changes });

  const save = (next, nextIndex) => {
    const refusal = damageForm.safeParse({ marks: next }).error?.issues[0].params;
    if (refusal) return show({ error: new Problem(refusal.problem, refusal.details) });
    show({ marks: next, index: nextIndex });
    return setMarks(photo.id, next).catch((thrown) => show({ ...stored, error: thrown }));
  };

  const change = (at, changes) =>
    save(
      marks.map((ring, each) => (each === at ? keepRingValid({ ...ring, ...changes }) : ring)),
      at,
    );

  return {
    marks,
    /** Which of them is selected; -1 if there is none. */
    index,
    error,
    select: (at) => show({ index: at }),
    add: (ring) => save([...marks, ring], marks.length),
    moveTo: change,
    nudge: (across, down) => {
      const { x, y, radius } = marks[index];
      change(index, { x: x + across * radius * STEP, y: y + down * radius * STEP });
    },
    resize: (direction) => change(index, { radius: marks[index].radius * GROWTH ** direction }),
    remove: () =>
      save(
        marks.filter((_, each) => each !== index),
        marks.length - 2,
      ),
    close: () => setEdit(null),
  };
};
