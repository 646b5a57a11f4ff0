import type { AddressBook, Contact, ContactFields } from '@/types/contact.types';
import type { Listing } from '@/types/directory.types';
import type { ExportResult } from '@/types/listing-detail.types';
import { getExportedFields, toContactCard, toNewContact } from '@/utils/listing/contact-card';
import { findMissingFields } from '@/utils/listing/missing-fields';
import { createSerialQueue } from '@/utils/serial-queue';

import type { ContactsService } from './contacts/contacts.service';
import type { PermissionsService } from './permissions.service';
import type { PreferencesService } from './preferences.service';
import type { RegionsService } from './regions.service';

/** Writes run one at a time and see each other's results, so a repeated tap duplicates nothing. */
export interface ContactExportService {
  /**
   * Creates a contact unless one has the listing's primary number. Asks for the contacts permission
   * if the system still allows that. Rejects if the contacts cannot be read or written.
   */
  exportListing(listing: Listing): Promise<ExportResult>;
  /** Adds what the contact lacks and replaces nothing. Rejects if the contact no longer exists. */
  mergeListing(listing: Listing, contactId: string): Promise<void>;
}

interface ContactExportServiceOptions {
  addressBook: AddressBook;
  contacts: ContactsService;
  permissions: Pick<PermissionsService, 'store' | 'requestPermission'>;
  preferences: Pick<PreferencesService, 'store'>;
  regions: Pick<RegionsService, 'store'>;
}

export function createContactExportService({
  addressBook,
  contacts,
  permissions,
  preferences,
  regions,
}: ContactExportServiceOptions): ContactExportService {
  const enqueueWrite = createSerialQueue();
  // Rereading thousands of contacts is slow, so only the next write waits for it.
  let lastReload = Promise.resolve();

  async function requestAccess(): Promise<boolean> {
    const status = permissions.store.getState().contacts;
    if (status === 'notRequested' || status === 'denied') {
      await permissions.requestPermission('contacts');
    }
    return permissions.store.getState().contacts === 'allowed';
  }

  async function waitForContacts(): Promise<void> {
    await lastReload;
    if ((await contacts.waitUntilLoaded()) === 'failed') await contacts.reloadContacts();
    const { status } = contacts.store.getState();
    if (status !== 'ready') throw new Error(`expected contacts status ready, received ${status}`);
  }

  function getMissingFields(listing: Listing, contact: Contact): ContactFields {
    const card = toContactCard(listing, preferences.store.getState().language);
    return findMissingFields(contact, getExportedFields(card), regions.store.getState());
  }

  async function exportListing(listing: Listing): Promise<ExportResult> {
    if (!(await requestAccess())) return { type: 'denied' };
    await waitForContacts();

    const newContact = toNewContact(listing, preferences.store.getState().language);
    const [primaryPhone] = newContact.phones;
    const match = primaryPhone && contacts.findByNumber(primaryPhone.number);
    if (match) {
      const missingFields = getMissingFields(listing, match.contact);
      return { type: 'conflict', conflict: { ...match, missingFields } };
    }

    await addressBook.createContact(newContact);
    lastReload = contacts.reloadContacts();
    return { type: 'created' };
  }

  async function mergeListing(listing: Listing, contactId: string): Promise<void> {
    await waitForContacts();
    const contact = contacts.getContact(contactId);
    if (!contact) throw new Error(`no contact has contactId ${contactId}`);
    try {
      await addressBook.addContactFields(contactId, getMissingFields(listing, contact));
    } finally {
      // A failed merge may have added some of the fields.
      lastReload = contacts.reloadContacts();
    }
  }

  return {
    exportListing: (listing) => enqueueWrite(() => exportListing(listing)),
    mergeListing: (listing, contactId) => enqueueWrite(() => mergeListing(listing, contactId)),
  };
}
