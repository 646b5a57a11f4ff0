import { splitWords } from '@/utils/text/words';

// Each community has one FTS5 table, whose row ids follow name order, so a query stops at its
// limit. The table stores no positions or columns: a token's marker tells its field. That makes
// it small enough to index every short prefix, so no query merges the rows of many words.

/** Every marker has the same length. Tokens from phone numbers have none. */
export const TOKEN_MARKERS = {
  /** `displayName` and `hebrewName`. */
  name: 'name',
  /** `bendavid` for the name Ben David. */
  joinedName: 'join',
  /** The address, the business type and the keywords. */
  other: 'text',
  /** The name as T9 digits. */
  keypad: 'keys',
  businessType: 'type',
} as const;

export const BUSINESS_TOKEN = 'business';

/** A phone number is indexed as each run of this many digits, and the shorter runs at its end. */
export const PHONE_GRAM_LENGTH = 4;

const PHONE_PREFIX_LENGTHS = [1, 2, 3];
const WORD_PREFIX_LENGTHS = [1, 2, 3, 4, 5, 6, 7, 8];

export function getSearchTableName(communityIndex: number): string {
  return `search_${communityIndex}`;
}

export function getCreateSearchTableSql(communityIndex: number): string {
  const prefixLengths = [
    ...PHONE_PREFIX_LENGTHS,
    ...WORD_PREFIX_LENGTHS.map((length) => TOKEN_MARKERS.name.length + length),
  ];
  return `CREATE VIRTUAL TABLE ${getSearchTableName(communityIndex)} USING fts5(
    tokens, content = '', detail = none, columnsize = 0, tokenize = ascii,
    prefix = '${prefixLengths.join(' ')}'
  )`;
}

/** Returns tokens separated by spaces. */
export function getPhoneTokens(digits: string): string {
  const tokens: string[] = [];
  for (let index = 0; index < digits.length; index++) {
    tokens.push(digits.slice(index, index + PHONE_GRAM_LENGTH));
  }
  return tokens.join(' ');
}

/** Spellings that differ only in case, accents or punctuation have the same token. */
export function getBusinessTypeToken(businessType: string): string {
  return TOKEN_MARKERS.businessType + splitWords(businessType).join('');
}
