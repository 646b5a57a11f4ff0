import type { DatabaseDefinition } from '@/database/open-database';

/** A listing's row id is its community's index times this, plus its rank by name. */
export const ROW_IDS_PER_COMMUNITY = 1_000_000;

/** Each installed community also has a full-text table; see `search-index.ts`. */
export const DIRECTORY_DATABASE: DatabaseDefinition = {
  name: 'directory.db',
  migrations: [
    `CREATE TABLE community (
      id TEXT PRIMARY KEY,
      catalog_index INTEGER, -- Null if the server no longer lists the community.
      community_json TEXT NOT NULL
    );

    CREATE TABLE subscription (
      community_index INTEGER PRIMARY KEY,
      community_id TEXT NOT NULL UNIQUE,
      status TEXT NOT NULL,
      installed_version INTEGER,
      installed_sha256 TEXT,
      installed_listing_count INTEGER NOT NULL,
      last_checked_at TEXT,
      failure_reason TEXT
    );

    CREATE TABLE listing (
      row_id INTEGER PRIMARY KEY,
      sort_key TEXT NOT NULL,
      phone_digits TEXT NOT NULL, -- Each form of each phone number.
      numeric_words TEXT NOT NULL, -- Each word that starts with a digit, after a space.
      is_emergency INTEGER NOT NULL,
      community_index INTEGER NOT NULL,
      id TEXT NOT NULL,
      record TEXT NOT NULL,
      UNIQUE (id, community_index)
    );
    CREATE INDEX emergency_listing ON listing (community_index) WHERE is_emergency;

    CREATE TABLE listing_number (
      match_key TEXT NOT NULL,
      match_number TEXT NOT NULL,
      row_id INTEGER NOT NULL,
      phone_index INTEGER NOT NULL,
      PRIMARY KEY (match_key, match_number, row_id)
    ) WITHOUT ROWID;

    CREATE TABLE business_type (
      community_index INTEGER NOT NULL,
      name TEXT NOT NULL,
      listing_count INTEGER NOT NULL,
      PRIMARY KEY (community_index, name)
    ) WITHOUT ROWID;

    CREATE TABLE community_word (
      word TEXT NOT NULL,
      field TEXT NOT NULL,
      community_index INTEGER NOT NULL,
      PRIMARY KEY (word, field, community_index)
    ) WITHOUT ROWID;

    CREATE TABLE word_key (
      phonetic_key TEXT NOT NULL,
      word TEXT NOT NULL,
      PRIMARY KEY (phonetic_key, word)
    ) WITHOUT ROWID;

    CREATE VIRTUAL TABLE word_trigram USING fts5(
      word, detail = none, columnsize = 0, tokenize = 'trigram case_sensitive 1'
    );

    CREATE TABLE caller_id_snapshot (size_bytes INTEGER NOT NULL);
    INSERT INTO caller_id_snapshot VALUES (0)`,
  ],
};
