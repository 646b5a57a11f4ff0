import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DirectionView } from '@/components/ui/direction-view';
import {
  MAX_CONTROL_FONT_SCALE,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from '@/config/theme';
import { useTimerText } from '@/hooks/call/use-timer-text';

/** Relative to the font size. Quicksand has no tabular figures, so each digit gets a cell. */
const DIGIT_CELL_WIDTH = 0.64;

interface CallTimerProps {
  connectedAtMs: number;
  /** Stops the timer. */
  endedAtMs?: number;
  variant?: TextVariant;
  color?: ColorName;
}

export function CallTimer({
  connectedAtMs,
  endedAtMs,
  variant = 'heading',
  color,
}: CallTimerProps): ReactNode {
  const text = useTimerText(connectedAtMs, endedAtMs);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  const minWidth = TYPOGRAPHY[variant].fontSize * fontScale * DIGIT_CELL_WIDTH;
  return (
    <DirectionView accessible role="timer" aria-label={text} direction="ltr" style={styles.timer}>
      {[...text].map((character, index) => (
        <AppText
          key={index}
          variant={variant}
          weight={600}
          color={color}
          isCentered
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={character !== ':' && { minWidth }}
        >
          {character}
        </AppText>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({ timer: { flexDirection: 'row' } });
