import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Listing } from '@/types/directory.types';

import { useDirectoryRevision } from './use-directory-state';
import { useQuery } from './use-query';
import { useServices } from './use-services';

/** The favourites whose community is installed. Empty while they load and if they cannot. */
export function useFavouriteListings(): Listing[] {
  const { favourites, listings } = useServices();
  const listingIds = useStore(favourites.store, (state) => state.listingIds);
  const load = useCallback(() => listings.getListingsByIds(listingIds), [listings, listingIds]);
  return useQuery('load favourite listings', load, useDirectoryRevision()).data ?? [];
}
