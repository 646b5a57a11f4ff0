import type { TextRange } from '@/types/ui.types';

import { extractDigits } from './dial-string';

/** A calling code or a trunk prefix, which a formatted number may omit. */
const MAX_OMITTED_PREFIX_LENGTH = 3;

function findDigitSpan(formattedNumber: string, digits: string): [number, number] | null {
  const shownDigits = extractDigits(formattedNumber);
  const index = shownDigits.indexOf(digits);
  if (index >= 0) return [index, index + digits.length];

  const shownPrefix = /^\D*?(?:\+\d+|0)/.exec(formattedNumber)?.[0] ?? '';
  const nationalIndex = extractDigits(shownPrefix).length;
  for (let length = 1; length <= MAX_OMITTED_PREFIX_LENGTH && length < digits.length; length++) {
    if (shownDigits.startsWith(digits.slice(length), nationalIndex)) {
      return [nationalIndex, nationalIndex + digits.length - length];
    }
  }
  return null;
}

/**
 * Returns the range of `formattedNumber`, with its separators, that shows the typed `digits`.
 * `digits` may start with a calling code or trunk 0 that `formattedNumber` does not show.
 */
export function findDigitHighlights(formattedNumber: string, digits: string): TextRange[] {
  const span = digits ? findDigitSpan(formattedNumber, digits) : null;
  if (!span) return [];
  const digitOffsets = [...formattedNumber.matchAll(/\d/g)].map((match) => match.index);
  const start = digitOffsets[span[0]];
  const last = digitOffsets[span[1] - 1];
  return start === undefined || last === undefined ? [] : [{ start, end: last + 1 }];
}
