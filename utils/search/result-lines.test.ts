import { FEATURED_LISTINGS } from '@/dev/seed/featured-listings';
import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { formatNumber } from '@/utils/phone/format-number';
import { parseSearchQuery } from '@/utils/text/search-query';

import { getContactLines, getListingLines } from './result-lines';

const { dovidRosenfeld, goldenCrustBakery } = FEATURED_LISTINGS;

function createContext(text) {
  return {
    query: parseSearchQuery(text),
    language: 'en',
    formatNumber: (number) => formatNumber(number, ['US']),
  };
}

function listHighlightedTexts({ name, details }) {
  return [name, ...details].flatMap(({ text, highlights }) =>
    highlights.map(({ start, end }) => text.slice(start, end)),
  );
}

test.each([
  ['a name and a street', 'rosen ald', ['Rosen', 'Ald']],
  ['a phone number', '555 0142', ['555-0142']],
  ['a postal code', '10952', ['10952']],
  ['the Hebrew name', 'רוזנ', ['רוזנ']],
])('shows a match in %s', (_field, text, expectedTexts) => {
  expect(listHighlightedTexts(getListingLines(dovidRosenfeld, createContext(text)))).toEqual(
    expectedTexts,
  );
});

test('a residence that matches by name shows only its address', () => {
  const { details } = getListingLines(dovidRosenfeld, createContext('dovid'));

  expect(details.map(({ text }) => text)).toEqual(['18 Alder Lane, Monsey']);
});

test('the matched keyword comes first', () => {
  const { details } = getListingLines(goldenCrustBakery, createContext('rug'));

  expect(details[1].text).toBe('Bakery · rugelach, challah');
});

test.each(['0127', '845 555 0127'])('the call button dials the number that matched %s', (text) => {
  expect(getListingLines(goldenCrustBakery, createContext(text)).number).toBe('+18455550127');
});

test('a contact shows the address that matched', () => {
  const contact = buildContact('Miriam Adler', '845 555 0147', {
    addresses: [{ street: '27 Hazel Court', city: 'Monsey', postal: '' }],
  });

  expect(listHighlightedTexts(getContactLines(contact, createContext('hazel')))).toEqual(['Hazel']);
});
