import { PALETTES, TONES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance that WCAG 2 defines. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexadecimal) => {
    const value = parseInt(hexadecimal, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isUnreadable({ foreground, background }) {
  const luminances = [getLuminance(foreground) + 0.05, getLuminance(background) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, { colors, avatarColors }) => {
  test('has readable tones', () => {
    const pairs = Object.values(TONES).map((tone) => ({
      foreground: colors[tone.foreground],
      background: colors[tone.background],
    }));

    expect(pairs.filter(isUnreadable)).toEqual([]);
  });

  test('has readable secondary text on every container', () => {
    const pairs = Object.entries(colors)
      .filter(([name]) => /^background$|^surface|Container$/.test(name))
      .map(([, background]) => ({ foreground: colors.textSecondary, background }));

    expect(pairs.filter(isUnreadable)).toEqual([]);
  });

  test('has readable avatars', () => {
    expect(avatarColors.filter(isUnreadable)).toEqual([]);
  });
});
