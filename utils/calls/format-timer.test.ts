import { formatTimer } from './format-timer';

test.each([
  [-5_000, '00:00'],
  [167_999, '02:47'],
  [3_599_000, '59:59'],
  [3_600_000, '1:00:00'],
])('formats %i ms as %s', (elapsedMs, expectedText) => {
  expect(formatTimer(elapsedMs)).toBe(expectedText);
});
