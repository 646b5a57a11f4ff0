import type { Reading } from './readings';
import { getSymbolCost, NO_VOWEL } from './sounds';

/** Spellings of one name vary more after the first syllable. */
const LATER_VOWEL_WEIGHT = 0.6;

function sumNearestCosts(vowels: string, otherVowels: string): number {
  let sum = 0;
  for (const vowel of vowels) {
    let nearestCost = Infinity;
    for (const otherVowel of otherVowels) {
      nearestCost = Math.min(nearestCost, getSymbolCost(vowel, otherVowel));
    }
    sum += nearestCost;
  }
  return sum;
}

/** The mean cost from each vowel to the nearest one of the other group. */
function getVowelGroupCost(first: string, second: string): number {
  const sum = sumNearestCosts(first, second) + sumNearestCosts(second, first);
  return sum / (first.length + second.length);
}

/** Compares the consonants of `first`, and the first `groupCount` vowel groups. */
function sumCosts(first: Reading, second: Reading, groupCount: number): number {
  let sum = first.cost + second.cost;
  first.consonants.forEach((consonant, index) => {
    sum += getSymbolCost(consonant, second.consonants[index] ?? '');
  });
  let weight = 1;
  for (let index = 0; index < groupCount; index++) {
    const firstGroup = first.vowelGroups[index] ?? NO_VOWEL;
    const secondGroup = second.vowelGroups[index] ?? NO_VOWEL;
    const isSyllable = firstGroup !== NO_VOWEL && secondGroup !== NO_VOWEL;
    if (firstGroup !== secondGroup) {
      sum += getVowelGroupCost(firstGroup, secondGroup) * (isSyllable ? weight : 1);
    }
    if (isSyllable) weight = LATER_VOWEL_WEIGHT;
  }
  return sum;
}

function endsWithVowel(reading: Reading): boolean {
  return reading.vowelGroups.at(-1) !== NO_VOWEL;
}

/** The cost of taking two readings for the same word. */
export function getWholeDistance(first: Reading, second: Reading): number {
  // A vowel added at the end makes another name: Daniel and Daniela.
  if (first.key !== second.key || endsWithVowel(first) !== endsWithVowel(second)) return Infinity;
  return sumCosts(first, second, first.vowelGroups.length);
}

/** The cost of taking `prefix` for the start of `whole`, which must have more consonants. */
export function getPrefixDistance(prefix: Reading, whole: Reading): number {
  if (whole.key === prefix.key || !whole.key.startsWith(prefix.key)) return Infinity;
  return sumCosts(prefix, whole, prefix.consonants.length + Number(endsWithVowel(prefix)));
}
