import assert from 'node:assert/strict';
import { createHash, randomBytes, randomUUID } from 'node:crypto';

const STARTS = { photo: 'ffd8ffe0', signature: '89504e470d0a1a0a', report: '255044462d312e37' };

/** Random bytes that begin as a file of that kind does, which is all that the server looks at. */
export const sampleFile = (kind, size = 200) =>
  Buffer.concat([Buffer.from(STARTS[kind] ?? STARTS.signature, 'hex'), randomBytes(size)], size);

export const measure = (bytes) => ({
  sha256: createHash('sha256').update(bytes).digest('hex'),
  byteSize: bytes.length,
});

/** A time in the past, `minute` minutes into a sample working day. */
export const at = (minute) => new Date(Date.UTC(2024, 4, 6, 9, minute)).toISOString();

export const aJob = (fields) => ({
  id: randomUUID(),
  reference: 'JOB-20240506-001',
  serviceType: 'cleaning',
  customerName: 'Sample Customer',
  ackText: 'The work is done.',
  updatedAt: at(0),
  ...fields,
});

/** The job as a phone deletes it, knowing these of its rows. */
export const deleted = (job, ...rows) => ({
  ...job,
  deleted: true,
  isDeleteRequested: true,
  deletionCovers: rows.map(({ id }) => id),
  updatedAt: at(45),
});

const childOf = (defaults) => (job, fields) => ({
  id: randomUUID(),
  jobId: job.id,
  ...defaults,
  ...fields,
});

export const aPhoto = childOf({
  phase: 'before',
  takenAt: at(1),
  updatedAt: at(1),
  width: 40,
  height: 30,
});
export const aNote = childOf({ text: 'Sample note', createdAt: at(2) });
export const anOutcome = childOf({
  type: 'signed',
  signerName: 'Sample Customer',
  recordedAt: at(3),
});
export const aReport = childOf({ version: 1, generatedAt: at(4), photoCount: 2 });

/** A completion of `job` with these photos and this outcome. */
export const aSeal = (job, photos, outcome, fields) => ({
  id: randomUUID(),
  jobId: job.id,
  completedAt: at(30),
  reopenCount: 0,
  outcomeId: outcome?.id,
  snapshot: { ackText: job.ackText, job, photos, outcomeIds: outcome ? [outcome.id] : [] },
  ...fields,
});

/** The pulled records of one table. */
export const recordsOf = ({ changes }, table) =>
  changes.filter((change) => change.table === table).map(({ record }) => record);

/** Syncs a completed job with one of everything, files included. */
export const syncWholeJob = async (worker, fields) => {
  const job = aJob(fields);
  const files = Object.fromEntries(Object.keys(STARTS).map((kind) => [kind, sampleFile(kind)]));
  const photo = aPhoto(job, measure(files.photo));
  const [note, outcome, report] = [aNote(job), anOutcome(job), aReport(job)];
  const after = aPhoto(job, { phase: 'after' });
  const seal = aSeal(job, [photo, after], outcome);
  const results = await worker.push(
    ['jobs', job],
    ['photos', photo],
    ['photos', after],
    ['notes', note],
    ['outcomes', outcome],
    ['reports', report],
    ['seals', seal],
  );
  assert.deepEqual(results, Array(7).fill('ok'));
  const keys = {};
  for (const [kind, { id }] of Object.entries({ photo, signature: outcome, report })) {
    keys[kind] = (await worker.upload(kind, id, files[kind])).body.remoteKey;
    assert.ok(keys[kind]);
  }
  const rows = [photo, after, note, outcome, report, seal];
  return { job, photo, after, note, outcome, report, seal, rows, files, keys };
};
