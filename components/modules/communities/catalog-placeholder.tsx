import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import type { CatalogRequest } from '@/hooks/communities/use-catalog';
import { useFailureMessage } from '@/hooks/use-failure-message';

/** Stands in for a list of communities that is loading, has failed to load, or is empty. */
export function CatalogPlaceholder({
  isLoading,
  failure,
  reloadCatalog,
}: CatalogRequest): ReactNode {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  if (isLoading) return <SkeletonRows />;

  const sharedProps = {
    isInline: true,
    action: { label: t('common.retry'), icon: 'refresh', onPress: reloadCatalog },
  } as const;
  if (failure === null) {
    return (
      <EmptyState
        {...sharedProps}
        icon="people-outline"
        title={t('communities.catalog.emptyTitle')}
        message={t('communities.catalog.emptyMessage')}
      />
    );
  }
  if (failure === 'offline') {
    return (
      <EmptyState
        {...sharedProps}
        icon="cloud-offline-outline"
        title={t('communities.catalog.offlineTitle')}
        message={t('communities.catalog.offlineMessage')}
      />
    );
  }
  const isBlocked = failure === 'blocked';
  return (
    <EmptyState
      {...sharedProps}
      icon={isBlocked ? 'shield-outline' : 'cloud-outline'}
      accent={{ icon: 'alert', tone: 'danger' }}
      title={t(`communities.catalog.${isBlocked ? 'blockedTitle' : 'failedTitle'}`)}
      message={getFailureMessage(failure)}
    />
  );
}
