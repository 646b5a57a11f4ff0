import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Gutter } from '@/components/ui/gutter';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import { SPACING } from '@/config/theme';
import { useRecentsList } from '@/hooks/recents/use-recents-list';
import type { CallLogFilter } from '@/types/call-log.types';

import { RecentsEmptyState } from './recents-empty-state';
import { RecentsList } from './recents-list';

/** The calls of one filter, or why there are none to show. */
export function FilteredRecents({ filter }: { filter: CallLogFilter }): ReactNode {
  const { t } = useTranslation();
  const { items, loadedFilter, status, loadNextPage, reloadPages } = useRecentsList(filter);
  const failure = {
    icon: 'alert-circle-outline',
    title: t('recents.failed.title'),
    message: t('recents.failed.message'),
    action: { icon: 'refresh', label: t('common.retry'), onPress: reloadPages },
  } as const;

  if (status === 'loading') return <SkeletonRows />;
  if (items.length === 0) {
    return status === 'failed' ? (
      <EmptyState {...failure} />
    ) : (
      <RecentsEmptyState filter={loadedFilter} />
    );
  }
  return (
    <>
      {status === 'failed' && (
        <Gutter style={styles.banner}>
          <Banner tone="danger" {...failure} />
        </Gutter>
      )}
      <RecentsList items={items} filter={loadedFilter} onEndReached={loadNextPage} />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginVertical: SPACING.sm } });
