import type { SqliteConnection } from '@/types/sqlite.types';

import type { ListingFilter } from './listing-filter';
import { mergeByName } from './name-order.queries';
import { getSearchTableName } from './search-index';

/** A group of results that ranks above the groups after it. */
export interface SearchTier {
  filter: ListingFilter;
  communityIndexes: readonly number[];
}

/** Returns a query that selects `column` from each community's first `limit` matches by name. */
function createMatchQuery(
  column: string,
  { filter, communityIndexes }: SearchTier,
  limit: number,
): { sql: string; parameters: string[] } {
  const parameters = [filter.matchExpression];
  const confirmation = filter.createConfirmation?.((value) => `?${parameters.push(value)}`);
  const join = confirmation
    ? `CROSS JOIN listing ON row_id = search.rowid AND ${confirmation}`
    : '';
  const branches = communityIndexes.map(
    (communityIndex) => `SELECT ${column} FROM (
      SELECT search.rowid AS row_id FROM ${getSearchTableName(communityIndex)}(?1) AS search ${join}
      ORDER BY search.rowid LIMIT ${limit})`,
  );
  return { sql: branches.join(' UNION ALL '), parameters };
}

/** Returns the row ids of the first `limit` matches by name. */
async function selectTierRowIds(
  connection: SqliteConnection,
  tier: SearchTier,
  limit: number,
): Promise<number[]> {
  if (tier.communityIndexes.length === 0) return [];
  const { sql, parameters } = createMatchQuery('json_group_array(row_id) AS rowIds', tier, limit);
  const rows = await connection.selectRows<{ rowIds: string }>(sql, parameters);
  const lists = rows
    .map((row): number[] => JSON.parse(row.rowIds))
    .filter((list) => list.length > 0);
  return mergeByName(connection, lists, limit);
}

/** Cheaper than selecting the matches, because it reads no names. Requires a community. */
export async function hasMoreMatchesThan(
  connection: SqliteConnection,
  tier: SearchTier,
  matchCount: number,
): Promise<boolean> {
  const { sql, parameters } = createMatchQuery('row_id', tier, matchCount + 1);
  const rows = await connection.selectRows(`${sql} LIMIT 1 OFFSET ${matchCount}`, parameters);
  return rows.length > 0;
}

/** Returns at most `limit` distinct row ids: by tier, then by name. */
export async function selectMatchingRowIds(
  connection: SqliteConnection,
  tiers: readonly SearchTier[],
  limit: number,
): Promise<number[]> {
  const rowIds = new Set<number>();
  for (const tier of tiers) {
    if (rowIds.size >= limit) break;
    // A tier can repeat every earlier row, so it needs the whole limit.
    for (const rowId of await selectTierRowIds(connection, tier, limit)) rowIds.add(rowId);
  }
  return [...rowIds].slice(0, limit);
}
