import { formatDay, formatDuration, formatTime } from './format-date';

const now = new Date(2027, 0, 12, 0, 5);

test.each([
  [new Date(2027, 0, 12, 0, 1), 'Today'],
  [new Date(2027, 0, 11, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 6), 'Wednesday'],
  [new Date(2027, 0, 5), 'Tue 5 Jan'],
  [new Date(2026, 11, 20), '20 Dec 2026'],
])('formats the day %s as %s', (date, expectedText) => {
  expect(formatDay(date, now, 'en')).toBe(expectedText);
});

test.each([
  ['en', '2:14 PM'],
  ['he', '14:14'],
])('formats a time in %s as %s', (language, expectedText) => {
  expect(formatTime(new Date(2027, 0, 12, 14, 14), language)).toBe(expectedText);
});

test.each([
  [38, '38 s'],
  [252, '4 min 12 s'],
  [3930, '1 h 5 min'],
])('formats a duration of %i seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec, 'en')).toBe(expectedText);
});
