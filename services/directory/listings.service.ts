import type {
  BusinessTypeCount,
  DialPadListingMatch,
  DialPadRequest,
  Listing,
  ListingMatch,
  SearchRequest,
  SearchResult,
  SimilarSearchResult,
} from '@/types/directory.types';

/** An omitted `communityIds` means every installed community. */
export interface ListingsService {
  /** Name matches first, then alphabetical. Rejects with `queryTooLong` above 200 characters. */
  searchListings(request: SearchRequest): Promise<SearchResult>;
  /** Closest first. Fills what `exactResult`, the result of the same request, leaves of the limit. */
  findSimilarListings(
    request: SearchRequest,
    exactResult: SearchResult,
  ): Promise<SimilarSearchResult>;
  /** At most 50: number matches, then T9 name matches, each with the selected communities first. */
  findDialPadMatches(request: DialPadRequest): Promise<DialPadListingMatch[]>;
  /** The listings of each of `matchNumbers` that has any, best first, read with one query. */
  findListingsByNumbers(matchNumbers: readonly string[]): Promise<Map<string, ListingMatch[]>>;
  /** In the order of `listingIds`, without those that are not installed. */
  getListingsByIds(listingIds: readonly string[]): Promise<Listing[]>;
  /** The selected communities first, and alphabetical within a community. */
  listEmergencyListings(communityIds?: readonly string[]): Promise<Listing[]>;
  /** The most frequent first. */
  listBusinessTypes(communityIds?: readonly string[]): Promise<BusinessTypeCount[]>;
  /** The size of the database and the caller ID snapshot. */
  getStorageBytes(): Promise<number>;
}
