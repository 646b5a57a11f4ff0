import { useCallback } from 'react';
import { useStore } from 'zustand';

import { MAX_SEARCH_RESULTS } from '@/config/directory-limits';
import { useQuery, type Query } from '@/hooks/use-query';
import { useServices } from '@/hooks/use-services';
import type { ResolvedCaller } from '@/types/caller-id.types';
import type { DialPadMatch } from '@/types/dial-pad.types';
import type { ExactMatches } from '@/types/search.types';
import { toCallerMatch } from '@/utils/dial-pad/caller-match';

interface NumberSearchResult {
  matches: DialPadMatch[];
  hasDirectoryFailed: boolean;
}

function listPhones({
  contacts,
  listings,
}: Pick<ExactMatches, 'contacts' | 'listings'>): ResolvedCaller[] {
  return [
    ...contacts.flatMap((contact) =>
      contact.phones.map((phone) => ({ source: 'contact' as const, contact, phone })),
    ),
    ...listings.flatMap((listing) =>
      listing.phones.map((phone) => ({ source: 'listing' as const, listing, phone })),
    ),
  ];
}

/** A contact that several accounts share repeats its numbers. */
function toDistinctMatches(callers: ResolvedCaller[]): DialPadMatch[] {
  const matches = callers.map((caller) => toCallerMatch(caller, 'number'));
  return [...new Map(matches.map((match) => [match.key, match])).values()];
}

/** Every phone of the contacts and listings that match `text`. Blank text lists the contacts. */
export function useNumberSearch(text: string): Query<NumberSearchResult> {
  const { callerId, contacts, search } = useServices();
  const revision = useStore(callerId.store, (state) => state.revision);

  const findNumbers = useCallback(async (): Promise<NumberSearchResult> => {
    if (text.trim() === '') {
      const callers = contacts
        .findByDigits('', MAX_SEARCH_RESULTS)
        .map((match) => ({ source: 'contact' as const, ...match }));
      return { matches: toDistinctMatches(callers), hasDirectoryFailed: false };
    }
    const [residential, business] = await Promise.all([
      search.findExactMatches({ text, kind: 'residential' }),
      search.findExactMatches({ text, kind: 'business' }),
    ]);
    const listings = [...residential.listings, ...business.listings];
    return {
      matches: toDistinctMatches(listPhones({ contacts: residential.contacts, listings })),
      hasDirectoryFailed: residential.hasDirectoryFailed || business.hasDirectoryFailed,
    };
  }, [contacts, search, text]);

  return useQuery('search numbers', findNumbers, revision);
}
