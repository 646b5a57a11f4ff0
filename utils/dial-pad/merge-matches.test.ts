import { concatWithinLimit } from './merge-matches';

test('keeps every item below the limit', () => {
  expect(concatWithinLimit([[1, 2], [], [3]], 5)).toEqual([1, 2, 3]);
});

test('cuts the longest group first', () => {
  expect(concatWithinLimit([[1, 2, 3, 4, 5], [6], [7, 8]], 5)).toEqual([1, 2, 6, 7, 8]);
});

test('returns nothing for a limit of 0', () => {
  expect(concatWithinLimit([[1], [2]], 0)).toEqual([]);
});
