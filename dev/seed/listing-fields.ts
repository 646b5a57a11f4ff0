import { ENGLISH_BUSINESS_TYPES, HEBREW_BUSINESS_TYPES } from './business-types';
import { FEMALE_NAMES, MALE_NAMES, SURNAMES } from './names';
import type { Random } from './random';
import type { SeedCommunity, SeedListing } from './seed.types';
import { ISRAELI_STREETS } from './streets';

type Coordinates = Pick<SeedCommunity, 'lat' | 'lng'>;
type AddressFields = Pick<SeedListing, 'street' | 'city' | 'postal' | 'lat' | 'lng'>;
type IdentityFields = Omit<SeedListing, keyof AddressFields | 'id' | 'communityId' | 'phones'>;

const HOUSE_NUMBER_LAST_COUNTRY_CODES = ['BE', 'CH', 'IL'];
const COORDINATE_SPREAD_DEGREES = 0.02;
const ENGLISH_OPENING_HOURS = 'Sunday to Thursday 9 AM to 7 PM, Friday until noon.';
const HEBREW_OPENING_HOURS = 'ראשון עד חמישי מ־9:00 עד 19:00, שישי עד 12:00.';

export function createResidenceFields(random: Random, isHebrew: boolean): IdentityFields {
  const [latinSurname, hebrewSurname] = random.pickItem(SURNAMES);
  const couple = [random.pickItem(MALE_NAMES), random.pickItem(FEMALE_NAMES)];
  const givenNames = random.getBoolean(0.5) ? couple : [random.pickItem(couple)];
  const latinName = `${givenNames.map(([latin]) => latin).join(' & ')} ${latinSurname}`;
  const hebrewName = `${givenNames.map(([, hebrew]) => hebrew).join(' ו')} ${hebrewSurname}`;
  return {
    kind: 'residential',
    displayName: isHebrew ? hebrewName : latinName,
    lastName: isHebrew ? hebrewSurname : latinSurname,
    hebrewName: !isHebrew && random.getBoolean(0.6) ? hebrewName : undefined,
    keywords: [],
    isEmergency: false,
  };
}

export function createBusinessFields(random: Random, isHebrew: boolean): IdentityFields {
  const [latinSurname, hebrewSurname] = random.pickItem(SURNAMES);
  const { businessType, tradeName, keywords } = random.pickItem(
    isHebrew ? HEBREW_BUSINESS_TYPES : ENGLISH_BUSINESS_TYPES,
  );
  const domain = `${latinSurname.normalize('NFD').replace(/\W/g, '').toLowerCase()}.example`;
  const openingHours = isHebrew ? HEBREW_OPENING_HOURS : ENGLISH_OPENING_HOURS;
  return {
    kind: 'business',
    displayName: isHebrew ? `${tradeName} ${hebrewSurname}` : `${latinSurname} ${tradeName}`,
    businessType,
    keywords: keywords.filter(() => random.getBoolean(0.7)),
    email: random.getBoolean(0.6) ? `office@${domain}` : undefined,
    website: random.getBoolean(0.4) ? `https://${domain}` : undefined,
    details: random.getBoolean(0.5) ? openingHours : undefined,
    isEmergency: false,
  };
}

export function createCoordinates(random: Random, center: Coordinates): Coordinates {
  const addOffset = (degrees: number): number =>
    Number((degrees + (random.getFloat() - 0.5) * COORDINATE_SPREAD_DEGREES).toFixed(5));
  return { lat: addOffset(center.lat), lng: addOffset(center.lng) };
}

export function createAddressFields(
  random: Random,
  community: SeedCommunity,
  isHebrew: boolean,
): AddressFields {
  const streetName = isHebrew
    ? random.pickItem(ISRAELI_STREETS)[1]
    : random.pickItem(community.streets);
  const houseNumber = random.getInteger(1, 140);
  return {
    street: HOUSE_NUMBER_LAST_COUNTRY_CODES.includes(community.countryCode)
      ? `${streetName} ${houseNumber}`
      : `${houseNumber} ${streetName}`,
    city: isHebrew ? community.hebrewName : community.city,
    postal: community.postal,
    ...(random.getBoolean(0.5) && createCoordinates(random, community)),
  };
}
