import { getEmergencyCategory, sortEmergencyListings } from './emergency-listings';

function buildListing(displayName, communityId = 'monsey') {
  return { displayName, communityId, keywords: [] };
}

test.each([
  ['Hatzalah', 'medical'],
  ['Hatzoloh EMS', 'medical'],
  ['Hatzola North West', 'medical'],
  ['איחוד הצלה', 'medical'],
  ['Shomrim', 'safety'],
  ['השומרים', 'safety'],
  ['Chaverim', 'other'],
])('the category of %s is %s', (name, expectedCategory) => {
  expect(getEmergencyCategory(buildListing(name))).toBe(expectedCategory);
});

test('medical help comes first in a community', () => {
  const listings = ['Chaverim', 'Hatzalah', 'Shomrim'].map((name) => buildListing(name));

  const sortedListings = sortEmergencyListings(listings, ['monsey']);

  expect(sortedListings.map(({ displayName }) => displayName)).toEqual([
    'Hatzalah',
    'Shomrim',
    'Chaverim',
  ]);
});

test('the first selected community comes first', () => {
  const listings = [buildListing('Hatzalah', 'antwerp'), buildListing('Chaverim', 'monsey')];

  expect(sortEmergencyListings(listings, ['monsey', 'antwerp'])[0].communityId).toBe('monsey');
});
