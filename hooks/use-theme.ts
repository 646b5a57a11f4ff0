import { createContext, useContext } from 'react';

import { PALETTES, SIZES, type ColorPair, type Colors, type PaletteName } from '@/config/theme';

export interface Theme {
  palette: PaletteName;
  colors: Colors;
  avatarColors: ColorPair[];
  /** True on small screens, such as those of keypad phones. */
  isCompact: boolean;
  /** True when text is so large that controls should stack instead of sharing a line. */
  isLargeText: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
}

export const ThemeContext = createContext<Theme>({
  palette: 'light',
  ...PALETTES.light,
  isCompact: false,
  isLargeText: false,
  gutter: SIZES.gutter.regular,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
