import type { CallDirection, CallLogEntry, CallLogFilter } from '@/types/call-log.types';
import type { CallLogRow } from '@/types/telecom.types';
import { getDigitForms } from '@/utils/phone/digit-forms';
import { toE164, toPartyNumber } from '@/utils/phone/match-number';
import { isShortCode } from '@/utils/phone/service-code';

/** The values of Android's `CallLog.Calls.TYPE`. */
export const CALL_TYPES = {
  incoming: 1,
  outgoing: 2,
  missed: 3,
  voicemail: 4,
  rejected: 5,
  blocked: 6,
  answeredElsewhere: 7,
} as const;

const DIRECTIONS_BY_TYPE = new Map<number, CallDirection>([
  [CALL_TYPES.incoming, 'incoming'],
  [CALL_TYPES.answeredElsewhere, 'incoming'],
  [CALL_TYPES.outgoing, 'outgoing'],
  [CALL_TYPES.missed, 'missed'],
  [CALL_TYPES.voicemail, 'missed'],
  [CALL_TYPES.rejected, 'rejected'],
  [CALL_TYPES.blocked, 'blocked'],
]);

const DIRECTIONS_BY_FILTER: Record<Exclude<CallLogFilter, 'all'>, CallDirection[]> = {
  incoming: ['incoming', 'rejected', 'blocked'],
  outgoing: ['outgoing'],
  missed: ['missed'],
};

/** Returns undefined for `all`, which also lists types that are not in `CALL_TYPES`. */
export function getFilterTypes(filter: CallLogFilter): number[] | undefined {
  if (filter === 'all') return undefined;
  return [...DIRECTIONS_BY_TYPE]
    .filter(([, direction]) => DIRECTIONS_BY_FILTER[filter].includes(direction))
    .map(([type]) => type);
}

/** The longest digit form is the international one. Does not parse, so it suits a whole log. */
function getNumberKey(number: string, region: string | null): string {
  const partyNumber = toPartyNumber(number, region);
  if (!partyNumber || isShortCode(partyNumber)) return number;
  return getDigitForms(partyNumber, region).reduce((a, b) => (b.length > a.length ? b : a));
}

/** `defaultRegion` applies to a row that has no region of its own. */
export function toCallLogEntry(row: CallLogRow, defaultRegion: string | null): CallLogEntry {
  const { id, number, presentation, startedAtMs, durationSec } = row;
  const region = row.region ?? defaultRegion;
  const direction = DIRECTIONS_BY_TYPE.get(row.type) ?? 'other';
  const numberKey = number && getNumberKey(number, region);
  return { id, number, presentation, startedAtMs, durationSec, region, direction, numberKey };
}

/** A national number that was logged abroad needs its country code in `homeRegion`. */
export function getCallbackNumber(
  { number, region }: Pick<CallLogEntry, 'number' | 'region'>,
  homeRegion: string | null,
): string | null {
  // Converting would drop a prefix such as *67, and so reveal the user's own number.
  if (!number || !region || region === homeRegion || /^[*#]/.test(number)) return number;
  return toE164(number, [region]) ?? number;
}
