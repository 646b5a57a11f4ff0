import { useEffect, type ReactNode } from 'react';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, SIZES } from '@/config/theme';

/** Takes the position of a deleted row, and shrinks to nothing. */
export function ClosingGap(): ReactNode {
  const height = useSharedValue(SIZES.row.recents);
  useEffect(() => height.set(withTiming(0, { duration: DURATIONS_MS.rowCollapse })), [height]);
  return <Animated.View style={{ height }} />;
}
