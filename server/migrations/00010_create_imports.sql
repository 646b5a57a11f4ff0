-- The state of spreadsheet imports. Documents are listings with their phones, as JSON.

-- +goose Up

-- A file between its preview and its import. It is kept here so that any replica can apply it.
CREATE TABLE uploads (
  id text PRIMARY KEY DEFAULT generate_id(),
  community_id text NOT NULL REFERENCES communities ON DELETE CASCADE,
  file_name text NOT NULL,
  content bytea COMPRESSION lz4 NOT NULL,
  preview json NOT NULL,
  uploaded_by text NOT NULL,
  uploaded_at timestamptz NOT NULL DEFAULT now()
);

-- The last import of each community, until it is undone.
CREATE TABLE imports (
  id text PRIMARY KEY DEFAULT generate_id(),
  community_id text NOT NULL UNIQUE REFERENCES communities ON DELETE CASCADE,
  file_name text NOT NULL,
  added_count integer NOT NULL,
  changed_count integer NOT NULL,
  removed_count integer NOT NULL,
  imported_by text NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT now()
);

-- Each row holds an array of listings as they were before the import.
CREATE TABLE import_undo_batches (
  import_id text NOT NULL REFERENCES imports ON DELETE CASCADE,
  records json COMPRESSION lz4 NOT NULL
);

CREATE INDEX ON import_undo_batches (import_id);

-- What identifies each listing that an import removed. One that returns in a later import gets
-- back its id, and stays unlisted or keeps its address hidden.
CREATE TABLE former_listings (
  community_id text NOT NULL REFERENCES communities ON DELETE CASCADE,
  listing_id text NOT NULL,
  document json NOT NULL,
  removed_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (listing_id, community_id)
);

CREATE INDEX ON former_listings (community_id);
