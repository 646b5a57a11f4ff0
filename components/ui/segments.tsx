import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { PressableBase } from './pressable-base';
import { useTransitionStyle } from './use-transition-style';

interface SegmentProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function Segment({ label, isSelected, onPress }: SegmentProps): ReactNode {
  const { colors } = useTheme();
  const transition = useTransitionStyle('backgroundColor');

  function getBackgroundColor(isPressed: boolean): string {
    if (isSelected) return colors.primary;
    return isPressed ? colors.surfacePressed : colors.surface;
  }

  return (
    <PressableBase
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      feedback="dim"
      haptic="selection"
      onPress={onPress}
      targetStyle={styles.target}
      style={styles.pill}
    >
      {(isPressed) => (
        <Animated.View
          style={[styles.segment, transition, { backgroundColor: getBackgroundColor(isPressed) }]}
        >
          <AppText
            variant={isSelected ? 'label' : 'secondary'}
            color={isSelected ? 'onPrimary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {label}
          </AppText>
        </Animated.View>
      )}
    </PressableBase>
  );
}

interface SegmentsProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentsProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }, style]}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.pill, paddingHorizontal: SPACING.xs },
  target: { flexGrow: 1, flexShrink: 1 },
  pill: { borderRadius: RADII.pill },
  segment: {
    minHeight: SIZES.touchTarget - 2 * SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
