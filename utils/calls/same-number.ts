import type { ParsingRegions } from '@/types/phone.types';
import { extractDigits, splitPostDial } from '@/utils/phone/dial-string';
import {
  getMatchNumbers,
  getSubscriberSuffix,
  matchesContactNumber,
} from '@/utils/phone/match-number';

/**
 * Whether a call with `callNumber` is a call with the party saved as `savedNumber`.
 * Parses only numbers that share their last digits, so it suits a loop over a whole log.
 */
export function isSameNumber(
  savedNumber: string,
  callNumber: string,
  regions: ParsingRegions,
): boolean {
  if (savedNumber === callNumber) return true;
  const suffix = getSubscriberSuffix(splitPostDial(callNumber).number);
  return (
    extractDigits(savedNumber).includes(suffix) &&
    getMatchNumbers(callNumber, regions).some((matchNumber) =>
      matchesContactNumber(savedNumber, matchNumber, regions),
    )
  );
}
