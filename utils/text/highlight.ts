import type { TextRange } from '@/types/ui.types';

import { toKeypadDigits } from './keypad';
import { normalizeText } from './normalize';
import { getQueryWords, type SearchQuery } from './search-query';
import { COMPOUND_WORD, WORD_JOINER } from './words';

interface LocatedText {
  normalizedText: string;
  /** The original range of each character of `normalizedText`, with its diacritics. */
  ranges: TextRange[];
}

interface LocatedWord extends LocatedText {
  /** What precedes the first hyphen or apostrophe. */
  firstPart: string;
}

function locateCharacters(text: string): LocatedText {
  const located: LocatedText = { normalizedText: '', ranges: [] };
  let start = 0;
  for (const character of text) {
    const range = { start, end: start + character.length };
    const replacement = normalizeText(character);
    const previousRange = located.ranges.at(-1);
    if (replacement === '' && previousRange) previousRange.end = range.end;
    located.normalizedText += replacement;
    located.ranges.push(...Array.from({ length: replacement.length }, () => range));
    start = range.end;
  }
  return located;
}

/** Returns each compound word from the start of each of its parts, without the joiners. */
function locateWords(text: string): LocatedWord[] {
  const { normalizedText, ranges } = locateCharacters(text);
  return [...normalizedText.matchAll(COMPOUND_WORD)].flatMap(({ 0: compoundWord, index }) => {
    const letterRanges = ranges
      .slice(index, index + compoundWord.length)
      .filter((_, offset) => !WORD_JOINER.test(compoundWord.charAt(offset)));
    return compoundWord.split(WORD_JOINER).map((firstPart, partIndex, parts) => {
      const word = parts.slice(partIndex).join('');
      return { normalizedText: word, firstPart, ranges: letterRanges.slice(-word.length) };
    });
  });
}

function getRanges({ ranges }: LocatedText, index: number, length: number): TextRange[] {
  const firstRange = ranges[index];
  const lastRange = ranges[index + length - 1];
  return firstRange && lastRange ? [{ start: firstRange.start, end: lastRange.end }] : [];
}

/** Returns sorted ranges that neither overlap nor touch. */
export function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, range.end);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/**
 * Returns the starts of the words of `text` that `query` matches, and the occurrences of
 * `matchedWords`, which a search for similar names supplies.
 */
export function findSearchHighlights(
  text: string,
  query: SearchQuery,
  matchedWords: readonly string[] = [],
): TextRange[] {
  const queryWords = getQueryWords(query);
  const findInWord = (word: LocatedWord): TextRange[] => [
    ...queryWords.flatMap((queryWord) => {
      const index = word.normalizedText.indexOf(queryWord);
      const isMatch = index === 0 || (index > 0 && matchedWords.includes(queryWord));
      return isMatch ? getRanges(word, index, queryWord.length) : [];
    }),
    ...[word.normalizedText, word.firstPart]
      .filter((wholeWord) => matchedWords.includes(wholeWord))
      .flatMap((wholeWord) => getRanges(word, 0, wholeWord.length)),
  ];
  return mergeRanges(locateWords(text).flatMap(findInWord));
}

/** Returns the start of the first word of `name` that `digits` spell, or no range. */
export function findKeypadHighlights(name: string, digits: string): TextRange[] {
  const word = locateWords(name).find(({ normalizedText }) =>
    toKeypadDigits(normalizedText).startsWith(digits),
  );
  return word ? getRanges(word, 0, digits.length) : [];
}
