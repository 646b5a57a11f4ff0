import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/max';

import { BIDI_CONTROLS, EXTENSION_WORD } from './dial-string';

/** Messaging apps mark bold text with asterisks. */
const BOLD_TEXT = /^\*([^*#]{7,})\*$/;
/** A `tel:` URI, a service code, or a number with pauses. */
const DIAL_STRING = /^(?:tel:\S|[*#])|\d[,;]+[\d*#]/i;

/** Returns the first phone number in `text`, apart from any house number, postal code or other digits. */
export function findPastedNumber(text: string, region: string | null): string {
  const plainText = text.replace(BIDI_CONTROLS, '').trim().replace(BOLD_TEXT, '$1');
  if (DIAL_STRING.test(plainText)) return plainText;
  // In prose, a comma is not a pause.
  const prose = plainText.replace(EXTENSION_WORD, '$1 x').replace(/[,;]\s/g, '\n');
  const country = region && isSupportedCountry(region) ? region : undefined;
  const [match] = findPhoneNumbersInText(prose, country);
  return match ? prose.slice(match.startsAt, match.endsAt) : prose;
}
