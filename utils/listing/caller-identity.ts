import type { Community, ListingMatch } from '@/types/directory.types';
import type { Language } from '@/types/preferences.types';
import type { CallerIdentity } from '@/types/telecom.types';

import { getAddressLine, getCommunityName, getListingName } from './listing-text';

/** What the call screens show for a listing. */
export function toCallerIdentity(
  { listing, phone }: ListingMatch,
  community: Community | undefined,
  language: Language,
): CallerIdentity {
  // The call screen shows the community below the address.
  const isCityRepeated = listing.city === community?.name || listing.city === community?.hebrewName;
  return {
    source: 'listing',
    name: getListingName(listing, language),
    phoneLabel: phone.label,
    photoUri: null,
    listingId: listing.id,
    kind: listing.kind,
    addressLine: (isCityRepeated ? listing.street : getAddressLine(listing)) || null,
    communityName: community ? getCommunityName(community, language) : null,
  };
}
