import type { ResolvedCaller } from './caller-id.types';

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
  /** The digits that were looked for, which the rows highlight. */
  digits: string;
  matches: DialPadMatch[];
  directoryStatus: 'searched' | 'pending' | 'failed';
}
