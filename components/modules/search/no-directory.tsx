import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { usePreference } from '@/hooks/use-preference';

/** With a community selected, the action is in the "Download needed" card below. */
export function NoDirectory(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSelection = usePreference('communities').length > 0;
  const action = {
    label: t('search.noDirectory.action'),
    onPress: () => navigation.navigate('Communities'),
  };
  return (
    <EmptyState
      isInline
      icon="book-outline"
      accent={{ icon: 'arrow-down', tone: 'solid' }}
      title={t('search.noDirectory.title')}
      message={t('search.noDirectory.message')}
      action={hasSelection ? undefined : action}
    />
  );
}
