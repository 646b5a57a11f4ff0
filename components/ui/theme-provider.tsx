import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';

import {
  COMPACT_HEIGHT_LIMIT,
  MAX_CONTROL_FONT_SCALE,
  PALETTES,
  SIZES,
  type PaletteName,
} from '@/config/theme';
import { ThemeContext, type Theme } from '@/hooks/use-theme';

interface ThemeProviderProps {
  /** Defaults to the system's light or dark theme. */
  palette?: PaletteName;
  children: ReactNode;
}

export function ThemeProvider({ palette: fixedPalette, children }: ThemeProviderProps): ReactNode {
  const systemPalette = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { height, fontScale } = useWindowDimensions();
  const palette = fixedPalette ?? systemPalette;
  const isCompact = height < COMPACT_HEIGHT_LIMIT;
  const isLargeText = fontScale > MAX_CONTROL_FONT_SCALE;

  const theme = useMemo<Theme>(
    () => ({
      palette,
      ...PALETTES[palette],
      isCompact,
      isLargeText,
      gutter: isCompact ? SIZES.gutter.compact : SIZES.gutter.regular,
    }),
    [palette, isCompact, isLargeText],
  );

  const { colors } = theme;
  const baseTheme = usePaperTheme();
  const paperTheme = useMemo(
    () => ({
      ...baseTheme,
      colors: { ...baseTheme.colors, ...colors, outlineVariant: colors.divider },
    }),
    [baseTheme, colors],
  );

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
