#!/usr/bin/env node
// The `job-photo-evidence` command, and `npm start`.
import { fileURLToPath } from 'node:url';
import { runUntilStopped } from './runUntilStopped.js';

await runUntilStopped('Job Photo Evidence', {
  webRoot: fileURLToPath(new URL('../dist/web', import.meta.url)),
});
