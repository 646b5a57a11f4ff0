import { MAX_DIAL_PAD_MATCHES } from '@/config/directory-limits';
import type { CallerIdService } from '@/services/caller-id.service';
import type { CallLogService } from '@/services/calls/call-log.service';
import type { ContactsService } from '@/services/contacts/contacts.service';
import type { ListingsService } from '@/services/directory/listings.service';
import type { PreferencesService } from '@/services/preferences.service';
import type { RegionsService } from '@/services/regions.service';
import type { RecentNumber } from '@/types/call-log.types';
import type { DialPadMatch, DialPadResult } from '@/types/dial-pad.types';
import type { DialPadListingMatch } from '@/types/directory.types';
import { getCallbackNumber } from '@/utils/calls/call-log-entry';
import { toCallerMatch } from '@/utils/dial-pad/caller-match';
import { filterListingMatches } from '@/utils/dial-pad/listing-match';
import { orderMatches, removeDuplicateNumbers } from '@/utils/dial-pad/merge-matches';
import { extractDigits } from '@/utils/phone/dial-string';
import { reportError } from '@/utils/report-error';

/**
 * Number matches from contacts, listings and the call history, then T9 name matches, 50 at most.
 * `searchNumber` is a result of `getSearchNumber`.
 */
export interface DialPadSearchService {
  /** Never rejects: if the directory cannot be read, the result says so and has the rest. */
  findMatches(searchNumber: string, communityIds?: readonly string[]): Promise<DialPadResult>;
  /** Does no I/O: its listings are those of `previousResult` that still match. */
  findKnownMatches(searchNumber: string, previousResult: DialPadResult | null): DialPadResult;
}

interface DialPadSearchServiceOptions {
  callerId: Pick<CallerIdService, 'resolveNumbers'>;
  callLog: Pick<CallLogService, 'findRecentNumbers'>;
  contacts: Pick<ContactsService, 'findByDigits' | 'findByKeypadName'>;
  listings: Pick<ListingsService, 'findDialPadMatches'>;
  preferences: Pick<PreferencesService, 'store'>;
  regions: RegionsService;
}

/** A longer number matches a subset, so a result that its limit did not cut has all its listings. */
function hasEveryListing(result: DialPadResult | null, searchNumber: string): boolean {
  return (
    result?.directoryStatus === 'searched' &&
    result.listingMatches.length < MAX_DIAL_PAD_MATCHES &&
    searchNumber.startsWith(result.searchNumber)
  );
}

/** Keeps the names that `addRecentCallers` found, so that they do not flicker between keys. */
function copyCallers(matches: DialPadMatch[], previousMatches: DialPadMatch[]): DialPadMatch[] {
  const callersByKey = new Map(previousMatches.map(({ key, caller }) => [key, caller]));
  return matches.map((match) =>
    match.caller ? match : { ...match, caller: callersByKey.get(match.key) ?? null },
  );
}

export function createDialPadSearchService({
  callerId,
  callLog,
  contacts,
  listings,
  preferences,
  regions,
}: DialPadSearchServiceOptions): DialPadSearchService {
  function findContactMatches(searchNumber: string): DialPadMatch[] {
    const numberMatches = contacts.findByDigits(extractDigits(searchNumber), MAX_DIAL_PAD_MATCHES);
    const nameLimit = MAX_DIAL_PAD_MATCHES - numberMatches.length;
    const nameMatches = contacts.findByKeypadName(searchNumber, nameLimit);
    return [
      ...numberMatches.map((match) => toCallerMatch({ source: 'contact', ...match }, 'number')),
      ...nameMatches.map((match) => toCallerMatch({ source: 'contact', ...match }, 'name')),
    ];
  }

  function toRecentMatch({ number, region, startedAtMs }: RecentNumber): DialPadMatch {
    return {
      key: `recent:${region}:${number}`,
      source: 'recent',
      number: getCallbackNumber({ number, region }, regions.getHomeRegion()) ?? number,
      caller: null,
      matchedBy: 'number',
      lastCalledAtMs: startedAtMs,
    };
  }

  function mergeMatches(
    searchNumber: string,
    foundListings: DialPadListingMatch[],
  ): DialPadMatch[] {
    const contactMatches = findContactMatches(searchNumber);
    const listingMatches = foundListings.map(({ listing, phone, matchedBy }) =>
      toCallerMatch({ source: 'listing', listing, phone }, matchedBy),
    );
    const recentMatches = callLog
      .findRecentNumbers(extractDigits(searchNumber), MAX_DIAL_PAD_MATCHES)
      .map(toRecentMatch);
    const candidates =
      preferences.store.getState().callerIdOrder === 'contactFirst'
        ? [...contactMatches, ...listingMatches, ...recentMatches]
        : [...listingMatches, ...contactMatches, ...recentMatches];
    const matches = removeDuplicateNumbers(
      candidates,
      regions.getHomeRegion(),
      regions.getMatchNumbers,
    );
    return orderMatches(matches, MAX_DIAL_PAD_MATCHES);
  }

  /** A recent number can belong to a listing that the scope or the limit left out. */
  async function addRecentCallers(matches: DialPadMatch[]): Promise<DialPadMatch[]> {
    const callers = await callerId.resolveNumbers(
      matches.map(({ caller, number }) => ({ number: caller ? null : number })),
    );
    return matches.map((match, index) =>
      callers[index] ? { ...match, caller: callers[index] } : match,
    );
  }

  function findKnownMatches(
    searchNumber: string,
    previousResult: DialPadResult | null,
  ): DialPadResult {
    const listingMatches = filterListingMatches(previousResult?.listingMatches ?? [], searchNumber);
    const matches = mergeMatches(searchNumber, listingMatches);
    const unsearchedStatus = previousResult?.directoryStatus === 'failed' ? 'failed' : 'pending';
    return {
      searchNumber,
      matches: copyCallers(matches, previousResult?.matches ?? []),
      listingMatches,
      directoryStatus: hasEveryListing(previousResult, searchNumber)
        ? 'searched'
        : unsearchedStatus,
    };
  }

  async function findMatches(
    searchNumber: string,
    communityIds?: readonly string[],
  ): Promise<DialPadResult> {
    try {
      const listingMatches = await listings.findDialPadMatches({
        digits: searchNumber,
        communityIds,
      });
      const matches = await addRecentCallers(mergeMatches(searchNumber, listingMatches));
      return { searchNumber, matches, listingMatches, directoryStatus: 'searched' };
    } catch (error) {
      reportError('find dial pad matches', error);
      return { ...findKnownMatches(searchNumber, null), directoryStatus: 'failed' };
    }
  }

  return { findMatches, findKnownMatches };
}
