import { MAX_SEARCH_RESULTS } from '@/config/directory-limits';
import { createSearchFilter, type ListingFilter } from '@/database/directory/listing-filter';
import { getFieldText } from '@/database/directory/listing-indexer';
import { selectListingsByRowIds } from '@/database/directory/listing.queries';
import { selectMatchingRowIds } from '@/database/directory/search.queries';
import { selectCommunityIndexes } from '@/database/directory/subscription.queries';
import type {
  Listing,
  SearchRequest,
  SearchResult,
  SimilarSearchResult,
} from '@/types/directory.types';
import type { SqliteConnection } from '@/types/sqlite.types';
import type { SearchQuery } from '@/utils/text/search-query';
import { getSearchableWords } from '@/utils/text/words';

import { parseRequestText } from './search-listings';
import { findSubstitutes, type Substitute } from './word-substitutes';

interface ScoredListing {
  listing: Listing;
  /** The closest substitute for each query word that the listing lacks. */
  substitutes: Substitute[];
  distance: number;
}

/** Each filter admits this many times the substitutes of the one before it. */
const FILTER_GROWTH_FACTOR = 4;

/** Returns ever wider filters, so that distant words cannot use up the limit before close ones. */
function createFilters(
  query: SearchQuery,
  request: SearchRequest,
  substitutes: readonly Substitute[],
): ListingFilter[] {
  const filters: ListingFilter[] = [];
  for (
    let count = substitutes.length;
    count > 0;
    count = Math.floor(count / FILTER_GROWTH_FACTOR)
  ) {
    const closest = substitutes.slice(0, count);
    filters.unshift(
      createSearchFilter(query, request, (word) =>
        closest.filter(({ queryWord }) => queryWord === word),
      ),
    );
  }
  return filters;
}

function scoreListing(
  listing: Listing,
  substitutesByQueryWord: Map<string, Substitute[]>,
): ScoredListing {
  const words = {
    name: getSearchableWords(getFieldText(listing, 'name')),
    other: getSearchableWords(getFieldText(listing, 'other')),
  };
  const scored: ScoredListing = { listing, substitutes: [], distance: 0 };
  substitutesByQueryWord.forEach((substitutes, queryWord) => {
    if ([...words.name, ...words.other].some((word) => word.startsWith(queryWord))) return;
    const substitute = substitutes.find(({ field, word }) => words[field].includes(word));
    if (!substitute) return;
    scored.substitutes.push(substitute);
    scored.distance += substitute.distance;
  });
  return scored;
}

export async function findSimilarListings(
  connection: SqliteConnection,
  request: SearchRequest,
  exactResult: SearchResult,
): Promise<SimilarSearchResult> {
  const query = parseRequestText(request);
  if (exactResult.isLimitReached) return { listings: [], isLimitReached: true, matchedWords: [] };

  const communityIndexes = await selectCommunityIndexes(connection, request.communityIds);
  const substitutes = await findSubstitutes(connection, communityIndexes, query);
  const tiers = createFilters(query, request, substitutes).map((filter) => ({
    filter,
    communityIndexes,
  }));
  // Every filter also matches the exact results, so the limit is that of both groups.
  const rowIds = await selectMatchingRowIds(connection, tiers, MAX_SEARCH_RESULTS + 1);

  const exactIds = new Set(exactResult.listings.map((listing) => listing.id));
  const substitutesByQueryWord = new Map<string, Substitute[]>();
  for (const s of substitutes)
    substitutesByQueryWord.set(s.queryWord, [
      ...(substitutesByQueryWord.get(s.queryWord) ?? []),
      s,
    ]);
  const scoredListings = (await selectListingsByRowIds(connection, rowIds))
    .filter((listing) => !exactIds.has(listing.id))
    .map((listing) => scoreListing(listing, substitutesByQueryWord))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SEARCH_RESULTS - exactResult.listings.length);
  const matchedWords = scoredListings.flatMap((scored) =>
    scored.substitutes.map(({ matchedText }) => matchedText),
  );
  return {
    listings: scoredListings.map((scored) => scored.listing),
    isLimitReached: rowIds.length > MAX_SEARCH_RESULTS,
    matchedWords: [...new Set(matchedWords)],
  };
}
