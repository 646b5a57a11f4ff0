import { getSavedDialString } from './saved-number';

test.each([
  ['(845) 555-0118', ['US'], '8455550118'],
  ['(845) 555-0118', ['IL', 'US'], '+18455550118'],
  ['(845) 555-0118 x12', ['IL', 'US'], '+18455550118,12'],
  ['02-555-0134', ['IL', 'US'], '025550134'],
  ['*678455550118', ['IL', 'US'], '*678455550118'],
  ['101', ['IL', 'US'], '101'],
  ['10111', ['ZA', 'DE'], '10111'],
])('dials %s in the regions %j as %s', (savedNumber, deviceRegions, expectedDialString) => {
  expect(getSavedDialString(savedNumber, deviceRegions)).toBe(expectedDialString);
});
