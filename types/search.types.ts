import type { Contact } from './contact.types';
import type { Listing, SearchResult, SimilarSearchResult } from './directory.types';

/** The selected communities, every installed one, or a single one. */
export type CommunityScope = 'selected' | 'all' | { communityId: string };

export interface ExactMatches extends SearchResult {
  contacts: Contact[];
  /** True if the result limit left out a matching contact. */
  hasMoreContacts: boolean;
  /** The directory could not be read, so only contacts were searched. */
  hasDirectoryFailed: boolean;
}

/** A change of one filter with which a search that found no listing finds some. */
export interface SearchSuggestion {
  type: 'allTypes' | 'residential' | 'business' | 'allCommunities';
  resultCount: number;
}

export interface FurtherMatches {
  similar: SimilarSearchResult | null;
  suggestion: SearchSuggestion | null;
}

/** `similar` and `suggestion` are null until they arrive. */
export interface SearchResults extends FurtherMatches {
  /** The text that was searched for. */
  text: string;
  exact: ExactMatches;
}

export type SearchGroup = 'contacts' | 'directory' | 'similar';

export type SearchListItem =
  | { type: 'header'; group: SearchGroup; resultCount: number; isPartial: boolean }
  | { type: 'contact'; contact: Contact; isLast: boolean }
  | { type: 'listing'; listing: Listing; matchedWords?: string[]; isLast: boolean };
