// Only PostgreSQL has a pool of connections for one account to use up.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForFile } from '../support/serverChecks.js';
import { aJob } from '../support/serverRecords.js';

const server = serverForFile();

test('one account’s thirty full pushes at once fail nobody else’s requests', async () => {
  const [busy, other] = [await server.signUp(), await server.signUp()];
  const items = Array.from({ length: 500 }, () => aJob()).map((record) => ({
    table: 'jobs',
    recordId: record.id,
    op: 'upsert',
    record,
  }));
  let answered = 0;
  const flood = Array.from({ length: 30 }, async () => {
    const { status } = await busy.call('POST', '/sync/push', { items });
    answered += 1;
    return status;
  });
  await Promise.race(flood);
  assert.deepEqual(await other.push(['jobs', aJob()]), ['ok']);
  assert.ok(answered < 30, 'the other account did not wait for all of them');
  assert.deepEqual(new Set(await Promise.all(flood)), new Set([200, 429]));
  assert.deepEqual(await busy.push(['jobs', aJob()]), ['ok']);
});
