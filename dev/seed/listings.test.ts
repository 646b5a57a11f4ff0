import { isPossiblePhoneNumber } from 'libphonenumber-js';

import { FEATURED_LISTINGS, UNLISTED_NUMBERS } from './featured-listings';
import { createSeedListings } from './listings';
import type { SeedListing } from './seed.types';

const listings = createSeedListings();
const listNumbers = (source: SeedListing[]) =>
  source.flatMap(({ phones }) => phones.flatMap(({ e164 }) => e164 ?? []));
const numbers = listNumbers(listings);

test('creates the same listings on every call', () => {
  expect(JSON.stringify(createSeedListings())).toBe(JSON.stringify(listings));
});

test('creates 12,000 listings with distinct ids', () => {
  expect(new Set(listings.map(({ id }) => id)).size).toBe(12_000);
});

test('gives each featured number to one listing', () => {
  const featuredNumbers = new Set(listNumbers(Object.values(FEATURED_LISTINGS)));

  expect(numbers.filter((number) => featuredNumbers.has(number))).toHaveLength(
    featuredNumbers.size,
  );
});

test.each(Object.values(UNLISTED_NUMBERS))('leaves %s unlisted', (number) => {
  expect(numbers).not.toContain(number);
});

test('shares some numbers between listings', () => {
  expect(new Set(numbers).size).toBeLessThan(numbers.length);
});

test('creates only numbers of a possible length', () => {
  expect(numbers.filter((number) => !isPossiblePhoneNumber(number))).toEqual([]);
});

test('keeps North American numbers in the fictional range', () => {
  const northAmericanNumbers = numbers.filter((number) => number.startsWith('+1'));

  expect(northAmericanNumbers.filter((number) => !/55501\d\d$/.test(number))).toEqual([]);
});

test('marks every emergency organization as a sample', () => {
  const emergencyDetails = listings
    .filter(({ isEmergency }) => isEmergency)
    .map(({ details }) => details);

  expect([...new Set(emergencyDetails)]).toEqual([expect.stringMatching(/^Sample entry/)]);
});
