-- A completion is a row of its own, which nobody can change. database/upgradeFromRelease1.js seals
-- the jobs that were completed before this, and then drops the `late` columns.
CREATE TABLE seals (
  id uuid PRIMARY KEY,
  job_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  record jsonb NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  changed_at timestamptz NOT NULL,
  FOREIGN KEY (job_id, owner_id) REFERENCES jobs (id, owner_id) ON DELETE CASCADE ON UPDATE CASCADE
);
CREATE INDEX ON seals (job_id);
CREATE INDEX ON seals (owner_id, changed_at);
CREATE TRIGGER stamp BEFORE INSERT OR UPDATE OF record, changed_at ON seals
FOR EACH ROW EXECUTE FUNCTION stamp_change();
ALTER TABLE seals ENABLE ROW LEVEL SECURITY;
CREATE POLICY read ON seals FOR SELECT USING ((SELECT true FROM jobs WHERE id = job_id));
CREATE POLICY add ON seals FOR INSERT WITH CHECK (
  owner_id = (SELECT me()) AND (SELECT true FROM jobs WHERE id = job_id));
CREATE POLICY edit ON seals FOR UPDATE USING (owner_id = (SELECT me()));
GRANT SELECT, INSERT, UPDATE (changed_at) ON seals TO job_photo_user;

-- A member who is handing work over may write wherever they may read.
DROP POLICY add ON jobs;
DROP POLICY edit ON jobs;
CREATE POLICY add ON jobs FOR INSERT WITH CHECK (
  owner_id = (SELECT me()) AND (org_id IS NULL OR org_id = (SELECT active_org())
    OR org_id = ANY ((SELECT handover_orgs())::uuid[])));
CREATE POLICY edit ON jobs FOR UPDATE USING (
  owner_id = (SELECT me()) AND (org_id IS NULL OR org_id = (SELECT active_org())
    OR org_id = ANY ((SELECT handover_orgs())::uuid[])));
DO $$
DECLARE child text;
BEGIN
  FOREACH child IN ARRAY ARRAY['photos', 'notes', 'outcomes', 'reports', 'seals'] LOOP
    EXECUTE format(
      'ALTER POLICY edit ON %I USING (owner_id = (SELECT me()) AND (SELECT true FROM jobs WHERE id = job_id))',
      child);
  END LOOP;
END $$;

GRANT UPDATE (record, search_text) ON notes TO job_photo_user;

ALTER TABLE orgs ADD contact_line text;
GRANT UPDATE (contact_line) ON orgs TO job_photo_user;

CREATE INDEX ON jobs (org_id) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON media (owner_id) INCLUDE (byte_size);

ALTER TABLE jobs ADD search_codes text NOT NULL DEFAULT '',
  ALTER search_text SET DEFAULT '', ALTER notes_search_text DROP NOT NULL;
GRANT UPDATE (search_codes) ON jobs TO job_photo_user;

-- A job's state is worked out from this, without unpacking the text of each of its notes.
ALTER TABLE notes ADD reopen_count integer GENERATED ALWAYS AS ((record ->> 'reopenCount')::int) STORED;

-- A job's notes are copied into its row only while they are short, so that one more note costs the
-- same however many there are. Beyond that the copy is null, and a search reads the notes.
CREATE OR REPLACE FUNCTION index_notes(job uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE jobs SET notes_search_text = CASE
    WHEN (SELECT sum(octet_length(search_text)) FROM notes WHERE job_id = job) > 8000 THEN NULL
    ELSE (SELECT coalesce(string_agg(search_text, ' '), '') FROM notes WHERE job_id = job) END
  WHERE id = job;
$$;

-- Each update of the user's row makes the next one in that transaction slower. So a transaction
-- takes its change times a thousand at once, and counts through them in a setting of its own.
CREATE OR REPLACE FUNCTION stamp_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  taken text[] := string_to_array(current_setting('app.change_times', true), '|');
  last_taken timestamptz;
  unused integer;
BEGIN
  IF taken[1] = NEW.owner_id::text AND taken[3] <> '0' THEN
    last_taken := taken[2]::timestamptz;
    unused := taken[3]::integer - 1;
  ELSE
    unused := 999;
    UPDATE users SET last_change = greatest(clock_timestamp(), last_change) + interval '1 millisecond'
    WHERE id = NEW.owner_id RETURNING last_change INTO last_taken;
  END IF;
  NEW.changed_at := last_taken - unused * interval '1 microsecond';
  PERFORM set_config('app.change_times', concat_ws('|', NEW.owner_id, last_taken, unused), true);
  RETURN NEW;
END $$;

-- The key of the receipts. It is in every backup, so a receipt holds after a restore.
CREATE TABLE receipt_key (key text NOT NULL);
INSERT INTO receipt_key VALUES (gen_random_uuid()::text || gen_random_uuid());
ALTER TABLE receipt_key ENABLE ROW LEVEL SECURITY;

-- Each moment of a user's history that a phone has been shown. A restored database lacks those
-- after its backup, and their random ids never come again, whatever is written to it since.
CREATE TABLE checkpoints (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  changed_at timestamptz NOT NULL,
  UNIQUE (owner_id, changed_at)
);
ALTER TABLE checkpoints ENABLE ROW LEVEL SECURITY;

CREATE FUNCTION next_checkpoint(previous uuid) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE latest timestamptz := (SELECT last_change FROM users WHERE id = me());
BEGIN
  IF latest IS NULL THEN RAISE 'signedOut'; END IF;
  IF previous IS NOT NULL
    AND NOT EXISTS (SELECT FROM checkpoints WHERE id = previous AND owner_id = me())
  THEN RAISE 'serverRestored'; END IF;
  INSERT INTO checkpoints (owner_id, changed_at) VALUES (me(), latest) ON CONFLICT DO NOTHING;
  RETURN (SELECT id FROM checkpoints WHERE owner_id = me() AND changed_at = latest);
END $$;

-- A removal makes a phone wipe jobs, so a restore that undoes one must be noticed too.
CREATE FUNCTION stamp_membership() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users SET last_change = last_change + interval '1 microsecond' WHERE id = NEW.user_id;
  RETURN NULL;
END $$;
REVOKE EXECUTE ON FUNCTION stamp_membership FROM PUBLIC;
CREATE TRIGGER stamp AFTER UPDATE OF status ON memberships
FOR EACH ROW EXECUTE FUNCTION stamp_membership();

-- The store lacks this file, so its record is pulled without a key until a phone sends it again.
-- The row stays, in case it is the store that comes back.
ALTER TABLE media ADD is_missing boolean NOT NULL DEFAULT false;
CREATE INDEX ON media (received_at, key);
CREATE INDEX ON media (key) WHERE is_missing;

-- A former member may ask this of their own files at any time, so that their phone can wipe them.
CREATE FUNCTION own_files(records uuid[]) RETURNS SETOF media
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT * FROM media WHERE record_id = ANY (records) AND owner_id = me()
$$;

CREATE FUNCTION stored_bytes() RETURNS bigint
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT coalesce(sum(byte_size), 0) FROM media WHERE owner_id = me()
$$;
REVOKE EXECUTE ON FUNCTION stored_bytes FROM PUBLIC;
GRANT EXECUTE ON FUNCTION stored_bytes TO job_photo_user;

-- Also true of a company that was made after the backup which the server was restored from.
CREATE FUNCTION is_org_gone(org uuid) RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT NOT EXISTS (SELECT FROM orgs WHERE id = org AND owner_id IS NOT NULL)
$$;

CREATE OR REPLACE FUNCTION resend_job(job uuid) RETURNS void LANGUAGE sql AS $$
  UPDATE jobs SET changed_at = now() WHERE id = job;
  UPDATE photos SET changed_at = now() WHERE job_id = job;
  UPDATE notes SET changed_at = now() WHERE job_id = job;
  UPDATE outcomes SET changed_at = now() WHERE job_id = job;
  UPDATE reports SET changed_at = now() WHERE job_id = job;
  UPDATE seals SET changed_at = now() WHERE job_id = job;
$$;
REVOKE EXECUTE ON FUNCTION resend_job FROM job_photo_user;

-- A job that came back as a personal one can be purged a second time.
CREATE OR REPLACE FUNCTION purge_jobs(ids uuid[]) RETURNS void LANGUAGE sql AS $$
  WITH purged AS (DELETE FROM jobs WHERE id = ANY (ids) RETURNING id, owner_id)
  INSERT INTO tombstones (id, owner_id) SELECT id, owner_id FROM purged
  ON CONFLICT (id, owner_id) DO UPDATE SET changed_at = now();
$$;

-- An admin reopens or restores a job by adding a note to it. The first function holds off the
-- worker's pushes while the server works out the job's new state, and the second saves both.
DROP FUNCTION reopen_job;

CREATE FUNCTION lock_company_job(job uuid) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE worker uuid;
BEGIN
  SELECT owner_id INTO worker FROM jobs WHERE id = job AND org_id = admin_org();
  IF NOT FOUND THEN RAISE 'jobNotFound'; END IF;
  PERFORM FROM users WHERE id = worker FOR NO KEY UPDATE;
  RETURN worker;
END $$;

CREATE FUNCTION add_admin_note(job uuid, note jsonb, note_search_text text, job_state jsonb)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO notes (id, job_id, owner_id, author_id, record, search_text)
  VALUES ((note ->> 'id')::uuid, job, lock_company_job(job), me(), note, note_search_text);
  UPDATE jobs SET record = record || job_state, deleted_at = NULL WHERE id = job;
  PERFORM index_notes(job);
END $$;

-- Lets a user's other phones tell a deleted account from one that this server never had.
CREATE TABLE deleted_accounts (id_hash bytea PRIMARY KEY);
ALTER TABLE deleted_accounts ENABLE ROW LEVEL SECURITY;

CREATE OR REPLACE FUNCTION delete_account() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE former uuid;
BEGIN
  PERFORM FROM users WHERE id = me() FOR UPDATE;
  IF EXISTS (SELECT FROM orgs WHERE owner_id = me()) THEN RAISE 'ownsCompany'; END IF;
  DELETE FROM jobs WHERE owner_id = me() AND org_id IS NULL;
  -- The present company's jobs go under Deleted, where an admin can restore them.
  UPDATE jobs SET deleted_at = now(), record = record || jsonb_build_object(
    'deleted', true, 'isDeleteRequested', true, 'deletionCovers', ARRAY(
      SELECT id FROM photos WHERE job_id = jobs.id
      UNION ALL SELECT id FROM notes WHERE job_id = jobs.id
      UNION ALL SELECT id FROM outcomes WHERE job_id = jobs.id
      UNION ALL SELECT id FROM reports WHERE job_id = jobs.id
      UNION ALL SELECT id FROM seals WHERE job_id = jobs.id))
  WHERE owner_id = me() AND org_id = active_org() AND deleted_at IS NULL;
  -- A company's jobs stay with it, without the user's name.
  IF EXISTS (SELECT FROM jobs WHERE owner_id = me()) THEN
    INSERT INTO users (display_name) VALUES ('') RETURNING id INTO former;
    UPDATE jobs SET owner_id = former WHERE owner_id = me();
  END IF;
  INSERT INTO deleted_accounts VALUES (sha256(uuid_send(me()))) ON CONFLICT DO NOTHING;
  DELETE FROM users WHERE id = me();
END $$;

REVOKE EXECUTE ON FUNCTION next_checkpoint, own_files, is_org_gone, lock_company_job, add_admin_note
FROM PUBLIC;
GRANT EXECUTE ON FUNCTION next_checkpoint, own_files, is_org_gone, lock_company_job, add_admin_note
TO job_photo_user;
