import type { Listing } from '@/types/directory.types';
import type { Language } from '@/types/preferences.types';

import { getListingName } from './listing-text';

/** A person's surname, or the first two words of a business, for a label under an avatar. */
export function getShortName(listing: Listing, language: Language): string {
  const name = getListingName(listing, language);
  const words = name.trim().split(/\s+/);
  if (listing.lastName && name.includes(listing.lastName)) return listing.lastName;
  const isPerson = listing.kind === 'residential' || Boolean(listing.lastName);
  return (isPerson ? words.slice(-1) : words.slice(0, 2)).join(' ');
}

/** The listing's name in the other script than `shownName`, or an empty string. */
export function getOtherName({ displayName, hebrewName }: Listing, shownName: string): string {
  return [displayName, hebrewName].find((name) => name !== shownName) ?? '';
}
