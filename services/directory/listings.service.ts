import {
  selectBusinessTypes,
  selectEmergencyListings,
  selectListingsByIds,
} from '@/database/directory/listing.queries';
import { selectListedNumbers } from '@/database/directory/number.queries';
import { selectStorageBytes } from '@/database/directory/storage.queries';
import {
  selectCommunityIndexes,
  selectInstalledCommunities,
} from '@/database/directory/subscription.queries';
import type { PreferencesService } from '@/services/preferences.service';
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
import type { SqliteConnection } from '@/types/sqlite.types';

import { findDialPadMatches } from './dial-pad-matches';
import type { DirectoryService } from './directory.service';
import { rankListedNumbers } from './rank-listed-numbers';
import { searchListings } from './search-listings';
import { findSimilarListings } from './similar-listings';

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

interface ListingsServiceOptions {
  directory: Pick<DirectoryService, 'database'>;
  preferences: Pick<PreferencesService, 'store'>;
}

export function createListingsService({
  directory: { database },
  preferences,
}: ListingsServiceOptions): ListingsService {
  const getSelectedIds = (): string[] => preferences.store.getState().communities;

  /** Resolves the indexes of the selected communities, and those of the others. */
  async function selectCommunityGroups(
    connection: SqliteConnection,
    communityIds: readonly string[] | undefined,
  ): Promise<number[][]> {
    const communities = await selectInstalledCommunities(connection, communityIds);
    return [true, false].map((isSelected) =>
      communities
        .filter(({ communityId }) => getSelectedIds().includes(communityId) === isSelected)
        .map(({ communityIndex }) => communityIndex),
    );
  }

  return {
    searchListings: (request) =>
      database.runRead((connection) => searchListings(connection, request)),
    findSimilarListings: (request, exactResult) =>
      database.runBackgroundRead((connection) =>
        findSimilarListings(connection, request, exactResult),
      ),
    findDialPadMatches: ({ digits, communityIds }) =>
      database.runRead(async (connection) => {
        const communityGroups = await selectCommunityGroups(connection, communityIds);
        return findDialPadMatches(connection, digits, communityGroups);
      }),
    findListingsByNumbers: (matchNumbers) =>
      database.runRead(async (connection) =>
        rankListedNumbers(await selectListedNumbers(connection, matchNumbers), getSelectedIds()),
      ),
    getListingsByIds: (listingIds) =>
      database.runRead((connection) => selectListingsByIds(connection, listingIds)),
    listEmergencyListings: (communityIds) =>
      database.runRead(async (connection) => {
        const communityGroups = await selectCommunityGroups(connection, communityIds);
        return selectEmergencyListings(connection, communityGroups.flat());
      }),
    listBusinessTypes: (communityIds) =>
      database.runRead(async (connection) =>
        selectBusinessTypes(connection, await selectCommunityIndexes(connection, communityIds)),
      ),
    getStorageBytes: () => database.runRead(selectStorageBytes),
  };
}
