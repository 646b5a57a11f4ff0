import { MAX_DIAL_PAD_MATCHES } from '@/config/directory-limits';
import { createKeypadFilter, createPhoneFilter } from '@/database/directory/listing-filter';
import { selectListingsByRowIds } from '@/database/directory/listing.queries';
import { selectMatchingRowIds } from '@/database/directory/search.queries';
import type { DialPadListingMatch, Listing } from '@/types/directory.types';
import type { SqliteConnection } from '@/types/sqlite.types';
import { findPhoneWithDigits } from '@/utils/dial-pad/listing-match';
import { extractDigits } from '@/utils/phone/dial-string';

function describeMatch(listing: Listing, digits: string): DialPadListingMatch[] {
  const matchedPhone = findPhoneWithDigits(listing, digits);
  const phone = matchedPhone ?? listing.phones[0];
  return phone ? [{ listing, phone, matchedBy: matchedPhone ? 'number' : 'name' }] : [];
}

/** Within number matches and within name matches, earlier `communityGroups` come first. */
export async function findDialPadMatches(
  connection: SqliteConnection,
  typedText: string,
  communityGroups: readonly number[][],
): Promise<DialPadListingMatch[]> {
  const digits = extractDigits(typedText);
  if (digits === '') return [];
  const filters = [createPhoneFilter(digits)];
  if (digits === typedText) filters.push(createKeypadFilter(digits));
  const tiers = filters.flatMap((filter) =>
    communityGroups.map((communityIndexes) => ({ filter, communityIndexes })),
  );
  const rowIds = await selectMatchingRowIds(connection, tiers, MAX_DIAL_PAD_MATCHES);
  const listings = await selectListingsByRowIds(connection, rowIds);
  return listings.flatMap((listing) => describeMatch(listing, digits));
}
