import { useRef } from 'react';
import type { PressableProps } from 'react-native';

/** Larger than any screen, so that a finger that slides off and back does not press again. */
const RETENTION_OFFSET = 2000;

type ImmediatePressProps = Pick<
  PressableProps,
  'onPressIn' | 'onPress' | 'onLongPress' | 'pressRetentionOffset'
> & { delayPressIn: number };

/**
 * Returns the props of a pressable that calls `onPress` when the finger lands, as a dialer's keys
 * do. If the finger stays down, `onLongPress` follows.
 */
export function useImmediatePress(
  onPress: () => void,
  onLongPress?: () => void,
): ImmediatePressProps {
  const hasPressedIn = useRef(false);

  function handleLongPress(): void {
    hasPressedIn.current = false;
    onLongPress?.();
  }

  return {
    // Android's default; react-native-web would wait 50 ms.
    delayPressIn: 0,
    pressRetentionOffset: RETENTION_OFFSET,
    onPressIn() {
      hasPressedIn.current = true;
      onPress();
    },
    onPress() {
      // A screen reader or a D-pad presses without pressing in first.
      if (!hasPressedIn.current) onPress();
      hasPressedIn.current = false;
    },
    onLongPress: onLongPress && handleLongPress,
  };
}
