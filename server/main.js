import { runUntilStopped } from './runUntilStopped.js';

await runUntilStopped('Job Photo Evidence API');
