import { findMissingFields } from './missing-fields';

const NO_FIELDS = { phones: [], emails: [], addresses: [], websites: [] };
const REGIONS = { deviceRegions: ['US'], installedCountries: [] };

function isMissing(field, savedValue, value) {
  const contact = { ...NO_FIELDS, [field]: [savedValue] };
  return findMissingFields(contact, { ...NO_FIELDS, [field]: [value] }, REGIONS)[field].length > 0;
}

test.each([
  ['(845) 555-0126', '+18455550126', false],
  ['1-845-555-0126', '+18455550126', false],
  ['02-555-0134', '+97225550134', false],
  ['845 555 0186 ext. 2104', '+18455550186,2104', false],
  ['*5501', '*5501', false],
  ['845 555 0186', '+18455550186,2104', true],
  ['(323) 555-0129', '+3235550129', true],
])('with %s saved, whether %s is missing is %s', (savedNumber, number, expected) => {
  expect(isMissing('phones', { number: savedNumber }, { number })).toBe(expected);
});

test.each([
  ['18 ALDER LANE', 'monsey', false],
  ['18 Alder Lane', '', false],
  ['18 Alder Lane, Monsey, NY 10952', '', false],
  ['18 Alder Lane', 'Lakewood', true],
  ['118 Alder Lane', 'Monsey', true],
])('with "%s", "%s" saved, whether the address is missing is %s', (street, city, expected) => {
  const address = { street: '18 Alder Lane', city: 'Monsey' };

  expect(isMissing('addresses', { street, city }, address)).toBe(expected);
});

test('an e-mail address in another case is not missing', () => {
  expect(isMissing('emails', 'Orders@Bakery.example', 'orders@bakery.example')).toBe(false);
});

test('a website without its scheme is not missing', () => {
  expect(isMissing('websites', 'www.bakery.example/', 'https://bakery.example')).toBe(false);
});
