import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import type { NoticeRefresh } from '@/hooks/notices/use-notice-refresh';
import { usePreference } from '@/hooks/use-preference';

/** What the list shows while it has no notice. */
export function NoticesPlaceholder({ refresh }: { refresh: NoticeRefresh }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCommunity = usePreference('communities').length > 0;

  if (refresh.fetchedAt !== null || !hasCommunity) {
    return (
      <EmptyState
        isInline
        icon="megaphone-outline"
        accent={{ icon: 'calendar-clear', tone: 'solid' }}
        title={t('notices.emptyTitle')}
        message={t(hasCommunity ? 'notices.emptyMessage' : 'notices.noCommunityMessage')}
        action={{
          label: t('communities.noneSelected.action'),
          icon: 'people-outline',
          onPress: () => navigation.navigate('Communities'),
        }}
      />
    );
  }
  if (refresh.failureMessage === null) return <SkeletonRows />;
  return (
    <EmptyState
      isInline
      icon="cloud-offline-outline"
      title={t(refresh.isOnline ? 'notices.refreshFailed' : 'notices.offline')}
      message={refresh.failureMessage}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: refresh.refreshNotices }}
    />
  );
}
