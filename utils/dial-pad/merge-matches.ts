import type { DialPadMatch } from '@/types/dial-pad.types';
import { haveDifferentExtensions } from '@/utils/phone/dial-string';
import { toInternationalForm } from '@/utils/phone/digit-forms';
import { getSubscriberSuffix, toPartyNumber } from '@/utils/phone/match-number';

const SOURCE_ORDER = ['contact', 'listing', 'recent'] as const;

type GetMatchNumbers = (number: string) => string[];

interface Candidate {
  match: DialPadMatch;
  /** Equal for the usual spellings of one number, which then need no parsing. */
  plainNumber: string;
}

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
  homeRegion: string | null,
  getMatchNumbers: GetMatchNumbers,
): DialPadMatch[] {
  const keptCandidatesBySuffix = new Map<string, Candidate[]>();

  function isDuplicate({ match, plainNumber }: Candidate, kept: Candidate): boolean {
    if (match.source === kept.match.source && getOwnerKey(match) !== getOwnerKey(kept.match)) {
      return false;
    }
    if (haveDifferentExtensions(match.number, kept.match.number)) return false;
    if (plainNumber === kept.plainNumber) return true;
    const keptNumbers = getMatchNumbers(kept.match.number);
    return getMatchNumbers(match.number).some((matchNumber) => keptNumbers.includes(matchNumber));
  }

  return matches.filter((match) => {
    const plainNumber = toInternationalForm(
      toPartyNumber(match.number) ?? match.number,
      homeRegion,
    );
    const candidate = { match, plainNumber };
    const suffix = getSubscriberSuffix(plainNumber);
    const keptCandidates = keptCandidatesBySuffix.get(suffix) ?? [];
    if (keptCandidates.some((kept) => isDuplicate(candidate, kept))) return false;
    keptCandidatesBySuffix.set(suffix, [...keptCandidates, candidate]);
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

/** Returns at most `limit` of `matches`: number matches, then name matches, each by source. */
export function orderMatches(matches: readonly DialPadMatch[], limit: number): DialPadMatch[] {
  const groupBySource = (matchedBy: DialPadMatch['matchedBy']): DialPadMatch[][] =>
    SOURCE_ORDER.map((source) =>
      matches.filter((match) => match.source === source && match.matchedBy === matchedBy),
    );
  const numberMatches = concatWithinLimit(groupBySource('number'), limit);
  const nameMatches = concatWithinLimit(groupBySource('name'), limit - numberMatches.length);
  return [...numberMatches, ...nameMatches];
}
