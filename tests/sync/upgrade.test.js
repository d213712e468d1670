// A phone that release 1.0.0 left with unsent work is upgraded, and then syncs.
import assert from 'node:assert/strict';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { CHEAP_HASH } from '../support/cheapPasswords.js';
import { createHandset, secondPhone, serveHandsets, wholeJob } from '../support/handset.js';
import { signedInClient, PASSWORD } from '../support/serverClient.js';
import { aJob, aNote, at } from '../support/serverRecords.js';

const world = serveHandsets();

const USER_ID = '00000000-0000-4000-8000-000000000001';
const EMAIL = 'worker@example.com';

const signUpAsFixture = async ({ db, url, nobody }) => {
  await db.system.run(
    "INSERT INTO users (id, email, display_name, password_hash) VALUES ($1, $2, 'Sample Worker', $3)",
    ...[USER_ID, EMAIL, CHEAP_HASH],
  );
  const credentials = { email: EMAIL, password: PASSWORD };
  return signedInClient(url, await nobody.ok('POST', '/auth/signin', credentials));
};

/** The stored data of 1.0.0, which has an unsent completion, with an unsent deletion of each of `jobs`. */
const phoneOfRelease1 = (jobs, note) => {
  const handset = createHandset();
  const documents = join(handset.root, 'documents');
  cpSync(new URL('../fixtures/device-1.0.0', import.meta.url), documents, { recursive: true });
  const database = new Database(join(documents, 'SQLite', `${USER_ID}.db`));
  const insert = (table, row) => {
    const columns = Object.keys(row);
    const marks = columns.map((column) => `@${column}`);
    database.prepare(`INSERT INTO ${table} (${columns}) VALUES (${marks})`).run(row);
  };
  for (const job of jobs) {
    const deletion = { deleted: 1, isFreed: 1, updatedAt: at(45) };
    insert('jobs', { ...job, ...deletion, ownerId: USER_ID, status: 'open' });
    insert('outbox', { tableName: 'jobs', recordId: job.id, jobId: job.id, op: 'delete' });
  }
  insert('notes', note);
  database.close();
  return handset;
};

test('an upgraded phone sends its completion as a seal, and its deletions cover what it knew', async () => {
  const account = await signUpAsFixture(world.server);
  const [known, addedTo] = [aJob({ reference: 'KNOWN' }), aJob({ reference: 'ADDED-TO' })];
  const note = aNote(known);
  const unseen = aNote(addedTo);
  await account.push(['jobs', known], ['notes', note], ['jobs', addedTo], ['notes', unseen]);

  const upgraded = await phoneOfRelease1([known, addedTo], note).signIn(EMAIL);
  assert.equal((await upgraded.jobs()).length, 2);
  await upgraded.sync();

  for (const phone of [upgraded, await secondPhone(upgraded)]) {
    const jobs = await phone.jobs();
    assert.deepEqual(
      jobs.map(({ reference, status }) => [reference, status]),
      [
        ['SAMPLE-2', 'open'],
        ['SAMPLE-1', 'completed'],
        ['ADDED-TO', 'open'],
      ],
    );
    const { seal, photos, outcome, otherOutcomes } = await wholeJob(phone, jobs[1]);
    assert.ok(seal.receivedAt);
    assert.deepEqual(
      [...photos, outcome, ...otherOutcomes].map((row) => row.isExtra),
      Array(4).fill(false),
    );
    assert.equal((await wholeJob(phone, jobs[0])).photos.length, 1);
  }
  assert.deepEqual(await upgraded.rows('SELECT * FROM outbox'), []);
});
