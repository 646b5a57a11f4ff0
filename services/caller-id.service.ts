import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallerQuery, ResolvedCaller } from '@/types/caller-id.types';
import type { Unsubscribe } from '@/types/device.types';
import type { ListingMatch } from '@/types/directory.types';
import { reportError } from '@/utils/report-error';

import type { ContactsService } from './contacts/contacts.service';
import type { DirectoryService } from './directory/directory.service';
import type { ListingsService } from './directory/listings.service';
import type { PreferencesService } from './preferences.service';
import type { RegionsService } from './regions.service';

export interface CallerIdService {
  /** `revision` changes whenever a number may resolve differently. */
  store: StoreApi<{ revision: number }>;
  /**
   * Returns one result for each of `queries`, in the preferred source order, with one directory
   * query. Never rejects: if the directory cannot be read, only contacts are found.
   */
  resolveNumbers(queries: readonly CallerQuery[]): Promise<(ResolvedCaller | null)[]>;
  start(): Unsubscribe;
}

interface CallerIdServiceOptions {
  contacts: Pick<ContactsService, 'store' | 'findByNumber'>;
  directory: Pick<DirectoryService, 'store'>;
  listings: Pick<ListingsService, 'findListingsByNumbers'>;
  preferences: Pick<PreferencesService, 'store'>;
  regions: Pick<RegionsService, 'store' | 'getMatchNumbers'>;
}

export function createCallerIdService({
  contacts,
  directory,
  listings,
  preferences,
  regions,
}: CallerIdServiceOptions): CallerIdService {
  const store = createStore(() => ({ revision: 0 }));

  function findContact({ number, region }: CallerQuery): ResolvedCaller | null {
    const match = number ? contacts.findByNumber(number, region) : null;
    return match && { source: 'contact', ...match };
  }

  async function readListings(matchNumbers: string[]): Promise<Map<string, ListingMatch[]>> {
    if (matchNumbers.length === 0) return new Map();
    try {
      return await listings.findListingsByNumbers([...new Set(matchNumbers)]);
    } catch (error) {
      reportError('look up callers in the directory', error);
      return new Map();
    }
  }

  async function findListings(queries: readonly CallerQuery[]): Promise<(ResolvedCaller | null)[]> {
    const matchNumbersByQuery = queries.map(({ number, region }) =>
      number ? regions.getMatchNumbers(number, region) : [],
    );
    const matchesByNumber = await readListings(matchNumbersByQuery.flat());
    return matchNumbersByQuery.map((matchNumbers) => {
      const [match] = matchNumbers.flatMap((matchNumber) => matchesByNumber.get(matchNumber) ?? []);
      return match ? { source: 'listing', ...match } : null;
    });
  }

  async function resolveNumbers(
    queries: readonly CallerQuery[],
  ): Promise<(ResolvedCaller | null)[]> {
    const listingCallers = await findListings(queries);
    const isContactFirst = preferences.store.getState().callerIdOrder === 'contactFirst';
    return queries.map((query, index) => {
      const listingCaller = listingCallers[index] ?? null;
      return isContactFirst
        ? (findContact(query) ?? listingCaller)
        : (listingCaller ?? findContact(query));
    });
  }

  function incrementRevision(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function start(): Unsubscribe {
    const subscriptions = [
      regions.store.subscribe(incrementRevision),
      contacts.store.subscribe((state, previousState) => {
        if (state.revision !== previousState.revision) incrementRevision();
      }),
      directory.store.subscribe((state, previousState) => {
        if (state.revision !== previousState.revision) incrementRevision();
      }),
      preferences.store.subscribe((state, previousState) => {
        const hasOrderChanged = state.callerIdOrder !== previousState.callerIdOrder;
        if (hasOrderChanged || state.communities !== previousState.communities) incrementRevision();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { store, resolveNumbers, start };
}
