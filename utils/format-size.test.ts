import { i18n } from '@/locales/i18n';

import { formatSize, formatSizeProgress } from './format-size';

test.each([
  [0, '0\u00a0KB'],
  [120, '1\u00a0KB'],
  [48_000, '48\u00a0KB'],
  [999_900, '999\u00a0KB'],
  [9_000_000, '9.0\u00a0MB'],
  [58_400_000, '58\u00a0MB'],
  [1_200_000_000, '1.2\u00a0GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatSize(sizeBytes, i18n.t)).toBe(expectedText);
});

test('formats progress in the unit of the total', () => {
  expect(formatSizeProgress(60_000, 5_200_000, i18n.t)).toBe('0.1 of 5.2\u00a0MB');
});
