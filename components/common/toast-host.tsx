import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/components/ui/toast';
import { useKeyboardHeight } from '@/components/ui/use-keyboard-height';
import { DURATIONS_MS, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import { useToastState } from '@/hooks/use-toast';

/** Draws the current toast if no host was mounted after this one, and hides it on a timeout. */
export function ToastHost(): ReactNode {
  const hostId = useId();
  const { gutter } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { toast, bottomOffset, addHost, hideToast } = useToastState((state) => ({
    ...state,
    toast: state.hostIds.at(-1) === hostId ? state.toast : null,
  }));

  useEffect(() => addHost(hostId), [addHost, hostId]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const { toastVisible, toastWithActionVisible } = DURATIONS_MS;
    const timer = setTimeout(hideToast, toast.action ? toastWithActionVisible : toastVisible);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { id, message, tone, action } = toast;

  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  const bottom = insets.bottom + Math.max(keyboardHeight, bottomOffset) + SPACING.md;
  return (
    <View style={[styles.host, { left: gutter, right: gutter, bottom }]}>
      <Toast
        key={id}
        message={message}
        tone={tone}
        action={action && { ...action, onPress: handleAction }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ host: { position: 'absolute' } });
