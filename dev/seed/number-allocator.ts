import type { Random } from './random';

/** Returns an unused number from the first of `ranges` that has one. Throws if none has. */
export type AllocateNumber = (ranges: readonly string[]) => string;

// Left to featured listings, so that these digits on the dial pad give a short, known list.
const FEATURED_DIGITS = '5014';

function expandRange(range: string): string[] {
  const prefix = range.replaceAll('#', '');
  const digitCount = range.length - prefix.length;
  return Array.from(
    { length: 10 ** digitCount },
    (_, index) => prefix + String(index).padStart(digitCount, '0'),
  );
}

export function createNumberAllocator(
  random: Random,
  reservedNumbers: ReadonlySet<string>,
): AllocateNumber {
  const unusedNumbersByRange = new Map<string, string[]>();
  const isAvailable = (number: string): boolean =>
    !reservedNumbers.has(number) && !number.includes(FEATURED_DIGITS);

  return (ranges) => {
    for (const range of ranges) {
      const unusedNumbers =
        unusedNumbersByRange.get(range) ?? expandRange(range).filter(isAvailable);
      unusedNumbersByRange.set(range, unusedNumbers);
      const [number] = unusedNumbers.splice(random.getInteger(0, unusedNumbers.length - 1), 1);
      if (number) return number;
    }
    throw new RangeError(`no unused number is left in ranges ${ranges.join(', ')}`);
  };
}
