import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/round-button';
import { useTheme } from '@/hooks/use-theme';

export function EmergencyButton(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const navigation = useNavigation();
  return (
    <RoundButton
      size="header"
      icon="medical"
      label={t('common.header.emergency')}
      isLabelVisible={!isCompact}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
