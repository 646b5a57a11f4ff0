import { en } from './en';
import { he } from './he';

const PLURAL_SUFFIX = /_(one|two|other)$/;

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const english = Object.fromEntries(flattenStrings(en));
const hebrew = Object.fromEntries(flattenStrings(he));

function listBaseKeys(strings) {
  return [...new Set(Object.keys(strings).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function listVariables(text) {
  return [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]).sort();
}

test('Hebrew and English have the same keys', () => {
  expect(listBaseKeys(hebrew)).toEqual(listBaseKeys(english));
});

test.each([
  ['English', english, ['one', 'other']],
  ['Hebrew', hebrew, ['one', 'two', 'other']],
])('%s has every plural form', (_language, strings, forms) => {
  const missingKeys = Object.keys({ ...english, ...hebrew })
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)))
    .filter((key) => !(key in strings));

  expect(missingKeys).toEqual([]);
});

test('Hebrew strings use the variables of the English strings', () => {
  // Singular and dual forms may spell the count as a word.
  const differingKeys = Object.keys(english)
    .filter((key) => !key.endsWith('_one'))
    .filter((key) => listVariables(english[key]).join() !== listVariables(hebrew[key]).join());

  expect(differingKeys).toEqual([]);
});
