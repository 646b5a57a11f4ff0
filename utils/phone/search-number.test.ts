import { getSearchNumber } from './search-number';

test.each([
  ['01197225550', 'US', '+97225550'],
  ['0131718555', 'IL', '+1718555'],
])('replaces the international prefix of %s in %s', (dialString, region, expectedNumber) => {
  expect(getSearchNumber(dialString, region)).toBe(expectedNumber);
});

test('keeps a few digits that only resemble an international prefix', () => {
  expect(getSearchNumber('0118', 'US')).toBe('0118');
});

test('discards a caller ID prefix and the digits after a pause', () => {
  expect(getSearchNumber('*677185550157,12', 'US')).toBe('7185550157');
});

test.each(['', '+', '*100#'])('has nothing to look for in %j', (dialString) => {
  expect(getSearchNumber(dialString, 'US')).toBeNull();
});
