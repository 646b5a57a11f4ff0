import type { CallLogRow } from '@/types/telecom.types';
import { CALL_TYPES } from '@/utils/calls/call-log-entry';

const HOUR = 60;
const DAY = 24 * HOUR;

export interface PastCall {
  /** Null for a withheld number. */
  number: string | null;
  type: keyof typeof CALL_TYPES;
  minutesAgo: number;
  durationSec?: number;
  /** A new missed call counts towards the badge. */
  isNew?: boolean;
  /** The country that the phone was in. */
  region?: string;
}

export function toCallLogRow(call: PastCall, id: string, nowMs: number): CallLogRow {
  return {
    id,
    number: call.number,
    presentation: call.number ? 'allowed' : 'restricted',
    type: CALL_TYPES[call.type],
    startedAtMs: nowMs - call.minutesAgo * 60_000,
    durationSec: call.durationSec ?? 0,
    region: call.region ?? null,
    isNew: call.isNew ?? false,
  };
}

/** Calls with the seeded Monsey listings, the sample contacts and some unknown numbers. */
export const SAMPLE_CALL_HISTORY: PastCall[] = [
  { number: '+18455550142', type: 'incoming', minutesAgo: 16, durationSec: 252 },
  { number: '+18455550147', type: 'missed', minutesAgo: 102, isNew: true },
  { number: '+19175550149', type: 'incoming', minutesAgo: 205, durationSec: 38 },
  { number: '+18455550156', type: 'outgoing', minutesAgo: 310, durationSec: 65 },
  { number: '+18455550126', type: 'outgoing', minutesAgo: DAY - 182, durationSec: 160 },
  { number: '+18455550171', type: 'rejected', minutesAgo: DAY - 40 },
  { number: '+18455550185', type: 'incoming', minutesAgo: DAY + 124, durationSec: 723 },
  { number: '3475550172', type: 'outgoing', minutesAgo: 2 * DAY, durationSec: 1_312 },
  { number: '+13475550172', type: 'missed', minutesAgo: 2 * DAY + 12 },
  { number: '+13475550172', type: 'missed', minutesAgo: 2 * DAY + 31 },
  { number: null, type: 'missed', minutesAgo: 2 * DAY + HOUR },
  { number: '+442079460958', type: 'missed', minutesAgo: 3 * DAY + 7 },
  { number: '+972525550191', type: 'incoming', minutesAgo: 3 * DAY + 95, durationSec: 3_940 },
  { number: '8455550142', type: 'outgoing', minutesAgo: 4 * DAY + 23 },
  { number: '+18455550118', type: 'outgoing', minutesAgo: 9 * DAY + 48, durationSec: 431 },
  { number: '+18455550147', type: 'incoming', minutesAgo: 10 * DAY - 71, durationSec: 97 },
];
