import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

import type { ParsingRegions } from '@/types/phone.types';

import { findCallingCode, hasTrunkZero } from './calling-codes';
import { extractDigits, repairNumber, splitPostDial, toDialString } from './dial-string';
import { isShortCode, removeCallerIdPrefix } from './service-code';

// Kotlin implements the same rules; docs/caller-id.md states them for both.

const MATCH_KEY_LENGTH = 10;
const SUBSCRIBER_SUFFIX_LENGTH = 6;

/**
 * Returns the part of `input` that identifies the other party: a short code, or digits with an
 * optional `+`. Returns null for a service code or a withheld number. Does not parse.
 */
export function toPartyNumber(input: string, region: string | null = null): string | null {
  const { number } = splitPostDial(toDialString(input, region) ?? '');
  const partyNumber = repairNumber(removeCallerIdPrefix(number), region);
  return isShortCode(partyNumber) || /^\+?\d+$/.test(partyNumber) ? partyNumber : null;
}

function parsePossibleNumber(partyNumber: string, region: string | null): PhoneNumber | null {
  const country = region && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(partyNumber, country);
  return phoneNumber?.isPossible() ? phoneNumber : null;
}

function parseValidNumber(partyNumber: string, region: string): PhoneNumber | null {
  if (!isSupportedCountry(region)) return null;
  const phoneNumber = parsePhoneNumberFromString(repairNumber(partyNumber, region), region);
  return phoneNumber?.isValid() ? phoneNumber : null;
}

/**
 * A `+` number need only be possible; a national one takes the first of `regions` in which it is
 * valid. Returns null otherwise, and for short codes, service codes and withheld numbers.
 */
export function parseNumber(input: string, regions: readonly string[]): PhoneNumber | null {
  const partyNumber = toPartyNumber(input);
  if (!partyNumber || isShortCode(partyNumber)) return null;
  if (partyNumber.startsWith('+')) return parsePossibleNumber(partyNumber, null);
  for (const region of regions) {
    const phoneNumber = parseValidNumber(partyNumber, region);
    if (phoneNumber) return phoneNumber;
  }
  return null;
}

/** The E.164 form of the result of `parseNumber`. */
export function toE164(input: string, regions: readonly string[]): string | null {
  return parseNumber(input, regions)?.number ?? null;
}

/** Removes the Argentine and legacy Mexican mobile markers, which networks send inconsistently. */
export function foldE164(e164: string): string {
  return e164.startsWith('+5') ? e164.replace(/^(\+54)9|^(\+52)1(?=\d{10}$)/, '$1$2') : e164;
}

/** The match number of a short code or another `number` that has meaning only in `country`. */
export function toLocalMatchNumber(number: string, country: string): string {
  return `${country}:${number}`;
}

function getE164Forms(partyNumber: string, regions: ParsingRegions): string[] {
  const e164 = toE164(partyNumber, regions.deviceRegions);
  if (e164) return [e164];
  const installedForms = [...regions.installedCountries]
    .sort()
    .flatMap((country) => parseValidNumber(partyNumber, country)?.number ?? []);
  if (installedForms.length > 0) return installedForms;
  // A range can be newer than libphonenumber's metadata.
  const possibleNumber = parsePossibleNumber(partyNumber, regions.deviceRegions[0] ?? null);
  return possibleNumber ? [possibleNumber.number] : [];
}

/**
 * Returns values such as `+18455550142` or `IL:1221`, best first. Two numbers belong to the same
 * party if their match numbers share a value.
 */
export function getMatchNumbers(input: string, regions: ParsingRegions): string[] {
  const homeRegion = regions.deviceRegions[0] ?? null;
  const partyNumber = toPartyNumber(input, homeRegion);
  if (!partyNumber) return [];
  const forms = isShortCode(partyNumber) ? [] : getE164Forms(partyNumber, regions);
  if (forms.length > 0) return [...new Set(forms.map(foldE164))];
  return homeRegion ? [toLocalMatchNumber(partyNumber, homeRegion)] : [];
}

/** The last 10 digits. A key only finds candidates: the whole match number confirms one. */
export function getMatchKey(matchNumber: string): string {
  return extractDigits(matchNumber).slice(-MATCH_KEY_LENGTH);
}

/**
 * The last digits of a party number or match number, which all its forms share. Numbers with
 * different suffixes are different, so most comparisons need no parsing.
 */
export function getSubscriberSuffix(number: string): string {
  return extractDigits(number).slice(-SUBSCRIBER_SUFFIX_LENGTH);
}

function isNationalFormOf(partyNumber: string, matchNumber: string): boolean {
  const callingCode = findCallingCode(matchNumber);
  if (!callingCode || partyNumber.startsWith('+') || isShortCode(partyNumber)) return false;
  // libphonenumber would read Los Angeles's (323) 555-0129 as Antwerp's +32 3 555 0129,
  // and Maine's (207) 946-0116 as London's +44 20 7946 0116.
  if (`+${partyNumber}` === matchNumber) return false;
  if (hasTrunkZero(callingCode) && !/^[01]/.test(partyNumber)) return false;
  const phoneNumber = parsePhoneNumberFromString(
    repairNumber(partyNumber, callingCode === '52' ? 'MX' : null),
    { defaultCallingCode: callingCode },
  );
  return phoneNumber !== undefined && foldE164(phoneNumber.number) === matchNumber;
}

/** A `contactNumber` without a country code is also read in the country of `matchNumber`. */
export function matchesContactNumber(
  contactNumber: string,
  matchNumber: string,
  regions: ParsingRegions,
): boolean {
  return (
    getMatchNumbers(contactNumber, regions).includes(matchNumber) ||
    isNationalFormOf(toPartyNumber(contactNumber) ?? '', matchNumber)
  );
}
