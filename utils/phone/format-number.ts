import {
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

import { getRegionCallingCode } from './calling-codes';
import { splitPostDial, toDialString } from './dial-string';
import { parseNumber } from './match-number';
import { isShortCode } from './service-code';

const PLAIN_NUMBER = /^\+?\d+$/;
const MAX_UNFORMATTED_LENGTH = 4;

/**
 * Formats a number of the first of `regions` nationally and any other internationally.
 * Codes and numbers that are valid in none of `regions` are returned as they are.
 */
export function formatNumber(input: string, regions: readonly string[]): string {
  const { number, postDial } = splitPostDial(toDialString(input) ?? '');
  if (!PLAIN_NUMBER.test(number)) return input;
  const phoneNumber = number.startsWith('+')
    ? parsePhoneNumberFromString(number)
    : parseNumber(number, regions);
  if (!phoneNumber) return input;
  const isDomestic = phoneNumber.countryCallingCode === getRegionCallingCode(regions[0] ?? null);
  return (isDomestic ? phoneNumber.formatNational() : phoneNumber.formatInternational()) + postDial;
}

/** Adds separators to an incomplete `dialString`. Never adds, removes or reorders a typed key. */
export function formatAsYouType(dialString: string, region: string | null): string {
  const { number, postDial } = splitPostDial(dialString);
  if (!PLAIN_NUMBER.test(number)) return dialString;
  if (isShortCode(number) && number.length <= MAX_UNFORMATTED_LENGTH) return dialString;
  const country = region && isSupportedCountry(region) ? region : undefined;
  const formattedNumber = formatIncompletePhoneNumber(number, country);
  return formattedNumber.replace(/[^\d+]/g, '') === number
    ? formattedNumber + postDial
    : dialString;
}

/** Keeps `formattedNumber` left to right inside right-to-left text. */
export function isolateNumber(formattedNumber: string): string {
  return `\u2066${formattedNumber}\u2069`;
}
