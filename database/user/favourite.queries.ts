import type { SqliteConnection } from '@/types/sqlite.types';

export interface Favourite {
  listingId: string;
  addedAt: string;
}

/** Returns the favourites in the order in which they were added. */
export function selectFavourites(connection: SqliteConnection): Promise<Favourite[]> {
  return connection.selectRows(
    'SELECT listing_id AS listingId, added_at AS addedAt FROM favourite ORDER BY rowid',
  );
}

export function insertFavourite(connection: SqliteConnection, favourite: Favourite): Promise<void> {
  return connection.runStatement('INSERT OR IGNORE INTO favourite VALUES (?, ?)', [
    favourite.listingId,
    favourite.addedAt,
  ]);
}

export function deleteFavourite(connection: SqliteConnection, listingId: string): Promise<void> {
  return connection.runStatement('DELETE FROM favourite WHERE listing_id = ?', [listingId]);
}
