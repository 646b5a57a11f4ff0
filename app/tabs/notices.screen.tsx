import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { TabHeader } from '@/components/common/tab-header';
import { NoticeRow } from '@/components/modules/notices/notice-row';
import { NoticeSheet } from '@/components/modules/notices/notice-sheet';
import { NoticesPlaceholder } from '@/components/modules/notices/notices-placeholder';
import { NoticesStatus } from '@/components/modules/notices/notices-status';
import { Screen } from '@/components/ui/screen';
import { useMarkNoticeRead } from '@/hooks/notices/use-mark-notice-read';
import { useNoticeRefresh } from '@/hooks/notices/use-notice-refresh';
import { useVisibleNotices } from '@/hooks/notices/use-visible-notices';
import { useTheme } from '@/hooks/use-theme';
import type { TabParamList } from '@/types/navigation.types';

export function NoticesScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Notices'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const notices = useVisibleNotices();
  const refresh = useNoticeRefresh();
  const openNotice = notices.find((notice) => notice.id === route.params?.noticeId);
  useMarkNoticeRead(openNotice?.id);

  return (
    <Screen isTab>
      <TabHeader title={t('notices.title')} />
      <FlatList
        data={notices}
        renderItem={({ item }) => (
          <NoticeRow notice={item} onPress={() => navigation.setParams({ noticeId: item.id })} />
        )}
        ListHeaderComponent={
          refresh.fetchedAt === null ? null : <NoticesStatus refresh={refresh} />
        }
        ListEmptyComponent={<NoticesPlaceholder refresh={refresh} />}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.refreshNotices}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
      <NoticeSheet
        notice={openNotice}
        onClose={() => navigation.setParams({ noticeId: undefined })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
