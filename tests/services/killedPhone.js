// Takes one shot, and is killed at the given disk step. It prints "counted" when the shutter frees.
import { writeSync } from 'node:fs';
import { phone } from '../../scripts/standins/phone.js';
import { openWorkspace } from '../../services/workspace.js';
import { shoot } from '../support/worker.js';

const { userId, jobId, takenAt, killStep } = JSON.parse(process.argv[2]);
const workspace = await openWorkspace(userId);

let step = 0;
phone.onStep = () => {
  step += 1;
  if (step === killStep) process.kill(process.pid, 'SIGKILL');
};

await shoot(workspace, { id: jobId }, 'after', { takenAt });
writeSync(1, 'counted');
await workspace.photoQueue.idle();
