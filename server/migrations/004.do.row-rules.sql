-- A signed-in request runs as the role job_photo_user, with its user's id in `app.user_id`.

CREATE FUNCTION me() RETURNS uuid LANGUAGE sql STABLE AS $$
  SELECT nullif(current_setting('app.user_id', true), '')::uuid
$$;

CREATE FUNCTION active_org() RETURNS uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT org_id FROM memberships WHERE user_id = me() AND status = 'active'
$$;

CREATE FUNCTION admin_org() RETURNS uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT org_id FROM memberships WHERE user_id = me() AND status = 'active' AND role = 'admin'
$$;

-- The companies to which a removed member may still hand unsent work. Empty outside a push or an
-- upload, so such a member reads nothing.
CREATE FUNCTION handover_orgs() RETURNS uuid[]
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT ARRAY(
    SELECT org_id FROM memberships
    WHERE user_id = me() AND status = 'removed' AND removed_at > now() - interval '30 days'
      AND current_setting('app.handover', true) = 'on')
$$;

-- Taking the user's row first gives all writers one lock order.
CREATE FUNCTION begin_device_write() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM users WHERE id = me() FOR NO KEY UPDATE;
  IF NOT FOUND THEN RAISE 'signedOut'; END IF;
  PERFORM set_config('app.handover', 'on', true);
END $$;

-- Each helper is wrapped in a SELECT so that it runs once a statement, not once a row.
CREATE POLICY read ON jobs FOR SELECT USING (
  (owner_id = (SELECT me()) AND (org_id IS NULL OR org_id = (SELECT active_org())
    OR org_id = ANY ((SELECT handover_orgs())::uuid[])))
  OR org_id = (SELECT admin_org()));

-- A removed member can write only the jobs that they are handing over, which are marked late.
CREATE POLICY add ON jobs FOR INSERT WITH CHECK (
  owner_id = (SELECT me()) AND (org_id IS NULL OR org_id = (SELECT active_org())
    OR (late AND org_id = ANY ((SELECT handover_orgs())::uuid[]))));
CREATE POLICY edit ON jobs FOR UPDATE USING (
  owner_id = (SELECT me()) AND (org_id IS NULL OR org_id = (SELECT active_org())
    OR (late AND org_id = ANY ((SELECT handover_orgs())::uuid[]))));
GRANT SELECT, INSERT, UPDATE (record, day, search_text, deleted_at, changed_at)
ON jobs TO job_photo_user;

DO $$
DECLARE child text;
BEGIN
  FOREACH child IN ARRAY ARRAY['photos', 'notes', 'outcomes', 'reports', 'media'] LOOP
    EXECUTE format($sql$
      CREATE POLICY read ON %1$I FOR SELECT USING ((SELECT true FROM jobs WHERE id = job_id));
      CREATE POLICY add ON %1$I FOR INSERT WITH CHECK (
        owner_id = (SELECT me()) AND (SELECT true FROM jobs WHERE id = job_id));
      GRANT SELECT, INSERT ON %1$I TO job_photo_user;
    $sql$, child);
    CONTINUE WHEN child = 'media';
    EXECUTE format($sql$
      CREATE POLICY edit ON %1$I FOR UPDATE USING (
        owner_id = (SELECT me()) AND
        (SELECT org_id IS NULL OR org_id = (SELECT active_org()) FROM jobs WHERE id = job_id));
      GRANT UPDATE (changed_at) ON %1$I TO job_photo_user;
    $sql$, child);
  END LOOP;
END $$;
GRANT UPDATE (record, deleted_at) ON photos TO job_photo_user;

CREATE POLICY in_its_job ON media AS RESTRICTIVE FOR INSERT WITH CHECK (CASE kind
  WHEN 'photo' THEN job_id = (SELECT job_id FROM photos WHERE id = record_id)
  WHEN 'signature' THEN job_id = (SELECT job_id FROM outcomes WHERE id = record_id)
  WHEN 'report' THEN job_id = (SELECT job_id FROM reports WHERE id = record_id)
  ELSE true END);
CREATE POLICY read_logo ON media FOR SELECT USING (org_id = (SELECT active_org()));
CREATE POLICY add_logo ON media FOR INSERT WITH CHECK (
  org_id = (SELECT admin_org()) AND record_id = org_id);
CREATE POLICY remove_logo ON media FOR DELETE USING (org_id = (SELECT admin_org()));
GRANT DELETE ON media TO job_photo_user;

CREATE POLICY own ON tombstones USING (owner_id = (SELECT me()));
GRANT SELECT, INSERT, UPDATE (changed_at) ON tombstones TO job_photo_user;

CREATE POLICY read ON memberships FOR SELECT USING (
  user_id = (SELECT me()) OR org_id = (SELECT admin_org()));
CREATE POLICY invite ON memberships FOR INSERT WITH CHECK (
  org_id = (SELECT admin_org()) AND status = 'invited' AND role = 'crew');
GRANT SELECT, INSERT ON memberships TO job_photo_user;

CREATE POLICY read ON orgs FOR SELECT USING (
  id IN (SELECT org_id FROM memberships WHERE user_id = (SELECT me())));
CREATE POLICY edit ON orgs FOR UPDATE USING (id = (SELECT admin_org()));
GRANT SELECT, UPDATE (name) ON orgs TO job_photo_user;

CREATE POLICY read ON users FOR SELECT USING (
  id = (SELECT me()) OR
  id IN (SELECT user_id FROM memberships WHERE org_id = (SELECT admin_org())));
CREATE POLICY edit ON users FOR UPDATE USING (id = (SELECT me()));
GRANT SELECT (id, email, display_name, created_at), UPDATE (display_name)
ON users TO job_photo_user;

-- Tables with no rule above, such as sessions and tokens, are closed to the role.
DO $$
DECLARE name text;
BEGIN
  FOREACH name IN ARRAY ARRAY['users', 'sessions', 'tokens', 'magic_links', 'rate_limits', 'orgs',
    'memberships', 'jobs', 'tombstones', 'photos', 'notes', 'outcomes', 'reports', 'media',
    'discarded_files']
  LOOP
    EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', name);
  END LOOP;
END $$;
