import { formatHebrewDate, formatHebrewDateRange } from './format-hebrew-date';

test.each([
  ['en', '4 Shevat'],
  ['he', 'ד׳ בשבט'],
])('formats a Hebrew date in %s as %s', (language, expectedText) => {
  expect(formatHebrewDate(new Date(2027, 0, 12), language)).toBe(expectedText);
});

test('numbers Adar in a leap year', () => {
  expect(formatHebrewDate(new Date(2027, 2, 23), 'en')).toBe('14 Adar II');
});

test('names the month once for a range within it', () => {
  expect(formatHebrewDateRange(new Date(2027, 0, 13), new Date(2027, 0, 14), 'en')).toBe(
    '5–6 Shevat',
  );
});

test('names both months for a range across them', () => {
  expect(formatHebrewDateRange(new Date(2027, 0, 8), new Date(2027, 0, 10), 'en')).toBe(
    '29 Teves – 2 Shevat',
  );
});
