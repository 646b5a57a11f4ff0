import type { Contact, ContactMatch } from '@/types/contact.types';
import { getDigitForms } from '@/utils/phone/digit-forms';
import { getSubscriberSuffix, toPartyNumber } from '@/utils/phone/match-number';
import { matchesKeypadDigits, toKeypadDigits } from '@/utils/text/keypad';
import { matchesSearchQuery, parseSearchQuery, type SearchTarget } from '@/utils/text/search-query';
import { getSearchableWords } from '@/utils/text/words';

interface IndexedPhone {
  match: ContactMatch;
  /** The number's digit forms, separated by spaces, so that one search covers them all. */
  digitText: string;
}

interface IndexedContact extends SearchTarget {
  contact: Contact;
  keypadWords: string[];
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

function filterUpTo<Item>(
  items: readonly Item[],
  limit: number,
  predicate: (item: Item) => boolean,
): Item[] {
  const results: Item[] = [];
  for (const item of items) {
    if (results.length >= limit) break;
    if (predicate(item)) results.push(item);
  }
  return results;
}

export function createContactIndex(): ContactIndex {
  const contacts: IndexedContact[] = [];
  const phones: IndexedPhone[] = [];
  const contactsById = new Map<string, Contact>();
  const matchesBySuffix = new Map<string, ContactMatch[]>();

  /** Returns the digit forms of the phone. */
  function addPhone(match: ContactMatch, region: string | null): string[] {
    const partyNumber = toPartyNumber(match.phone.number, region);
    if (!partyNumber) return [];
    const digitForms = getDigitForms(partyNumber, region);
    const suffix = getSubscriberSuffix(partyNumber);
    phones.push({ match, digitText: digitForms.join(' ') });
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
      contacts.push({
        contact,
        words: [...words, ...addressWords],
        phoneDigits,
        keypadWords: words.map(toKeypadDigits),
      });
    },
    getContact: (contactId) => contactsById.get(contactId) ?? null,
    findCandidates: (matchNumber) => matchesBySuffix.get(getSubscriberSuffix(matchNumber)) ?? [],
    findByText(text, limit) {
      const query = parseSearchQuery(text);
      return filterUpTo(contacts, limit, (entry) => matchesSearchQuery(query, entry)).map(
        ({ contact }) => contact,
      );
    },
    findByDigits: (digits, limit) =>
      filterUpTo(phones, limit, ({ digitText }) => digitText.includes(digits)).map(
        ({ match }) => match,
      ),
    findByKeypadName: (digits, limit) =>
      filterUpTo(contacts, limit, ({ keypadWords }) => matchesKeypadDigits(keypadWords, digits))
        .flatMap(({ contact }) => contact.phones.map((phone) => ({ contact, phone })))
        .slice(0, limit),
  };
}
