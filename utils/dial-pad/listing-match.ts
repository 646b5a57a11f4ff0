import type { DialPadListingMatch, Listing, ListingPhone } from '@/types/directory.types';
import { extractDigits } from '@/utils/phone/dial-string';
import { getListingDigitForms } from '@/utils/phone/listing-phone';
import { getKeypadWords } from '@/utils/text/keypad';

export function findPhoneWithDigits(listing: Listing, digits: string): ListingPhone | undefined {
  return listing.phones.find((phone) =>
    getListingDigitForms(phone).some((form) => form.includes(digits)),
  );
}

function isNameSpelledBy({ displayName, hebrewName = '' }: Listing, keys: string): boolean {
  return getKeypadWords(`${displayName} ${hebrewName}`).some((word) => word.startsWith(keys));
}

/** Returns those of an earlier search's `matches` that match `searchNumber` in the same way. */
export function filterListingMatches(
  matches: readonly DialPadListingMatch[],
  searchNumber: string,
): DialPadListingMatch[] {
  const digits = extractDigits(searchNumber);
  return matches.flatMap((match) => {
    if (match.matchedBy === 'name')
      return isNameSpelledBy(match.listing, searchNumber) ? match : [];
    const phone = findPhoneWithDigits(match.listing, digits);
    return phone ? { ...match, phone } : [];
  });
}
