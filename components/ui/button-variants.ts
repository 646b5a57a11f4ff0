import type { ViewStyle } from 'react-native';

import { RADII, type ColorName, type Colors } from '@/config/theme';

interface ButtonAppearance {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
  feedback: 'tint' | 'dim';
}

export const BUTTON_VARIANTS = {
  filled: { foreground: 'onPrimary', background: 'primary', feedback: 'dim' },
  outline: { foreground: 'primary', border: 'primary', feedback: 'tint' },
  neutralOutline: { foreground: 'text', border: 'outline', feedback: 'tint' },
  tonal: { foreground: 'primary', background: 'primaryContainer', feedback: 'tint' },
  selected: {
    foreground: 'primary',
    background: 'primaryContainer',
    border: 'primary',
    feedback: 'tint',
  },
  surface: { foreground: 'text', background: 'surface', feedback: 'tint' },
  text: { foreground: 'primary', feedback: 'tint' },
  plain: { foreground: 'textSecondary', feedback: 'tint' },
  call: { foreground: 'onCall', background: 'call', feedback: 'dim' },
  callTonal: { foreground: 'success', background: 'successContainer', feedback: 'tint' },
  danger: { foreground: 'onDanger', background: 'dangerButton', feedback: 'dim' },
} as const satisfies Record<string, ButtonAppearance>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export function getButtonShapeStyle(variant: ButtonVariant, colors: Colors): ViewStyle {
  const { background, border }: ButtonAppearance = BUTTON_VARIANTS[variant];
  return {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: background ? colors[background] : 'transparent',
    ...(border && { borderWidth: 1, borderColor: colors[border] }),
  };
}
