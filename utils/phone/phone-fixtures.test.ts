import fixtures from '@/fixtures/phone-numbers.json';

import { toDialString } from './dial-string';
import { getMatchNumbers, matchesContactNumber, toE164 } from './match-number';

const INSTALLED_COUNTRIES = ['AR', 'AU', 'BE', 'CA', 'CH', 'FR', 'GB', 'IL', 'MX', 'US', 'ZA'];

const appCases = fixtures.normalization_cases.filter(({ source }) => source !== 'import');

test.each(appCases)('$id ($category) has the expected E.164 form', (testCase) => {
  expect(toE164(testCase.input, [testCase.device_region])).toBe(testCase.expected_e164);
});

test.each(appCases)('$id ($category) has the expected dial string', (testCase) => {
  expect(toDialString(testCase.input, testCase.device_region)).toBe(testCase.expected_dial_string);
});

describe.each(fixtures.caller_match_cases)('$id ($category)', (testCase) => {
  const regions = {
    deviceRegions: [testCase.device_region],
    installedCountries: INSTALLED_COUNTRIES,
  };
  const callerNumbers = getMatchNumbers(testCase.second_number, regions);

  test('matches as expected when the first number is a contact', () => {
    const isSameCaller = callerNumbers.some((matchNumber) =>
      matchesContactNumber(testCase.first_number, matchNumber, regions),
    );

    expect(isSameCaller).toBe(testCase.expected_same_caller);
  });

  if (testCase.first_number_source !== 'contact') {
    test('shares a match number only if the caller is the same', () => {
      const firstNumbers = getMatchNumbers(testCase.first_number, regions);

      expect(firstNumbers.some((matchNumber) => callerNumbers.includes(matchNumber))).toBe(
        testCase.expected_same_caller,
      );
    });
  }
});
