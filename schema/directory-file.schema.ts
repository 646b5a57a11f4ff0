import { number, object, string, type ObjectSchema } from 'yup';

import type { DirectoryHeader, ListingPhone, PublishedListing } from '@/types/directory.types';

export const directoryHeaderSchema: ObjectSchema<DirectoryHeader> = object({
  formatVersion: number().integer().required(),
  communityId: string().required(),
  dataVersion: number().integer().min(1).required(),
  listingCount: number().integer().min(0).required(),
}).required();

// Listings are checked without yup, which is too slow for tens of thousands of lines.

type FieldCheck = (value: unknown) => boolean;
type Unchecked<Shape> = Partial<Record<keyof Shape, unknown>>;

const PHONE_LABELS: unknown[] = ['home', 'mobile', 'work', 'fax', 'other'];

const isAbsent: FieldCheck = (value) => value === undefined || value === null;
const isText: FieldCheck = (value) => typeof value === 'string';
const isOptionalText: FieldCheck = (value) => typeof value === 'string' || isAbsent(value);
const isOptionalNumber: FieldCheck = (value) => Number.isFinite(value) || isAbsent(value);

function createPatternCheck(pattern: RegExp): FieldCheck {
  return (value) => typeof value === 'string' && pattern.test(value);
}

const isNonBlankText = createPatternCheck(/\S/);
const isE164 = createPatternCheck(/^\+[1-9]\d{6,14}$/);
const isShortCode = createPatternCheck(/^\*?\d{2,6}$/);
const isExtension = createPatternCheck(/^\d{1,10}$/);

function isValidPhone(phone: Unchecked<ListingPhone> | null): boolean {
  if (phone === null) return false;
  const hasOneNumber = isAbsent(phone.shortCode)
    ? isE164(phone.e164)
    : isShortCode(phone.shortCode) && isAbsent(phone.e164);
  return (
    hasOneNumber &&
    (isAbsent(phone.extension) || isExtension(phone.extension)) &&
    PHONE_LABELS.includes(phone.label) &&
    typeof phone.isPrimary === 'boolean'
  );
}

const LISTING_CHECKS: Record<keyof PublishedListing, FieldCheck> = {
  id: isNonBlankText,
  kind: (value) => value === 'residential' || value === 'business',
  displayName: isNonBlankText,
  lastName: isOptionalText,
  hebrewName: isOptionalText,
  businessType: isOptionalText,
  keywords: (value) => Array.isArray(value) && value.every(isText),
  street: isText,
  city: isText,
  postal: isOptionalText,
  lat: isOptionalNumber,
  lng: isOptionalNumber,
  email: isOptionalText,
  website: isOptionalText,
  details: isOptionalText,
  isEmergency: (value) => typeof value === 'boolean',
  phones: (value) => Array.isArray(value) && value.every(isValidPhone),
  updatedVersion: Number.isInteger,
};
const LISTING_FIELDS = Object.keys(LISTING_CHECKS) as (keyof PublishedListing)[];

/** Returns the name of the first missing or invalid field. Unknown fields are ignored. */
export function findInvalidListingField(fields: Unchecked<PublishedListing>): string | undefined {
  return LISTING_FIELDS.find((field) => !LISTING_CHECKS[field](fields[field]));
}
