import { newId } from '../device/crypto';
import { missingForCompletion } from '../rules/completion';
import { validate } from '../rules/fields';
import { acknowledgementForm, jobForm, newJobForm, SERVICE_TYPES } from '../rules/forms';
import { Problem } from '../rules/problems';
import { localNow, stampAfter, toDay } from '../utils/time';
import { readDefaultAcknowledgement } from './business';
import { requireOpenJob, requireOwnJob } from './jobGuards';
import { indexJobs } from './jobIndex';
import { readJob } from './jobView';
import { insertNote } from './notes';
import { addRecord, editRecord } from './outbox';
import { requireProcessed, retryPhotos } from './photos/processed';
import { readSetting } from './settings';

const nextReference = async (sql, ownerId) => {
  const prefix = `JOB-${toDay(new Date()).replaceAll('-', '')}-`;
  const { highest } = await sql.first(
    `SELECT max(CAST(substr(reference, ?) AS INTEGER)) AS highest
     FROM jobs WHERE reference >= ? AND reference < ? AND ownerId = ?`,
    prefix.length + 1,
    `${prefix}0`,
    `${prefix}:`,
    ownerId,
  );
  return prefix + String((highest ?? 0) + 1).padStart(3, '0');
};

/** What a new job's form starts with. Most workers do one kind of work, so that carries over. */
export const suggestJob = (workspace) =>
  workspace.db.read(async (sql) => {
    const latest = await sql.first(
      'SELECT serviceType FROM jobIndex JOIN jobs ON id = jobId ORDER BY createdMs DESC LIMIT 1',
    );
    return {
      reference: await nextReference(sql, workspace.userId),
      serviceType: latest?.serviceType ?? SERVICE_TYPES[0],
    };
  });

export const createJob = (workspace, input) =>
  workspace.db.write(async (sql) => {
    const { notes, ...fields } = validate(newJobForm, input);
    const membership = await readSetting(sql, 'membership');
    const job = {
      ...fields,
      id: newId(),
      ownerId: workspace.userId,
      orgId: membership?.status === 'active' ? membership.orgId : null,
      status: 'open',
      ackText: await readDefaultAcknowledgement(sql),
      createdAt: localNow(),
      updatedAt: stampAfter(),
    };
    await addRecord(sql, 'jobs', job);
    if (notes) await insertNote(sql, workspace, job.id, notes);
    await indexJobs(sql, workspace, [job.id]);
    return job;
  });

const changeJob = (workspace, jobId, requireJob, decideChanges) =>
  workspace.db.write(async (sql) => {
    const job = await requireJob(sql, workspace, jobId);
    const edited = await editRecord(sql, 'jobs', job, await decideChanges(sql));
    await indexJobs(sql, workspace, [jobId]);
    return edited;
  });

export const updateJob = (workspace, jobId, input) =>
  changeJob(workspace, jobId, requireOwnJob, () => validate(jobForm, input));

export const setAcknowledgement = (workspace, jobId, input) =>
  changeJob(workspace, jobId, requireOpenJob, () => validate(acknowledgementForm, input));

export const completeJob = async (workspace, jobId) => {
  await retryPhotos(workspace, jobId);
  return changeJob(workspace, jobId, requireOpenJob, async (sql) => {
    const view = await readJob(sql, workspace, jobId);
    const missing = missingForCompletion(view);
    if (missing.length > 0) throw new Problem('jobIncomplete', { missing });
    requireProcessed(view.photos);
    return { status: 'completed', completedAt: localNow() };
  });
};

export const deleteJob = (workspace, jobId) =>
  changeJob(workspace, jobId, requireOwnJob, () => ({ deleted: true }));
