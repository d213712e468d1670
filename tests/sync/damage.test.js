import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setCaption, setMarks } from '../../services/photos/editPhoto.js';
import { newWorker, secondPhone, serveHandsets } from '../support/handset.js';
import { startCompany } from '../support/serverChecks.js';
import { aJob, aPhoto } from '../support/serverRecords.js';
import { shoot, startJob } from '../support/worker.js';

const world = serveHandsets();

const RING = { x: 1 / 3, y: 0, radius: 0.1 };

test('flags and rings reach the other phone, and stand beside its edit of the caption', async () => {
  const worker = await newWorker();
  const job = await worker.act(startJob);
  await worker.act(shoot, job, 'before', { isDamage: true });
  const { id } = await worker.act(shoot, job, 'before');
  await worker.sync();
  const other = await secondPhone(worker);

  await worker.act(setMarks, id, [RING]);
  await other.act(setCaption, id, { caption: 'Door' });
  for (const handset of [worker, other, worker]) await handset.sync();

  for (const handset of [worker, other]) {
    const view = await handset.job(job);
    assert.equal(view.job.syncState, 'synced');
    assert.deepEqual(
      view.photos.map(({ caption, isDamage, marks }) => [caption, isDamage, marks]),
      [
        [null, true, []],
        ['Door', true, [RING]],
      ],
    );
  }
});

test('the server refuses a ring off the picture, or a sixth, and counts damage for the admin', async () => {
  const { admin, crew, orgId } = await startCompany(world.server);
  const job = aJob({ orgId });
  await crew.push(['jobs', job], ['photos', aPhoto(job, { isDamage: true })]);
  const items = [[{ ...RING, y: -0.01 }], Array(6).fill(RING), Array(5).fill(RING), []]
    .map((marks) => aPhoto(job, { marks }))
    .map((record) => ({ table: 'photos', recordId: record.id, op: 'upsert', record }));
  const { results } = await crew.ok('POST', '/sync/push', { items });
  assert.deepEqual(
    results.map(({ status, error }) => error?.message ?? status),
    [
      'marks.0.y: A ring must be on the picture.',
      'marks: A photo holds at most 5 rings. Move or remove one.',
      'ok',
      'ok',
    ],
  );
  assert.equal((await admin.ok('GET', '/org/jobs')).jobs[0].damageCount, 2);
});
