import { findKeypadHighlights, findSearchHighlights } from './highlight';
import { parseSearchQuery } from './search-query';

const sliceRanges = (text, ranges) => ranges.map(({ start, end }) => text.slice(start, end));

test.each([
  ['each token', 'Tannenwald, Zelig', 'zel TANN', ['Tann', 'Zel']],
  ['only the start of a word', 'Waldman Tannenwald', 'wald', ['Wald']],
  ['overlapping tokens once', 'Rosenfeld', 'ros rosen', ['Rosen']],
  ['a letter with its combining accent', 'Zoe\u0301 Levin', 'zoe', ['Zoe\u0301']],
  ['a letter that folds to two', 'Weißhorn', 'weis', ['Weiß']],
  ['Hebrew with its niqqud', 'שְׁלֹמֹה כהן', 'של', ['שְׁלֹ']],
  ['across gershayim', 'גמ״ח כלים', 'גמח', ['גמ״ח']],
  ['across a hyphen', 'Ben-Avniel', 'benav', ['Ben-Av']],
  ['after an apostrophe', "L'Étoile", 'eto', ['Éto']],
  ['after an emoji', '🥐 Bakery', 'bak', ['Bak']],
  ['nothing for an empty query', 'Adler', '', []],
])('a search highlights %s', (_, text, query, expectedParts) => {
  expect(sliceRanges(text, findSearchHighlights(text, parseSearchQuery(query)))).toEqual(
    expectedParts,
  );
});

test('a search highlights the words and parts that matched as similar', () => {
  const text = 'Kohn-Tannenwald, Zelig';

  const ranges = findSearchHighlights(text, parseSearchQuery('cohen wald'), [
    'kohn',
    'wald',
    'kahn',
  ]);

  expect(sliceRanges(text, ranges)).toEqual(['Kohn', 'wald']);
});

test('a similar word is not highlighted inside another word', () => {
  const text = '4 Stern St';

  const ranges = findSearchHighlights(text, parseSearchQuery('street'), ['st']);

  expect(ranges).toEqual([{ start: 8, end: 10 }]);
});

test.each([
  ['Dovid Rosenfeld', '7673', ['Rose']],
  ['משה כהן', '524', ['כהן']],
  ['Adler', '99', []],
  ['Adler', '', []],
])('T9 on %s with %j highlights %j', (name, digits, expectedParts) => {
  expect(sliceRanges(name, findKeypadHighlights(name, digits))).toEqual(expectedParts);
});
