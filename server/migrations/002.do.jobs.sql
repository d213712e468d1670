-- `record` is what the device wrote, so its times keep their UTC offsets. The other columns are
-- what the server decides, or filters by.
CREATE TABLE jobs (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  org_id uuid REFERENCES orgs,
  record jsonb NOT NULL,
  status text NOT NULL GENERATED ALWAYS AS (record ->> 'status') STORED,
  day text COLLATE "C" NOT NULL,
  created_ms double precision NOT NULL,
  search_text text NOT NULL,
  notes_search_text text NOT NULL DEFAULT '',
  late boolean NOT NULL DEFAULT false,
  deleted_at timestamptz,
  received_at timestamptz NOT NULL DEFAULT now(),
  changed_at timestamptz NOT NULL,
  UNIQUE (id, owner_id)
);
CREATE INDEX ON jobs (owner_id, changed_at);
CREATE INDEX ON jobs (org_id, day, created_ms, id) WHERE org_id IS NOT NULL;
CREATE INDEX ON jobs (org_id, owner_id, day, created_ms, id) WHERE org_id IS NOT NULL;
CREATE INDEX ON jobs (deleted_at) WHERE deleted_at IS NOT NULL;

-- All that is left of a purged job.
CREATE TABLE tombstones (
  id uuid NOT NULL,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (id, owner_id)
);
CREATE INDEX ON tombstones (owner_id, changed_at);

-- Writers hold their owner's row until they commit, so change times become visible in order and a
-- pull that continues from the last one it saw skips nothing.
CREATE FUNCTION stamp_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users SET last_change = greatest(clock_timestamp(), last_change + interval '1 microsecond')
  WHERE id = NEW.owner_id RETURNING last_change INTO NEW.changed_at;
  RETURN NEW;
END $$;

CREATE TRIGGER stamp BEFORE INSERT OR UPDATE OF record, changed_at ON jobs
FOR EACH ROW EXECUTE FUNCTION stamp_change();
CREATE TRIGGER stamp BEFORE INSERT OR UPDATE ON tombstones
FOR EACH ROW EXECUTE FUNCTION stamp_change();

DO $$
DECLARE child text;
BEGIN
  FOREACH child IN ARRAY ARRAY['photos', 'notes', 'outcomes', 'reports'] LOOP
    EXECUTE format($sql$
      CREATE TABLE %1$I (
        id uuid PRIMARY KEY,
        job_id uuid NOT NULL,
        owner_id uuid NOT NULL,
        record jsonb NOT NULL,
        late boolean NOT NULL DEFAULT false,
        received_at timestamptz NOT NULL DEFAULT now(),
        changed_at timestamptz NOT NULL,
        FOREIGN KEY (job_id, owner_id) REFERENCES jobs (id, owner_id)
          ON DELETE CASCADE ON UPDATE CASCADE
      );
      CREATE INDEX ON %1$I (job_id);
      CREATE INDEX ON %1$I (owner_id, changed_at);
      CREATE TRIGGER stamp BEFORE INSERT OR UPDATE OF record, changed_at ON %1$I
      FOR EACH ROW EXECUTE FUNCTION stamp_change();
    $sql$, child);
  END LOOP;
END $$;

ALTER TABLE photos ADD deleted_at timestamptz;
CREATE INDEX ON photos (deleted_at) WHERE deleted_at IS NOT NULL;

ALTER TABLE notes
  ADD author_id uuid REFERENCES users ON DELETE SET NULL,
  ADD search_text text NOT NULL;
CREATE INDEX ON notes (author_id);

-- Copies a job's notes into its row, so a search reads one table. It changes nothing that a user
-- wrote and reveals nothing, so it need not check its caller.
CREATE FUNCTION index_notes(job uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE jobs SET notes_search_text =
    (SELECT coalesce(string_agg(search_text, ' '), '') FROM notes WHERE job_id = job)
  WHERE id = job;
$$;

-- Makes the owner's devices pull a job again with everything in it.
CREATE FUNCTION resend_job(job uuid) RETURNS void LANGUAGE sql AS $$
  UPDATE jobs SET changed_at = now() WHERE id = job;
  UPDATE photos SET changed_at = now() WHERE job_id = job;
  UPDATE notes SET changed_at = now() WHERE job_id = job;
  UPDATE outcomes SET changed_at = now() WHERE job_id = job;
  UPDATE reports SET changed_at = now() WHERE job_id = job;
$$;

CREATE FUNCTION purge_jobs(ids uuid[]) RETURNS void LANGUAGE sql AS $$
  WITH purged AS (DELETE FROM jobs WHERE id = ANY (ids) RETURNING id, owner_id)
  INSERT INTO tombstones (id, owner_id) SELECT id, owner_id FROM purged;
$$;
