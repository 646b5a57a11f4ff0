/** Append to this list; a released entry never changes. */
export const USER_MIGRATIONS = [
  `
  CREATE TABLE favourite (listing_id TEXT PRIMARY KEY, added_at TEXT NOT NULL);

  CREATE TABLE notice (id TEXT PRIMARY KEY, community_id TEXT NOT NULL, notice_json TEXT NOT NULL);
  CREATE TABLE notice_fetch (community_id TEXT PRIMARY KEY, fetched_at TEXT NOT NULL);

  -- Marks have no foreign key: they outlive the notice rows, which each fetch replaces.
  CREATE TABLE notice_read (notice_id TEXT PRIMARY KEY, read_at TEXT NOT NULL);
  CREATE TABLE notice_notification (
    notice_id TEXT PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('held', 'done'))
  );
  `,
];
