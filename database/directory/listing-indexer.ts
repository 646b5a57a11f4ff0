import type { Community, PublishedListing } from '@/types/directory.types';
import { getListingDigitForms, getListingMatchNumber } from '@/utils/phone/listing-phone';
import { getMatchKey } from '@/utils/phone/match-number';
import { toKeypadDigits } from '@/utils/text/keypad';
import { getSortKey, isNumericWord } from '@/utils/text/words';

import { getListingWords, WORD_FIELDS, type WordField } from './listing-fields';
import { encodeListing, type ListingRecord } from './listing-record';
import {
  BUSINESS_TOKEN,
  getBusinessTypeToken,
  getPhoneTokens,
  TOKEN_MARKERS,
} from './search-index';

/** The columns of `staged_listing`, in order. */
export type StagedListing = [
  sortKey: string,
  id: string,
  phoneDigits: string,
  numericWords: string,
  isEmergency: boolean,
  businessType: string | null,
  numbers: [matchKey: string, matchNumber: string][],
  record: ListingRecord,
  tokens: string,
];

export interface ListingIndexer {
  indexListing(listing: PublishedListing): StagedListing;
  /** The distinct words of the listings indexed so far, except numeric ones. */
  vocabulary: Record<WordField, Set<string>>;
}

function getTokens(
  { kind, businessType }: PublishedListing,
  words: Record<WordField, string[]>,
  digitForms: readonly string[],
): string {
  const tokens = digitForms.map(getPhoneTokens);
  for (const field of WORD_FIELDS) {
    for (const word of words[field]) tokens.push(TOKEN_MARKERS[field] + word);
  }
  for (const word of words.name) tokens.push(TOKEN_MARKERS.keypad + toKeypadDigits(word));
  if (kind === 'business') tokens.push(BUSINESS_TOKEN);
  if (businessType) tokens.push(getBusinessTypeToken(businessType));
  return tokens.join(' ');
}

export function createListingIndexer(community: Community): ListingIndexer {
  const vocabulary: ListingIndexer['vocabulary'] = {
    name: new Set(),
    joinedName: new Set(),
    other: new Set(),
  };

  function indexListing(listing: PublishedListing): StagedListing {
    const words = getListingWords(listing);
    let numericWords = '';
    for (const field of WORD_FIELDS) {
      for (const word of words[field]) {
        if (isNumericWord(word)) numericWords += ` ${word}`;
        else vocabulary[field].add(word);
      }
    }
    const digitForms = listing.phones.flatMap(getListingDigitForms);
    return [
      getSortKey(listing.displayName),
      listing.id,
      digitForms.join(' '),
      numericWords,
      listing.isEmergency,
      (listing.kind === 'business' && listing.businessType?.trim()) || null,
      listing.phones.map((phone) => {
        const matchNumber = getListingMatchNumber(phone, community.countryCode);
        return [getMatchKey(matchNumber), matchNumber];
      }),
      encodeListing(listing, community.id),
      getTokens(listing, words, digitForms),
    ];
  }

  return { indexListing, vocabulary };
}
