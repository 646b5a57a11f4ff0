import { AsYouType, isSupportedCountry } from 'libphonenumber-js/max';

import { extractDigits, splitPostDial } from './dial-string';
import { removeCallerIdPrefix } from './service-code';

/** Fewer digits that start like an international prefix, such as `0118`, are a part of a number. */
const MIN_PREFIXED_NUMBER_LENGTH = 8;

function replaceInternationalPrefix(number: string, region: string | null): string {
  if (number.length < MIN_PREFIXED_NUMBER_LENGTH || !number.startsWith('0')) return number;
  if (!region || !isSupportedCountry(region)) return number;
  const formatter = new AsYouType(region);
  formatter.input(number);
  return (formatter.isInternational() && formatter.getNumberValue()) || number;
}

/**
 * Returns the part of a typed `dialString` to look for in numbers: digits, with any leading `+`
 * or `*`. Returns null for a service code and for a string without digits.
 */
export function getSearchNumber(dialString: string, region: string | null): string | null {
  const number = removeCallerIdPrefix(splitPostDial(dialString).number);
  return /^(?:\+?\d+|\*\d{1,6})$/.test(number) ? replaceInternationalPrefix(number, region) : null;
}

/** Replaces the exit code of a `text` that is only a number with `+`. Other text is unchanged. */
export function replaceExitCode(text: string, region: string | null): string {
  if (!/^[\d\s().-]+$/.test(text)) return text;
  const number = replaceInternationalPrefix(extractDigits(text), region);
  return number.startsWith('+') ? number : text;
}
