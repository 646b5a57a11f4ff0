import { getSearchableWords } from './words';

/** The letters printed on each key. Hebrew final forms share their letter's key. */
export const KEYPAD_LETTERS: Record<string, { latin: string; hebrew: string }> = {
  2: { latin: 'ABC', hebrew: 'דהו' },
  3: { latin: 'DEF', hebrew: 'אבג' },
  4: { latin: 'GHI', hebrew: 'מנ' },
  5: { latin: 'JKL', hebrew: 'יכל' },
  6: { latin: 'MNO', hebrew: 'זחט' },
  7: { latin: 'PQRS', hebrew: 'רשת' },
  8: { latin: 'TUV', hebrew: 'צק' },
  9: { latin: 'WXYZ', hebrew: 'סעפ' },
};

const DIGIT_BY_LETTER = new Map(
  Object.entries(KEYPAD_LETTERS).flatMap(([digit, { latin, hebrew }]) =>
    Array.from(latin.toLowerCase() + hebrew, (letter) => [letter, digit] as const),
  ),
);

/** Replaces each letter of `normalizedWord` with its key. Other characters stay as they are. */
export function toKeypadDigits(normalizedWord: string): string {
  let digits = '';
  for (const letter of normalizedWord) digits += DIGIT_BY_LETTER.get(letter) ?? letter;
  return digits;
}

/** Returns the T9 digits of each word of `name`. Compute them once for each name. */
export function getKeypadWords(name: string): string[] {
  return getSearchableWords(name).map(toKeypadDigits);
}
