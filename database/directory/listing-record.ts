import type { Listing, ListingPhone, PhoneLabel, PublishedListing } from '@/types/directory.types';

import { parseStoredJson } from './stored-json';

type Flag = 0 | 1;

type PhoneRecord = [number: string, label: PhoneLabel, isPrimary: Flag, extension?: string];

/** A listing without its field names, which would double its size. */
export type ListingRecord = [
  communityId: string,
  isBusiness: Flag,
  isEmergency: Flag,
  updatedVersion: number,
  displayName: string,
  street: string,
  city: string,
  keywords: string[],
  phones: PhoneRecord[],
  ...optionalValues: (string | number | null)[],
];

export interface ListingRow {
  id: string;
  record: string;
}

const REQUIRED_VALUE_COUNT = 9;
/** The most common first, because absent values at the end are not stored. */
const OPTIONAL_FIELDS = [
  'lastName',
  'postal',
  'lat',
  'lng',
  'hebrewName',
  'email',
  'businessType',
  'website',
  'details',
] as const;

function encodePhone({ e164, shortCode, label, isPrimary, extension }: ListingPhone): PhoneRecord {
  const record: PhoneRecord = [e164 ?? shortCode ?? '', label, isPrimary ? 1 : 0];
  if (extension) record.push(extension);
  return record;
}

function decodePhone([number, label, isPrimary, extension]: PhoneRecord): ListingPhone {
  const phone: ListingPhone = { label, isPrimary: isPrimary === 1 };
  phone[number.startsWith('+') ? 'e164' : 'shortCode'] = number;
  if (extension) phone.extension = extension;
  return phone;
}

export function encodeListing(listing: PublishedListing, communityId: string): ListingRecord {
  const optionalValues = OPTIONAL_FIELDS.map((field) => listing[field] ?? null);
  while (optionalValues.at(-1) === null) optionalValues.pop();
  return [
    communityId,
    listing.kind === 'business' ? 1 : 0,
    listing.isEmergency ? 1 : 0,
    listing.updatedVersion,
    listing.displayName,
    listing.street,
    listing.city,
    listing.keywords,
    listing.phones.map(encodePhone),
    ...optionalValues,
  ];
}

export function decodeListing({ id, record }: ListingRow): Listing {
  const values = parseStoredJson<ListingRecord>(record);
  const listing: Listing & Record<string, unknown> = {
    id,
    communityId: values[0],
    kind: values[1] === 1 ? 'business' : 'residential',
    isEmergency: values[2] === 1,
    updatedVersion: values[3],
    displayName: values[4],
    street: values[5],
    city: values[6],
    keywords: values[7],
    phones: values[8].map(decodePhone),
  };
  OPTIONAL_FIELDS.forEach((field: string, index) => {
    const value = values[REQUIRED_VALUE_COUNT + index] ?? null;
    if (value !== null) listing[field] = value;
  });
  return listing;
}
