// Three phones of one user, with the real sync code and the real server, on a bad network.
// SIMULATION_SEEDS=4,5,6 runs other seeds.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Problem } from '../../rules/problems.js';
import { RECORD_SCHEMAS, SERVER_FIELDS } from '../../rules/records.js';
import { deleteJob } from '../../services/jobs/deleteJob.js';
import { updateJob } from '../../services/jobs/editJob.js';
import { addNote } from '../../services/jobs/notes.js';
import { deletePhoto, setCaption } from '../../services/photos/editPhoto.js';
import { completeJob } from '../../services/signOff/completion.js';
import { downloadJobFiles, downloadReportFile } from '../../services/sync/downloads.js';
import { newWorker, secondPhone, serveHandsets } from '../support/handset.js';
import { loseAnswer, loseRequest, SERVER_FAULT } from '../support/network.js';
import { storeReport } from '../support/storedReport.js';
import { shoot, sign, startJob, startSignedJob } from '../support/worker.js';

const world = serveHandsets();

const SEEDS = (process.env.SIMULATION_SEEDS ?? '1,2').split(',').map(Number);
const STEPS = 250;
const HOUR_MS = 60 * 60 * 1000;

const createDice = (seed) => {
  let state = seed * 7919;
  const roll = (sides) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * sides);
  };
  return { roll, pick: (choices) => choices[roll(choices.length)] };
};

/** What a worker may do to a job. `ledger` keeps what the app said that it had done. */
const createMoves = ({ pick }, ledger) => {
  const word = () => `Sample ${(ledger.words += 1)}`;
  const onPhoto = (move) => async (workspace, job) => {
    const photo = pick(
      await workspace.db.read((sql) => sql.all('SELECT id FROM photos WHERE jobId = ?', job.id)),
    );
    if (photo) await move(workspace, photo.id);
  };
  const takePhoto = async (workspace, job) =>
    ledger.photos.add((await shoot(workspace, job, pick(['before', 'after']))).id);
  return [
    takePhoto,
    takePhoto,
    takePhoto,
    (workspace, job) => updateJob(workspace, job.id, { customerName: word() }),
    (workspace, job) => sign(workspace, job, { replace: true }),
    (workspace, job) => downloadJobFiles(workspace, job.id),
    async (workspace, job) => ledger.reports.push(await storeReport(workspace, job)),
    onPhoto((workspace, id) => setCaption(workspace, id, { caption: word() })),
    onPhoto((workspace, id) => {
      ledger.deleted.add(id);
      return deletePhoto(workspace, id);
    }),
    async (workspace, job) => {
      const text = word();
      await addNote(workspace, job.id, { text });
      ledger.notes.push(text);
    },
    async (workspace, job) => {
      if (pick([true, false, false])) {
        ledger.deleted.add(job.id);
        await deleteJob(workspace, job.id);
      } else {
        await completeJob(workspace, job.id);
        ledger.completed.add(job.id);
      }
    },
  ];
};

const misbehave = async (handsets, seed) => {
  const dice = createDice(seed);
  const { roll, pick } = dice;
  const ledger = { words: 0, kills: 0, jobs: [], notes: [], reports: [] };
  for (const name of ['photos', 'completed', 'deleted']) ledger[name] = new Set();
  const moves = createMoves(dice, ledger);

  const work = async (handset) => {
    const job = pick((await handset.jobs()).sort((a, b) => (a.reference < b.reference ? -1 : 1)));
    const reference = `JOB-${ledger.jobs.length}`;
    const move = async (workspace) => {
      if (job && roll(10) > 0) await pick(moves)(workspace, job);
      else ledger.jobs.push(await pick([startJob, startSignedJob])(workspace, { reference }));
      await workspace.photoQueue.idle();
    };
    await handset.act(move).catch((error) => {
      if (!(error instanceof Problem || handset.isDead)) throw error;
    });
  };

  let handset;
  world.network.rule = (request, pass) => {
    const faults = [loseRequest, loseAnswer, () => SERVER_FAULT];
    if (request.call.includes('/sync/')) faults.push(() => pass().finally(() => work(handset)));
    return roll(5) === 0 ? pick(faults)(request, pass) : pass();
  };

  for (let step = 0; step < STEPS; step += 1) {
    handset = pick(handsets);
    if (roll(15) === 0) handset.clockErrorMs = pick([0, -1, 1, -48, 48]) * HOUR_MS;
    if (roll(30) === 0) await world.server.expireTokens(handset.workspace.userId);
    if (roll(8) === 0) handset.killAfter(roll(12));
    await (roll(3) === 0 ? handset.sync() : work(handset));
    if (handset.isDead) {
      ledger.kills += 1;
      await handset.relaunch();
    }
  }
  world.network.mend();
  for (const each of handsets) await each.relaunch();
  return ledger;
};

const readRecords = async (handset) => {
  const records = {};
  for (const [table, schema] of Object.entries(RECORD_SCHEMAS)) {
    const columns = [...Object.keys(schema.shape), ...SERVER_FIELDS[table]];
    records[table] = await handset.rows(`SELECT ${columns} FROM ${table} ORDER BY id`);
  }
  return records;
};

for (const seed of SEEDS) {
  test(`phones converge, with nothing lost or doubled (seed ${seed})`, async () => {
    const first = await newWorker();
    const handsets = [first, await secondPhone(first), await secondPhone(first)];
    const ledger = await misbehave(handsets, seed);
    assert.ok(ledger.kills > 0 && ledger.photos.size > 0);

    for (const handset of [...handsets, ...handsets]) {
      await handset.workspace.photoQueue.idle();
      await handset.retry();
    }
    const witness = await secondPhone(first);
    const records = await readRecords(witness);
    for (const handset of handsets) {
      assert.deepEqual(await handset.rows('SELECT lastError FROM outbox'), []);
      assert.deepEqual(await handset.rows('SELECT lastError FROM uploads'), []);
      assert.deepEqual(await readRecords(handset), records);
      assert.deepEqual(await handset.jobs(), await witness.jobs());
    }

    const find = (table, id) => records[table].find((record) => record.id === id);
    const isKept = (table, id) => ledger.deleted.has(id) || find(table, id)?.deleted === false;
    const texts = records.notes.map((note) => note.text);
    assert.equal(new Set(texts).size, texts.length);
    for (const text of ledger.notes) assert.ok(texts.includes(text), text);
    for (const { id } of ledger.jobs) assert.ok(isKept('jobs', id));
    for (const id of ledger.photos) assert.ok(isKept('photos', id));
    for (const id of ledger.completed) assert.equal(find('jobs', id).status, 'completed');

    // A download is checked against its record's size and hash.
    const wasNeverDeleted = ({ id, jobId = id }) => !ledger.deleted.has(jobId);
    for (const job of records.jobs.filter(wasNeverDeleted)) {
      await witness.act(downloadJobFiles, job.id);
    }
    for (const report of ledger.reports.filter(wasNeverDeleted)) {
      assert.ok(find('reports', report.id));
      await witness.act(downloadReportFile, report);
    }
  });
}
