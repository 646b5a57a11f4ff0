import type { PublishedListing } from '@/types/directory.types';
import { memoize } from '@/utils/memoize';
import { joinNameParticles } from '@/utils/text/name-particles';
import { getSearchableWords } from '@/utils/text/words';

export const WORD_FIELDS = ['name', 'joinedName', 'other'] as const;

/** Only the search for similar names reads `joinedName`. */
export type WordField = (typeof WORD_FIELDS)[number];

export interface FieldWord {
  field: WordField;
  word: string;
}

const MAX_CACHED_FRAGMENTS = 10_000;

/** Names and streets repeat, and normalizing one costs far more than looking it up. */
const getFragmentWords = memoize(getSearchableWords, MAX_CACHED_FRAGMENTS);

function collectWords(texts: (string | undefined)[]): string[] {
  return texts.join(' ').split(' ').flatMap(getFragmentWords);
}

export function getListingWords(listing: PublishedListing): Record<WordField, string[]> {
  const { displayName, hebrewName, street, city, postal, businessType, keywords } = listing;
  const name = collectWords([displayName, hebrewName]);
  return {
    name,
    joinedName: joinNameParticles(name).map(({ joinedWord }) => joinedWord),
    other: collectWords([street, city, postal, businessType, ...keywords]),
  };
}
