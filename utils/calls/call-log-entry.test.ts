import { getCallbackNumber } from './call-log-entry';

test.each([
  ['a national number at home', '8455550142', 'US', 'US', '8455550142'],
  ['a national number that was logged abroad', '025550107', 'IL', 'US', '+97225550107'],
  ['a short code that was logged abroad', '1221', 'IL', 'US', '1221'],
  ['a number with a caller ID prefix', '#31#025550107', 'IL', 'US', '#31#025550107'],
])('calls back %s', (_description, number, region, homeRegion, expectedNumber) => {
  expect(getCallbackNumber({ number, region }, homeRegion)).toBe(expectedNumber);
});
