import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  deleteFavourite,
  insertFavourite,
  selectFavourites,
} from '@/database/user/favourite.queries';
import type { UserDatabase } from '@/database/user/user-database';

interface FavouritesState {
  /** Oldest first. An id stays while its listing is not installed. */
  listingIds: string[];
}

export interface FavouritesService {
  store: StoreApi<FavouritesState>;
  loadFavourites(): Promise<void>;
  setFavourite(listingId: string, isFavourite: boolean): Promise<void>;
}

export function createFavouritesService({
  userDatabase,
}: {
  userDatabase: UserDatabase;
}): FavouritesService {
  const store = createStore<FavouritesState>(() => ({ listingIds: [] }));

  async function loadFavourites(): Promise<void> {
    const favourites = await userDatabase.runRead(selectFavourites);
    store.setState({ listingIds: favourites.map((favourite) => favourite.listingId) });
  }

  async function setFavourite(listingId: string, isFavourite: boolean): Promise<void> {
    await userDatabase.runWrite((connection) =>
      isFavourite
        ? insertFavourite(connection, { listingId, addedAt: new Date().toISOString() })
        : deleteFavourite(connection, listingId),
    );
    await loadFavourites();
  }

  return { store, loadFavourites, setFavourite };
}
