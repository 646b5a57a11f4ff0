import { findCallingCode, getRegionCallingCode, hasTrunkZero } from './calling-codes';
import { extractDigits } from './dial-string';
import { foldE164 } from './match-number';

// These functions do not parse, so they are cheap enough for tens of thousands of rows.

/** The digits of `e164`, and its national form if that has a trunk 0: `97225550107`, `025550107`. */
export function getE164DigitForms(e164: string): string[] {
  const digits = e164.slice(1);
  const callingCode = findCallingCode(e164);
  if (!callingCode || !hasTrunkZero(callingCode)) return [digits];
  return [digits, `0${foldE164(e164).slice(1 + callingCode.length)}`];
}

/** Adds the calling code to a `partyNumber` with the shape of a national number of `region`. */
export function toInternationalForm(partyNumber: string, region: string | null): string {
  const callingCode = getRegionCallingCode(region);
  if (!callingCode) return partyNumber;
  const nationalPattern = hasTrunkZero(callingCode) ? /^0([1-9]\d{6,})$/ : /^([2-9]\d{7,9})$/;
  return partyNumber.replace(nationalPattern, `+${callingCode}$1`);
}

/** The digit strings in which typed digits may appear, for a result of `toPartyNumber`. */
export function getDigitForms(partyNumber: string, region: string | null): string[] {
  if (partyNumber.startsWith('+')) return getE164DigitForms(partyNumber);
  const forms = new Set([partyNumber, toInternationalForm(partyNumber, region)]);
  return [...forms].map(extractDigits);
}
