import type { Community, PublishedListing } from '@/types/directory.types';
import { memoize } from '@/utils/memoize';
import { getListingDigitForms, getListingMatchNumber } from '@/utils/phone/listing-phone';
import { getMatchKey } from '@/utils/phone/match-number';
import { toKeypadDigits } from '@/utils/text/keypad';
import { getSearchableWords, getSortKey, isNumericWord } from '@/utils/text/words';

import { encodeListing, type ListingRecord } from './listing-record';
import {
  BUSINESS_TOKEN,
  getBusinessTypeToken,
  getPhoneTokens,
  TOKEN_MARKERS,
  type WordField,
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

/** Each item follows a space. */
interface IndexedText {
  tokens: string;
  numericWords: string;
}

const MAX_CACHED_WORDS = 30_000;

function createTextIndexer(field: WordField, words: Set<string>): (text: string) => IndexedText {
  const indexFragment = memoize((fragment: string): IndexedText => {
    const result = { tokens: '', numericWords: '' };
    for (const word of getSearchableWords(fragment)) {
      result.tokens += ` ${TOKEN_MARKERS[field]}${word}`;
      if (field === 'name') result.tokens += ` ${TOKEN_MARKERS.keypad}${toKeypadDigits(word)}`;
      if (isNumericWord(word)) result.numericWords += ` ${word}`;
      else words.add(word);
    }
    return result;
  }, MAX_CACHED_WORDS);

  return (text) => {
    const result = { tokens: '', numericWords: '' };
    for (const fragment of text.split(' ')) {
      const { tokens, numericWords } = indexFragment(fragment);
      result.tokens += tokens;
      result.numericWords += numericWords;
    }
    return result;
  };
}

export function getFieldText(listing: PublishedListing, field: WordField): string {
  if (field === 'name') return `${listing.displayName} ${listing.hebrewName ?? ''}`;
  const { street, city, postal, businessType, keywords } = listing;
  return [street, city, postal, businessType, ...keywords].join(' ');
}

function getFilterTokens({ kind, businessType }: PublishedListing): string {
  const kindToken = kind === 'business' ? BUSINESS_TOKEN : '';
  return businessType ? `${kindToken} ${getBusinessTypeToken(businessType)}` : kindToken;
}

export function createListingIndexer(community: Community): ListingIndexer {
  const vocabulary = { name: new Set<string>(), other: new Set<string>() };
  const indexName = createTextIndexer('name', vocabulary.name);
  const indexOtherText = createTextIndexer('other', vocabulary.other);

  function indexListing(listing: PublishedListing): StagedListing {
    const name = indexName(getFieldText(listing, 'name'));
    const otherText = indexOtherText(getFieldText(listing, 'other'));
    const digitForms = listing.phones.flatMap(getListingDigitForms);
    const phoneTokens = digitForms.flatMap(getPhoneTokens).join(' ');
    return [
      getSortKey(listing.displayName),
      listing.id,
      digitForms.join(' '),
      name.numericWords + otherText.numericWords,
      listing.isEmergency,
      (listing.kind === 'business' && listing.businessType?.trim()) || null,
      listing.phones.map((phone) => {
        const matchNumber = getListingMatchNumber(phone, community.countryCode);
        return [getMatchKey(matchNumber), matchNumber];
      }),
      encodeListing(listing, community.id),
      `${name.tokens}${otherText.tokens} ${phoneTokens} ${getFilterTokens(listing)}`,
    ];
  }

  return { indexListing, vocabulary };
}
