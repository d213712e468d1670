import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { withSuccessors } from '../../rules/captions.js';
import { placePicture, ringAt, ringOn } from '../../rules/damage.js';

const SEEDED = { seed: 2027, numRuns: 300 };
const ROUNDING = 1e-6;

const side = fc.integer({ min: 40, max: 2560 });
const size = fc.record({ width: side, height: side });
const share = (min, max) => fc.double({ min, max, noNaN: true });
const ring = fc.record({ x: share(0, 1), y: share(0, 1), radius: share(0.02, 0.5) });

test('fitted or cropped, every ring stays in sight, and a touch on one gives it back', () => {
  fc.assert(
    fc.property(
      size,
      size,
      fc.constantFrom('cover', 'contain'),
      fc.array(ring, { minLength: 1, maxLength: 5 }),
      (picture, box, fit, marks) => {
        const place = placePicture(picture, box, fit, marks);
        for (const mark of marks) {
          const { x, y, radius } = ringOn(mark, place);
          assert.ok(Math.min(x, y, box.width - x, box.height - y) > -ROUNDING);
          const touched = ringAt({ x, y }, radius, place);
          for (const key of Object.keys(mark))
            assert.ok(Math.abs(touched[key] - mark[key]) < ROUNDING);
        }
      },
    ),
    SEEDED,
  );
});

test('a ring’s radius is a share of the shorter side, whichever that is', () => {
  const mark = { x: 0.25, y: 0.5, radius: 0.1 };
  assert.deepEqual(ringOn(mark, { width: 400, height: 300 }), { x: 100, y: 150, radius: 30 });
  assert.deepEqual(ringOn(mark, { width: 300, height: 400 }), { x: 75, y: 200, radius: 30 });
});

test('a used caption is followed by its first unused successor, within the limit', () => {
  const longest = 'x'.repeat(200);
  const used = ['Bedroom', 'Unit 4711', 'Bedroom 2', longest, null];
  assert.deepEqual(withSuccessors([...used, 'Kitchen', 'Bedroom'], used), [
    ...['Bedroom', 'Bedroom 2', 'Bedroom 3', 'Unit 4711', 'Unit 4711 2', longest, 'Kitchen'],
  ]);
});
