import type { ResolvedCaller } from './caller-id.types';
import type { DialPadListingMatch } from './directory.types';

export interface DialPadMatch {
  /** Unique in a result. */
  key: string;
  source: 'contact' | 'listing' | 'recent';
  /** As it was saved, listed or logged. */
  number: string;
  /** Null for a number that is only in the call history. */
  caller: ResolvedCaller | null;
  matchedBy: 'number' | 'name';
  /** Null unless `source` is `recent`. */
  lastCalledAtMs: number | null;
}

export interface DialPadResult {
  searchNumber: string;
  matches: DialPadMatch[];
  /** What the directory found, before duplicates and the limit removed any from `matches`. */
  listingMatches: DialPadListingMatch[];
  /** While it is `pending`, the directory may hold further matches. */
  directoryStatus: 'searched' | 'pending' | 'failed';
}
