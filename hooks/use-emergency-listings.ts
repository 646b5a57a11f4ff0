import { useCallback } from 'react';

import type { Listing } from '@/types/directory.types';
import { sortEmergencyListings } from '@/utils/listing/emergency-listings';

import { useDirectoryRevision } from './use-directory-state';
import { usePreference } from './use-preference';
import { useQuery, type Query } from './use-query';
import { useServices } from './use-services';

/** The volunteer organisations of the selected communities. */
export function useEmergencyListings(): Query<Listing[]> {
  const { listings } = useServices();
  const communityIds = usePreference('communities');
  const load = useCallback(
    async () =>
      sortEmergencyListings(await listings.listEmergencyListings(communityIds), communityIds),
    [listings, communityIds],
  );
  return useQuery('list emergency listings', load, useDirectoryRevision());
}
