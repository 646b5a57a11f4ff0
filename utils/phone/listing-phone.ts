import type { ListingPhone } from '@/types/directory.types';

import { extractDigits, PAUSE_CHARACTER } from './dial-string';
import { getE164DigitForms } from './digit-forms';
import { foldE164, toLocalMatchNumber } from './match-number';

// These functions do not parse, so they are cheap enough for tens of thousands of rows.

type ListingNumber = Pick<ListingPhone, 'e164' | 'shortCode' | 'extension'>;

/** `countryCode` is that of the listing's community. */
export function getListingMatchNumber(phone: ListingNumber, countryCode: string): string {
  return phone.e164 ? foldE164(phone.e164) : toLocalMatchNumber(phone.shortCode ?? '', countryCode);
}

/** The digit strings in which typed digits may appear. */
export function getListingDigitForms(phone: ListingNumber): string[] {
  return phone.e164 ? getE164DigitForms(phone.e164) : [extractDigits(phone.shortCode ?? '')];
}

/** The E.164 number or the short code, then a pause and the extension if there is one. */
export function getListingDialString(phone: ListingNumber): string {
  const number = phone.e164 ?? phone.shortCode ?? '';
  return phone.extension ? number + PAUSE_CHARACTER + phone.extension : number;
}
