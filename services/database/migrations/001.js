const TABLES = `
  CREATE TABLE settings (name TEXT PRIMARY KEY, json TEXT NOT NULL);

  CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL,
    orgId TEXT,
    reference TEXT NOT NULL,
    serviceType TEXT NOT NULL,
    customerName TEXT NOT NULL,
    customerPhone TEXT,
    customerEmail TEXT,
    siteAddress TEXT,
    itemDescription TEXT,
    scheduledAt TEXT,
    status TEXT NOT NULL CHECK (status IN ('open', 'completed')),
    ackText TEXT NOT NULL,
    completedAt TEXT,
    reopenCount INTEGER NOT NULL DEFAULT 0,
    createdAt TEXT,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    -- Deleted, and its files removed.
    isFreed INTEGER NOT NULL DEFAULT 0,
    -- Its company removed the user. It is out of sight until it has been handed over and wiped.
    isWithheld INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX jobsByReference ON jobs (reference);
  CREATE INDEX jobsToFree ON jobs (id) WHERE deleted AND NOT isFreed;
  CREATE INDEX jobsToWipe ON jobs (id) WHERE isWithheld;

  -- The user's own live jobs in list order, with all that a filter or a search reads.
  CREATE TABLE jobIndex (
    createdMs INTEGER NOT NULL,
    jobId TEXT NOT NULL UNIQUE REFERENCES jobs ON DELETE CASCADE,
    status TEXT NOT NULL,
    day TEXT NOT NULL,
    searchText TEXT NOT NULL,
    PRIMARY KEY (createdMs, jobId)
  ) WITHOUT ROWID;

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    phase TEXT NOT NULL CHECK (phase IN ('before', 'after')),
    caption TEXT,
    pairedWith TEXT,
    position INTEGER NOT NULL,
    takenAt TEXT NOT NULL,
    width INTEGER,
    height INTEGER,
    sha256 TEXT,
    byteSize INTEGER,
    remoteKey TEXT,
    late INTEGER NOT NULL DEFAULT 0,
    updatedAt TEXT,
    deleted INTEGER NOT NULL DEFAULT 0,
    -- captured: only the camera's file; ready: all three copies; remote: not on this device.
    fileState TEXT NOT NULL CHECK (fileState IN ('captured', 'ready', 'remote'))
  );
  CREATE INDEX photosByJob ON photos (jobId, deleted, phase);
  CREATE INDEX photosToProcess ON photos (position) WHERE fileState = 'captured';
  CREATE INDEX photosToFree ON photos (id) WHERE deleted AND fileState = 'ready';

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    text TEXT NOT NULL,
    authorId TEXT,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX notesByJob ON notes (jobId);

  CREATE TABLE outcomes (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('signed', 'refused')),
    signerName TEXT NOT NULL,
    refusalReason TEXT,
    recordedAt TEXT NOT NULL,
    position INTEGER NOT NULL,
    snapshot TEXT,
    sha256 TEXT,
    byteSize INTEGER,
    signatureKey TEXT,
    late INTEGER NOT NULL DEFAULT 0,
    fileState TEXT NOT NULL DEFAULT 'ready' CHECK (fileState IN ('ready', 'remote'))
  );
  CREATE INDEX outcomesByJob ON outcomes (jobId);

  CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    version INTEGER NOT NULL,
    generatedAt TEXT NOT NULL,
    photoCount INTEGER NOT NULL,
    pageCount INTEGER,
    byteSize INTEGER,
    format TEXT NOT NULL,
    draft INTEGER NOT NULL,
    contentKey TEXT,
    fileName TEXT,
    remoteKey TEXT
  );
  CREATE INDEX reportsByJob ON reports (jobId);

  -- Rows that the server lacks. The revision rises with each edit, so a push clears only what it sent.
  CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    tableName TEXT NOT NULL,
    recordId TEXT NOT NULL,
    jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    op TEXT NOT NULL CHECK (op IN ('upsert', 'delete')),
    revision INTEGER NOT NULL DEFAULT 1,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    rejected INTEGER NOT NULL DEFAULT 0,
    UNIQUE (tableName, recordId)
  );
  CREATE INDEX outboxByJob ON outbox (jobId);

  -- Files that the server lacks.
  CREATE TABLE uploads (
    recordId TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('photo', 'signature', 'report')),
    jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    attempts INTEGER NOT NULL DEFAULT 0,
    retryAtMs INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    rejected INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX uploadsByJob ON uploads (jobId);

  -- Paths that no row owns. Whatever is still listed at launch is removed.
  CREATE TABLE discards (path TEXT PRIMARY KEY);
`;

export const createTables = (sql) => sql.script(TABLES);
