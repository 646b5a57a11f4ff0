import { MAX_SEARCH_RESULTS } from '@/config/directory-limits';
import { getListingWords, WORD_FIELDS } from '@/database/directory/listing-fields';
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
import { groupBy } from '@/utils/group-by';
import { getQueryWords } from '@/utils/text/search-query';

import { parseRequestText } from './search-listings';
import { findSubstitutes, type Substitute } from './word-substitutes';

interface ScoredListing {
  listing: Listing;
  matchedWords: string[];
  /** The sum over the query words that the listing lacks, each with its closest substitute. */
  distance: number;
}

/** Starting with a few substitutes avoids the cost of many, when a few already fill the limit. */
const PROBE_GROWTH_FACTOR = 8;
/** Substitutes this close to each other need not be told apart at the limit. */
const DISTANCE_TOLERANCE = 0.05;

/**
 * Returns how many of the closest `substitutes` each tier admits, so that distant words cannot
 * displace close ones: the most whose matches fit the limit, then enough to fill it.
 */
async function findTierSizes(
  substitutes: readonly Substitute[],
  exceedsLimit: (substituteCount: number) => Promise<boolean>,
): Promise<number[]> {
  const getDistance = (index: number): number => substitutes[index]?.distance ?? Infinity;
  let fittingCount = 0;
  let exceedingCount = Infinity;
  while (getDistance(exceedingCount - 1) - getDistance(fittingCount) > DISTANCE_TOLERANCE) {
    const count = Math.min(
      Math.max(fittingCount, 1) * PROBE_GROWTH_FACTOR,
      Math.floor((fittingCount + exceedingCount) / 2),
      substitutes.length,
    );
    if (await exceedsLimit(count)) exceedingCount = count;
    else if (count === substitutes.length) return [count];
    else fittingCount = count;
  }
  return [fittingCount, exceedingCount].filter((count) => count > 0);
}

function scoreListing(
  listing: Listing,
  queryWords: readonly string[],
  substitutesByWord: Map<string, Substitute[]>,
): ScoredListing {
  const words = getListingWords(listing);
  const matches = WORD_FIELDS.flatMap((field) =>
    words[field]
      .flatMap((word) => substitutesByWord.get(word) ?? [])
      .filter((substitute) => substitute.field === field),
  );
  let distance = 0;
  for (const queryWord of queryWords) {
    const distances = matches
      .filter((match) => match.queryWord === queryWord)
      .map((match) => match.distance);
    const hasQueryWord = [...words.name, ...words.other].some((word) => word.startsWith(queryWord));
    if (!hasQueryWord && distances.length > 0) distance += Math.min(...distances);
  }
  return { listing, matchedWords: matches.map((match) => match.matchedText), distance };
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

  const createTier = (substituteCount: number): SearchTier => ({
    filter: createSearchFilter(query, request, substitutes.slice(0, substituteCount)),
    communityIndexes,
  });
  // Every tier also matches the exact results, so the limit is that of both groups together.
  const tierSizes = await findTierSizes(substitutes, (substituteCount) =>
    hasMoreMatchesThan(connection, createTier(substituteCount), MAX_SEARCH_RESULTS),
  );
  const tiers = tierSizes.map(createTier);
  const rowIds = await selectMatchingRowIds(connection, tiers, MAX_SEARCH_RESULTS + 1);

  const exactIds = new Set(exactResult.listings.map((listing) => listing.id));
  const substitutesByWord = groupBy(substitutes, (substitute) => substitute.word);
  const scoredListings = (await selectListingsByRowIds(connection, rowIds))
    .filter((listing) => !exactIds.has(listing.id))
    .map((listing) => scoreListing(listing, queryWords, substitutesByWord))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SEARCH_RESULTS - exactResult.listings.length);
  return {
    listings: scoredListings.map((scored) => scored.listing),
    isLimitReached: rowIds.length > MAX_SEARCH_RESULTS,
    matchedWords: [...new Set(scoredListings.flatMap((scored) => scored.matchedWords))],
  };
}
