import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { CallLogFilter } from '@/types/call-log.types';
import type { UiAction } from '@/types/ui.types';

export function RecentsEmptyState({ filter }: { filter: CallLogFilter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialAction: UiAction = {
    icon: 'keypad-outline',
    label: t('recents.actions.makeCall'),
    onPress: () => navigation.navigate('Tabs', { screen: 'DialPad' }),
  };
  return (
    <EmptyState
      icon="time-outline"
      accent={{ icon: filter === 'missed' ? 'checkmark' : 'call', tone: 'call' }}
      title={t(`recents.empty.${filter}.title`)}
      message={t(`recents.empty.${filter}.message`)}
      action={filter === 'all' || filter === 'outgoing' ? dialAction : undefined}
    />
  );
}
