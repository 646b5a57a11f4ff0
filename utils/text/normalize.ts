// The stored index is built with these rules, so a change to them needs a migration that clears it.

/** Characters that NFKD leaves as they are. */
const REPLACEMENTS: Record<string, string> = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ' },
  ...{ ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' },
  ...{ װ: 'וו', ױ: 'וי', ײ: 'יי' },
};
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Printable ASCII without the double quote and the backtick. */
const PLAIN_TEXT = /^[ !#-_a-~]*$/;
/** Accents, niqqud, invisible characters, double quotes, geresh and gershayim. */
const IGNORED_CHARACTER = /[\p{M}\p{Cf}"“”„\u05f3\u05f4]/gu;
const APOSTROPHE = /[`‘’ʻʼʾʿ′]/g;
/** Includes the maqaf. */
const HYPHEN = /[\u05be\u2010-\u2013]/g;

/**
 * Returns `text` in lower case, without diacritics or Hebrew final forms, and with `'` and `-` for
 * every apostrophe and hyphen. A character's result does not depend on its neighbours.
 */
export function normalizeText(text: string): string {
  if (PLAIN_TEXT.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER, '')
    .replace(APOSTROPHE, "'")
    .replace(HYPHEN, '-')
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? character);
}
