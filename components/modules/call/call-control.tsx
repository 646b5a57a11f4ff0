import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton, type RoundButtonProps } from '@/components/ui/round-button';
import { SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

export const HANDSET_ICON_SIZE = { regular: 32, compact: 26 };

/** Turns the `call` icon into the symbol for ending a call. */
export const LOWERED_HANDSET_STYLE = { transform: [{ rotate: '135deg' }] };

interface CallControlProps extends RoundButtonProps {
  /** Inverts the control. Its icon and label must also say that it is on. */
  isOn?: boolean;
}

export function CallControl({ isOn = false, ...props }: CallControlProps): ReactNode {
  const { isCompact } = useTheme();
  return (
    <RoundButton
      isLabelVisible
      size={isCompact ? 'action' : 'callControl'}
      variant={isOn ? 'filled' : 'surface'}
      haptic="selection"
      style={styles.column}
      {...props}
    />
  );
}

interface HandsetControlProps {
  type: 'connect' | 'disconnect';
  label: string;
  onPress(): void;
}

export function HandsetControl({ type, label, onPress }: HandsetControlProps): ReactNode {
  const { isCompact } = useTheme();
  return (
    <CallControl
      icon="call"
      iconSize={HANDSET_ICON_SIZE[isCompact ? 'compact' : 'regular']}
      iconStyle={type === 'disconnect' && LOWERED_HANDSET_STYLE}
      variant={type === 'connect' ? 'call' : 'danger'}
      haptic="medium"
      label={label}
      onPress={onPress}
      style={styles.handsetColumn}
    />
  );
}

interface CallControlRowProps {
  /** Keeps two opposite actions a column apart. */
  isSpread?: boolean;
  children: ReactNode;
}

export function CallControlRow({ isSpread = false, children }: CallControlRowProps): ReactNode {
  return <View style={[styles.row, isSpread && styles.spreadRow]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { width: SIZES.callControlColumn, flexShrink: 1, justifyContent: 'flex-start' },
  handsetColumn: { minWidth: SIZES.callControlColumn, justifyContent: 'flex-start' },
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 3 * SIZES.callControlColumn + 2 * SPACING.sm,
  },
  spreadRow: { justifyContent: 'space-between' },
});
