import type { DialPadMatch } from '@/types/dial-pad.types';
import { getSubscriberSuffix, toPartyNumber } from '@/utils/phone/match-number';

type GetMatchNumbers = (number: string) => string[];

/** Two accounts often hold a copy of one contact, so contacts are compared by name. */
function getOwnerKey({ caller, key }: DialPadMatch): string | null {
  if (!caller) return null;
  return caller.source === 'contact' ? caller.contact.name : key;
}

/**
 * Keeps each number under the first source that has it, so `matches` must be in order of
 * precedence. Different listings or contacts that share a number each keep their row.
 */
export function removeDuplicateNumbers(
  matches: readonly DialPadMatch[],
  getMatchNumbers: GetMatchNumbers,
): DialPadMatch[] {
  const keptMatchesBySuffix = new Map<string, DialPadMatch[]>();

  function isDuplicate(match: DialPadMatch, keptMatch: DialPadMatch): boolean {
    if (match.source === keptMatch.source && getOwnerKey(match) !== getOwnerKey(keptMatch)) {
      return false;
    }
    if (match.number === keptMatch.number) return true;
    const keptNumbers = getMatchNumbers(keptMatch.number);
    return getMatchNumbers(match.number).some((matchNumber) => keptNumbers.includes(matchNumber));
  }

  return matches.filter((match) => {
    const suffix = getSubscriberSuffix(toPartyNumber(match.number) ?? match.number);
    const keptMatches = keptMatchesBySuffix.get(suffix) ?? [];
    if (keptMatches.some((keptMatch) => isDuplicate(match, keptMatch))) return false;
    keptMatchesBySuffix.set(suffix, [...keptMatches, match]);
    return true;
  });
}

/** Concatenates `groups` up to `limit` items. The longest groups are cut first, so none is lost. */
export function concatWithinLimit<Item>(groups: readonly Item[][], limit: number): Item[] {
  const counts = groups.map((group) => group.length);
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  for (let excessCount = totalCount - limit; excessCount > 0; excessCount--) {
    const largestCount = Math.max(...counts);
    counts[counts.lastIndexOf(largestCount)] = largestCount - 1;
  }
  return groups.flatMap((group, index) => group.slice(0, counts[index]));
}
