import type {
  ContactAddress,
  ContactFields,
  ContactPhone,
  NewContact,
} from '@/types/contact.types';
import type { Listing } from '@/types/directory.types';
import type { ContactCard } from '@/types/listing-detail.types';
import type { Language } from '@/types/preferences.types';
import { splitPostDial, toDialString } from '@/utils/phone/dial-string';
import { getListingDialString } from '@/utils/phone/listing-phone';
import { isShortCode } from '@/utils/phone/service-code';

import { getAddressLine, getListingName } from './listing-text';

export function toContactCard(listing: Listing, language: Language): ContactCard {
  const { street, city, postal = '', lat, lng, email, website } = listing;
  const phones = [
    ...listing.phones.filter((phone) => phone.isPrimary),
    ...listing.phones.filter((phone) => !phone.isPrimary),
  ];
  return {
    name: getListingName(listing, language),
    photoUri: null,
    listing,
    phones: phones.map((phone) => ({ number: getListingDialString(phone), label: phone.label })),
    addresses: street || city ? [{ street, city, postal, lat, lng }] : [],
    emails: email ? [email] : [],
    websites: website ? [website] : [],
  };
}

/** The fields that an export saves. A city without a street is not an address. */
export function getExportedFields(card: ContactCard): ContactFields {
  const { phones, emails, websites } = card;
  const addresses = card.addresses
    .filter(({ street }) => street)
    .map(({ street, city, postal }) => ({ street, city, postal }));
  return { phones, emails, websites, addresses };
}

/** The contact's full name is the name that the app shows in `language`. */
export function toNewContact(listing: Listing, language: Language): NewContact {
  const card = toContactCard(listing, language);
  const fields = getExportedFields(card);
  const { name } = card;
  const { kind, lastName } = listing;
  if (kind === 'business') return { ...fields, company: name };
  if (!lastName || !name.endsWith(` ${lastName}`)) return { ...fields, givenName: name };
  return { ...fields, givenName: name.slice(0, -lastName.length).trim(), familyName: lastName };
}

/** A mobile number if there is one, otherwise the first that is neither a fax nor a short code. */
export function findMessageNumber(phones: readonly ContactPhone[]): string | null {
  const candidates = phones
    .map(({ label, number }) => ({ label, ...splitPostDial(toDialString(number) ?? '') }))
    .filter(({ label, number }) => label !== 'fax' && number !== '' && !isShortCode(number));
  return (candidates.find(({ label }) => label === 'mobile') ?? candidates[0])?.number ?? null;
}

/** `extension` has no leading pause or wait, and is empty if `formattedNumber` has none. */
export function splitExtension(formattedNumber: string): { number: string; extension: string } {
  const { number, postDial } = splitPostDial(formattedNumber);
  return { number, extension: postDial.replace(/^[,;\s]+/, '') };
}

export function formatFullAddress(address: ContactAddress): string {
  return `${getAddressLine(address)} ${address.postal}`.trim();
}
