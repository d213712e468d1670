// What must be true, from what users did and what the server was seen to hold. It imports nothing
// of the app, so a wrong rule there cannot excuse itself here.
import assert from 'node:assert/strict';

const roundOf = ({ notes }) => Math.max(0, ...notes.map((note) => note.reopenCount ?? 0));

const outcomesOf = (view) =>
  [view.outcome, view.acknowledgement, ...view.otherOutcomes].filter(Boolean);

/** The photos and signatures that a job's screen shows. */
export const evidenceIn = (view) => [
  ...view.photos,
  ...outcomesOf(view).filter(({ type }) => type === 'signed'),
];

const sealedPart = ({ job, photos, outcome, acknowledgement }) =>
  JSON.stringify([
    job.ackText,
    outcome?.id,
    acknowledgement?.id,
    photos
      .filter((photo) => !photo.isExtra)
      .map(({ id, phase, caption, partnerId, sha256 }) => [id, phase, caption, partnerId, sha256]),
  ]);

/** 1. Every counted shot and accepted signature can be reached, unless a user who saw it deleted it. */
export const createEvidenceLedger = () => {
  const owed = new Map();
  const deleted = new Set();
  const onceStored = new Set();
  const excuse = (isExcused) => {
    for (const [id, jobId] of owed) if (isExcused(id, jobId)) owed.delete(id);
  };
  return {
    count: (id, jobId) => owed.set(id, jobId),
    deleteSeen: (records) => records.forEach(({ id }) => deleted.add(id)),
    wasDeleted: (id) => deleted.has(id),
    /** The owner deleted a company, and with it the files of its jobs that had reached the server. */
    deleteCompany: (stored, jobIds) =>
      excuse((id, jobId) => jobIds.has(jobId) && (stored.has(id) || onceStored.has(id))),
    /** The one loss that nothing can prevent: the server had the bytes, no phone has, and it drops them. */
    restore: ({ before, after, onPhones }) => {
      before.forEach((id) => onceStored.add(id));
      excuse((id) => before.has(id) && !after.has(id) && !onPhones.has(id));
    },
    /** Gives how many files it has checked. */
    check: (reachable) => {
      excuse((id) => deleted.has(id));
      const lost = [...owed].filter(([id]) => !reachable.has(id));
      assert.deepEqual(lost, [], `Invariant 1: evidence is lost: ${lost.join(' ')}`);
      return owed.size;
    },
  };
};

/** 2. A sealed job's photos and sign-off never change without a logged reopening. */
export const createSealLedger = () => {
  const completions = new Set();
  const contents = new Map();
  const lastShown = new Map();
  const purged = new Set();
  let arrivals = [];
  const turnOf = (id) => arrivals.findIndex((seal) => seal.id === id);
  const must = (holds, job, what) => assert.ok(holds, `Invariant 2: ${job.id} ${what}`);

  const checkShown = (view, was) => {
    const { job, seal } = view;
    if (job.status === 'completed') {
      const content = sealedPart(view);
      must(completions.has(content), job, `is not as any worker completed it: ${content}`);
      must((contents.get(seal.id) ?? content) === content, job, 'has changed under its seal');
      contents.set(seal.id, content);
    }
    if (was?.job.status !== 'completed' || roundOf(view) > roundOf(was)) return;
    // A purge deletes the job, and another phone may bring back what it knew.
    if (purged.has(job.id)) return;
    must(job.status === 'completed', job, 'is open again with no reopening');
    const wasConfirmed = was.seal.receivedAt && turnOf(was.seal.id) >= 0;
    must(!wasConfirmed || turnOf(seal.id) <= turnOf(was.seal.id), job, 'gave way to a later seal');
  };

  return {
    complete: (view) => completions.add(sealedPart(view)),
    arrive: (seal) => turnOf(seal.id) < 0 && arrivals.push(seal),
    purge: (jobIds) => jobIds.forEach((id) => purged.add(id)),
    /** An arrival that neither the backup nor any phone remembers can only happen anew. */
    restore: (remembered) => (arrivals = arrivals.filter(({ id }) => remembered.has(id))),
    show: (phone, views) => {
      for (const view of views) checkShown(view, lastShown.get(phone)?.get(view.job.id));
      lastShown.set(phone, new Map(views.map((view) => [view.job.id, view])));
    },
    checkAtRest: (views) => {
      for (const view of views.filter(({ job }) => !purged.has(job.id))) {
        const first = arrivals.find(
          ({ jobId, reopenCount }) => jobId === view.job.id && reopenCount === roundOf(view),
        );
        must(first?.id === view.seal?.id, view.job, 'lacks the first seal that arrived');
      }
    },
  };
};

const rowsIn = (view) => [
  ...[view.job, ...view.photos, ...view.notes, ...outcomesOf(view), ...view.reports],
  ...(view.seal ? [view.seal] : []),
];

/** 3. "Synced" is true: the server has the job as it is shown, and the bytes of its files. */
export const checkSynced = (views, server, evidence) => {
  for (const view of views.filter(({ job }) => job.syncState === 'synced')) {
    const files = [...evidenceIn(view), ...view.reports];
    const lacking = [
      ...rowsIn(view).filter(({ id }) => !server.rows.has(id)),
      // A photo that one phone deleted unsent, and another sealed, has no bytes to wait for.
      ...files.filter(({ id }) => !server.files.has(id) && !evidence.wasDeleted(id)),
    ].map(({ id }) => id);
    assert.deepEqual(lacking, [], `Invariant 3: ${view.job.id} says Synced, without ${lacking}`);
    const { customerName, siteAddress, status } = view.job;
    const stored = server.rows.get(view.job.id);
    assert.deepEqual({ ...stored, customerName, siteAddress, status }, stored, 'Invariant 3');
  }
};

const OF_ONE_PHONE = /^(uris|\w+Uri|fileState|hasThumbnail|areFilesErased|letterhead)$/;

const shared = (views) =>
  JSON.parse(JSON.stringify(views, (key, value) => (OF_ONE_PHONE.test(key) ? undefined : value)));

const inOrder = (view) => ({
  ...view,
  ...Object.fromEntries(
    ['notes', 'deletedNotes', 'reopenings', 'reports'].map((list) => [
      list,
      view[list].toSorted((a, b) => (a.id < b.id ? -1 : 1)),
    ]),
  ),
});

/** 3. At rest a phone shows what a new phone gets from the server, and only a lost file is awaited. */
export const checkAgreement = (views, newPhonesViews, server) => {
  assert.deepEqual(shared(views.map(inOrder)), shared(newPhonesViews.map(inOrder)));
  for (const view of views.filter(({ job }) => job.syncState !== 'synced')) {
    const absent = [...evidenceIn(view), ...view.reports].filter(({ id }) => !server.files.has(id));
    const isBeyondHelp = absent.length > 0 && absent.every((file) => file.fileState === 'remote');
    assert.ok(isBeyondHelp, `Invariant 3: ${view.job.id} never becomes Synced`);
  }
};
