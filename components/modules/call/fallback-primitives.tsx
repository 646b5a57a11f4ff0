import Ionicons from '@expo/vector-icons/Ionicons';
import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type TextProps,
  type ViewStyle,
} from 'react-native';

import { getFontFamily } from '@/components/ui/app-text';
import {
  COMPACT_HEIGHT_LIMIT,
  MAX_CONTROL_FONT_SCALE,
  OPACITY,
  PALETTES,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from '@/config/theme';

import { HANDSET_ICON_SIZE, LOWERED_HANDSET_STYLE } from './call-control';

// These render none of the app's own components and read no context, since either may have failed.

const { colors } = PALETTES.call;

interface FallbackTextProps extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorName;
}

export function FallbackText({
  variant = 'body',
  color = 'text',
  ...props
}: FallbackTextProps): ReactNode {
  const { fontSize, lineHeight, weight } = TYPOGRAPHY[variant];
  const fontFamily = getFontFamily(props.children, weight);
  return (
    <Text
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      {...props}
      style={{ fontSize, lineHeight, fontFamily, color: colors[color], textAlign: 'center' }}
    />
  );
}

/** Renders nothing on a compact screen, which needs the height for the text. */
export function FallbackAvatar(): ReactNode {
  const { height } = useWindowDimensions();
  if (height < COMPACT_HEIGHT_LIMIT) return null;
  return (
    <View aria-hidden style={[styles.circle, styles.avatar]}>
      <Ionicons name="person-outline" size={SIZES.avatar.incoming / 2} color={colors.onPrimary} />
    </View>
  );
}

interface FallbackPressableProps {
  style: ViewStyle;
  onPress(): void;
  children: ReactNode;
}

function FallbackPressable({ style, ...props }: FallbackPressableProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Pressable
      role="button"
      {...props}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={({ pressed }) => [style, pressed && styles.pressed, isFocused && styles.focused]}
    />
  );
}

interface FallbackButtonProps {
  label: string;
  onPress(): void;
}

export function FallbackButton({ label, onPress }: FallbackButtonProps): ReactNode {
  return (
    <FallbackPressable style={styles.pill} onPress={onPress}>
      <FallbackText variant="rowTitle">{label}</FallbackText>
    </FallbackPressable>
  );
}

interface FallbackHandsetProps extends FallbackButtonProps {
  type: 'connect' | 'disconnect';
}

export function FallbackHandset({ type, label, onPress }: FallbackHandsetProps): ReactNode {
  const backgroundColor = type === 'connect' ? colors.call : colors.dangerButton;
  return (
    <FallbackPressable style={styles.column} onPress={onPress}>
      <View aria-hidden style={[styles.circle, styles.handset, { backgroundColor }]}>
        <Ionicons
          name="call"
          size={HANDSET_ICON_SIZE.regular}
          color={colors.onCall}
          style={type === 'disconnect' && LOWERED_HANDSET_STYLE}
        />
      </View>
      <FallbackText variant="label">{label}</FallbackText>
    </FallbackPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xxl,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  column: {
    alignItems: 'center',
    gap: SPACING.sm,
    width: SIZES.callControlColumn,
    borderRadius: RADII.checkbox,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  avatar: {
    alignSelf: 'center',
    width: SIZES.avatar.incoming,
    height: SIZES.avatar.incoming,
    marginVertical: SPACING.xxxl,
    backgroundColor: colors.primary,
  },
  handset: { width: SIZES.roundButton.callControl, height: SIZES.roundButton.callControl },
  pressed: { opacity: OPACITY.pressed },
  focused: {
    outlineStyle: 'solid',
    outlineColor: colors.primary,
    outlineWidth: SIZES.focusRing,
    outlineOffset: SIZES.focusRing,
  },
});
