import type { SearchRequest } from '@/types/directory.types';
import { applySearchRule, getQueryWords, type SearchQuery } from '@/utils/text/search-query';
import { isNumericWord } from '@/utils/text/words';

import type { FieldWord } from './listing-fields';
import {
  BUSINESS_TOKEN,
  getBusinessTypeToken,
  PHONE_GRAM_LENGTH,
  TOKEN_MARKERS,
} from './search-index';

/** Binds `value` to the statement and returns its placeholder. */
type BindValue = (value: string) => string;

export interface ListingFilter {
  /** An FTS5 query. */
  matchExpression: string;
  /**
   * Returns an SQL condition on `listing`. It is set if the index finds only candidates: several
   * grams can occur in a listing without being adjacent.
   */
  createConfirmation?(bindValue: BindValue): string;
}

type Category = Pick<SearchRequest, 'kind' | 'businessType'>;

/** Where a long digit string's grams end, counted from its end, whose digits vary most. */
const GRAM_END_OFFSETS = [0, 2, 4];

// FTS5 and SQL write these alike.
const matchAll = (conditions: string[]): string => `(${conditions.join(' AND ')})`;
const matchAny = (conditions: string[]): string => `(${conditions.join(' OR ')})`;

// A token has only letters and digits, so quoting it needs no escape.
const matchToken = (token: string): string => `"${token}"`;
const matchTokenPrefix = (prefix: string): string => `"${prefix}"*`;

function matchPhoneDigits(digits: string): string {
  if (digits.length < PHONE_GRAM_LENGTH) return matchTokenPrefix(digits);
  const grams = GRAM_END_OFFSETS.map((offset) => {
    const start = Math.max(0, digits.length - offset - PHONE_GRAM_LENGTH);
    return digits.slice(start, start + PHONE_GRAM_LENGTH);
  });
  return matchAll([...new Set(grams)].map(matchToken));
}

function needsConfirmation(digits: string | null): boolean {
  return digits !== null && digits.length > PHONE_GRAM_LENGTH;
}

function confirmPhoneDigits(digits: string, bindValue: BindValue): string {
  return `instr(phone_digits, ${bindValue(digits)})`;
}

function confirmQuery(query: SearchQuery, bindValue: BindValue): string {
  return applySearchRule(query, {
    // The index is exact for a word that is not an alternative to phone digits.
    matchWordPrefix: (prefix) =>
      isNumericWord(prefix) ? `instr(numeric_words, ${bindValue(` ${prefix}`)})` : 'TRUE',
    matchPhoneDigits: (digits) => confirmPhoneDigits(digits, bindValue),
    matchAll,
    matchAny,
  });
}

function matchInCategory(conditions: string[], { kind, businessType }: Category): string {
  const typeConditions = businessType ? [matchToken(getBusinessTypeToken(businessType))] : [];
  // Most listings are residential, so the list of businesses is the shorter one to walk.
  const kindOperator = kind === 'business' ? 'AND' : 'NOT';
  return `${matchAll([...conditions, ...typeConditions])} ${kindOperator} ${matchToken(BUSINESS_TOKEN)}`;
}

/** Requires `category.businessType`. */
export function createCategoryFilter(category: Category): ListingFilter {
  return { matchExpression: matchInCategory([], category) };
}

/** Matches the listings that have every word of `query` in their name. */
export function createNameFilter(query: SearchQuery, category: Category): ListingFilter {
  const conditions = getQueryWords(query).map((prefix) =>
    matchTokenPrefix(TOKEN_MARKERS.name + prefix),
  );
  return { matchExpression: matchInCategory(conditions, category) };
}

/** Matches by the search rule. A query word also matches its `substitutes`, as whole words. */
export function createSearchFilter(
  query: SearchQuery,
  category: Category,
  substitutes: readonly (FieldWord & { queryWord: string })[] = [],
): ListingFilter {
  const matchWordPrefix = (prefix: string): string =>
    matchAny([
      matchTokenPrefix(TOKEN_MARKERS.name + prefix),
      matchTokenPrefix(TOKEN_MARKERS.other + prefix),
      ...substitutes
        .filter(({ queryWord }) => queryWord === prefix)
        .map(({ field, word }) => matchToken(TOKEN_MARKERS[field] + word)),
    ]);
  const operators = { matchWordPrefix, matchPhoneDigits, matchAll, matchAny };
  const matchExpression = matchInCategory([applySearchRule(query, operators)], category);
  return [query, ...query.tokens].some(({ phoneDigits }) => needsConfirmation(phoneDigits))
    ? { matchExpression, createConfirmation: (bindValue) => confirmQuery(query, bindValue) }
    : { matchExpression };
}

export function createPhoneFilter(digits: string): ListingFilter {
  const matchExpression = matchPhoneDigits(digits);
  return needsConfirmation(digits)
    ? { matchExpression, createConfirmation: (bindValue) => confirmPhoneDigits(digits, bindValue) }
    : { matchExpression };
}

export function createKeypadFilter(digits: string): ListingFilter {
  return { matchExpression: matchTokenPrefix(TOKEN_MARKERS.keypad + digits) };
}
