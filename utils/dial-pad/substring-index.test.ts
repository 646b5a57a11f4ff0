import { createSubstringIndex } from './substring-index';

function findTexts(texts, substring, limit = 10) {
  const index = createSubstringIndex();
  texts.forEach((text) => index.addItem(text, text));
  return index.findItems(substring, limit);
}

test('finds a substring at the start, in the middle and at the end', () => {
  expect(findTexts(['123', '999', '0120', '012'], '12')).toEqual(['123', '0120', '012']);
});

test('returns an item once however often it contains the substring', () => {
  expect(findTexts(['5555'], '5')).toEqual(['5555']);
});

test('does not match across two items', () => {
  expect(findTexts(['12', '34'], '23')).toEqual([]);
});

test('stops at the limit', () => {
  expect(findTexts(['10', '11', '12'], '1', 2)).toEqual(['10', '11']);
});

test('an empty substring matches every item', () => {
  expect(findTexts(['1', '', '2'], '')).toEqual(['1', '', '2']);
});
