// Takes one shot, and is killed the moment that the shutter frees.
import { openWorkspace } from '../../services/workspace.js';
import { shoot } from '../support/worker.js';

const { userId, jobId, takenAt } = JSON.parse(process.argv[2]);
await shoot(await openWorkspace(userId), { id: jobId }, 'after', { takenAt });
process.kill(process.pid, 'SIGKILL');
