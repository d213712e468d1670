import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { t } from '../../data/i18n.js';
import { writeBase64 } from '../../device/files.js';
import { isBeforeWork } from '../../rules/arrangeJob.js';
import { reopeningText } from '../../rules/completion.js';
import { arrangePhotos } from '../../rules/photoOrder.js';
import { toRecord } from '../../rules/records.js';
import { asBeforeWork, sealOf, takeSnapshot } from '../../rules/signOff.js';
import { addRecord } from '../../services/database/outbox.js';
import { writeSetting } from '../../services/database/settings.js';
import { cameraFilePath, fileUri, signaturePath } from '../../services/files/paths.js';
import { loadJob } from '../../services/jobs/jobView.js';
import { localNow, stampAfter } from '../../utils/time.js';

const LOGO_PATH = 'logo.png';

const isBy = (moment, limit) => Date.parse(moment) <= Date.parse(limit);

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
      contactLine: business?.contactLine,
      logoPath: business?.logo && LOGO_PATH,
    });
  });
};

/** Returns the ids of the extra photos. */
const importPhotos = async (workspace, jobId, photos) => {
  const ids = photos.map(() => randomUUID());
  const [extraIds, missingIds] = [[], []];
  for (const [position, { file, pairedWith, isExtra, isUploaded, ...fields }] of photos.entries()) {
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
    if (isExtra) extraIds.push(photo.id);
    if (!isUploaded) missingIds.push(photo.id);
  }
  await workspace.photoQueue.idle();
  const failed = (await loadJob(workspace, jobId)).photos.find((photo) => photo.failure);
  if (failed) throw unreadable(photos[failed.position].file);
  for (const id of missingIds) {
    await workspace.db.write((sql) => sql.update('photos', id, { fileState: 'remote' }));
  }
  return extraIds;
};

/** The job less its extra photos, and less the notes that were written after `moment`. */
const viewAt = async (workspace, { jobId, extraIds }, moment) => {
  const view = await loadJob(workspace, jobId);
  const photos = arrangePhotos(view.photos.filter(({ id }) => !extraIds.includes(id)));
  return { ...view, photos, notes: view.notes.filter((note) => isBy(note.createdAt, moment)) };
};

// A job file has no history, so the times say which photos and notes a signer could have seen.
const importSignOff = async (
  workspace,
  imported,
  { signature, ackText, isUploaded, ...fields },
) => {
  const whole = await viewAt(workspace, imported, fields.recordedAt);
  const photos = arrangePhotos(
    whole.photos.filter((photo) => isBy(photo.takenAt, fields.recordedAt)),
  );
  const shown = { ...whole, photos, job: { ...whole.job, ackText: ackText ?? whole.job.ackText } };
  const outcome = {
    ...fields,
    id: randomUUID(),
    jobId: imported.jobId,
    reopenCount: whole.job.reopenCount,
    snapshot: takeSnapshot(
      isBeforeWork(fields) ? asBeforeWork(shown, ackText ?? t('signOff.beforeWorkWording')) : shown,
    ),
    ...(isUploaded === false && { fileState: 'remote' }),
  };
  if (signature) await storePng(workspace, signature, signaturePath(outcome), 1600);
  await workspace.db.write((sql) => addRecord(sql, 'outcomes', outcome));
};

const importSeal = async (workspace, imported, completedAt) => {
  const seal = sealOf(await viewAt(workspace, imported, completedAt), {
    id: randomUUID(),
    completedAt,
  });
  await workspace.db.write((sql) => addRecord(sql, 'seals', seal));
};

const importRows = async (sql, job, { notes, reopenings, firstIssuedAt }) => {
  const add = (table, fields) =>
    addRecord(sql, table, { ...fields, id: randomUUID(), jobId: job.id });
  await addRecord(sql, 'jobs', job);
  for (const note of notes) await add('notes', note);
  for (const [index, { reason, createdAt }] of reopenings.entries()) {
    await add('notes', {
      text: reopeningText('worker', reason),
      createdAt,
      reopenCount: index + 1,
    });
  }
  if (firstIssuedAt) {
    await add(
      'reports',
      toRecord('reports', {
        version: 1,
        generatedAt: firstIssuedAt,
        photoCount: 0,
        fileName: 'Report.pdf',
      }),
    );
  }
};

/** Puts a job file's content on the stand-in phone, with its own times, and returns the job's id. */
export const importJob = async (workspace, content) => {
  const { acknowledgement, replacedOutcomes, outcome, corrections } = content;
  const job = {
    ...content.job,
    id: randomUUID(),
    ownerId: workspace.userId,
    updatedAt: stampAfter(),
    ackText: content.job.ackText ?? t(`signOff.wording.${content.job.serviceType}`),
    status: 'open',
  };
  await importLetterhead(workspace, content);
  await workspace.db.write((sql) => importRows(sql, job, content));
  const imported = {
    jobId: job.id,
    extraIds: await importPhotos(workspace, job.id, content.photos),
  };
  const beforeWork = acknowledgement && { ...acknowledgement, type: 'signed', stage: 'beforeWork' };
  for (const [index, signOff] of [beforeWork, ...replacedOutcomes, outcome].entries()) {
    if (signOff) await importSignOff(workspace, imported, { ...signOff, position: index + 1 });
  }
  if (content.job.status === 'completed') {
    await importSeal(workspace, imported, content.job.completedAt ?? localNow());
  }
  if (corrections)
    await workspace.db.write((sql) =>
      sql.update('jobs', job.id, { updatedAt: stampAfter(), ...corrections }),
    );
  return job.id;
};
