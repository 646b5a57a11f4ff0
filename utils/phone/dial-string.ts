import { parseDigits } from 'libphonenumber-js/max';

import { findCallingCode, hasTrunkZero } from './calling-codes';

export const PAUSE_CHARACTER = ',';
export const WAIT_CHARACTER = ';';

/** Older call logs store -1, -2 or -3 in place of a withheld number. */
const WITHHELD_PLACEHOLDER = /^-\d$/;
export const BIDI_CONTROLS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]+/g;
export const EXTENSION_WORD = /(\d)[\s,;(]*(?:extension|ext|x|שלוחה|של['׳])[\s.:=#]*(?=\d)/i;
/** Capitals attached to an area code, as in 1-800-FLOWERS. Other letters end the number. */
const VANITY_NUMBER = /^[+(]?(?:1[-. ]?)?\(?\d{3}\)?[-. ]?(?=[\dA-Z.-]{0,7}[A-Z])[\dA-Z.-]{7,}$/;
const KEYPAD_DIGITS_BY_LETTER = '22233344455566677778889999';
const NUMBER_TEXT = /[+*#][\s(+*#]*\d[^a-z\u05d0-\u05ea\n]*|\d[^a-z\u05d0-\u05ea\n]*/gi;
const MIN_FULL_NUMBER_LENGTH = 7;

function decodePercentEscapes(text: string): string {
  // decodeURIComponent throws on a malformed escape; every dialable character is ASCII.
  return text.replace(/%([\da-f]{2})/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** Applies the RFC 3966 `phone-context` and `ext` parameters, and discards the others. */
function readTelUri(uri: string): string {
  const text = decodePercentEscapes(uri.slice('tel:'.length));
  const number = text.replace(/;[a-z][^;]*/gi, '');
  const context = number.includes('+') ? '' : (/;phone-context=(\+[^;]*)/i.exec(text)?.[1] ?? '');
  const extension = /;ext=([^;]+)/i.exec(text)?.[1];
  return context + number + (extension ? PAUSE_CHARACTER + extension : '');
}

function convertVanityLetters(text: string): string {
  if (!VANITY_NUMBER.test(text)) return text;
  return text.replace(/[A-Z]/g, (letter) =>
    KEYPAD_DIGITS_BY_LETTER.charAt(letter.charCodeAt(0) - 'A'.charCodeAt(0)),
  );
}

/** Prefers a full number to an earlier short one, such as a house number. */
function findNumberText(text: string): string | undefined {
  const candidates: string[] = text.match(NUMBER_TEXT) ?? [];
  return (
    candidates.find((candidate) => extractDigits(candidate).length >= MIN_FULL_NUMBER_LENGTH) ??
    candidates[0]
  );
}

/** Corrects the forms that people write but no network accepts. `number` has no separators. */
export function repairNumber(number: string, region: string | null): string {
  const callingCode = findCallingCode(number);
  if (callingCode === '52') return number.replace(/^\+521(?=\d{10}$)/, '+52');
  if (callingCode && number.startsWith(`+${callingCode}0`) && hasTrunkZero(callingCode)) {
    return number.replace(`+${callingCode}0`, `+${callingCode}`);
  }
  if (region === 'MX') return number.replace(/^(?:044|045|01)(?=\d{10}$)/, '');
  // Right-to-left text shows the star of an Israeli star code after its digits.
  if (region === 'IL') return number.replace(/^(\d{4})\*$/, '*$1');
  return number;
}

/** Splits `dialString` before its first pause or wait character. */
export function splitPostDial(dialString: string): { number: string; postDial: string } {
  const index = dialString.search(/[,;]/);
  if (index < 0) return { number: dialString, postDial: '' };
  return { number: dialString.slice(0, index), postDial: dialString.slice(index) };
}

/**
 * Converts pasted text, a saved number or a `tel:` URI to the string to dial: digits and
 * `+ * # , ;`. Returns null if `input` holds no number. Cheap enough for thousands of rows.
 */
export function toDialString(input: string, region: string | null = null): string | null {
  const cleanInput = input.replace(BIDI_CONTROLS, '').replace(NON_ASCII_DIGITS, parseDigits).trim();
  if (WITHHELD_PLACEHOLDER.test(cleanInput)) return null;

  const text = /^tel:\S/i.test(cleanInput) ? readTelUri(cleanInput) : cleanInput;
  const numberText = findNumberText(
    convertVanityLetters(text).replace(EXTENSION_WORD, `$1${PAUSE_CHARACTER}`),
  );
  if (!numberText) return null;

  const { number, postDial } = splitPostDial(numberText.replace(/[^\d+*#,;]/g, ''));
  return repairNumber(number, region) + postDial.replace(/[,;]+$/, '');
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** The digits after a pause or a wait, or an empty string. */
export function getExtension(number: string): string {
  return extractDigits(splitPostDial(toDialString(number) ?? '').postDial);
}

/** Two extensions of one switchboard are different parties. A number without one may be either. */
export function haveDifferentExtensions(firstNumber: string, secondNumber: string): boolean {
  const first = getExtension(firstNumber);
  const second = getExtension(secondNumber);
  return first !== '' && second !== '' && first !== second;
}
