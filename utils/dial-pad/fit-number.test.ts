import { fitNumber, MIN_NUMBER_FONT_SIZE } from './fit-number';

test('shows an ordinary number at the full size', () => {
  expect(fitNumber('(845) 555-0142', 320, 36)).toEqual({ text: '(845) 555-0142', fontSize: 36 });
});

test('shrinks a longer number before it truncates it', () => {
  const { text, fontSize } = fitNumber('011 972 52 555 0110,12', 320, 36);

  expect(text).toBe('011 972 52 555 0110,12');
  expect(fontSize).toBeLessThan(36);
});

test('drops the start of a number that does not fit at the smallest size', () => {
  expect(fitNumber(`${'1'.repeat(40)}789`, 320, 36)).toEqual({
    text: expect.stringMatching(/^…1{10,20}789$/),
    fontSize: MIN_NUMBER_FONT_SIZE,
  });
});
