-- The accounts of the editors' console. The app has no accounts.

-- +goose Up

CREATE TABLE editors (
  id text PRIMARY KEY DEFAULT generate_id(),
  email text NOT NULL UNIQUE,
  name text NOT NULL,
  password_hash text NOT NULL DEFAULT '',
  is_administrator boolean NOT NULL DEFAULT false,
  is_disabled boolean NOT NULL DEFAULT false,
  CONSTRAINT email_must_be_lower_case CHECK (email = lower(email))
);

COMMENT ON COLUMN editors.password_hash IS 'bcrypt. Empty until the invitation is accepted.';

CREATE TABLE editor_communities (
  editor_id text NOT NULL REFERENCES editors ON DELETE CASCADE,
  community_id text NOT NULL REFERENCES communities ON DELETE CASCADE,
  PRIMARY KEY (editor_id, community_id)
);

-- A JWT names one of these rows, so deleting the row ends the sign-in on every replica.
CREATE TABLE editor_sessions (
  id text PRIMARY KEY,
  editor_id text NOT NULL REFERENCES editors ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- An editor's one valid invitation or password reset link.
CREATE TABLE password_links (
  editor_id text PRIMARY KEY REFERENCES editors ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

-- Keys are HMACs, so the table holds no e-mail or client address.
CREATE TABLE attempt_counters (
  key text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON attempt_counters (expires_at);

-- A trigger, so that disabling an editor in psql has the same effect as in the console.
-- +goose StatementBegin
CREATE FUNCTION revoke_editor_access() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM editor_sessions WHERE editor_id = NEW.id;
  DELETE FROM password_links WHERE editor_id = NEW.id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER revoke_editor_access AFTER UPDATE ON editors
FOR EACH ROW WHEN (NEW.is_disabled OR NEW.password_hash <> OLD.password_hash)
EXECUTE FUNCTION revoke_editor_access();
