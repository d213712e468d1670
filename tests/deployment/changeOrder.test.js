// PGlite runs one transaction at a time, so only PostgreSQL can show changes out of order.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/server.js';
import { aJob, aNote, recordsOf } from '../support/serverRecords.js';

const skip = !process.env.TEST_DATABASE_URL && 'run through scripts/ci/with-services.sh';

test('a device that pulls while four others push misses nothing', { skip }, async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const worker = await server.signUp();
  const pushed = [];
  const pushMany = async () => {
    for (let count = 0; count < 20; count += 1) {
      const job = aJob();
      const note = aNote(job);
      await worker.push(['jobs', job], ['notes', note]);
      pushed.push(job.id, note.id);
    }
  };
  let finished = false;
  const writers = Promise.all(Array.from({ length: 4 }, pushMany)).finally(() => (finished = true));
  const pulled = new Set();
  for (let since, wasFinished = false; !wasFinished;) {
    wasFinished = finished;
    const page = await worker.pull(since);
    for (const { record } of page.changes) pulled.add(record.id);
    since = page.since;
  }
  await writers;
  assert.deepEqual(pulled, new Set(pushed));
});

test('a change whose transaction began before the last pull still arrives', { skip }, async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const worker = await server.signUp();
  const slow = aJob();
  await worker.push(['jobs', slow]);
  const { since } = await server.db.system.transaction(async (sql) => {
    await worker.push(['jobs', aJob()]);
    const page = await worker.pull();
    await sql.run('UPDATE jobs SET changed_at = now() WHERE id = $1', slow.id);
    return page;
  });
  assert.deepEqual(
    recordsOf(await worker.pull(since), 'jobs').map(({ id }) => id),
    [slow.id],
  );
});
