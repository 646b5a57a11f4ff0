import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionsService } from '@/services/permissions.service';
import type { RegionsService } from '@/services/regions.service';
import type { AddressBook, Contact, ContactMatch } from '@/types/contact.types';
import type { Unsubscribe } from '@/types/device.types';
import { haveDifferentExtensions } from '@/utils/phone/dial-string';
import { matchesContactNumber } from '@/utils/phone/match-number';
import { reportError } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { createContactIndex, type ContactIndex } from './contact-index';
import { loadContactIndex } from './load-contact-index';

/** An account sync reports every changed row. */
const RELOAD_DEBOUNCE_MS = 300;

export type ContactsStatus = 'loading' | 'ready' | 'denied' | 'failed';

export interface ContactsState {
  status: ContactsStatus;
  /** Changes whenever the result of a lookup may have. */
  revision: number;
}

/** Lookups read an in-memory index, which is empty until the first load ends. */
export interface ContactsService extends Pick<
  ContactIndex,
  'getContact' | 'findByDigits' | 'findByKeypadName'
> {
  store: StoreApi<ContactsState>;
  /**
   * Finds `number` in any spelling, but not with another extension.
   * `region` is the first country in which to read it.
   */
  findByNumber(number: string, region?: string | null): ContactMatch | null;
  /** Matches names, addresses and numbers by the directory's search rule. */
  searchContacts(text: string, limit: number): Contact[];
  /** Never rejects: a failure sets the status to `failed` and keeps the previous contacts. */
  reloadContacts(): Promise<void>;
  /** Resolves with the first status other than `loading`. */
  waitUntilLoaded(): Promise<ContactsStatus>;
  /** Follows the contacts permission and the changes to the device's contacts. */
  start(): Unsubscribe;
}

interface ContactsServiceOptions {
  addressBook: AddressBook;
  permissions: Pick<PermissionsService, 'store'>;
  regions: RegionsService;
}

export function createContactsService({
  addressBook,
  permissions,
  regions,
}: ContactsServiceOptions): ContactsService {
  const store = createStore<ContactsState>(() => ({ status: 'loading', revision: 0 }));
  const enqueueLoad = createSerialQueue();
  const scheduleReload = debounce(reloadContacts, RELOAD_DEBOUNCE_MS);
  let index = createContactIndex();
  let unsubscribeChanges: Unsubscribe | null = null;

  const isAllowed = (): boolean => permissions.store.getState().contacts === 'allowed';

  function setIndex(newIndex: ContactIndex, status: ContactsStatus): void {
    index = newIndex;
    store.setState(({ revision }) => ({ status, revision: revision + 1 }));
  }

  async function loadContacts(): Promise<void> {
    if (!isAllowed()) return;
    try {
      const newIndex = await loadContactIndex(addressBook, regions.getHomeRegion());
      if (isAllowed()) setIndex(newIndex, 'ready');
    } catch (error) {
      reportError('load contacts', error);
      if (isAllowed()) store.setState({ status: 'failed' });
    }
  }

  function reloadContacts(): Promise<void> {
    return enqueueLoad(loadContacts);
  }

  function stopObservingChanges(): void {
    scheduleReload.cancel();
    unsubscribeChanges?.();
    unsubscribeChanges = null;
  }

  /** Runs on each return to the foreground, which therefore also retries a failed load. */
  function applyPermission(): void {
    const { status } = store.getState();
    if (isAllowed()) {
      if (status === 'denied') store.setState({ status: 'loading' });
      if (!unsubscribeChanges || status === 'failed') void reloadContacts();
      unsubscribeChanges ??= addressBook.addChangeListener(scheduleReload);
    } else if (permissions.store.getState().isLoaded) {
      stopObservingChanges();
      if (status !== 'denied') setIndex(createContactIndex(), 'denied');
    }
  }

  function findByNumber(number: string, region?: string | null): ContactMatch | null {
    for (const matchNumber of regions.getMatchNumbers(number, region)) {
      const candidates = index
        .findCandidates(matchNumber)
        .filter(({ phone }) => !haveDifferentExtensions(phone.number, number));
      // A number read in the device's regions is surer than one read in the caller's country.
      const match =
        candidates.find(({ phone }) =>
          regions.getMatchNumbers(phone.number).includes(matchNumber),
        ) ??
        candidates.find(({ phone }) =>
          matchesContactNumber(phone.number, matchNumber, regions.store.getState()),
        );
      if (match) return match;
    }
    return null;
  }

  function waitUntilLoaded(): Promise<ContactsStatus> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(resolveIfLoaded);
      function resolveIfLoaded({ status }: ContactsState): void {
        if (status === 'loading') return;
        unsubscribe();
        resolve(status);
      }
      resolveIfLoaded(store.getState());
    });
  }

  function start(): Unsubscribe {
    applyPermission();
    const unsubscribePermissions = permissions.store.subscribe(applyPermission);
    const unsubscribeRegions = regions.store.subscribe((state, previousState) => {
      if (state.deviceRegions[0] !== previousState.deviceRegions[0]) void reloadContacts();
    });
    return () => {
      unsubscribePermissions();
      unsubscribeRegions();
      stopObservingChanges();
    };
  }

  return {
    store,
    getContact: (contactId) => index.getContact(contactId),
    findByNumber,
    searchContacts: (text, limit) => index.findByText(text, limit),
    findByDigits: (digits, limit) => index.findByDigits(digits, limit),
    findByKeypadName: (digits, limit) => index.findByKeypadName(digits, limit),
    reloadContacts,
    waitUntilLoaded,
    start,
  };
}
