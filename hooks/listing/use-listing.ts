import { useCallback } from 'react';

import { useDirectoryRevision } from '@/hooks/use-directory-state';
import { useQuery, type Query } from '@/hooks/use-query';
import { useServices } from '@/hooks/use-services';
import type { Listing } from '@/types/directory.types';

/** Follows directory updates. `data` is null if the listing is not installed. */
export function useListing(listingId: string): Query<Listing | null> {
  const { listings } = useServices();
  const load = useCallback(
    async () => (await listings.getListingsByIds([listingId]))[0] ?? null,
    [listings, listingId],
  );
  return useQuery('load listing', load, useDirectoryRevision());
}
