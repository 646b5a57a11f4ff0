import type { Community, Listing } from '@/types/directory.types';
import type { Language } from '@/types/preferences.types';

function selectName(language: Language, name: string, hebrewName: string | undefined): string {
  return language === 'he' && hebrewName?.trim() ? hebrewName : name;
}

export function getListingName(
  listing: Pick<Listing, 'displayName' | 'hebrewName'>,
  language: Language,
): string {
  return selectName(language, listing.displayName, listing.hebrewName);
}

export function getCommunityName(
  community: Pick<Community, 'name' | 'hebrewName'>,
  language: Language,
): string {
  return selectName(language, community.name, community.hebrewName);
}

/** Returns `street, city`, without the parts that are empty. */
export function getAddressLine({ street, city }: Pick<Listing, 'street' | 'city'>): string {
  return street && city ? `${street}, ${city}` : street || city;
}
