import { getForeignCountryName } from './country-name';

test.each([
  ['en', 'Belgium'],
  ['he', 'בלגיה'],
])('names the country of a foreign number in %s', (language, expectedName) => {
  expect(getForeignCountryName('+3235550129', ['US'], language)).toBe(expectedName);
});

test('tells Canada from the United States', () => {
  expect(getForeignCountryName('4165550105', ['US'], 'en')).toBe('Canada');
});

test.each(['+18455550142', '911', ''])('names no country for %j', (number) => {
  expect(getForeignCountryName(number, ['US'], 'en')).toBeNull();
});
