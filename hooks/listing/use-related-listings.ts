import { useCallback } from 'react';

import { useDirectoryRevision, useDirectoryState } from '@/hooks/use-directory-state';
import { useQuery } from '@/hooks/use-query';
import { useServices } from '@/hooks/use-services';
import type { ContactPhone } from '@/types/contact.types';
import type { Listing, ListingMatch } from '@/types/directory.types';

/** The listings other than `ownListing` that have one of `phones`, each listed once. */
export function useRelatedListings(phones: ContactPhone[], ownListing?: Listing): ListingMatch[] {
  const { listings, regions } = useServices();
  const ownListingId = ownListing?.id;
  const country = useDirectoryState(
    ({ communities }) => communities.find(({ id }) => id === ownListing?.communityId)?.countryCode,
  );

  const load = useCallback(async () => {
    const matchNumbers = phones.flatMap(({ number }) => regions.getMatchNumbers(number, country));
    const matchesByNumber = await listings.findListingsByNumbers(matchNumbers);
    const matchesByListingId = new Map<string, ListingMatch>();
    for (const match of matchNumbers.flatMap((number) => matchesByNumber.get(number) ?? [])) {
      const { id } = match.listing;
      if (id !== ownListingId && !matchesByListingId.has(id)) matchesByListingId.set(id, match);
    }
    return [...matchesByListingId.values()];
  }, [country, listings, ownListingId, phones, regions]);

  return useQuery('find related listings', load, useDirectoryRevision()).data ?? [];
}
