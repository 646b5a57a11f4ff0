import type { ListingMatch } from '@/types/directory.types';
import type { SqliteConnection, SqlValue } from '@/types/sqlite.types';
import { getMatchKey } from '@/utils/phone/match-number';

import { decodeListing, type ListingRow } from './listing-record';
import { CorruptValueError } from './stored-json';

export interface ListedNumber extends ListingMatch {
  matchKey: string;
  matchNumber: string;
}

interface NumberRow extends ListingRow {
  matchKey: string;
  matchNumber: string;
  phoneIndex: number;
}

function decodeNumberRow(row: NumberRow): ListedNumber {
  const listing = decodeListing(row);
  const phone = listing.phones[row.phoneIndex];
  if (!phone) throw new CorruptValueError(`a listing has no phone at index ${row.phoneIndex}`);
  return { matchKey: row.matchKey, matchNumber: row.matchNumber, listing, phone };
}

async function selectNumbers(
  connection: SqliteConnection,
  condition: string,
  parameters: SqlValue[],
): Promise<ListedNumber[]> {
  const rows = await connection.selectRows<NumberRow>(
    `SELECT match_key AS matchKey, match_number AS matchNumber, phone_index AS phoneIndex, id, record
    FROM listing_number CROSS JOIN listing USING (row_id)
    WHERE ${condition} ORDER BY match_key, match_number`,
    parameters,
  );
  return rows.map(decodeNumberRow);
}

export async function selectListedNumbers(
  connection: SqliteConnection,
  matchNumbers: readonly string[],
): Promise<ListedNumber[]> {
  const candidates = await selectNumbers(
    connection,
    'match_key IN (SELECT value FROM json_each(?))',
    [JSON.stringify(matchNumbers.map(getMatchKey))],
  );
  const requestedNumbers = new Set(matchNumbers);
  return candidates.filter((candidate) => requestedNumbers.has(candidate.matchNumber));
}

/** Returns the first `pageSize` rows after `previousKey`, and every other row with their keys. */
export async function selectListedNumberPage(
  connection: SqliteConnection,
  previousKey: string,
  pageSize: number,
): Promise<ListedNumber[]> {
  const page = await selectNumbers(
    connection,
    `match_key > ?1 AND match_key <= (SELECT max(match_key) FROM (
      SELECT match_key FROM listing_number WHERE match_key > ?1 ORDER BY match_key LIMIT ?2))`,
    [previousKey, pageSize],
  );
  // SQLite trusts the order of a damaged index, and paging through one would never end.
  const isOrdered = page.every(
    ({ matchKey }, index) =>
      matchKey > previousKey && matchKey >= (page[index - 1]?.matchKey ?? ''),
  );
  if (!isOrdered) throw new CorruptValueError('listing_number is not in match_key order');
  return page;
}
