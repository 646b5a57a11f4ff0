import type { Contact } from './contact.types';
import type { SearchResult } from './directory.types';

/** The selected communities, every installed one, or a single one. */
export type CommunityScope = 'selected' | 'all' | { communityId: string };

export interface ExactMatches extends SearchResult {
  contacts: Contact[];
  /** The directory could not be read, so only contacts were searched. */
  hasDirectoryFailed: boolean;
}

/** A change of one filter with which a search that found no listing finds some. */
export interface SearchSuggestion {
  type: 'allTypes' | 'residential' | 'business' | 'allCommunities';
  resultCount: number;
}
