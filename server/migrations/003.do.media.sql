-- A stored file: that of a photo, outcome or report of a job, or the logo of a company.
CREATE TABLE media (
  key uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('photo', 'signature', 'report', 'logo')),
  record_id uuid NOT NULL,
  job_id uuid,
  owner_id uuid,
  org_id uuid REFERENCES orgs,
  content_type text NOT NULL,
  byte_size integer NOT NULL,
  sha256 text NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (record_id, kind),
  FOREIGN KEY (job_id, owner_id) REFERENCES jobs (id, owner_id) MATCH FULL
    ON DELETE CASCADE ON UPDATE CASCADE,
  CHECK ((kind = 'logo') = (org_id IS NOT NULL) AND (kind = 'logo') = (job_id IS NULL))
);
CREATE INDEX ON media (job_id);

-- Files to remove from the store. An upload is listed here until its row is committed, so neither
-- a crash nor a failed removal leaves a file behind.
CREATE TABLE discarded_files (key uuid PRIMARY KEY, due_at timestamptz NOT NULL DEFAULT now());

CREATE FUNCTION track_file() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE file media := coalesce(NEW, OLD);
BEGIN
  IF TG_OP = 'INSERT' THEN
    DELETE FROM discarded_files WHERE key = file.key;
  ELSE
    INSERT INTO discarded_files (key) VALUES (file.key);
  END IF;
  -- A pulled record carries its file's key, so the record has changed.
  CASE file.kind
    WHEN 'photo' THEN UPDATE photos SET changed_at = now() WHERE id = file.record_id;
    WHEN 'signature' THEN UPDATE outcomes SET changed_at = now() WHERE id = file.record_id;
    WHEN 'report' THEN UPDATE reports SET changed_at = now() WHERE id = file.record_id;
    ELSE NULL;
  END CASE;
  RETURN NULL;
END $$;
CREATE TRIGGER track_file AFTER INSERT OR DELETE ON media
FOR EACH ROW EXECUTE FUNCTION track_file();
