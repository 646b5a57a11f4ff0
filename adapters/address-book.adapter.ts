import {
  addContactsChangeListener,
  Contact as DeviceContact,
  ContactField,
  ContactsSortOrder,
  type CreateContactRecord,
  type PartialContactDetails,
} from 'expo-contacts';

import type { AddressBook, Contact, ContactFields, ContactPhone } from '@/types/contact.types';

const CONTACT_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.IMAGE,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
  ContactField.URL_ADDRESSES,
] as const;

const PHONE_LABELS = new Map<string | undefined, ContactPhone['label']>([
  ['home', 'home'],
  ['mobile', 'mobile'],
  ['workMobile', 'mobile'],
  ['work', 'work'],
  ['companyMain', 'work'],
  ['faxHome', 'fax'],
  ['faxWork', 'fax'],
  ['otherFax', 'fax'],
]);

/** Without a label, expo-contacts stores a custom one, which the system does not translate. */
const OTHER_LABEL = 'other';

type FieldRecords = Required<
  Pick<CreateContactRecord, 'phones' | 'emails' | 'addresses' | 'urlAddresses'>
>;

function toContact(details: PartialContactDetails<typeof CONTACT_FIELDS>): Contact {
  const phones = details.phones.flatMap(({ number, label }) =>
    number ? [{ number, label: PHONE_LABELS.get(label) ?? 'other' }] : [],
  );
  return {
    id: details.id,
    name: details.fullName ?? phones[0]?.number ?? '',
    photoUri: details.image,
    phones,
    emails: details.emails.flatMap(({ address }) => address || []),
    addresses: details.addresses.map(({ street, city, postcode }) => ({
      street: street ?? '',
      city: city ?? '',
      postal: postcode ?? '',
    })),
    websites: details.urlAddresses.flatMap(({ url }) => url || []),
  };
}

function toFieldRecords({ phones, emails, addresses, websites }: ContactFields): FieldRecords {
  return {
    phones: phones.map(({ number, label }) => ({
      number,
      label: label === 'fax' ? 'faxWork' : label,
    })),
    emails: emails.map((address) => ({ address, label: OTHER_LABEL })),
    addresses: addresses.map(({ street, city, postal }) => ({
      street,
      city,
      postcode: postal,
      label: OTHER_LABEL,
    })),
    urlAddresses: websites.map((url) => ({ url, label: OTHER_LABEL })),
  };
}

export function createAddressBook(): AddressBook {
  return {
    async listContacts(page) {
      const options = { ...page, sortOrder: ContactsSortOrder.GivenName };
      return (await DeviceContact.getAllDetails(CONTACT_FIELDS, options)).map(toContact);
    },
    async createContact({ givenName, familyName, company, ...fields }) {
      const record = { givenName, familyName, company, ...toFieldRecords(fields) };
      return (await DeviceContact.create(record)).id;
    },
    // `patch` would replace each list, so the values are appended one at a time.
    async addContactFields(contactId, fields) {
      const contact = new DeviceContact(contactId);
      const { phones, emails, addresses, urlAddresses } = toFieldRecords(fields);
      for (const phone of phones) await contact.addPhone(phone);
      for (const email of emails) await contact.addEmail(email);
      for (const address of addresses) await contact.addAddress(address);
      for (const urlAddress of urlAddresses) await contact.addUrlAddress(urlAddress);
    },
    addChangeListener(listener) {
      const subscription = addContactsChangeListener(listener);
      return () => subscription.remove();
    },
  };
}
