import { normalizeText } from './normalize';
import { splitWords } from './words';

const MIN_PHONE_DIGITS = 3;
const DIGITS_ONLY = /^\d+$/;

/** A whitespace-separated part of a query. It matches by all its words, or by its digits. */
export interface SearchToken {
  words: string[];
  /** Set if the token is 3 or more digits, with any punctuation: `555-0186`. */
  phoneDigits: string | null;
}

/** A query matches by all its tokens, or by its digits. With no tokens it matches nothing. */
export interface SearchQuery {
  tokens: SearchToken[];
  /** Set if several tokens are together a phone number: `02 555 0188`. */
  phoneDigits: string | null;
}

export interface SearchTarget {
  /** From `getSearchableWords`. */
  words: readonly string[];
  /** The digits of each form of each phone number. */
  phoneDigits: readonly string[];
}

export interface SearchOperators<Condition> {
  matchWordPrefix(prefix: string): Condition;
  matchPhoneDigits(digits: string): Condition;
  matchAll(conditions: Condition[]): Condition;
  matchAny(conditions: Condition[]): Condition;
}

function getPhoneDigits(words: readonly string[]): string | null {
  const text = words.join('');
  return text.length >= MIN_PHONE_DIGITS && DIGITS_ONLY.test(text) ? text : null;
}

export function parseSearchQuery(text: string): SearchQuery {
  const wordsByToken = normalizeText(text)
    // The trunk zero of `+44 (0)20` is in neither form of the number.
    .replace(/(\+\d+\s*)\(0\)/, '$1')
    .split(/\s+/)
    .map(splitWords)
    .filter((words) => words.length > 0);
  return {
    tokens: wordsByToken.map((words) => ({ words, phoneDigits: getPhoneDigits(words) })),
    phoneDigits: wordsByToken.length > 1 ? getPhoneDigits(wordsByToken.flat()) : null,
  };
}

/** Returns the distinct words of `query`, in order. */
export function getQueryWords(query: SearchQuery): string[] {
  return [...new Set(query.tokens.flatMap((token) => token.words))];
}

/** The search rule, in terms of `operators`. Requires a query that has tokens. */
export function applySearchRule<Condition>(
  query: SearchQuery,
  { matchWordPrefix, matchPhoneDigits, matchAll, matchAny }: SearchOperators<Condition>,
): Condition {
  const addPhoneAlternative = (condition: Condition, digits: string | null): Condition =>
    digits === null ? condition : matchAny([condition, matchPhoneDigits(digits)]);
  const tokenConditions = query.tokens.map((token) =>
    addPhoneAlternative(matchAll(token.words.map(matchWordPrefix)), token.phoneDigits),
  );
  return addPhoneAlternative(matchAll(tokenConditions), query.phoneDigits);
}

/** Applies the search rule to data that is not in the directory's index. */
export function matchesSearchQuery(query: SearchQuery, target: SearchTarget): boolean {
  if (query.tokens.length === 0) return false;
  return applySearchRule<boolean>(query, {
    matchWordPrefix: (prefix) => target.words.some((word) => word.startsWith(prefix)),
    matchPhoneDigits: (digits) => target.phoneDigits.some((form) => form.includes(digits)),
    matchAll: (results) => !results.includes(false),
    matchAny: (results) => results.includes(true),
  });
}
