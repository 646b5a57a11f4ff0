import { getListingDialString, getListingMatchNumber } from './listing-phone';
import { getMatchNumbers } from './match-number';

test.each([{ e164: '+5491155550134' }, { e164: '+97225550107' }, { shortCode: '*2700' }])(
  'gives %j the match number of a call from it',
  (phone) => {
    const regions = { deviceRegions: ['IL'], installedCountries: [] };

    expect([getListingMatchNumber(phone, 'IL')]).toEqual(
      getMatchNumbers(getListingDialString(phone), regions),
    );
  },
);

test('dials an extension after a pause', () => {
  expect(getListingDialString({ e164: '+18455550185', extension: '21' })).toBe('+18455550185,21');
});
