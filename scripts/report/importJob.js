import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { writeBase64 } from '../../device/files.js';
import { sealOf } from '../../rules/signOff.js';
import { addRecord } from '../../services/database/outbox.js';
import { writeSetting } from '../../services/database/settings.js';
import { cameraFilePath, fileUri, signaturePath } from '../../services/files/paths.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { readDefaultAcknowledgement } from '../../services/letterhead/business.js';
import { localNow, stampAfter } from '../../utils/time.js';

const LOGO_PATH = 'logo.png';

const unreadable = (file) => new Error(`${file} is not a whole picture.`);

const storePng = async (workspace, file, path, longSide) => {
  const png = await sharp(file)
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch(() => Promise.reject(unreadable(file)));
  await writeBase64(fileUri(workspace, path), png.toString('base64'));
};

const importLetterhead = async (workspace, { business, worker }) => {
  if (business?.logo) await storePng(workspace, business.logo, LOGO_PATH, 600);
  await workspace.db.write(async (sql) => {
    await writeSetting(sql, 'profile', { displayName: worker });
    await writeSetting(sql, 'business', {
      reportName: business?.reportName,
      logoPath: business?.logo && LOGO_PATH,
    });
  });
};

const importPhotos = async (workspace, jobId, photos) => {
  const ids = photos.map(() => randomUUID());
  for (const [position, { file, pairedWith, ...fields }] of photos.entries()) {
    const photo = {
      ...fields,
      id: ids[position],
      jobId,
      pairedWith: pairedWith && ids[photos.findIndex((other) => other.id === pairedWith)],
      position,
      fileState: 'captured',
    };
    await writeBase64(fileUri(workspace, cameraFilePath(photo)), await readFile(file, 'base64'));
    await workspace.db.write((sql) => addRecord(sql, 'photos', photo));
    workspace.photoQueue.add(photo);
  }
  await workspace.photoQueue.idle();
  const failed = (await loadJob(workspace, jobId)).photos.find((photo) => photo.failure);
  if (failed) throw unreadable(photos[failed.position].file);
};

const importOutcome = async (workspace, jobId, { signature, ...fields }) => {
  const outcome = { ...fields, id: randomUUID(), jobId, position: 1 };
  if (signature) await storePng(workspace, signature, signaturePath(outcome), 1600);
  await workspace.db.write((sql) => addRecord(sql, 'outcomes', outcome));
};

const importSeal = async (workspace, jobId, { completedAt }) => {
  const view = await loadJob(workspace, jobId);
  const seal = sealOf(view, { id: randomUUID(), completedAt: completedAt ?? localNow() });
  await workspace.db.write((sql) => addRecord(sql, 'seals', seal));
};

/** Puts a job file's content on the stand-in phone, with its own times, and returns the job's id. */
export const importJob = async (workspace, content) => {
  const jobId = randomUUID();
  await importLetterhead(workspace, content);
  await workspace.db.write(async (sql) => {
    const ackText = content.job.ackText ?? (await readDefaultAcknowledgement(sql));
    const ownership = { id: jobId, ownerId: workspace.userId, updatedAt: stampAfter() };
    await addRecord(sql, 'jobs', { ...content.job, ...ownership, ackText, status: 'open' });
    for (const note of content.notes) {
      await addRecord(sql, 'notes', { ...note, id: randomUUID(), jobId });
    }
  });
  await importPhotos(workspace, jobId, content.photos);
  if (content.outcome) await importOutcome(workspace, jobId, content.outcome);
  if (content.job.status === 'completed') await importSeal(workspace, jobId, content.job);
  return jobId;
};
