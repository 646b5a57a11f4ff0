import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AddressBook, Contact, ContactFields } from '@/types/contact.types';

interface FakeAddressBookState {
  contacts: Contact[];
}

export interface FakeAddressBook extends AddressBook {
  store: StoreApi<FakeAddressBookState>;
}

/** Returns a contact whose id is `name`, with one mobile `number`. */
export function buildContact(name: string, number: string, fields?: Partial<Contact>): Contact {
  return {
    id: name,
    name,
    photoUri: null,
    phones: [{ number, label: 'mobile' }],
    emails: [],
    addresses: [],
    websites: [],
    ...fields,
  };
}

function appendFields(contact: Contact, fields: ContactFields): Contact {
  return {
    ...contact,
    phones: [...contact.phones, ...fields.phones],
    emails: [...contact.emails, ...fields.emails],
    addresses: [...contact.addresses, ...fields.addresses],
    websites: [...contact.websites, ...fields.websites],
  };
}

export function createFakeAddressBook(initialContacts: Contact[] = []): FakeAddressBook {
  const store = createStore<FakeAddressBookState>(() => ({ contacts: initialContacts }));

  return {
    store,
    listContacts: async ({ offset, limit }) =>
      store.getState().contacts.slice(offset, offset + limit),
    async createContact({ givenName, familyName, company, ...fields }) {
      const { contacts } = store.getState();
      const id = `created-${contacts.length + 1}`;
      const name = [givenName, familyName].filter(Boolean).join(' ') || (company ?? '');
      store.setState({ contacts: [...contacts, { id, name, photoUri: null, ...fields }] });
      return id;
    },
    async addContactFields(contactId, fields) {
      const { contacts } = store.getState();
      if (!contacts.some(({ id }) => id === contactId)) {
        throw new Error(`no contact has the id ${contactId}`);
      }
      store.setState({
        contacts: contacts.map((contact) =>
          contact.id === contactId ? appendFields(contact, fields) : contact,
        ),
      });
    },
    addChangeListener: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.contacts !== previousState.contacts) listener();
      }),
  };
}
