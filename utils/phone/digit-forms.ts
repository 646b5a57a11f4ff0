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

/**
 * The digit strings in which typed digits may appear, for a result of `toPartyNumber`.
 * A number with the shape of a national number of `region` also gets its international form.
 */
export function getDigitForms(partyNumber: string, region: string | null): string[] {
  if (partyNumber.startsWith('+')) return getE164DigitForms(partyNumber);
  const digits = extractDigits(partyNumber);
  const callingCode = getRegionCallingCode(region);
  if (!callingCode) return [digits];
  const nationalPattern = hasTrunkZero(callingCode) ? /^0([1-9]\d{6,})$/ : /^([2-9]\d{7,9})$/;
  const nationalNumber = nationalPattern.exec(digits)?.[1];
  return nationalNumber ? [digits, callingCode + nationalNumber] : [digits];
}
