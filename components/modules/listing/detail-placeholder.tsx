import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '@/components/ui/app-bar';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton-rows';

const STATE_ICONS = {
  missingListing: 'book-outline',
  missingContact: 'person-outline',
  loadFailed: 'alert-circle-outline',
} as const;

interface DetailPlaceholderProps {
  state: 'loading' | keyof typeof STATE_ICONS;
  /** Replaces the action that goes back. */
  onRetry?(): void;
}

/** The detail screen while it has nothing to show. */
export function DetailPlaceholder({ state, onRetry }: DetailPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <AppBar onBack={navigation.goBack} />
      {state === 'loading' ? (
        <SkeletonRows rowCount={4} />
      ) : (
        <EmptyState
          icon={STATE_ICONS[state]}
          title={t(`listing.${state}.title`)}
          message={t(`listing.${state}.message`)}
          action={
            onRetry
              ? { label: t('common.retry'), icon: 'refresh', onPress: onRetry }
              : { label: t('listing.goBack'), onPress: () => navigation.goBack() }
          }
        />
      )}
    </Screen>
  );
}
