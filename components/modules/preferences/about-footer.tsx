import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import { PrivacyNote } from '@/components/modules/permissions/privacy-note';
import { AppText } from '@/components/ui/app-text';
import { Gutter } from '@/components/ui/gutter';
import { Logo } from '@/components/ui/logo';
import { SIZES, SPACING } from '@/config/theme';

export function AboutFooter(): ReactNode {
  const { t } = useTranslation();
  return (
    <Gutter gap={SPACING.lg} style={styles.footer}>
      <PrivacyNote />
      <View style={styles.version}>
        <Logo size={SIZES.icon.regular} />
        <AppText variant="caption" color="textSecondary">
          {t('preferences.version', { version: appConfig.expo.version })}
        </AppText>
      </View>
    </Gutter>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
