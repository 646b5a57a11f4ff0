import { getColorIndex, getInitials } from './avatar';

test.each([
  ['Dovid Rosenfeld', 'DR'],
  ['Dr. Yosef Brandler', 'YB'],
  ['Shloime & Miriam Adler', 'SA'],
  ['élie wiesner', 'ÉW'],
  ['Zeidy', 'Z'],
  ['Plumber (new) 2', 'P'],
  ['דוד רוזנפלד', 'ר'],
  ['(845) 555-0142', ''],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('names are spread over every colour', () => {
  const names = Array.from({ length: 100 }, (_, index) => `Family ${index}`);

  const indexes = new Set(names.map((name) => getColorIndex(name, 6)));

  expect([...indexes].sort()).toEqual([0, 1, 2, 3, 4, 5]);
});
