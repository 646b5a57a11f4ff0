import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { SIZES, type ColorName } from '@/config/theme';
import { useDirection } from '@/hooks/use-direction';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/ui.types';

const DIRECTIONAL_ICON = /^(chevron|arrow)-(back|forward)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers. Back and forward arrows mirror in a right-to-left layout. */
export const Icon = memo(function Icon({
  name,
  size = SIZES.icon.regular,
  color = 'primary',
  style,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON.test(name);
  return (
    <Ionicons
      aria-hidden
      allowFontScaling={false}
      name={name}
      size={size}
      color={colors[color]}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
