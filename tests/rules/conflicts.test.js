import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { clampToNow, mergeJob, mergePhoto } from '../../rules/conflicts.js';
import { RECORD_SCHEMAS } from '../../rules/records.js';
import { aJob, aPhoto, at, completed } from '../support/serverRecords.js';

const job = RECORD_SCHEMAS.jobs.parse(aJob());
const photo = RECORD_SCHEMAS.photos.parse(aPhoto(job));

// Few values, so that ties are common. The last time is the first, written with another offset.
const time = fc.constantFrom(at(0), at(1), '2024-05-06T10:00:00.000+01:00');
const text = fc.constantFrom('a', 'b', null);
const versionsOf = (record, fields) =>
  fc
    .record({ updatedAt: time, deleted: fc.boolean(), ...fields })
    .map((changes) => ({ ...record, ...changes }));

const VERSIONS = [
  [
    'job',
    mergeJob,
    versionsOf(job, {
      siteAddress: text,
      status: fc.constantFrom('open', 'completed'),
      completedAt: fc.option(time),
      reopenCount: fc.nat(2),
    }),
  ],
  [
    'photo',
    mergePhoto,
    versionsOf(photo, { caption: text, phase: fc.constantFrom('before', 'after') }),
  ],
];

for (const [name, merge, version] of VERSIONS) {
  test(`versions of a ${name} give one result in any order, however often they are merged`, () => {
    const converges = fc.property(version, version, version, (a, b, c) => {
      assert.deepEqual(merge(a, b), merge(b, a));
      assert.deepEqual(merge(merge(a, b), c), merge(a, merge(b, c)));
      assert.deepEqual(merge(merge(a, b), b), merge(a, b));
    });
    fc.assert(converges, { seed: 1, numRuns: 2000 });
  });
}

test('a later edit wins the fields but does not undo a completion', () => {
  const merged = mergeJob(completed(job), { ...job, customerName: 'Later', updatedAt: at(50) });
  assert.deepEqual([merged.customerName, merged.status], ['Later', 'completed']);
});

test('a completion from before a reopening does not close the job again', () => {
  const reopened = { ...job, reopenCount: 1 };
  assert.equal(mergeJob(reopened, { ...completed(job), updatedAt: at(50) }).status, 'open');
  assert.equal(mergeJob(reopened, completed(reopened)).status, 'completed');
});

test('a photo keeps its time and hash, and stays deleted', () => {
  const edit = { ...photo, caption: 'New', takenAt: at(9), sha256: 'other', updatedAt: at(9) };
  assert.deepEqual(mergePhoto({ ...photo, deleted: true }, edit), {
    ...photo,
    caption: 'New',
    updatedAt: at(9),
    deleted: true,
  });
});

test('a future edit counts as made now, and still as later than the stored one', () => {
  const clamp = (updatedAt, kept) => clampToNow({ updatedAt }, kept, Date.parse(at(5))).updatedAt;
  assert.equal(clamp(at(4)), at(4));
  assert.equal(clamp(at(59)), at(5));
  assert.equal(clamp(at(59), { updatedAt: at(5) }), at(5).replace('.000', '.001'));
});
