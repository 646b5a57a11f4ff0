import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/ui.types';

import { AppText } from './app-text';
import { BUTTON_VARIANTS, getButtonShapeStyle, type ButtonVariant } from './button-variants';
import { Icon } from './icon';
import { PressableBase, type PressableBaseProps } from './pressable-base';

interface ButtonProps extends Omit<PressableBaseProps, 'children' | 'targetStyle'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  /** Replaces the icon with a spinner and ignores presses, but keeps the D-pad focus. */
  isLoading?: boolean;
  /** Positions the button in its parent. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  size = 'regular',
  isLoading = false,
  style,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, feedback } = BUTTON_VARIANTS[variant];
  const iconSize = SIZES.icon[size];

  return (
    <PressableBase
      aria-label={label}
      aria-busy={isLoading}
      feedback={feedback}
      {...props}
      onPress={isLoading ? undefined : onPress}
      targetStyle={style}
      style={[getButtonShapeStyle(variant, colors), styles.shape, styles[size]]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={iconSize} color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={foreground} />}
      <AppText
        variant={size === 'small' ? 'label' : 'rowTitle'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  shape: { flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  regular: { minHeight: SIZES.button.regular, gap: SPACING.sm },
  small: { minHeight: SIZES.button.small, gap: SPACING.xs },
  label: { flexShrink: 1 },
});
