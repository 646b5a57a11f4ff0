import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING, TONES, type Tone } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/ui.types';

import { AppText } from './app-text';
import { Icon } from './icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={SIZES.icon.badge} color={foreground} />}
      <AppText
        variant="caption"
        weight={700}
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: SIZES.badge,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
