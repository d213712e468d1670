// Three phones of one worker, with the real sync code and the real server, while the network, the
// clocks, an admin and an operator all get in the way. SIMULATION_SEEDS=4-50 runs other seeds.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { Problem } from '../../rules/problems.js';
import { downloadJobFiles } from '../../services/sync/downloads.js';
import { freeUpSpace } from '../../services/sync/freeSpace.js';
import { backUp, restore } from '../support/backup.js';
import { phonesOf } from '../support/crew.js';
import { serveHandsets } from '../support/handset.js';
import { GATEWAY_ANSWERS, loseAnswer, loseRequest, SERVER_FAULT } from '../support/network.js';
import {
  checkAgreement,
  checkSynced,
  createEvidenceLedger,
  createSealLedger,
  evidenceIn,
} from './simulation/model.js';
import { createServerMoves, readServer } from './simulation/serverMoves.js';
import { createWorkerMoves } from './simulation/workerMoves.js';

const world = serveHandsets();

const [FIRST_SEED, LAST_SEED = FIRST_SEED] = (process.env.SIMULATION_SEEDS ?? '1-2').split('-');
const STEPS = 90;
const HOUR_MS = 60 * 60 * 1000;

const createDice = (seed) => {
  let rolls = 0;
  const roll = (sides) =>
    createHash('sha256')
      .update(`${seed} ${(rolls += 1)}`)
      .digest()
      .readUInt32BE() % sides;
  return { roll, pick: (choices) => choices[roll(choices.length)] };
};

const viewsOn = async (phone) => {
  const jobs = await phone.rows(
    'SELECT id FROM jobIndex JOIN jobs ON id = jobId ORDER BY reference',
  );
  return Promise.all(jobs.map(phone.job));
};

/** Tells the model of each seal that the server takes, whether or not its answer gets through. */
const watchSeals = (seals, request, pass) => async () => {
  const answer = await pass();
  if (request.call !== 'POST /sync/push' || answer.status !== 200) return answer;
  const { results } = JSON.parse(answer.body);
  for (const [index, { table, record }] of JSON.parse(request.body).items.entries()) {
    if (table === 'seals' && results[index].status === 'ok') seals.arrive(record);
  }
  return answer;
};

const signInIfAsked = async (phone) => {
  if (phone.workspace.server.isSignedIn()) return;
  const { rule } = world.network;
  world.network.mend();
  phone.killAfter(Infinity);
  await phone.signIn(phone.email);
  world.network.rule = rule;
};

const misbehave = async (phones, dice, model, serverMoves) => {
  const { roll, pick } = dice;
  const workerMoves = createWorkerMoves(dice, model, serverMoves.mayReopen);
  let phone;
  let hasServerMoved;

  const shown = new Map();
  const look = async () => {
    shown.set(phone, await viewsOn(phone));
    model.seals.show(phone, shown.get(phone));
  };

  const attempt = (move) =>
    phone.act(move).catch((error) => {
      if (!(error instanceof Problem || phone.isDead)) throw error;
    });

  const work = async () => {
    if (phone.isDead) return;
    const views = shown.get(phone) ?? [];
    const isNew = roll(views.length ** 2 * 3 + 1) === 0;
    const move = (workspace) =>
      isNew ? workerMoves.start(workspace) : workerMoves.workOn(workspace, pick(views));
    await attempt(move);
    await phone.workspace.photoQueue.idle();
  };

  let isSyncing = false;
  world.network.rule = async (request, forward) => {
    const pass = watchSeals(model.seals, request, forward);
    if (!isSyncing || roll(9) > 0) return pass();
    const meanwhile = async (move) => {
      isSyncing = false;
      await move();
      isSyncing = true;
    };
    return pick([
      ...[loseRequest, loseAnswer, loseAnswer, () => pick([SERVER_FAULT, ...GATEWAY_ANSWERS])],
      () => pass().finally(() => meanwhile(() => look().then(work))),
      () =>
        meanwhile(serverMoves.act)
          .then(() => (hasServerMoved = true))
          .then(pass),
    ])(request, pass);
  };

  /** Gives whether the sync went through, and the server has stood still since it began. */
  const sync = async () => {
    [isSyncing, hasServerMoved] = [true, false];
    // Freeing space begins with a sync.
    await (roll(6) === 0 ? attempt(freeUpSpace) : phone.sync());
    isSyncing = false;
    const { error } = phone.workspace.sync.status.getState();
    return !error && !hasServerMoved && !phone.isDead;
  };

  for (let step = 0; step < STEPS; step += 1) {
    phone = pick(phones);
    if (roll(15) === 0) phone.clockErrorMs = pick([0, -1, 1, -48, 48]) * HOUR_MS;
    if (roll(6) === 0) await serverMoves.act();
    await signInIfAsked(phone);
    if (roll(8) === 0) phone.killAfter(roll(16));
    const hasSynced = await (roll(3) === 0 ? sync() : work());
    if (phone.isDead) await phone.relaunch();
    phone.killAfter(Infinity);
    await phone.workspace.photoQueue.idle();
    await look();
    if (hasSynced) checkSynced(shown.get(phone), await readServer(world.server), model.evidence);
  }
  world.network.rule = (request, pass) => watchSeals(model.seals, request, pass)();
};

/** Syncs the phones in turn, as their timers would, until a round has sent nothing. */
const comeToRest = async (phones, model) => {
  const { network } = world;
  const sent = () => network.count('POST /sync/push') + network.count('POST /media');
  for (let round = 0, before = -1; round < 8 && sent() > before; round += 1) {
    before = sent();
    for (const phone of phones) {
      phone.clockErrorMs += HOUR_MS;
      if ((await phone.sync()).isSignInExpired) await signInIfAsked(phone).then(phone.sync);
    }
  }
  for (const phone of phones) model.seals.show(phone, await viewsOn(phone));
};

/** The photos and signatures that a new phone shows, with bytes that match their records. */
const listReachable = async (phone) => {
  for (const { id } of await phone.jobs()) await phone.act(downloadJobFiles, id).catch(() => {});
  const isThere = ({ uris, signatureUri, sha256 }) => {
    const uri = uris?.original ?? signatureUri;
    return (
      uri &&
      createHash('sha256')
        .update(readFileSync(new URL(uri)))
        .digest('hex') === sha256
    );
  };
  return new Set(
    (await viewsOn(phone))
      .flatMap(evidenceIn)
      .filter(isThere)
      .map(({ id }) => id),
  );
};

let emptyServer;

for (let seed = Number(FIRST_SEED); seed <= LAST_SEED; seed += 1) {
  test(`no evidence is lost, no seal changes, and all agree (seed ${seed})`, async (t) => {
    const { server } = world;
    await restore(server, (emptyServer ??= await backUp(server)));
    const [admin, account] = [await server.signUp(), await server.signUp()];
    const dice = createDice(seed);
    const model = { evidence: createEvidenceLedger(), seals: createSealLedger() };
    const phones = await phonesOf(account, 3);
    const serverMoves = createServerMoves({ server, admin, account, phones }, dice, model);
    if (dice.roll(4) > 0) await serverMoves.hire();
    await serverMoves.takeBackup();

    await misbehave(phones, dice, model, serverMoves);
    // First as things stand, so that a removed member's phones hand over and wipe.
    await comeToRest(phones, model);
    if (await serverMoves.hire()) await comeToRest(phones, model);

    const [newPhone] = await phonesOf(account, 1);
    const fileCount = model.evidence.check(await listReachable(newPhone));
    const [views, stored] = [await viewsOn(newPhone), await readServer(server)];
    model.seals.show(newPhone, views);
    model.seals.checkAtRest(views);
    checkSynced(views, stored, model.evidence);
    for (const phone of phones) {
      const waiting = await phone.rows(
        'SELECT recordId, lastError FROM outbox UNION ALL SELECT recordId, lastError FROM uploads',
      );
      assert.deepEqual(waiting, [], `Invariant 3: still waiting: ${JSON.stringify(waiting)}`);
      checkAgreement(await viewsOn(phone), views, stored);
    }
    t.diagnostic(`${fileCount} files checked, in ${views.length} jobs`);
  });
}
