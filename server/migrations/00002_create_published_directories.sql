-- The tables that publish_community writes and the API reads.

-- +goose Up

CREATE TABLE directory_versions (
  community_id text NOT NULL REFERENCES communities ON DELETE CASCADE,
  version integer NOT NULL,
  sha256 text NOT NULL,
  size_bytes bigint NOT NULL,
  listing_count integer NOT NULL,
  changed_count integer NOT NULL,
  removed_count integer NOT NULL,
  published_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  published_by text NOT NULL,
  PRIMARY KEY (community_id, version)
);

-- Holds only the current file of each community: publishing overwrites the previous one.
CREATE TABLE directory_files (
  community_id text PRIMARY KEY,
  version integer NOT NULL,
  content bytea NOT NULL,
  FOREIGN KEY (community_id, version) REFERENCES directory_versions ON DELETE CASCADE
);

-- Uncompressed storage lets the server read a file in chunks without decompressing it each time.
ALTER TABLE directory_files ALTER content SET STORAGE EXTERNAL;

-- The hash of each listing in the current file, from which the next publish derives what changed.
CREATE TABLE published_listings (
  community_id text NOT NULL REFERENCES communities ON DELETE CASCADE,
  listing_id text NOT NULL,
  content_hash bytea,
  updated_version integer NOT NULL,
  PRIMARY KEY (community_id, listing_id)
);

CREATE VIEW published_communities AS
SELECT communities.*, version AS data_version, listing_count, size_bytes, sha256
FROM directory_files
JOIN directory_versions USING (community_id, version)
JOIN communities ON communities.id = community_id;
