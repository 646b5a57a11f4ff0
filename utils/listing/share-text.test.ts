import { FEATURED_LISTINGS } from '@/dev/seed/featured-listings';
import { buildContact } from '@/dev/stand-ins/fake-address-book';

import { toContactCard } from './contact-card';
import { formatShareText } from './share-text';

function listSharedLines(listing, language) {
  return formatShareText(toContactCard(listing, language), language).split('\n');
}

test('shares every field on its own line', () => {
  expect(listSharedLines(FEATURED_LISTINGS.goldenCrustBakery, 'en')).toEqual([
    'Golden Crust Bakery',
    'Work: +1 845 555 0126',
    'Mobile: +1 845 555 0127',
    'Fax: +1 845 555 0128',
    '214 Juniper Avenue, Monsey 10952',
    'orders@goldencrust.example',
    'https://goldencrust.example',
  ]);
});

test('spells out an extension', () => {
  expect(listSharedLines(FEATURED_LISTINGS.yosefBrandler, 'en')).toContain(
    'Other: +1 845 555 0186 ext. 2104',
  );
});

test('leaves out the pauses before an extension', () => {
  const contact = buildContact('Clinic', '+18455550186,,2104');

  expect(formatShareText(contact, 'en')).toContain('+1 845 555 0186 ext. 2104');
});

test('keeps a number left to right in Hebrew', () => {
  expect(listSharedLines(FEATURED_LISTINGS.dovidRosenfeld, 'he')).toContain(
    'בית: \u2066+1 845 555 0142\u2069',
  );
});
