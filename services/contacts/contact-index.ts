import type { Contact, ContactMatch } from '@/types/contact.types';
import { createSubstringIndex } from '@/utils/dial-pad/substring-index';
import { getDigitForms } from '@/utils/phone/digit-forms';
import { getSubscriberSuffix, toPartyNumber } from '@/utils/phone/match-number';
import { toKeypadDigits } from '@/utils/text/keypad';
import { matchesSearchQuery, parseSearchQuery, type SearchTarget } from '@/utils/text/search-query';
import { getSearchableWords } from '@/utils/text/words';

interface IndexedContact extends SearchTarget {
  contact: Contact;
}

/** Results are in the order in which the contacts were added. */
export interface ContactIndex {
  /** Parses no number. `region` is the country of a number without a country code. */
  addContact(contact: Contact, region: string | null): void;
  getContact(contactId: string): Contact | null;
  /** The phones that end like `matchNumber`. The caller must confirm each. */
  findCandidates(matchNumber: string): ContactMatch[];
  findByText(text: string, limit: number): Contact[];
  /** The phones that contain `digits`. */
  findByDigits(digits: string, limit: number): ContactMatch[];
  /** Every phone of the contacts whose name `digits` spell on the keypad. */
  findByKeypadName(digits: string, limit: number): ContactMatch[];
}

export function createContactIndex(): ContactIndex {
  const contacts: IndexedContact[] = [];
  const phonesByDigits = createSubstringIndex<ContactMatch>();
  // Each word follows a space, so that a search can require the start of a word.
  const phonesByKeypadWords = createSubstringIndex<ContactMatch>();
  const contactsById = new Map<string, Contact>();
  const matchesBySuffix = new Map<string, ContactMatch[]>();

  /** Returns the digit forms of the phone. */
  function addPhone(match: ContactMatch, region: string | null): string[] {
    const partyNumber = toPartyNumber(match.phone.number, region);
    if (!partyNumber) return [];
    const digitForms = getDigitForms(partyNumber, region);
    const suffix = getSubscriberSuffix(partyNumber);
    phonesByDigits.addItem(match, digitForms.join(' '));
    matchesBySuffix.set(suffix, [...(matchesBySuffix.get(suffix) ?? []), match]);
    return digitForms;
  }

  return {
    addContact(contact, region) {
      // Pages overlap if a contact is inserted between two reads.
      if (contactsById.has(contact.id)) return;
      const words = getSearchableWords(contact.name);
      const phoneDigits = contact.phones.flatMap((phone) => addPhone({ contact, phone }, region));
      const addressWords = contact.addresses.flatMap(({ street, city, postal }) =>
        getSearchableWords(`${street} ${city} ${postal}`),
      );
      contactsById.set(contact.id, contact);
      contacts.push({ contact, words: [...words, ...addressWords], phoneDigits });
      const keypadWords = ` ${words.map(toKeypadDigits).join(' ')}`;
      for (const phone of contact.phones)
        phonesByKeypadWords.addItem({ contact, phone }, keypadWords);
    },
    getContact: (contactId) => contactsById.get(contactId) ?? null,
    findCandidates: (matchNumber) => matchesBySuffix.get(getSubscriberSuffix(matchNumber)) ?? [],
    findByText(text, limit) {
      const query = parseSearchQuery(text);
      const matches: Contact[] = [];
      for (const entry of contacts) {
        if (matches.length >= limit) break;
        if (matchesSearchQuery(query, entry)) matches.push(entry.contact);
      }
      return matches;
    },
    findByDigits: phonesByDigits.findItems,
    findByKeypadName: (digits, limit) => phonesByKeypadWords.findItems(` ${digits}`, limit),
  };
}
