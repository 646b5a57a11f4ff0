import { MAX_SEARCH_RESULTS } from '@/config/directory-limits';
import { getListingWords } from '@/database/directory/listing-fields';
import { createSearchFilter } from '@/database/directory/listing-filter';
import { selectListingsByRowIds } from '@/database/directory/listing.queries';
import {
  hasMoreMatchesThan,
  selectMatchingRowIds,
  type SearchTier,
} from '@/database/directory/search.queries';
import { selectCommunityIndexes } from '@/database/directory/subscription.queries';
import type {
  Listing,
  SearchRequest,
  SearchResult,
  SimilarSearchResult,
} from '@/types/directory.types';
import type { SqliteConnection } from '@/types/sqlite.types';
import { getQueryWords } from '@/utils/text/search-query';

import { parseRequestText } from './search-listings';
import { findSubstitutes, type Substitute } from './word-substitutes';

interface ScoredListing {
  listing: Listing;
  matchedWords: string[];
  /** The sum over the query words that the listing lacks, each with its closest substitute. */
  distance: number;
}

/**
 * Returns row ids up to one past the limit, without letting distant words displace close ones:
 * it bisects for the most substitutes whose matches all fit, and fills up from one more.
 * Every tier also matches the exact results, so this is the limit of both groups.
 */
async function selectClosestRowIds(
  connection: SqliteConnection,
  substituteCount: number,
  createTier: (closestCount: number) => SearchTier,
): Promise<number[]> {
  const limit = MAX_SEARCH_RESULTS + 1;
  const exceedsLimit = (count: number): Promise<boolean> =>
    hasMoreMatchesThan(connection, createTier(count), MAX_SEARCH_RESULTS);
  if (!(await exceedsLimit(substituteCount))) {
    return selectMatchingRowIds(connection, [createTier(substituteCount)], limit);
  }
  let fittingCount = 0;
  let exceedingCount = substituteCount;
  while (exceedingCount - fittingCount > 1) {
    const count = Math.floor((fittingCount + exceedingCount) / 2);
    if (await exceedsLimit(count)) exceedingCount = count;
    else fittingCount = count;
  }
  return selectMatchingRowIds(connection, [fittingCount, exceedingCount].map(createTier), limit);
}

function scoreListing(
  listing: Listing,
  queryWords: readonly string[],
  substitutes: readonly Substitute[],
): ScoredListing {
  const words = getListingWords(listing);
  const scored: ScoredListing = { listing, matchedWords: [], distance: 0 };
  for (const queryWord of queryWords) {
    const matches = substitutes.filter(
      (substitute) =>
        substitute.queryWord === queryWord && words[substitute.field].includes(substitute.word),
    );
    const hasQueryWord = [...words.name, ...words.other].some((word) => word.startsWith(queryWord));
    scored.matchedWords.push(...matches.map((match) => match.matchedText));
    if (!hasQueryWord) scored.distance += matches[0]?.distance ?? 0;
  }
  return scored;
}

export async function findSimilarListings(
  connection: SqliteConnection,
  request: SearchRequest,
  exactResult: SearchResult,
): Promise<SimilarSearchResult> {
  if (exactResult.isLimitReached) return { listings: [], isLimitReached: true, matchedWords: [] };
  const query = parseRequestText(request);
  const queryWords = getQueryWords(query);
  const communityIndexes = await selectCommunityIndexes(connection, request.communityIds);
  const substitutes = await findSubstitutes(connection, communityIndexes, queryWords);
  if (substitutes.length === 0) return { listings: [], isLimitReached: false, matchedWords: [] };
  const rowIds = await selectClosestRowIds(connection, substitutes.length, (closestCount) => ({
    filter: createSearchFilter(query, request, substitutes.slice(0, closestCount)),
    communityIndexes,
  }));

  const exactIds = new Set(exactResult.listings.map((listing) => listing.id));
  const scoredListings = (await selectListingsByRowIds(connection, rowIds))
    .filter((listing) => !exactIds.has(listing.id))
    .map((listing) => scoreListing(listing, queryWords, substitutes))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SEARCH_RESULTS - exactResult.listings.length);
  return {
    listings: scoredListings.map((scored) => scored.listing),
    isLimitReached: rowIds.length > MAX_SEARCH_RESULTS,
    matchedWords: [...new Set(scoredListings.flatMap((scored) => scored.matchedWords))],
  };
}
