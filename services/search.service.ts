import { MAX_SEARCH_RESULTS } from '@/config/directory-limits';
import type { SearchRequest, SearchResult, SimilarSearchResult } from '@/types/directory.types';
import type { ExactMatches, FurtherMatches, SearchSuggestion } from '@/types/search.types';
import { reportError } from '@/utils/report-error';

import type { ContactsService } from './contacts/contacts.service';
import type { ListingsService } from './directory/listings.service';

/** The contacts' share of the result limit when the directory alone would fill it. */
const RESERVED_CONTACT_COUNT = 50;

/** Contacts, exact listings and similar listings together never exceed `MAX_SEARCH_RESULTS`. */
export interface SearchService {
  /** Contacts have no business type, so a request with one finds none. */
  findExactMatches(request: SearchRequest): Promise<ExactMatches>;
  /** The slower part of a search. `matches` is the result of the same `request`. */
  findFurtherMatches(request: SearchRequest, matches: ExactMatches): Promise<FurtherMatches>;
}

interface SearchServiceOptions {
  contacts: Pick<ContactsService, 'searchContacts'>;
  listings: Pick<ListingsService, 'searchListings' | 'findSimilarListings'>;
}

function listAlternatives(request: SearchRequest): [SearchSuggestion['type'], SearchRequest][] {
  const otherKind = request.kind === 'business' ? 'residential' : 'business';
  const untypedRequest = { ...request, businessType: undefined };
  const alternatives: [SearchSuggestion['type'], SearchRequest][] = [];
  if (request.businessType) alternatives.push(['allTypes', untypedRequest]);
  alternatives.push([otherKind, { ...untypedRequest, kind: otherKind }]);
  if (request.communityIds) {
    alternatives.push(['allCommunities', { ...request, communityIds: undefined }]);
  }
  return alternatives;
}

export function createSearchService({ contacts, listings }: SearchServiceOptions): SearchService {
  async function searchDirectory(request: SearchRequest): Promise<SearchResult | null> {
    try {
      return await listings.searchListings(request);
    } catch (error) {
      reportError('search listings', error);
      return null;
    }
  }

  async function findExactMatches(request: SearchRequest): Promise<ExactMatches> {
    const directoryResult = await searchDirectory(request);
    const matchedListings = directoryResult?.listings ?? [];
    const matchedContacts = request.businessType
      ? []
      : contacts.searchContacts(request.text, MAX_SEARCH_RESULTS + 1);
    const shownContacts = matchedContacts.slice(
      0,
      Math.max(RESERVED_CONTACT_COUNT, MAX_SEARCH_RESULTS - matchedListings.length),
    );
    return {
      contacts: shownContacts,
      hasMoreContacts: shownContacts.length < matchedContacts.length,
      listings: matchedListings.slice(0, MAX_SEARCH_RESULTS - shownContacts.length),
      isLimitReached:
        directoryResult?.isLimitReached ||
        matchedContacts.length + matchedListings.length > MAX_SEARCH_RESULTS,
      hasDirectoryFailed: directoryResult === null,
    };
  }

  async function findSimilarMatches(
    request: SearchRequest,
    matches: ExactMatches,
  ): Promise<SimilarSearchResult> {
    const limit = MAX_SEARCH_RESULTS - matches.contacts.length - matches.listings.length;
    if (limit === 0) return { listings: [], matchedWords: [], isLimitReached: false };
    const result = await listings.findSimilarListings(request, matches);
    return {
      ...result,
      listings: result.listings.slice(0, limit),
      isLimitReached: result.isLimitReached || result.listings.length > limit,
    };
  }

  async function findSuggestion(request: SearchRequest): Promise<SearchSuggestion | null> {
    for (const [type, alternative] of listAlternatives(request)) {
      const resultCount = (await listings.searchListings(alternative)).listings.length;
      if (resultCount > 0) return { type, resultCount };
    }
    return null;
  }

  async function findFurtherMatches(
    request: SearchRequest,
    matches: ExactMatches,
  ): Promise<FurtherMatches> {
    const [similar, suggestion] = await Promise.all([
      findSimilarMatches(request, matches),
      matches.listings.length === 0 ? findSuggestion(request) : null,
    ]);
    return { similar, suggestion };
  }

  return { findExactMatches, findFurtherMatches };
}
