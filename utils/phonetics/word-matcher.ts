import { getEquivalentStreetWords } from '@/utils/text/street-words';

import { getPrefixDistance, getWholeDistance } from './reading-distance';
import { getPhoneticKeys, getReadings, type Reading } from './readings';

export interface WordSimilarity {
  /** 0 for the same pronunciation; above 1 for a part of a word. */
  distance: number;
  /** The word, or the part of it that matched. */
  matchedText: string;
}

/** Describes a set of words that includes every similar one. */
export interface CandidateQuery {
  /** Words that have one of these phonetic keys. */
  keys: string[];
  /** Words that have a longer key that starts with one of these. */
  keyPrefixes: string[];
  /** Words that contain this after their first letter. */
  infix: string | null;
  words: string[];
}

export interface WordMatcher {
  candidates: CandidateQuery;
  /** Returns null if the normalized `word` is not similar. */
  compareWord(word: string): WordSimilarity | null;
}

const MAX_WHOLE_DISTANCE = 1;
/** The start of a word is less evidence than all of it, so it must sound almost the same. */
const MAX_PREFIX_DISTANCE = 0.25;
const MIN_WHOLE_LENGTH = 2;
const MIN_INFIX_LENGTH = 3;
const MIN_PREFIX_LENGTH = 4;

/** What each kind of partial match adds to the distance. */
const PART_DISTANCES = { afterParticle: 0.05, suffix: 0.6, infix: 1.1, prefix: 1.2 };
/** "And", "the" and the prepositions that Hebrew attaches to a word. */
const HEBREW_PARTICLES = /^(?:ו?[הבל]|ו)$/;

function getInfixDistance(word: string, infix: string): number {
  if (!word.endsWith(infix)) return word.includes(infix) ? PART_DISTANCES.infix : Infinity;
  return HEBREW_PARTICLES.test(word.slice(0, -infix.length))
    ? PART_DISTANCES.afterParticle
    : PART_DISTANCES.suffix;
}

function findLeastDistance(
  queryReadings: readonly Reading[],
  wordReadings: readonly Reading[],
  getDistance: (queryReading: Reading, wordReading: Reading) => number,
): number {
  let leastDistance = Infinity;
  for (const queryReading of queryReadings) {
    for (const wordReading of wordReadings) {
      leastDistance = Math.min(leastDistance, getDistance(queryReading, wordReading));
    }
  }
  return leastDistance;
}

/** Matches other spellings of the normalized `queryWord`, words that contain it, and abbreviations. */
export function createWordMatcher(queryWord: string): WordMatcher {
  const readings = queryWord.length >= MIN_WHOLE_LENGTH ? getReadings(queryWord) : [];
  const prefixReadings = readings.filter(
    (reading) => queryWord.length >= MIN_PREFIX_LENGTH && reading.consonants.length > 1,
  );
  const infix = queryWord.length >= MIN_INFIX_LENGTH ? queryWord : null;
  const streetWords = getEquivalentStreetWords(queryWord);

  function getPhoneticDistance(word: string): number {
    const wordReadings = getReadings(word);
    const wholeDistance = findLeastDistance(readings, wordReadings, getWholeDistance);
    if (wholeDistance <= MAX_WHOLE_DISTANCE) return wholeDistance;
    const prefixDistance = findLeastDistance(prefixReadings, wordReadings, getPrefixDistance);
    return prefixDistance <= MAX_PREFIX_DISTANCE
      ? PART_DISTANCES.prefix + prefixDistance
      : Infinity;
  }

  function compareWord(word: string): WordSimilarity | null {
    if (streetWords.includes(word)) return { distance: 0, matchedText: word };
    const phoneticDistance = getPhoneticDistance(word);
    const infixDistance = infix === null ? Infinity : getInfixDistance(word, infix);
    if (infixDistance < phoneticDistance) {
      return { distance: infixDistance, matchedText: queryWord };
    }
    return phoneticDistance < Infinity ? { distance: phoneticDistance, matchedText: word } : null;
  }

  return {
    candidates: {
      keys: getPhoneticKeys(readings),
      keyPrefixes: getPhoneticKeys(prefixReadings),
      infix,
      words: streetWords,
    },
    compareWord,
  };
}
