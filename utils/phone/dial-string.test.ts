import { splitPostDial, toDialString } from './dial-string';

test.each([
  ['Call me on (718) 555-0101, thanks', '7185550101'],
  ['Tel: +44 20 7946 0116', '+442079460116'],
  ['(+972) 52-555-0110', '+972525550110'],
  ['טל׳ 02-555-0107', '025550107'],
  ['845-555-0178 (office 2)', '8455550178'],
  ['718-555-0101\n718-555-0102', '7185550101'],
])('takes the first number from the text %j', (input, expectedDialString) => {
  expect(toDialString(input)).toBe(expectedDialString);
});

test.each(['718-555-0160 ext. 12', '718-555-0160 x12', '718-555-0160, Extension 12'])(
  'converts the extension of %j to a pause',
  (input) => {
    expect(toDialString(input)).toBe('7185550160,12');
  },
);

test('skips a house number before the phone number', () => {
  expect(toDialString('18 Alder Lane, (845) 555-0142')).toBe('8455550142');
});

test('converts the letters of a vanity number', () => {
  expect(toDialString('1-800-JKL-0177')).toBe('18005550177');
});

test('converts Arabic-Indic digits', () => {
  expect(toDialString('٠٥٢-٥٥٥-٠١١٠')).toBe('0525550110');
});

test('keeps the leading zero of an Italian number', () => {
  expect(toDialString('+39 06 5550 1234')).toBe('+390655501234');
});

test('moves the trailing star of an Israeli star code to its start', () => {
  expect(toDialString('5502*', 'IL')).toBe('*5502');
});

test('keeps a wait character of a tel: URI', () => {
  expect(toDialString('tel:+17325550164;88')).toBe('+17325550164;88');
});

test('reads a tel: URI with a malformed escape', () => {
  expect(toDialString('tel:7185550101%')).toBe('7185550101');
});

test.each(['Unknown', 'tel:', '+', ' '])('finds no number in %j', (input) => {
  expect(toDialString(input)).toBeNull();
});

test('splits a dial string at its first pause or wait', () => {
  expect(splitPostDial('8455550161;3,4#')).toEqual({ number: '8455550161', postDial: ';3,4#' });
});
