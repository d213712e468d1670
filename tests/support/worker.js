// A worker's usual moves, through the services.
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';
import { phone, switchToNewPhone } from '../../scripts/standins/phone.js';
import { createJob, suggestJob } from '../../services/jobs/editJob.js';
import { saveShot } from '../../services/photos/saveShot.js';
import { recordSignature } from '../../services/signOff/outcomes.js';
import { openWorkspace } from '../../services/workspace.js';
import { localNow } from '../../utils/time.js';
import { drawJpeg, drawSignature, putInCameraCache } from './pictures.js';

export const openNewPhone = (userId = randomUUID()) => {
  switchToNewPhone();
  return openWorkspace(userId);
};

export const startJob = async (workspace, fields) =>
  createJob(workspace, {
    ...(await suggestJob(workspace)),
    customerName: 'Sample Customer',
    ...fields,
  });

export const shoot = async (workspace, job, phase, { bytes, ...details } = {}) =>
  saveShot(workspace, {
    uri: putInCameraCache(bytes ?? (await drawJpeg())),
    jobId: job.id,
    phase,
    takenAt: localNow(),
    ...details,
  });

export const sign = async (workspace, job, options) =>
  recordSignature(
    workspace,
    job.id,
    { signerName: job.customerName, ...(await drawSignature()) },
    options,
  );

/** An open job that has all that completion needs. */
export const startSignedJob = async (workspace, fields) => {
  const job = await startJob(workspace, fields);
  const before = await shoot(workspace, job, 'before');
  await shoot(workspace, job, 'after', { pairedWith: before.id });
  await workspace.photoQueue.idle();
  await sign(workspace, job);
  return job;
};

/** Every file on the phone but the databases, relative to its root. */
export const filesOnPhone = () =>
  readdirSync(phone.root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(phone.root, join(entry.parentPath, entry.name)))
    .filter((path) => !path.includes('SQLite'))
    .sort();

/** Stops the photo queue at its next decode. Call the result to let it go on. */
export const holdPhotoQueue = () => {
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  phone.beforeDecode = () => released;
  return release;
};
