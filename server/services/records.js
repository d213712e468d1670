import { arrangeOutcomes, outcomeKindOf } from '../../rules/arrangeJob.js';
import { isPhotoDeleted, jobStateOf } from '../../rules/jobState.js';
import { countPhotos } from '../../rules/photoOrder.js';
import { CHILD_TABLES } from '../../rules/records.js';

const fileKey = (table, kind) =>
  `(SELECT key FROM media WHERE record_id = ${table}.id AND kind = '${kind}' AND NOT is_missing)`;

const SERVER_VALUES = {
  jobs: `'ownerId', jobs.owner_id, 'orgId', jobs.org_id`,
  photos: `'remoteKey', ${fileKey('photos', 'photo')}`,
  notes: `'authorId', notes.author_id`,
  outcomes: `'signatureKey', ${fileKey('outcomes', 'signature')}`,
  reports: `'remoteKey', ${fileKey('reports', 'report')}`,
  seals: '',
};

/** SQL for a row of `table` as the API gives it: what was pushed, with what the server adds. */
export const wireRecord = (table) =>
  `(${table}.record || jsonb_build_object(${SERVER_VALUES[table]}))`;

/** SQL for one column a child table, each with a job's rows as `toRecord(table)` gives them. */
export const childColumns = (toRecord) =>
  CHILD_TABLES.map(
    (table) => `(SELECT coalesce(jsonb_agg(${toRecord(table)} ORDER BY received_at, id), '[]')
                 FROM ${table} WHERE job_id = jobs.id) AS ${table}`,
  ).join();

// Texts and the outcomes' snapshots are most of a job's size, and have no bearing on its state.
const NEEDED_FOR_STATE = {
  notes: "jsonb_build_object('id', id, 'reopenCount', reopen_count)",
  outcomes: "record - 'snapshot'",
};
const FOR_STATE = childColumns((table) => NEEDED_FOR_STATE[table] ?? 'record');

/** As much of a job's rows as its state depends on. */
export const readStateRows = (sql, jobId) =>
  sql.first(`SELECT record AS job, ${FOR_STATE} FROM jobs WHERE id = $1`, jobId);

/** What follows from a job's rows, and is kept in its record for lists and pulls. */
export const storedStateOf = (rows) => {
  const { seal, ...state } = jobStateOf(rows);
  const photos =
    seal?.snapshot.photos ?? rows.photos.filter((photo) => !isPhotoDeleted(photo, rows));
  const counts = Object.entries(countPhotos(photos)).map(([kind, count]) => [
    `${kind}Count`,
    count,
  ]);
  const outcomeKind = outcomeKindOf(arrangeOutcomes(rows, seal).outcome);
  return { ...state, outcomeKind, ...Object.fromEntries(counts) };
};
