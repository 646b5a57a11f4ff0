import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '@/components/ui/direction-view';
import { SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { KeypadDigit } from '@/types/telecom.types';

import { KeypadKey } from './keypad-key';

const KEY_ROWS: KeypadDigit[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['*', '0', '#'],
];

interface KeypadProps {
  /** `call` has taller keys. The colours come from the theme. */
  appearance?: 'standard' | 'call';
  /** Called when the finger lands. */
  onKeyPress(digit: KeypadDigit): void;
  /** Follows `onKeyPress` if the key is held. Without it, the keys show no long-press symbols. */
  onKeyLongPress?(digit: KeypadDigit): void;
}

/** The 12 keys, left to right in every language. They play their own haptic effects. */
export const Keypad = memo(function Keypad({
  appearance = 'standard',
  onKeyPress,
  onKeyLongPress,
}: KeypadProps): ReactNode {
  const { isCompact } = useTheme();
  const gap = isCompact ? SPACING.xs : SPACING.sm;
  const regularHeight = appearance === 'call' ? SIZES.key.inCall : SIZES.key.regular;

  return (
    <DirectionView direction="ltr" style={{ gap }}>
      {KEY_ROWS.map((digits) => (
        <View key={digits[0]} style={[styles.row, { gap }]}>
          {digits.map((digit) => (
            <KeypadKey
              key={digit}
              digit={digit}
              height={isCompact ? SIZES.key.compact : regularHeight}
              onPress={onKeyPress}
              onLongPress={onKeyLongPress}
            />
          ))}
        </View>
      ))}
    </DirectionView>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
