import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import {
  MAX_CONTROL_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  type ColorName,
  type TextVariant,
} from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/ui.types';

import { AppText } from './app-text';
import { BUTTON_VARIANTS, getButtonShapeStyle, type ButtonVariant } from './button-variants';
import { Icon } from './icon';
import { PressableBase, type PressableBaseProps } from './pressable-base';

type RoundButtonSize = keyof typeof SIZES.roundButton;

const METRICS: Record<
  RoundButtonSize,
  { iconSize: number; gap: number; textVariant: TextVariant; textColor: ColorName }
> = {
  header: {
    iconSize: SIZES.icon.header,
    gap: SPACING.xs,
    textVariant: 'micro',
    textColor: 'primary',
  },
  regular: {
    iconSize: SIZES.icon.regular,
    gap: SPACING.xs,
    textVariant: 'micro',
    textColor: 'primary',
  },
  action: { iconSize: SIZES.icon.tab, gap: SPACING.xs, textVariant: 'caption', textColor: 'text' },
  callControl: {
    iconSize: SIZES.icon.callControl,
    gap: SPACING.sm,
    textVariant: 'label',
    textColor: 'text',
  },
};

export interface RoundButtonProps extends Omit<PressableBaseProps, 'children' | 'targetStyle'> {
  icon: IconName;
  /** The accessible name, unless `aria-label` overrides it. */
  label: string;
  isLabelVisible?: boolean;
  variant?: ButtonVariant;
  size?: RoundButtonSize;
  iconSize?: number;
  iconStyle?: StyleProp<TextStyle>;
  /** Positions the button in its parent. */
  style?: StyleProp<ViewStyle>;
}

export function RoundButton({
  icon,
  label,
  isLabelVisible = false,
  variant = 'outline',
  size = 'regular',
  iconSize = METRICS[size].iconSize,
  iconStyle,
  style,
  ...props
}: RoundButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, feedback } = BUTTON_VARIANTS[variant];
  const { gap, textVariant, textColor } = METRICS[size];
  const diameter = SIZES.roundButton[size];

  return (
    <PressableBase
      aria-label={label}
      feedback={feedback === 'dim' ? 'dim' : 'none'}
      {...props}
      targetStyle={[styles.centered, style]}
      style={[styles.centered, { gap, borderRadius: isLabelVisible ? RADII.checkbox : RADII.pill }]}
    >
      {(isPressed) => (
        <>
          <View
            style={[
              getButtonShapeStyle(variant, colors),
              { width: diameter, height: diameter },
              isPressed && feedback === 'tint' && { backgroundColor: colors.surfacePressed },
            ]}
          >
            <Icon name={icon} size={iconSize} color={foreground} style={iconStyle} />
          </View>
          {isLabelVisible && (
            <AppText
              variant={textVariant}
              weight={700}
              color={textColor}
              isCentered
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {label}
            </AppText>
          )}
        </>
      )}
    </PressableBase>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
