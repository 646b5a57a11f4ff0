import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { RoundButton } from './round-button';

export interface AppBarProps {
  title?: string;
  onBack?(): void;
  /** Shows the hairline that separates the bar from scrolled content. */
  isScrolled?: boolean;
  /** Content after the title, aligned to the end. */
  trailing?: ReactNode;
}

export function AppBar({ title, onBack, isScrolled = false, trailing }: AppBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors, gutter } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingHorizontal: gutter - SPACING.xs,
          borderBottomColor: isScrolled ? colors.divider : 'transparent',
        },
      ]}
    >
      {onBack && (
        <RoundButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />
      )}
      {!!title && (
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: SIZES.appBar,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
});
