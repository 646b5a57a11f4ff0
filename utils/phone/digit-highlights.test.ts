import { findDigitHighlights } from './digit-highlights';

function getHighlightedText(formattedNumber, digits) {
  return findDigitHighlights(formattedNumber, digits).map(({ start, end }) =>
    formattedNumber.slice(start, end),
  );
}

test('includes the separators between the digits', () => {
  expect(getHighlightedText('(845) 555-0147', '5014')).toEqual(['5-014']);
});

test.each([
  ['(845) 555-0147', '1845', '845'],
  ['052-555-0110', '972525', '52-5'],
  ['+972 52 555 0110', '0525', '52 5'],
])('skips the prefix that %s does not show of %s', (formattedNumber, digits, expectedText) => {
  expect(getHighlightedText(formattedNumber, digits)).toEqual([expectedText]);
});

test.each(['', '9999'])('highlights nothing for %j', (digits) => {
  expect(getHighlightedText('(845) 555-0147', digits)).toEqual([]);
});
