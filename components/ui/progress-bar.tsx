import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADII, SIZES } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { useTransitionStyle } from './use-transition-style';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, style }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const transition = useTransitionStyle('width');
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surfacePressed }, style]}
    >
      <Animated.View
        style={[styles.bar, transition, { backgroundColor: colors.primary, width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: SIZES.progressBar, borderRadius: RADII.pill } });
