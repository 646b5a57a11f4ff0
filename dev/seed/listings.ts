import { SAMPLE_CONTACTS } from '@/dev/stand-ins/sample-contacts';
import { toE164 } from '@/utils/phone/match-number';

import { SEED_COMMUNITIES } from './communities';
import { EMERGENCY_ORGANIZATIONS, FEATURED_LISTINGS, UNLISTED_NUMBERS } from './featured-listings';
import { createAddressFields, createBusinessFields, createResidenceFields } from './listing-fields';
import { createNumberAllocator, type AllocateNumber } from './number-allocator';
import { createRandom, type Random } from './random';
import type { SeedCommunity, SeedListing, SeedPhone } from './seed.types';

const RANDOM_SEED = 5787;
const BUSINESS_RATIO = 0.14;
const ISRAELI_HEBREW_RATIO = 0.9;
const SHARED_NUMBER_RATIO = 0.15;

const PHONE_LABEL_SETS: Record<SeedListing['kind'], SeedPhone['label'][][]> = {
  residential: [['home'], ['home'], ['home'], ['mobile'], ['home', 'mobile'], ['home', 'mobile']],
  business: [['work'], ['work'], ['work', 'mobile'], ['work', 'mobile', 'fax']],
};

interface GeneratorContext {
  random: Random;
  allocateNumber: AllocateNumber;
  community: SeedCommunity;
}

function createPhones(
  { allocateNumber, community }: GeneratorContext,
  labels: SeedPhone['label'][],
): SeedPhone[] {
  return labels.map((label, index) => ({
    e164: allocateNumber(label === 'mobile' ? community.mobileRanges : community.landlineRanges),
    label,
    isPrimary: index === 0,
  }));
}

function createEmergencyListings(context: GeneratorContext): SeedListing[] {
  const { community } = context;
  return Object.entries(EMERGENCY_ORGANIZATIONS).map(([key, organization]) => ({
    ...organization,
    id: `${community.id}-${key}`,
    communityId: community.id,
    city: community.city,
    phones: createPhones(context, ['work']),
  }));
}

function createRandomListing(context: GeneratorContext, index: number): SeedListing {
  const { random, community } = context;
  const isHebrew = community.countryCode === 'IL' && random.getBoolean(ISRAELI_HEBREW_RATIO);
  const createFields = random.getBoolean(BUSINESS_RATIO)
    ? createBusinessFields
    : createResidenceFields;
  const fields = createFields(random, isHebrew);
  return {
    id: `${community.id}-${index + 1}`,
    communityId: community.id,
    ...fields,
    ...createAddressFields(random, community, isHebrew),
    phones: createPhones(context, random.pickItem(PHONE_LABEL_SETS[fields.kind])),
  };
}

/** Gives some businesses a residence's primary number too, as a business run from home has. */
function addSharedNumbers(random: Random, listings: SeedListing[]): SeedListing[] {
  const residences = listings.filter(({ kind }) => kind === 'residential');
  const homePhones = residences.flatMap(({ phones }) =>
    phones.filter(({ isPrimary }) => isPrimary),
  );
  return listings.map((listing) => {
    if (listing.kind !== 'business' || !random.getBoolean(SHARED_NUMBER_RATIO)) return listing;
    const sharedPhone: SeedPhone = {
      ...random.pickItem(homePhones),
      label: 'other',
      isPrimary: false,
    };
    return { ...listing, phones: [...listing.phones, sharedPhone] };
  });
}

function createCommunityListings(context: GeneratorContext): SeedListing[] {
  const { random, community } = context;
  const fixedListings = Object.values<SeedListing>(FEATURED_LISTINGS).filter(
    ({ communityId }) => communityId === community.id,
  );
  if (!fixedListings.some(({ isEmergency }) => isEmergency)) {
    fixedListings.push(...createEmergencyListings(context));
  }
  const randomListings = Array.from(
    { length: community.listingCount - fixedListings.length },
    (_, index) => createRandomListing(context, index),
  );
  return [...fixedListings, ...addSharedNumbers(random, randomListings)];
}

/** Returns the numbers that already belong to someone, and so to no generated listing. */
function listReservedNumbers(): string[] {
  const featuredPhones = Object.values<SeedListing>(FEATURED_LISTINGS).flatMap(
    ({ phones }) => phones,
  );
  const contactPhones = SAMPLE_CONTACTS.flatMap(({ phones }) => phones);
  return [
    ...featuredPhones.flatMap(({ e164 }) => e164 ?? []),
    ...contactPhones.flatMap(({ number }) => toE164(number, ['US']) ?? []),
    ...Object.values(UNLISTED_NUMBERS),
  ];
}

/** Returns the featured and generated listings of every community; each call gives the same rows. */
export function createSeedListings(): SeedListing[] {
  const random = createRandom(RANDOM_SEED);
  const allocateNumber = createNumberAllocator(random, new Set(listReservedNumbers()));
  return SEED_COMMUNITIES.flatMap((community) =>
    createCommunityListings({ random, allocateNumber, community }),
  );
}
