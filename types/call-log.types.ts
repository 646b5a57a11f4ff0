import type { ResolvedCaller } from './caller-id.types';
import type { CallLogRow } from './telecom.types';

/** `other` is a type that the phone's vendor added; only the `all` filter lists it. */
export type CallDirection = 'incoming' | 'outgoing' | 'missed' | 'rejected' | 'blocked' | 'other';

export type CallLogFilter = 'all' | 'incoming' | 'outgoing' | 'missed';

/** Has no name: names are resolved when an entry is rendered. */
export interface CallLogEntry extends Omit<CallLogRow, 'type' | 'isNew'> {
  direction: CallDirection;
  /** Equal for the national and international forms of a number. Null without a number. */
  numberKey: string | null;
}

export interface CallLogPageRequest {
  filter: CallLogFilter;
  limit: number;
  /** The last entry of the previous page. */
  before?: CallLogEntry;
}

export interface CallLogPage {
  /** Newest first. */
  entries: CallLogEntry[];
  hasMore: boolean;
}

/** A number in the call log, as its newest call logged it. */
export interface RecentNumber {
  number: string;
  region: string | null;
  startedAtMs: number;
}

export interface NamedCall extends CallLogEntry {
  caller: ResolvedCaller | null;
}

/** Consecutive calls with one number, which share a row. */
export interface CallGroup {
  type: 'calls';
  key: string;
  /** Newest first. */
  calls: [NamedCall, ...NamedCall[]];
  isLastOfDay: boolean;
}

export interface DayHeading {
  type: 'day';
  key: string;
  dayStartMs: number;
}

export type RecentsItem = DayHeading | CallGroup;
