import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addsTo, clampToNow, mergeRecord, stampEdit } from '../../rules/conflicts.js';
import { RECORD_SCHEMAS } from '../../rules/records.js';
import { aJob, aPhoto, at } from '../support/serverRecords.js';

const job = RECORD_SCHEMAS.jobs.parse(aJob());
const photo = RECORD_SCHEMAS.photos.parse(aPhoto(job));

const edit = (table, record, changes, time) => ({
  ...record,
  ...changes,
  ...stampEdit(table, record, Object.keys(changes), time),
});

// Few values, so that ties are common. The last time is the first, written with another offset.
const time = fc.constantFrom(at(1), at(2), '2024-05-06T10:01:00.000+01:00');
const text = fc.constantFrom('a', 'b', null);
const versionsOf = (table, record, fields) =>
  fc
    .array(fc.tuple(fc.record(fields, { requiredKeys: [] }), time), { maxLength: 2 })
    .map((edits) => edits.reduce((version, each) => edit(table, version, ...each), record));

const VERSIONS = {
  jobs: versionsOf('jobs', job, {
    siteAddress: text,
    customerPhone: text,
    isDeleteRequested: fc.boolean(),
    deletionCovers: fc.subarray(['a', 'b', 'c']),
  }),
  photos: versionsOf('photos', photo, {
    caption: text,
    phase: fc.constantFrom('before', 'after'),
    reopenCountAtDeletion: fc.nat(2),
  }),
};

for (const [table, version] of Object.entries(VERSIONS)) {
  test(`versions of ${table} give one result in any order, however often they are merged`, () => {
    const merge = (a, b) => mergeRecord(table, a, b);
    const converges = fc.property(version, version, version, (a, b, c) => {
      assert.deepEqual(merge(a, b), merge(b, a));
      assert.deepEqual(merge(merge(a, b), c), merge(a, merge(b, c)));
      assert.deepEqual(merge(merge(a, b), b), merge(a, b));
      assert.equal(addsTo(table, merge(a, b), b), false);
    });
    fc.assert(converges, { seed: 1, numRuns: 2000 });
  });
}

test('each field keeps its own later edit, and a field never edited outranks none', () => {
  const one = edit('jobs', job, { customerPhone: '555 0100', siteAddress: 'Old' }, at(5));
  const other = edit('jobs', { ...job, updatedAt: at(59) }, { siteAddress: 'New' }, at(6));
  const { customerPhone, siteAddress } = mergeRecord('jobs', one, other);
  assert.deepEqual([customerPhone, siteAddress], ['555 0100', 'New']);
});

test('a photo keeps its time and hash, and stays deleted', () => {
  const later = edit('photos', photo, { caption: 'New', takenAt: at(9), sha256: 'other' }, at(9));
  const merged = mergeRecord('photos', { ...photo, reopenCountAtDeletion: 0 }, later);
  assert.deepEqual(
    [merged.caption, merged.takenAt, merged.sha256, merged.reopenCountAtDeletion],
    ['New', photo.takenAt, photo.sha256, 0],
  );
});

test('a future edit counts as made now, and still as later than the stored one', () => {
  const clamp = (editTime, kept) => {
    const edited = edit('photos', photo, { caption: 'New' }, editTime);
    const { updatedAt, editedAt } = clampToNow(edited, kept, Date.parse(at(5)));
    assert.equal(editedAt.caption, Date.parse(updatedAt));
    return updatedAt;
  };
  assert.equal(clamp(at(4)), at(4));
  assert.equal(clamp(at(59)), at(5));
  assert.equal(clamp(at(59), { updatedAt: at(5) }), at(5).replace('.000', '.001'));
});
