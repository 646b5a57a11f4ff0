import type { Listing } from '@/types/directory.types';
import type { SearchGroup, SearchListItem, SearchResults } from '@/types/search.types';

function addHeader(
  group: SearchGroup,
  rows: SearchListItem[],
  isPartial = false,
): SearchListItem[] {
  if (rows.length === 0) return [];
  return [{ type: 'header', group, resultCount: rows.length, isPartial }, ...rows];
}

function toListingItems(listings: Listing[], matchedWords?: string[]): SearchListItem[] {
  return listings.map((listing, index) => ({
    type: 'listing',
    listing,
    matchedWords,
    isLast: index === listings.length - 1,
  }));
}

/** Contacts, the directory, then similar names, each under a header. An empty group is left out. */
export function toSearchListItems({ exact, similar }: SearchResults): SearchListItem[] {
  const contactItems = exact.contacts.map<SearchListItem>((contact, index) => ({
    type: 'contact',
    contact,
    isLast: index === exact.contacts.length - 1,
  }));
  return [
    ...addHeader('contacts', contactItems, exact.hasMoreContacts),
    ...addHeader('directory', toListingItems(exact.listings), exact.isLimitReached),
    ...addHeader('similar', similar ? toListingItems(similar.listings, similar.matchedWords) : []),
  ];
}
