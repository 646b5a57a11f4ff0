import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING, TONES, type Tone } from '@/config/theme';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { formatDate } from '@/utils/date/format-date';

export function DateTile({ date, tone }: { date: Date; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const { background, foreground } = TONES[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      <AppText variant="micro" color={foreground} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {formatDate(date, 'month', language).toUpperCase()}
      </AppText>
      <AppText variant="heading" color={foreground} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {date.getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.dateTile.width,
    minHeight: SIZES.dateTile.height,
    padding: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
