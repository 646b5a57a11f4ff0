import type { Unsubscribe } from './device.types';
import type { CallerIdentity } from './telecom.types';

export interface ContactPhone {
  /** As the user saved it. */
  number: string;
  label: CallerIdentity['phoneLabel'];
}

export interface ContactAddress {
  street: string;
  city: string;
  postal: string;
}

export interface ContactFields {
  phones: ContactPhone[];
  emails: string[];
  addresses: ContactAddress[];
  websites: string[];
}

export interface Contact extends ContactFields {
  id: string;
  name: string;
  photoUri: string | null;
}

export interface ContactMatch {
  contact: Contact;
  phone: ContactPhone;
}

/** A person has a given or family name, and a business has a company name. */
export interface NewContact extends ContactFields {
  givenName?: string;
  familyName?: string;
  company?: string;
}

/** The device's contacts. Reads and writes reject without the contacts permission. */
export interface AddressBook {
  /** Sorted by name. Returns fewer than `limit` contacts only on the last page. */
  listContacts(page: { offset: number; limit: number }): Promise<Contact[]>;
  /** Resolves with the new contact's id. */
  createContact(contact: NewContact): Promise<string>;
  /** Appends `fields` and replaces nothing. */
  addContactFields(contactId: string, fields: ContactFields): Promise<void>;
  /** Requires the permission. One change can call `listener` several times. */
  addChangeListener(listener: () => void): Unsubscribe;
}
