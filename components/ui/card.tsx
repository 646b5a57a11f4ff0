import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING, TONES, type Tone } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { IsPaddedContext } from './gutter';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** Drops the vertical padding, which rows bring themselves. */
  hasRows?: boolean;
}

export function Card({ tone = 'neutral', hasRows = false, style, ...props }: CardProps): ReactNode {
  const backgroundColor = useTheme().colors[TONES[tone].background];
  return (
    <IsPaddedContext value>
      <View
        {...props}
        style={[styles.card, { backgroundColor, paddingVertical: hasRows ? 0 : SPACING.lg }, style]}
      />
    </IsPaddedContext>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, paddingHorizontal: SPACING.lg },
});
