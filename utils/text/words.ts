import { normalizeText } from './normalize';

const PLAIN_WORD = /[\p{L}\p{N}]+/gu;
/** Plain words that hyphens or apostrophes join. A digit after one starts a new word: `12-3`. */
export const COMPOUND_WORD = /[\p{L}\p{N}]+(?:['-]+\p{L}[\p{L}\p{N}]*)*/gu;
export const WORD_JOINER = /['-]+/;

/** Returns the normalized words of `text`. An apostrophe is dropped, and a hyphen separates. */
export function splitWords(text: string): string[] {
  return normalizeText(text).replaceAll("'", '').match(PLAIN_WORD) ?? [];
}

/** Returns the value by which names are sorted, compared by code point. */
export function getSortKey(name: string): string {
  return splitWords(name).join(' ');
}

function expandCompoundWord(compoundWord: string): string[] {
  const parts = compoundWord.split(WORD_JOINER);
  const joinedWords = parts.slice(0, -1).map((_, index) => parts.slice(index).join(''));
  return [...parts, ...joinedWords];
}

/**
 * Returns the normalized words that a query can match in `text`. A word with a hyphen or an
 * apostrophe appears both split and joined: `Ben-David` gives `ben`, `david` and `bendavid`.
 */
export function getSearchableWords(text: string): string[] {
  return (normalizeText(text).match(COMPOUND_WORD) ?? []).flatMap(expandCompoundWord);
}

/** Whether `word` starts with a digit, as a house number or a postal code does. */
export function isNumericWord(word: string): boolean {
  return /^\d/.test(word);
}
