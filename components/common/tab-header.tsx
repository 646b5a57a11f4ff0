import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RoundButton } from '@/components/ui/round-button';
import { SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

/** A larger title would not fit beside the buttons' labels. */
const MAX_TITLE_FONT_SCALE = 1.1;

interface TabHeaderProps {
  title: string;
  /** Replaces the title, as the number field does on the compact dial pad. */
  children?: ReactNode;
}

export const TabHeader = memo(function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gutter, isCompact } = useTheme();
  const buttonSize = isCompact ? 'regular' : 'header';

  return (
    <View
      style={[
        styles.header,
        { paddingHorizontal: gutter },
        isCompact ? styles.compact : styles.regular,
      ]}
    >
      <View style={styles.title}>
        {children || (
          <AppText
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <RoundButton
        icon="medical"
        label={t('common.header.emergency')}
        size={buttonSize}
        isLabelVisible={!isCompact}
        onPress={() => navigation.navigate('Emergency')}
      />
      <RoundButton
        icon="settings-outline"
        label={t('common.header.preferences')}
        size={buttonSize}
        isLabelVisible={!isCompact}
        onPress={() => navigation.navigate('Preferences')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  regular: { minHeight: SIZES.header.regular, gap: SPACING.md },
  compact: { minHeight: SIZES.header.compact },
  title: { flex: 1 },
});
