import type { ContactAddress, ContactFields, ContactPhone } from '@/types/contact.types';
import type { ParsingRegions } from '@/types/phone.types';
import { getExtension } from '@/utils/phone/dial-string';
import { getMatchNumbers, matchesContactNumber } from '@/utils/phone/match-number';
import { getSortKey } from '@/utils/text/words';

import { formatWebsite } from './links';

function hasPhone(
  savedPhones: ContactPhone[],
  phone: ContactPhone,
  regions: ParsingRegions,
): boolean {
  const extension = getExtension(phone.number);
  return getMatchNumbers(phone.number, regions).some((matchNumber) =>
    savedPhones.some(
      ({ number }) =>
        matchesContactNumber(number, matchNumber, regions) &&
        (extension === '' || extension === getExtension(number)),
    ),
  );
}

/** A saved address may lack the city, or hold the whole address in its street. */
function hasAddress(savedAddresses: ContactAddress[], { street, city }: ContactAddress): boolean {
  return savedAddresses.some((savedAddress) => {
    const savedKey = getSortKey(`${savedAddress.street} ${savedAddress.city}`);
    return (
      savedKey === getSortKey(street) ||
      `${savedKey} `.startsWith(`${getSortKey(`${street} ${city}`)} `)
    );
  });
}

function getEmailKey(email: string): string {
  return email.trim().toLowerCase();
}

function getWebsiteKey(website: string): string {
  return formatWebsite(website)
    .toLowerCase()
    .replace(/^www\./, '');
}

/** Returns the values of `fields` that `contact` does not have in any spelling. */
export function findMissingFields(
  contact: ContactFields,
  fields: ContactFields,
  regions: ParsingRegions,
): ContactFields {
  const emailKeys = contact.emails.map(getEmailKey);
  const websiteKeys = contact.websites.map(getWebsiteKey);
  return {
    phones: fields.phones.filter((phone) => !hasPhone(contact.phones, phone, regions)),
    addresses: fields.addresses.filter((address) => !hasAddress(contact.addresses, address)),
    emails: fields.emails.filter((email) => !emailKeys.includes(getEmailKey(email))),
    websites: fields.websites.filter((website) => !websiteKeys.includes(getWebsiteKey(website))),
  };
}
