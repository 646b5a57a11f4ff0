import type { Listing } from '@/types/directory.types';
import { normalizeText } from '@/utils/text/normalize';

/** In order of urgency. */
const CATEGORIES = ['medical', 'safety', 'other'] as const;

const MEDICAL_WORD = /hat?[sz][ao]l[ao]|ambulance|medical|הצלה|אמבולנס|רפוא/;
const SAFETY_WORD = /shomrim|she?mira|patrol|safety|security|שומרימ|שמירה|משמר/;

/** Listings have no such field, so the category is read from the names and keywords. */
export function getEmergencyCategory(listing: Listing): (typeof CATEGORIES)[number] {
  const text = normalizeText(
    [listing.displayName, listing.hebrewName, ...listing.keywords].join(' '),
  );
  if (MEDICAL_WORD.test(text)) return 'medical';
  return SAFETY_WORD.test(text) ? 'safety' : 'other';
}

/** Orders `listings` by `communityIds`, with medical help first in each community. */
export function sortEmergencyListings(
  listings: readonly Listing[],
  communityIds: readonly string[],
): Listing[] {
  const getRank = (listing: Listing): number =>
    communityIds.indexOf(listing.communityId) * CATEGORIES.length +
    CATEGORIES.indexOf(getEmergencyCategory(listing));
  return [...listings].sort((first, second) => getRank(first) - getRank(second));
}
