import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { PASSWORD, startTestServer } from '../support/server.js';
import { signedInClient } from '../support/serverClient.js';
import { aNote, recordsOf } from '../support/serverRecords.js';

const FIXTURES = fileURLToPath(new URL('../fixtures', import.meta.url));

for (const name of readdirSync(FIXTURES).filter((entry) => entry.startsWith('server-'))) {
  test(`the data of ${name} opens, and devices carry on from where they were`, async (t) => {
    const read = (...path) => readFileSync(join(FIXTURES, name, ...path));
    const expected = JSON.parse(read('expected.json'));
    const server = await startTestServer({ dump: String(read('database.sql')) });
    t.after(server.close);
    cpSync(join(FIXTURES, name, 'media'), join(server.dataDir, 'media'), { recursive: true });
    const signIn = async (email) =>
      signedInClient(
        server.url,
        await server.nobody.ok('POST', '/auth/signin', { email, password: PASSWORD }),
      );
    const [admin, crew] = [await signIn(expected.admin), await signIn(expected.crew)];

    // Later releases may add fields, but not lose or change any. Seals took the place of `late`.
    const { changes, membership } = await crew.pull();
    assert.equal(changes.length, expected.pulled.changes.length);
    for (const [index, { record }] of expected.pulled.changes.entries()) {
      const { late, ...kept } = record;
      assert.deepEqual({ ...changes[index].record, ...kept }, changes[index].record);
    }
    const keys = [
      membership.org.logoKey,
      ...changes.map(({ record }) => record.remoteKey ?? record.signatureKey).filter(Boolean),
    ];
    assert.equal(keys.length, 4);
    for (const key of keys) {
      assert.deepEqual(await admin.ok('GET', `/media/${key}`), read('media', key.slice(0, 2), key));
    }

    const { jobs } = await admin.ok('GET', '/org/jobs');
    assert.deepEqual(
      jobs.map((job) => job.customerName),
      ['Élodie Sample'],
    );
    assert.equal((await admin.ok('GET', '/org/jobs?q=elodie+reopened')).jobs.length, 1);
    const note = aNote(jobs[0]);
    await crew.push(['notes', note]);
    assert.deepEqual(
      recordsOf(await crew.pull(expected.pulled.since), 'notes').map(({ id }) => id),
      [note.id],
    );
  });
}
