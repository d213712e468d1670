import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { arrangePhotos, inPhase, nextUnmatched } from '../../rules/photoOrder.js';

const SEEDED = { seed: 2027, numRuns: 300 };

// Rows as two phones might leave them: pairs may clash, or name a photo that is gone or an after.
const storedPhotos = fc
  .array(
    fc.record({
      phase: fc.constantFrom('before', 'after'),
      position: fc.nat(6),
      pairedWith: fc.option(fc.nat(12).map(String)),
      deleted: fc.nat(4).map((number) => number === 0),
    }),
    { maxLength: 12 },
  )
  .map((rows) => rows.map((row, id) => ({ ...row, id: `${id}`, takenAt: '2027-01-06T09:00:00Z' })));

test('each live photo appears once, numbered from 1, whatever order the rows came in', () => {
  fc.assert(
    fc.property(storedPhotos, (rows) => {
      const photos = arrangePhotos(rows);
      const idsOf = (list) => list.map(({ id }) => id).sort();
      assert.deepEqual(idsOf(photos), idsOf(rows.filter((row) => !row.deleted)));
      inPhase(photos, 'after').forEach(({ number }, index) =>
        assert.equal(number, `A${index + 1}`),
      );
      assert.deepEqual(arrangePhotos([...rows].reverse()), photos);
    }),
    SEEDED,
  );
});

test('a pair is mutual, joins a before to an after, and was made by the worker', () => {
  fc.assert(
    fc.property(storedPhotos, (rows) => {
      const photos = arrangePhotos(rows);
      for (const photo of photos.filter(({ partnerId }) => partnerId)) {
        const partner = photos.find(({ id }) => id === photo.partnerId);
        assert.equal(partner.partnerId, photo.id);
        assert.notEqual(partner.phase, photo.phase);
        if (photo.phase === 'after') assert.equal(photo.pairedWith, partner.id);
      }
    }),
    SEEDED,
  );
});

test('skipping offers each unmatched before photo once, from wherever it starts', () => {
  fc.assert(
    fc.property(storedPhotos, fc.nat(12).map(String), (rows, startId) => {
      const photos = arrangePhotos(rows);
      const skippedIds = [];
      let offered = { id: startId };
      while ((offered = nextUnmatched(photos, { previousId: offered.id, skippedIds }))) {
        skippedIds.push(offered.id);
      }
      const unmatched = inPhase(photos, 'before').filter(({ partnerId }) => !partnerId);
      assert.deepEqual(skippedIds.sort(), unmatched.map(({ id }) => id).sort());
    }),
    SEEDED,
  );
});
