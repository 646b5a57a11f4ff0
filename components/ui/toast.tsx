import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { DURATIONS_MS, RADII, SIZES, SPACING, TOAST_SHADOW } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { ToastOptions } from '@/types/ui.types';

import { AppText } from './app-text';
import { Icon } from './icon';
import { PressableBase } from './pressable-base';
import { useEntryAnimation } from './use-entry-animation';

const TONE_ICONS = { success: 'checkmark-circle', error: 'alert-circle' } as const;

const RISE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0, transform: [{ translateY: SPACING.lg }] } },
  animationDuration: DURATIONS_MS.toastEnter,
};

/** Draws one toast. Screens show theirs with `useToast`. */
export function Toast({ message, tone, action }: ToastOptions): ReactNode {
  const { colors } = useTheme();
  const animation = useEntryAnimation(RISE_ANIMATION);

  return (
    <Animated.View style={[styles.toast, { backgroundColor: colors.toast }, animation]}>
      {tone && <Icon name={TONE_ICONS[tone]} color="onToast" />}
      <AppText role="alert" variant="label" color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressableBase
          aria-label={action.label}
          feedback="dim"
          focusRingColor="toastAction"
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="label" color="toastAction" isCentered>
            {action.label}
          </AppText>
        </PressableBase>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.tile,
    boxShadow: TOAST_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { padding: SPACING.xs, borderRadius: RADII.checkbox },
});
