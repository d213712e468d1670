import { upgradeFromRelease1 } from '../../../rules/upgradeFromRelease1';
import { readJobRows } from '../jobRows';

const NEW_TABLES = `
  CREATE TABLE seals (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    completedAt TEXT NOT NULL,
    reopenCount INTEGER NOT NULL,
    outcomeId TEXT,
    acknowledgementId TEXT,
    snapshot TEXT NOT NULL,
    receivedAt TEXT,
    receipt TEXT
  );
  CREATE INDEX sealsByJob ON seals (jobId);

  CREATE TABLE drafts (
    name TEXT PRIMARY KEY,
    jobId TEXT REFERENCES jobs ON DELETE CASCADE,
    json TEXT NOT NULL
  );

  -- A job's status, completedAt, reopenCount and deleted, and a photo's deleted, now follow from
  -- the job's rows. indexJobs keeps them so.
  ALTER TABLE jobs ADD editedAt TEXT;
  ALTER TABLE jobs ADD isDeleteRequested INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE jobs ADD deletionCovers TEXT;
  ALTER TABLE jobs ADD purgedFrom TEXT;
  ALTER TABLE jobs RENAME isFreed TO areFilesErased;
  ALTER TABLE jobs RENAME isWithheld TO isHandingOver;
  CREATE INDEX jobsByCompany ON jobs (orgId, isHandingOver) WHERE orgId IS NOT NULL;
  ALTER TABLE jobs ADD privateNote TEXT;
  ALTER TABLE jobIndex ADD searchCodes TEXT;
  ALTER TABLE jobIndex ADD notesText TEXT;
  ALTER TABLE jobIndex ADD outcomeKind TEXT;
  ALTER TABLE jobIndex ADD sealedCounts TEXT;

  ALTER TABLE photos ADD editedAt TEXT;
  ALTER TABLE photos ADD reopenCountAtDeletion INTEGER;
  -- A remote photo whose small copy was kept when its space was freed.
  ALTER TABLE photos ADD hasThumbnail INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE photos ADD isDamage INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE photos ADD marks TEXT NOT NULL DEFAULT '[]';
  CREATE INDEX photosWithDamage ON photos (jobId, deleted) WHERE isDamage OR marks <> '[]';
  ALTER TABLE notes ADD reopenCount INTEGER;
  ALTER TABLE notes ADD receipt TEXT;
  ALTER TABLE notes ADD editId TEXT;
  ALTER TABLE notes ADD inReport INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE notes ADD updatedAt TEXT;
  ALTER TABLE notes ADD editedAt TEXT;
  ALTER TABLE outcomes ADD stage TEXT NOT NULL DEFAULT 'afterWork';
  ALTER TABLE outcomes ADD refusalKind TEXT;
  ALTER TABLE outcomes ADD reopenCount INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE reports ADD fileState TEXT NOT NULL DEFAULT 'ready'
    CHECK (fileState IN ('ready', 'remote'));
  UPDATE reports SET fileState = 'remote'
  WHERE jobId IN (SELECT id FROM jobs WHERE areFilesErased)
     OR (remoteKey IS NULL AND id NOT IN (SELECT recordId FROM uploads));

  -- Every record that has a file. One that was deleted before its upload is not awaited. Without
  -- the casts a column's type would differ between the parts, and SQLite would read all of each.
  CREATE VIEW files AS
    SELECT 'photo' AS kind, id, jobId, remoteKey, fileState, deleted,
           remoteKey IS NULL AND reopenCountAtDeletion IS NULL AS isAwaited FROM photos
    UNION ALL SELECT 'signature', id, jobId, signatureKey, fileState, CAST(0 AS INTEGER),
                     signatureKey IS NULL FROM outcomes WHERE type = 'signed'
    UNION ALL SELECT 'report', id, jobId, remoteKey, fileState, CAST(0 AS INTEGER),
                     remoteKey IS NULL FROM reports;
  CREATE INDEX photosAwaited ON photos (jobId)
  WHERE remoteKey IS NULL AND reopenCountAtDeletion IS NULL;
  CREATE INDEX signaturesAwaited ON outcomes (jobId) WHERE type = 'signed' AND signatureKey IS NULL;
  CREATE INDEX reportsAwaited ON reports (jobId) WHERE remoteKey IS NULL;

  ALTER TABLE outbox DROP op;
  -- No push has carried this record yet, so no other phone can know it.
  ALTER TABLE outbox ADD isNew INTEGER NOT NULL DEFAULT 0;
  -- The server has said that it stored this version. The item stays until a pull shows it.
  ALTER TABLE outbox ADD isStored INTEGER NOT NULL DEFAULT 0;
  UPDATE outbox SET rejected = 0;

  -- The last try met the account's quota, which the operator can raise.
  ALTER TABLE uploads ADD isOverQuota INTEGER NOT NULL DEFAULT 0;
`;

// 1.0.0 could not notice that the server had lost something, so every row is checked once.
const checkAgain = (table) => `
  INSERT OR IGNORE INTO outbox (tableName, recordId, jobId, isStored)
  SELECT '${table}', id, ${table === 'jobs' ? 'id' : 'jobId'}, 1 FROM ${table};`;

const FINISH = `
  -- A photo that was deleted here stays unsent, unless a sync shows that a seal names it.
  DELETE FROM uploads
  WHERE recordId IN (SELECT id FROM photos WHERE deleted AND id IN (SELECT recordId FROM outbox));
  INSERT INTO outbox (tableName, recordId, jobId)
  SELECT 'seals', id, jobId FROM seals WHERE jobId IN (SELECT recordId FROM outbox);
  ${['jobs', 'photos', 'notes', 'outcomes', 'reports', 'seals'].map(checkAgain).join('')}
  DELETE FROM outbox
  WHERE jobId IN (SELECT key FROM settings, json_each(settings.json) WHERE name = 'crewJobs');
  DELETE FROM settings WHERE name = 'pulledUpTo';
  INSERT INTO settings SELECT 'hasPulled', 'true' FROM settings WHERE name = 'lastSyncedAt';
  INSERT INTO settings VALUES ('isIndexStale', 'true');
  ALTER TABLE photos DROP late;
  ALTER TABLE outcomes DROP late;
`;

const JOBS_AT_ONCE = 200;

const NEW_COLUMNS = {
  jobs: ['editedAt', 'isDeleteRequested', 'deletionCovers'],
  photos: ['editedAt', 'reopenCountAtDeletion'],
  notes: ['reopenCount'],
};
const SEAL_COLUMNS = ['id', 'jobId', 'completedAt', 'reopenCount', 'outcomeId', 'snapshot'];

const upgradeJobs = async (sql, jobIds) => {
  const upgraded = (await readJobRows(sql, jobIds)).map(upgradeFromRelease1);
  const all = (table) => upgraded.flatMap((job) => job[table]);
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    await sql.updateAll(table, columns, all(table));
  }
  await sql.saveAll('seals', SEAL_COLUMNS, all('seals'));
};

export const sealCompletions = async (sql) => {
  await sql.script(NEW_TABLES);
  const jobIds = (await sql.all('SELECT id FROM jobs')).map(({ id }) => id);
  while (jobIds.length > 0) await upgradeJobs(sql, jobIds.splice(0, JOBS_AT_ONCE));
  await sql.script(FINISH);
};
