import { t } from '../../data/i18n';
import { newId } from '../../device/crypto';
import { changedValues } from '../../rules/conflicts';
import { validate } from '../../rules/fields';
import { acknowledgementForm, editJobForm, newJobForm, SERVICE_TYPES } from '../../rules/forms';
import { localNow, stampAfter, toDay } from '../../utils/time';
import { readActiveMembership } from '../account/membership';
import { addRecord, editRecord } from '../database/outbox';
import { readDefaultAcknowledgement } from '../letterhead/business';
import { requireOpenJob, requireOwnJob } from './guards';
import { indexJobs } from './jobIndex';
import { insertNote } from './notes';

const standardWording = (serviceType) => t(`signOff.wording.${serviceType}`);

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

const CUSTOMER_FIELDS = [
  'customerName',
  'customerPhone',
  'customerEmail',
  'siteAddress',
  'serviceType',
];

/** What the form starts with for another job of this job's customer. */
export const suggestRepeatJob = async (workspace, jobId) => {
  const job = await workspace.db.read((sql) => requireOwnJob(sql, workspace, jobId));
  const customer = Object.fromEntries(CUSTOMER_FIELDS.map((field) => [field, job[field]]));
  return { ...(await suggestJob(workspace)), ...customer };
};

/** Without a `reference`, the job gets today's next one. */
export const createJob = (workspace, input) =>
  workspace.db.write(async (sql) => {
    const reference = input.reference ?? (await nextReference(sql, workspace.userId));
    const { notes, ...fields } = validate(newJobForm, { ...input, reference });
    const membership = await readActiveMembership(sql);
    const job = {
      ...fields,
      id: newId(),
      ownerId: workspace.userId,
      orgId: membership?.orgId ?? null,
      status: 'open',
      ackText: (await readDefaultAcknowledgement(sql)) ?? standardWording(fields.serviceType),
      createdAt: localNow(),
      updatedAt: stampAfter(),
    };
    await addRecord(sql, 'jobs', job);
    if (notes) await insertNote(sql, workspace, job.id, notes);
    await indexJobs(sql, workspace, [job.id]);
    return job;
  });

// The new wording only just outranks the old, so any words that were typed on another phone stand.
const followService = async (sql, job) => {
  const isStandard = SERVICE_TYPES.some((service) => standardWording(service) === job.ackText);
  if (!isStandard || job.status !== 'open') return;
  await sql.update('jobs', job.id, {
    ackText: standardWording(job.serviceType),
    editedAt: { ...job.editedAt, ackText: (job.editedAt.ackText ?? 0) + 1 },
  });
};

// An edit also takes back a deletion that another phone made before it.
const changeJob = (workspace, jobId, requireJob, validateValues) =>
  workspace.db.write(async (sql) => {
    const job = await requireJob(sql, workspace, jobId);
    const changes = changedValues(job, validateValues(job));
    if (Object.keys(changes).length === 0) return job;
    const edited = await editRecord(sql, 'jobs', job, { ...changes, isDeleteRequested: false });
    if (changes.serviceType) await followService(sql, edited);
    await indexJobs(sql, workspace, [jobId]);
    return sql.find('jobs', jobId);
  });

/** `input` has only the fields that the user touched, so that another phone's edits to the rest stand. */
export const updateJob = (workspace, jobId, input) =>
  changeJob(workspace, jobId, requireOwnJob, (job) => validate(editJobForm, { ...job, ...input }));

export const setAcknowledgement = (workspace, jobId, input) =>
  changeJob(workspace, jobId, requireOpenJob, () => validate(acknowledgementForm, input));
