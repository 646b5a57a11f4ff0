import { selectValue } from '@/database/select-value';
import type { SqliteConnection } from '@/types/sqlite.types';

async function sortByName(
  connection: SqliteConnection,
  rowIds: readonly number[],
  limit: number,
): Promise<number[]> {
  const json = await selectValue<string>(
    connection,
    `SELECT json_group_array(row_id ORDER BY sort_key, row_id) AS value FROM (
      SELECT row_id, sort_key FROM json_each(?) CROSS JOIN listing ON row_id = value
      ORDER BY sort_key, row_id LIMIT ?)`,
    [JSON.stringify(rowIds), limit],
  );
  return JSON.parse(json);
}

/**
 * Returns a superset of the first `limit` rows, and reads only the first name of each block of rows.
 * Among the blocks that start first, all but the last of each list are full and lie wholly before
 * every other block, so they alone hold `limit` rows.
 */
async function selectCandidates(
  connection: SqliteConnection,
  lists: readonly number[][],
  limit: number,
): Promise<number[]> {
  const blockSize = Math.ceil(Math.sqrt(limit));
  const blocksByFirstRowId = new Map<number, number[]>();
  for (const list of lists) {
    for (let start = 0; start < list.length; start += blockSize) {
      const block = list.slice(start, start + blockSize);
      blocksByFirstRowId.set(Math.min(...block), block);
    }
  }
  const neededBlockCount = Math.ceil(limit / blockSize) + lists.length;
  if (blocksByFirstRowId.size <= neededBlockCount) return lists.flat();
  const firstRowIds = await sortByName(
    connection,
    [...blocksByFirstRowId.keys()],
    neededBlockCount,
  );
  return firstRowIds.flatMap((rowId) => blocksByFirstRowId.get(rowId) ?? []);
}

/** Returns the first `limit` row ids by name. Each of `lists` is one community's, in order. */
export async function mergeByName(
  connection: SqliteConnection,
  lists: readonly number[][],
  limit: number,
): Promise<number[]> {
  if (lists.length <= 1) return lists.flat().slice(0, limit);
  return sortByName(connection, await selectCandidates(connection, lists, limit), limit);
}
