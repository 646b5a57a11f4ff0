import { formatAsYouType, formatNumber } from './format-number';

describe('formatNumber', () => {
  test('formats a domestic number nationally', () => {
    expect(formatNumber('+18455550142', ['US'])).toBe('(845) 555-0142');
  });

  test('formats a foreign number internationally', () => {
    expect(formatNumber('8455550142', ['IL', 'US'])).toBe('+1 845 555 0142');
  });

  test('keeps the digits after a pause', () => {
    expect(formatNumber('+18455550185,21', ['US'])).toBe('(845) 555-0185,21');
  });

  test.each(['911', '*2700', '*100#', '052-555-0181'])('leaves %s as it is', (input) => {
    expect(formatNumber(input, ['US'])).toBe(input);
  });
});

describe('formatAsYouType', () => {
  test.each([
    ['84555', 'US', '(845) 55'],
    ['8455550142,12', 'US', '(845) 555-0142,12'],
    ['0525550110', 'IL', '052-555-0110'],
    ['+4420794', 'US', '+44 20 794'],
  ])('formats %s in %s', (dialString, region, expectedText) => {
    expect(formatAsYouType(dialString, region)).toBe(expectedText);
  });

  test.each(['911', '5014', '*677185550157', '**21*0207#', '+'])('leaves %s as typed', (input) => {
    expect(formatAsYouType(input, 'US')).toBe(input);
  });

  test.each([
    ['0111555550134', 'AR'],
    ['0445555550143', 'MX'],
    ['+4402079460116', 'GB'],
    ['123456789012345678901234567890', 'US'],
  ])('shows exactly the typed keys of each prefix of %s', (dialString, region) => {
    const prefixes = Array.from(dialString, (_, index) => dialString.slice(0, index + 1));

    const shownKeys = prefixes.map((prefix) =>
      formatAsYouType(prefix, region).replace(/[ ()-]/g, ''),
    );

    expect(shownKeys).toEqual(prefixes);
  });
});
