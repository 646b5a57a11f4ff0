import { getDigitForms } from './digit-forms';

test.each([
  ['+97225550107', 'US', ['97225550107', '025550107']],
  ['+5491155550134', 'US', ['5491155550134', '01155550134']],
  ['+18455550142', 'US', ['18455550142']],
  ['+525555550138', 'US', ['525555550138']],
  ['8455550142', 'US', ['8455550142', '18455550142']],
  ['0525550110', 'IL', ['0525550110', '972525550110']],
  ['0525550110', 'US', ['0525550110']],
  ['*2700', 'IL', ['2700']],
])('lists the digit forms of %s in %s', (partyNumber, region, expectedForms) => {
  expect(getDigitForms(partyNumber, region)).toEqual(expectedForms);
});
