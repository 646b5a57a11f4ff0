import type { SqliteConnection } from '@/types/sqlite.types';

import type { ListingFilter } from './listing-filter';
import { getSearchTableName } from './search-index';

/** A group of results that ranks above the groups after it. */
export interface SearchTier {
  filter: ListingFilter;
  communityIndexes: readonly number[];
}

/** Returns the row ids of the first `limit` matches by name. */
async function selectTierRowIds(
  connection: SqliteConnection,
  { filter, communityIndexes }: SearchTier,
  limit: number,
): Promise<number[]> {
  if (communityIndexes.length === 0) return [];
  const parameters = [filter.matchExpression];
  const confirmation = filter.createConfirmation?.((value) => `?${parameters.push(value)}`);
  const branches = communityIndexes.map(
    (communityIndex) => `SELECT * FROM (
      SELECT row_id, sort_key FROM ${getSearchTableName(communityIndex)}(?1) AS search
      CROSS JOIN listing ON row_id = search.rowid
      WHERE ${confirmation ?? 'TRUE'} ORDER BY search.rowid LIMIT ${limit})`,
  );
  const [row] = await connection.selectRows<{ rowIds: string }>(
    `SELECT json_group_array(row_id ORDER BY sort_key, row_id) AS rowIds FROM (
      SELECT * FROM (${branches.join(' UNION ALL ')}) ORDER BY sort_key, row_id LIMIT ${limit})`,
    parameters,
  );
  return JSON.parse(row?.rowIds ?? '[]');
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
