import type { ContactMatch } from './contact.types';
import type { ListingMatch } from './directory.types';

export interface CallerQuery {
  /** Null if withheld. */
  number: string | null;
  /** The first country in which to read a national `number`. */
  region?: string | null;
}

export type ResolvedCaller =
  ({ source: 'contact' } & ContactMatch) | ({ source: 'listing' } & ListingMatch);
