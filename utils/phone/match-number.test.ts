import { getMatchKey, getMatchNumbers, matchesContactNumber } from './match-number';

const US_REGIONS = { deviceRegions: ['US'], installedCountries: [] };

test('prefers a device region to an installed country', () => {
  const regions = { deviceRegions: ['US'], installedCountries: ['BE'] };

  expect(getMatchNumbers('323 555 0129', regions)).toEqual(['+13235550129']);
});

test('tries the device regions in order', () => {
  const regions = { deviceRegions: ['IL', 'US'], installedCountries: [] };

  expect(getMatchNumbers('718-555-0126', regions)).toEqual(['+17185550126']);
});

test('ties a short code to the first device region', () => {
  const regions = { deviceRegions: ['IL', 'US'], installedCountries: ['GB'] };

  expect(getMatchNumbers('*2700', regions)).toEqual(['IL:*2700']);
});

test('matches a local number with the same local number', () => {
  expect(getMatchNumbers('555-0144', US_REGIONS)).toEqual(['US:5550144']);
});

test('reads an international number on a device without a region', () => {
  const regions = { deviceRegions: [], installedCountries: [] };

  expect(getMatchNumbers('+18455550142', regions)).toEqual(['+18455550142']);
});

test.each([
  ['+18455550142', '8455550142'],
  ['IL:*2700', '2700'],
])('the key of %s is %s', (matchNumber, expectedKey) => {
  expect(getMatchKey(matchNumber)).toBe(expectedKey);
});

test("reads a contact in the caller's country", () => {
  expect(matchesContactNumber('020 7946 0116', '+442079460116', US_REGIONS)).toBe(true);
});

test.each([
  ['(323) 555-0129', '+3235550129'],
  ['(207) 946-0116', '+442079460116'],
  ['(507) 555-0129', '+5075550129'],
])('does not give the name of the contact %s to the caller %s', (contactNumber, matchNumber) => {
  expect(matchesContactNumber(contactNumber, matchNumber, US_REGIONS)).toBe(false);
});
