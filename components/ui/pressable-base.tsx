import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITY, SIZES, type ColorName } from '@/config/theme';
import { useHaptics } from '@/hooks/use-haptics';
import { useTheme } from '@/hooks/use-theme';
import type { HapticEffect } from '@/types/device.types';

import { useFocusRing } from './use-focus-ring';

export interface PressableBaseProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Styles the visible shape, which is centred in the touch target and may be smaller. */
  style?: StyleProp<ViewStyle>;
  /** Positions the touch target in its parent: flex, margins and alignment. */
  targetStyle?: StyleProp<ViewStyle>;
  /** `tint` suits light and transparent shapes, `dim` filled ones; with `none` the child draws it. */
  feedback?: 'tint' | 'dim' | 'none';
  /** Played on each press. */
  haptic?: HapticEffect;
  /** Draws the focus ring inside the shape, for one that touches its neighbours. */
  hasInsetFocusRing?: boolean;
  focusRingColor?: ColorName;
  children?: ReactNode | ((isPressed: boolean) => ReactNode);
}

/** The base of every control: a 48 dp touch target, a pressed state and a D-pad focus ring. */
export function PressableBase({
  style,
  targetStyle,
  feedback = 'tint',
  haptic,
  hasInsetFocusRing = false,
  focusRingColor,
  children,
  onPress,
  onFocus,
  onBlur,
  ...props
}: PressableBaseProps): ReactNode {
  const { colors } = useTheme();
  const haptics = useHaptics();
  const focusRing = useFocusRing({
    isInset: hasInsetFocusRing,
    color: focusRingColor,
    onFocus,
    onBlur,
  });

  return (
    <Pressable
      role="button"
      focusable={!props.disabled}
      {...props}
      style={[styles.target, targetStyle]}
      onPress={(event) => {
        if (haptic) haptics.playEffect(haptic);
        onPress?.(event);
      }}
      {...focusRing.handlers}
    >
      {({ pressed }) => (
        <View
          // A view that is flattened only while it is not pressed would remount during the touch.
          collapsable={false}
          style={[
            style,
            pressed && feedback === 'tint' && { backgroundColor: colors.surfacePressed },
            pressed && feedback === 'dim' && styles.dimmed,
            props.disabled && styles.disabled,
            focusRing.style,
          ]}
        >
          {typeof children === 'function' ? children(pressed) : children}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  dimmed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
