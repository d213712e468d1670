-- The few actions that reach beyond the caller's own rows. Each checks its caller itself, and
-- refuses by raising a code from rules/problems.js.

-- Locking the company first puts its transfer, its deletion and changes to its crew in a line.
CREATE FUNCTION lock_org(org uuid, owner_only boolean) RETURNS void LANGUAGE plpgsql AS $$
DECLARE holder uuid;
BEGIN
  SELECT owner_id INTO holder FROM orgs WHERE id = org FOR NO KEY UPDATE;
  IF org IS DISTINCT FROM admin_org() THEN RAISE 'adminOnly'; END IF;
  IF owner_only AND holder <> me() THEN RAISE 'ownerOnly'; END IF;
END $$;

CREATE FUNCTION create_org(org_name text) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE org uuid;
BEGIN
  PERFORM FROM users WHERE id = me() FOR NO KEY UPDATE;
  IF active_org() IS NOT NULL THEN RAISE 'alreadyInCompany'; END IF;
  INSERT INTO orgs (name, owner_id) VALUES (org_name, me()) RETURNING id INTO org;
  INSERT INTO memberships (org_id, user_id, role, status) VALUES (org, me(), 'admin', 'active');
  RETURN org;
END $$;

CREATE FUNCTION accept_invite(code text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE invite memberships;
BEGIN
  PERFORM FROM orgs WHERE id = (SELECT org_id FROM memberships WHERE invite_code = code)
  FOR NO KEY UPDATE;
  PERFORM FROM users WHERE id = me() FOR NO KEY UPDATE;
  SELECT * INTO invite FROM memberships WHERE invite_code = code;
  IF NOT FOUND THEN RAISE 'inviteWrong'; END IF;
  -- The same request again, after its answer was lost.
  IF invite.user_id = me() AND invite.status = 'active' THEN RETURN; END IF;
  IF invite.status <> 'invited' THEN RAISE 'inviteUsed'; END IF;
  IF invite.invite_expires_at <= now() THEN RAISE 'inviteExpired'; END IF;
  IF active_org() IS NOT NULL THEN RAISE 'alreadyInCompany'; END IF;

  DELETE FROM memberships WHERE user_id = me() AND org_id = invite.org_id;
  UPDATE memberships SET user_id = me(), status = 'active' WHERE id = invite.id;
  -- A returning member's devices wiped these jobs at the removal.
  PERFORM resend_job(id) FROM jobs WHERE owner_id = me() AND org_id = invite.org_id;
END $$;

CREATE FUNCTION remove_member(org uuid, membership uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE member memberships;
BEGIN
  PERFORM lock_org(org, false);
  SELECT * INTO member FROM memberships WHERE id = membership AND org_id = org;
  IF NOT FOUND THEN RAISE 'memberNotFound'; END IF;
  IF member.user_id = (SELECT owner_id FROM orgs WHERE id = org) THEN RAISE 'ownerStays'; END IF;
  -- Waits for a push of theirs that is under way.
  PERFORM FROM users WHERE id = member.user_id FOR NO KEY UPDATE;
  DELETE FROM memberships WHERE id = membership AND status = 'invited';
  UPDATE memberships SET status = 'removed', removed_at = now()
  WHERE id = membership AND status = 'active';
END $$;

CREATE FUNCTION transfer_org(org uuid, heir uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM lock_org(org, true);
  UPDATE memberships SET role = 'admin' WHERE org_id = org AND user_id = heir AND status = 'active';
  IF NOT FOUND THEN RAISE 'memberNotFound'; END IF;
  UPDATE orgs SET owner_id = heir WHERE id = org;
END $$;

CREATE FUNCTION delete_org(org uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM lock_org(org, true);
  PERFORM FROM users WHERE id IN (SELECT user_id FROM memberships WHERE org_id = org)
  ORDER BY id FOR NO KEY UPDATE;
  PERFORM purge_jobs(ARRAY(SELECT id FROM jobs WHERE org_id = org));
  DELETE FROM media WHERE org_id = org;
  DELETE FROM memberships WHERE org_id = org AND status = 'invited';
  UPDATE memberships SET status = 'removed', removed_at = now()
  WHERE org_id = org AND status = 'active';
  UPDATE orgs SET name = '', owner_id = NULL WHERE id = org;
END $$;

CREATE FUNCTION reopen_job(job uuid, note jsonb, note_search_text text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE worker uuid;
BEGIN
  SELECT owner_id INTO worker FROM jobs WHERE id = job AND org_id = admin_org() AND deleted_at IS NULL;
  IF NOT FOUND THEN RAISE 'jobNotFound'; END IF;
  PERFORM FROM users WHERE id = worker FOR NO KEY UPDATE;
  -- updatedAt stays, so an edit that the worker has not sent yet is not outranked.
  UPDATE jobs SET record = record || jsonb_build_object(
    'status', 'open', 'completedAt', NULL, 'reopenCount', (record ->> 'reopenCount')::int + 1)
  WHERE id = job AND status = 'completed';
  IF NOT FOUND THEN RETURN; END IF;
  INSERT INTO notes (id, job_id, owner_id, author_id, record, search_text)
  VALUES ((note ->> 'id')::uuid, job, worker, me(), note, note_search_text);
  PERFORM index_notes(job);
END $$;

CREATE FUNCTION delete_account() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE former uuid;
BEGIN
  PERFORM FROM users WHERE id = me() FOR UPDATE;
  IF EXISTS (SELECT FROM orgs WHERE owner_id = me()) THEN RAISE 'ownsCompany'; END IF;
  DELETE FROM jobs WHERE owner_id = me() AND (org_id IS NULL OR org_id = active_org());
  -- What is left stayed with a company at a removal, and stays there without the user's name.
  IF EXISTS (SELECT FROM jobs WHERE owner_id = me()) THEN
    INSERT INTO users (display_name) VALUES ('') RETURNING id INTO former;
    UPDATE jobs SET owner_id = former WHERE owner_id = me();
  END IF;
  DELETE FROM users WHERE id = me();
END $$;

-- Functions are open to every role unless closed.
REVOKE EXECUTE ON FUNCTION stamp_change, index_notes, track_file, resend_job, purge_jobs, me,
  active_org, admin_org, handover_orgs, begin_device_write, lock_org, create_org, accept_invite,
  remove_member, transfer_org, delete_org, reopen_job, delete_account FROM PUBLIC;
GRANT EXECUTE ON FUNCTION index_notes, resend_job, me, active_org, admin_org, handover_orgs,
  begin_device_write, create_org, accept_invite, remove_member, transfer_org, delete_org,
  reopen_job, delete_account TO job_photo_user;
