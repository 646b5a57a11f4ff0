import { matchesSearchQuery, parseSearchQuery } from './search-query';

const TARGET = { words: ['adler', '12'], phoneDigits: ['442079460116', '02079460116'] };

test.each([
  ['02 07 94', true],
  ['+44 (0)20 7946 0116', true],
  ['adler 7946', true],
  ['adler 79', false],
  ['', false],
  ['Коган', false],
])('%j matches: %s', (text, isMatchExpected) => {
  expect(matchesSearchQuery(parseSearchQuery(text), TARGET)).toBe(isMatchExpected);
});
