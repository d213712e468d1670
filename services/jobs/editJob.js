import { newId } from '../../device/crypto';
import { validate } from '../../rules/fields';
import { acknowledgementForm, jobForm, newJobForm, SERVICE_TYPES } from '../../rules/forms';
import { localNow, stampAfter, toDay } from '../../utils/time';
import { readActiveMembership } from '../account/membership';
import { addRecord, editRecord } from '../database/outbox';
import { readDefaultAcknowledgement } from '../letterhead/business';
import { requireOpenJob, requireOwnJob } from './guards';
import { indexJobs } from './jobIndex';
import { insertNote } from './notes';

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
    const membership = await readActiveMembership(sql);
    const job = {
      ...fields,
      id: newId(),
      ownerId: workspace.userId,
      orgId: membership?.orgId ?? null,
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

export const changeJob = (workspace, jobId, requireJob, decideChanges) =>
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

export const deleteJob = (workspace, jobId) =>
  changeJob(workspace, jobId, requireOwnJob, () => ({ deleted: true }));
