export const CHILD_TABLES = ['photos', 'notes', 'outcomes', 'reports'];

const fileKey = (table, kind) =>
  `(SELECT key FROM media WHERE record_id = ${table}.id AND kind = '${kind}')`;

const SERVER_VALUES = {
  jobs: `'ownerId', jobs.owner_id, 'orgId', jobs.org_id`,
  photos: `'remoteKey', ${fileKey('photos', 'photo')}, 'late', photos.late`,
  notes: `'authorId', notes.author_id`,
  outcomes: `'signatureKey', ${fileKey('outcomes', 'signature')}, 'late', outcomes.late`,
  reports: `'remoteKey', ${fileKey('reports', 'report')}`,
};

/** SQL for a row of `table` as the API gives it: what was pushed, with what the server adds. */
export const wireRecord = (table) =>
  `(${table}.record || jsonb_build_object(${SERVER_VALUES[table]}))`;
