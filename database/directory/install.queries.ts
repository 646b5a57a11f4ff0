import type { SqliteConnection } from '@/types/sqlite.types';

import { ROW_IDS_PER_COMMUNITY } from './definition';
import type { StagedListing } from './listing-indexer';
import { getCreateSearchTableSql, getSearchTableName } from './search-index';

export async function deleteListings(
  connection: SqliteConnection,
  communityIndex: number,
): Promise<void> {
  const firstRowId = communityIndex * ROW_IDS_PER_COMMUNITY;
  const isInCommunity = `row_id BETWEEN ${firstRowId} AND ${firstRowId + ROW_IDS_PER_COMMUNITY - 1}`;
  await connection.executeScript(`
    DROP TABLE IF EXISTS ${getSearchTableName(communityIndex)};
    DELETE FROM listing WHERE ${isInCommunity};
    DELETE FROM listing_number WHERE ${isInCommunity};
    DELETE FROM business_type WHERE community_index = ${communityIndex};
    DELETE FROM community_word WHERE community_index = ${communityIndex}`);
}

/** Not a temporary table, which SQLite keeps in memory on Android. */
export async function createStagingTable(connection: SqliteConnection): Promise<void> {
  await connection.executeScript(`CREATE TABLE staged_listing (
    sort_key, id, phone_digits, numeric_words, is_emergency, business_type, numbers, record, tokens,
    UNIQUE (id)
  )`);
}

export async function stageListings(
  connection: SqliteConnection,
  listings: readonly StagedListing[],
): Promise<void> {
  // Without MATERIALIZED, json_each would serialize `value` again for each column.
  await connection.runStatement(
    `WITH line AS MATERIALIZED (SELECT value FROM json_each(?))
    INSERT INTO staged_listing
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
      value ->> 6, value ->> 7, value ->> 8
    FROM line`,
    [JSON.stringify(listings)],
  );
}

/**
 * Moves the staged listings to a community that has none, and drops the staging table.
 * The full-text table never changes afterwards, so its segments are merged once, at the end.
 */
export async function insertStagedListings(
  connection: SqliteConnection,
  communityIndex: number,
): Promise<void> {
  const searchTable = getSearchTableName(communityIndex);
  const rowId = `${communityIndex * ROW_IDS_PER_COMMUNITY} + name_rank`;
  const rankedListings = 'staged_order CROSS JOIN staged_listing ON staged_listing.rowid = line';
  await connection.executeScript(`
    CREATE TEMP TABLE staged_order (name_rank INTEGER PRIMARY KEY, line INTEGER);
    INSERT INTO staged_order (line) SELECT rowid FROM staged_listing ORDER BY sort_key, id;

    INSERT INTO listing
    SELECT ${rowId}, sort_key, phone_digits, numeric_words, is_emergency, ${communityIndex}, id, record
    FROM ${rankedListings} ORDER BY name_rank;

    INSERT OR IGNORE INTO listing_number
    SELECT value ->> 0, value ->> 1, ${rowId}, key
    FROM ${rankedListings} CROSS JOIN json_each(numbers) ORDER BY 1, 2, 3, 4;

    INSERT INTO business_type
    SELECT ${communityIndex}, business_type, count(*)
    FROM staged_listing WHERE business_type IS NOT NULL GROUP BY business_type;

    ${getCreateSearchTableSql(communityIndex)};
    INSERT INTO ${searchTable} (${searchTable}, rank) VALUES ('automerge', 0), ('crisismerge', 256);
    INSERT INTO ${searchTable} (rowid, tokens)
    SELECT ${rowId}, tokens FROM ${rankedListings} ORDER BY name_rank;
    INSERT INTO ${searchTable} (${searchTable}) VALUES ('optimize');

    DROP TABLE staged_order;
    DROP TABLE staged_listing`);
}
