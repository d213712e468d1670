CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a former member: the nameless owner of jobs that a deleted account left with a company.
  email text UNIQUE,
  display_name text NOT NULL,
  password_hash text,
  email_proved boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- The latest change time given to a row of this user's.
  last_change timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  by_link boolean NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE tokens (
  hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('access', 'refresh')),
  -- The refresh token that was exchanged for this one.
  parent_hash text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON tokens (session_id);

CREATE TABLE magic_links (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, code_hash)
);

CREATE TABLE rate_limits (
  key_hash text PRIMARY KEY,
  attempts integer NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE orgs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- Null once the company is deleted. The empty row stays so that its members' devices hear of it.
  owner_id uuid REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON orgs (owner_id);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES orgs,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('admin', 'crew')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  invite_code text UNIQUE,
  invite_expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  removed_at timestamptz,
  UNIQUE (user_id, org_id),
  CHECK ((status = 'invited') = (user_id IS NULL))
);
CREATE INDEX ON memberships (org_id);
CREATE UNIQUE INDEX one_company_a_user ON memberships (user_id) WHERE status = 'active';
