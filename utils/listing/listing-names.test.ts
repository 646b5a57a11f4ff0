import { FEATURED_LISTINGS } from '@/dev/seed/featured-listings';

import { getOtherName, getShortName } from './listing-names';

test.each([
  ['adlerFamily', 'en', 'Adler'],
  ['adlerFamily', 'he', 'אדלר'],
  ['yosefBrandler', 'he', 'ברנדלר'],
  ['goldenCrustBakery', 'en', 'Golden Crust'],
])('the short name of %s in %s is %s', (key, language, expectedName) => {
  expect(getShortName(FEATURED_LISTINGS[key], language)).toBe(expectedName);
});

test('a Hebrew name that repeats the display name is not another name', () => {
  const listing = { displayName: 'אלחנן וקנין', hebrewName: 'אלחנן וקנין' };

  expect(getOtherName(listing, 'אלחנן וקנין')).toBe('');
});
