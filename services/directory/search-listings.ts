import { MAX_QUERY_LENGTH, MAX_SEARCH_RESULTS } from '@/config/directory-limits';
import {
  createCategoryFilter,
  createNameFilter,
  createSearchFilter,
  type ListingFilter,
} from '@/database/directory/listing-filter';
import { selectListingsByRowIds } from '@/database/directory/listing.queries';
import { selectMatchingRowIds } from '@/database/directory/search.queries';
import { selectCommunityIndexes } from '@/database/directory/subscription.queries';
import type { SearchRequest, SearchResult } from '@/types/directory.types';
import type { SqliteConnection } from '@/types/sqlite.types';
import { parseSearchQuery, type SearchQuery } from '@/utils/text/search-query';

import { DirectoryError } from './directory-error';

/** Throws a DirectoryError if the request's text is over the limit. */
export function parseRequestText({ text }: SearchRequest): SearchQuery {
  if (text.length > MAX_QUERY_LENGTH) {
    const message = `text has ${text.length} characters; the limit is ${MAX_QUERY_LENGTH}`;
    throw new DirectoryError('queryTooLong', message);
  }
  return parseSearchQuery(text);
}

function createFilters(request: SearchRequest): ListingFilter[] {
  const query = parseRequestText(request);
  if (query.tokens.length > 0) {
    return [createNameFilter(query, request), createSearchFilter(query, request)];
  }
  return request.businessType ? [createCategoryFilter(request)] : [];
}

export async function searchListings(
  connection: SqliteConnection,
  request: SearchRequest,
): Promise<SearchResult> {
  const filters = createFilters(request);
  const communityIndexes = await selectCommunityIndexes(connection, request.communityIds);
  const tiers = filters.map((filter) => ({ filter, communityIndexes }));
  const rowIds = await selectMatchingRowIds(connection, tiers, MAX_SEARCH_RESULTS + 1);
  return {
    listings: await selectListingsByRowIds(connection, rowIds.slice(0, MAX_SEARCH_RESULTS)),
    isLimitReached: rowIds.length > MAX_SEARCH_RESULTS,
  };
}
