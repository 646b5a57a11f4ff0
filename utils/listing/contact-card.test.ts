import { FEATURED_LISTINGS } from '@/dev/seed/featured-listings';

import { findMessageNumber, toContactCard, toNewContact } from './contact-card';

const { adlerFamily, goldenCrustBakery } = FEATURED_LISTINGS;

test('a card lists the primary phone first', () => {
  const listing = { ...goldenCrustBakery, phones: [...goldenCrustBakery.phones].reverse() };

  expect(toContactCard(listing, 'en').phones[0].number).toBe('+18455550126');
});

test('a residence is exported with a given and a family name', () => {
  expect(toNewContact(adlerFamily, 'en')).toMatchObject({
    givenName: 'Shloime & Miriam',
    familyName: 'Adler',
  });
});

test('a name that does not end with the surname is exported whole', () => {
  const { givenName, familyName } = toNewContact(adlerFamily, 'he');

  expect([givenName, familyName]).toEqual(['שלמה ומרים אדלר', undefined]);
});

test('a business is exported as a company', () => {
  expect(toNewContact(goldenCrustBakery, 'en').company).toBe('Golden Crust Bakery');
});

test('a city without a street is not exported', () => {
  expect(toNewContact({ ...adlerFamily, street: '' }, 'en').addresses).toEqual([]);
});

test('a message goes to the mobile number', () => {
  expect(findMessageNumber(toContactCard(goldenCrustBakery, 'en').phones)).toBe('+18455550127');
});

test('a message is addressed without the extension', () => {
  expect(findMessageNumber([{ number: '718-555-0164 ext. 12', label: 'work' }])).toBe('7185550164');
});

test.each([
  { number: '+18455550128', label: 'fax' },
  { number: '*5501', label: 'other' },
])('$number ($label) takes no message', (phone) => {
  expect(findMessageNumber([phone])).toBeNull();
});
