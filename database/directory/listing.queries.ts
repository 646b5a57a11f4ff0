import type { BusinessTypeCount, Listing } from '@/types/directory.types';
import type { SqliteConnection } from '@/types/sqlite.types';

import { decodeListing, type ListingRow } from './listing-record';
import { getBusinessTypeToken } from './search-index';

/** Returns, for each of `values` in turn, the listings for which `condition` on `value` holds. */
async function selectListings(
  connection: SqliteConnection,
  condition: string,
  values: readonly (string | number)[],
): Promise<Listing[]> {
  if (values.length === 0) return [];
  const rows = await connection.selectRows<ListingRow>(
    `SELECT listing.id, record FROM json_each(?) CROSS JOIN listing
    WHERE ${condition} ORDER BY key, row_id`,
    [JSON.stringify(values)],
  );
  return rows.map(decodeListing);
}

export function selectListingsByRowIds(
  connection: SqliteConnection,
  rowIds: readonly number[],
): Promise<Listing[]> {
  return selectListings(connection, 'row_id = value', rowIds);
}

/** A listing that moved is in two communities until both are updated; it is returned once. */
export function selectListingsByIds(
  connection: SqliteConnection,
  listingIds: readonly string[],
): Promise<Listing[]> {
  const condition = 'row_id = (SELECT row_id FROM listing WHERE id = value)';
  return selectListings(connection, condition, listingIds);
}

export function selectEmergencyListings(
  connection: SqliteConnection,
  communityIndexes: readonly number[],
): Promise<Listing[]> {
  return selectListings(connection, 'is_emergency AND community_index = value', communityIndexes);
}

/** Spellings of one type are counted together, under the most frequent one. */
export async function selectBusinessTypes(
  connection: SqliteConnection,
  communityIndexes: readonly number[],
): Promise<BusinessTypeCount[]> {
  const spellings = await connection.selectRows<BusinessTypeCount>(
    `SELECT name AS businessType, sum(listing_count) AS listingCount FROM business_type
    WHERE community_index IN (SELECT value FROM json_each(?))
    GROUP BY name ORDER BY listingCount DESC, name`,
    [JSON.stringify(communityIndexes)],
  );
  const typesByToken = new Map<string, BusinessTypeCount>();
  for (const { businessType, listingCount } of spellings) {
    const token = getBusinessTypeToken(businessType);
    const type = typesByToken.get(token);
    if (type) type.listingCount += listingCount;
    else typesByToken.set(token, { businessType, listingCount });
  }
  return [...typesByToken.values()].sort(
    (first, second) => second.listingCount - first.listingCount,
  );
}
