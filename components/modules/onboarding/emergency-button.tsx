import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RoundButton } from '@/components/ui/round-button';
import { SPACING, TYPOGRAPHY } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

export function EmergencyButton(): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useTheme();
  const isLabelVisible = !isCompact && !isLargeText;
  const navigation = useNavigation();
  return (
    <RoundButton
      size="header"
      icon="medical"
      label={t('common.header.emergency')}
      isLabelVisible={isLabelVisible}
      style={isLabelVisible && styles.labelled}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}

const styles = StyleSheet.create({
  // Balances the label, so that the circle lines up with the back button.
  labelled: { marginTop: TYPOGRAPHY.micro.lineHeight + SPACING.sm, marginBottom: SPACING.xs },
});
