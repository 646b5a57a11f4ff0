import { containsHebrew } from './script';

const TITLE = /^(dr|mr|mrs|ms|miss|prof|rabbi|rav|reb|rebbetzin)\.?$/i;
const LEADING_LETTER = /^\p{L}/u;

/**
 * The first letters of the first and last word, without a title such as "Dr.". A Hebrew name gives
 * one letter, because two would read as a word. Empty if no word starts with a letter.
 */
export function getInitials(name: string): string {
  const letters = name
    .split(/\s+/)
    .filter((word) => !TITLE.test(word))
    .flatMap((word) => LEADING_LETTER.exec(word) ?? []);
  const lastLetter = letters.at(-1) ?? '';
  if (letters.length < 2 || containsHebrew(letters.join(''))) return lastLetter.toUpperCase();
  return `${letters[0]}${lastLetter}`.toUpperCase();
}

/** An index below `colorCount` that is always the same for one `name`. */
export function getColorIndex(name: string, colorCount: number): number {
  let hash = 0;
  for (let index = 0; index < name.length; index++) {
    hash = (hash * 31 + name.charCodeAt(index)) % 1_000_003;
  }
  return hash % colorCount;
}
