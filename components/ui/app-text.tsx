import { Children, memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import {
  FONTS,
  RADII,
  TYPOGRAPHY,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { TextRange } from '@/types/ui.types';
import { containsHebrew } from '@/utils/script';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  isCentered?: boolean;
  /** Sorted, disjoint ranges to mark. Applies only when `children` is a string. */
  highlights?: readonly TextRange[];
}

/** Quicksand has no Hebrew letters, and a `Text` takes one family. */
export function getFontFamily(content: ReactNode, weight: FontWeight): string {
  const hasHebrew = Children.toArray(content).some(
    (child) => typeof child === 'string' && containsHebrew(child),
  );
  return FONTS[hasHebrew ? 'hebrew' : 'latin'][weight];
}

const textStyles = new Map<string, TextStyle>();

/** Equal arguments give the same object, which the renderer then neither converts nor compares. */
function getTextStyle(variant: TextVariant, fontFamily: string, color: string): TextStyle {
  const key = `${variant} ${fontFamily} ${color}`;
  let style = textStyles.get(key);
  if (!style) {
    const { fontSize, lineHeight } = TYPOGRAPHY[variant];
    style = StyleSheet.create({ text: { fontSize, lineHeight, fontFamily, color } }).text;
    textStyles.set(key, style);
  }
  return style;
}

function renderHighlights(text: string, ranges: readonly TextRange[], style: TextStyle): ReactNode {
  const parts = ranges.flatMap(({ start, end }, index) => [
    text.slice(ranges[index - 1]?.end ?? 0, start),
    <Text key={start} style={style}>
      {text.slice(start, end)}
    </Text>,
  ]);
  return [...parts, text.slice(ranges.at(-1)?.end)];
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  weight = TYPOGRAPHY[variant].weight,
  isCentered = false,
  highlights,
  style,
  children,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Text
      {...props}
      style={[
        getTextStyle(variant, getFontFamily(children, weight), colors[color]),
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {highlights?.length && typeof children === 'string'
        ? renderHighlights(children, highlights, {
            fontFamily: getFontFamily(children, 700),
            color: colors.text,
            backgroundColor: colors.highlight,
            borderRadius: RADII.highlight,
          })
        : children}
    </Text>
  );
});
